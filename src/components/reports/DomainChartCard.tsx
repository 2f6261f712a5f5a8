import { mean } from 'd3-array';
import { useState } from 'react';
import { View } from 'react-native';
import { SECOND_MS } from '../../constants/time';
import { useColors } from '../../hooks/useColors';
import { getRankColor } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { averageDays, hasWeeklyBins, listDateBins, type DateBin } from '../../tracking/reports/dailyAverage';
import type { DomainReport } from '../../tracking/reports/domainReport';
import { formatDuration } from '../../utils/formatting';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { ColumnChart } from '../charts/ColumnChart';
import { getDateLabels } from '../charts/dateAxis';
import { CardHeading } from './CardHeading';
import { ChartHeadline } from './ChartHeadline';
import { LegendLabel } from './LegendLabel';
import { formatDateBin } from './reportText';

interface DomainChartCardProps {
    report: DomainReport;
    /** The site's index in the series palette, if it has one. */
    colorIndex: number | undefined;
}

const MIN_VISIBLE_DIFFERENCE_SECONDS = 60;

/** A limit can cover more than the site's own time, or less: a subdomain's row, playback, an allowed section. */
function getBar(bin: DateBin, { dailySeconds, dailyAllowedMs, dailyUsedMs }: DomainReport) {
    const getUsedMs = (index: number) => dailyUsedMs[index] ?? (dailySeconds[index] ?? 0) * SECOND_MS;
    const seconds = averageDays(dailySeconds, bin.dayIndexes);
    const usedSeconds = (mean(bin.dayIndexes, getUsedMs) ?? 0) / SECOND_MS;
    return {
        ...bin,
        seconds,
        usedSeconds: Math.abs(usedSeconds - seconds) < MIN_VISIBLE_DIFFERENCE_SECONDS ? seconds : usedSeconds,
        allowedSeconds: (mean(bin.dayIndexes, index => dailyAllowedMs[index]) ?? 0) / SECOND_MS,
    };
}

function formatCaption(bar: ReturnType<typeof getBar>, today: string): string {
    const dateText = bar.firstDate === today ? 'Today' : formatDateBin(bar);
    return bar.usedSeconds === bar.seconds
        ? dateText
        : `${dateText} · ${formatDuration(bar.usedSeconds)} toward the limit`;
}

export function DomainChartCard({ report, colorIndex }: DomainChartCardProps) {
    const { period, dailyAllowedMs } = report;
    const colors = useColors();
    const color = colorIndex === undefined ? colors.accent : getRankColor(colors.series, colorIndex);
    const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
    const bars = listDateBins(period).map(bin => getBar(bin, report));
    const selectedIndex = touchedIndex ?? bars.findIndex(bar => bar.lastDate >= period.today);
    const selectedBar = bars[selectedIndex];
    const todayAllowedSeconds = (dailyAllowedMs[period.dates.indexOf(period.today)] ?? 0) / SECOND_MS;
    const allowedSeconds = touchedIndex === null ? todayAllowedSeconds : (selectedBar?.allowedSeconds ?? 0);
    const title = hasWeeklyBins(period) ? 'Each week' : 'Each day';
    const badge = allowedSeconds > 0 && <Badge label={`Limit ${formatDuration(allowedSeconds)}`} color="warningText" />;
    const peakSeconds = Math.max(...bars.map(bar => bar.seconds));

    return (
        <Card style={layout.stack}>
            <View>
                <CardHeading title={title} badge={badge} />
                {selectedBar && (
                    <ChartHeadline seconds={selectedBar.seconds} caption={formatCaption(selectedBar, period.today)} />
                )}
            </View>
            <ColumnChart
                summary={`${title}, over ${period.dates.length} days. Highest: ${formatDuration(peakSeconds)}.`}
                columns={bars.map(({ seconds, usedSeconds }) => [
                    { seconds, color },
                    { seconds: Math.max(0, usedSeconds - seconds), color: colors.textSecondary },
                ])}
                labels={getDateLabels(
                    bars.map(bar => bar.lastDate),
                    index => (index + 0.5) / bars.length,
                )}
                limitSeconds={bars.map(bar => bar.allowedSeconds)}
                selectedIndex={selectedIndex}
                onSelect={setTouchedIndex}
            />
            {bars.some(bar => bar.usedSeconds > bar.seconds) && (
                <LegendLabel label="Also counted toward the limit" color={colors.textSecondary} />
            )}
        </Card>
    );
}
