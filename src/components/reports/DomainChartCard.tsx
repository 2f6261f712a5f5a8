import { mean } from 'd3-array';
import { useState } from 'react';
import { View } from 'react-native';
import { MINUTE_MS, SECOND_MS } from '../../constants/time';
import { useColors } from '../../hooks/useColors';
import { getRankColor } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { averageDays, hasWeeklyBins, listDateBins, type DateBin } from '../../tracking/reports/dailyAverage';
import type { DomainReport } from '../../tracking/reports/domainReport';
import { formatDuration, formatMinutes } from '../../utils/formatting';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { ColumnChart } from '../charts/ColumnChart';
import { getDateLabels } from '../charts/dateAxis';
import { CardHeading } from './CardHeading';
import { ChartHeadline } from './ChartHeadline';
import { formatDateBin } from './reportText';

interface DomainChartCardProps {
    report: DomainReport;
    /** The site's index in the series palette, if it has one. */
    colorIndex: number | undefined;
}

export function DomainChartCard({ report, colorIndex }: DomainChartCardProps) {
    const { period, dailySeconds, dailyAllowedMs } = report;
    const colors = useColors();
    const color = colorIndex === undefined ? colors.accent : getRankColor(colors.series, colorIndex);
    const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
    const getAllowedMs = (bin: DateBin) => mean(bin.dayIndexes, index => dailyAllowedMs[index]);
    const bins = listDateBins(period);
    const binSeconds = bins.map(bin => averageDays(dailySeconds, bin.dayIndexes));
    const selectedIndex = touchedIndex ?? bins.findIndex(bin => bin.lastDate >= period.today);
    const selectedBin = bins[selectedIndex];
    const allowedMs =
        touchedIndex === null
            ? dailyAllowedMs[period.dates.indexOf(period.today)]
            : selectedBin && getAllowedMs(selectedBin);
    const isToday = selectedBin?.firstDate === period.today;
    const title = hasWeeklyBins(period) ? 'Each week' : 'Each day';
    const badge = allowedMs ? (
        <Badge label={`Limit ${formatMinutes(Math.round(allowedMs / MINUTE_MS))}`} color="warningText" />
    ) : null;

    return (
        <Card style={layout.stack}>
            <View>
                <CardHeading title={title} badge={badge} />
                <ChartHeadline
                    seconds={binSeconds[selectedIndex] ?? 0}
                    caption={selectedBin && !isToday ? formatDateBin(selectedBin) : 'Today'}
                />
            </View>
            <ColumnChart
                summary={`${title}, over ${period.dates.length} days. Highest: ${formatDuration(Math.max(...binSeconds))}.`}
                columns={binSeconds.map(seconds => [{ seconds, color }])}
                labels={getDateLabels(
                    bins.map(bin => bin.lastDate),
                    index => (index + 0.5) / bins.length,
                )}
                limitSeconds={bins.map(bin => (getAllowedMs(bin) ?? 0) / SECOND_MS)}
                selectedIndex={selectedIndex}
                onSelect={setTouchedIndex}
            />
        </Card>
    );
}
