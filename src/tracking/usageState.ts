// Counted intervals are saved to one small checkpoint key. A merge moves them to their day's keys and
// empties the checkpoint in one atomic write, so each interval is on disk exactly once.
import { MINUTE_MS, SECOND_MS } from '../constants/time';
import type { DailyDomainTotal, DayUsage, UsageInterval } from '../types/usage';
import { addInterval, EMPTY_DAY, reclassifyDay } from './dayUsage';
import { appendInterval } from './segments';

// Both intervals are measured in counted time.
export const CHECKPOINT_INTERVAL_MS = 5 * SECOND_MS;
const MERGE_INTERVAL_MS = 10 * MINUTE_MS;

export interface UsageState {
    /** For today and each date in `checkpoint`: the stored usage, once read, plus that of `checkpoint`. */
    days: Record<string, DayUsage>;
    /** The intervals that are not in their day's keys. */
    checkpoint: UsageInterval[];
    /** The dates whose totals and segments have both been read. */
    loadedDates: string[];
    isCheckpointLoaded: boolean;
    unsavedMs: number;
    unmergedMs: number;
    /** The runtime writes `savedCheckpoint`, and each of `savedDays`, whenever its identity changes. */
    savedCheckpoint: UsageInterval[];
    savedDays: Record<string, DayUsage>;
}

export type UsageEvent =
    | { type: 'checkpointLoaded'; checkpoint: UsageInterval[] }
    | { type: 'totalsLoaded'; date: string; totals: DailyDomainTotal[] }
    | { type: 'dayLoaded'; date: string; day: DayUsage }
    | { type: 'usageCleared'; retainedDate: string | null };

export const INITIAL_USAGE: UsageState = {
    days: {},
    checkpoint: [],
    loadedDates: [],
    isCheckpointLoaded: false,
    unsavedMs: 0,
    unmergedMs: 0,
    savedCheckpoint: [],
    savedDays: {},
};

export function getDay(usage: UsageState, date: string): DayUsage {
    return usage.days[date] ?? EMPTY_DAY;
}

function setDay(usage: UsageState, date: string, day: DayUsage): UsageState {
    return { ...usage, days: { ...usage.days, [date]: day } };
}

function saveCheckpoint(usage: UsageState): UsageState {
    const savedCheckpoint = usage.isCheckpointLoaded ? usage.checkpoint : usage.savedCheckpoint;
    return { ...usage, savedCheckpoint, unsavedMs: 0 };
}

export function saveUnsavedTime(usage: UsageState): UsageState {
    return usage.unsavedMs > 0 ? saveCheckpoint(usage) : usage;
}

function mergeDay(usage: UsageState, date: string): UsageState {
    return saveCheckpoint({
        ...usage,
        savedDays: { ...usage.savedDays, [date]: getDay(usage, date) },
        checkpoint: usage.checkpoint.filter(interval => interval.date !== date),
    });
}

export function mergeCheckpoint(usage: UsageState): UsageState {
    const dates = usage.loadedDates.filter(date => usage.checkpoint.some(interval => interval.date === date));
    return saveUnsavedTime(dates.reduce(mergeDay, { ...usage, unmergedMs: 0 }));
}

function addToCheckpoint(usage: UsageState, interval: UsageInterval): UsageState {
    const day = addInterval(getDay(usage, interval.date), interval);
    return setDay({ ...usage, checkpoint: appendInterval(usage.checkpoint, interval) }, interval.date, day);
}

export function recordInterval(previous: UsageState, interval: UsageInterval): UsageState {
    const unsavedMs = previous.unsavedMs + interval.end - interval.start;
    const unmergedMs = previous.unmergedMs + interval.end - interval.start;
    const usage = { ...addToCheckpoint(previous, interval), unsavedMs, unmergedMs };
    if (unsavedMs < CHECKPOINT_INTERVAL_MS) {
        return usage;
    }
    return unmergedMs < MERGE_INTERVAL_MS ? saveCheckpoint(usage) : mergeCheckpoint(usage);
}

export function reclassifyDate(usage: UsageState, date: string, distractingDomains: ReadonlySet<string>): UsageState {
    const day = reclassifyDay(getDay(usage, date), distractingDomains);
    const isChanged = usage.loadedDates.includes(date) && day !== getDay(usage, date);
    return isChanged ? mergeDay(setDay(usage, date, day), date) : usage;
}

function applyStoredDay(usage: UsageState, date: string, storedDay: DayUsage): UsageState {
    const unmergedIntervals = usage.checkpoint.filter(interval => interval.date === date);
    return setDay(usage, date, unmergedIntervals.reduce(addInterval, storedDay));
}

export function applyUsageEvent(usage: UsageState, event: UsageEvent): UsageState {
    switch (event.type) {
        case 'checkpointLoaded': {
            const loadedUsage = event.checkpoint.reduce(addToCheckpoint, { ...usage, isCheckpointLoaded: true });
            return usage.checkpoint.length > 0 ? saveCheckpoint(loadedUsage) : loadedUsage;
        }
        case 'totalsLoaded':
            return usage.loadedDates.includes(event.date)
                ? usage
                : applyStoredDay(usage, event.date, { totals: event.totals, segments: [] });
        case 'dayLoaded':
            return applyStoredDay({ ...usage, loadedDates: [...usage.loadedDates, event.date] }, event.date, event.day);
        case 'usageCleared':
            return saveCheckpoint({
                ...usage,
                days: Object.fromEntries(Object.entries(usage.days).filter(([date]) => date === event.retainedDate)),
                checkpoint: usage.checkpoint.filter(interval => interval.date === event.retainedDate),
                savedDays: {},
            });
    }
}
