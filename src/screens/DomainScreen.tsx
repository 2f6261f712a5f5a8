import { useState } from 'react';
import { View } from 'react-native';
import { MetricTiles } from '../components/MetricTiles';
import { OptionChips } from '../components/OptionChips';
import { DomainChartCard } from '../components/reports/DomainChartCard';
import { HistoryLoadCard } from '../components/reports/HistoryLoadCard';
import { ScreenFrame } from '../components/ScreenFrame';
import { ScrollContent } from '../components/ScrollContent';
import { Section } from '../components/Section';
import { SiteRuleRows } from '../components/SiteRuleRows';
import { RANGE_DAY_COUNTS, RANGE_OPTIONS } from '../constants/reports';
import { usePreference } from '../hooks/usePreferences';
import { useDomainReport } from '../hooks/useReports';
import { useToday } from '../hooks/useRuntime';
import { layout } from '../theme/layout';
import type { DomainReport } from '../tracking/reports/domainReport';
import type { ScreenProps } from '../types/navigation';
import { listDates } from '../utils/dates';
import { formatCompactDuration, formatCount, formatShare } from '../utils/formatting';

function getMetrics({ seconds, dailySeconds }: DomainReport, limitMinutes: number | undefined) {
    return [
        { label: 'Total', value: formatCompactDuration(seconds) },
        { label: 'Average', value: formatCompactDuration(seconds / dailySeconds.length) },
        limitMinutes === undefined
            ? { label: 'Top day', value: formatCompactDuration(Math.max(...dailySeconds)) }
            : {
                  label: 'At limit',
                  value: formatCount(dailySeconds.filter(daySeconds => daySeconds >= limitMinutes * 60).length, 'day'),
              },
    ];
}

export function DomainScreen({ route: { params } }: ScreenProps<'Domain'>) {
    const { domain } = params;
    const [range, setRange] = useState(params.range ?? 'week');
    const dates = listDates(useToday().date, RANGE_DAY_COUNTS[range]);
    const { report, loadStatus } = useDomainReport(domain, range);
    const limitMinutes = usePreference('domainLimits').find(
        limit => limit.enabled && limit.domain === domain,
    )?.dailyMinutes;

    return (
        <ScreenFrame
            title={domain}
            subtitle={
                report ? `${formatShare(report.seconds, report.allDomainsSeconds)} of your browsing` : 'Time by day'
            }>
            <ScrollContent>
                <View style={layout.tightStack}>
                    <OptionChips options={RANGE_OPTIONS} value={range} onChange={setRange} />
                    {report ? (
                        <>
                            <DomainChartCard
                                dates={dates}
                                dailySeconds={report.dailySeconds}
                                limitMinutes={limitMinutes}
                            />
                            <MetricTiles metrics={getMetrics(report, limitMinutes)} />
                        </>
                    ) : (
                        <HistoryLoadCard {...loadStatus} />
                    )}
                </View>
                <Section title="Manage">
                    <SiteRuleRows domain={domain} />
                </Section>
            </ScrollContent>
        </ScreenFrame>
    );
}
