import { useWeekRanking } from '../../hooks/useReports';
import { useServices } from '../../hooks/useServices';
import { listUncoveredDomains, suggestLimits } from '../../tracking/reports/limitSuggestions';
import { formatDuration, formatMinutes } from '../../utils/formatting';
import { formatPatternName } from '../../utils/sitePattern';
import { Chip } from '../Chip';
import { useStrictConfirmation } from '../limits/useStrictConfirmation';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';

const MAX_SUGGESTION_COUNT = 3;

export function SuggestedLimits({ limitedDomains }: { limitedDomains: ReadonlySet<string> }) {
    const { limits, snackbar } = useServices();
    const { confirmIfStrict, confirmationDialog } = useStrictConfirmation();
    const suggestions = suggestLimits(listUncoveredDomains(useWeekRanking(), limitedDomains));
    if (suggestions.length === 0) {
        return null;
    }

    function addLimit(domain: string, dailyMinutes: number) {
        confirmIfStrict({
            title: `Limit ${formatPatternName(domain)} to ${formatMinutes(dailyMinutes)}?`,
            confirmLabel: 'Add limit',
            onConfirm() {
                const error = limits.addLimit(domain, dailyMinutes, { loadedHost: domain });
                snackbar.showMessage(error?.message ?? 'Limit added');
            },
        });
    }

    return (
        <Section title="From your last 7 days">
            <RowGroup>
                {suggestions.slice(0, MAX_SUGGESTION_COUNT).map(({ domain, dailySeconds, dailyMinutes }) => (
                    <Row
                        key={domain}
                        host={domain}
                        title={formatPatternName(domain)}
                        description={`${formatDuration(dailySeconds)} a day`}
                        badge={
                            <Chip
                                label={`Limit to ${formatMinutes(dailyMinutes)}`}
                                accessibilityLabel={`Limit ${formatPatternName(domain)} to ${formatMinutes(dailyMinutes)}`}
                                onPress={() => addLimit(domain, dailyMinutes)}
                            />
                        }
                    />
                ))}
            </RowGroup>
            {confirmationDialog}
        </Section>
    );
}
