import { createWorkHours } from '../../test/factories';
import { launchWithStoredValues } from '../../test/storage/storageDriver';
import {
    createCheckpointRow,
    createStoredLimit,
    createStoredTab,
    createTotalRow,
    LAUNCH_DATA_KEYS,
} from '../../test/storage/storedValues';
import fixture from '../../test/fixtures/storageVersion2.json';

async function changeEveryValue(app) {
    const { preferences, limits, rules, bookmarks, restrictions } = app.services;
    preferences.updateSettings({ timerCorner: 'tr' });
    preferences.updateSessionLimit({ minutes: 7 });
    rules.requestChange({ rule: 'workHours', schedule: createWorkHours({ startMinute: 60 }) });
    limits.addLimit('new.example', 5);
    rules.addPattern('distractingDomains', 'new.example');
    rules.addPattern('allowlist', 'allowed.example');
    rules.requestChange({ rule: 'nightlyBlockSchedule', schedule: createWorkHours({ startMinute: 0, endMinute: 60 }) });
    limits.updateAggregateLimit({ dailyMinutes: 7, weekendMinutes: null, enabled: true, isTodayOnly: false });
    rules.startFocus(120);
    bookmarks.addBookmark({ url: 'https://new.example/', title: 'New' });
    app.loadPage('example.com');
    restrictions.leaveRestrictedSite();
    app.loadPage('example.org');
    await app.advanceAndFlush(40_000);
    await app.enterBackground();
    await app.advanceAndFlush(86_400_000);
}

describe.each(['formatVersion', ...LAUNCH_DATA_KEYS])('a throwing read of %s', key => {
    const launchWithFailingRead = () => launchWithStoredValues(fixture, { failingReads: new RegExp(`^${key}$`) });

    it('is reported', async () => {
        const app = await launchWithFailingRead();

        expect(app.getStorageStatus().isReadFailing).toBe(true);
    });

    it('never leads to overwriting the key', async () => {
        const app = await launchWithFailingRead();

        await changeEveryValue(app);

        expect(app.getStoredValue(key)).toEqual(fixture[key]);
    });

    it('is retried until it succeeds', async () => {
        const app = await launchWithFailingRead();
        await app.advanceAndFlush(30_000);
        app.store.setFailingReads(null);

        await app.advanceAndFlush(30_000);

        expect(app.getStorageStatus().isReadFailing).toBe(false);
    });
});

describe('unread settings', () => {
    const launchWithFailingRead = () =>
        launchWithStoredValues(
            { sessionLimit: { minutes: 45, sound: 'bell', repeatEveryMin: 0 } },
            { failingReads: /sessionLimit|domainLimits/ },
        );

    it('have their defaults in memory', async () => {
        const app = await launchWithFailingRead();

        expect(app.getState().preferences.sessionLimit).toEqual({
            minutes: 20,
            sound: 'chime',
            repeatEveryMin: 0,
        });
    });

    it('cannot be edited', async () => {
        const app = await launchWithFailingRead();

        app.services.preferences.updateSessionLimit({ minutes: 5 });

        expect(app.getState().preferences.sessionLimit.minutes).toBe(20);
    });

    it('refuse a new limit with a message', async () => {
        const app = await launchWithFailingRead();

        expect(app.services.limits.addLimit('example.com', 5)).toEqual({
            message: 'Couldn’t read your limits, so nothing was saved',
        });
    });

    it('load on Retry', async () => {
        const app = await launchWithFailingRead();

        await app.restoreReads();

        expect(app.getState().preferences.sessionLimit.minutes).toBe(45);
    });

    it('are still read once every 30 s after a failed Retry', async () => {
        const app = await launchWithFailingRead();
        await app.advanceAndFlush(10_000);
        await app.services.storage.retryFailedLoads();
        const earlierReadCount = app.store.calls.readKeys.length;

        await app.advanceAndFlush(20_000);
        await app.advanceAndFlush(10_000);

        expect(app.store.calls.readKeys.slice(earlierReadCount)).toEqual(['sessionLimit', 'domainLimits']);
    });
});

describe('usage counted during a read failure', () => {
    const values = {
        'totals:2027-03-10': [createTotalRow('example.com', 100)],
        checkpoint: [createCheckpointRow('2027-03-10', 'example.com', 10)],
    };

    async function browseDuringReadFailure(failingReads, domainLimits = []) {
        const app = await launchWithStoredValues({ ...values, domainLimits }, { failingReads });
        app.loadPage('example.com');
        await app.advanceAndFlush(12_000);
        return app;
    }

    describe.each([/totals/, /segments/, /checkpoint/, /totals|checkpoint/, /./])('of %s', failingReads => {
        it('is added to what then loads', async () => {
            const app = await browseDuringReadFailure(failingReads);

            await app.restoreReads();

            expect(app.getUsage().seconds).toBe(122);
        });

        it('is saved when the read succeeds after counting has stopped', async () => {
            const app = await browseDuringReadFailure(failingReads);
            app.services.tabs.setBrowserFocused(false);
            await app.restoreReads();

            const restartedApp = await app.restartServices();

            expect(restartedApp.getUsage().seconds).toBe(122);
        });
    });

    it.each([/domainLimits/, /totals/, /checkpoint/])(
        'blocks the open page as soon as %s loads',
        async failingReads => {
            const app = await browseDuringReadFailure(failingReads, [createStoredLimit('example.com', 2)]);

            await app.restoreReads();

            expect(app.getRestriction()).toEqual({ kind: 'blocked', pattern: 'example.com' });
        },
    );

    it('still exhausts the quota when only the segments are unread', async () => {
        const app = await browseDuringReadFailure(/segments/, [createStoredLimit('example.com', 2)]);

        expect(app.getRestriction()).toEqual({ kind: 'blocked', pattern: 'example.com' });
    });
});

describe('browsing during a read failure', () => {
    it('restores the stored tabs beside the new one', async () => {
        const app = await launchWithStoredValues(
            { tabs: [createStoredTab('https://example.org/')] },
            { failingReads: /tabs/ },
        );
        app.loadPage('example.com');

        await app.restoreReads();

        expect(app.getStoredValue('tabs').map(tab => tab.url)).toEqual([
            'https://example.org/',
            'https://example.com/',
        ]);
    });

    it('adds new visits to the stored ones', async () => {
        const visitedPages = [{ url: 'https://example.org/', title: 'Old' }];
        const app = await launchWithStoredValues({ visitedPages }, { failingReads: /visitedPages/ });
        app.loadPage('example.com', 'New');

        await app.restoreReads();

        expect(app.services.visitedPages.store.getValue().map(page => page.title)).toEqual(['New', 'Old']);
    });
});

describe('a throwing read of an earlier day', () => {
    async function failHistoryRead() {
        const app = await launchWithStoredValues(
            { 'totals:2027-03-09': [createTotalRow('example.com', 60)] },
            { failingReads: /2027-03-09/ },
        );
        await Promise.allSettled([app.loadDays('totals', '2027-03-10', 7)]);
        return app;
    }

    it('is reported to History', async () => {
        const app = await failHistoryRead();

        await expect(app.services.reports.loadWeekRanking()).rejects.toThrow('Simulated read failure');
    });

    it('is not cached as an empty day', async () => {
        const app = await failHistoryRead();
        app.store.setFailingReads(null);

        const [totals] = await app.loadDays('totals', '2027-03-09', 1);

        expect(totals).toMatchObject([{ seconds: 60 }]);
    });
});

it('defers the deletion of a limit while the strict mode setting is unread', async () => {
    const app = await launchWithStoredValues(
        { domainLimits: [createStoredLimit('example.com', 2)] },
        { failingReads: /settings/ },
    );

    app.services.limits.deleteLimit(app.getLimit('example.com'));

    expect(app.getPendingChanges()).toMatchObject([{ change: { id: 'example.com', limit: null } }]);
});
