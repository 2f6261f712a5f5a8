import { MAX_BACKUP_BYTE_COUNT } from '../../constants/backup';
import { encodePreferences, serializeBackup } from '../../storage/backupFile';
import { bookmarksEntry } from '../../storage/browserEntries';
import { repairDayTexts } from '../../storage/dayEntries';
import { encodeStoredText } from '../../storage/entry';
import type { TextFile } from '../../types/files';
import { BackupError } from '../../utils/backupError';
import { listLocalDates, mapStoredDays, type LocalData, type ProgressListener } from './localData';

export async function createBackupFile(data: LocalData, onProgress: ProgressListener): Promise<TextFile> {
    const days = await mapStoredDays(data.storage, await listLocalDates(data), onProgress, repairDayTexts);
    const { preferences, calendar } = data.runtime.getState();
    const bookmarks = { [bookmarksEntry.key]: encodeStoredText(bookmarksEntry, data.bookmarkStore.getValue()) };
    const text = serializeBackup(calendar.date, Object.assign(encodePreferences(preferences), bookmarks, ...days));
    // A restore would refuse the file. Hosts are ASCII, so `text.length` is close to its byte count.
    if (text.length > MAX_BACKUP_BYTE_COUNT) {
        throw new BackupError('oversizedBackup');
    }
    return { name: `awhile-backup-${calendar.date}.json`, mimeType: 'application/json', text, hasByteOrderMark: false };
}
