import Magnet from 'lucide-react-native/icons/magnet';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { GroupedList } from '../components/GroupedList';
import { DomainField } from '../components/limits/DomainField';
import { PatternRow } from '../components/limits/PatternRow';
import { useDistractingMark } from '../components/limits/useDistractingMark';
import { Row } from '../components/Row';
import { RowGroup } from '../components/RowGroup';
import { Section } from '../components/Section';
import { EditorFrame } from '../components/settings/EditorFrame';
import { SiteChips } from '../components/settings/SiteChips';
import { POPULAR_SITES } from '../constants/sites';
import { useDomainField } from '../hooks/useDomainField';
import { useArePreferencesLoaded } from '../hooks/useLoadState';
import { useDistractingDomains } from '../hooks/usePreferences';
import { useWeekRanking } from '../hooks/useReports';
import { useRuntimeState, useSiteRules } from '../hooks/useRuntime';
import { useServices } from '../hooks/useServices';
import { useEffectiveTimeText } from '../hooks/useStrictMode';
import { layout } from '../theme/layout';
import { isUnrecordedSection } from '../tracking/patternValidation';
import { listUncoveredDomains } from '../tracking/reports/limitSuggestions';
import { isStrictModeInForce } from '../tracking/strictMode';
import { NEW_SECTION_NOTE, SUBDOMAIN_NOTE } from '../utils/limitText';
import { parsePatternInput } from '../utils/patternInput';
import { listSectionOptions } from '../utils/sectionOptions';
import { getPatternKey } from '../utils/sitePattern';

const MAX_MOST_USED_COUNT = 5;

function AddDomainForm() {
    const { rules } = useServices();
    const { fieldProps, setError } = useDomainField('');
    const siteRules = useSiteRules();
    const isStrict = useRuntimeState(isStrictModeInForce);
    const effectiveTimeText = useEffectiveTimeText();
    const { pattern } = parsePatternInput(fieldProps.value);

    function addDomain() {
        const error = rules.addPattern('distractingDomains', fieldProps.value);
        if (error) {
            setError(error);
        } else {
            fieldProps.onChangeText('');
        }
    }

    return (
        <Card style={layout.tightStack}>
            <DomainField
                {...fieldProps}
                options={listSectionOptions(pattern)}
                onSubmitEditing={addDomain}
                action={<Button label="Add" onPress={addDomain} />}
            />
            <AppText variant="caption" color="textSecondary">
                {isUnrecordedSection(pattern, siteRules) ? NEW_SECTION_NOTE : SUBDOMAIN_NOTE}
            </AppText>
            {isStrict && (
                <AppText variant="caption" color="warningText">
                    Strict mode is on: adding a site applies now, and removing one starts {effectiveTimeText}.
                </AppText>
            )}
        </Card>
    );
}

function Suggestions({ markedDomains }: { markedDomains: ReadonlySet<string> }) {
    const { markPattern, confirmationDialog } = useDistractingMark();
    const mostUsedSites = listUncoveredDomains(useWeekRanking(), markedDomains).slice(0, MAX_MOST_USED_COUNT);
    const mostUsedDomains = new Set(mostUsedSites.map(getPatternKey));
    const popularSites = POPULAR_SITES.filter(
        ({ domain }) => !markedDomains.has(domain) && !mostUsedDomains.has(domain),
    );
    return (
        <>
            <SiteChips title="Your most used" sites={mostUsedSites} onAdd={markPattern} />
            <SiteChips title="Popular" sites={popularSites} onAdd={markPattern} />
            {confirmationDialog}
        </>
    );
}

export function DistractingDomainsScreen() {
    const { rules } = useServices();
    const domains = useDistractingDomains();
    const isListLoaded = useArePreferencesLoaded('distractingDomains');
    const isPendingListLoaded = useArePreferencesLoaded('pendingChanges');

    function renderRow(pattern: string) {
        const unmarkPattern = () => rules.setPatternListed('distractingDomains', pattern, false);
        return <PatternRow listName="distractingDomains" pattern={pattern} onRemove={unmarkPattern} />;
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
            isLoaded={isListLoaded && isPendingListLoaded}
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
