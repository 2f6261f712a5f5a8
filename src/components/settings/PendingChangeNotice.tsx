import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useEffectiveTimeText } from '../../hooks/useStrictMode';
import { useIsLargeText } from '../../hooks/useWindowShape';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import type { PendingChange } from '../../types/rules';
import { formatDeferredChange } from '../../utils/limitText';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { Icon } from '../Icon';

interface PendingChangeNoticeProps {
    pendingChange: PendingChange;
    /** What will happen, to be followed by its time. Defaults to `formatDeferredChange`: "Switches off". */
    text?: string;
    /** Names the rule for a screen reader. */
    ruleName: string;
}

/** A change that waits for strict mode, with Cancel. */
export function PendingChangeNotice({ pendingChange, text, ruleName }: PendingChangeNoticeProps) {
    const { rules } = useServices();
    const timeText = useEffectiveTimeText(pendingChange.effectiveAt);
    const isLargeText = useIsLargeText();
    return (
        <View testID="pendingChange" style={[styles.notice, isLargeText && styles.stacked]}>
            {!isLargeText && <Icon icon={CalendarClock} size={16} color="warningText" />}
            <AppText variant="caption" color="warningText" style={!isLargeText && layout.fill}>
                {`${text ?? formatDeferredChange(pendingChange.change)} ${timeText}`}
            </AppText>
            <Chip
                label="Cancel"
                accessibilityLabel={`Cancel the change to ${ruleName}`}
                onPress={() => rules.cancelChange(pendingChange.change)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    notice: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.xs,
    },
    stacked: { flexDirection: 'column', alignItems: 'flex-start', paddingVertical: SPACING.sm },
});
