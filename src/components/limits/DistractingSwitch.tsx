import Magnet from 'lucide-react-native/icons/magnet';
import { usePendingChange } from '../../hooks/usePreferences';
import { useRuntimeState } from '../../hooks/useRuntime';
import { useServices } from '../../hooks/useServices';
import { useEffectiveTimeText } from '../../hooks/useStrictMode';
import { isStrictModeInForce } from '../../tracking/strictMode';
import { formatRuleScope } from '../../utils/limitText';
import { formatPatternName } from '../../utils/sitePattern';
import { SwitchRow } from '../SwitchRow';
import { useDistractingMark } from './useDistractingMark';
import { PendingChangeNotice } from '../settings/PendingChangeNotice';

interface DistractingSwitchProps {
    domain: string;
    /** The entry that marks the site, which may be a section or a parent of `domain`. */
    markedPattern: string | null;
}

export function DistractingSwitch({ domain, markedPattern }: DistractingSwitchProps) {
    const pattern = markedPattern ?? domain;
    const isMarked = markedPattern !== null;
    const { rules } = useServices();
    const { markPattern, confirmationDialog } = useDistractingMark();
    const isStrict = useRuntimeState(isStrictModeInForce);
    const effectiveTimeText = useEffectiveTimeText();
    const pendingChange = usePendingChange({ rule: 'distractingDomains', pattern });
    const texts = [
        pattern !== domain && `For ${formatRuleScope(pattern)}`,
        isMarked && isStrict && !pendingChange && `Switching it off starts ${effectiveTimeText}`,
    ];
    return (
        <>
            <SwitchRow
                icon={Magnet}
                title="Distracting"
                description={texts.filter(Boolean).join(' · ') || 'Counts against focus in work hours'}
                isOn={isMarked}
                isDisabled={pendingChange !== undefined}
                onChange={isOn =>
                    isOn ? markPattern(pattern) : rules.setPatternListed('distractingDomains', pattern, false)
                }
            />
            {pendingChange && (
                <PendingChangeNotice
                    pendingChange={pendingChange}

                    ruleName={formatPatternName(pattern)}
                />
            )}
            {confirmationDialog}
        </>
    );
}
