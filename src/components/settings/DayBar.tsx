import { StyleSheet, View } from 'react-native';
import { HOUR_AXIS_LABELS } from '../../constants/labels';
import { MINUTES_PER_DAY } from '../../constants/time';
import { useColors } from '../../hooks/useColors';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import type { Schedule } from '../../types/rules';
import { formatWorkWindow } from '../../utils/formatting';
import { AppText } from '../AppText';

function getDayPercentage(minutes: number) {
    return `${(minutes / MINUTES_PER_DAY) * 100}%` as const;
}

/** The work window on a 24-hour bar. An overnight window takes both ends. */
export function DayBar({ workHours }: { workHours: Schedule }) {
    const colors = useColors();
    const { startMinute, endMinute } = workHours;
    const isOvernight = endMinute < startMinute;
    const spans = isOvernight
        ? [
              { start: 0, end: endMinute },
              { start: startMinute, end: MINUTES_PER_DAY },
          ]
        : [{ start: startMinute, end: endMinute }];
    return (
        <View
            accessible
            role="img"
            aria-label={`${formatWorkWindow(workHours)}${isOvernight ? ', overnight' : ''}`}
            style={styles.container}>
            <View style={[styles.bar, { backgroundColor: colors.border }]}>
                {spans.map(({ start, end }) => (
                    <View
                        key={start}
                        style={[
                            styles.bar,
                            styles.span,
                            {
                                left: getDayPercentage(start),
                                width: getDayPercentage(end - start),
                                backgroundColor: colors.accent,
                            },
                        ]}
                    />
                ))}
            </View>
            <View style={layout.spreadRow}>
                {HOUR_AXIS_LABELS.map(hour => (
                    <AppText key={hour} variant="footnote" color="textSecondary">
                        {hour}
                    </AppText>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { gap: 6, marginTop: SPACING.xs },
    bar: { height: 12, borderRadius: 4 },
    span: { position: 'absolute' },
});
