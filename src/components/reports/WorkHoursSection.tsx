import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useColors } from '../../hooks/useColors';
import { usePreference } from '../../hooks/usePreferences';
import { useIsLargeText } from '../../hooks/useWindowShape';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { CATEGORY_COLORS } from '../../theme/usageColors';
import { getFocusRatio, type UsageSummary } from '../../tracking/reports/summary';
import { formatDuration, formatScheduleWindow } from '../../utils/formatting';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { SetWorkHoursRow } from '../SetWorkHoursRow';
import { FocusRing } from './FocusRing';
import { LegendLabel } from './LegendLabel';

export function WorkHoursSection({ summary, neutralSeconds }: { summary: UsageSummary; neutralSeconds: number }) {
    const colors = useColors();
    const navigation = useAppNavigation();
    const isLargeText = useIsLargeText();
    const workHours = usePreference('workHours');
    if (!workHours.enabled) {
        return (
            <Section title="Work hours">
                <RowGroup>
                    <SetWorkHoursRow />
                </RowGroup>
            </Section>
        );
    }
    const rows = [
        { label: 'Focused', color: CATEGORY_COLORS.focus, value: formatDuration(summary.focusSeconds) },
        { label: 'Distracted', color: CATEGORY_COLORS.distraction, value: formatDuration(summary.distractionSeconds) },
        { label: 'Neutral', color: CATEGORY_COLORS.neutral, value: formatDuration(neutralSeconds) },
    ];
    return (
        <Section
            title={`Work hours · ${formatScheduleWindow(workHours)}`}
            action={{
                label: 'Edit',
                accessibilityLabel: 'Edit work hours',
                onPress: () => navigation.navigate('WorkHours'),
            }}>
            <Card style={[styles.card, { flexDirection: isLargeText ? 'column' : 'row' }]}>
                <FocusRing focusRatio={getFocusRatio(summary)} isLarge />
                <View style={[styles.legend, isLargeText ? styles.stackedLegend : layout.fill]}>
                    {rows.map(({ label, color, value }) => (
                        <View key={label} accessible aria-label={`${label}, ${value}`} style={layout.spreadRow}>
                            <LegendLabel label={label} color={colors[color]} />
                            <AppText variant="caption" weight="600" isTabular>
                                {value}
                            </AppText>
                        </View>
                    ))}
                </View>
            </Card>
        </Section>
    );
}

const styles = StyleSheet.create({
    card: { alignItems: 'center', gap: SPACING.lg },
    legend: { gap: 10 },
    stackedLegend: { alignSelf: 'stretch' },
});
