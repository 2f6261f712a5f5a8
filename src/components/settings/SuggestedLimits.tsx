import { RANGE_DAY_COUNTS } from '../../constants/reports';
import { useWeekRanking } from '../../hooks/useReports';
import { useServices } from '../../hooks/useServices';
import { listUncoveredDomains, suggestLimits } from '../../tracking/reports/limitSuggestions';
import { formatDuration, formatMinutes } from '../../utils/formatting';
import { Chip } from '../Chip';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';

const MAX_SUGGESTION_COUNT = 3;

export function SuggestedLimits({ limitedDomains }: { limitedDomains: ReadonlySet<string> }) {
    const { limits, snackbar } = useServices();
    const suggestions = suggestLimits(listUncoveredDomains(useWeekRanking(), limitedDomains), RANGE_DAY_COUNTS.week);
    if (suggestions.length === 0) {
        return null;
    }

    function addLimit(domain: string, dailyMinutes: number) {
        snackbar.showMessage(limits.addLimit(domain, dailyMinutes)?.message ?? 'Limit added');
    }

    return (
        <Section title="From your last 7 days">
            <RowGroup>
                {suggestions.slice(0, MAX_SUGGESTION_COUNT).map(({ domain, dailySeconds, dailyMinutes }) => (
                    <Row
                        key={domain}
                        host={domain}
                        title={domain}
                        description={`${formatDuration(dailySeconds)} a day`}
                        badge={
                            <Chip
                                label={`Limit to ${formatMinutes(dailyMinutes)}`}
                                accessibilityLabel={`Limit ${domain} to ${formatMinutes(dailyMinutes)}`}
                                onPress={() => addLimit(domain, dailyMinutes)}
                            />
                        }
                    />
                ))}
            </RowGroup>
        </Section>
    );
}
