import Hourglass from 'lucide-react-native/icons/hourglass';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { GroupedList } from '../components/GroupedList';
import { IconBox } from '../components/IconBox';
import { IconButton } from '../components/IconButton';
import { PromptCard } from '../components/PromptCard';
import { EditorFrame } from '../components/settings/EditorFrame';
import { LimitDialog } from '../components/settings/LimitDialog';
import { LimitRow } from '../components/settings/LimitRow';
import { SiteChips } from '../components/settings/SiteChips';
import { SuggestedLimits } from '../components/settings/SuggestedLimits';
import { POPULAR_SITES } from '../constants/sites';
import { useIsPreferenceLoaded, usePreference, useSetting } from '../hooks/usePreferences';
import { useQuotas } from '../hooks/useRuntime';
import type { ScreenProps } from '../types/navigation';
import { getPatternKey } from '../utils/sitePattern';

export function DomainLimitsScreen({ route }: ScreenProps<'DomainLimits'>) {
    const limits = usePreference('domainLimits');
    const quotas = useQuotas().slice(0, -1);
    const isStrictModeEnabled = useSetting('isStrictModeEnabled');
    // Null while the form is closed, and empty for a blank form.
    const [formDomain, setFormDomain] = useState(
        quotas.find(quota => quota.limit.id === route.params?.blockingLimitId)?.pattern ?? null,
    );
    const limitedDomains = new Set(limits.map(getPatternKey));
    const openBlankForm = () => setFormDomain('');

    const emptyState = (
        <PromptCard
            illustration={<IconBox icon={Hourglass} size={40} color="accent" />}
            title="No limits yet"
            message="Give a site its minutes for the day. When they’re used up, it closes until midnight."
            button={{ label: 'Limit a site', onPress: openBlankForm }}
        />
    );

    return (
        <EditorFrame
            isLoaded={useIsPreferenceLoaded('domainLimits')}
            title="Domain limits"
            subtitle={isStrictModeEnabled ? 'Strict mode is on' : 'Reset every day at midnight'}
            action={<IconButton icon={Plus} label="Add a limit" variant="primary" onPress={openBlankForm} />}>
            <GroupedList
                items={quotas}
                getKey={quota => quota.limit.id}
                renderRow={quota => <LimitRow quota={quota} onPress={() => setFormDomain(quota.pattern)} />}
                header={limits.length === 0 && emptyState}
                footer={
                    <>
                        <SuggestedLimits limitedDomains={limitedDomains} />
                        <SiteChips
                            title="Popular"
                            sites={POPULAR_SITES.filter(({ domain }) => !limitedDomains.has(domain))}
                            onAdd={setFormDomain}
                        />
                    </>
                }
            />
            {formDomain !== null && (
                <LimitDialog
                    limit={limits.find(limit => getPatternKey(limit) === formDomain)}
                    initialDomain={formDomain}
                    onClose={() => setFormDomain(null)}
                />
            )}
        </EditorFrame>
    );
}
