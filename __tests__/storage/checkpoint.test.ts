import { launchWithStoredValues } from '../../test/storage/storageDriver';
import { createCheckpointRow, createTotalRow, STORED_SETTINGS } from '../../test/storage/storedValues';

async function browseForDuration(durationMs, options = {}) {
    const app = await launchWithStoredValues({ settings: STORED_SETTINGS }, options);
    app.loadPage('example.com');
    await app.advanceAndFlush(durationMs);
    return app;
}

async function getSecondsAfterCrash(app) {
    const restartedApp = await app.restartServices();
    return restartedApp.getUsage().seconds;
}

describe('a crash', () => {
    it.each([
        [6, 5],
        [9, 5],
        [14, 10],
        [599, 595],
        [600, 600],
        [604, 600],
        [606, 605],
    ])('after %i s of browsing keeps %i s', async (seconds, expectedSeconds) => {
        const app = await browseForDuration(seconds * 1000);

        expect(await getSecondsAfterCrash(app)).toBe(expectedSeconds);
    });

    it('after backgrounding loses nothing', async () => {
        const app = await browseForDuration(8000);

        await app.enterBackground();

        expect(await getSecondsAfterCrash(app)).toBe(8);
    });

    it.each([
        ['all keys readable', null],
        ['the totals unreadable', /totals/],
        ['the checkpoint unreadable', /checkpoint/],
    ])('after backgrounding during playback, with %s, loses nothing', async (_name, failingReads) => {
        const app = await browseForDuration(8000, { failingReads });
        app.reportPlayback({ isAudible: true });

        await app.enterBackground();

        expect(await getSecondsAfterCrash(app)).toBe(8);
    });

    it('5 s after leaving the page loses nothing', async () => {
        const app = await browseForDuration(3000);
        app.services.tabs.setBrowserFocused(false);

        await app.advanceAndFlush(5000);

        expect(await getSecondsAfterCrash(app)).toBe(3);
    });

    it('right after another crash counts nothing twice', async () => {
        const app = await browseForDuration(10_000);

        const restartedApp = await app.restartServices();

        expect(await getSecondsAfterCrash(restartedApp)).toBe(10);
    });

    it('after midnight keeps each part on its date', async () => {
        const app = await browseForDuration(30_000, { time: '2027-03-10T23:59:50Z' });

        const restartedApp = await app.restartServices();

        expect(['2027-03-10', '2027-03-11'].map(date => restartedApp.getUsage(date).seconds)).toEqual([10, 20]);
    });
});

describe('the checkpoint', () => {
    it('is written every 5 s with only the session', async () => {
        const app = await browseForDuration(5000);

        await app.advanceAndFlush(5000);

        expect(app.listBatches().at(-1)).toEqual(['checkpoint', 'session']);
    });

    it('is merged into the keys of its day in one write', async () => {
        const app = await browseForDuration(8000);

        await app.enterBackground();

        expect(app.listBatches().at(-1)).toEqual(
            expect.arrayContaining(['checkpoint', 'segments:2027-03-10', 'totals:2027-03-10']),
        );
    });

    it('is empty after a merge', async () => {
        const app = await browseForDuration(8000);

        await app.enterBackground();

        expect(app.getStoredValue('checkpoint')).toEqual([]);
    });

    it('is merged during long browsing without backgrounding', async () => {
        const app = await browseForDuration(600_000);

        expect(app.getStoredValue('totals:2027-03-10')).toEqual([createTotalRow('example.com', 600)]);
    });

    it('of an earlier day is added to the totals of that day', async () => {
        const app = await launchWithStoredValues({
            checkpoint: [createCheckpointRow('2027-03-08', 'example.com', 4)],
            'totals:2027-03-08': [createTotalRow('example.com', 60)],
        });

        await app.enterBackground();

        expect(app.getStoredValue('totals:2027-03-08')).toEqual([createTotalRow('example.com', 64)]);
    });

    it('counts once after a crash during a slow merge', async () => {
        const app = await browseForDuration(10_000);
        app.store.pauseOperations();

        await app.enterBackground();

        expect(await getSecondsAfterCrash(app)).toBe(10);
    });

    it('counts once after a failed merge', async () => {
        const app = await browseForDuration(10_000);
        app.store.setWritesFailing(true);

        await app.enterBackground();

        expect(await getSecondsAfterCrash(app)).toBe(10);
    });

    it('counts once when a failed merge is retried with newer time', async () => {
        const app = await browseForDuration(10_000);
        app.store.setWritesFailing(true);
        await app.enterBackground();
        app.setForeground(true);
        app.store.setWritesFailing(false);

        await app.advanceAndFlush(30_000);

        expect(await getSecondsAfterCrash(app)).toBe(40);
    });

    it('keeps the time counted during a slow merge', async () => {
        const app = await browseForDuration(10_000);
        app.store.pauseOperations();
        await app.enterBackground();
        app.setForeground(true);
        await app.advanceAndFlush(5000);

        await app.store.resumeOperations();

        expect(await getSecondsAfterCrash(app)).toBe(15);
    });
});

describe('a merge that becomes due as history is cleared in strict mode', () => {
    it('still writes today', async () => {
        const app = await launchWithStoredValues({ settings: { ...STORED_SETTINGS, isStrictModeEnabled: true } });
        app.loadPage('example.com');
        await app.advanceAndFlush(299_000);
        app.device.clock.skipTime(1000);

        await app.services.dataClearing.clearUsageHistory();

        expect(await getSecondsAfterCrash(app)).toBe(300);
    });
});

describe('a checkpoint of two sites', () => {
    async function browseTwoSites() {
        const app = await browseForDuration(10_000);
        app.loadPage('example.org');
        await app.advanceAndFlush(5000);
        return app;
    }

    it('is written again without the records of the first site', async () => {
        const app = await browseTwoSites();

        await app.advanceAndFlush(5000);

        expect(app.listBatches().at(-1)).toEqual(['checkpoint', 'session']);
    });

    it('keeps the time of both after a crash', async () => {
        expect(await getSecondsAfterCrash(await browseTwoSites())).toBe(15);
    });

    it('counts once when it is merged after a restart', async () => {
        const app = await (await browseTwoSites()).restartServices();

        app.setForeground(false);

        expect(await getSecondsAfterCrash(app)).toBe(15);
    });

    it('keeps the time of both when the history is cleared in strict mode', async () => {
        const app = await browseTwoSites();
        app.services.rules.requestChange({ rule: 'isStrictModeEnabled', value: true });

        await app.services.dataClearing.clearUsageHistory();

        expect(await getSecondsAfterCrash(app)).toBe(15);
    });

    it('loses the time of both when the history is cleared', async () => {
        const app = await browseTwoSites();

        await app.services.dataClearing.clearUsageHistory();

        expect(await getSecondsAfterCrash(app)).toBe(0);
    });
});
