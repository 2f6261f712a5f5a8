import { useMemo, useState } from 'react';
import { HOUR_AXIS_LABELS } from '../../constants/labels';
import { useColors } from '../../hooks/useColors';
import { usePreference } from '../../hooks/usePreferences';
import { useUsualSeconds } from '../../hooks/useReports';
import { useToday } from '../../hooks/useRuntime';
import { CATEGORY_COLORS } from '../../theme/usageColors';
import { getPercentChange, getWorkSeconds, type UsageSummary } from '../../tracking/reports/summary';
import { getHourlySeconds, listHours } from '../../tracking/reports/todayReport';
import type { UsageSegment } from '../../types/usage';
import { formatDuration, formatTimeOfDay } from '../../utils/formatting';
import { Card } from '../Card';
import { ColumnChart } from '../charts/ColumnChart';
import { CardHeading } from './CardHeading';
import { ChangeBadge } from './ChangeBadge';
import { HeroDuration } from './HeroDuration';

interface HourlyUsageCardProps {
    summary: UsageSummary;
    segments: UsageSegment[];
}

const PLOT_HEIGHT = 64;
const HOUR_LABELS = HOUR_AXIS_LABELS.map(text => ({ text, position: Number(text) / 24 }));

function formatHour(hour: number): string {
    return `${formatTimeOfDay(hour * 60)}–${formatTimeOfDay((hour + 1) * 60)}`;
}

export function HourlyUsageCard({ summary, segments }: HourlyUsageCardProps) {
    const colors = useColors();
    const { date, timeZone } = useToday();
    const usualSeconds = useUsualSeconds();
    const hasCategories = usePreference('workHours').enabled || getWorkSeconds(summary) > 0;
    const [selectedHour, setSelectedHour] = useState<number | null>(null);
    const hours = useMemo(() => listHours(date, timeZone), [date, timeZone]);
    const hourlySeconds = useMemo(() => getHourlySeconds(segments, hours), [segments, hours]);
    const hourTotals = hourlySeconds.map(({ focus, distraction, neutral }) => focus + distraction + neutral);
    const peakSeconds = Math.max(...hourTotals);
    const columns = hourlySeconds.map(({ focus, distraction, neutral }) => [
        { seconds: focus, color: colors[CATEGORY_COLORS.focus] },
        { seconds: distraction, color: colors[CATEGORY_COLORS.distraction] },
        { seconds: neutral, color: hasCategories ? colors[CATEGORY_COLORS.neutral] : colors.accent },
    ]);

    return (
        <Card>
            <CardHeading
                title={selectedHour === null ? 'Today' : formatHour(selectedHour)}
                badge={
                    selectedHour === null && (
                        <ChangeBadge
                            percentChange={getPercentChange(summary.seconds, usualSeconds ?? 0)}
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
