import { SEGMENTS_RETENTION_DAYS, TOTALS_RETENTION_DAYS } from '../constants/limits';
import { countDaysBetween } from '../utils/dates';

export const FORMAT_VERSION_KEY = 'formatVersion';

const KEY_PATTERN = /^(?:[a-z]+:(?!\d))?([^:]*)(?::(.*))?$/;
const RETENTION_DAYS = new Map([
    ['totals', TOTALS_RETENTION_DAYS],
    ['segments', SEGMENTS_RETENTION_DAYS],
]);
const USAGE_KEY_NAMES = [...RETENTION_DAYS.keys(), 'checkpoint'];
const BROWSING_KEY_NAMES = ['tabs', 'tabHistories', 'visitedPages'];

/** The key that keeps the last malformed text of `key`. */
export function getMalformedCopyKey(key: string): string {
    return `malformed:${key}`;
}

/** A key is `[prefix:]name[:date]`. The prefix is ignored, so a copy is deleted together with its original. */
export function parseKey(key: string): { name: string; date?: string } {
    const [, name = '', date] = KEY_PATTERN.exec(key) ?? [];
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
