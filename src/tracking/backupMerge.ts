// How a restore combines a backup with the data of this phone.
import { max, sum } from 'd3-array';
import { MAX_LIST_LENGTH, TOTALS_RETENTION_DAYS } from '../constants/limits';
import type { Backup, DayStatistics } from '../types/backup';
import type { Bookmark } from '../types/browser';
import type { Preferences } from '../types/settings';
import type { DailyDomainTotal } from '../types/usage';
import { addDaysToDate, getLocalDay } from '../utils/dates';
import { removeDuplicateUrls } from '../utils/lists';
import { removeFragment } from '../utils/url';
import { getTotalMs } from './dayUsage';

const EASTERNMOST_TIME_ZONE = '+14:00';

/** Leaves out the `dates` that have expired, and those that have not begun in any time zone. */
export function filterReportableDates(dates: string[], today: string, time: number): string[] {
    const firstDate = addDaysToDate(today, 1 - TOTALS_RETENTION_DAYS);
    const lastDate = getLocalDay(time, EASTERNMOST_TIME_ZONE).date;
    return dates.filter(date => date >= firstDate && date <= lastDate);
}

export function getDayStatistics(totals: DailyDomainTotal[]): DayStatistics {
    return { rowCount: totals.length, totalMs: sum(totals, getTotalMs) };
}

/** A quota still reads an unfinished day, so replacing its time could give a site more. */
export function shouldReplaceDay(local: DayStatistics, restored: DayStatistics, isFinished: boolean): boolean {
    const isLonger = restored.totalMs > local.totalMs;
    return local.rowCount === 0 || (isLonger && (isFinished || local.totalMs === 0));
}

/** Appends the pages that `localBookmarks` lacks, up to `MAX_LIST_LENGTH` in all. */
export function mergeBookmarks(localBookmarks: Bookmark[], restoredBookmarks: Bookmark[]) {
    const localPageUrls = new Set(localBookmarks.map(({ url }) => removeFragment(url)));
    const newBookmarks = removeDuplicateUrls(restoredBookmarks).filter(
        ({ url }) => !localPageUrls.has(removeFragment(url)),
    );
    const addedBookmarks = newBookmarks.slice(0, Math.max(0, MAX_LIST_LENGTH - localBookmarks.length));
    return {
        bookmarks: [...localBookmarks, ...addedBookmarks],
        omittedCount: newBookmarks.length - addedBookmarks.length,
    };
}

/** Raises and pending changes belong to their rules, and are replaced with them. A running focus or break continues. */
export function mergePreferences(local: Preferences, { preferences, savedDate }: Backup): Preferences {
    const lastBackupDate = max([savedDate, local.settings.lastBackupDate ?? savedDate]) ?? null;
    return {
        ...preferences,
        settings: { ...preferences.settings, isWelcomeCompleted: true, lastBackupDate },
        temporaryBlocks: {
            manualBlock: local.temporaryBlocks.manualBlock ?? preferences.temporaryBlocks.manualBlock,
            reminderBlock: local.temporaryBlocks.reminderBlock ?? preferences.temporaryBlocks.reminderBlock,
        },
    };
}
