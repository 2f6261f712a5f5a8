import { isStrictModeInForce } from '../tracking/strictMode';
import type { RuleChange } from '../types/rules';
import { usePendingChange } from './usePreferences';
import { useRuntimeState } from './useRuntime';
import { useChangeTiming, useEffectiveTimeText } from './useStrictMode';

/** Says when `change`, which `subject` names, would apply. Undefined outside strict mode, or if it has no effect. */
export function useTimingText(change: RuleChange, subject: string): string | undefined {
    const isStrict = useRuntimeState(isStrictModeInForce);
    const { kind } = useChangeTiming(change);
    const effectiveTimeText = useEffectiveTimeText();
    const replacementText = usePendingChange(change) ? ' and replaces the waiting change' : '';
    if (!isStrict || kind === 'unavailable' || kind === 'unchanged') {
        return undefined;
    }
    return `Strict mode: ${subject} applies ${kind === 'deferred' ? effectiveTimeText : 'now'}${replacementText}.`;
}
