import { MINUTE_MS } from '../../constants/time';
import type { DomainLimit, ListedPattern } from '../../types/rules';
import type { Preferences } from '../../types/settings';
import type { DailyDomainTotal, DayAllowances } from '../../types/usage';
import { getLocalDay } from '../../utils/dates';
import { getPatternKey, parsePatternKey } from '../../utils/sitePattern';
import { getAllowedMs, getQuotas, getRegularMinutes } from '../quota';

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

// The usage that a limit covers depends only on its pattern.
const LIMIT_TEMPLATE = {
    id: '',
    dailyMinutes: 1,
    enabled: true,
    createdAt: '',
    weekendMinutes: null,
    override: null,
    quotaExtension: null,
};

export function getDayAllowances(limits: DomainLimit[], allowlist: ListedPattern[], today: string): DayAllowances {
    return {
        limits: limits.filter(limit => limit.enabled).map(limit => [getPatternKey(limit), getAllowedMs(limit, today)]),
        allowlist: allowlist.map(getPatternKey),
    };
}

/** The time that a limit on `pattern` was charged on `day`. Format 1 had no allowlist. */
function getUsedMs(pattern: string, day: RecordedDay, preferences: Preferences): number {
    const domainLimits = [{ ...LIMIT_TEMPLATE, ...parsePatternKey(pattern) }];
    const allowlist = (day.allowances?.allowlist ?? []).map(key => ({ ...parsePatternKey(key), addedAt: '' }));
    const dayPreferences = { ...preferences, domainLimits, allowlist, distractingDomains: [] };
    return getQuotas(dayPreferences, day.totals, day.date)[0]?.usedMs ?? 0;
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
    const dailyUsedMs = days.map((day, index) => (dailyAllowedMs[index] ? getUsedMs(pattern, day, preferences) : null));
    const atLimitDayCount = dailyAllowedMs.filter(
        (allowedMs, index) => allowedMs && (dailyUsedMs[index] ?? 0) >= allowedMs,
    ).length;
    return { dailyAllowedMs, dailyUsedMs, atLimitDayCount: dailyAllowedMs.some(Boolean) ? atLimitDayCount : null };
}
