import { dequal } from 'dequal';
import type { Storage } from '../../storage/createStorage';
import { createAllowancesEntry, createTimelineEntry } from '../../storage/reportEntries';
import {
    checkpointEntry,
    createEarlierSegmentsEntry,
    createSegmentsEntry,
    createTotalsEntry,
    earlierCheckpointEntry,
    splitCheckpoint,
    splitSegments,
} from '../../storage/usageEntries';
import { getDayAllowances } from '../../tracking/reports/limitHistory';
import { createTimeline } from '../../tracking/reports/timeline';
import type { RuntimeState, StateChange } from '../../tracking/runtimeState';
import { getDay, listLiveDates } from '../../tracking/usageState';
import type { DayAllowances, DayUsage, UsageRecord, UsageSegment } from '../../types/usage';
import { getDayOfDate } from '../../utils/dates';
import { memoizeLastCall } from '../../utils/memoize';
import type { Dispatch } from '../runtime';

/** The values of the `earlierSegments` and `segments` keys of `date`. */
export function readSegments(storage: Storage, date: string): Promise<[UsageSegment[], UsageSegment[]]> {
    return storage.readValues([createEarlierSegmentsEntry(date), createSegmentsEntry(date)]);
}

export function createUsagePersistence(storage: Storage) {
    const dayLoads = new Map<string, Promise<void>>();
    const storedEarlierSegments = new Map<string, UsageSegment[]>();
    const storedAllowances = new Map<string, DayAllowances | null>();
    const getAllowances = memoizeLastCall(getDayAllowances);
    let storedEarlierRecords: UsageRecord[] = [];

    async function readCheckpoint(dispatch: Dispatch) {
        const [earlierRecords, latestRecords] = await storage.readValues([earlierCheckpointEntry, checkpointEntry]);
        storedEarlierRecords = earlierRecords;
        dispatch({ type: 'checkpointLoaded', checkpoint: earlierRecords.concat(latestRecords) });
    }

    /** Quotas need only these keys, so launch does not wait for the far more numerous segments. */
    function loadQuotaUsage(date: string, dispatch: Dispatch): Promise<unknown> {
        return Promise.all([
            storage.loadWithRetry(() => readCheckpoint(dispatch)),
            storage.loadWithRetry(async () => {
                const totals = await storage.readValue(createTotalsEntry(date));
                dispatch({ type: 'totalsLoaded', date, totals });
                // Either there are no segments, or they must replace totals that were malformed.
                if (totals.length === 0) {
                    await loadDay(date, dispatch);
                }
            }),
        ]);
    }

    async function readDay(date: string, dispatch: Dispatch) {
        // The segments are read first, so that validating them and applying the day are separate tasks.
        const [[earlierSegments, latestSegments], [totals, allowances]] = await Promise.all([
            readSegments(storage, date),
            // A merge replaces the timeline, and no key is overwritten before it has been read.
            storage.readValues([createTotalsEntry(date), createAllowancesEntry(date), createTimelineEntry(date)]),
        ]);
        storedEarlierSegments.set(date, earlierSegments);
        storedAllowances.set(date, allowances);
        dispatch({ type: 'dayLoaded', date, day: { totals, segments: earlierSegments.concat(latestSegments) } });
    }

    function loadDay(date: string, dispatch: Dispatch): Promise<void> {
        const load = dayLoads.get(date) ?? storage.loadWithRetry(() => readDay(date, dispatch));
        dayLoads.set(date, load);
        return load;
    }

    function loadNewDays({ state }: StateChange, dispatch: Dispatch) {
        void loadDay(state.calendar.date, dispatch);
        listLiveDates(state.usage).forEach(date => void loadDay(date, dispatch));
    }

    function writeDay(date: string, { totals, segments }: DayUsage, { calendar, rules, counting }: RuntimeState) {
        const [earlierSegments, latestSegments] = splitSegments(segments);
        if (!dequal(earlierSegments, storedEarlierSegments.get(date))) {
            storedEarlierSegments.set(date, earlierSegments);
            storage.writeValue(createEarlierSegmentsEntry(date), earlierSegments);
        }
        storage.writeValue(createSegmentsEntry(date), latestSegments);
        storage.writeValue(createTotalsEntry(date), totals);
        // Only a past day's timeline is read, and a null one is derived from the segments. Backgrounding merges again.
        const isBrowsing = date === calendar.date && counting.activity?.visibleUrl;
        const timeline = isBrowsing ? null : createTimeline(segments, getDayOfDate(date, calendar.timeZone), rules);
        storage.writeValue(createTimelineEntry(date), timeline);
    }

    function writeMergedDays({ previous, state }: StateChange) {
        for (const [date, day] of Object.entries(state.usage.savedDays)) {
            if (day !== previous.usage.savedDays[date]) {
                writeDay(date, day, state);
            }
        }
    }

    function writeCheckpoint(records: UsageRecord[]) {
        const [earlierRecords, latestRecords] = splitCheckpoint(records);
        if (!dequal(earlierRecords, storedEarlierRecords)) {
            storedEarlierRecords = earlierRecords;
            storage.writeValue(earlierCheckpointEntry, earlierRecords);
        }
        storage.writeValue(checkpointEntry, latestRecords);
    }

    /** Records today's allowances when counting starts, and when a rule changes on a day that has usage. */
    function writeAllowances({ event, previous, state }: StateChange) {
        const { preferences, calendar, counting, usage } = state;
        if (event.type === 'usageCleared') {
            storedAllowances.clear();
        }
        const isEdited = preferences !== previous.preferences && getDay(usage, calendar.date).totals.length > 0;
        const isUnread = previous.unreadPreferences.some(name => name === 'domainLimits' || name === 'allowlist');
        if (isUnread || !usage.loadedDates.includes(calendar.date) || !(counting.activity || isEdited)) {
            return;
        }
        const allowances = getAllowances(preferences.domainLimits, preferences.allowlist, calendar.date);
        if (!dequal(allowances, storedAllowances.get(calendar.date))) {
            storage.writeValue(createAllowancesEntry(calendar.date), allowances);
        }
        storedAllowances.set(calendar.date, allowances);
    }

    function discardStoredCopies(date: string) {
        storedEarlierSegments.delete(date);
        storedAllowances.delete(date);
    }

    function writeChanges(change: StateChange) {
        const { event, previous, state } = change;
        const { usage } = state;
        if (event.type === 'restoreEnded') {
            Object.keys(event.days).forEach(discardStoredCopies);
        }
        writeAllowances(change);
        if (usage.savedDays !== previous.usage.savedDays) {
            writeMergedDays(change);
        }
        if (usage.savedCheckpoint !== previous.usage.savedCheckpoint) {
            writeCheckpoint(usage.savedCheckpoint);
        }
    }

    return { loadQuotaUsage, loadDay, loadNewDays, writeChanges };
}
