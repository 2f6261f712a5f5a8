import { SECOND_MS } from '../constants/time';
import type { DailyDomainTotal, DayUsage, UsageCategory, UsageInterval, UsageSegment } from '../types/usage';
import { clampNumber } from '../utils/numbers';
import { classifySegment, isContinuation } from './segments';

export const EMPTY_DAY: DayUsage = { totals: [], segments: [] };

export function getTotalMs(total: DailyDomainTotal): number {
    return total.seconds * SECOND_MS + total.remainderMs;
}

function createEmptyTotal({ date, domain }: UsageInterval): DailyDomainTotal {
    return { date, domain, seconds: 0, focusSeconds: 0, distractionSeconds: 0, remainderMs: 0 };
}

function addCategorySeconds(total: DailyDomainTotal, category: UsageCategory, seconds: number): DailyDomainTotal {
    switch (category) {
        case 'focus':
            return { ...total, focusSeconds: total.focusSeconds + seconds };
        case 'distraction':
            return { ...total, distractionSeconds: total.distractionSeconds + seconds };
        case 'neutral':
            return total;
    }
}

function appendSegment(segments: UsageSegment[], interval: UsageInterval, durationSec: number): UsageSegment[] {
    const last = segments.at(-1);
    return last && isContinuation(last, interval)
        ? [...segments.slice(0, -1), { ...last, end: interval.end, durationSec: last.durationSec + durationSec }]
        : [...segments, { ...interval, id: String(interval.start), durationSec }];
}

/** Adds `interval` to the day's segments and to its domain's total, which therefore always agree. */
export function addInterval(day: DayUsage, interval: UsageInterval): DayUsage {
    const previousTotal = day.totals.find(total => total.domain === interval.domain) ?? createEmptyTotal(interval);
    const addedMs = previousTotal.remainderMs + interval.end - interval.start;
    const addedSec = Math.floor(addedMs / SECOND_MS);
    const total = {
        ...addCategorySeconds(previousTotal, interval.category, addedSec),
        seconds: previousTotal.seconds + addedSec,
        remainderMs: addedMs % SECOND_MS,
    };
    return {
        totals: [total, ...day.totals.filter(otherTotal => otherTotal !== previousTotal)],
        segments: appendSegment(day.segments, interval, addedSec),
    };
}

/** Classifies every segment again. Returns `day` itself when no category changes. */
export function reclassifyDay(day: DayUsage, distractingDomains: ReadonlySet<string>): DayUsage {
    const addedDistractionSec = new Map<string, number>();
    const segments = day.segments.map(segment => {
        const category = classifySegment(segment, distractingDomains);
        if (category === segment.category) {
            return segment;
        }
        const addedSec = category === 'distraction' ? segment.durationSec : -segment.durationSec;
        addedDistractionSec.set(segment.domain, (addedDistractionSec.get(segment.domain) ?? 0) + addedSec);
        return { ...segment, category };
    });
    if (addedDistractionSec.size === 0) {
        return day;
    }
    const totals = day.totals.map(total => {
        const addedSec = addedDistractionSec.get(total.domain) ?? 0;
        // A total is smaller than its segments after a malformed totals row was dropped.
        const movedSec = clampNumber(addedSec, -total.distractionSeconds, total.focusSeconds);
        return {
            ...total,
            focusSeconds: total.focusSeconds - movedSec,
            distractionSeconds: total.distractionSeconds + movedSec,
        };
    });
    return { totals, segments };
}
