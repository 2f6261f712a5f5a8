import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/useRuntime';
import { useChangeTiming, useEffectiveTimeText } from '../../hooks/useStrictMode';
import { TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { applyLimitEdit, canApplyTodayOnly, type LimitEdit } from '../../tracking/limitEdits';
import { createLimitChange } from '../../tracking/ruleChanges';
import type { Limit } from '../../types/rules';
import { formatDeferralNote } from '../../utils/limitText';
import { AppText } from '../AppText';
import { SegmentedControl } from '../SegmentedControl';

interface LimitTimingProps {
    limit: Limit;
    edit: LimitEdit;
    /** Whether strict mode protects `limit`. */
    isLocked: boolean;
    onChange(fields: Partial<LimitEdit>): void;
}

const RAISE_OPTIONS = [
    { value: false, label: 'Every day' },
    { value: true, label: 'Today only' },
];

/** Says when an edit takes effect, or asks how long a raise lasts. */
export function LimitTiming({ limit, edit, isLocked, onChange }: LimitTimingProps) {
    const today = useToday();
    const timing = useChangeTiming(createLimitChange(applyLimitEdit(limit, edit, today, isLocked)));
    const effectiveTimeText = useEffectiveTimeText();
    const isDeferred = timing.kind === 'deferred';
    const isRaise = limit.enabled && edit.enabled && canApplyTodayOnly(limit, edit, today.date, isLocked);
    const isRaiseExpected = edit.isTodayOnly && timing.kind === 'unchanged';
    if (!isLocked && (isRaise || isRaiseExpected)) {
        return (
            <SegmentedControl
                options={RAISE_OPTIONS}
                value={edit.isTodayOnly}
                onChange={isTodayOnly => onChange({ isTodayOnly })}
            />
        );
    }
    const immediateText =
        isLocked && timing.kind === 'unchanged'
            ? `A lower limit applies as soon as you save. A higher one starts ${effectiveTimeText}.`
            : 'Changes apply as soon as you save.';
    return (
        <View style={styles.note}>
            {/* The footer does not scroll, so larger text would leave no height for the fields. */}
            <AppText variant="caption" color={isDeferred ? 'warningText' : 'textSecondary'} maxFontSizeMultiplier={1.4}>
                {isDeferred ? formatDeferralNote(effectiveTimeText) : immediateText}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    // As high as the segmented control, which would otherwise cover the plus button in a short dialog.
    note: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
});
