import { getBackupStatus, loadVisibleData, restoreBackup, saveBackup } from '../../test/backupDriver';
import backupValues from '../../test/fixtures/storageVersion2.json';
import { launchWithStoredValues } from '../../test/storage/storageDriver';
import { createCheckpointRow, createStoredLimit, createTotalRow } from '../../test/storage/storedValues';

const LOCAL_VALUES = {
    domainLimits: [createStoredLimit('local.example', 5)],
    bookmarks: [{ url: 'https://local.example/', title: 'Local' }],
    'totals:2027-03-09': [createTotalRow('local.example', 60)],
    checkpoint: [
        createCheckpointRow('2027-03-09', 'local.example', 40),
        createCheckpointRow('2027-03-10', 'local.example', 20),
    ],
};
// Merging the checkpoint, the restore itself, today's allowances under the new rules, seven rollups and their signature.
const WRITE_COUNT = 11;

let backupText;
const expectedData = {};

/** Restores with a store on which every write after the first `successCount` runs `interruptWrite` instead. */
async function restoreWithInterruption(successCount, interruptWrite) {
    const app = await launchWithStoredValues(LOCAL_VALUES);
    const { setMany } = app.store;
    app.store.setMany = entries => (app.listBatches().length < successCount ? setMany(entries) : interruptWrite());
    void restoreBackup(app, backupText);
    await app.advanceAndFlush(0);
    return { ...app, repairStore: () => Object.assign(app.store, { setMany }) };
}

const failWrite = () => Promise.reject(new Error('Simulated write failure'));
const suspendWrite = () => new Promise(() => {});

beforeAll(async () => {
    backupText = await saveBackup(await launchWithStoredValues(backupValues));
    expectedData.old = await loadVisibleData(await launchWithStoredValues(LOCAL_VALUES));
    expectedData.new = await loadVisibleData(await restoreWithInterruption(Infinity));
});

it(`a restore has ${WRITE_COUNT} writes to interrupt`, async () => {
    expect((await restoreWithInterruption(Infinity)).listBatches()).toHaveLength(WRITE_COUNT);
});

describe.each([
    [0, 'old'],
    [1, 'old'],
    [2, 'new'],
    [8, 'new'],
])('after %i writes of a restore, all of the %s data', (successCount, side) => {
    it('is on disk if the app is killed', async () => {
        const app = await restoreWithInterruption(successCount, suspendWrite);

        expect(await loadVisibleData(await app.restartServices())).toEqual(expectedData[side]);
    });

    it('is in memory if the next write fails', async () => {
        const app = await restoreWithInterruption(successCount, failWrite);

        expect(await loadVisibleData(app)).toEqual(expectedData[side]);
    });

    it('is on disk once a failing store works again', async () => {
        const app = await restoreWithInterruption(successCount, failWrite);

        app.repairStore();
        await app.enterBackground();

        expect(await loadVisibleData(await app.restartServices())).toEqual(expectedData[side]);
    });
});

it.each([0, 1])('a write that fails after %i others is reported', async successCount => {
    const app = await restoreWithInterruption(successCount, failWrite);

    expect(getBackupStatus(app)).toEqual({ kind: 'failed', operation: 'restore', reason: 'storeWriteFailure' });
});
