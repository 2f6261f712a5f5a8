import { applyLimitEdit, type LimitEdit } from '../tracking/limitEdits';
import { findPatternRefusal } from '../tracking/patternValidation';
import { createLimitChange } from '../tracking/ruleChanges';
import { getChangeTiming, isStrictModeInForce } from '../tracking/strictMode';
import type { Clock } from '../types/device';
import type { DomainLimit, Limit, RuleChange } from '../types/rules';
import { createId } from '../utils/ids';
import { parsePatternInput, type PatternInputError } from '../utils/patternInput';
import { getPatternKey, parsePatternKey } from '../utils/sitePattern';
import type { Runtime } from './runtime';
import type { SnackbarService } from './snackbar';

export type LimitControls = ReturnType<typeof createLimitControls>;

interface NewLimitOptions {
    weekendMinutes?: number | null;
    /** The host of a page that has loaded, which is accepted even without a known suffix. */
    loadedHost?: string;
}

/** The limit form's actions. Each returns the error to show beside the site field, if there is one. */
export function createLimitControls({ getState, dispatch }: Runtime, clock: Clock, snackbar: SnackbarService) {
    const saveLimit = (limit: Limit) => dispatch({ type: 'ruleChangeRequested', change: createLimitChange(limit) });

    function saveDomainLimit(limit: DomainLimit, replacedLimit?: DomainLimit): PatternInputError | undefined {
        const message = findPatternRefusal(getState(), 'domainLimits', getPatternKey(limit), replacedLimit);
        if (message) {
            return { message };
        }
        saveLimit(limit);
        return undefined;
    }

    function getEditedLimit<Kind extends Limit>(limit: Kind, edit: LimitEdit): Kind {
        return applyLimitEdit(limit, edit, getState().calendar, isStrictModeInForce(getState()));
    }

    function addLimit(
        input: string,
        dailyMinutes: number,
        { weekendMinutes = null, loadedHost }: NewLimitOptions = {},
    ) {
        const { pattern, error } = parsePatternInput(input, loadedHost);
        if (error) {
            return error;
        }
        const createdAt = new Date(clock.getTime()).toISOString();
        const fields = { dailyMinutes, weekendMinutes, enabled: true, override: null, quotaExtension: null };
        return saveDomainLimit({ id: createId(), ...parsePatternKey(pattern), createdAt, ...fields });
    }

    function updateLimit(limit: DomainLimit, input: string, edit: LimitEdit) {
        const { pattern, error } = parsePatternInput(input, limit.domain);
        return error ?? saveDomainLimit({ ...getEditedLimit(limit, edit), ...parsePatternKey(pattern) }, limit);
    }

    function updateAggregateLimit(edit: LimitEdit) {
        saveLimit(getEditedLimit(getState().preferences.aggregateLimit, edit));
    }

    function deleteLimit(limit: DomainLimit) {
        const change: RuleChange = { rule: 'domainLimits', id: limit.id, limit: null };
        const isImmediate = getChangeTiming(getState(), change).kind === 'immediate';
        dispatch({ type: 'ruleChangeRequested', change });
        if (isImmediate) {
            snackbar.showMessage('Limit deleted', () => saveDomainLimit(limit));
        }
    }

    return { addLimit, updateLimit, updateAggregateLimit, deleteLimit };
}
