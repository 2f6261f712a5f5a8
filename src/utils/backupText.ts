import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { MAX_BACKUP_MEGABYTES } from '../constants/backup';
import { MAX_LIST_LENGTH } from '../constants/limits';
import type { BackupFailureReason, BackupOperation } from '../types/backup';

export const FAILURE_TITLES: Record<BackupOperation, string> = {
    save: 'Couldn’t save a backup',
    restore: 'Nothing was restored',
    export: 'Couldn’t export your usage',
};

export const FAILURE_MESSAGES: Record<BackupFailureReason, string> = {
    emptyFile: 'That file is empty. Copy the backup to this phone again, or save a new one.',
    truncatedFile: 'That backup is incomplete or was edited. Copy it to this phone again, or save a new one.',
    foreignFile: 'That file isn’t an Awhile backup. Look for one whose name starts with “awhile-backup”.',
    newerFile: 'That backup was saved by a newer version of Awhile. Update the app, then try again.',
    malformedFile: 'Part of that backup is damaged. Try another one, or save a new one.',
    oversizedFile: `That file is over ${MAX_BACKUP_MEGABYTES} MB, too large to be an Awhile backup.`,
    oversizedList: `That backup has more than ${MAX_LIST_LENGTH} limits or sites in one list, which is more than Awhile can hold.`,
    oversizedBackup: `Your history is over ${MAX_BACKUP_MEGABYTES} MB, too large for a backup. You can still export your usage.`,
    fileReadFailure: 'That file couldn’t be opened. If it’s in the cloud, download it first.',
    fileWriteFailure: 'The file couldn’t be written. Free up some space, or choose another place.',
    newerStore: 'The data on this phone was saved by a newer version of Awhile. Update the app first.',
    storeReadFailure: 'Some of the data on this phone couldn’t be read. It’s left as it is, so try again in a moment.',
    storeWriteFailure: 'It couldn’t be saved on this phone, which may be full. Your data is as it was.',
    noUsage: 'There’s no usage to export yet. Browse awhile first.',
    unknown: 'Something unexpected went wrong. Your data is as it was.',
};

export const PROGRESS_LABELS: Record<BackupOperation, string> = {
    save: 'Preparing the backup…',
    restore: 'Reading the backup…',
    export: 'Preparing the file…',
};

export function formatSavedDate(date: string): string {
    return `Saved ${format(parseISO(date), 'd MMMM yyyy')}`;
}

export function formatLastBackup(lastBackupDate: string | null, today: string): string {
    if (lastBackupDate === null) {
        return 'Settings, limits, bookmarks and history';
    }
    const isThisYear = lastBackupDate.slice(0, 4) === today.slice(0, 4);
    return `Last saved ${format(parseISO(lastBackupDate), isThisYear ? 'd MMMM' : 'd MMMM yyyy')}`;
}
