import type { TimeInterval, UsageCategory, UsageInterval } from '../types/usage';
import { isInInterval } from '../utils/dates';
import { findCoveringDomain } from '../utils/domain';
import type { Calendar } from './calendar';

type IntervalPart = Pick<UsageInterval, 'start' | 'end' | 'date' | 'inWorkHours'>;

/** Splits `interval` at each midnight and work-hour edge. A negative interval has no parts. */
export function splitInterval(interval: TimeInterval, getSchedule: (time: number) => Calendar): IntervalPart[] {
    const parts: IntervalPart[] = [];
    let start = interval.start;
    while (start < interval.end) {
        const { date, end: midnight, workWindows } = getSchedule(start);
        const laterEdges = workWindows.flatMap(window => [window.start, window.end]).filter(edge => edge > start);
        const end = Math.min(interval.end, midnight, ...laterEdges);
        parts.push({ start, end, date, inWorkHours: workWindows.some(window => isInInterval(start, window)) });
        start = end;
    }
    return parts;
}

export function classifySegment(
    segment: Pick<UsageInterval, 'domain' | 'inWorkHours' | 'isSearchPage'>,
    distractingDomains: ReadonlySet<string>,
): UsageCategory {
    if (!segment.inWorkHours) {
        return 'neutral';
    }
    return !segment.isSearchPage && findCoveringDomain(segment.domain, distractingDomains) ? 'distraction' : 'focus';
}

export function isContinuation(previous: UsageInterval, next: UsageInterval): boolean {
    return (
        previous.end === next.start &&
        previous.date === next.date &&
        previous.domain === next.domain &&
        previous.category === next.category &&
        previous.background === next.background &&
        previous.isSearchPage === next.isSearchPage
    );
}

/** Appends `interval`, or extends the last interval if it is a continuation of it. */
export function appendInterval(intervals: UsageInterval[], interval: UsageInterval): UsageInterval[] {
    const last = intervals.at(-1);
    return last && isContinuation(last, interval)
        ? [...intervals.slice(0, -1), { ...last, end: interval.end }]
        : [...intervals, interval];
}
