import { expect } from '@playwright/test';
import { pressButtons } from '../controls';
import { countPixelsOfColor, type Color } from '../pageScripts/support/pixels';
import { test } from '../preview';

const DOCS_ICON_COLOR: Color = [11, 115, 104];

test('the icon that a page declares is shown after a restart', async ({ page, preview }) => {
    const icon = page.getByRole('button', { name: /docs\.example/ }).getByTestId('siteIcon');
    await preview.openApp();
    await preview.loadPage('https://docs.example/');
    await pressButtons(page, 'Tabs');
    await icon.waitFor();
    // Without its tab, the page cannot supply the icon again.
    await page.getByRole('button', { name: /^Close (?!all)/ }).click();
    await preview.setForeground(false);
    await preview.setForeground(true);

    await preview.restartApp();
    await pressButtons(page, 'Menu', 'Visited pages');

    await expect.poll(async () => countPixelsOfColor(await icon.screenshot(), DOCS_ICON_COLOR)).toBeGreaterThan(500);
});
