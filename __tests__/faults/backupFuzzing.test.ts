import fc from 'fast-check';
import { createBackupText, getBackupStatus, openBackup, restoreBackup } from '../../test/backupDriver';
import { loadReportNumbers } from '../../test/faults/loadReportNumbers';
import { createMutations } from '../../test/faults/storedDataArbitraries';
import version1Values from '../../test/fixtures/storageVersion1.json';
import version2Values from '../../test/fixtures/storageVersion2.json';
import { getRunParameters } from '../../test/runParameters';
import { launchWithStoredValues } from '../../test/storage/storageDriver';

const VALID_TEXT = createBackupText(version2Values);
const APP_FIELD_LENGTH = '{"app":"awhile"'.length;

/** One key is mutated at a time, so that a good part of the files stays valid. */
function createMutatedBackups(values) {
    return fc
        .constantFrom(...Object.keys(values))
        .chain(key => createMutations(values[key]).map(value => ({ ...values, [key]: value })))
        .map(entries => createBackupText(entries, { formatVersion: values.formatVersion }));
}

const arbitraryEntryBackup = fc
    .tuple(fc.constantFrom(...Object.keys(version2Values), '__proto__', 'totals:9999-99-99'), fc.jsonValue())
    .map(([key, value]) => createBackupText({ ...version2Values, [key]: value }));

const editedBackup = fc
    .tuple(fc.nat(VALID_TEXT.length), fc.nat(3), fc.string({ unit: 'binary', maxLength: 2 }))
    .map(([index, length, text]) => VALID_TEXT.slice(0, index) + text + VALID_TEXT.slice(index + length));

const fileText = fc.oneof(
    { weight: 3, arbitrary: createMutatedBackups(version2Values) },
    { weight: 2, arbitrary: createMutatedBackups(version1Values) },
    arbitraryEntryBackup,
    editedBackup,
    fc.oneof(fc.json(), fc.string({ unit: 'binary' })),
);

function checkEachRestore(checkApp) {
    const property = fc.asyncProperty(fileText, async text => {
        const app = await launchWithStoredValues();
        await restoreBackup(app, text);
        await checkApp(app);
    });
    return fc.assert(property, getRunParameters(60));
}

describe('restoring any file', () => {
    it('succeeds or names a fault of the file', async () => {
        await checkEachRestore(app => {
            const { kind, reason = kind } = getBackupStatus(app);

            expect(reason).toMatch(/^idle$|File$/);
        });
    });

    it('writes nothing if it fails', async () => {
        await checkEachRestore(app => {
            fc.pre(getBackupStatus(app).kind === 'failed');

            expect(app.listBatches()).toEqual([]);
        });
    });

    it('stores no malformed value', async () => {
        await checkEachRestore(async app => {
            fc.pre(getBackupStatus(app).kind === 'idle');
            const { services } = await app.restartServices();
            await loadReportNumbers(services);

            expect(services.storage.statusStore.getState().malformedKeys).toEqual([]);
        });
    });

    it('leaves every number in the reports finite and not negative', async () => {
        await checkEachRestore(async app => {
            fc.pre(getBackupStatus(app).kind === 'idle');
            const numbers = await loadReportNumbers(app.services);

            expect(numbers.filter(number => !Number.isFinite(number) || number < 0)).toEqual([]);
        });
    });
});

it('a backup that is cut off anywhere after its first field is reported as truncated', async () => {
    const property = fc.asyncProperty(
        fc.integer({ min: APP_FIELD_LENGTH, max: VALID_TEXT.length - 1 }),
        async length => {
            const app = await launchWithStoredValues();

            await openBackup(app, VALID_TEXT.slice(0, length));

            expect(getBackupStatus(app).reason).toBe('truncatedFile');
        },
    );

    await fc.assert(property, getRunParameters(50));
});
