import type { Bookmark } from './browser';
import type { Preferences } from './settings';
import type { StoredEntries } from './storage';

/** What decides between two versions of a day. */
export interface DayStatistics {
    rowCount: number;
    totalMs: number;
}

export interface BackupDay {
    date: string;
    /** Every key of `date`, with the default value for one that the file lacks. */
    texts: StoredEntries;
    statistics: DayStatistics;
    /** That of the same date in this phone's store, when the file was opened. */
    storedStatistics: DayStatistics;
}

/** The validated content of a backup file. */
export interface Backup {
    savedDate: string;
    preferences: Preferences;
    bookmarks: Bookmark[];
    days: BackupDay[];
    /** The file's expired and future days, which are not in `days`. */
    omittedDayCount: number;
}

export type BackupOperation = 'save' | 'restore' | 'export';

export type BackupFailureReason =
    | 'emptyFile'
    | 'truncatedFile'
    | 'foreignFile'
    | 'newerFile'
    | 'malformedFile'
    | 'oversizedFile'
    | 'oversizedList'
    | 'oversizedBackup'
    | 'fileReadFailure'
    | 'fileWriteFailure'
    | 'newerStore'
    | 'storeReadFailure'
    | 'storeWriteFailure'
    | 'noUsage'
    | 'unknown';

export type BackupStatus =
    | { kind: 'idle' }
    | { kind: 'running'; operation: BackupOperation; percentage: number }
    | { kind: 'confirming' | 'restoring'; backup: Backup }
    | { kind: 'failed'; operation: BackupOperation; reason: BackupFailureReason };
