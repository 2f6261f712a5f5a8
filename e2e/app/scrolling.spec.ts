import { expect } from '@playwright/test';
import { getControl, getTimer, pressButtons } from '../controls';
import { test } from '../preview';
import { exposeRemoteSocket, runInRemotePage } from '../remotePage';

const FEED_URL = 'https://feed.example/';
const CLIPS_URL = 'https://clips.example/shorts';
const SCROLL_STOPS = {
    distractingDomains: ['clips.example', 'example.com'],
    settings: { scrollThresholdScreenCount: 10 },
};
/** In the tab bar of feed.example, while the toolbar is collapsed. */
const EXPLORE_LINK_POSITION = { x: 117, y: 775 };

test.describe('the toolbar', () => {
    test.beforeEach(async ({ page, preview }) => {
        await preview.openApp();
        await preview.loadPage(FEED_URL);
        await preview.swipePage(300);
        await getControl(page, 'Menu').waitFor({ state: 'hidden' });
    });

    test('collapses on a swipe up, which enlarges the page', async ({ preview }) => {
        await expect.poll(() => preview.pageArea.boundingBox()).toMatchObject({ y: 0, height: 799 });
    });

    test('expands on a swipe down', async ({ page, preview }) => {
        await preview.swipePage(-100);

        await expect(getControl(page, 'Menu')).toBeVisible();
    });

    test('expands on a tap on the strip', async ({ page }) => {
        await pressButtons(page, 'Search or enter address');

        await expect(getControl(page, 'Menu')).toBeVisible();
    });

    test('expands when a tapped link calls pushState', async ({ page, preview }) => {
        await preview.tapPage(EXPLORE_LINK_POSITION);

        await expect(getControl(page, 'Menu')).toBeVisible();
    });
});

test.describe('the expanded timer', () => {
    test('counts six half-screen swipes on a feed as three screens', async ({ page, preview }) => {
        await preview.openApp();
        await preview.loadPage(FEED_URL);
        await getTimer(page).click();

        await preview.swipePage(415, 6);

        await expect(page.getByTestId('scrolledScreens')).toHaveText('3 screens');
    });

    test('counts each short video as one screen', async ({ page, preview }) => {
        await preview.openApp();
        await preview.loadPage(CLIPS_URL);
        await getTimer(page).click();

        await preview.swipePage(600, 4);

        await expect(page.getByTestId('scrolledScreens')).toHaveText('4 screens');
    });
});

test('a scroll stop ends a feed of short videos on the start page', async ({ page, preview }) => {
    await preview.openApp(SCROLL_STOPS);
    await preview.loadPage(CLIPS_URL);
    await preview.swipeToScrollStop();

    await pressButtons(page, 'I’m done');

    await expect(page.getByRole('heading', { name: 'Awhile' })).toBeVisible();
});

test.describe('after "Keep going", the page', () => {
    /** Posts the page script's message, because the position at which a swipe is stopped depends on timing. */
    async function continuePastScrollStop(page, preview) {
        const message = JSON.stringify({ type: 'scroll', screenCount: 10, videoScreenCount: 0, direction: 'down' });
        await runInRemotePage(page, `ReactNativeWebView.postMessage('${message}')`);
        await getControl(page, 'Keep going in 3').waitFor();
        await preview.advanceClock(3000);
        await pressButtons(page, 'Keep going');
        await getTimer(page).waitFor();
    }

    test.beforeEach(async ({ page, preview }) => {
        await exposeRemoteSocket(page);
        await preview.openApp(SCROLL_STOPS);
        await preview.loadPage('https://example.com/');
    });

    test('has kept its scroll position', async ({ page, preview }) => {
        await runInRemotePage(page, 'scrollTo(0, 300)');

        await continuePastScrollStop(page, preview);

        await runInRemotePage(page, 'history.replaceState(null, "", "/?scrollY=" + scrollY)');
        await expect(preview.pageArea).toHaveAttribute('data-loaded-url', 'https://example.com/?scrollY=300');
    });

    test('has kept its typed text', async ({ page, preview }) => {
        await preview.typeInPlainPage('x');

        await continuePastScrollStop(page, preview);

        await preview.pageArea.press('Enter');
        await expect(preview.pageArea).toHaveAttribute('data-loaded-url', 'https://example.com/search?q=x');
    });
});
