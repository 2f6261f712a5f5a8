import type { Storage } from '../../storage/createStorage';
import { listKeyDates } from '../../storage/dayEntries';
import { listDayKeys } from '../../storage/keys';
import { isUsageLoaded, listLiveDates } from '../../tracking/usageState';
import type { Bookmark } from '../../types/browser';
import type { StoredEntries } from '../../types/storage';
import { BackupError, mapRejection } from '../../utils/backupError';
import type { PersistedStore } from '../persistedStore';
import type { Reports } from '../reports';
import type { Retention } from '../retention';
import type { Runtime } from '../runtime';

/** The services that hold the data of this phone. */
export interface LocalData {
    storage: Storage;
    runtime: Runtime;
    reports: Reports;
    retention: Retention;
    bookmarkStore: PersistedStore<Bookmark[]>;
}

/** `fraction` is 0-1. */
export type ProgressListener = (fraction: number) => void;

function isFullyLoaded({ runtime, retention, bookmarkStore }: LocalData): boolean {
    const { unreadPreferences, usage, calendar } = runtime.getState();
    return (
        unreadPreferences.length === 0 &&
        isUsageLoaded(usage, calendar.date) &&
        retention.store.getState().isLoaded &&
        bookmarkStore.getState().isLoaded
    );
}

/** Throws while a default stands in for an unread value, which must be neither backed up nor overwritten. */
export function assertFullyLoaded(data: LocalData) {
    if (!isFullyLoaded(data)) {
        throw new BackupError(data.storage.statusStore.getState().isFormatNewer ? 'newerStore' : 'storeReadFailure');
    }
}

/** Includes the dates whose write is still pending. */
export async function listLocalDates({ storage, runtime }: LocalData): Promise<string[]> {
    const keys = await mapRejection(
        storage.listKeys(() => true),
        'storeReadFailure',
    );
    return [...new Set([...listKeyDates(keys), ...listLiveDates(runtime.getState().usage)])].sort();
}

/** Reads one date at a time, so that each call of `mapDay` has a task of its own. */
export async function mapStoredDays<Result>(
    storage: Storage,
    dates: string[],
    onProgress: ProgressListener,
    mapDay: (texts: StoredEntries, date: string) => Result,
): Promise<Result[]> {
    const results: Result[] = [];
    for (const date of dates) {
        results.push(mapDay(await mapRejection(storage.readTexts(listDayKeys(date)), 'storeReadFailure'), date));
        onProgress(results.length / dates.length);
    }
    return results;
}
