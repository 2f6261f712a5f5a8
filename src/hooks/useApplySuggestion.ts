import { DEFAULT_SCROLL_THRESHOLD } from '../constants/presets';
import type { ReviewSuggestion } from '../tracking/reports/reviewSuggestion';
import { nightlyBlockScheduleSchema, type RuleChange } from '../types/rules';
import { getPatternKey } from '../utils/sitePattern';
import { useServices } from './useServices';

type SuggestionResult = { undoChange: RuleChange; errorMessage?: undefined } | { errorMessage: string };

/** Returns the function that switches a suggested rule on. */
export function useApplySuggestion() {
    const { runtime, rules, limits } = useServices();

    return function applySuggestion(suggestion: ReviewSuggestion): SuggestionResult {
        const { nightlyBlockSchedule, aggregateLimit } = runtime.getState().preferences;
        const { rule } = suggestion;
        switch (rule) {
            case 'nightlyBlockSchedule':
                rules.requestChange({ rule, schedule: nightlyBlockScheduleSchema.parse({ enabled: true }) });
                return { undoChange: { rule, schedule: nightlyBlockSchedule } };
            case 'domainLimits': {
                const error = limits.addLimit(suggestion.domain, suggestion.dailyMinutes);
                const { domainLimits } = runtime.getState().preferences;
                const id = domainLimits.find(limit => getPatternKey(limit) === suggestion.domain)?.id ?? '';
                return error ? { errorMessage: error.message } : { undoChange: { rule, id, limit: null } };
            }
            case 'aggregateLimit': {
                const { dailyMinutes } = suggestion;
                limits.updateAggregateLimit({ dailyMinutes, weekendMinutes: null, enabled: true, isTodayOnly: false });
                return { undoChange: { rule, limit: aggregateLimit } };
            }
            case 'scrollThresholdScreenCount':
                rules.requestChange({ rule, value: DEFAULT_SCROLL_THRESHOLD });
                return { undoChange: { rule, value: null } };
        }
    };
}
