import { useMemo, useState } from 'react';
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
import { useDomainGrouping, useRecentTotals } from '../hooks/useHistory';
import { useDomainLimits } from '../hooks/usePreferences';
import { useHistoryPrefetch } from '../hooks/useReports';
import { layout } from '../theme/layout';
import { getDomainReport, type DomainReport } from '../tracking/reports/domainReport';
import type { ScreenProps } from '../types/navigation';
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
    const { dates, days, ...loadStatus } = useRecentTotals(RANGE_DAY_COUNTS[range]);
    const grouping = useDomainGrouping();
    const report = useMemo(() => days && getDomainReport(days, domain, grouping), [days, domain, grouping]);
    const limitMinutes = useDomainLimits().find(limit => limit.enabled && limit.domain === domain)?.dailyMinutes;
    useHistoryPrefetch();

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
