import { decodeFromTexts } from '../../storage/dayEntries';
import { createTotalsEntry } from '../../storage/usageEntries';
import { filterReportableDates } from '../../tracking/backupMerge';
import { formatCsvDay, formatCsvHeader } from '../../tracking/reports/usageCsv';
import type { TextFile } from '../../types/files';
import { BackupError } from '../../utils/backupError';
import { listLocalDates, mapStoredDays, type LocalData, type ProgressListener } from './localData';

export async function createUsageFile(data: LocalData, onProgress: ProgressListener): Promise<TextFile> {
    const { calendar, time } = data.runtime.getState();
    const grouping = data.reports.getGrouping();
    const dates = filterReportableDates(await listLocalDates(data), calendar.date, time);
    const dayTexts = await mapStoredDays(data.storage, dates, onProgress, (texts, date) =>
        formatCsvDay(date, decodeFromTexts(texts, createTotalsEntry(date)), grouping),
    );
    const rowsText = dayTexts.join('');
    if (rowsText === '') {
        throw new BackupError('noUsage');
    }
    return {
        name: `awhile-usage-${calendar.date}.csv`,
        mimeType: 'text/csv',
        text: formatCsvHeader() + rowsText,
        // Without it Excel decodes the file with a legacy code page.
        hasByteOrderMark: true,
    };
}
