// Usage records are saved to a small checkpoint. A merge moves them to their day's keys and
// empties the checkpoint in one atomic write, so each record is on disk exactly once.
import { MINUTE_MS, SECOND_MS } from '../constants/time';
import type { DailyDomainTotal, DayUsage, UsageRecord } from '../types/usage';
import { replaceItem } from '../utils/lists';
import { memoizeByKey, memoizeLastCall } from '../utils/memoize';
import { addCounts, addUsageRecord, EMPTY_DAY, rebuildMissingTotals, reclassifyDay } from './dayUsage';
import { isInterval, isSameRow, joinIntervals } from './segments';
import type { SiteRules } from './siteRules';

// Both intervals are measured in counted time.
export const CHECKPOINT_INTERVAL_MS = 5 * SECOND_MS;
const MERGE_INTERVAL_MS = 5 * MINUTE_MS;
const MAX_CACHED_DATE_COUNT = 30;

export interface UsageState {
    /** For today and each date in `checkpoint`: the usage in the day's keys, once read. `getDay` adds the rest. */
    mergedDays: Record<string, DayUsage>;
    /** The records that are not in their day's keys. */
    checkpoint: UsageRecord[];
    /** The dates whose totals and segments have both been read. */
    loadedDates: string[];
    /** The date whose totals were read at launch, ahead of its segments. */
    launchTotalsDate: string | null;
    isCheckpointLoaded: boolean;
    /** During a restore new records stay in `checkpoint`, from which they are added to a day that it replaces. */
    isMergePaused: boolean;
    unsavedMs: number;
    unmergedMs: number;
    /** The runtime writes `savedCheckpoint`, and each of `savedDays`, whenever its identity changes. */
    savedCheckpoint: UsageRecord[];
    savedDays: Record<string, DayUsage>;
}

export type UsageEvent =
    | { type: 'checkpointLoaded'; checkpoint: UsageRecord[] }
    | { type: 'totalsLoaded'; date: string; totals: DailyDomainTotal[] }
    | { type: 'dayLoaded'; date: string; day: DayUsage }
    | { type: 'usageCleared'; retainedDates: string[] };

const EMPTY_CHECKPOINT: UsageRecord[] = [];

export const INITIAL_USAGE: UsageState = {
    mergedDays: {},
    checkpoint: EMPTY_CHECKPOINT,
    loadedDates: [],
    launchTotalsDate: null,
    isCheckpointLoaded: false,
    isMergePaused: false,
    unsavedMs: 0,
    unmergedMs: 0,
    savedCheckpoint: EMPTY_CHECKPOINT,
    savedDays: {},
};

const getDayBuilder = memoizeByKey(
    () => memoizeLastCall((day: DayUsage, ...records: UsageRecord[]) => records.reduce(addUsageRecord, day)),
    MAX_CACHED_DATE_COUNT,
);

export function getMergedDay(usage: UsageState, date: string): DayUsage {
    return usage.mergedDays[date] ?? EMPTY_DAY;
}

export function listUnmergedRecords(usage: UsageState, date: string): UsageRecord[] {
    return usage.checkpoint.filter(record => record.date === date);
}

/** All usage of `date`. Derived on demand, so that counting does not copy the day's rows. */
export function getDay(usage: UsageState, date: string): DayUsage {
    return getDayBuilder(date)(getMergedDay(usage, date), ...listUnmergedRecords(usage, date));
}

/** The dates whose usage `usage` holds, in whole or in part. */
export function listLiveDates(usage: UsageState): string[] {
    return Object.keys(usage.mergedDays);
}

export function findLiveDay(usage: UsageState, date: string): DayUsage | undefined {
    return usage.mergedDays[date] && getDay(usage, date);
}

/** False while the totals of `date` lack stored usage that has not been read. */
export function areTotalsLoaded(usage: UsageState, date: string): boolean {
    return usage.isCheckpointLoaded && (date === usage.launchTotalsDate || usage.loadedDates.includes(date));
}

/** Whether `today`, and each other date that the runtime holds, has all of its stored usage. */
export function isUsageLoaded(usage: UsageState, today: string): boolean {
    return usage.isCheckpointLoaded && [today, ...listLiveDates(usage)].every(date => usage.loadedDates.includes(date));
}

function setMergedDay(usage: UsageState, date: string, day: DayUsage): UsageState {
    return { ...usage, mergedDays: { ...usage.mergedDays, [date]: day } };
}

/** Returns `usage` itself if nothing is unsaved. */
export function saveCheckpoint(usage: UsageState): UsageState {
    const savedCheckpoint = usage.isCheckpointLoaded ? usage.checkpoint : usage.savedCheckpoint;
    return savedCheckpoint === usage.savedCheckpoint && usage.unsavedMs === 0
        ? usage
        : { ...usage, savedCheckpoint, unsavedMs: 0 };
}

/** Stores `day` as all usage of `date`. */
function mergeDay(usage: UsageState, date: string, day = getDay(usage, date)): UsageState {
    if (usage.isMergePaused) {
        return usage;
    }
    return saveCheckpoint({
        ...setMergedDay(usage, date, day),
        savedDays: { ...usage.savedDays, [date]: day },
        checkpoint: usage.checkpoint.filter(record => record.date !== date),
    });
}

export function mergeCheckpoint(usage: UsageState): UsageState {
    const dates = usage.loadedDates.filter(date => usage.checkpoint.some(record => record.date === date));
    return saveCheckpoint(dates.reduce((result, date) => mergeDay(result, date), { ...usage, unmergedMs: 0 }));
}

/** Joins `record` to an earlier one where possible, so that the checkpoint stays small. */
function appendRecord(records: UsageRecord[], record: UsageRecord): UsageRecord[] {
    for (let index = records.length - 1; index >= 0; index -= 1) {
        const joinedRecord = joinRecords(records[index] as UsageRecord, record);
        if (joinedRecord) {
            // Counts have no order, and at the end they leave the earlier records unchanged.
            return isInterval(record)
                ? replaceItem(records, index, joinedRecord)
                : records.filter((_, otherIndex) => otherIndex !== index).concat(joinedRecord);
        }
    }
    return [...records, record];
}

function joinRecords(earlier: UsageRecord, later: UsageRecord): UsageRecord | null {
    if (isInterval(earlier)) {
        return isInterval(later) ? joinIntervals(earlier, later) : null;
    }
    return !isInterval(later) && isSameRow(earlier, later) ? addCounts(earlier, later) : null;
}

function addLiveDate(usage: UsageState, { date }: UsageRecord): UsageState {
    return usage.mergedDays[date] ? usage : setMergedDay(usage, date, EMPTY_DAY);
}

export function recordUsage(previous: UsageState, record: UsageRecord): UsageState {
    const durationMs = isInterval(record) ? record.end - record.start : 0;
    const unsavedMs = previous.unsavedMs + durationMs;
    const unmergedMs = previous.unmergedMs + durationMs;
    const checkpoint = appendRecord(previous.checkpoint, record);
    const usage = { ...addLiveDate(previous, record), checkpoint, unsavedMs, unmergedMs };
    if (unsavedMs < CHECKPOINT_INTERVAL_MS) {
        return usage;
    }
    return unmergedMs < MERGE_INTERVAL_MS ? saveCheckpoint(usage) : mergeCheckpoint(usage);
}

export function reclassifyDate(usage: UsageState, date: string, rules: SiteRules): UsageState {
    const day = reclassifyDay(getDay(usage, date), rules);
    const isChanged = usage.loadedDates.includes(date) && day !== getDay(usage, date);
    return isChanged ? mergeDay(usage, date, day) : usage;
}

function applyLoadedDay(usage: UsageState, date: string, storedDay: DayUsage): UsageState {
    const day = rebuildMissingTotals(storedDay);
    const loadedUsage = setMergedDay({ ...usage, loadedDates: [...new Set([...usage.loadedDates, date])] }, date, day);
    return day === storedDay ? loadedUsage : mergeDay(loadedUsage, date);
}

/** Empties the checkpoint, so that none of the earlier usage of a replaced day remains. */
export function startRestore(usage: UsageState): UsageState {
    return { ...mergeCheckpoint(usage), isMergePaused: true };
}

/** `restoredDays` are already in the store. */
export function endRestore(usage: UsageState, restoredDays: Record<string, DayUsage>): UsageState {
    const resumedUsage: UsageState = { ...usage, isMergePaused: false, savedDays: {} };
    return Object.entries(restoredDays).reduce(
        (result, [date, day]) => applyLoadedDay(result, date, day),
        resumedUsage,
    );
}

function selectDays(days: Record<string, DayUsage>, dates: string[]): Record<string, DayUsage> {
    return Object.fromEntries(Object.entries(days).filter(([date]) => dates.includes(date)));
}

export function applyUsageEvent(usage: UsageState, event: UsageEvent): UsageState {
    switch (event.type) {
        case 'checkpointLoaded': {
            const checkpoint = event.checkpoint.reduce(appendRecord, usage.checkpoint);
            const loadedUsage = checkpoint.reduce(addLiveDate, { ...usage, checkpoint, isCheckpointLoaded: true });
            return saveCheckpoint(loadedUsage);
        }
        case 'totalsLoaded':
            return usage.loadedDates.includes(event.date)
                ? usage
                : setMergedDay({ ...usage, launchTotalsDate: event.date }, event.date, {
                      totals: event.totals,
                      segments: [],
                  });
        case 'dayLoaded':
            return applyLoadedDay(usage, event.date, event.day);
        case 'usageCleared':
            return saveCheckpoint({
                ...usage,
                mergedDays: selectDays(usage.mergedDays, event.retainedDates),
                checkpoint: usage.checkpoint.filter(({ date }) => event.retainedDates.includes(date)),
                savedDays: selectDays(usage.savedDays, event.retainedDates),
            });
    }
}
