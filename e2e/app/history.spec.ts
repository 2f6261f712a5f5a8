import { expect } from '@playwright/test';
import { pressButtons } from '../controls';
import { PLAIN_PAGE, test } from '../preview';

test.beforeEach(({ preview }) => preview.openApp());

test.describe('an error page between the start page and a page', () => {
    test.beforeEach(async ({ page, preview }) => {
        await preview.submitAddress('nosuch.test');
        await page.getByText('Site not found').waitFor();
        await preview.loadPage('https://example.com/');
        await pressButtons(page, 'Back');
        await page.getByText('Site not found').waitFor();
        await pressButtons(page, 'Back');
    });

    test('is passed by Back', async ({ page }) => {
        await expect(page.getByRole('heading', { name: 'Awhile', exact: true })).toBeVisible();
    });

    test('is passed by Forward', async ({ page, preview }) => {
        await pressButtons(page, 'Forward');
        await page.getByText('Site not found').waitFor();

        await pressButtons(page, 'Forward');

        await preview.waitForPage('https://example.com/');
    });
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
