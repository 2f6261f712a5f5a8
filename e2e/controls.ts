/** Finds a visible control by its name, or by the title of a row, whose name also holds its description. */
export function getControl(page, name, role = 'button') {
    const exactMatch = page.getByRole(role, { name, exact: true });
    return exactMatch.or(page.getByRole(role).and(page.locator(`[aria-label^="${name}, "]`)));
}

export async function pressButtons(page, ...names) {
    for (const name of names) {
        await getControl(page, name).click();
    }
}

export function getTimer(page) {
    return getControl(page, 'Timer');
}
