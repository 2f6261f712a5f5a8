import { expect } from '@playwright/test';
import { AUDIBLE_DOCUMENTS, AUDIBLE_VIDEO, MUTED_VIDEO, OSCILLATOR, RESTARTING_DOCUMENTS } from './support/documents';
import { test } from './support/tab';

test.describe('suspension', () => {
    for (const [name, html] of Object.entries({ ...AUDIBLE_DOCUMENTS, ...RESTARTING_DOCUMENTS })) {
        test(`stops ${name}`, async ({ tab }) => {
            await tab.openDocument(html);
            await tab.waitUntilAudible();

            await tab.sendConfig({ isMediaSuspended: true });

            await expect.poll(tab.isAdvancing).toBe(false);
        });
    }

    test('stops a video in a same-origin frame whose initial window the page has accessed', async ({ tab }) => {
        await tab.openDocument(`${tab.createSameOriginFrame(AUDIBLE_VIDEO)}<script>frames[0].document.title</script>`);
        await tab.waitUntilAudible();

        await tab.sendConfig({ isMediaSuspended: true });

        await expect.poll(tab.isAdvancing).toBe(false);
    });

    test('stops a video in a frame inside a cross-origin frame', async ({ tab }) => {
        await tab.openDocument(tab.createCrossOriginFrame(tab.createSameOriginFrame(AUDIBLE_VIDEO)));
        await tab.waitUntilAudible();

        await tab.sendConfig({ isMediaSuspended: true });

        await expect.poll(tab.isAdvancing).toBe(false);
    });

    test('stops a video that document.write adds to a frame', async ({ page, tab }) => {
        await tab.openDocument('<iframe></iframe>');
        await page.evaluate(`frames[0].document.write('${AUDIBLE_VIDEO}'); frames[0].document.close()`);
        await tab.waitUntilAudible();

        await tab.sendConfig({ isMediaSuspended: true });

        await expect.poll(tab.isAdvancing).toBe(false);
    });

    test('stops a video that started before the script ran', async ({ tab }) => {
        await tab.openDocumentWithoutScript(AUDIBLE_DOCUMENTS['a video in an open shadow root']);
        await tab.waitForPosition(0);

        await tab.injectScript({ isMediaSuspended: true });

        await expect.poll(tab.isAdvancing).toBe(false);
    });

    test('applies to a frame that is added later', async ({ page, tab }) => {
        await tab.openDocument('');
        await tab.sendConfig({ isMediaSuspended: true });

        await page.evaluate(html => (document.body.innerHTML = html), tab.createCrossOriginFrame(AUDIBLE_VIDEO));

        await expect(page.frameLocator('iframe').locator('video')).toHaveJSProperty('readyState', 4);
        await expect(page.frameLocator('iframe').locator('video')).toHaveJSProperty('paused', true);
    });

    test('rejects play() with NotAllowedError', async ({ page, tab }) => {
        await tab.openDocument(AUDIBLE_VIDEO, { isMediaSuspended: true });

        expect(await page.evaluate('player.play().catch(error => error.name)')).toBe('NotAllowedError');
    });

    test('resumes nothing when it is cleared', async ({ page, tab }) => {
        await tab.openDocument(AUDIBLE_VIDEO);
        await tab.waitUntilAudible();
        await tab.sendConfig({ isMediaSuspended: true });

        await tab.sendConfig({ isMediaSuspended: false });

        expect(await page.evaluate('player.paused')).toBe(true);
    });

    test('allows play() after it is cleared', async ({ page, tab }) => {
        await tab.openDocument(AUDIBLE_VIDEO, { isMediaSuspended: true });
        await tab.sendConfig({ isMediaSuspended: false });

        await page.evaluate('player.play()');

        await expect.poll(tab.isAdvancing).toBe(true);
    });

    test('resumes Web Audio on the first tap after it is cleared', async ({ page, tab }) => {
        await tab.openDocument(OSCILLATOR, { isMediaSuspended: true });
        await expect.poll(tab.isAdvancing).toBe(false);
        await tab.sendConfig({ isMediaSuspended: false });

        await page.mouse.click(10, 10);

        await expect.poll(tab.isAdvancing).toBe(true);
    });
});

test.describe('pauseMedia and resumeMedia', () => {
    for (const [name, html] of Object.entries({ 'a video': AUDIBLE_VIDEO, 'Web Audio': OSCILLATOR })) {
        test(`pause ${name} in a cross-origin frame`, async ({ tab }) => {
            await tab.openDocument(tab.createCrossOriginFrame(html));
            await tab.waitUntilAudible();

            await tab.sendCommand({ type: 'pauseMedia' });

            await expect.poll(tab.isAdvancing).toBe(false);
        });

        test(`resume ${name} in a cross-origin frame`, async ({ tab }) => {
            await tab.openDocument(tab.createCrossOriginFrame(html));
            await tab.waitUntilAudible();
            await tab.sendCommand({ type: 'pauseMedia' });
            await expect.poll(tab.isAdvancing).toBe(false);

            await tab.sendCommand({ type: 'resumeMedia' });

            await expect.poll(tab.isAdvancing).toBe(true);
        });
    }

    test('resume a video after a repeated pause', async ({ tab }) => {
        await tab.openDocument(AUDIBLE_VIDEO);
        await tab.waitUntilAudible();
        await tab.sendCommand({ type: 'pauseMedia' });
        await tab.sendCommand({ type: 'pauseMedia' });

        await tab.sendCommand({ type: 'resumeMedia' });

        await expect.poll(tab.isAdvancing).toBe(true);
    });

    for (const [name, html] of Object.entries({
        'a video': AUDIBLE_VIDEO,
        'a video that plays through Web Audio': `${AUDIBLE_VIDEO}<script>
            const context = new AudioContext();
            context.createMediaElementSource(player).connect(context.destination);
        </script>`,
    })) {
        test(`resume ${name} after the page has paused it`, async ({ page, tab }) => {
            await tab.openDocument(html);
            await tab.waitForPosition(0.5);
            await page.evaluate('player.pause()');
            await expect.poll(tab.isReportedAudible).toBe(false);

            await tab.sendCommand({ type: 'resumeMedia' });

            await expect.poll(tab.isAdvancing).toBe(true);
        });
    }

    test('leave an earlier video paused', async ({ page, tab }) => {
        await tab.openDocument(`${AUDIBLE_VIDEO}<audio id="next" src="/tone.wav"></audio>`);
        await tab.waitUntilAudible();
        await page.evaluate('player.pause(); next.play()');
        await tab.sendCommand({ type: 'pauseMedia' });

        await tab.sendCommand({ type: 'resumeMedia' });

        expect(await page.evaluate('[player.paused, next.paused]')).toEqual([true, false]);
    });

    test('leave the video of an earlier frame paused', async ({ page, tab }) => {
        await tab.openDocument(
            AUDIBLE_VIDEO + tab.createCrossOriginFrame('<video id="player" src="/tone.wav"></video>'),
        );
        await expect.poll(tab.isReportedAudible).toBe(true);
        await page.evaluate('player.pause()');
        await expect.poll(tab.isReportedAudible).toBe(false);
        await tab.getInnermostFrame().evaluate('player.play()');
        await tab.waitUntilAudible();
        await tab.sendCommand({ type: 'pauseMedia' });

        await tab.sendCommand({ type: 'resumeMedia' });

        expect(await page.evaluate('player.paused')).toBe(true);
    });

    test('leave a muted video paused', async ({ page, tab }) => {
        await tab.openDocument(MUTED_VIDEO);
        await tab.waitForPosition(0);
        await tab.sendCommand({ type: 'pauseMedia' });

        await tab.sendCommand({ type: 'resumeMedia' });

        expect(await page.evaluate('player.paused')).toBe(true);
    });
});

test.describe('picture-in-picture', () => {
    test('is reported as unavailable', async ({ page, tab }) => {
        await tab.openDocumentWithoutScript('');
        expect(await page.evaluate('document.pictureInPictureEnabled')).toBe(true);

        await tab.injectScript({});

        expect(await page.evaluate('document.pictureInPictureEnabled')).toBe(false);
    });

    test("is disabled in a video's controls", async ({ page, tab }) => {
        await tab.openDocument(AUDIBLE_VIDEO);

        await expect(page.locator('video')).toHaveJSProperty('disablePictureInPicture', true);
    });
});
