import { MAX_DAILY_MINUTES } from '../../constants/limits';
import { parsePatternInput } from '../../utils/patternInput';
import { listMatchingPatterns } from '../../utils/sitePattern';
import type { DomainUsage } from './domainRanking';

const MIN_DAILY_SECONDS = 10 * 60;
const SUGGESTED_FRACTION = 0.75;
const STEP_MINUTES = 5;
const MAX_CANDIDATE_COUNT = 20;

export interface LimitSuggestion {
    domain: string;
    dailySeconds: number;
    dailyMinutes: number;
}

/** The leading `rankedDomains` that a domain field would accept and that `existingDomains` do not cover. */
export function listUncoveredDomains(
    rankedDomains: DomainUsage[],
    existingDomains: ReadonlySet<string>,
): DomainUsage[] {
    return rankedDomains
        .slice(0, MAX_CANDIDATE_COUNT)
        .filter(
            ({ domain }) =>
                !listMatchingPatterns({ domain }).some(pattern => existingDomains.has(pattern)) &&
                !parsePatternInput(domain).error,
        );
}

/** A limit about a quarter below the daily average, for `domains` that take notable time, mostly not on work. */
export function suggestLimits(domains: DomainUsage[], dayCount: number): LimitSuggestion[] {
    return domains
        .filter(({ seconds, focusSeconds }) => focusSeconds <= seconds / 2)
        .map(({ domain, seconds }) => {
            const dailySeconds = seconds / dayCount;
            const stepCount = Math.floor(((dailySeconds / 60) * SUGGESTED_FRACTION) / STEP_MINUTES);
            return { domain, dailySeconds, dailyMinutes: Math.min(stepCount * STEP_MINUTES, MAX_DAILY_MINUTES) };
        })
        .filter(({ dailySeconds }) => dailySeconds >= MIN_DAILY_SECONDS);
}
