import { MINUTE_MS } from '../constants/time';
import type { DomainLimit } from '../types/settings';
import type { DailyDomainTotal, Quota } from '../types/usage';
import { listCoveringDomains } from '../utils/domain';
import { getTotalMs } from './dayUsage';

export type UsageLevel = 'normal' | 'warning' | 'exceeded';

const WARNING_FRACTION = 0.8;

/** The level of a session or quota of which `usedFraction` has passed. */
export function getUsageLevel(usedFraction: number): UsageLevel {
    if (usedFraction >= 1) {
        return 'exceeded';
    }
    return usedFraction >= WARNING_FRACTION ? 'warning' : 'normal';
}

export function getUsedFraction(quota: Quota): number {
    return quota.usedMs / (quota.allowedMinutes * MINUTE_MS);
}

export function getAllowedMinutes(limit: DomainLimit, date: string): number {
    return limit.override?.date === date ? limit.override.dailyMinutes : limit.dailyMinutes;
}

/** One quota for each of `limits`, enabled or not, given the `totals` of `date`. */
export function getQuotas(limits: DomainLimit[], totals: DailyDomainTotal[], date: string): Quota[] {
    if (limits.length === 0) {
        return [];
    }
    const usedMsByDomain = new Map<string, number>();
    for (const total of totals) {
        for (const domain of listCoveringDomains(total.domain)) {
            usedMsByDomain.set(domain, (usedMsByDomain.get(domain) ?? 0) + getTotalMs(total));
        }
    }
    return limits.map(limit => {
        const allowedMinutes = getAllowedMinutes(limit, date);
        const usedMs = usedMsByDomain.get(limit.domain) ?? 0;
        return { limit, allowedMinutes, usedMs, remainingMs: Math.max(0, allowedMinutes * MINUTE_MS - usedMs) };
    });
}

/** Of the enabled quotas that cover `host`, the one with the least time left. */
export function findTightestQuota(quotas: Quota[], host: string): Quota | undefined {
    const domains = listCoveringDomains(host);
    return quotas
        .filter(({ limit }) => limit.enabled && domains.includes(limit.domain))
        .sort((first, second) => first.remainingMs - second.remainingMs)[0];
}

/** Infinity when no enabled limit covers `host`. */
export function getRemainingQuotaMs(quotas: Quota[], host: string): number {
    return findTightestQuota(quotas, host)?.remainingMs ?? Infinity;
}

export function findExhaustedLimit(quotas: Quota[], host: string): DomainLimit | undefined {
    const quota = findTightestQuota(quotas, host);
    return quota?.remainingMs === 0 ? quota.limit : undefined;
}

/** The quota of `host` if its last minute began between the two sets of quotas. */
export function findQuotaToWarnAbout(earlierQuotas: Quota[], quotas: Quota[], host: string): Quota | undefined {
    const quota = findTightestQuota(quotas, host);
    const isLastMinute = quota !== undefined && quota.remainingMs <= MINUTE_MS;
    const earlierQuota = isLastMinute ? findTightestQuota(earlierQuotas, host) : undefined;
    return earlierQuota && earlierQuota.remainingMs > MINUTE_MS ? quota : undefined;
}
