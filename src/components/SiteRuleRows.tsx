import Hourglass from 'lucide-react-native/icons/hourglass';
import Magnet from 'lucide-react-native/icons/magnet';
import { useDistractingDomains, useDomainLimits } from '../hooks/usePreferences';
import { useServices } from '../hooks/useServices';
import type { DomainLimit } from '../types/settings';
import { createDomainSet, findCoveringDomain } from '../utils/domain';
import { formatMinutes } from '../utils/formatting';
import { Row } from './Row';
import { RowGroup } from './RowGroup';
import { SwitchRow } from './SwitchRow';

interface SiteRuleRowsProps {
    domain: string;
    onEditLimit(limitDomain: string): void;
}

function formatLimitSummary(limit: DomainLimit | undefined, domain: string): string {
    if (!limit) {
        return 'No daily limit yet';
    }
    const summary = limit.enabled ? `${formatMinutes(limit.dailyMinutes)} a day` : 'Switched off';
    return limit.domain === domain ? summary : `${summary}, for all of ${limit.domain}`;
}

/** The limit and the distracting mark that apply to `domain`, which may be those of a parent domain. */
export function SiteRuleRows({ domain, onEditLimit }: SiteRuleRowsProps) {
    const { distractingDomains } = useServices();
    const limits = useDomainLimits();
    const limitDomain = findCoveringDomain(domain, createDomainSet(limits));
    const limit = limits.find(candidate => candidate.domain === limitDomain);
    const markedDomain = findCoveringDomain(domain, useDistractingDomains());
    const isParentMarked = markedDomain !== undefined && markedDomain !== domain;
    return (
        <RowGroup>
            <Row
                icon={Hourglass}
                title={limit ? 'Daily limit' : 'Limit this site'}
                description={formatLimitSummary(limit, domain)}
                onPress={() => onEditLimit(limitDomain ?? domain)}
            />
            <SwitchRow
                icon={Magnet}
                title="Distracting"
                description={isParentMarked ? `For all of ${markedDomain}` : 'Counts against focus in work hours'}
                isOn={markedDomain !== undefined}
                onChange={isOn => distractingDomains.setDistracting(markedDomain ?? domain, isOn)}
            />
        </RowGroup>
    );
}
