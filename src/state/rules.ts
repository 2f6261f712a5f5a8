import { findPatternRefusal } from '../tracking/patternValidation';
import { getRuleKey } from '../tracking/ruleChanges';
import { getChangeTiming } from '../tracking/strictMode';
import type { PatternListName, RuleChange, TemporaryBlocks } from '../types/rules';
import { parsePatternInput, type PatternInputError } from '../utils/patternInput';
import { formatPatternName, parsePatternKey } from '../utils/sitePattern';
import type { Runtime } from './runtime';
import type { SnackbarService } from './snackbar';

export type RuleControls = ReturnType<typeof createRuleControls>;

/** Edits the rules that strict mode protects. `getChangeTiming` tells beforehand when an edit will apply. */
export function createRuleControls({ getState, dispatch }: Runtime, snackbar: SnackbarService) {
    const requestChange = (change: RuleChange) => dispatch({ type: 'ruleChangeRequested', change });

    /** `loadedHost` is the host of a page that has loaded, which is accepted even without a known suffix. */
    function addPattern(rule: PatternListName, input: string, loadedHost?: string): PatternInputError | undefined {
        const { pattern, error } = parsePatternInput(input, loadedHost);
        if (error) {
            return error;
        }
        const message = findPatternRefusal(getState(), rule, pattern);
        if (message) {
            return { message };
        }
        requestChange({ rule, pattern, isListed: true });
        return undefined;
    }

    function removePattern(rule: PatternListName, pattern: string) {
        const change: RuleChange = { rule, pattern, isListed: false };
        const isImmediate = getChangeTiming(getState(), change).kind === 'immediate';
        requestChange(change);
        if (isImmediate) {
            const text = `${rule === 'allowlist' ? 'Removed' : 'Unmarked'} ${formatPatternName(pattern)}`;
            const canUndo = getChangeTiming(getState(), { ...change, isListed: true }).kind === 'immediate';
            snackbar.showMessage(text, canUndo ? () => setPatternListed(rule, pattern, true) : undefined);
        }
    }

    /** For a switch, a suggestion or a row's button, which has no field to show an error beside. */
    function setPatternListed(rule: PatternListName, pattern: string, isListed: boolean) {
        if (!isListed) {
            removePattern(rule, pattern);
            return;
        }
        const error = addPattern(rule, pattern, parsePatternKey(pattern).domain);
        if (error) {
            snackbar.showMessage(error.message);
        }
    }

    return {
        requestChange,
        cancelChange: (change: RuleChange) => dispatch({ type: 'pendingChangeCanceled', ruleKey: getRuleKey(change) }),
        addPattern,
        setPatternListed,
        startFocus: (minutes: number) => dispatch({ type: 'focusStarted', minutes }),
        startBreak: () => dispatch({ type: 'breakStarted' }),
        /** Has no effect in strict mode. */
        endTemporaryBlock: (source: keyof TemporaryBlocks) => dispatch({ type: 'temporaryBlockEnded', source }),
    };
}
