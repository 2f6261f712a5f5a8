import { getBackupStatus } from '../../../test/backupDriver';
import { launchWithStoredValues } from '../../../test/storage/storageDriver';
import { createCheckpointRow, createTotalRow } from '../../../test/storage/storedValues';

const HEADER = 'Date,Site,Seconds,Focused seconds,Distracted seconds\r\n';

async function exportUsage(values) {
    const { services, device } = await launchWithStoredValues(values);
    await services.backup.exportUsage();
    return device.files.savedFiles[0];
}

describe('exported usage', () => {
    it('is a CSV file with a byte order mark', async () => {
        const file = await exportUsage({ 'totals:2027-03-09': [createTotalRow('example.com', 60)] });

        expect(file).toMatchObject({
            name: 'awhile-usage-2027-03-10.csv',
            mimeType: 'text/csv',
            hasByteOrderMark: true,
        });
    });

    it('has a line for each day and site, up to the unmerged time of today', async () => {
        const { text } = await exportUsage({
            'totals:2027-03-09': [createTotalRow('example.org', 30), ['example.com', 90, 20, 40, 0]],
            checkpoint: [createCheckpointRow('2027-03-10', 'example.com', 5)],
        });

        expect(text).toBe(
            `${HEADER}2027-03-09,example.com,90,20,40\r\n2027-03-09,example.org,30,0,0\r\n2027-03-10,example.com,5,0,0\r\n`,
        );
    });

    it('groups subdomains and sections under their site', async () => {
        const { text } = await exportUsage({
            'totals:2027-03-09': [
                ['m.youtube.com', 30, 0, 0, 400],
                ['youtube.com', 60, 0, 0, 400, 0, { pathPrefix: '/shorts' }],
            ],
        });

        expect(text).toBe(`${HEADER}2027-03-09,youtube.com,91,0,0\r\n`);
    });

    it.each([
        ['xn--bcher-kva.de', 'bücher.de'],
        ['=1+1', `"'=1+1"`],
        ['-a.example', `"'-a.example"`],
        ['+a.example', `"'+a.example"`],
        ['@a\nb', `"'@a\nb"`],
        ['a,"b".example', '"a,""b"".example"'],
    ])('writes the host %j as %j', async (host, expectedCell) => {
        const { text } = await exportUsage({ 'totals:2027-03-09': [createTotalRow(host, 60)] });

        expect(text).toBe(`${HEADER}2027-03-09,${expectedCell},60,0,0\r\n`);
    });

    it('is refused without usage', async () => {
        const app = await launchWithStoredValues();

        await app.services.backup.exportUsage();

        expect(getBackupStatus(app)).toEqual({ kind: 'failed', operation: 'export', reason: 'noUsage' });
    });
});
