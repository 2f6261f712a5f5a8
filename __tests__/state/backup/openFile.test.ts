import { createBackupText, getBackupStatus, openBackup, restoreBackup } from '../../../test/backupDriver';
import { createDomains } from '../../../test/factories';
import version1Values from '../../../test/fixtures/storageVersion1.json';
import { launchWithStoredValues } from '../../../test/storage/storageDriver';
import { createStoredLimit, createTotalRow } from '../../../test/storage/storedValues';

const TEXT = createBackupText({
    domainLimits: [createStoredLimit('example.com', 10)],
    bookmarks: [{ url: 'https://xn--bcher-kva.de/', title: 'Bücher' }],
    'totals:2027-03-01': [createTotalRow('example.com', 60)],
});
const INDENTED_TEXT = JSON.stringify(JSON.parse(TEXT), null, 4);

async function getStatusAfterOpening(text) {
    const app = await launchWithStoredValues();
    await openBackup(app, text);
    return getBackupStatus(app);
}

describe('opening a backup', () => {
    it('writes nothing', async () => {
        const app = await launchWithStoredValues();

        await openBackup(app, TEXT);

        expect(app.listBatches()).toEqual([]);
    });

    it.each([
        ['a byte order mark', `\ufeff${TEXT}`],
        ['indentation', INDENTED_TEXT],
        ['CRLF', `${INDENTED_TEXT.replaceAll('\n', '\r\n')}\r\n`],
        ['escaped characters', TEXT.replace('ü', '\\u00fc')],
    ])('ignores %s', async (_name, text) => {
        const { backup } = await getStatusAfterOpening(TEXT);

        expect(await getStatusAfterOpening(text)).toEqual({ kind: 'confirming', backup });
    });

    it.each([
        ['an empty file', 'emptyFile', ''],
        ['a file of whitespace', 'emptyFile', '\ufeff\r\n'],
        ['a truncated file', 'truncatedFile', TEXT.slice(0, -10)],
        ['a CSV file', 'foreignFile', 'Date,Site\r\n'],
        ['another app’s JSON', 'foreignFile', '{"formatVersion":1,"entries":{}}'],
        ['JSON null', 'foreignFile', 'null'],
        ['a newer version of any shape', 'newerFile', '{"app":"awhile","formatVersion":3}'],
        ['a file over 20 MB', 'oversizedFile', TEXT.padEnd(20_000_001)],
        ['a version that is text', 'malformedFile', createBackupText({}, { formatVersion: '2' })],
        ['a file without limits', 'malformedFile', createBackupText({ domainLimits: undefined })],
        ['an invalid limit', 'malformedFile', createBackupText({ domainLimits: [createStoredLimit('a.example', 0)] })],
        ['an invalid setting', 'malformedFile', createBackupText({ settings: { grayscale: 'yes' } })],
        ['a negative total', 'malformedFile', createBackupText({ 'totals:2027-03-01': [createTotalRow('a.b', -1)] })],
        [
            'an invalid segment',
            'malformedFile',
            createBackupText({ 'totals:2027-03-01': [], 'segments:2027-03-01': [[1]] }),
        ],
        [
            '501 limits',
            'oversizedList',
            createBackupText({ domainLimits: createDomains(501).map(domain => createStoredLimit(domain, 5)) }),
        ],
    ])('refuses %s as %s', async (_name, reason, text) => {
        expect(await getStatusAfterOpening(text)).toEqual({ kind: 'failed', operation: 'restore', reason });
    });

    it.each([/^settings/, /bookmarks/, /checkpoint/, /retention/, /allowances:2027-03-01/])(
        'is refused while %s cannot be read',
        async failingReads => {
            const app = await launchWithStoredValues({}, { failingReads });

            await openBackup(app, TEXT);

            expect(getBackupStatus(app).reason).toBe('storeReadFailure');
        },
    );
});

describe('a backup of format 1', () => {
    it('gives the rules that the storage migration gives', async () => {
        const { domainLimits, pendingChanges } = (await launchWithStoredValues(version1Values)).getState().preferences;
        const app = await launchWithStoredValues();

        await restoreBackup(app, createBackupText(version1Values, { formatVersion: 1 }));

        expect(app.getState().preferences).toMatchObject({ domainLimits, pendingChanges });
    });

    it('restores no key that a backup should not hold', async () => {
        const app = await launchWithStoredValues();

        await restoreBackup(app, createBackupText(version1Values, { formatVersion: 1 }));

        expect(app.listStoredKeys(/tabs|visitedPages|malformed/)).toEqual([]);
    });
});
