import { StyleSheet, View } from 'react-native';
import { HOUR_AXIS_LABELS } from '../../constants/labels';
import { MINUTES_PER_DAY } from '../../constants/time';
import { useColors } from '../../hooks/useColors';
import { layout } from '../../theme/layout';
import { getMarkColor, type MarkColor } from '../../theme/markColors';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Card } from '../Card';

export interface DaySpan {
    startMinute: number;
    endMinute: number;
    color: MarkColor;
}

interface DayBarProps {
    spans: DaySpan[];
    /** Describes `spans` for a screen reader. */
    label: string;
    caption: string;
    currentMinute?: number;
}

function getDayPercentage(minutes: number) {
    return `${(minutes / MINUTES_PER_DAY) * 100}%` as const;
}

/** A card with spans of time on a 24-hour bar. */
export function DayBar({ spans, label, caption, currentMinute }: DayBarProps) {
    const colors = useColors();
    return (
        <Card style={layout.tightStack}>
            <View accessible role="img" aria-label={label} style={styles.chart}>
                <View style={[styles.bar, { backgroundColor: colors.border }]}>
                    {spans.map(({ startMinute, endMinute, color }, index) => (
                        <View
                            key={index}
                            style={[
                                styles.span,
                                {
                                    left: getDayPercentage(startMinute),
                                    width: getDayPercentage(endMinute - startMinute),
                                    backgroundColor: getMarkColor(colors, color),
                                },
                            ]}
                        />
                    ))}
                    {currentMinute !== undefined && (
                        <View
                            style={[
                                styles.span,
                                styles.marker,
                                { left: getDayPercentage(currentMinute), backgroundColor: colors.text },
                            ]}
                        />
                    )}
                </View>
                <View style={layout.spreadRow}>
                    {HOUR_AXIS_LABELS.map(hour => (
                        <AppText key={hour} variant="footnote" color="textSecondary">
                            {hour}
                        </AppText>
                    ))}
                </View>
            </View>
            <AppText variant="caption" color="textSecondary">
                {caption}
            </AppText>
        </Card>
    );
}

const styles = StyleSheet.create({
    chart: { gap: SPACING.xs },
    bar: { height: 16, borderRadius: 5, overflow: 'hidden' },
    span: { position: 'absolute', top: 0, bottom: 0 },
    marker: { width: 2, marginLeft: -1 },
});
