import { decodeBackupFile, encodePreferences } from '../../storage/backupFile';
import type { Transaction } from '../../storage/batchWriter';
import { bookmarksEntry } from '../../storage/browserEntries';
import { decodeDayUsage, decodeFromTexts } from '../../storage/dayEntries';
import { encodeStoredText } from '../../storage/entry';
import { isExpiredKey } from '../../storage/keys';
import { createTotalsEntry } from '../../storage/usageEntries';
import {
    filterReportableDates,
    getDayStatistics,
    mergeBookmarks,
    mergePreferences,
    shouldReplaceDay,
} from '../../tracking/backupMerge';
import { listUnfinishedDates } from '../../tracking/retention';
import { isStrictModeInForce } from '../../tracking/strictMode';
import { findLiveDay } from '../../tracking/usageState';
import type { Backup, BackupDay } from '../../types/backup';
import { BackupError } from '../../utils/backupError';
import { assertFullyLoaded, mapStoredDays, type LocalData, type ProgressListener } from './localData';

/** Validates `fileText`, and reads each key that restoring it could overwrite. Changes nothing. */
export async function loadBackup(data: LocalData, fileText: string, onProgress: ProgressListener): Promise<Backup> {
    const { calendar, time } = data.runtime.getState();
    const { dates: fileDates, decodeDay, ...content } = decodeBackupFile(fileText, calendar.timeZone);
    const dates = filterReportableDates(fileDates, calendar.date, time);
    const days = await mapStoredDays(data.storage, dates, onProgress, (storedTexts, date): BackupDay => {
        const { totals, texts } = decodeDay(date);
        return {
            date,
            texts: Object.fromEntries(Object.entries(texts).filter(([key]) => !isExpiredKey(key, calendar.date))),
            statistics: getDayStatistics(totals),
            storedStatistics: getDayStatistics(decodeFromTexts(storedTexts, createTotalsEntry(date))),
        };
    });
    return {
        ...content,
        days: days.filter(({ statistics }) => statistics.rowCount > 0),
        omittedDayCount: fileDates.length - dates.length,
    };
}

function selectRestoredDays({ runtime, retention }: LocalData, days: BackupDay[]): BackupDay[] {
    const { usage, calendar, time } = runtime.getState();
    const unfinishedDates = listUnfinishedDates(retention.store.getValue(), time);
    return days.filter(({ date, statistics, storedStatistics }) => {
        const liveTotals = findLiveDay(usage, date)?.totals;
        const isFinished = date < calendar.date && !unfinishedDates.includes(date);
        return shouldReplaceDay(liveTotals ? getDayStatistics(liveTotals) : storedStatistics, statistics, isFinished);
    });
}

function createRestoreTransaction(data: LocalData, backup: Backup): Transaction {
    const { runtime, reports, bookmarkStore } = data;
    const state = runtime.getState();
    const preferences = isStrictModeInForce(state) ? null : mergePreferences(state.preferences, backup);
    const { bookmarks } = mergeBookmarks(bookmarkStore.getValue(), backup.bookmarks);
    const days = selectRestoredDays(data, backup.days);
    const loadedDays = days
        .filter(({ date }) => state.usage.loadedDates.includes(date))
        .map(({ date, texts }) => [date, decodeDayUsage(texts, date)] as const);
    return {
        texts: Object.assign(
            { [bookmarksEntry.key]: encodeStoredText(bookmarksEntry, bookmarks) },
            preferences && encodePreferences(preferences),
            ...days.map(({ texts }) => texts),
        ),
        onCommit() {
            reports.clearDayCaches();
            bookmarkStore.setState({ value: bookmarks });
            runtime.dispatch({
                type: 'restoreEnded',
                preferences: preferences ?? {},
                days: Object.fromEntries(loadedDays),
            });
        },
    };
}

/** Applies `backup` in one atomic write, and only then in memory. */
export async function restoreBackup(data: LocalData, backup: Backup): Promise<void> {
    assertFullyLoaded(data);
    data.runtime.dispatch({ type: 'restoreStarted' });
    try {
        await data.storage.writeTransaction(() => createRestoreTransaction(data, backup));
    } catch {
        data.runtime.dispatch({ type: 'restoreEnded', preferences: {}, days: {} });
        throw new BackupError('storeWriteFailure');
    }
    void data.reports.refreshRollups();
}
