import { createBackupText, restoreBackup } from '../../../test/backupDriver';
import { createDomainLimit, createDomains } from '../../../test/factories';
import { startBrowsing, startPlayback, startServices } from '../../../test/serviceDriver';
import { launchWithStoredValues } from '../../../test/storage/storageDriver';
import { createStoredLimit, createTotalRow } from '../../../test/storage/storedValues';

const PAST_TIME = Date.parse('2027-03-10T00:00:00Z');

const createBookmark = (domain, title = domain) => ({ url: `https://${domain}/`, title });
const getBookmarks = app => app.services.bookmarks.store.getValue();

describe('restored rules', () => {
    it('replace the limits and lists', async () => {
        const app = await startServices({
            domainLimits: [{ domain: 'local.example', dailyMinutes: 5 }],
            distractingDomains: ['local.example'],
        });
        const domainLimits = [createStoredLimit('backup.example', 10)];

        await restoreBackup(app, createBackupText({ domainLimits }));

        expect(app.getState().preferences).toMatchObject({ domainLimits, distractingDomains: [] });
    });

    it('block an open page at once', async () => {
        const app = await startBrowsing('example.com', 60_000);

        await restoreBackup(app, createBackupText({ domainLimits: [createStoredLimit('example.com', 1)] }));

        expect(app.getRestriction()).toEqual({ kind: 'blocked', pattern: 'example.com' });
    });

    it('suspend audio whose quota they exhaust', async () => {
        const app = await startPlayback();
        app.services.tabs.setBrowserFocused(false);
        app.advanceWithPlayback(60_000);
        const domainLimits = [createStoredLimit('example.com', 1)];

        await restoreBackup(app, createBackupText({ domainLimits, settings: { backgroundPlay: true } }));

        expect(app.getTab().pageConfig.isMediaSuspended).toBe(true);
    });

    it('lose a raise that has ended since', async () => {
        const app = await startServices();
        const domainLimits = [createDomainLimit({ override: { dailyMinutes: 60, endsAt: PAST_TIME } })];

        await restoreBackup(app, createBackupText({ domainLimits }));

        expect(app.getLimit('example.com').override).toBeNull();
    });

    it('apply a pending change that has become due since', async () => {
        const app = await startServices();
        const change = { rule: 'domainLimits', id: 'limit-1', limit: createDomainLimit({ dailyMinutes: 45 }) };
        const pendingChanges = [{ change, effectiveAt: PAST_TIME }];

        await restoreBackup(app, createBackupText({ domainLimits: [createDomainLimit()], pendingChanges }));

        expect(app.getLimit('example.com').dailyMinutes).toBe(45);
    });

    it('do not end a focus that is running here', async () => {
        const app = await startServices();
        app.services.rules.startFocus(25);

        await restoreBackup(app, createBackupText());

        expect(app.getState().preferences.temporaryBlocks.manualBlock).toMatchObject({
            endsAt: Date.parse('2027-03-10T10:25:00Z'),
        });
    });
});

describe('restored settings', () => {
    it.each([
        [null, '2027-03-09'],
        ['2027-03-10', '2027-03-10'],
    ])('saved on 2027-03-09 change a lastBackupDate of %s to %s', async (lastBackupDate, expectedDate) => {
        const app = await startServices({ settings: { lastBackupDate } });

        await restoreBackup(app, createBackupText());

        expect(app.getState().preferences.settings.lastBackupDate).toBe(expectedDate);
    });

    it.each([
        [true, 1],
        [false, 0],
    ])('with notificationsOn %s request the permission %i times', async (notificationsOn, expectedCount) => {
        const app = await startServices();

        await restoreBackup(app, createBackupText({ settings: { notificationsOn } }));

        expect(app.device.notifications.recordStore.getState().permissionRequestCount).toBe(expectedCount);
    });
});

describe('restored bookmarks', () => {
    it('follow those of this phone, which keep their titles', async () => {
        const app = await launchWithStoredValues({ bookmarks: [createBookmark('a.example', 'Renamed')] });
        const bookmarks = [createBookmark('b.example'), createBookmark('a.example')];

        await restoreBackup(app, createBackupText({ bookmarks }));

        expect(getBookmarks(app)).toEqual([createBookmark('a.example', 'Renamed'), createBookmark('b.example')]);
    });

    it('stop at 500', async () => {
        const localBookmarks = createDomains(499).map(domain => createBookmark(domain));
        const app = await launchWithStoredValues({ bookmarks: localBookmarks });
        const bookmarks = [createBookmark('a.example'), createBookmark('b.example')];

        await restoreBackup(app, createBackupText({ bookmarks }));

        expect(getBookmarks(app)).toEqual([...localBookmarks, createBookmark('a.example')]);
    });

    it('have titles of at most 300 characters', async () => {
        const app = await startServices();

        await restoreBackup(app, createBackupText({ bookmarks: [createBookmark('a.example', 'x'.repeat(301))] }));

        expect(getBookmarks(app)[0].title).toHaveLength(300);
    });

    it('leave out an address that is not http(s)', async () => {
        const app = await startServices();
        const bookmarks = [{ url: 'javascript:void(0)', title: 'Script' }, createBookmark('a.example')];

        await restoreBackup(app, createBackupText({ bookmarks }));

        expect(getBookmarks(app)).toEqual([createBookmark('a.example')]);
    });
});

describe('in strict mode a restore', () => {
    const TEXT = createBackupText({
        settings: { themeMode: 'dark' },
        bookmarks: [createBookmark('a.example')],
        'totals:2027-03-10': [createTotalRow('example.com', 120)],
    });
    const STRICT_OPTIONS = {
        settings: { isStrictModeEnabled: true },
        domainLimits: [{ domain: 'example.com', dailyMinutes: 5 }],
    };

    it('changes no setting or rule', async () => {
        const app = await startServices(STRICT_OPTIONS);
        const { preferences } = app.getState();

        await restoreBackup(app, TEXT);

        expect((await app.restartServices()).getState().preferences).toEqual(preferences);
    });

    it('adds the bookmarks', async () => {
        const app = await startServices(STRICT_OPTIONS);

        await restoreBackup(app, TEXT);

        expect(getBookmarks(app)).toEqual([createBookmark('a.example')]);
    });

    it('charges the restored usage to this phone’s limits', async () => {
        const app = await startServices(STRICT_OPTIONS);

        await restoreBackup(app, TEXT);

        expect(app.getState().quotas[0].remainingMs).toBe(180_000);
    });
});
