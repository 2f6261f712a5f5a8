import { StyleSheet, View } from 'react-native';
import { useRuntimeState } from '../../hooks/useRuntime';
import { TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { applyLimitEdit, type LimitEdit } from '../../tracking/limitEdits';
import { createLimitChange } from '../../tracking/ruleChanges';
import { getChangeTiming } from '../../tracking/strictMode';
import type { DomainLimit } from '../../types/rules';
import { AppText } from '../AppText';
import { SegmentedControl } from '../SegmentedControl';

interface LimitTimingProps {
    limit: DomainLimit;
    edit: LimitEdit;
    isLocked: boolean;
    onChange(edit: LimitEdit): void;
}

const RAISE_OPTIONS = [
    { value: false, label: 'Every day' },
    { value: true, label: 'Today only' },
];

/** Says when an edit takes effect, or asks how long a raise lasts. */
export function LimitTiming({ limit, edit, isLocked, onChange }: LimitTimingProps) {
    const isDeferred = useRuntimeState(
        state =>
            getChangeTiming(state, createLimitChange(applyLimitEdit(limit, edit, state.calendar, isLocked))).kind ===
            'deferred',
    );
    if (!isLocked && edit.enabled && edit.dailyMinutes > limit.dailyMinutes) {
        return (
            <SegmentedControl
                options={RAISE_OPTIONS}
                value={edit.isTodayOnly}
                onChange={isTodayOnly => onChange({ ...edit, isTodayOnly })}
            />
        );
    }
    const immediateText = isLocked
        ? 'A lower limit applies as soon as you save.'
        : 'Changes apply as soon as you save.';
    return (
        <View style={styles.note}>
            <AppText variant="caption" color={isDeferred ? 'warningText' : 'textSecondary'}>
                {isDeferred ? 'Strict mode is on, so this change starts at midnight.' : immediateText}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    // As high as the segmented control, so that the dialog does not move under a finger that is tapping plus.
    note: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
});
