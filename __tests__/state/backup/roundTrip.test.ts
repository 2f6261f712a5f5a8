import { createDataset } from '../../../bench/dataset.mjs';
import { createSampleEntries } from '../../../dev/sampleData';
import { loadVisibleData, restoreBackup, saveBackup } from '../../../test/backupDriver';
import version1Values from '../../../test/fixtures/storageVersion1.json';
import version2Values from '../../../test/fixtures/storageVersion2.json';
import { launchWithStoredValues } from '../../../test/storage/storageDriver';

const CLOCK = { time: '2027-03-10T15:30:00Z', timeZone: 'Europe/Berlin' };

jest.setTimeout(600_000);

describe.each([
    ['every kind of rule', 'example.com', () => version2Values],
    ['data from format 1', 'example.com', () => version1Values],
    ['the sample data', 'reddit.com', () => createSampleEntries(Date.parse(CLOCK.time), CLOCK.timeZone)],
    ['ten times the usual data', 'example0.com', () => Object.fromEntries(createDataset('large', 1).entries)],
])('a backup of %s, restored on a new phone', (_name, domain, createValues) => {
    let backupText;
    let expectedData;
    let newPhone;

    beforeAll(async () => {
        const oldPhone = await launchWithStoredValues(createValues(), CLOCK);
        backupText = await saveBackup(oldPhone);
        expectedData = await loadVisibleData(oldPhone, domain);
        newPhone = await launchWithStoredValues({}, CLOCK);
        // Fills the reports' caches, which the restore must replace.
        await loadVisibleData(newPhone, domain);
        await restoreBackup(newPhone, backupText);
    });

    it('gives identical reports and rules', async () => {
        expect(await loadVisibleData(newPhone, domain)).toEqual(expectedData);
    });

    it('gives identical reports and rules after a restart', async () => {
        expect(await loadVisibleData(await newPhone.restartServices(), domain)).toEqual(expectedData);
    });

    it('changes nothing when it is restored again', async () => {
        const app = await newPhone.restartServices();
        const expectedEntries = new Map(app.device.store.entries);

        await restoreBackup(app, backupText);

        expect(app.device.store.entries).toEqual(expectedEntries);
    });
});
