import { z } from 'zod';
import { MAX_DAILY_MINUTES } from '../../constants/limits';
import { parsePatternInput } from '../../utils/patternInput';
import { listMatchingPatterns } from '../../utils/sitePattern';
import { getDailyAverage } from './dailyAverage';
import { listDailySeconds } from './domainRanking';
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

export const candidateDomainSchema = z.object({
    domain: z.string(),
    /** A daily average. */
    averageSeconds: z.number(),
    isMostlyFocus: z.boolean(),
});

export type CandidateDomain = z.infer<typeof candidateDomainSchema>;

/** The leading domains of `ranking`. */
export function listCandidateDomains(ranking: PeriodRanking): CandidateDomain[] {
    return ranking.domains.slice(0, MAX_CANDIDATE_COUNT).map(usage => ({
        domain: usage.domain,
        averageSeconds: getDailyAverage(listDailySeconds(ranking, usage.domain), ranking.period),
        isMostlyFocus: usage.focusSeconds > usage.seconds / 2,
    }));
}

/** The `candidates` that a domain field would accept and that `existingDomains` do not cover. */
export function listUncoveredDomains(
    candidates: CandidateDomain[],
    existingDomains: ReadonlySet<string>,
): CandidateDomain[] {
    return candidates.filter(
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

/** A limit for each of `candidates` that takes notable time, mostly not on work. */
export function suggestLimits(candidates: CandidateDomain[]): LimitSuggestion[] {
    return candidates
        .filter(({ averageSeconds, isMostlyFocus }) => averageSeconds >= MIN_DAILY_SECONDS && !isMostlyFocus)
        .map(({ domain, averageSeconds }) => ({
            domain,
            dailySeconds: averageSeconds,
            dailyMinutes: getSuggestedMinutes(averageSeconds),
        }));
}
