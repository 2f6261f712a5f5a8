import { expect } from '@playwright/test';
import { getTimer, pressButtons } from '../controls';
import { PLAIN_PAGE, test } from '../preview';

/** The app must have one tab. */
async function loadPagesInNewTabs(page, preview, newTabCount) {
    for (let tabCount = 1; tabCount <= newTabCount; tabCount += 1) {
        await pressButtons(page, `Tabs, ${tabCount} open`, 'New tab');
        await preview.loadPage(`https://example.org/${tabCount}`);
    }
}

test.beforeEach(({ preview }) => preview.openApp());

test('Back and Forward pass through an error page and the start page', async ({ page, preview }) => {
    await preview.submitAddress('nosuch.test');
    await page.getByText('Site not found').waitFor();
    await preview.loadPage('https://example.com/');
    await pressButtons(page, 'Back');
    await page.getByText('Site not found').waitFor();
    await pressButtons(page, 'Back');
    await page.getByRole('heading', { name: 'Awhile', exact: true }).waitFor();
    await pressButtons(page, 'Forward');
    await page.getByText('Site not found').waitFor();

    await pressButtons(page, 'Forward');

    await preview.waitForPage('https://example.com/');
});

test('Back skips a redirect after a restart', async ({ page, preview }) => {
    await preview.loadPage('https://example.com/');
    await preview.tapPage(PLAIN_PAGE.redirectLink);
    await preview.waitForPage('https://example.org/redirected');
    await preview.setForeground(false);
    await preview.setForeground(true);
    await preview.restartApp();
    await preview.waitForPage('https://example.org/redirected');

    await pressButtons(page, 'Back');

    await preview.waitForPage('https://example.com/');
});

test('typed text survives four more tabs', async ({ page, preview }) => {
    await preview.loadPage('https://example.com/');
    await preview.tapPage(PLAIN_PAGE.textField);
    await page.keyboard.type('x');
    // The timer moves to the top once the page has the text. Opening Tabs before that would blur the field.
    await expect.poll(() => getTimer(page).boundingBox()).toMatchObject({ y: 64 });
    await loadPagesInNewTabs(page, preview, 4);
    await pressButtons(page, 'Tabs, 5 open', 'Example page on example.com');

    await preview.tapPage(PLAIN_PAGE.textField);
    await page.keyboard.press('Enter');

    await preview.waitForPage('https://example.com/search?q=x');
});

test('Tabs opens with the current tab in view', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await pressButtons(page, ...[1, 2, 3, 4, 5, 6, 7, 8, 9].flatMap(count => [`Tabs, ${count} open`, 'New tab']));

    await pressButtons(page, 'Tabs, 10 open');

    await expect(page.locator('[aria-valuetext="Current tab"]')).toBeInViewport({ ratio: 1 });
});
