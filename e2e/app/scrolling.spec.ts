import { expect } from '@playwright/test';
import { getControl, getTimer, pressButtons } from '../controls';
import { PLAIN_PAGE, test } from '../preview';

const FEED_URL = 'https://feed.example/';
const CLIPS_URL = 'https://clips.example/shorts';
const DISTRACTING_DOMAINS = ['feed.example', 'clips.example', 'example.com'];
/** In the tab bar of feed.example, while the toolbar is collapsed. */
const EXPLORE_LINK_POSITION = { x: 117, y: 775 };

test.describe('the toolbar', () => {
    test.beforeEach(async ({ page, preview }) => {
        await preview.openApp();
        await preview.loadPage(FEED_URL);
        await preview.swipePage(300);
        await getControl(page, 'Menu').waitFor({ state: 'hidden' });
    });

    test('gives its room to the page on a swipe up', async ({ preview }) => {
        expect(await preview.pageArea.boundingBox()).toMatchObject({ y: 0, height: 799 });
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
    await preview.openApp({ distractingDomains: DISTRACTING_DOMAINS, settings: { scrollThresholdScreenCount: 10 } });
    await preview.loadPage(CLIPS_URL);
    await preview.swipeToScrollStop();

    await pressButtons(page, 'I’m done');

    await expect(page.getByRole('heading', { name: 'Awhile' })).toBeVisible();
});

test.describe('after "Keep going", the page', () => {
    test.beforeEach(async ({ page, preview }) => {
        await preview.openApp({
            distractingDomains: DISTRACTING_DOMAINS,
            settings: { scrollThresholdScreenCount: 20 },
        });
        await preview.loadPage(FEED_URL);
        await preview.swipePage(650, 14);
        await pressButtons(page, 'Search or enter address');
        await preview.loadPage('https://example.com/');
        await preview.tapPage(PLAIN_PAGE.textField);
        await page.keyboard.type('otter');
        await preview.swipePage(90);
        // The lower threshold makes the next short swipe stop the page at an offset of about 105.
        await preview.applySettings({ settings: { scrollThresholdScreenCount: 10 } });
        await preview.swipePage(45);
        await getControl(page, 'Keep going in 3').waitFor();
        await preview.advanceClock(3000);
        await pressButtons(page, 'Keep going');
    });

    test('has kept its scroll position', async ({ preview }) => {
        await preview.tapPage({ ...PLAIN_PAGE.redirectLink, y: PLAIN_PAGE.redirectLink.y - 105 });

        await expect(preview.pageArea).toHaveAttribute('data-loaded-url', 'https://example.org/redirected');
    });

    test('has kept its typed text', async ({ preview }) => {
        await preview.pageArea.press('Enter');

        await expect(preview.pageArea).toHaveAttribute('data-loaded-url', 'https://example.com/search?q=otter');
    });
});
