import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Layers from 'lucide-react-native/icons/layers';
import { StyleSheet, View } from 'react-native';
import { SECOND_MS } from '../../constants/time';
import { usePendingChange } from '../../hooks/usePreferences';
import { useToday } from '../../hooks/useRuntime';
import { useIsLargeText, useIsNarrow } from '../../hooks/useWindowShape';
import type { ColorRole } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { getRegularMinutes, getUsageLevel, getUsedFraction, type UsageLevel } from '../../tracking/quota';
import { createLimitChange } from '../../tracking/ruleChanges';
import type { Quota } from '../../types/usage';
import { addDaysToDate } from '../../utils/dates';
import { formatDuration, formatMinutes, formatQuotaStatus, formatQuotaUsage } from '../../utils/formatting';
import { formatLimitName, formatRegularMinutes } from '../../utils/limitText';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { IconBox } from '../IconBox';
import { QuotaBar } from '../QuotaBar';
import { SiteAvatar } from '../SiteAvatar';
import { Touchable } from '../Touchable';
import { PendingChangeNotice } from '../settings/PendingChangeNotice';

interface LimitRowProps {
    quota: Quota;
    onPress(): void;
}

const BADGE_COLORS: Record<UsageLevel, ColorRole> = { normal: 'accent', warning: 'warningText', exceeded: 'danger' };

function listNotes({ limit, allowedMs, concurrentMs }: Quota, today: string): string[] {
    const notes = [
        limit.weekendMinutes !== null && formatRegularMinutes(limit),
        limit.override !== null &&
            `Today only · back to ${formatMinutes(getRegularMinutes(limit, addDaysToDate(today, 1)))} at midnight`,
        limit.quotaExtension?.allowedMs === allowedMs && 'Includes 5 more minutes today',
        concurrentMs > 0 && `${formatDuration(concurrentMs / SECOND_MS)} playing behind other pages`,
    ];
    return notes.filter(note => note !== false);
}

export function LimitRow({ quota, onPress }: LimitRowProps) {
    const { limit } = quota;
    const isNarrow = useIsNarrow();
    const isLargeText = useIsLargeText();
    const { date } = useToday();
    const pendingChange = usePendingChange(createLimitChange(limit));
    const name = formatLimitName(limit);
    const usageText = limit.enabled ? formatQuotaUsage(quota) : formatRegularMinutes(limit);
    const statusText = limit.enabled ? formatQuotaStatus(quota) : 'Off';
    const statusColor = limit.enabled ? BADGE_COLORS[getUsageLevel(getUsedFraction(quota))] : 'textSecondary';
    const notes = limit.enabled ? listNotes(quota, date) : [];
    const avatar = 'domain' in limit ? <SiteAvatar host={limit.domain} /> : <IconBox icon={Layers} color="accent" />;
    return (
        <>
            <Touchable
                aria-label={[name, usageText, statusText, ...notes].join(', ')}
                onPress={onPress}
                style={styles.row}>
                <View style={layout.row}>
                    {!isNarrow && avatar}
                    <View style={[layout.fill, layout.spreadRow, styles.summary]}>
                        <View style={[styles.texts, isLargeText && styles.fullWidth]}>
                            <AppText weight="500" numberOfLines={quota.pattern === null ? 2 : 1} ellipsizeMode="head">
                                {name}
                            </AppText>
                            <AppText variant="caption" color="textSecondary">
                                {usageText}
                            </AppText>
                        </View>
                        <Badge label={statusText} color={statusColor} />
                    </View>
                    <View style={styles.chevron}>
                        <Icon icon={ChevronRight} color="textSecondary" />
                    </View>
                </View>
                {limit.enabled && <QuotaBar quota={quota} />}
                {notes.length > 0 && (
                    <View>
                        {notes.map(note => (
                            <AppText key={note} variant="caption" color="textSecondary">
                                {note}
                            </AppText>
                        ))}
                    </View>
                )}
            </Touchable>
            {pendingChange && (
                <PendingChangeNotice
                    pendingChange={pendingChange}

                    ruleName={name}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    row: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
    summary: { rowGap: SPACING.xs },
    texts: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
    fullWidth: { flexBasis: '100%' },
    chevron: { marginHorizontal: -SPACING.xs },
});
