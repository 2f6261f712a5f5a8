import Magnet from 'lucide-react-native/icons/magnet';
import { useState } from 'react';
import { View } from 'react-native';
import { GroupedList } from '../components/GroupedList';
import { IconBox } from '../components/IconBox';
import { MetricTiles } from '../components/MetricTiles';
import { OptionChips } from '../components/OptionChips';
import { PromptCard } from '../components/PromptCard';
import { HistoryLoadCard } from '../components/reports/HistoryLoadCard';
import { NoUsageCard } from '../components/reports/NoUsageCard';
import { RangeChartCard } from '../components/reports/RangeChartCard';
import { RankedDomainRow } from '../components/reports/RankedDomainRow';
import { ScreenFrame } from '../components/ScreenFrame';
import { Section } from '../components/Section';
import { RANGE_DAY_COUNTS, RANGE_OPTIONS } from '../constants/reports';
import { useRangeReport } from '../hooks/useReports';
import { useToday } from '../hooks/useRuntime';
import { layout } from '../theme/layout';
import type { DomainUsage } from '../tracking/reports/domainRanking';
import { getFocusRatio, getWorkSeconds, type UsageSummary } from '../tracking/reports/summary';
import type { ReportRange, ScreenProps } from '../types/navigation';
import { listDates } from '../utils/dates';
import { formatCompactDuration, formatDateRange, formatDuration, formatRatio, formatShare } from '../utils/formatting';

function getFocusMetrics(summary: UsageSummary) {
    return [
        { label: 'Focus', value: formatRatio(getFocusRatio(summary)) },
        { label: 'Distracted', value: formatCompactDuration(summary.distractionSeconds) },
    ];
}

export function HistoryScreen({ navigation }: ScreenProps<'History'>) {
    const [range, setRange] = useState<ReportRange>('week');
    const [isDistractingOnly, setDistractingOnly] = useState(false);
    const [isCumulative, setCumulative] = useState(true);
    const { date } = useToday();
    const dayCount = RANGE_DAY_COUNTS[range];
    const { report, loadStatus } = useRangeReport(range, isDistractingOnly);
    const dates = report?.period.dates ?? listDates(date, dayCount);
    const domains = report?.domains ?? [];

    function renderOverview() {
        if (!report) {
            return <HistoryLoadCard {...loadStatus} />;
        }
        if (domains.length > 0) {
            const hasFocusMetrics = !isDistractingOnly && getWorkSeconds(report.summary) > 0;
            return (
                <>
                    <RangeChartCard
                        title={isDistractingOnly ? 'Distracting' : 'Total'}
                        dayCount={dayCount}
                        report={report}
                        isCumulative={isCumulative}
                        onModeChange={setCumulative}
                    />
                    {hasFocusMetrics && <MetricTiles metrics={getFocusMetrics(report.summary)} />}
                </>
            );
        }
        if (isDistractingOnly) {
            return (
                <PromptCard
                    illustration={<IconBox icon={Magnet} size={40} color="accent" />}
                    title="No time on distracting sites"
                    message="Sites that you mark as distracting are ranked here."
                    button={{ label: 'Choose sites', onPress: () => navigation.navigate('DistractingDomains') }}
                />
            );
        }
        return (
            <NoUsageCard
                title="Nothing in this range"
                message="Awhile keeps six months of your browsing time, site by site."
            />
        );
    }

    function renderRow(usage: DomainUsage, rank: number) {
        const workSeconds = getWorkSeconds(usage);
        return (
            <RankedDomainRow
                usage={usage}
                rank={rank}
                report={report}
                share={formatShare(usage.seconds, report?.summary.seconds ?? 0)}
                note={isDistractingOnly && workSeconds > 0 ? `${formatDuration(workSeconds)} in work hours` : undefined}
                onPress={() => navigation.navigate('Domain', { domain: usage.domain, range })}
            />
        );
    }

    const header = (
        <>
            <View style={layout.tightStack}>
                <OptionChips options={RANGE_OPTIONS} value={range} onChange={setRange} />
                {renderOverview()}
            </View>
            {(domains.length > 0 || isDistractingOnly) && (
                <Section
                    title={isDistractingOnly ? 'Distracting sites' : 'Sites'}
                    action={{
                        label: isDistractingOnly ? 'Show all' : 'Distracting only',
                        onPress: () => setDistractingOnly(!isDistractingOnly),
                    }}
                />
            )}
        </>
    );

    return (
        <ScreenFrame title="History" subtitle={formatDateRange(dates)}>
            <GroupedList items={domains} getKey={usage => usage.domain} renderRow={renderRow} header={header} />
        </ScreenFrame>
    );
}
