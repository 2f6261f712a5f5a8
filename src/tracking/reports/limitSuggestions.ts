import { MAX_DAILY_MINUTES } from '../../constants/limits';
import { parsePatternInput } from '../../utils/patternInput';
import { listMatchingPatterns } from '../../utils/sitePattern';
import { getDailyAverage } from './dailyAverage';
import type { DomainUsage } from './domainRanking';
import type { PeriodRanking } from './rangeReport';

const MIN_DAILY_SECONDS = 10 * 60;
const SUGGESTED_FRACTION = 0.75;
const STEP_MINUTES = 5;
const MAX_CANDIDATE_COUNT = 20;

export interface LimitSuggestion {
    domain: string;
    dailySeconds: number;
    dailyMinutes: number;
}

export interface CandidateDomain extends DomainUsage {
    averageSeconds: number;
}

/** The leading domains of `ranking`, each with its daily average. */
export function listCandidateDomains({ domains, period, listDailySeconds }: PeriodRanking): CandidateDomain[] {
    const candidates = domains.slice(0, MAX_CANDIDATE_COUNT);
    const series = listDailySeconds(candidates);
    return candidates.map((usage, rank) => ({ ...usage, averageSeconds: getDailyAverage(series[rank] ?? [], period) }));
}

/** The leading `rankedDomains` that a domain field would accept and that `existingDomains` do not cover. */
export function listUncoveredDomains<Usage extends DomainUsage>(
    rankedDomains: Usage[],
    existingDomains: ReadonlySet<string>,
): Usage[] {
    return rankedDomains
        .slice(0, MAX_CANDIDATE_COUNT)
        .filter(
            ({ domain }) =>
                !listMatchingPatterns({ domain }).some(pattern => existingDomains.has(pattern)) &&
                !parsePatternInput(domain).error,
        );
}

/** About a quarter below the daily average. */
export function getSuggestedMinutes(dailySeconds: number): number {
    const stepCount = Math.floor(((dailySeconds / 60) * SUGGESTED_FRACTION) / STEP_MINUTES);
    return Math.min(stepCount * STEP_MINUTES, MAX_DAILY_MINUTES);
}

/**
 * A limit for each of `domains` that takes notable time, mostly not on work.
 * A domain without `averageSeconds` is averaged over `dayCount` days.
 */
export function suggestLimits(
    domains: (DomainUsage & Partial<CandidateDomain>)[],
    dayCount: number,
): LimitSuggestion[] {
    return domains
        .filter(({ seconds, focusSeconds }) => focusSeconds <= seconds / 2)
        .map(({ domain, seconds, averageSeconds }) => {
            const dailySeconds = averageSeconds ?? seconds / dayCount;
            return { domain, dailySeconds, dailyMinutes: getSuggestedMinutes(dailySeconds) };
        })
        .filter(({ dailySeconds }) => dailySeconds >= MIN_DAILY_SECONDS);
}
