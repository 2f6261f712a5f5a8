import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { usePendingChange } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import { useIsLargeText, useIsNarrow } from '../../hooks/useWindowShape';
import type { ColorRole } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { getUsageLevel, getUsedFraction, type UsageLevel } from '../../tracking/quota';
import type { PendingChange } from '../../types/rules';
import type { Quota } from '../../types/usage';
import { formatMinutes, formatQuotaStatus, formatQuotaUsage } from '../../utils/formatting';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { QuotaBar } from '../QuotaBar';
import { SiteAvatar } from '../SiteAvatar';
import { Touchable } from '../Touchable';

interface LimitRowProps {
    quota: Quota;
    onPress(): void;
}

const BADGE_COLORS: Record<UsageLevel, ColorRole> = { normal: 'accent', warning: 'warningText', exceeded: 'danger' };

function formatPendingChange({ change }: PendingChange): string {
    if (!('limit' in change) || !change.limit) {
        return 'Deleted at midnight';
    }
    return change.limit.enabled
        ? `${formatMinutes(change.limit.dailyMinutes)} a day from midnight`
        : 'Switches off at midnight';
}

export function LimitRow({ quota, onPress }: LimitRowProps) {
    const { rules } = useServices();
    const isNarrow = useIsNarrow();
    const isLargeText = useIsLargeText();
    const { limit } = quota;
    const name = quota.pattern ?? '';
    const pendingChange = usePendingChange({ rule: 'domainLimits', id: limit.id });
    const usageText = limit.enabled ? formatQuotaUsage(quota) : `${formatMinutes(limit.dailyMinutes)} a day`;
    const statusText = limit.enabled ? formatQuotaStatus(quota) : 'Off';
    const overrideText = limit.override && `Today only · back to ${formatMinutes(limit.dailyMinutes)} at midnight`;
    return (
        <>
            <Touchable
                aria-label={[name, usageText, statusText, overrideText].filter(Boolean).join(', ')}
                onPress={onPress}
                style={styles.row}>
                <View style={layout.row}>
                    {!isNarrow && <SiteAvatar host={name} size={36} />}
                    <View style={[layout.fill, layout.spreadRow]}>
                        <View style={[styles.texts, isLargeText && styles.fullWidth]}>
                            <AppText weight="500" numberOfLines={1}>
                                {name}
                            </AppText>
                            <AppText variant="caption" color="textSecondary">
                                {usageText}
                            </AppText>
                        </View>
                        <Badge
                            label={statusText}
                            color={
                                limit.enabled ? BADGE_COLORS[getUsageLevel(getUsedFraction(quota))] : 'textSecondary'
                            }
                        />
                    </View>
                    <View style={styles.chevron}>
                        <Icon icon={ChevronRight} color="textSecondary" />
                    </View>
                </View>
                {limit.enabled && <QuotaBar quota={quota} />}
                {overrideText !== null && (
                    <AppText variant="caption" color="textSecondary">
                        {overrideText}
                    </AppText>
                )}
            </Touchable>
            {pendingChange && (
                <View style={styles.pendingChange}>
                    <Icon icon={CalendarClock} size={16} color="warningText" />
                    <AppText variant="caption" color="warningText" style={layout.fill}>
                        {formatPendingChange(pendingChange)}
                    </AppText>
                    <Chip
                        label="Cancel"
                        accessibilityLabel={`Cancel the change to ${name}`}
                        onPress={() => rules.cancelChange(pendingChange.change)}
                    />
                </View>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    row: { gap: 10, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
    texts: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
    fullWidth: { flexBasis: '100%' },
    chevron: { marginLeft: -SPACING.sm, marginRight: -SPACING.xs },
    pendingChange: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
        paddingHorizontal: SPACING.lg,
        paddingBottom: SPACING.sm,
    },
});
