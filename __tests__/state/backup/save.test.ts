import { listDayDetailEntries } from '../../../src/storage/dayEntries';
import { listDayKeys } from '../../../src/storage/keys';
import { getBackupStatus, saveBackup } from '../../../test/backupDriver';
import storedValues from '../../../test/fixtures/storageVersion2.json';
import { startBrowsing, startServices } from '../../../test/serviceDriver';
import { launchWithStoredValues } from '../../../test/storage/storageDriver';
import { createCheckpointRow, createTotalRow } from '../../../test/storage/storedValues';

const saveEntries = async app => JSON.parse(await saveBackup(app)).entries;

describe('a backup', () => {
    it('is a JSON file named after its date', async () => {
        const app = await startServices();

        await saveBackup(app);

        expect(app.device.files.savedFiles).toMatchObject([
            { name: 'awhile-backup-2027-03-10.json', mimeType: 'application/json' },
        ]);
    });

    it('holds the rules, bookmarks and usage, and no browsing data', async () => {
        const entries = await saveEntries(await launchWithStoredValues(storedValues));

        expect(Object.keys(entries).sort()).toEqual([
            'aggregateLimit',
            'allowances:2027-03-10',
            'allowlist',
            'bookmarks',
            'distractingDomains',
            'domainLimits',
            'earlierSegments:2027-03-10',
            'nightlyBlockSchedule',
            'pendingChanges',
            'segments:2027-03-09',
            'segments:2027-03-10',
            'sessionLimit',
            'settings',
            'temporaryBlocks',
            'timeline:2027-03-10',
            'totals:2027-03-09',
            'totals:2027-03-10',
            'workHours',
        ]);
    });

    it('has an entry for every key of a day', () => {
        const keys = ['totals:2027-03-10', ...listDayDetailEntries('2027-03-10').map(({ key }) => key)];

        expect(keys.sort()).toEqual(listDayKeys('2027-03-10').sort());
    });

    it('includes time that has not been saved yet', async () => {
        const entries = await saveEntries(await startBrowsing('example.com', 3000));

        expect(entries['totals:2027-03-10']).toEqual([createTotalRow('example.com', 3)]);
    });

    it('includes an earlier day that is only in the checkpoint', async () => {
        const app = await launchWithStoredValues({
            checkpoint: [createCheckpointRow('2027-03-08', 'example.com', 40)],
        });

        expect((await saveEntries(app))['totals:2027-03-08']).toEqual([createTotalRow('example.com', 40)]);
    });

    it('includes time that the store fails to write', async () => {
        const app = await launchWithStoredValues({}, { areWritesFailing: true });
        app.loadPage('example.com');
        await app.advanceAndFlush(10_000);

        expect((await saveEntries(app))['totals:2027-03-10']).toEqual([createTotalRow('example.com', 10)]);
    });

    it('leaves out a malformed row', async () => {
        const app = await launchWithStoredValues({ 'totals:2027-03-01': [createTotalRow('example.com', 60), [7]] });

        expect((await saveEntries(app))['totals:2027-03-01']).toEqual([createTotalRow('example.com', 60)]);
    });
});

describe('saving', () => {
    it.each([
        ['confirmed', '2027-03-10'],
        ['canceled', null],
        ['failed', null],
    ])('after a %s dialog leaves lastBackupDate at %s', async (outcome, expectedDate) => {
        const app = await startServices();
        app.device.files.dialog.outcome = outcome;

        await saveBackup(app);

        expect(app.getState().preferences.settings.lastBackupDate).toBe(expectedDate);
    });

    it.each([/^settings/, /domainLimits/, /bookmarks/, /checkpoint/, /totals:2027-03-10/, /segments:2027-03-09/])(
        'is refused while %s cannot be read',
        async failingReads => {
            const app = await launchWithStoredValues(storedValues, { failingReads });

            await saveBackup(app);

            expect(getBackupStatus(app)).toEqual({ kind: 'failed', operation: 'save', reason: 'storeReadFailure' });
        },
    );

    it('first retries a read that failed', async () => {
        const app = await launchWithStoredValues(storedValues, { failingReads: /bookmarks/ });
        app.store.setFailingReads(null);

        expect((await saveEntries(app)).bookmarks).toEqual(storedValues.bookmarks);
    });

    it('is refused for stored data of a newer version', async () => {
        const app = await launchWithStoredValues({ formatVersion: 99 });

        await saveBackup(app);

        expect(getBackupStatus(app).reason).toBe('newerStore');
    });

    it('is refused if the file would be too large to restore', async () => {
        const app = await launchWithStoredValues({ 'totals:2027-03-01': [createTotalRow('x'.repeat(20_000_000), 1)] });

        await saveBackup(app);

        expect(getBackupStatus(app).reason).toBe('oversizedBackup');
    });

    it('runs once for a double tap', async () => {
        const app = await startServices();

        await Promise.all([saveBackup(app), saveBackup(app)]);

        expect(app.device.files.savedFiles).toHaveLength(1);
    });

    it('reports its progress by the day', async () => {
        const app = await launchWithStoredValues(storedValues);
        const statuses = [];
        app.services.backup.store.subscribe(status => statuses.push(status.percentage ?? status.kind));

        await saveBackup(app);

        expect(statuses).toEqual([0, 50, 100, 'idle']);
    });
});
