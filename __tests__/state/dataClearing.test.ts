import { flushPromises } from '../../test/fakeDevice';
import { startBrowsing, startServices } from '../../test/serviceDriver';

const ONE_MINUTE_LIMIT = { domainLimits: [{ domain: 'example.com', dailyMinutes: 1 }] };
const STRICT_MODE = { settings: { isStrictModeEnabled: true } };

/** 60 s on 2027-03-10 and 30 s on 2027-03-11, of which the last 10 s are only in the checkpoint. */
async function startWithTwoDays(options = {}) {
    const app = await startBrowsing('example.com', 80_000, { time: '2027-03-10T23:59Z', ...options });
    await flushPromises();
    app.setForeground(false);
    app.setForeground(true);
    app.advanceClock(10_000);
    await flushPromises();
    return app;
}

async function loadDailySeconds(app) {
    const days = await app.loadDays('totals', '2027-03-11', 2);
    return days.map(totals => totals[0]?.seconds ?? 0);
}

describe.each([
    ['by default', {}, [0, 0]],
    ['in strict mode', STRICT_MODE, [0, 30]],
])('clearing usage history %s', (_, options, expectedDailySeconds) => {
    it(`leaves ${expectedDailySeconds} s for yesterday and today`, async () => {
        const app = await startWithTwoDays(options);

        await app.services.dataClearing.clearUsageHistory();

        expect(await loadDailySeconds(app)).toEqual(expectedDailySeconds);
    });

    it('leaves the same after a restart', async () => {
        const app = await startWithTwoDays(options);
        await app.services.dataClearing.clearUsageHistory();

        const restartedApp = await app.restartServices();

        expect(await loadDailySeconds(restartedApp)).toEqual(expectedDailySeconds);
    });

    it('empties the earlier days that reports have loaded', async () => {
        const app = await startWithTwoDays(options);
        await app.loadDays('totals', '2027-03-11', 2);

        await app.services.dataClearing.clearUsageHistory();

        expect(await app.loadDays('totals', '2027-03-10', 1)).toEqual([[]]);
    });
});

describe('clearing usage history', () => {
    it('starts today’s limits over', async () => {
        const app = await startBrowsing('example.com', 60_000, ONE_MINUTE_LIMIT);

        await app.services.dataClearing.clearUsageHistory();

        expect(app.getRestriction().kind).toBe('blockEnded');
    });

    it('leaves a site blocked in strict mode', async () => {
        const app = await startBrowsing('example.com', 60_000, { ...ONE_MINUTE_LIMIT, ...STRICT_MODE });

        await app.services.dataClearing.clearUsageHistory();

        expect(app.getRestriction().kind).toBe('blocked');
    });

    it('says in strict mode that today is kept', async () => {
        const app = await startServices(STRICT_MODE);

        await app.services.dataClearing.clearUsageHistory();

        expect(app.getSnackbar().text).toBe('History cleared. Today is kept.');
    });
});

describe('clearing browsing data', () => {
    it('keeps usage', async () => {
        const app = await startBrowsing('example.com', 10_000);

        await app.services.dataClearing.clearBrowsingData();

        expect(app.getUsage().seconds).toBe(10);
    });

    it('keeps bookmarks', async () => {
        const app = await startServices();
        app.services.bookmarks.addBookmark({ url: 'https://example.com/', title: 'Example' });

        await app.services.dataClearing.clearBrowsingData();

        expect(app.services.bookmarks.store.getValue()).toHaveLength(1);
    });

    it('removes the visited pages although the web view cannot be cleared', async () => {
        const app = await startBrowsing('example.com', 0);
        app.device.clearBrowsingData = () => Promise.reject(new Error('Simulated web view failure'));

        await app.services.dataClearing.clearBrowsingData();

        expect(app.services.visitedPages.store.getValue()).toEqual([]);
    });
});
