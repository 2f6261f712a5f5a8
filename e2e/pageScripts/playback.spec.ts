import { expect } from '@playwright/test';
import { AUDIBLE_VIDEO, MUTED_VIDEO, OSCILLATOR } from './support/documents';
import { test } from './support/tab';

const SILENT_DOCUMENTS = {
    'muted autoplay': MUTED_VIDEO,
    'a video at volume 0': `${AUDIBLE_VIDEO}<script>player.volume = 0</script>`,
    'an idle AudioContext': `<script>
        var player = new AudioContext();
        new GainNode(player).connect(player.destination);
    </script>`,
    'a video without an audio track': `<canvas></canvas><video id="player" autoplay></video><script>
        const canvas = document.querySelector('canvas');
        setInterval(() => canvas.getContext('2d').fillRect(0, 0, 9, 9), 20);
        player.srcObject = canvas.captureStream();
    </script>`,
};

test.describe('playback reports', () => {
    for (const [name, html] of Object.entries(SILENT_DOCUMENTS)) {
        test(`omit ${name}`, async ({ tab }) => {
            await tab.openDocument(html);

            await tab.waitForPosition(0.4);

            expect(await tab.getMessages('playback')).toEqual([]);
        });
    }

    test('start when a video is unmuted', async ({ page, tab }) => {
        await tab.openDocument(MUTED_VIDEO);
        await tab.waitForPosition(0.3);

        await page.evaluate('player.muted = false');

        await tab.waitUntilAudible();
        expect((await tab.getMessages('playback'))[0]).toMatchObject({ isAudible: true, playedMs: 0 });
    });

    test('add up to the duration of a track that has ended', async ({ tab }) => {
        await tab.openDocument('<audio id="player" src="/one-second.wav"></audio><script>player.play()</script>');

        await tab.waitForPosition(0.99);

        await expect.poll(tab.getTotalPlayedMs).toBeGreaterThan(500);
        expect(await tab.getTotalPlayedMs()).toBeLessThan(1010);
    });

    test('end when Web Audio is disconnected', async ({ page, tab }) => {
        await tab.openDocument(OSCILLATOR);
        await tab.waitUntilAudible();

        await page.evaluate('oscillator.disconnect(player.destination)');

        await expect.poll(tab.isReportedAudible).toBe(false);
    });

    test('end when the audible frame is removed', async ({ page, tab }) => {
        await tab.openDocument(tab.createCrossOriginFrame(AUDIBLE_VIDEO));
        await tab.waitUntilAudible();

        await page.locator('iframe').evaluate(frame => frame.remove());

        await expect.poll(tab.isReportedAudible).toBe(false);
    });

    test('exclude the time that a seek skips', async ({ page, tab }) => {
        await tab.openDocument(AUDIBLE_VIDEO);
        await tab.waitUntilAudible();

        await page.evaluate('player.currentTime = 119.8');

        await expect.poll(tab.isReportedAudible).toBe(false);
        expect(await tab.getTotalPlayedMs()).toBeLessThan(60_000);
    });

    test('count half of the position at double speed', async ({ tab }) => {
        await tab.openDocument(`<audio id="player" src="/one-second.wav"></audio>
            <script>player.playbackRate = 2; player.play()</script>`);

        await tab.waitForPosition(0.99);

        await expect.poll(tab.getTotalPlayedMs).toBeGreaterThan(0);
        expect(await tab.getTotalPlayedMs()).toBeLessThan(510);
    });

    test('count simultaneous frames once', async ({ page, tab }) => {
        await tab.openDocument(AUDIBLE_VIDEO + tab.createSameOriginFrame(AUDIBLE_VIDEO).repeat(2));
        // Between two samples, so that each frame has unreported time when it pauses.
        await tab.waitForPosition(1.15);

        await tab.sendCommand({ type: 'pauseMedia' });

        await expect.poll(tab.isReportedAudible).toBe(false);
        expect(await tab.getTotalPlayedMs()).toBeLessThan(await page.evaluate(() => performance.now()));
    });
});

test.describe('playback reports with a fake clock', () => {
    // The clock belongs to the browser context, so these tests cannot use the shared one.
    test.use({ page: async ({ context }, use) => use(await context.newPage()) });

    test('repeat every 5 s while audible', async ({ page, tab }) => {
        await page.clock.install({ time: 0 });
        await page.clock.pauseAt(60_000);
        await tab.openDocument(AUDIBLE_VIDEO);
        await expect.poll(tab.isReportedAudible).toBe(true);

        await page.clock.runFor(10_000);

        expect(await tab.getMessages('playback')).toHaveLength(3);
    });

    test('exclude time in which only the system clock advanced', async ({ page, tab }) => {
        await page.clock.install();
        await tab.openDocument(AUDIBLE_VIDEO);
        await tab.waitUntilAudible();

        await page.clock.fastForward('02:00:00');
        await tab.sendCommand({ type: 'pauseMedia' });

        await expect.poll(tab.isReportedAudible).toBe(false);
        expect(await tab.getTotalPlayedMs()).toBeLessThan(60_000);
    });
});

test.describe('setPlaybackTimeout', () => {
    test('is answered by a playback message', async ({ tab }) => {
        await tab.openDocument('');

        await tab.sendTimeouts({ timeoutMs: 60_000 });

        expect(await tab.getMessages('playback')).toEqual([{ type: 'playback', isAudible: false, playedMs: 0 }]);
    });

    test('suspends a cross-origin frame after timeoutMs of playback', async ({ tab }) => {
        await tab.openDocument(tab.createCrossOriginFrame(AUDIBLE_VIDEO));
        await tab.waitUntilAudible();

        await tab.sendTimeouts({ timeoutMs: 700 });

        await expect.poll(tab.isReportedAudible).toBe(false);
        await expect.poll(tab.isAdvancing).toBe(false);
        expect(await tab.getPositionMs()).toBeGreaterThanOrEqual(700);
    });

    test('does not elapse during muted playback', async ({ page, tab }) => {
        await tab.openDocument('<video id="player" src="/tone.wav" muted></video>');
        await tab.sendTimeouts({ timeoutMs: 1 });

        await page.evaluate('player.play()');

        await tab.waitForPosition(0.6);
        expect(await page.evaluate('player.paused')).toBe(false);
    });

    test('keeps its suspension through a configure command', async ({ page, tab }) => {
        await tab.openDocument(AUDIBLE_VIDEO);
        await tab.sendTimeouts({ timeoutMs: 0 });

        await tab.sendConfig({ isMediaSuspended: false });

        expect(await page.evaluate('player.play().catch(error => error.name)')).toBe('NotAllowedError');
    });

    test('suspends media when the clock reaches blockStartsAt', async ({ page, tab }) => {
        await tab.openDocument(`${AUDIBLE_VIDEO}<script>Date.now = () => 999</script>`);
        await tab.sendTimeouts({ blockStartsAt: 1000 });
        await tab.waitForPosition(0.3);

        await page.evaluate('void (Date.now = () => 1000)');

        await expect.poll(tab.isAdvancing).toBe(false);
        expect(await page.evaluate('player.play().catch(error => error.name)')).toBe('NotAllowedError');
    });

    test('pauses media after pauseTimeoutMs', async ({ page, tab }) => {
        await tab.openDocument(AUDIBLE_VIDEO);
        await tab.waitUntilAudible();

        await tab.sendTimeouts({ pauseTimeoutMs: 300 });

        await expect(page.locator('video')).toHaveJSProperty('paused', true);
    });

    test('does not apply pauseTimeoutMs again after resumeMedia', async ({ page, tab }) => {
        await tab.openDocument(AUDIBLE_VIDEO);
        await tab.waitUntilAudible();
        await tab.sendTimeouts({ pauseTimeoutMs: 300 });
        await expect(page.locator('video')).toHaveJSProperty('paused', true);
        const pausePositionMs = await tab.getPositionMs();

        await tab.sendCommand({ type: 'resumeMedia' });

        await expect.poll(tab.getPositionMs).toBeGreaterThan(pausePositionMs + 1500);
    });

    test('clears its suspension when timeoutMs is null', async ({ page, tab }) => {
        await tab.openDocument(AUDIBLE_VIDEO);
        await tab.sendTimeouts({ timeoutMs: 0 });

        await tab.sendTimeouts({ timeoutMs: null });

        await expect(page.evaluate('player.play()')).resolves.toBeUndefined();
    });
});
