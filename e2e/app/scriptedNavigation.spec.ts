import { expect } from '@playwright/test';
import { pressButtons } from '../controls';
import { PLAIN_PAGE, test } from '../preview';
import { exposeRemoteSocket, runInRemotePage } from '../remotePage';

test.beforeEach(async ({ page, preview }) => {
    await exposeRemoteSocket(page);
    await preview.openApp();
    await preview.loadPage('https://example.org/');
    await preview.loadPage('https://example.com/');
});

test('a burst of replaceState calls is one visited page', async ({ page, preview }) => {
    await runInRemotePage(page, 'for (let i = 1; i <= 100; i++) history.replaceState(null, "", "/map/" + i)');
    await preview.waitForPage('https://example.com/map/100');

    await pressButtons(page, 'Menu', 'Visited pages');

    await expect(page.getByRole('button', { name: /^Remove / })).toHaveCount(2);
});

test('Forward undoes a page’s own history.back()', async ({ page, preview }) => {
    await runInRemotePage(page, 'history.back()');
    await preview.waitForPage('https://example.org/');

    await pressButtons(page, 'Forward');

    await preview.waitForPage('https://example.com/');
});

test('about:blank shows no host', async ({ page }) => {
    await runInRemotePage(page, 'location.href = "about:blank"');

    await expect(page.getByLabel('Search or enter address')).toHaveText('Search or enter address');
});

test('a blank window opens as a tab once its location is set', async ({ page, preview }) => {
    await runInRemotePage(page, 'window.open("").location.href = "https://docs.example/"');

    await preview.waitForPage('https://docs.example/');
});

test('a link to another app asks again when it is tapped after Cancel', async ({ page, preview }) => {
    await preview.tapPage(PLAIN_PAGE.mailLink);
    await pressButtons(page, 'Cancel');

    await preview.tapPage(PLAIN_PAGE.mailLink);

    await expect(page.getByText('Open your mail app?')).toBeVisible();
});
