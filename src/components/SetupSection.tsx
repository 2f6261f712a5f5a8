import Hourglass from 'lucide-react-native/icons/hourglass';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useArePreferencesLoaded } from '../hooks/useLoadState';
import { usePreference } from '../hooks/usePreferences';
import { Row } from './Row';
import { RowGroup } from './RowGroup';
import { Section } from './Section';
import { SetWorkHoursRow } from './SetWorkHoursRow';

function LimitSiteRow() {
    const navigation = useAppNavigation();
    return (
        <Row
            icon={Hourglass}
            title="Limit a site"
            description="Choose its minutes for the day"
            onPress={() => navigation.navigate('DomainLimits')}
        />
    );
}

/** The setup steps that are still open. */
export function SetupSection() {
    const hasWorkHours = usePreference('workHours').enabled;
    const hasAggregateLimit = usePreference('aggregateLimit').enabled;
    const hasLimits = usePreference('domainLimits').length > 0 || hasAggregateLimit;
    const isLoaded = useArePreferencesLoaded('workHours', 'domainLimits', 'aggregateLimit');
    if (!isLoaded || (hasWorkHours && hasLimits)) {
        return null;
    }
    return (
        <Section title="Get set up">
            <RowGroup>
                {!hasWorkHours && <SetWorkHoursRow />}
                {!hasLimits && <LimitSiteRow />}
            </RowGroup>
        </Section>
    );
}
