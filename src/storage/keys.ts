import { SEGMENTS_RETENTION_DAYS, TOTALS_RETENTION_DAYS } from '../constants/limits';
import { countDaysBetween } from '../utils/dates';

export const FORMAT_VERSION_KEY = 'formatVersion';

const KEY_PATTERN = /^(?:[a-z]+:(?!\d))?([^:]*)(?::(.*))?$/;
const DAY_KEYS = [
    ['totals', TOTALS_RETENTION_DAYS],
    ['allowances', TOTALS_RETENTION_DAYS],
    ['segments', SEGMENTS_RETENTION_DAYS],
    ['earlierSegments', SEGMENTS_RETENTION_DAYS],
    ['timeline', SEGMENTS_RETENTION_DAYS],
] as const;
const RETENTION_DAYS = new Map<string, number>(DAY_KEYS);
const ROLLUP_KEY_NAME = 'usageRollup';
const USAGE_KEY_NAMES = [...RETENTION_DAYS.keys(), 'checkpoint', 'earlierCheckpoint', ROLLUP_KEY_NAME];
const BROWSING_KEY_NAMES = ['tabs', 'tabHistories', 'visitedPages', 'siteIcon'];

export function getDayKey(name: (typeof DAY_KEYS)[number][0], date: string): string {
    return `${name}:${date}`;
}

/** Every key that `date` can have. They belong together, so a day is copied or replaced with all of them. */
export function listDayKeys(date: string): string[] {
    return DAY_KEYS.map(([name]) => getDayKey(name, date));
}

export function getRollupKey(name: string): string {
    return `${ROLLUP_KEY_NAME}:${name}`;
}

export function isRollupKey(key: string): boolean {
    return key.startsWith(getRollupKey(''));
}

/** The key that keeps the last malformed text of `key`. */
export function getMalformedCopyKey(key: string): string {
    return `malformed:${key}`;
}

/**
 * A key is `[prefix:]name[:date]`. A site icon or a rollup has other text instead of a date, so its name has a capital
 * letter, which no prefix has.
 * The prefix is ignored, so a copy is deleted together with its original.
 */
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
