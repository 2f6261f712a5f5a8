import { DAY_MS, MINUTE_MS } from '../../src/constants/time';
import { createServices } from '../../src/state/createServices';
import { createBackupText, restoreBackup, saveBackup } from '../../test/backupDriver';
import { createFakeDevice, flushPromises } from '../../test/fakeDevice';
import { launchWithStoredValues } from '../../test/storage/storageDriver';
import { createCheckpointRow, createTotalRow } from '../../test/storage/storedValues';

const ROLLUP_KEY = /^usageRollup:(?!signature)/;
const SIGNATURE_READS = [
    ['readable', null],
    ['unreadable', /^usageRollup:signature$/],
];
const HISTORY = {
    settings: { backgroundPlay: true },
    'totals:2026-12-01': [createTotalRow('old.example', 600)],
    'totals:2027-03-05': [createTotalRow('news.example.com', 60)],
};

function restartApp({ store, device }, options = {}, changedValues = {}) {
    const values = { ...Object.fromEntries(store.entries), ...changedValues };
    return launchWithStoredValues(values, { time: device.clock.getTime(), ...options });
}

/** The second launch of a day. */
async function launchWithRollups(options, changedValues) {
    return restartApp(await launchWithStoredValues(HISTORY), options, changedValues);
}

async function loadHalfYearSeconds({ services }) {
    return (await services.reports.loadRangeReport('halfYear', false)).summary.seconds;
}

async function returnToForeground(app) {
    app.setForeground(true);
    await flushPromises();
}

describe('the second launch of a day', () => {
    it.each([
        ['seven days', reports => reports.loadRangeReport('week', false)],
        ['six months', reports => reports.loadRangeReport('halfYear', false)],
        ['six months of distracting sites', reports => reports.loadRangeReport('halfYear', true)],
        ['the weekly review', reports => reports.loadWeeklyReview()],
    ])('reads no past day for %s', async (_name, loadReport) => {
        const app = await launchWithRollups();

        await loadReport(app.services.reports);

        expect(app.store.calls.readKeys).not.toContain('totals:2027-03-05');
    });

    it('writes no rollup', async () => {
        const app = await launchWithRollups();

        expect(app.store.calls.batches.flat()).toEqual(['retention']);
    });

    it('writes no rollup if the app becomes active while it loads', async () => {
        const app = await launchWithStoredValues(HISTORY);
        const { device } = createServices(createFakeDevice({ store: app.store }));

        device.lifecycle.setState('inactive');
        device.lifecycle.setState('active');
        await flushPromises();

        expect(app.listBatches().flat()).toEqual(['retention']);
    });

    it('adds today to the stored series of a site', async () => {
        const app = await launchWithRollups();
        app.loadPage('example.com');
        app.advanceClock(30_000);

        const { series } = await app.services.reports.loadRangeReport('week', false);

        expect(series).toEqual([{ domain: 'example.com', values: [0, 60, 0, 0, 0, 0, 30] }]);
    });

    it('groups the past days by a limit that is added', async () => {
        const app = await launchWithRollups();
        app.services.limits.addLimit('news.example.com', 30);

        const { domains } = await app.services.reports.loadRangeReport('week', false);

        expect(domains).toMatchObject([{ domain: 'news.example.com' }]);
    });
});

describe('six months after a restart', () => {
    it.each(SIGNATURE_READS)('includes a day that was restored with the signature %s', async (_name, failingReads) => {
        const app = await launchWithRollups({ failingReads });
        await restoreBackup(app, createBackupText({ 'totals:2027-01-01': [createTotalRow('backup.example', 5)] }));

        expect(await loadHalfYearSeconds(await restartApp(app))).toBe(665);
    });

    it.each(SIGNATURE_READS)(
        'includes usage with the clock set back and the signature %s',
        async (_name, failingReads) => {
            const earlierApp = await launchWithRollups({ time: '2027-03-07T10:00:00Z', failingReads });
            earlierApp.loadPage('example.com');
            earlierApp.advanceClock(5000);
            await earlierApp.enterBackground();

            const app = await restartApp(earlierApp, { time: '2027-03-10T11:00:00Z' });

            expect(await loadHalfYearSeconds(app)).toBe(665);
        },
    );

    it('includes playback of yesterday that was reported after the rollups were stored', async () => {
        const app = await launchWithStoredValues(HISTORY, { time: '2027-03-09T23:50:00Z' });
        app.loadPage('example.com');
        app.reportPlayback({ isAudible: true });
        await app.enterBackground();
        app.device.clock.skipTime(12 * MINUTE_MS);
        await returnToForeground(app);
        app.reportPlayback({ isAudible: false, playedMs: 5 * MINUTE_MS });
        await app.enterBackground();

        expect(await loadHalfYearSeconds(await restartApp(app))).toBe(960);
    });

    it('includes a checkpoint of yesterday that the first launch could not read', async () => {
        const values = { ...HISTORY, checkpoint: [createCheckpointRow('2027-03-09', 'example.com', 5)] };
        const app = await launchWithStoredValues(values, { failingReads: /^checkpoint$/ });

        expect(await loadHalfYearSeconds(await restartApp(app))).toBe(665);
    });
});

describe('a return to the app on a later day', () => {
    it('stores the rollups of that day', async () => {
        const firstApp = await launchWithRollups();
        await firstApp.enterBackground();
        firstApp.device.clock.skipTime(DAY_MS);
        await returnToForeground(firstApp);

        const app = await restartApp(firstApp);

        expect(app.store.calls.readKeys).not.toContain('totals:2027-03-05');
    });
});

describe('no rollup keeps', () => {
    it('cleared history', async () => {
        const app = await launchWithRollups();

        await app.services.dataClearing.clearUsageHistory();

        expect(app.listStoredKeys(ROLLUP_KEY)).toEqual([]);
    });

    it('history that is cleared while the rollups are computed', async () => {
        const app = await launchWithRollups();
        const { getMany } = app.store;
        jest.spyOn(app.store, 'getMany').mockImplementation(keys => {
            void (keys.includes('totals:2026-12-01') && app.services.dataClearing.clearUsageHistory());
            return getMany(keys);
        });
        app.services.limits.addLimit('limited.example', 30);

        await app.services.reports.refreshRollups();

        expect(app.listStoredKeys(ROLLUP_KEY)).toEqual([]);
    });

    it('a day that expires while the app is open', async () => {
        const values = { 'totals:2026-09-09': [createTotalRow('old.example', 600)] };
        const app = await launchWithStoredValues(values, { time: '2027-03-10T23:59:00Z' });

        await app.advanceAndFlush(2 * MINUTE_MS);

        expect(app.listKeysContaining('old.example')).toEqual([]);
    });

    it('a site whose days have expired', async () => {
        const app = await launchWithRollups({ time: '2027-06-10T10:00:00Z' });

        expect(app.listKeysContaining('old.example').filter(key => ROLLUP_KEY.test(key))).toEqual([]);
    });
});

describe.each([
    ['is truncated', {}, { 'usageRollup:halfYear': '{"rows":[["old' }],
    ['has another shape', {}, { 'usageRollup:halfYear': { rows: [['old.example', '600']] } }],
    ['has no days', {}, { 'usageRollup:halfYear': { rows: [], dailySeconds: [], previousDailySeconds: [] } }],
    ['cannot be read', { failingReads: /^usageRollup:halfYear$/ }, {}],
])('a rollup that %s', (_name, options, changedValues) => {
    it('is computed from the days', async () => {
        expect(await loadHalfYearSeconds(await launchWithRollups(options, changedValues))).toBe(660);
    });

    it('is not reported as lost or unread data', async () => {
        const app = await launchWithRollups(options, changedValues);

        await loadHalfYearSeconds(app);

        expect(app.getStorageStatus()).toMatchObject({ malformedKeys: [], isReadFailing: false });
    });
});

describe('rollups', () => {
    it('are not stored before the second day of use', async () => {
        const app = await launchWithStoredValues({ 'totals:2027-03-10': [createTotalRow('example.com', 60)] });

        expect(app.listStoredKeys(/^usageRollup/)).toEqual([]);
    });

    it('are not in a backup', async () => {
        expect(await saveBackup(await launchWithRollups())).not.toContain('usageRollup');
    });
});
