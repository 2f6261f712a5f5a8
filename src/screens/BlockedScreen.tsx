import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { RestrictionLayout } from '../components/browser/RestrictionLayout';
import { Button } from '../components/Button';
import { ButtonPair } from '../components/ButtonPair';
import { BlockDetails } from '../components/limits/BlockDetails';
import { BlockEndText } from '../components/limits/BlockEndText';
import { BlockIllustration } from '../components/limits/BlockIllustration';
import type { Metric } from '../components/MetricTiles';
import { ScreenBackground } from '../components/ScreenBackground';
import { TEMPORARY_BLOCK_DETAILS } from '../components/TemporaryBlockDialog';
import { MINUTE_MS, SECOND_MS } from '../constants/time';
import { useRestrictionRoute } from '../hooks/useRestrictionRoute';
import { useQuotas, useRuntimeState, useSiteRules, useToday } from '../hooks/useRuntime';
import { useServices } from '../hooks/useServices';
import { layout } from '../theme/layout';
import { SPACING } from '../theme/tokens';
import { findEffectiveQuota, getRegularMinutes } from '../tracking/quota';
import { findExtendableQuota } from '../tracking/restrictions';
import { isStrictModeInForce } from '../tracking/strictMode';
import type { Block } from '../types/browser';
import type { ScreenProps } from '../types/navigation';
import type { BlockReason, TemporaryBlocks } from '../types/rules';
import type { Quota } from '../types/usage';
import { formatDuration } from '../utils/formatting';
import { AGGREGATE_LIMIT_NAME } from '../utils/limitText';
import { formatPatternAddress, formatPatternName, parsePatternKey } from '../utils/sitePattern';

const MAX_DISPLAY_NAME_LENGTH = 16;

const REASON_LABELS: Record<BlockReason, string> = {
    quota: 'That’s all for today',
    nightlyBlockSchedule: 'Bedtime',
    workHours: 'Work hours',
    manualBlock: 'Focus',
    reminderBlock: 'Taking a break',
};

function listMetrics({ limit, pattern, allowedMs, usedMs }: Quota, today: string): Metric[] {
    const isRaised = allowedMs > getRegularMinutes(limit, today) * MINUTE_MS;
    const regularLabel = pattern === null ? 'Shared limit' : 'Daily limit';
    return [
        { label: isRaised ? 'Today’s limit' : regularLabel, value: formatDuration(allowedMs / SECOND_MS, Math.floor) },
        { label: 'Used today', value: formatDuration(usedMs / SECOND_MS, Math.floor) },
    ];
}

function SiteHeading({ pattern, isAggregate }: { pattern: string; isAggregate: boolean }) {
    const name = formatPatternName(pattern);
    const address = formatPatternAddress(pattern);
    const caption = isAggregate ? `${AGGREGATE_LIMIT_NAME} share one limit` : address;
    return (
        <View style={styles.heading}>
            <AppText
                role="heading"
                variant={name.length > MAX_DISPLAY_NAME_LENGTH ? 'title' : 'display'}
                style={layout.centeredText}>
                {name}
            </AppText>
            {caption !== name && (
                <AppText variant="caption" color="textSecondary" style={layout.centeredText}>
                    {caption}
                </AppText>
            )}
        </View>
    );
}

export function BlockedScreen({ navigation }: ScreenProps<'Blocked'>) {
    const { restrictions, rules } = useServices();
    const restriction = useRestrictionRoute();
    const effectiveQuota = findEffectiveQuota(useQuotas(), useSiteRules().matchUrl(restriction?.url ?? null));
    const { date } = useToday();
    const isStrict = useRuntimeState(isStrictModeInForce);
    const canExtendQuota = useRuntimeState(state => findExtendableQuota(state) !== undefined);
    if (!restriction) {
        return <ScreenBackground />;
    }

    function endTemporaryBlock(source: keyof TemporaryBlocks) {
        rules.endTemporaryBlock(source);
        restrictions.continueToSite();
    }

    function renderQuotaButtons(blockingLimitId: string) {
        const editButton = {
            label: 'Edit limit',
            variant: 'secondary',
            onPress: () => navigation.navigate('DomainLimits', { blockingLimitId }),
        } as const;
        const extendButton = { label: '5 more minutes', onPress: restrictions.extendBlockingQuota };
        return canExtendQuota ? (
            <ButtonPair secondary={extendButton} primary={editButton} />
        ) : (
            <Button {...editButton} />
        );
    }

    function renderSecondaryButton({ reason, limitId }: Block) {
        switch (reason) {
            case 'quota':
                return limitId !== null && renderQuotaButtons(limitId);
            case 'nightlyBlockSchedule':
            case 'workHours':
                return (
                    <Button
                        label="Edit quiet hours"
                        variant="secondary"
                        onPress={() => navigation.navigate('QuietHours')}
                    />
                );
            case 'manualBlock':
            case 'reminderBlock': {
                const label = TEMPORARY_BLOCK_DETAILS[reason].endLabel;
                return (
                    !isStrict && <Button label={label} variant="secondary" onPress={() => endTemporaryBlock(reason)} />
                );
            }
        }
    }

    const block = restriction.kind === 'blocked' ? restriction : undefined;
    const quota = !block || block.reason === 'quota' ? effectiveQuota : undefined;
    const backButton = (
        <Button label="Go back" variant={block ? 'primary' : 'secondary'} onPress={restrictions.leaveRestrictedSite} />
    );
    return (
        <RestrictionLayout
            illustration={
                <BlockIllustration reason={block?.reason} domain={parsePatternKey(restriction.pattern).domain} />
            }
            metrics={quota ? listMetrics(quota, date) : []}
            details={block && <BlockDetails restriction={block} />}
            primaryButton={block ? backButton : <Button label="Continue" onPress={restrictions.continueToSite} />}
            secondaryButton={block ? renderSecondaryButton(block) : backButton}>
            <AppText variant="overline" color="textSecondary" style={layout.centeredText}>
                {block ? REASON_LABELS[block.reason] : 'Ready when you are'}
            </AppText>
            <SiteHeading pattern={restriction.pattern} isAggregate={quota?.pattern === null} />
            {block ? (
                <BlockEndText url={block.url} />
            ) : (
                <AppText variant="headline" weight="400" style={layout.centeredText}>
                    This site is open again
                </AppText>
            )}
        </RestrictionLayout>
    );
}

const styles = StyleSheet.create({
    heading: { marginBottom: SPACING.xs },
});
