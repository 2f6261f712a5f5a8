import { createStore } from 'zustand/vanilla';
import type { Storage } from '../storage/createStorage';
import type { StorageEntry } from '../storage/entry';
import { createSegmentsEntry, createTotalsEntry } from '../storage/usageEntries';
import { createDomainGrouping } from '../tracking/reports/domainRanking';
import { listDates } from '../utils/dates';
import type { Preferences } from './preferences';

// Small enough that validating one read never delays an answer to the web view.
const DATES_PER_READ = 14;

interface DayCacheState<Row> {
    rowsByDate: Record<string, Row[]>;
    isReadFailing: boolean;
}

export type DayCache<Row> = ReturnType<typeof createDayCache<Row>>;

/** The stored rows of earlier days, read on demand. Days that this run counts on are in the usage store. */
function createDayCache<Row>(storage: Storage, createEntry: (date: string) => StorageEntry<Row[]>) {
    const store = createStore<DayCacheState<Row>>(() => ({ rowsByDate: {}, isReadFailing: false }));
    let lastRead: Promise<unknown> = Promise.resolve();

    async function readDates(dates: string[]) {
        const missingDates = dates.filter(date => !store.getState().rowsByDate[date]);
        if (missingDates.length > 0) {
            const days = await storage.readValues(missingDates.map(createEntry));
            const newRows = Object.fromEntries(missingDates.map((date, index) => [date, days[index] ?? []]));
            store.setState(({ rowsByDate }) => ({ rowsByDate: { ...rowsByDate, ...newRows } }));
        }
    }

    /** Waits for earlier reads, so that overlapping loads do not read and validate a date twice. */
    function queueRead(dates: string[]): Promise<void> {
        const read = lastRead.then(() => readDates(dates));
        lastRead = Promise.allSettled([read]);
        return read;
    }

    /** Loads the newest days first, so that a short range is ready before the rest. */
    async function loadDays(lastDate: string, dayCount: number) {
        const dates = listDates(lastDate, dayCount).reverse();
        store.setState({ isReadFailing: false });
        try {
            for (let index = 0; index < dates.length; index += DATES_PER_READ) {
                await queueRead(dates.slice(index, index + DATES_PER_READ));
            }
        } catch {
            store.setState({ isReadFailing: true });
        }
    }

    function clearRows() {
        const dates = Object.keys(store.getState().rowsByDate);
        store.setState({ rowsByDate: Object.fromEntries(dates.map(date => [date, []])) });
    }

    return { store, loadDays, clearRows };
}

export type History = ReturnType<typeof createHistory>;

export function createHistory(storage: Storage, { domainLimits, distractingDomains }: Preferences) {
    // Shared by all reports, so that each host is resolved once.
    const createGrouping = () => createDomainGrouping([...domainLimits.getValue(), ...distractingDomains.getValue()]);
    const groupingStore = createStore(createGrouping);
    domainLimits.subscribe(() => groupingStore.setState(createGrouping()));
    distractingDomains.subscribe(() => groupingStore.setState(createGrouping()));

    return {
        totals: createDayCache(storage, createTotalsEntry),
        segments: createDayCache(storage, createSegmentsEntry),
        groupingStore,
    };
}
