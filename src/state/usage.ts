import { createStore } from 'zustand/vanilla';
import { MINUTE_MS, SECOND_MS } from '../constants/time';
import type { Storage } from '../storage/createStorage';
import { isUsageKey } from '../storage/keys';
import { checkpointEntry, createSegmentsEntry, createTotalsEntry } from '../storage/usageEntries';
import { addInterval, EMPTY_DAY, reclassifyDay } from '../tracking/dayUsage';
import { appendInterval } from '../tracking/segments';
import type { DayUsage, UsageInterval } from '../types/usage';

// Both intervals are measured in counted time.
const CHECKPOINT_INTERVAL_MS = 5 * SECOND_MS;
const MERGE_INTERVAL_MS = 10 * MINUTE_MS;

interface UsageState {
    /** Each date that this run has counted on: its stored usage, once read, plus the checkpoint's. */
    usageByDate: Record<string, DayUsage>;
    /** Increments when usage changes other than by counting: it was loaded, reclassified or cleared. */
    revision: number;
}

export type Usage = ReturnType<typeof createUsage>;

/**
 * Counted intervals are saved to one small checkpoint key. A merge moves them to their day's keys and
 * empties the checkpoint in one atomic write, so each interval is on disk exactly once.
 */
export function createUsage(storage: Storage) {
    const store = createStore<UsageState>(() => ({ usageByDate: {}, revision: 0 }));
    const dayLoads = new Map<string, Promise<void>>();
    const loadedDates = new Set<string>();
    let checkpoint: UsageInterval[] = [];
    let isCheckpointLoaded = false;
    let unsavedMs = 0;
    let unmergedMs = 0;

    function getDay(date: string): DayUsage {
        return store.getState().usageByDate[date] ?? EMPTY_DAY;
    }

    function setDay(date: string, day: DayUsage) {
        store.setState(({ usageByDate }) => ({ usageByDate: { ...usageByDate, [date]: day } }));
    }

    function incrementRevision() {
        store.setState(({ revision }) => ({ revision: revision + 1 }));
    }

    function applyStoredDay(date: string, storedDay: DayUsage) {
        const unmergedIntervals = checkpoint.filter(interval => interval.date === date);
        setDay(date, unmergedIntervals.reduce(addInterval, storedDay));
        incrementRevision();
    }

    /** Totals are all that the quotas need, so launch does not wait for the far more numerous segments. */
    async function readTotals(date: string) {
        const totals = await storage.readValue(createTotalsEntry(date));
        if (!loadedDates.has(date)) {
            applyStoredDay(date, { totals, segments: [] });
        }
    }

    async function readDay(date: string) {
        const [totals, segments] = await Promise.all([
            storage.readValue(createTotalsEntry(date)),
            storage.readValue(createSegmentsEntry(date)),
        ]);
        loadedDates.add(date);
        applyStoredDay(date, { totals, segments });
    }

    function loadDay(date: string): Promise<void> {
        const load = dayLoads.get(date) ?? storage.loadWithRetry(() => readDay(date));
        dayLoads.set(date, load);
        return load;
    }

    function addToCheckpoint(interval: UsageInterval) {
        checkpoint = appendInterval(checkpoint, interval);
        setDay(interval.date, addInterval(getDay(interval.date), interval));
        void loadDay(interval.date);
    }

    async function readCheckpoint() {
        const storedIntervals = await storage.readValue(checkpointEntry);
        const hasUnsavedIntervals = checkpoint.length > 0;
        storedIntervals.forEach(addToCheckpoint);
        isCheckpointLoaded = true;
        if (hasUnsavedIntervals) {
            writeCheckpoint();
        }
        incrementRevision();
    }

    function writeCheckpoint() {
        unsavedMs = 0;
        if (isCheckpointLoaded) {
            storage.writeValue(checkpointEntry, checkpoint);
        }
    }

    function mergeDay(date: string) {
        storage.writeValue(createTotalsEntry(date), getDay(date).totals);
        storage.writeValue(createSegmentsEntry(date), getDay(date).segments);
        checkpoint = checkpoint.filter(interval => interval.date !== date);
        writeCheckpoint();
    }

    function mergeCheckpoint() {
        unmergedMs = 0;
        [...loadedDates].filter(date => checkpoint.some(interval => interval.date === date)).forEach(mergeDay);
    }

    function recordInterval(interval: UsageInterval) {
        addToCheckpoint(interval);
        unsavedMs += interval.end - interval.start;
        unmergedMs += interval.end - interval.start;
        if (unsavedMs < CHECKPOINT_INTERVAL_MS) {
            return;
        }
        writeCheckpoint();
        if (unmergedMs >= MERGE_INTERVAL_MS) {
            mergeCheckpoint();
        }
    }

    function saveUnsavedTime() {
        if (unsavedMs > 0) {
            writeCheckpoint();
        }
    }

    function reclassifyDate(date: string, distractingDomains: ReadonlySet<string>) {
        const day = reclassifyDay(getDay(date), distractingDomains);
        if (loadedDates.has(date) && day !== getDay(date)) {
            setDay(date, day);
            mergeDay(date);
            incrementRevision();
        }
    }

    /** Deletes all usage except that of `retainedDate`. On rejection nothing has changed. */
    async function clearUsage(retainedDate: string | null) {
        if (retainedDate !== null && !isCheckpointLoaded) {
            throw new Error(`Cannot separate ${retainedDate} from other dates in an unread checkpoint`);
        }
        const isRetainedKey = (key: string) =>
            retainedDate !== null && (key === checkpointEntry.key || key.endsWith(retainedDate));
        await storage.deleteKeys(key => isUsageKey(key) && !isRetainedKey(key));
        checkpoint = checkpoint.filter(interval => interval.date === retainedDate);
        writeCheckpoint();
        Object.keys(store.getState().usageByDate)
            .filter(date => date !== retainedDate)
            .forEach(date => setDay(date, EMPTY_DAY));
        incrementRevision();
    }

    return {
        store,
        getDay,
        loadDay,
        loadTotals: (date: string) => storage.loadWithRetry(() => readTotals(date)),
        loadCheckpoint: () => storage.loadWithRetry(readCheckpoint),
        recordInterval,
        getCheckpointDelayMs: () => CHECKPOINT_INTERVAL_MS - unsavedMs,
        saveUnsavedTime,
        mergeCheckpoint,
        reclassifyDate,
        clearUsage,
    };
}
