import { expect } from '@playwright/test';
import { pressButtons } from '../controls';
import { PLAIN_PAGE, test } from '../preview';

/** The app must have one tab. */
async function loadPagesInNewTabs(page, preview, newTabCount) {
    for (let tabCount = 1; tabCount <= newTabCount; tabCount += 1) {
        await pressButtons(page, `Tabs, ${tabCount} open`, 'New tab');
        await preview.loadPage(`https://example.org/${tabCount}`);
    }
}

test.beforeEach(({ preview }) => preview.openApp());

test('typed text survives four more tabs', async ({ page, preview }) => {
    await preview.loadPage('https://example.com/');
    await preview.typeInPlainPage('x');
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
