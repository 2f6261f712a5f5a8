import { MINUTE_MS } from '../../constants/time';
import type { DomainLimit, ListedPattern } from '../../types/rules';
import type { Preferences } from '../../types/settings';
import type { DailyDomainTotal, DayAllowances } from '../../types/usage';
import { getLocalDay } from '../../utils/dates';
import { memoizeByKey } from '../../utils/memoize';
import { getPatternKey, parsePatternKey } from '../../utils/sitePattern';
import { chargeQuotas, getAllowedMs, getRegularMinutes, type QuotaUsage } from '../quota';
import { compileRules } from '../siteRules';

export interface RecordedDay {
    date: string;
    totals: DailyDomainTotal[];
    /** Null for a day of format 1, and for one without usage. */
    allowances: DayAllowances | null;
}

export interface LimitHistory {
    /** Null for each day on which no limit was enforced. */
    dailyAllowedMs: (number | null)[];
    /** The time that the limit covered; null where `dailyAllowedMs` is. */
    dailyUsedMs: (number | null)[];
    /** Null if no limit was enforced on any day. */
    atLimitDayCount: number | null;
}

const UNUSED_QUOTA: QuotaUsage = { allowedMs: 0, usedMs: 0, concurrentMs: 0, remainingMs: 0 };

export function getDayAllowances(limits: DomainLimit[], allowlist: ListedPattern[], today: string): DayAllowances {
    return {
        limits: limits.filter(limit => limit.enabled).map(limit => [getPatternKey(limit), getAllowedMs(limit, today)]),
        allowlist: allowlist.map(getPatternKey),
    };
}

/** Returns a function that gives the time that a limit on `pattern` was charged on a day. */
function createUsageReader(pattern: string): (day: RecordedDay) => number {
    const getRules = memoizeByKey(allowlistJson => {
        const allowlist: string[] = JSON.parse(allowlistJson);
        return compileRules([parsePatternKey(pattern)], [], allowlist.map(parsePatternKey));
    });
    return ({ totals, allowances }) => {
        // Format 1 had no allowlist.
        const rules = getRules(JSON.stringify(allowances?.allowlist ?? []));
        return chargeQuotas([UNUSED_QUOTA], rules, totals)[0]?.usedMs ?? 0;
    };
}

/** What the limit on `pattern` enforced. A day of format 1 uses the current limit, from its `createdAt`. */
export function getLimitHistory(
    pattern: string,
    days: RecordedDay[],
    preferences: Preferences,
    timeZone: string,
): LimitHistory {
    const limit = preferences.domainLimits.find(row => row.enabled && getPatternKey(row) === pattern);
    const creationDate = getLocalDay(Date.parse(limit?.createdAt ?? '') || 0, timeZone).date;

    const dailyAllowedMs = days.map(({ date, totals, allowances }) => {
        if (allowances) {
            return allowances.limits.find(row => row[0] === pattern)?.[1] ?? null;
        }
        return limit && totals.length > 0 && date >= creationDate ? getRegularMinutes(limit, date) * MINUTE_MS : null;
    });
    const getUsedMs = createUsageReader(pattern);
    const dailyUsedMs = days.map((day, index) => (dailyAllowedMs[index] ? getUsedMs(day) : null));
    const atLimitDayCount = dailyAllowedMs.filter(
        (allowedMs, index) => allowedMs && (dailyUsedMs[index] ?? 0) >= allowedMs,
    ).length;
    return { dailyAllowedMs, dailyUsedMs, atLimitDayCount: dailyAllowedMs.some(Boolean) ? atLimitDayCount : null };
}
