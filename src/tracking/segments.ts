import type { UsageCategory, UsageInterval, UsageRecord } from '../types/usage';
import { getSiteKey } from '../utils/sitePattern';
import type { SiteRules } from './siteRules';

export function classifySegment(segment: Omit<UsageInterval, 'category'>, rules: SiteRules): UsageCategory {
    if (!segment.inWorkHours) {
        return 'neutral';
    }
    return !segment.isSearchPage && rules.isDistractingSite(segment) ? 'distraction' : 'focus';
}

export function isInterval(record: UsageRecord): record is UsageInterval {
    return 'start' in record;
}

/** Whether two records belong to the same `DailyDomainTotal`. */
export function isSameRow(first: UsageRecord, second: UsageRecord): boolean {
    return first.domain === second.domain && first.date === second.date && getSiteKey(first) === getSiteKey(second);
}

/** `interval` extended by `addition`, or null unless they are adjacent and otherwise equal. */
export function joinIntervals<Interval extends UsageInterval>(
    interval: Interval,
    addition: UsageInterval,
): Interval | null {
    const canJoin =
        (interval.end === addition.start || addition.end === interval.start) &&
        isSameRow(interval, addition) &&
        interval.category === addition.category &&
        interval.background === addition.background &&
        interval.isSearchPage === addition.isSearchPage;
    return canJoin
        ? { ...interval, start: Math.min(interval.start, addition.start), end: Math.max(interval.end, addition.end) }
        : null;
}
