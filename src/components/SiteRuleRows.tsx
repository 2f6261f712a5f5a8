import Hourglass from 'lucide-react-native/icons/hourglass';
import Magnet from 'lucide-react-native/icons/magnet';
import { useState } from 'react';
import { useDistractingDomains, usePreference } from '../hooks/usePreferences';
import { useServices } from '../hooks/useServices';
import type { DomainLimit } from '../types/settings';
import { createDomainSet, findCoveringDomain } from '../utils/domain';
import { formatMinutes } from '../utils/formatting';
import { Row } from './Row';
import { RowGroup } from './RowGroup';
import { LimitDialog } from './settings/LimitDialog';
import { SwitchRow } from './SwitchRow';

function formatLimitSummary(limit: DomainLimit | undefined, domain: string): string {
    if (!limit) {
        return 'No daily limit yet';
    }
    const parts = [
        limit.enabled ? `${formatMinutes(limit.dailyMinutes)} a day` : 'Switched off',
        limit.override && `${formatMinutes(limit.override.dailyMinutes)} today`,
        limit.domain !== domain && `for all of ${limit.domain}`,
        limit.pendingChange && 'changing at midnight',
    ];
    return parts.filter(Boolean).join(', ');
}

/** The limit and the distracting mark that apply to `domain`, which may be those of a parent domain. */
export function SiteRuleRows({ domain }: { domain: string }) {
    const { distractingDomains } = useServices();
    const [isFormOpen, setFormOpen] = useState(false);
    const limits = usePreference('domainLimits');
    const limitDomain = findCoveringDomain(domain, createDomainSet(limits));
    const limit = limits.find(candidate => candidate.domain === limitDomain);
    const markedDomain = findCoveringDomain(domain, useDistractingDomains());
    const isParentMarked = markedDomain !== undefined && markedDomain !== domain;
    return (
        <>
            <RowGroup>
                <Row
                    icon={Hourglass}
                    title={limit ? 'Daily limit' : 'Limit this site'}
                    description={formatLimitSummary(limit, domain)}
                    onPress={() => setFormOpen(true)}
                />
                <SwitchRow
                    icon={Magnet}
                    title="Distracting"
                    description={isParentMarked ? `For all of ${markedDomain}` : 'Counts against focus in work hours'}
                    isOn={markedDomain !== undefined}
                    onChange={isOn => distractingDomains.setDistracting(markedDomain ?? domain, isOn)}
                />
            </RowGroup>
            {isFormOpen && (
                <LimitDialog limit={limit} initialDomain={limitDomain ?? domain} onClose={() => setFormOpen(false)} />
            )}
        </>
    );
}
