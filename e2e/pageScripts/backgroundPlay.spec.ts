import { expect } from '@playwright/test';
import { AUDIBLE_VIDEO } from './support/documents';
import { FAKE_CLOCK_SCRIPT } from './support/fakeClock';
import { test } from './support/tab';

// Headless Chromium never hides a page or interrupts a video, so this script imitates an engine that does.
const FAKE_ENGINE_SCRIPT = `{
    const { pause } = HTMLMediaElement.prototype;
    let isHidden = false;
    Object.defineProperty(Document.prototype, 'hidden', { get: () => isHidden });
    Object.defineProperty(Document.prototype, 'visibilityState', { get: () => (isHidden ? 'hidden' : 'visible') });
    window.hidePage = () => {
        isHidden = true;
        document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    };
    window.waitForPause = () => new Promise(resolve => player.addEventListener('pause', () => resolve()));
    window.pauseNatively = () => {
        pause.call(player);
        return waitForPause();
    };
}`;

const SELF_PAUSING_VIDEO = `${AUDIBLE_VIDEO}<script>document.onvisibilitychange = () => player.pause()</script>`;

test.beforeEach(({ page }) => page.addInitScript(FAKE_CLOCK_SCRIPT + FAKE_ENGINE_SCRIPT));

for (const { isBackgroundPlayEnabled, expectedState, isPauseExpected } of [
    { isBackgroundPlayEnabled: true, expectedState: 'visible', isPauseExpected: false },
    { isBackgroundPlayEnabled: false, expectedState: 'hidden', isPauseExpected: true },
]) {
    test.describe(`when isBackgroundPlayEnabled is ${isBackgroundPlayEnabled}`, () => {
        test(`visibilityState of a hidden page is ${expectedState}`, async ({ page, tab }) => {
            await tab.openDocument('', { isBackgroundPlayEnabled });

            await page.evaluate('hidePage()');

            expect(await page.evaluate('document.visibilityState')).toBe(expectedState);
        });

        test(`paused is ${isPauseExpected} on a page that pauses on visibilitychange`, async ({ page, tab }) => {
            await tab.openDocument(SELF_PAUSING_VIDEO, { isBackgroundPlayEnabled });
            await tab.waitUntilAudible();

            await page.evaluate('hidePage()');

            expect(await page.evaluate('player.paused')).toBe(isPauseExpected);
        });

        test(`paused is ${isPauseExpected} after the engine hides and then pauses`, async ({ page, tab }) => {
            await tab.openDocument(AUDIBLE_VIDEO, { isBackgroundPlayEnabled });
            await tab.waitUntilAudible();

            await page.evaluate('hidePage(); pauseNatively()');

            expect(await page.evaluate('player.paused')).toBe(isPauseExpected);
        });

        test(`paused is ${isPauseExpected} after the engine pauses and then hides`, async ({ page, tab }) => {
            await tab.openDocument(AUDIBLE_VIDEO, { isBackgroundPlayEnabled });
            await tab.waitUntilAudible();

            await page.evaluate('pauseNatively().then(hidePage)');

            expect(await page.evaluate('player.paused')).toBe(isPauseExpected);
        });
    });
}

test.describe('around a visibility change', () => {
    test.beforeEach(async ({ tab }) => {
        await tab.openDocument(AUDIBLE_VIDEO, { isBackgroundPlayEnabled: true });
        await tab.waitUntilAudible();
    });

    test('a video that the page paused stays paused', async ({ page }) => {
        await page.evaluate('hidePage(); player.pause(); waitForPause()');

        expect(await page.evaluate('player.paused')).toBe(true);
    });

    test('a video that the user paused with native controls stays paused', async ({ page }) => {
        await page.evaluate('player.click(); pauseNatively().then(hidePage)');

        expect(await page.evaluate('player.paused')).toBe(true);
    });

    test('a video that the app paused stays paused', async ({ page, tab }) => {
        await page.evaluate('hidePage(); void (window.nextPause = waitForPause())');

        await tab.sendCommand({ type: 'pauseMedia' });

        expect(await page.evaluate('nextPause.then(() => player.paused)')).toBe(true);
    });

    test('a video that the engine paused more than 1 s earlier stays paused', async ({ page }) => {
        await page.evaluate('pauseNatively()');

        await page.evaluate('advanceClock(1001); hidePage()');

        expect(await page.evaluate('player.paused')).toBe(true);
    });

    test('a video that the engine paused a second time stays paused', async ({ page }) => {
        await page.evaluate('hidePage(); pauseNatively().then(pauseNatively)');

        expect(await page.evaluate('player.paused')).toBe(true);
    });
});
