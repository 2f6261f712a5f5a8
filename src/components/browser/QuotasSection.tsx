import Layers from 'lucide-react-native/icons/layers';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useArePreferencesLoaded, useIsTodayUnread } from '../../hooks/useLoadState';
import { useQuotas, useRuntimeState } from '../../hooks/useRuntime';
import { isQuotaClosed } from '../../tracking/blockWindowStatus';
import type { Quota } from '../../types/usage';
import { formatQuotaStatus } from '../../utils/formatting';
import { AGGREGATE_LIMIT_NAME } from '../../utils/limitText';
import { formatPatternName, parsePatternKey } from '../../utils/sitePattern';
import { IconBox } from '../IconBox';
import { QuotaBar } from '../QuotaBar';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { SetupSection } from '../SetupSection';
import { SiteAvatar } from '../SiteAvatar';
import { UsageRow } from '../UsageRow';
import { UnreadSection } from './UnreadSection';

const MAX_QUOTA_COUNT = 12;

function QuotaRow({ quota }: { quota: Quota }) {
    const navigation = useAppNavigation();
    const isClosed = useRuntimeState(state => isQuotaClosed(quota, state));
    const domain = quota.pattern && parsePatternKey(quota.pattern).domain;
    const title = quota.pattern ? formatPatternName(quota.pattern) : AGGREGATE_LIMIT_NAME;
    const status = isClosed && quota.remainingMs > 0 ? 'Closed now' : formatQuotaStatus(quota);
    return (
        <UsageRow
            avatar={domain ? <SiteAvatar host={domain} /> : <IconBox icon={Layers} color="accent" />}
            title={title}
            value={status}
            bar={<QuotaBar quota={quota} />}
            onPress={() => (domain ? navigation.navigate('Domain', { domain }) : navigation.navigate('DomainLimits'))}
        />
    );
}

/** The aggregate quota first, then the most used. */
function compareQuotas(first: Quota, second: Quota): number {
    return Number(second.pattern === null) - Number(first.pattern === null) || second.usedMs - first.usedMs;
}

/** The start page's "Left today". */
export function QuotasSection() {
    const navigation = useAppNavigation();
    const isLoaded = useArePreferencesLoaded('domainLimits', 'aggregateLimit');
    const isTodayUnread = useIsTodayUnread();
    const quotas = useQuotas()
        .filter(quota => quota.limit.enabled)
        .sort(compareQuotas);
    if (!isLoaded) {
        return <UnreadSection title="Left today" subject="your limits" />;
    }
    if (quotas.length === 0) {
        return <SetupSection />;
    }
    if (isTodayUnread) {
        return <UnreadSection title="Left today" subject="the time left" />;
    }
    const label = quotas.length > MAX_QUOTA_COUNT ? `All ${quotas.length} limits` : 'Limits';
    return (
        <Section title="Left today" action={{ label, onPress: () => navigation.navigate('DomainLimits') }}>
            <RowGroup>
                {quotas.slice(0, MAX_QUOTA_COUNT).map(quota => (
                    <QuotaRow key={quota.limit.id} quota={quota} />
                ))}
            </RowGroup>
        </Section>
    );
}
