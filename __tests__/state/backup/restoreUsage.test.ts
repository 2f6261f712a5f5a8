import { createBackupText, openBackup, restoreBackup, saveBackup } from '../../../test/backupDriver';
import { flushPromises } from '../../../test/fakeDevice';
import { startBrowsing, startPlayback } from '../../../test/serviceDriver';
import { launchWithStoredValues } from '../../../test/storage/storageDriver';
import { createCheckpointRow, createTotalRow } from '../../../test/storage/storedValues';

function createDayBackup(date, seconds, entries = {}) {
    return createBackupText({ [`totals:${date}`]: [createTotalRow('backup.example', seconds)], ...entries });
}

async function loadSecondsByDomain(app, date) {
    const [totals] = await app.loadDays('totals', date, 1);
    return Object.fromEntries(totals.map(({ domain, seconds }) => [domain, seconds]));
}

describe('a past date', () => {
    const LOCAL_DAY = {
        'totals:2027-03-08': [createTotalRow('local.example', 60)],
        'allowances:2027-03-08': { limits: [['local.example', 60_000]], allowlist: [] },
    };

    it.each([
        [61, { 'backup.example': 61 }],
        [60, { 'local.example': 60 }],
        [59, { 'local.example': 60 }],
    ])('with 60 s here and %i s in the backup keeps %j', async (seconds, expectedSeconds) => {
        const app = await launchWithStoredValues(LOCAL_DAY);

        await restoreBackup(app, createDayBackup('2027-03-08', seconds));

        expect(await loadSecondsByDomain(app, '2027-03-08')).toEqual(expectedSeconds);
    });

    it('keeps no key of the side that it replaces', async () => {
        const app = await launchWithStoredValues(LOCAL_DAY);

        await restoreBackup(app, createDayBackup('2027-03-08', 90));

        expect(app.listKeysContaining('local.example')).toEqual([]);
    });

    it.each([
        [90, { 'local.example': 100 }],
        [110, { 'backup.example': 110 }],
    ])('with 40 s more in the checkpoint and %i s in the backup keeps %j', async (seconds, expectedSeconds) => {
        const checkpoint = [createCheckpointRow('2027-03-08', 'local.example', 40)];
        const app = await launchWithStoredValues({ ...LOCAL_DAY, checkpoint });

        await restoreBackup(app, createDayBackup('2027-03-08', seconds));

        expect(await loadSecondsByDomain(await app.restartServices(), '2027-03-08')).toEqual(expectedSeconds);
    });
});

describe('on 2027-03-10 at 10:00 UTC', () => {
    it.each([
        ['the oldest retained date', '2026-09-09', ['allowances:2026-09-09', 'totals:2026-09-09']],
        ['an expired date', '2026-09-08', []],
        ['a date that has begun nowhere', '2027-03-12', []],
    ])('%s, %s, restores the keys %j', async (_name, date, expectedKeys) => {
        const app = await launchWithStoredValues();

        await restoreBackup(app, createDayBackup(date, 60));

        expect(app.listStoredKeys(/:\d/)).toEqual(expectedKeys);
    });

    it('tomorrow is restored, because it has begun further east', async () => {
        const app = await launchWithStoredValues();

        await restoreBackup(app, createDayBackup('2027-03-11', 60));

        expect(await loadSecondsByDomain(app, '2027-03-11')).toEqual({ 'backup.example': 60 });
    });
});

describe('today', () => {
    it('is not restored if it has usage here', async () => {
        const app = await startBrowsing('example.com', 2000);

        await restoreBackup(app, createDayBackup('2027-03-10', 600));

        expect(await loadSecondsByDomain(app, '2027-03-10')).toEqual({ 'example.com': 2 });
    });

    it('is not restored if its usage began while the dialog was open', async () => {
        const app = await launchWithStoredValues();
        await openBackup(app, createDayBackup('2027-03-10', 600));
        app.loadPage('example.com');
        app.advanceClock(2000);

        await app.services.backup.confirmRestore();

        expect(await loadSecondsByDomain(app, '2027-03-10')).toEqual({ 'example.com': 2 });
    });

    it('keeps the time that is counted during the write', async () => {
        const app = await launchWithStoredValues();
        await openBackup(app, createDayBackup('2027-03-10', 600));
        app.store.pauseOperations();
        void app.services.backup.confirmRestore();
        await flushPromises();
        app.loadPage('example.com');
        app.advanceClock(2000);
        await app.enterBackground();

        await app.store.resumeOperations();

        expect(await loadSecondsByDomain(await app.restartServices(), '2027-03-10')).toEqual({
            'backup.example': 600,
            'example.com': 2,
        });
    });

    it('adds later time to the restored segments', async () => {
        const app = await launchWithStoredValues({}, { time: '2027-03-10T11:00:00Z' });
        await restoreBackup(app, await saveBackup(await startBrowsing('old.example', 10_000)));

        app.loadPage('new.example');
        app.advanceClock(2000);
        await app.enterBackground();

        expect((await app.restartServices()).getDay().segments).toMatchObject([
            { domain: 'old.example', durationSec: 10 },
            { domain: 'new.example', durationSec: 2 },
        ]);
    });

    it('goes on counting audio that plays through the restore', async () => {
        const app = await startPlayback();
        app.services.tabs.setBrowserFocused(false);
        app.advanceWithPlayback(10_000);

        await restoreBackup(app, createDayBackup('2027-03-10', 600, { settings: { backgroundPlay: true } }));
        app.advanceWithPlayback(10_000);

        expect(await loadSecondsByDomain(app, '2027-03-10')).toEqual({ 'example.com': 20 });
    });

    it('is not replaced after a move east has made it yesterday', async () => {
        const app = await startBrowsing('example.com', 60_000, { time: '2027-03-10T12:00:00Z' });
        app.setForeground(false);
        app.device.clock.setTimeZone('Pacific/Kiritimati');
        app.setForeground(true);
        await flushPromises();

        await restoreBackup(app, createDayBackup('2027-03-10', 600));

        expect(await loadSecondsByDomain(app, '2027-03-10')).toEqual({ 'example.com': 60 });
    });
});
