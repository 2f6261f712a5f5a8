import { useState } from 'react';
import { View } from 'react-native';
import { RANGE_DAY_COUNTS } from '../../constants/reports';
import { useColors } from '../../hooks/useColors';
import { layout } from '../../theme/layout';
import { averageByPeriod, type DailyAverage } from '../../tracking/reports/domainReport';
import { formatAxisDate, formatDuration, formatFullDate, formatMinutes } from '../../utils/formatting';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { ColumnChart } from '../charts/ColumnChart';
import { getDateLabels } from '../charts/dateAxis';
import { CardHeading } from './CardHeading';
import { ChartHeadline } from './ChartHeadline';

interface DomainChartCardProps {
    dates: string[];
    dailySeconds: number[];
    limitMinutes: number | undefined;
}

function formatPeriod({ firstDate, lastDate }: DailyAverage): string {
    return firstDate === lastDate
        ? formatFullDate(firstDate)
        : `Daily average, ${formatAxisDate(firstDate)} – ${formatAxisDate(lastDate)}`;
}

export function DomainChartCard({ dates, dailySeconds, limitMinutes }: DomainChartCardProps) {
    const colors = useColors();
    const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
    // Beyond a month, daily bars would be about a point wide. Averages stay comparable with the limit line.
    const isWeekly = dates.length > RANGE_DAY_COUNTS.month;
    const periods = averageByPeriod(dates, dailySeconds, isWeekly ? RANGE_DAY_COUNTS.week : 1);
    const selectedIndex = touchedIndex ?? periods.length - 1;
    const selectedPeriod = periods[selectedIndex];
    const title = isWeekly ? 'Each week' : 'Each day';

    return (
        <Card style={layout.stack}>
            <View>
                <CardHeading
                    title={title}
                    badge={
                        limitMinutes !== undefined && (
                            <Badge label={`Limit ${formatMinutes(limitMinutes)}`} color="warningText" />
                        )
                    }
                />
                <ChartHeadline
                    seconds={selectedPeriod?.seconds ?? 0}
                    caption={
                        selectedPeriod && selectedPeriod.firstDate !== dates.at(-1)
                            ? formatPeriod(selectedPeriod)
                            : 'Today'
                    }
                />
            </View>
            <ColumnChart
                summary={`${title}, over ${dates.length} days. Highest: ${formatDuration(Math.max(...periods.map(period => period.seconds)))}.`}
                columns={periods.map(({ seconds }) => [{ seconds, color: colors.accent }])}
                labels={getDateLabels(
                    periods.map(period => period.lastDate),
                    index => (index + 0.5) / periods.length,
                )}
                limitSeconds={limitMinutes && limitMinutes * 60}
                selectedIndex={selectedIndex}
                onSelect={setTouchedIndex}
            />
        </Card>
    );
}
