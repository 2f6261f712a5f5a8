import { useServices } from '../../hooks/useServices';
import { formatPatternName } from '../../utils/sitePattern';
import { useStrictConfirmation } from './useStrictConfirmation';

/** Marks a pattern as distracting from a one-tap control. The caller renders `confirmationDialog`. */
export function useDistractingMark() {
    const { rules } = useServices();
    const { confirmIfStrict, confirmationDialog } = useStrictConfirmation();

    function markPattern(pattern: string) {
        confirmIfStrict({
            title: `Mark ${formatPatternName(pattern)} as distracting?`,
            confirmLabel: 'Mark',
            onConfirm: () => rules.setPatternListed('distractingDomains', pattern, true),
        });
    }

    return { markPattern, confirmationDialog };
}
