// The weekly review's one suggestion: the first rule below that the week calls for and that is not on yet.
import type { Preferences } from '../../types/settings';
import { getPatternKey } from '../../utils/sitePattern';
import { getSuggestedMinutes, listUncoveredDomains, suggestLimits, type LimitSuggestion } from './limitSuggestions';
import type { WeeklyReview } from './weeklyReview';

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

function suggestBedtime({ distracting }: WeeklyReview, preferences: Preferences): ReviewSuggestion | null {
    const { lateNightCount: nightCount, siteCount } = distracting;
    const isDue = nightCount >= MIN_LATE_NIGHT_COUNT && siteCount > 0;
    return isDue && !preferences.nightlyBlockSchedule.enabled ? { rule: 'nightlyBlockSchedule', nightCount } : null;
}

function suggestDomainLimit({ leadingDomains }: WeeklyReview, preferences: Preferences): ReviewSuggestion | null {
    const coveredPatterns = new Set([...preferences.domainLimits, ...preferences.allowlist].map(getPatternKey));
    const heavilyUsedDomains = leadingDomains.filter(
        ({ averageSeconds }) => averageSeconds >= MIN_DOMAIN_DAILY_SECONDS,
    );
    const [limit] = suggestLimits(listUncoveredDomains(heavilyUsedDomains, coveredPatterns));
    return limit ? { rule: 'domainLimits', ...limit } : null;
}

function suggestAggregateLimit({ distracting }: WeeklyReview, preferences: Preferences): ReviewSuggestion | null {
    const { averageSeconds: dailySeconds, siteCount } = distracting;
    const isDue = dailySeconds >= MIN_DISTRACTING_DAILY_SECONDS && siteCount >= MIN_DISTRACTING_SITE_COUNT;
    return isDue && !preferences.aggregateLimit.enabled
        ? { rule: 'aggregateLimit', dailySeconds, dailyMinutes: getSuggestedMinutes(dailySeconds) }
        : null;
}

function suggestScrollStops({ distracting }: WeeklyReview, preferences: Preferences): ReviewSuggestion | null {
    const { dailyScreenCount } = distracting;
    return dailyScreenCount >= MIN_DAILY_SCREEN_COUNT && preferences.settings.scrollThresholdScreenCount === null
        ? { rule: 'scrollThresholdScreenCount', dailyScreenCount }
        : null;
}

export function findReviewSuggestion(review: WeeklyReview, preferences: Preferences): ReviewSuggestion | null {
    return (
        suggestBedtime(review, preferences) ??
        suggestDomainLimit(review, preferences) ??
        suggestAggregateLimit(review, preferences) ??
        suggestScrollStops(review, preferences)
    );
}
