// The weekly review's one suggestion: the first rule below that the week calls for and that is not on yet.
import { sum } from 'd3-array';
import type { Preferences } from '../../types/settings';
import type { DayTimeline } from '../../types/usage';
import { getPatternKey } from '../../utils/sitePattern';
import { getDailyAverage, listAveragedDayIndexes } from './dailyAverage';
import { getSuggestedMinutes, listUncoveredDomains, suggestLimits, type LimitSuggestion } from './limitSuggestions';
import type { PeriodRanking } from './rangeReport';
import { LATE_NIGHT_END_HOUR, LATE_NIGHT_START_HOUR } from './weeklyReview';

const MIN_LATE_NIGHT_SECONDS = 5 * 60;
const MIN_LATE_NIGHT_COUNT = 3;
const MIN_DOMAIN_DAILY_SECONDS = 30 * 60;
const MIN_DISTRACTING_DAILY_SECONDS = 45 * 60;
const MIN_DISTRACTING_SITE_COUNT = 2;
const MIN_DAILY_SCREEN_COUNT = 60;

export type ReviewSuggestion =
    | { rule: 'nightlyBlockSchedule'; nightCount: number }
    | ({ rule: 'domainLimits' } & LimitSuggestion)
    | { rule: 'aggregateLimit'; dailySeconds: number; dailyMinutes: number }
    | { rule: 'scrollThresholdScreenCount'; dailyScreenCount: number };

interface SuggestionInput {
    preferences: Preferences;
    timelines: (DayTimeline | null)[];
    ranking: PeriodRanking;
    distractingRanking: PeriodRanking;
    /** On distracting sites. */
    dailyScreenCount: number;
}

function suggestBedtime({ preferences, timelines, distractingRanking }: SuggestionInput): ReviewSuggestion | null {
    const days = timelines.map(timeline => timeline?.distractingSecondsByHour ?? []);
    const nightCount = days
        .map((hours, index) => [
            ...hours.slice(LATE_NIGHT_START_HOUR),
            ...(days[index + 1] ?? []).slice(0, LATE_NIGHT_END_HOUR),
        ])
        .filter(nightHours => sum(nightHours) >= MIN_LATE_NIGHT_SECONDS).length;
    const isDue = nightCount >= MIN_LATE_NIGHT_COUNT && distractingRanking.domains.length > 0;
    return isDue && !preferences.nightlyBlockSchedule.enabled ? { rule: 'nightlyBlockSchedule', nightCount } : null;
}

function suggestDomainLimit({ preferences, ranking }: SuggestionInput): ReviewSuggestion | null {
    const coveredPatterns = new Set([...preferences.domainLimits, ...preferences.allowlist].map(getPatternKey));
    const dayCount = listAveragedDayIndexes(ranking.period).length;
    const heavilyUsedDomains = ranking.domains.filter(({ seconds }) => seconds >= MIN_DOMAIN_DAILY_SECONDS * dayCount);
    const [limit] = suggestLimits(listUncoveredDomains(heavilyUsedDomains, coveredPatterns), dayCount);
    return limit ? { rule: 'domainLimits', ...limit } : null;
}

function suggestAggregateLimit({ preferences, distractingRanking }: SuggestionInput): ReviewSuggestion | null {
    const dailySeconds = getDailyAverage(distractingRanking.dailySeconds, distractingRanking.period);
    const siteCount = distractingRanking.domains.length;
    const isDue = dailySeconds >= MIN_DISTRACTING_DAILY_SECONDS && siteCount >= MIN_DISTRACTING_SITE_COUNT;
    return isDue && !preferences.aggregateLimit.enabled
        ? { rule: 'aggregateLimit', dailySeconds, dailyMinutes: getSuggestedMinutes(dailySeconds) }
        : null;
}

function suggestScrollStops({ preferences, dailyScreenCount }: SuggestionInput): ReviewSuggestion | null {
    return dailyScreenCount >= MIN_DAILY_SCREEN_COUNT && preferences.settings.scrollThresholdScreenCount === null
        ? { rule: 'scrollThresholdScreenCount', dailyScreenCount }
        : null;
}

export function findReviewSuggestion(input: SuggestionInput): ReviewSuggestion | null {
    return (
        suggestBedtime(input) ?? suggestDomainLimit(input) ?? suggestAggregateLimit(input) ?? suggestScrollStops(input)
    );
}
