import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { AppText } from '../components/AppText';
import { RestrictionLayout } from '../components/browser/RestrictionLayout';
import { Button } from '../components/Button';
import { Icon } from '../components/Icon';
import { Ring } from '../components/Ring';
import { ScreenBackground } from '../components/ScreenBackground';
import { SECOND_MS } from '../constants/time';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useRestrictionRoute } from '../hooks/useRestrictionRoute';
import { useQuotas, useToday } from '../hooks/useRuntime';
import { useServices } from '../hooks/useServices';
import { layout } from '../theme/layout';
import type { ScreenProps } from '../types/navigation';
import type { Quota } from '../types/usage';
import { formatDuration } from '../utils/formatting';

const COUNTDOWN_REFRESH_MS = 10 * SECOND_MS;
const MAX_DISPLAY_DOMAIN_LENGTH = 16;

function getMetrics(quota: Quota | undefined) {
    if (!quota?.limit.enabled) {
        return [];
    }
    return [
        {
            label: quota.limit.override ? 'Today’s limit' : 'Daily limit',
            value: formatDuration(quota.allowedMs / SECOND_MS, Math.floor),
        },
        { label: 'Used today', value: formatDuration(quota.usedMs / SECOND_MS, Math.floor) },
    ];
}

function MidnightCountdown() {
    const remainingMs = useToday().end - useCurrentTime(COUNTDOWN_REFRESH_MS);
    return (
        <AppText variant="caption" color="textSecondary" style={layout.centeredText}>
            in {formatDuration(remainingMs / SECOND_MS, Math.ceil)}
        </AppText>
    );
}

export function BlockedScreen({ navigation }: ScreenProps<'Blocked'>) {
    const { restrictions } = useServices();
    const restriction = useRestrictionRoute();
    const quotas = useQuotas();
    if (!restriction) {
        return <ScreenBackground />;
    }

    const domain = restriction.pattern;
    const isBlocked = restriction.kind === 'blocked';
    const color = isBlocked ? 'danger' : 'success';
    const backButton = (
        <Button
            label="Go back"
            variant={isBlocked ? 'primary' : 'secondary'}
            onPress={restrictions.leaveRestrictedSite}
        />
    );
    const editButton = (
        <Button
            label="Edit limit"
            variant="secondary"
            onPress={() =>
                navigation.navigate(
                    'DomainLimits',
                    isBlocked && restriction.limitId ? { blockingLimitId: restriction.limitId } : undefined,
                )
            }
        />
    );
    return (
        <RestrictionLayout
            illustration={
                <Ring size={132} strokeWidth={8} arcs={[{ start: 0, end: 1, color }]}>
                    <Icon icon={isBlocked ? Hourglass : Check} size={44} color={color} />
                </Ring>
            }
            metrics={getMetrics(quotas.find(quota => quota.pattern === domain))}
            primaryButton={isBlocked ? backButton : <Button label="Continue" onPress={restrictions.continueToSite} />}
            secondaryButton={isBlocked ? editButton : backButton}>
            <AppText variant="overline" color="textSecondary" style={layout.centeredText}>
                {isBlocked ? 'That’s all for today' : 'Ready when you are'}
            </AppText>
            <AppText
                role="heading"
                variant={domain.length > MAX_DISPLAY_DOMAIN_LENGTH ? 'title' : 'display'}
                style={layout.centeredText}>
                {domain}
            </AppText>
            <AppText variant="headline" weight="400" style={layout.centeredText}>
                {isBlocked ? 'Available again at 00:00' : 'This site is open again'}
            </AppText>
            {isBlocked && <MidnightCountdown />}
        </RestrictionLayout>
    );
}
