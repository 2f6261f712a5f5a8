import { maxIndex } from 'd3-array';
import { useState } from 'react';
import { View } from 'react-native';
import { WEEKDAYS } from '../../constants/labels';
import { HOURS_PER_DAY } from '../../constants/reports';
import { layout } from '../../theme/layout';
import type { WeeklyReview } from '../../tracking/reports/weeklyReview';
import { formatDuration } from '../../utils/formatting';
import { Card } from '../Card';
import { Heatmap } from '../charts/Heatmap';
import { CardHeading } from './CardHeading';
import { ChangeBadge } from './ChangeBadge';
import { HeroDuration } from './HeroDuration';
import { formatHour } from './reportText';

function formatHourOfWeek(index: number): string {
    return `${WEEKDAYS[Math.floor(index / HOURS_PER_DAY)]?.name}, ${formatHour(index % HOURS_PER_DAY)}`;
}

export function WeekHeatmapCard({ review }: { review: WeeklyReview }) {
    const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
    const hourlySeconds = review.heatmap.flat();
    const peakIndex = maxIndex(hourlySeconds);
    const badge = <ChangeBadge change={review.changeSeconds} unit="seconds" baseline="the week before" />;
    return (
        <Card style={layout.tightStack}>
            <View>
                <CardHeading
                    title={selectedIndex === null ? 'Daily average' : formatHourOfWeek(selectedIndex)}
                    badge={selectedIndex === null && badge}
                />
                <HeroDuration
                    seconds={selectedIndex === null ? review.averageSeconds : (hourlySeconds[selectedIndex] ?? 0)}
                />
            </View>
            <Heatmap
                summary={`Time by day and hour. Busiest: ${formatHourOfWeek(peakIndex)}, ${formatDuration(hourlySeconds[peakIndex] ?? 0)}.`}
                hourlySeconds={hourlySeconds}
                selectedIndex={selectedIndex}
                onSelect={setSelectedIndex}
            />
        </Card>
    );
}
