import Hourglass from 'lucide-react-native/icons/hourglass';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { GroupedList } from '../components/GroupedList';
import { IconBox } from '../components/IconBox';
import { IconButton } from '../components/IconButton';
import { AllowlistSection } from '../components/limits/AllowlistSection';
import { LimitDialog } from '../components/limits/LimitDialog';
import { LimitRow } from '../components/limits/LimitRow';
import { UnreadRuleRow } from '../components/limits/UnreadRuleRow';
import { PromptCard } from '../components/PromptCard';
import { RowGroup } from '../components/RowGroup';
import { Section } from '../components/Section';
import { EditorFrame } from '../components/settings/EditorFrame';
import { SiteChips } from '../components/settings/SiteChips';
import { SuggestedLimits } from '../components/settings/SuggestedLimits';
import { POPULAR_SITES } from '../constants/sites';
import { useArePreferencesLoaded } from '../hooks/useLoadState';
import { usePreference, useSetting } from '../hooks/usePreferences';
import { useQuotas } from '../hooks/useRuntime';
import { useServices } from '../hooks/useServices';
import type { ScreenProps } from '../types/navigation';
import type { Quota } from '../types/usage';
import { AGGREGATE_LIMIT_NAME } from '../utils/limitText';
import { getPatternKey } from '../utils/sitePattern';

/** The limit with `limitId`, or else a new one. */
interface FormTarget {
    limitId?: string;
    initialPattern?: string;
}

export function DomainLimitsScreen({ navigation, route }: ScreenProps<'DomainLimits'>) {
    const blockingLimitId = route.params?.blockingLimitId;
    const { restrictions } = useServices();
    const limits = usePreference('domainLimits');
    const allowlist = usePreference('allowlist');
    const quotas = useQuotas();
    const isLimitListLoaded = useArePreferencesLoaded('domainLimits');
    const isPendingListLoaded = useArePreferencesLoaded('pendingChanges');
    const isAggregateLoaded = useArePreferencesLoaded('aggregateLimit');
    const isStrictModeEnabled = useSetting('isStrictModeEnabled');
    const [formTarget, setFormTarget] = useState<FormTarget | null>(
        blockingLimitId ? { limitId: blockingLimitId } : null,
    );

    const aggregateQuota = isAggregateLoaded ? quotas.at(-1) : undefined;
    const listedPatterns = new Set([...limits, ...allowlist].map(getPatternKey));
    const isEditingBlockingLimit = blockingLimitId !== undefined && formTarget?.limitId === blockingLimitId;
    const openBlankForm = () => setFormTarget({});

    function returnToPage() {
        restrictions.continueToSite();
        navigation.goBack();
    }

    function renderRow(quota: Quota) {
        return <LimitRow quota={quota} onPress={() => setFormTarget({ limitId: quota.limit.id })} />;
    }

    const header = (
        <>
            <RowGroup>
                {aggregateQuota ? renderRow(aggregateQuota) : <UnreadRuleRow title={AGGREGATE_LIMIT_NAME} />}
            </RowGroup>
            <Section title="Sites">
                {limits.length === 0 && (
                    <PromptCard
                        illustration={<IconBox icon={Hourglass} size={40} color="accent" />}
                        title={aggregateQuota?.limit.enabled ? 'No site has its own limit' : 'No limits yet'}
                        message="Give a site, or just its feed, its minutes for the day. When they’re used up, it closes until midnight."
                        button={{ label: 'Limit a site', onPress: openBlankForm }}
                    />
                )}
            </Section>
        </>
    );
    const footer = (
        <>
            <AllowlistSection />
            <SuggestedLimits limitedDomains={listedPatterns} />
            <SiteChips
                title="Popular"
                sites={POPULAR_SITES.filter(({ domain }) => !listedPatterns.has(domain))}
                onAdd={initialPattern => setFormTarget({ initialPattern })}
            />
        </>
    );

    return (
        <EditorFrame
            isLoaded={isLimitListLoaded && isPendingListLoaded}
            title="Domain limits"
            subtitle={isStrictModeEnabled ? 'Strict mode is on' : 'Reset every day at midnight'}
            action={<IconButton icon={Plus} label="Add a limit" variant="primary" onPress={openBlankForm} />}>
            <GroupedList
                items={quotas.slice(0, -1)}
                getKey={quota => quota.limit.id}
                renderRow={renderRow}
                header={header}
                footer={footer}
            />
            {formTarget && (
                <LimitDialog
                    limit={quotas.find(({ limit }) => limit.id === formTarget.limitId)?.limit}
                    initialPattern={formTarget.initialPattern}
                    isTodayOnlyPreselected={isEditingBlockingLimit}
                    onSaved={isEditingBlockingLimit ? returnToPage : undefined}
                    onClose={() => setFormTarget(null)}
                />
            )}
        </EditorFrame>
    );
}
