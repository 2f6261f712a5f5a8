// When in a day the time was spent, by the wall clock.
import { mean, range, sum } from 'd3-array';
import { HOURS_PER_DAY } from '../../constants/reports';
import { MINUTE_MS, MINUTES_PER_DAY } from '../../constants/time';
import type { DayTimeline, UsageCategory, UsageSegment } from '../../types/usage';
import { getTimeOfMinute, getWallClockMs, type LocalDay } from '../../utils/dates';
import { clampNumber } from '../../utils/numbers';
import type { SiteRules } from '../siteRules';

const HOURS = range(HOURS_PER_DAY);

function listHourStarts(day: LocalDay): number[] {
    return HOURS.map(hour => getTimeOfMinute(day, hour * 60));
}

function listMinuteStarts(day: LocalDay): number[] {
    const hourStarts = listHourStarts(day);
    return range(MINUTES_PER_DAY).map(minute => {
        const hour = Math.floor(minute / 60);
        return Math.min((hourStarts[hour] ?? 0) + (minute % 60) * MINUTE_MS, hourStarts[hour + 1] ?? Infinity);
    });
}

/** The seconds of `segments` in each bin. The outer two bins are unbounded, to hold time recorded in another zone. */
function distributeSeconds(segments: UsageSegment[], binStarts: number[]): number[] {
    const binEnds = [...binStarts.slice(1), Infinity];
    const binSeconds = binStarts.map(() => 0);
    let index = 0;
    for (const { start, end, durationSec } of segments) {
        // Segments are in order of time, unless the clock was set back.
        index = start < (binStarts[index] ?? start) ? 0 : index;
        for (let time = start; time < end;) {
            const partEnd = clampNumber(binEnds[index] ?? end, time, end);
            binSeconds[index] = (binSeconds[index] ?? 0) + (durationSec * (partEnd - time)) / (end - start);
            index += partEnd < end ? 1 : 0;
            time = partEnd;
        }
    }
    return binSeconds;
}

export function getHourlySeconds(segments: UsageSegment[], day: LocalDay): Record<UsageCategory, number[]> {
    const hourStarts = listHourStarts(day);
    function distributeCategory(category: UsageCategory) {
        const categorySegments = segments.filter(segment => segment.category === category);
        return distributeSeconds(categorySegments, hourStarts);
    }
    return {
        focus: distributeCategory('focus'),
        distraction: distributeCategory('distraction'),
        neutral: distributeCategory('neutral'),
    };
}

/** Null for a day without usage. */
export function createTimeline(segments: UsageSegment[], day: LocalDay, rules: SiteRules): DayTimeline | null {
    if (segments.length === 0) {
        return null;
    }
    const distractingSegments = segments.filter(rules.isDistractingSite);
    return {
        secondsByMinute: distributeSeconds(segments, listMinuteStarts(day)).map(Math.round),
        distractingSecondsByHour: distributeSeconds(distractingSegments, listHourStarts(day)).map(Math.round),
    };
}

/** A null `timeline` is a day without usage. */
export function getSecondsByHour(timeline: DayTimeline | null): number[] {
    return HOURS.map(hour => sum(timeline?.secondsByMinute.slice(hour * 60, (hour + 1) * 60) ?? []));
}

/** The mean usage up to the current time of day, over those of `earlierDays` that have data; else null. */
export function getUsualSeconds(earlierDays: (DayTimeline | null)[], today: LocalDay, now: number): number | null {
    const elapsedMinutes = getWallClockMs(now, today.date, today.timeZone) / MINUTE_MS;
    const minute = Math.floor(elapsedMinutes);
    const sumUntilNow = ({ secondsByMinute }: DayTimeline) =>
        sum(secondsByMinute.slice(0, minute)) + (secondsByMinute[minute] ?? 0) * (elapsedMinutes - minute);
    return mean(earlierDays, timeline => timeline && sumUntilNow(timeline)) ?? null;
}
