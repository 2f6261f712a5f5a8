import { dequal } from 'dequal';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { usePendingChange } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import { useChangeTiming } from '../../hooks/useStrictMode';
import { useTimingText } from '../../hooks/useTimingText';
import { SPACING } from '../../theme/tokens';
import type { RuleChange } from '../../types/rules';
import { UNREAD_TEXT } from '../../utils/settingsText';
import { SwitchRow } from '../SwitchRow';
import { PendingChangeNotice } from './PendingChangeNotice';
import { TimingNote } from './TimingNote';

interface RuleSwitchProps extends Omit<ComponentProps<typeof SwitchRow>, 'onChange' | 'isDisabled'> {
    /** The change that a press requests. */
    change: RuleChange;
    /** Handles the press instead of requesting `change`. */
    onPress?(): void;
}

/** The switch of a rule that strict mode protects. It shows what is in force, above the rule's pending change. */
export function RuleSwitch({ change, onPress, description, ...switchProps }: RuleSwitchProps) {
    const { rules } = useServices();
    const pendingChange = usePendingChange(change);
    const timingText = useTimingText(change, switchProps.isOn ? 'switching off' : 'switching on');
    const isUnread = useChangeTiming(change).kind === 'unavailable';
    const isRequested = dequal(pendingChange?.change, change);
    const requestChange = onPress ?? (() => rules.requestChange(change));

    function handleChange() {
        // A second request could only postpone the pending one.
        if (!isRequested) {
            requestChange();
        }
    }

    return (
        <>
            <SwitchRow
                {...switchProps}
                description={isUnread ? UNREAD_TEXT : description}
                isDisabled={isUnread}
                onChange={handleChange}
            />
            {pendingChange && (
                <PendingChangeNotice
                    pendingChange={pendingChange}

                    ruleName={switchProps.title}
                />
            )}
            {!isRequested && <TimingNote text={timingText} style={styles.note} />}
        </>
    );
}

const styles = StyleSheet.create({
    note: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
