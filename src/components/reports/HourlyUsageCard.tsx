import { sum } from 'd3-array';
import { useState } from 'react';
import { HOUR_AXIS_LABELS } from '../../constants/labels';
import { useColors } from '../../hooks/useColors';
import { usePreference } from '../../hooks/usePreferences';
import { useUsualSeconds } from '../../hooks/useReports';
import { CATEGORY_COLORS } from '../../theme/usageColors';
import { getPercentChange, getWorkSeconds, type UsageSummary } from '../../tracking/reports/summary';
import type { UsageCategory } from '../../types/usage';
import { formatDuration } from '../../utils/formatting';
import { Card } from '../Card';
import { ColumnChart } from '../charts/ColumnChart';
import { CardHeading } from './CardHeading';
import { ChangeBadge } from './ChangeBadge';
import { HeroDuration } from './HeroDuration';
import { formatHour } from './reportText';

interface HourlyUsageCardProps {
    summary: UsageSummary;
    hourlySeconds: Record<UsageCategory, number[]>;
}

const PLOT_HEIGHT = 64;
const HOUR_LABELS = HOUR_AXIS_LABELS.map(text => ({ text, position: Number(text) / 24 }));

export function HourlyUsageCard({ summary, hourlySeconds }: HourlyUsageCardProps) {
    const colors = useColors();
    const usualSeconds = useUsualSeconds();
    const hasCategories = usePreference('workHours').enabled || getWorkSeconds(summary) > 0;
    const [selectedHour, setSelectedHour] = useState<number | null>(null);
    const { focus, distraction, neutral } = hourlySeconds;
    const columns = neutral.map((seconds, hour) => [
        { seconds: focus[hour] ?? 0, color: colors[CATEGORY_COLORS.focus] },
        { seconds: distraction[hour] ?? 0, color: colors[CATEGORY_COLORS.distraction] },
        { seconds, color: hasCategories ? colors[CATEGORY_COLORS.neutral] : colors.accent },
    ]);
    const hourTotals = columns.map(parts => sum(parts, part => part.seconds));
    const peakSeconds = Math.max(...hourTotals);

    return (
        <Card>
            <CardHeading
                title={selectedHour === null ? 'Today' : formatHour(selectedHour)}
                badge={
                    selectedHour === null && (
                        <ChangeBadge
                            unit="percent"
                            change={getPercentChange(summary.seconds, usualSeconds ?? 0)}
                            baseline="usual"
                        />
                    )
                }
            />
            <HeroDuration seconds={selectedHour === null ? summary.seconds : (hourTotals[selectedHour] ?? 0)} />
            <ColumnChart
                summary={`Time by hour. Busiest: ${formatHour(hourTotals.indexOf(peakSeconds))}, ${formatDuration(peakSeconds)}.`}
                plotHeight={PLOT_HEIGHT}
                columns={columns}
                labels={HOUR_LABELS}
                selectedIndex={selectedHour}
                onSelect={setSelectedHour}
            />
        </Card>
    );
}
