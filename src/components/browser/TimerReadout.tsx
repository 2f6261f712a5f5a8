import Bell from 'lucide-react-native/icons/bell';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { useTimerReading, type TimerReading } from '../../hooks/useTimerReading';
import { layout } from '../../theme/layout';
import { FLOATING_SHADOW, SPACING } from '../../theme/tokens';
import { LEVEL_FILL_COLORS, LEVEL_TEXT_COLORS } from '../../theme/usageColors';
import { getUsageLevel, getUsedFraction } from '../../tracking/quota';
import { formatQuotaStatus, formatQuotaUsage } from '../../utils/formatting';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { Icon } from '../Icon';
import { QuotaBar } from '../QuotaBar';
import { Ring } from '../Ring';

interface TimerReadoutProps extends Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> {
    url: string;
    isExpanded: boolean;
}

// The timer covers the page, so it grows less with the system text size than other text.
const MAX_FONT_SCALE = 1.4;

function SessionClock({ reading, isExpanded }: { reading: TimerReading; isExpanded: boolean }) {
    const { level, sessionFraction, clockText, sessionText, todayText } = reading;
    const arc = { start: 0, end: Math.min(1, sessionFraction), color: LEVEL_FILL_COLORS[level] };
    return (
        <View style={[layout.row, !isExpanded && styles.compactRow]}>
            <Ring size={isExpanded ? 38 : 27} strokeWidth={isExpanded ? 4 : 3.5} arcs={[arc]}>
                {level === 'exceeded' && <Icon icon={Bell} size={isExpanded ? 16 : 11} color="danger" />}
            </Ring>
            <View style={layout.shrink}>
                <AppText
                    testID="sessionClock"
                    variant={isExpanded ? 'title' : 'headline'}
                    color={LEVEL_TEXT_COLORS[level]}
                    isTabular
                    maxFontSizeMultiplier={MAX_FONT_SCALE}>
                    {clockText}
                </AppText>
                <AppText
                    variant={isExpanded ? 'caption' : 'footnote'}
                    numberOfLines={isExpanded ? 2 : 1}
                    color="textSecondary"
                    maxFontSizeMultiplier={MAX_FONT_SCALE}>
                    {isExpanded ? sessionText : todayText}
                </AppText>
            </View>
        </View>
    );
}

function SiteDetails({ reading: { domain, quota, todayText } }: { reading: TimerReading }) {
    return (
        <View style={[layout.tightStack, styles.expandedSection]}>
            <AppText variant="caption" weight="500" numberOfLines={1}>
                {domain}
            </AppText>
            {quota && <QuotaBar quota={quota} />}
            <View style={layout.spreadRow}>
                <AppText variant="caption" color="textSecondary">
                    {quota ? formatQuotaUsage(quota) : todayText}
                </AppText>
                <AppText
                    variant="caption"
                    weight="600"
                    color={quota ? LEVEL_TEXT_COLORS[getUsageLevel(getUsedFraction(quota))] : 'textSecondary'}>
                    {quota ? formatQuotaStatus(quota) : 'No limit'}
                </AppText>
            </View>
        </View>
    );
}

/** The only component over a page that renders every second. */
export function TimerReadout({ url, isExpanded, ...accessibilityProps }: TimerReadoutProps) {
    const colors = useColors();
    const reading = useTimerReading(url);
    const borderColor = reading.level === 'normal' ? colors.border : colors[LEVEL_FILL_COLORS[reading.level]];
    return (
        <Card
            {...accessibilityProps}
            accessible
            role="button"
            aria-label={reading.spokenText}
            aria-expanded={isExpanded}
            style={[isExpanded ? styles.expanded : styles.collapsed, { borderColor }]}>
            {isExpanded ? (
                <>
                    <View style={styles.expandedSection}>
                        <SessionClock reading={reading} isExpanded />
                    </View>
                    <Divider />
                    <SiteDetails reading={reading} />
                </>
            ) : (
                <>
                    <SessionClock reading={reading} isExpanded={false} />
                    {reading.quota && <QuotaBar quota={reading.quota} />}
                </>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    collapsed: {
        minWidth: 136,
        gap: 6,
        paddingHorizontal: SPACING.md,
        paddingVertical: SPACING.sm,
        boxShadow: FLOATING_SHADOW,
    },
    compactRow: { gap: SPACING.sm },
    expanded: { width: 236, padding: 0, boxShadow: FLOATING_SHADOW },
    expandedSection: { paddingHorizontal: 14, paddingVertical: SPACING.md },
});
