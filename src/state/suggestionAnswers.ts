// The two answers to the suggestion of a weekly review.
import { DEFAULT_SCROLL_THRESHOLD } from '../constants/presets';
import { getCalendar } from '../tracking/calendar';
import type { ReviewSuggestion } from '../tracking/reports/reviewSuggestion';
import { getEffectiveTime, isStrictModeInForce } from '../tracking/strictMode';
import { nightlyBlockScheduleSchema, type RuleChange } from '../types/rules';
import { getPatternKey } from '../utils/sitePattern';
import type { LimitControls } from './limits';
import type { PreferenceControls } from './preferences';
import type { RuleControls } from './rules';
import type { Runtime } from './runtime';
import type { SnackbarService } from './snackbar';

interface Dependencies {
    runtime: Runtime;
    preferences: PreferenceControls;
    limits: LimitControls;
    rules: RuleControls;
    snackbar: SnackbarService;
}

type SuggestionResult = { undoChange: RuleChange } | { errorMessage: string };

const SUGGESTED_BEDTIME = nightlyBlockScheduleSchema.parse({ enabled: true });

const RESULT_MESSAGES: Record<ReviewSuggestion['rule'], string> = {
    nightlyBlockSchedule: 'Bedtime is on',
    domainLimits: 'Limit added',
    aggregateLimit: 'Shared limit is on',
    scrollThresholdScreenCount: 'Scroll stops are on',
};

function applySuggestion({ runtime, limits, rules }: Dependencies, suggestion: ReviewSuggestion): SuggestionResult {
    const { nightlyBlockSchedule, aggregateLimit } = runtime.getState().preferences;
    const { rule } = suggestion;
    switch (rule) {
        case 'nightlyBlockSchedule':
            rules.requestChange({ rule, schedule: SUGGESTED_BEDTIME });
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
}

/** When strict mode would let `suggestion` be switched off again. A new bedtime defers that to its own end. */
export function getReversalTime({ runtime }: Dependencies, suggestion: ReviewSuggestion): number {
    const { time, calendar, preferences } = runtime.getState();
    const isBedtime = suggestion.rule === 'nightlyBlockSchedule';
    const nightlyBlockSchedule = isBedtime ? SUGGESTED_BEDTIME : preferences.nightlyBlockSchedule;
    return getEffectiveTime(getCalendar(time, calendar.timeZone, { ...preferences, nightlyBlockSchedule }));
}

/** No further suggestion is offered for the week of `weekStartDate`. */
export function dismissSuggestion({ preferences }: Dependencies, weekStartDate: string | null) {
    preferences.updateSettings({ answeredWeekStartDate: weekStartDate });
}

/** Switches the suggested rule on. Strict mode has no Undo, which would loosen the rule. */
export function acceptSuggestion(services: Dependencies, suggestion: ReviewSuggestion, weekStartDate: string | null) {
    const { runtime, preferences, rules, snackbar } = services;
    const { answeredWeekStartDate } = runtime.getState().preferences.settings;
    const result = applySuggestion(services, suggestion);
    dismissSuggestion(services, weekStartDate);
    if ('errorMessage' in result) {
        snackbar.showMessage(result.errorMessage);
        return;
    }
    const undoSuggestion = () => {
        rules.requestChange(result.undoChange);
        preferences.updateSettings({ answeredWeekStartDate });
    };
    const canUndo = !isStrictModeInForce(runtime.getState());
    snackbar.showMessage(RESULT_MESSAGES[suggestion.rule], canUndo ? undoSuggestion : undefined);
}
