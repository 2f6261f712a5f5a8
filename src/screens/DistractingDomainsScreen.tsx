import Magnet from 'lucide-react-native/icons/magnet';
import X from 'lucide-react-native/icons/x';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { GroupedList } from '../components/GroupedList';
import { IconButton } from '../components/IconButton';
import { Row } from '../components/Row';
import { RowGroup } from '../components/RowGroup';
import { RowWithActions } from '../components/RowWithActions';
import { Section } from '../components/Section';
import { DomainField } from '../components/settings/DomainField';
import { EditorFrame } from '../components/settings/EditorFrame';
import { SiteChips } from '../components/settings/SiteChips';
import { POPULAR_SITES } from '../constants/sites';
import { useDomainField } from '../hooks/useDomainField';
import { useDistractingDomains, useIsPreferenceLoaded } from '../hooks/usePreferences';
import { useWeekRanking } from '../hooks/useReports';
import { useServices } from '../hooks/useServices';
import { listUncoveredDomains } from '../tracking/reports/limitSuggestions';
import { getPatternKey } from '../utils/sitePattern';

const MAX_MOST_USED_COUNT = 5;

function AddDomainForm() {
    const { rules } = useServices();
    const { fieldProps, setError } = useDomainField('');

    function addDomain() {
        const error = rules.addPattern('distractingDomains', fieldProps.value);
        if (error) {
            setError(error);
        } else {
            fieldProps.onChangeText('');
        }
    }

    return (
        <Card>
            <DomainField
                {...fieldProps}
                onSubmitEditing={addDomain}
                action={<Button label="Add" onPress={addDomain} />}
            />
        </Card>
    );
}

function Suggestions({ markedDomains }: { markedDomains: ReadonlySet<string> }) {
    const { rules } = useServices();
    const mostUsedSites = listUncoveredDomains(useWeekRanking(), markedDomains).slice(0, MAX_MOST_USED_COUNT);
    const mostUsedDomains = new Set(mostUsedSites.map(getPatternKey));
    const popularSites = POPULAR_SITES.filter(
        ({ domain }) => !markedDomains.has(domain) && !mostUsedDomains.has(domain),
    );
    const markDomain = (domain: string) => rules.setPatternListed('distractingDomains', domain, true);
    return (
        <>
            <SiteChips title="Your most used" sites={mostUsedSites} onAdd={markDomain} />
            <SiteChips title="Popular" sites={popularSites} onAdd={markDomain} />
        </>
    );
}

export function DistractingDomainsScreen() {
    const { rules } = useServices();
    const domains = useDistractingDomains();

    function renderRow(domain: string) {
        return (
            <RowWithActions host={domain} title={domain}>
                <IconButton
                    icon={X}
                    label={`Remove ${domain}`}
                    variant="subtle"
                    onPress={() => rules.setPatternListed('distractingDomains', domain, false)}
                />
            </RowWithActions>
        );
    }

    const header = (
        <>
            <AddDomainForm />
            <Section title="Marked as distracting">
                {domains.size === 0 && (
                    <RowGroup>
                        <Row icon={Magnet} title="No sites yet" description="Type one above, or tap a suggestion" />
                    </RowGroup>
                )}
            </Section>
        </>
    );

    return (
        <EditorFrame
            isLoaded={useIsPreferenceLoaded('distractingDomains')}
            title="Distracting domains"
            subtitle="They count against your focus">
            <GroupedList
                items={[...domains].reverse()}
                getKey={domain => domain}
                renderRow={renderRow}
                header={header}
                footer={<Suggestions markedDomains={domains} />}
            />
        </EditorFrame>
    );
}
