import { useMemo } from 'react';
import { MINUTE_MS, MINUTES_PER_DAY } from '../../constants/time';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useToday } from '../../hooks/useRuntime';
import { useServices } from '../../hooks/useServices';
import { getBlockWindowStatus, type BlockWindowStatus } from '../../tracking/blockWindowStatus';
import type { Calendar } from '../../tracking/calendar';
import { getWallClockMs } from '../../utils/dates';
import { formatTimeOfDay } from '../../utils/formatting';
import { DayBar, type DaySpan } from './DayBar';

/** The wall-clock minutes from 00:00 on `calendar.date` to `time`. */
function getMinuteOfDay(time: number, calendar: Calendar): number {
    return Math.floor(getWallClockMs(time, calendar.date, calendar.timeZone) / MINUTE_MS);
}

function listSpans(calendar: Calendar): DaySpan[] {
    return calendar.blockWindows
        .filter(({ start, end }) => start < calendar.end && end > calendar.start)
        .sort((first, second) => first.start - second.start)
        .map(({ start, end, source }) => ({
            startMinute: Math.max(0, getMinuteOfDay(start, calendar)),
            endMinute: Math.min(MINUTES_PER_DAY, getMinuteOfDay(end, calendar)),
            color: source === 'nightlyBlockSchedule' ? 'bedtime' : 'accent',
        }));
}

function formatSpans(spans: DaySpan[]): string {
    const ranges = spans.map(span => `${formatTimeOfDay(span.startMinute)}–${formatTimeOfDay(span.endMinute)}`);
    return ranges.length === 0 ? 'No quiet hours today' : `Closed ${ranges.join(', ')}`;
}

function formatStatus({ isClosed, changesAt }: BlockWindowStatus, calendar: Calendar): string {
    const stateText = isClosed ? 'Closed' : 'Open';
    return changesAt === null
        ? `${stateText} for the rest of today`
        : `${stateText} now, until ${formatTimeOfDay(getMinuteOfDay(changesAt, calendar) % MINUTES_PER_DAY)}`;
}

/** Today's block windows, and whether the distracting sites are open now. */
export function QuietHoursBar() {
    const { runtime } = useServices();
    const calendar = useToday();
    const time = useCurrentTime(MINUTE_MS);
    // The status can change only together with the calendar.
    const status = useMemo(() => getBlockWindowStatus({ ...runtime.getState(), calendar }), [runtime, calendar]);
    const spans = listSpans(calendar);
    return (
        <DayBar
            spans={spans}
            label={formatSpans(spans)}
            caption={formatStatus(status, calendar)}
            currentMinute={getMinuteOfDay(time, calendar)}
        />
    );
}
