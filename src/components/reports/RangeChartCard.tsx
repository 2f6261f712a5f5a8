import { sum } from 'd3-array';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { TOP_DOMAIN_COUNT } from '../../constants/reports';
import { useColors } from '../../hooks/useColors';
import { getRankColor } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { accumulateSeries, type RangeReport } from '../../tracking/reports/rangeReport';
import { formatAxisDate, formatCount, formatDuration, formatFullDate } from '../../utils/formatting';
import { Card } from '../Card';
import { StackedAreaChart } from '../charts/StackedAreaChart';
import { SegmentedControl } from '../SegmentedControl';
import { CardHeading } from './CardHeading';
import { ChangeBadge } from './ChangeBadge';
import { ChartHeadline } from './ChartHeadline';
import { LegendLabel } from './LegendLabel';

interface RangeChartCardProps {
    title: string;
    dates: string[];
    report: RangeReport;
}

const MODE_OPTIONS = [
    { value: true, label: 'Cumulative' },
    { value: false, label: 'Per day' },
];

export function RangeChartCard({ title, dates, report }: RangeChartCardProps) {
    const colors = useColors();
    const otherCount = report.domains.length - TOP_DOMAIN_COUNT;
    const [isCumulative, setCumulative] = useState(true);
    const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
    const series = useMemo(
        () => (isCumulative ? report.series.map(accumulateSeries) : report.series),
        [report, isCumulative],
    );
    const averageText = `${formatDuration(report.summary.seconds / dates.length)} a day`;

    function getHeadline() {
        const date = selectedIndex !== null && dates[selectedIndex];
        if (!date) {
            return { seconds: report.summary.seconds, caption: averageText };
        }
        const seconds = sum(series, ({ values }) => values[selectedIndex] ?? 0);
        return { seconds, caption: isCumulative ? `In total by ${formatAxisDate(date)}` : formatFullDate(date) };
    }

    const seriesTexts = report.series.map(
        ({ domain, values }) => `${domain ?? 'Other'} ${formatDuration(sum(values, value => value))}`,
    );

    return (
        <Card style={layout.stack}>
            <View>
                <CardHeading
                    title={title}
                    badge={<ChangeBadge percentChange={report.percentChange} baseline={`prior ${dates.length} days`} />}
                />
                <ChartHeadline {...getHeadline()} />
            </View>
            <StackedAreaChart
                summary={`Time over ${dates.length} days, ${averageText}. ${seriesTexts.join(', ')}.`}
                dates={dates}
                series={series}
                selectedIndex={selectedIndex}
                onSelect={setSelectedIndex}
            />
            {otherCount > 0 && (
                <LegendLabel
                    label={`Other · ${formatCount(otherCount, 'site')}`}
                    color={getRankColor(colors.series, TOP_DOMAIN_COUNT)}
                />
            )}
            <SegmentedControl options={MODE_OPTIONS} value={isCumulative} onChange={setCumulative} />
        </Card>
    );
}
