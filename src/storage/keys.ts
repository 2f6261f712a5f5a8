import { SEGMENTS_RETENTION_DAYS, TOTALS_RETENTION_DAYS } from '../constants/limits';
import { countDaysBetween } from '../utils/dates';

export const FORMAT_VERSION = 1;
export const FORMAT_VERSION_KEY = 'formatVersion';

const BACKUP_PREFIX = 'backup:';
const USAGE_KEY_NAMES = ['totals', 'segments', 'checkpoint', 'interstitialDismissals'];
const BROWSING_KEY_NAMES = ['tabs', 'visitedPages'];
const RETENTION_DAYS = new Map([
    ['totals', TOTALS_RETENTION_DAYS],
    ['segments', SEGMENTS_RETENTION_DAYS],
]);

export function getBackupKey(key: string): string {
    return BACKUP_PREFIX + key;
}

/** A key is `[backup:]name[:date]`. A backup is deleted together with its original. */
function parseKey(key: string): { name: string; date?: string } {
    const [name = '', date] = key.replace(BACKUP_PREFIX, '').split(':');
    return { name, date };
}

export function isUsageKey(key: string): boolean {
    return USAGE_KEY_NAMES.includes(parseKey(key).name);
}

export function isBrowsingKey(key: string): boolean {
    return BROWSING_KEY_NAMES.includes(parseKey(key).name);
}

export function isExpiredKey(key: string, today: string): boolean {
    const { name, date } = parseKey(key);
    return date !== undefined && countDaysBetween(date, today) >= (RETENTION_DAYS.get(name) ?? Infinity);
}
