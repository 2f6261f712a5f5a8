import Hourglass from 'lucide-react-native/icons/hourglass';
import Magnet from 'lucide-react-native/icons/magnet';
import { useState } from 'react';
import { usePendingChange, usePreference } from '../hooks/usePreferences';
import { useSiteRules } from '../hooks/useRuntime';
import { useServices } from '../hooks/useServices';
import type { DomainLimit } from '../types/rules';
import { formatMinutes } from '../utils/formatting';
import { getPatternKey } from '../utils/sitePattern';
import { Row } from './Row';
import { RowGroup } from './RowGroup';
import { LimitDialog } from './settings/LimitDialog';
import { SwitchRow } from './SwitchRow';

function formatLimitSummary(limit: DomainLimit | undefined, domain: string, isChanging: boolean): string {
    if (!limit) {
        return 'No daily limit yet';
    }
    const parts = [
        limit.enabled ? `${formatMinutes(limit.dailyMinutes)} a day` : 'Switched off',
        limit.override && `${formatMinutes(limit.override.dailyMinutes)} today`,
        limit.domain !== domain && `for all of ${limit.domain}`,
        isChanging && 'changing at midnight',
    ];
    return parts.filter(Boolean).join(', ');
}

/** The limit and the distracting mark that apply to `domain`, which may be those of a parent domain. */
export function SiteRuleRows({ domain, url }: { domain: string; url?: string }) {
    const { rules } = useServices();
    const [isFormOpen, setFormOpen] = useState(false);
    const limits = usePreference('domainLimits');
    const siteRules = useSiteRules();
    const match = siteRules.matchUrl(url ?? null) ?? siteRules.matchSite({ domain });
    const limit = limits[match.limitIndexes[0] ?? -1];
    const pendingChange = usePendingChange({ rule: 'domainLimits', id: limit?.id });
    const markedDomain = match.markedPattern ?? undefined;
    const isParentMarked = markedDomain !== undefined && markedDomain !== domain;
    return (
        <>
            <RowGroup>
                <Row
                    icon={Hourglass}
                    title={limit ? 'Daily limit' : 'Limit this site'}
                    description={formatLimitSummary(limit, domain, pendingChange !== undefined)}
                    onPress={() => setFormOpen(true)}
                />
                <SwitchRow
                    icon={Magnet}
                    title="Distracting"
                    description={isParentMarked ? `For all of ${markedDomain}` : 'Counts against focus in work hours'}
                    isOn={markedDomain !== undefined}
                    onChange={isOn => rules.setPatternListed('distractingDomains', markedDomain ?? domain, isOn)}
                />
            </RowGroup>
            {isFormOpen && (
                <LimitDialog
                    limit={limit}
                    initialDomain={limit ? getPatternKey(limit) : domain}
                    onClose={() => setFormOpen(false)}
                />
            )}
        </>
    );
}
