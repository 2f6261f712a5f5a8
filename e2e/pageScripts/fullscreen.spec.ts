import { expect } from '@playwright/test';
import { FULLSCREEN_BUTTON } from './support/documents';
import { test } from './support/tab';

// Imitates the events and the method of the iOS system player.
const NATIVE_FULLSCREEN_VIDEO = `<video id="player"></video><script>
    player.webkitExitFullscreen = () => player.dispatchEvent(new Event('webkitendfullscreen'));
    player.dispatchEvent(new Event('webkitbeginfullscreen'));
</script>`;

const ENTERED = [{ isFullscreen: true }];
const ENTERED_AND_EXITED = [{ isFullscreen: true }, { isFullscreen: false }];

for (const { frameName, createHtml } of [
    { frameName: 'the top frame', createHtml: () => FULLSCREEN_BUTTON },
    { frameName: 'a cross-origin frame', createHtml: tab => tab.createCrossOriginFrame(FULLSCREEN_BUTTON) },
]) {
    test.describe(`fullscreen in ${frameName}`, () => {
        test.beforeEach(async ({ tab }) => {
            await tab.openDocument(createHtml(tab));
            await tab.getInnermostFrame().getByRole('button').press('Enter');
            await expect.poll(() => tab.getMessages('fullscreen')).toMatchObject(ENTERED);
        });

        test('ends on exitFullscreen', async ({ tab }) => {
            await tab.sendCommand({ type: 'exitFullscreen' });

            await expect.poll(() => tab.getMessages('fullscreen')).toMatchObject(ENTERED_AND_EXITED);
        });

        test('ends on suspension', async ({ page, tab }) => {
            await tab.sendConfig({ isMediaSuspended: true });

            await expect(page.locator(':fullscreen')).toHaveCount(0);
        });

        test('is covered by grayscale', async ({ tab }) => {
            await expect.poll(tab.countColoredPixels).toBeGreaterThan(50_000);

            await tab.sendConfig({ isGrayscale: true });

            await expect.poll(tab.countColoredPixels).toBe(0);
        });
    });
}

test('native video fullscreen in a cross-origin frame ends on exitFullscreen', async ({ tab }) => {
    await tab.openDocument(tab.createCrossOriginFrame(NATIVE_FULLSCREEN_VIDEO));
    await expect.poll(() => tab.getMessages('fullscreen')).toMatchObject(ENTERED);

    await tab.sendCommand({ type: 'exitFullscreen' });

    await expect.poll(() => tab.getMessages('fullscreen')).toMatchObject(ENTERED_AND_EXITED);
});
