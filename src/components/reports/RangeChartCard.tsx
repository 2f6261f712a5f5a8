import { sum } from 'd3-array';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOP_DOMAIN_COUNT } from '../../constants/reports';
import { useColors } from '../../hooks/useColors';
import { getRankColor } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { getColorIndex, type ColorIndexes } from '../../tracking/reports/colorAssignment';
import { averageDays, listDateBins } from '../../tracking/reports/dailyAverage';
import { accumulateSeries, type RangeReport } from '../../tracking/reports/rangeReport';
import { formatAxisDate, formatCount, formatDuration } from '../../utils/formatting';
import { getUnicodeDomain } from '../../utils/url';
import { Card } from '../Card';
import { StackedAreaChart } from '../charts/StackedAreaChart';
import { SegmentedControl } from '../SegmentedControl';
import { CardHeading } from './CardHeading';
import { ChangeBadge } from './ChangeBadge';
import { ChartHeadline } from './ChartHeadline';
import { LegendLabel } from './LegendLabel';
import { formatDateBin } from './reportText';

interface RangeChartCardProps {
    title: string;
    dayCount: number;
    report: RangeReport & { colorIndexes: ColorIndexes };
    /** The parent holds it, because this card unmounts while another `report` loads. */
    isCumulative: boolean;
    onModeChange(isCumulative: boolean): void;
}

const MODE_OPTIONS = [
    { value: true, label: 'Cumulative' },
    { value: false, label: 'Per day' },
];

function getCumulativeChart({ period: { dates }, series }: RangeReport) {
    return {
        dates,
        series: series.map(accumulateSeries),
        getCaption: (index: number) => dates[index] && `In total by ${formatAxisDate(dates[index])}`,
    };
}

function getDailyChart({ period, series }: RangeReport) {
    const bins = listDateBins(period);
    return {
        dates: bins.map(bin => bin.lastDate),
        series: series.map(({ domain, values }) => ({
            domain,
            values: bins.map(bin => averageDays(values, bin.dayIndexes)),
        })),
        getCaption: (index: number) => bins[index] && formatDateBin(bins[index]),
    };
}

export function RangeChartCard({ title, dayCount, report, isCumulative, onModeChange }: RangeChartCardProps) {
    const colors = useColors();
    const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
    const { dates, series, getCaption } = useMemo(
        () => (isCumulative ? getCumulativeChart(report) : getDailyChart(report)),
        [report, isCumulative],
    );
    const averageText = `${formatDuration(report.averageSeconds)} a day`;
    const otherLabel = `Other · ${formatCount(report.domains.length - TOP_DOMAIN_COUNT, 'site')}`;
    const legend = report.series.map(({ domain, values }, rank) => ({
        label: domain === null ? otherLabel : getUnicodeDomain(domain),
        color: getRankColor(colors.series, getColorIndex(report.colorIndexes, domain, rank)),
        seconds: sum(values),
    }));
    const seriesTexts = legend.map(({ label, seconds }) => `${label} ${formatDuration(seconds)}`);

    function getHeadline() {
        const caption = selectedIndex !== null && getCaption(selectedIndex);
        return caption
            ? { seconds: sum(series, ({ values }) => values[selectedIndex]), caption }
            : { seconds: report.summary.seconds, caption: averageText };
    }

    function changeMode(isNewModeCumulative: boolean) {
        onModeChange(isNewModeCumulative);
        setSelectedIndex(null);
    }

    return (
        <Card style={layout.stack}>
            <View>
                <CardHeading
                    title={title}
                    badge={
                        <ChangeBadge change={report.percentChange} unit="percent" baseline={`prior ${dayCount} days`} />
                    }
                />
                <ChartHeadline {...getHeadline()} />
            </View>
            <StackedAreaChart
                summary={`Time over ${dayCount} days, ${averageText}. ${seriesTexts.join(', ')}.`}
                dates={dates}
                series={series}
                seriesColors={legend.map(({ color }) => color)}
                selectedIndex={selectedIndex}
                onSelect={setSelectedIndex}
            />
            <View testID="chartLegend" style={styles.legend}>
                {legend.map(({ label, color }) => (
                    <LegendLabel key={label} label={label} color={color} />
                ))}
            </View>
            <SegmentedControl options={MODE_OPTIONS} value={isCumulative} onChange={changeMode} />
        </Card>
    );
}

const styles = StyleSheet.create({
    legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.xs },
});
