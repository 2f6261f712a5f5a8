import Headphones from 'lucide-react-native/icons/headphones';
import { useState } from 'react';
import { View } from 'react-native';
import { MetricTiles } from '../components/MetricTiles';
import { OptionChips } from '../components/OptionChips';
import { DomainChartCard } from '../components/reports/DomainChartCard';
import { HistoryLoadCard } from '../components/reports/HistoryLoadCard';
import { getScrollMetrics } from '../components/reports/reportText';
import { Row } from '../components/Row';
import { RowGroup } from '../components/RowGroup';
import { ScreenFrame } from '../components/ScreenFrame';
import { ScrollContent } from '../components/ScrollContent';
import { Section } from '../components/Section';
import { StorageNotice } from '../components/settings/StorageNotice';
import { SiteRuleRows } from '../components/SiteRuleRows';
import { RANGE_OPTIONS } from '../constants/reports';
import { useArePreferencesLoaded } from '../hooks/useLoadState';
import { useDomainReport } from '../hooks/useReports';
import { layout } from '../theme/layout';
import type { DomainReport } from '../tracking/reports/domainReport';
import type { ScreenProps } from '../types/navigation';
import { formatCompactDuration, formatCount, formatDuration, formatShare } from '../utils/formatting';
import { formatPatternName } from '../utils/sitePattern';
import { getUnicodeDomain } from '../utils/url';

function getTimeMetrics({ seconds, averageSeconds, dailySeconds, atLimitDayCount }: DomainReport) {
    return [
        { label: 'Total', value: formatCompactDuration(seconds) },
        { label: 'Average', value: formatCompactDuration(averageSeconds) },
        atLimitDayCount === null
            ? { label: 'Top day', value: formatCompactDuration(Math.max(...dailySeconds)) }
            : { label: 'At limit', value: formatCount(atLimitDayCount, 'day') },
    ];
}

function formatSectionUsage({ seconds, atLimitDayCount }: DomainReport['sections'][number]): string {
    const limitText = atLimitDayCount === null ? '' : ` · At its limit ${formatCount(atLimitDayCount, 'day')}`;
    return formatDuration(seconds) + limitText;
}

export function DomainScreen({ route: { params } }: ScreenProps<'Domain'>) {
    const { domain } = params;
    const [range, setRange] = useState(params.range ?? 'week');
    const { report, loadStatus } = useDomainReport(domain, range);
    const areLimitsLoaded = useArePreferencesLoaded('domainLimits');

    return (
        <ScreenFrame
            title={getUnicodeDomain(domain)}
            subtitle={
                report ? `${formatShare(report.seconds, report.allDomainsSeconds)} of your browsing` : 'Time by day'
            }>
            <ScrollContent>
                <View style={layout.tightStack}>
                    <OptionChips options={RANGE_OPTIONS} value={range} onChange={setRange} />
                    {report ? (
                        <>
                            <DomainChartCard report={report} colorIndex={report.colorIndex} />
                            <MetricTiles metrics={getTimeMetrics(report)} />
                            <MetricTiles metrics={getScrollMetrics(report)} />
                        </>
                    ) : (
                        <HistoryLoadCard {...loadStatus} />
                    )}
                    {report && report.concurrentSeconds > 0 && (
                        <RowGroup>
                            <Row
                                icon={Headphones}
                                title={`${formatDuration(report.concurrentSeconds)} playing behind other pages`}
                                description="Counts toward limits, but not in the totals"
                            />
                        </RowGroup>
                    )}
                </View>
                {report && report.sections.length > 0 && (
                    <Section title="Sections">
                        <RowGroup>
                            {report.sections.map(section => (
                                <Row
                                    key={section.pathPrefix}
                                    host={domain}
                                    title={formatPatternName(domain + section.pathPrefix)}
                                    description={formatSectionUsage(section)}
                                />
                            ))}
                        </RowGroup>
                    </Section>
                )}
                <Section title="Manage">
                    {areLimitsLoaded ? <SiteRuleRows domain={domain} /> : <StorageNotice />}
                </Section>
            </ScrollContent>
        </ScreenFrame>
    );
}
