import type { Storage } from '../storage/createStorage';
import type { StorageEntry } from '../storage/entry';

// Small enough that validating one read never delays an answer to the web view.
const DATES_PER_READ = 14;

/** The stored rows of each date, read on demand. `getLiveRows` returns those that the runtime holds instead. */
export function createDayCache<Row>(
    storage: Storage,
    createEntry: (date: string) => StorageEntry<Row[]>,
    getLiveRows: (date: string) => Row[] | undefined,
) {
    const rowsByDate = new Map<string, Row[]>();
    const findRows = (date: string) => getLiveRows(date) ?? rowsByDate.get(date);
    let lastRead: Promise<unknown> = Promise.resolve();

    async function readMissingDates(dates: string[]) {
        const missingDates = dates.filter(date => !findRows(date));
        for (let start = 0; start < missingDates.length; start += DATES_PER_READ) {
            const batch = missingDates.slice(start, start + DATES_PER_READ);
            const days = await storage.readValues(batch.map(createEntry));
            batch.forEach((date, index) => rowsByDate.set(date, days[index] ?? []));
        }
    }

    /** Waits for earlier calls, so that overlapping ones do not read and validate a date twice. */
    async function loadDays(dates: string[]): Promise<Row[][]> {
        const read = lastRead.then(() => readMissingDates(dates));
        lastRead = Promise.allSettled([read]);
        await read;
        return dates.map(date => findRows(date) ?? []);
    }

    return { loadDays, clearRows: () => rowsByDate.clear() };
}
