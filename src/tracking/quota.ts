import { MINUTE_MS, SECOND_MS } from '../constants/time';
import type { Limit } from '../types/rules';
import type { Preferences } from '../types/settings';
import type { DailyDomainTotal, Quota, UsageRecord } from '../types/usage';
import { isWeekend } from '../utils/dates';
import { copyItems } from '../utils/lists';
import { getPatternKey, parseSiteKey } from '../utils/sitePattern';
import { getTotalMs } from './dayUsage';
import { isInterval } from './segments';
import { getSiteRules, type SiteMatch, type SiteRules } from './siteRules';

export type UsageLevel = 'normal' | 'warning' | 'exceeded';

export type QuotaUsage = Omit<Quota, 'limit' | 'pattern'>;

const WARNING_FRACTION = 0.8;

/** The level of a session or quota of which `usedFraction` has passed. */
export function getUsageLevel(usedFraction: number): UsageLevel {
    if (usedFraction >= 1) {
        return 'exceeded';
    }
    return usedFraction >= WARNING_FRACTION ? 'warning' : 'normal';
}

export function getUsedFraction(quota: Quota): number {
    return quota.usedMs / quota.allowedMs;
}

/** The field of `limit` that holds the minutes for `date`. */
export function getMinutesField(limit: Pick<Limit, 'weekendMinutes'>, date: string): 'dailyMinutes' | 'weekendMinutes' {
    return limit.weekendMinutes !== null && isWeekend(date) ? 'weekendMinutes' : 'dailyMinutes';
}

/** Without a "Today only" raise or a quota extension. */
export function getRegularMinutes(limit: Pick<Limit, 'dailyMinutes' | 'weekendMinutes'>, date: string): number {
    return limit[getMinutesField(limit, date)] ?? limit.dailyMinutes;
}

export function getAllowedMs(limit: Limit, today: string): number {
    const minutes = limit.override?.dailyMinutes ?? getRegularMinutes(limit, today);
    return Math.max(minutes * MINUTE_MS, limit.quotaExtension?.allowedMs ?? 0);
}

/** Adds the time in `records` to the quotas that cover their sites. */
export function chargeQuotas<Row extends QuotaUsage>(
    quotas: Row[],
    rules: SiteRules,
    records: (UsageRecord | DailyDomainTotal)[],
): Row[] {
    const chargedQuotas = copyItems(quotas);

    function chargeQuota(index: number, durationMs: number, concurrentMs: number) {
        const quota = chargedQuotas[index];
        if (quota && durationMs > 0) {
            const usedMs = quota.usedMs + durationMs;
            const remainingMs = Math.max(0, quota.allowedMs - usedMs);
            chargedQuotas[index] = { ...quota, usedMs, remainingMs, concurrentMs: quota.concurrentMs + concurrentMs };
        }
    }

    for (const record of records.filter(rules.canHaveLimit)) {
        const { limitIndexes } = rules.matchSite(record);
        if (isInterval(record)) {
            limitIndexes.forEach(index => chargeQuota(index, record.end - record.start, 0));
            continue;
        }
        if ('seconds' in record) {
            limitIndexes.forEach(index => chargeQuota(index, getTotalMs(record), 0));
        }
        for (const [visibleSiteKey, seconds] of Object.entries(record.concurrentPlaybackSeconds ?? {})) {
            // A quota that covers the visible page has already been charged for these seconds.
            const visibleIndexes = rules.matchSite(parseSiteKey(visibleSiteKey)).limitIndexes;
            const durationMs = Math.round(seconds * SECOND_MS);
            limitIndexes
                .filter(index => !visibleIndexes.includes(index))
                .forEach(index => chargeQuota(index, durationMs, durationMs));
        }
    }
    return chargedQuotas;
}

/** One quota for each domain limit, enabled or not, followed by that of the aggregate limit. */
export function getQuotas(preferences: Preferences, rows: (UsageRecord | DailyDomainTotal)[], today: string): Quota[] {
    const unusedQuotas = [...preferences.domainLimits, preferences.aggregateLimit].map((limit): Quota => {
        const allowedMs = getAllowedMs(limit, today);
        const pattern = 'domain' in limit ? getPatternKey(limit) : null;
        return { limit, pattern, allowedMs, usedMs: 0, concurrentMs: 0, remainingMs: allowedMs };
    });
    return chargeQuotas(unusedQuotas, getSiteRules(preferences), rows);
}

/** The quotas of the enabled limits that cover the site of `match`. */
export function listEnabledQuotas(quotas: Quota[], match: SiteMatch | null): Quota[] {
    return (match?.limitIndexes ?? []).flatMap(index => (quotas[index]?.limit.enabled ? quotas[index] : []));
}

/** Of the enabled quotas that cover the site of `match`, the one with the least `remainingMs`. */
export function findEffectiveQuota(quotas: Quota[], match: SiteMatch | null): Quota | undefined {
    return match?.limitIndexes.reduce<Quota | undefined>((least, index) => {
        const quota = quotas[index];
        return quota?.limit.enabled && quota.remainingMs < (least?.remainingMs ?? Infinity) ? quota : least;
    }, undefined);
}
