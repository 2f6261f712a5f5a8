import Briefcase from 'lucide-react-native/icons/briefcase';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Timer from 'lucide-react-native/icons/timer';
import { formatLimits, formatSessionLimit, formatWorkHours } from '../../utils/settingsText';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { PreferenceRow } from './PreferenceRow';
import { StrictModeSwitch } from './StrictModeSwitch';

export function TimeSection() {
    return (
        <Section title="Time" isFirst>
            <RowGroup>
                <PreferenceRow
                    icon={Timer}
                    title="Session limit"
                    route="SessionLimit"
                    names={['sessionLimit']}
                    formatValue={formatSessionLimit}
                />
                <PreferenceRow
                    icon={Hourglass}
                    title="Domain limits"
                    route="DomainLimits"
                    names={['domainLimits', 'aggregateLimit']}
                    formatValue={formatLimits}
                />
                <PreferenceRow
                    icon={Briefcase}
                    title="Work hours"
                    route="WorkHours"
                    names={['workHours']}
                    formatValue={formatWorkHours}
                />
                <StrictModeSwitch />
            </RowGroup>
        </Section>
    );
}
