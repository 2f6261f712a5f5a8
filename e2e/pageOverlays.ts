import { getControl } from './controls';

export function getReaderFrame(page) {
    return page.getByTitle('Article').contentFrame();
}

/** Holds a touch on the link at `position` until the sheet opens. */
export async function openLinkSheet(page, preview, position) {
    await preview.pageArea.hover({ position });
    await page.mouse.down();
    await getControl(page, 'Copy link').waitFor();
    await page.mouse.up();
}
