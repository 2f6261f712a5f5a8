// Small enough that validating one read never delays an answer to the web view.
const DATES_PER_READ = 4;

/** The stored value of each date, read on demand. `getLiveValue` returns one that the runtime holds instead. */
export function createDayCache<Value>(
    readDays: (dates: string[]) => Promise<Value[]>,
    getLiveValue: (date: string) => Value | undefined,
) {
    let valuesByDate = new Map<string, Value>();
    let lastRead: Promise<unknown> = Promise.resolve();

    async function readBatch(dates: string[]): Promise<Value[]> {
        const missingDates = dates.filter(date => !valuesByDate.has(date) && getLiveValue(date) === undefined);
        if (missingDates.length === 0) {
            return dates.map(date => getLiveValue(date) ?? (valuesByDate.get(date) as Value));
        }
        const initialValuesByDate = valuesByDate;
        const values = await readDays(missingDates);
        missingDates.forEach((date, index) => initialValuesByDate.set(date, values[index] as Value));
        // After a `clearValues` during the read, its values are outdated and are read again.
        return readBatch(dates);
    }

    /** Waits for earlier calls, so that overlapping ones do not read and validate a date twice. */
    function loadBatch(dates: string[]): Promise<Value[]> {
        const read = lastRead.then(() => readBatch(dates));
        lastRead = Promise.allSettled([read]);
        return read;
    }

    /** `onDay` receives each value in order, in the task that read it, which spreads its work over several tasks. */
    async function loadDays(dates: string[], onDay?: (value: Value) => Promise<void>): Promise<Value[]> {
        const values: Value[] = [];
        for (let start = 0; start < dates.length; start += DATES_PER_READ) {
            for (const value of await loadBatch(dates.slice(start, start + DATES_PER_READ))) {
                values.push(value);
                await onDay?.(value);
            }
        }
        return values;
    }

    function clearValues() {
        valuesByDate = new Map();
    }

    return { loadDays, clearValues };
}
