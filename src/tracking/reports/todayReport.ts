import { sum } from 'd3-array';
import { MINUTE_MS } from '../../constants/time';
import type { TimeInterval, UsageCategory, UsageSegment } from '../../types/usage';
import { getEpochTime, getWallClockMs, type LocalDay } from '../../utils/dates';
import { isHostInDomain } from '../../utils/domain';
import { SESSION_TIMEOUT_MS } from '../session';

function getSecondsWithin(segment: UsageSegment, { start, end }: TimeInterval): number {
    const overlapMs = Math.min(segment.end, end) - Math.max(segment.start, start);
    return overlapMs > 0 ? (segment.durationSec * overlapMs) / (segment.end - segment.start) : 0;
}

/** The 24 wall-clock hours of a day. The outer two are unbounded, to hold time recorded in another zone. */
export function listHours(date: string, timeZone: string): TimeInterval[] {
    const innerEdges = Array.from({ length: 23 }, (_, index) => getEpochTime(date, (index + 1) * 60, timeZone));
    return [-Infinity, ...innerEdges].map((start, index) => ({ start, end: innerEdges[index] ?? Infinity }));
}

export function getHourlySeconds(segments: UsageSegment[], hours: TimeInterval[]): Record<UsageCategory, number>[] {
    return hours.map(hour => {
        const seconds = { focus: 0, distraction: 0, neutral: 0 };
        for (const segment of segments.filter(({ start, end }) => start < hour.end && end > hour.start)) {
            seconds[segment.category] += getSecondsWithin(segment, hour);
        }
        return seconds;
    });
}

/** The mean usage up to the current time of day, over those of `earlierDays` that have data; else null. */
export function getUsualSeconds(earlierDays: UsageSegment[][], today: LocalDay, now: number): number | null {
    const minuteOfDay = Math.floor(getWallClockMs(now, today.date, today.timeZone) / MINUTE_MS);
    const dailySeconds = earlierDays.flatMap(segments => {
        if (!segments[0]) {
            return [];
        }
        const interval = { start: -Infinity, end: getEpochTime(segments[0].date, minuteOfDay, today.timeZone) };
        return sum(segments, segment => getSecondsWithin(segment, interval));
    });
    return dailySeconds.length === 0 ? null : sum(dailySeconds, seconds => seconds) / dailySeconds.length;
}

/** How often `domain` came on screen: after another site, or after a pause long enough to end a session. */
export function countOpens(segments: UsageSegment[], domain: string): number {
    const visibleSegments = segments.filter(segment => !segment.background);
    return visibleSegments.filter((segment, index) => {
        const previous = visibleSegments[index - 1];
        const isSameVisit =
            previous && isHostInDomain(previous.domain, domain) && segment.start - previous.end < SESSION_TIMEOUT_MS;
        return isHostInDomain(segment.domain, domain) && !isSameVisit;
    }).length;
}
