import { flushPromises } from '../../test/fakeDevice';
import { launchWithStoredValues } from '../../test/storage/storageDriver';
import {
    createCheckpointRow,
    createStoredLimit,
    createTotalRow,
    STORED_SETTINGS,
} from '../../test/storage/storedValues';

const VALUES = {
    settings: STORED_SETTINGS,
    domainLimits: [createStoredLimit('example.com', 1)],
    'totals:2027-03-09': [createTotalRow('earlier.example.com', 600)],
    'segments:2027-03-09': [[600, ['earlier.example.com', 1804582800000, 600_000, 'neutral', false, false]]],
    'totals:2027-03-10': [createTotalRow('today.example.com', 60)],
    checkpoint: [
        createCheckpointRow('2027-03-08', 'earlier.example.com', 3),
        createCheckpointRow('2027-03-10', 'today.example.com', 4),
    ],
    'malformed:totals:2027-03-01': '[["earlier.example.com"',
    'malformed:segments:2027-03-01': '[[600,["earlier.example.com"',
    'malformed:checkpoint': '[["earlier.example.com"',
    'malformed:bookmarks': '[{',
};
const STRICT_VALUES = { ...VALUES, settings: { ...STORED_SETTINGS, isStrictModeEnabled: true } };

const listKeysWithUsage = app => app.listKeysContaining('.example.com"');

async function clearUsageHistory(app) {
    await app.services.dataClearing.clearUsageHistory();
    await flushPromises();
}

describe('Clear usage history', () => {
    it('removes all usage from disk, with its malformed copies', async () => {
        const app = await launchWithStoredValues(VALUES);

        await clearUsageHistory(app);

        expect(listKeysWithUsage(app)).toEqual([]);
    });

    it.each(['settings', 'domainLimits', 'malformed:bookmarks'])('keeps %s', async key => {
        const app = await launchWithStoredValues(VALUES);

        await clearUsageHistory(app);

        expect(app.store.entries.has(key)).toBe(true);
    });

    it('starts the limits of today over', async () => {
        const app = await launchWithStoredValues(VALUES);
        await clearUsageHistory(app);

        app.loadPage('example.com');

        expect(app.getRestriction()).toBeNull();
    });

    it.each(['totals', 'segments'])('removes the %s of earlier days from memory', async cacheName => {
        const app = await launchWithStoredValues(VALUES);
        await app.loadDays(cacheName, '2027-03-10', 7);

        await clearUsageHistory(app);

        expect((await app.loadDays(cacheName, '2027-03-10', 7)).flat()).toEqual([]);
    });

    it('resets the count of dismissed interstitials', async () => {
        const app = await launchWithStoredValues({ checkpoint: [['2027-03-10', 'x.com', 0, { exitCount: 3 }]] });

        await clearUsageHistory(app);

        expect(app.getDay().totals).toEqual([]);
    });
});

describe('Clear usage history under faults', () => {
    it('says that it failed while writes fail', async () => {
        const app = await launchWithStoredValues(VALUES, { areWritesFailing: true });

        await clearUsageHistory(app);

        expect(app.getSnackbar().text).toBe('Couldn’t clear your usage history. Try again.');
    });

    it('keeps showing the usage that it could not delete', async () => {
        const app = await launchWithStoredValues(VALUES, { areWritesFailing: true });

        await clearUsageHistory(app);

        expect(app.getUsage().seconds).toBe(64);
    });

    it('is not undone by the retry of an earlier write', async () => {
        const app = await launchWithStoredValues(VALUES, { areWritesFailing: true });
        await app.enterBackground();
        app.store.setWritesFailing(false);

        await clearUsageHistory(app);
        await app.advanceAndFlush(30_000);

        expect(listKeysWithUsage(app)).toEqual([]);
    });

    it.each([/totals/, /segments/, /checkpoint/])('is not undone by a retried read of %s', async failingReads => {
        const app = await launchWithStoredValues(VALUES, { failingReads });
        app.loadPage('example.org');
        await app.advanceAndFlush(7000);

        await clearUsageHistory(app);
        await app.restoreReads();

        expect(app.getUsage().seconds).toBe(0);
    });

    it('is not undone by a merge that is in flight', async () => {
        const app = await launchWithStoredValues(VALUES);
        app.store.pauseOperations();
        await app.enterBackground();

        await Promise.all([clearUsageHistory(app), app.store.resumeOperations()]);

        expect(listKeysWithUsage(app)).toEqual([]);
    });

    it('is not undone by a merge that starts during a slow deletion', async () => {
        const app = await launchWithStoredValues(VALUES);
        app.store.pauseOperations();
        const clearPromise = clearUsageHistory(app);
        await flushPromises();

        await app.enterBackground();
        await Promise.all([clearPromise, app.store.resumeOperations()]);

        expect(listKeysWithUsage(app)).toEqual([]);
    });

    it('is not undone by a History read that is in flight', async () => {
        const app = await launchWithStoredValues(VALUES);
        app.store.pauseOperations();

        await Promise.all([
            app.loadDays('totals', '2027-03-10', 183),
            clearUsageHistory(app),
            app.store.resumeOperations(),
        ]);

        expect((await app.loadDays('totals', '2027-03-10', 183)).flat()).toEqual([]);
    });
});

describe.each([
    ['all keys readable', null],
    ['the totals unreadable', /totals/],
    ['the checkpoint unreadable', /checkpoint/],
    ['the settings unreadable', /settings/],
])('Clear usage history in strict mode, with %s,', (_name, failingReads) => {
    async function clearInStrictMode() {
        const app = await launchWithStoredValues(STRICT_VALUES, { failingReads });
        await clearUsageHistory(app);
        await app.restoreReads();
        return app;
    }

    it('keeps the usage of today', async () => {
        const app = await clearInStrictMode();

        const restartedApp = await app.restartServices();

        expect(restartedApp.getUsage().seconds).toBe(64);
    });

    it('reports success exactly when the earlier days are gone', async () => {
        const app = await clearInStrictMode();

        const isSuccessReported = app.getSnackbar().text === 'History cleared. Today is kept.';

        expect(isSuccessReported).toBe(app.listKeysContaining('earlier.example.com').length === 0);
    });
});

it('Clear usage history in strict mode removes the earlier days', async () => {
    const app = await launchWithStoredValues(STRICT_VALUES);

    await clearUsageHistory(app);

    expect(app.listKeysContaining('earlier.example.com')).toEqual([]);
});
