// These functions restate the storage format, and so import nothing from src/.

export const CHECKPOINT_KEYS = ['earlierCheckpoint', 'checkpoint'];

export function sumNumbers(numbers) {
    return numbers.reduce((sum, number) => sum + number, 0);
}

function decodeInterval(date, [domain, , durationMs, , background, , details]) {
    return { date, address: domain + (details?.pathPrefix ?? ''), background, durationMs };
}

function decodeTotal(date, [domain, seconds, , , remainderMs, , details]) {
    return { date, address: domain + (details?.pathPrefix ?? ''), durationMs: seconds * 1000 + remainderMs };
}

/** The rows that hold time under `key`, each as `{ date, address, durationMs }`. */
export function readStoredRows(entries, key) {
    const [name, date] = key.split(':');
    const rows = JSON.parse(entries.get(key) ?? '[]');
    if (CHECKPOINT_KEYS.includes(name)) {
        return rows.filter(row => Array.isArray(row[1])).map(row => decodeInterval(row[0], row[1]));
    }
    return rows.map(row => (name === 'totals' ? decodeTotal(date, row) : decodeInterval(date, row[1])));
}

/** The sum of `durationMs` for each result of `getKey`. */
export function sumDurationsBy(rows, getKey) {
    const sums = {};
    for (const row of rows) {
        sums[getKey(row)] = (sums[getKey(row)] ?? 0) + row.durationMs;
    }
    return sums;
}

/** The milliseconds on disk for each "date address", over the totals and the checkpoint. */
export function readStoredUsage(entries) {
    const keys = [...entries.keys()].filter(key => key.startsWith('totals:') || CHECKPOINT_KEYS.includes(key));
    return sumDurationsBy(
        keys.flatMap(key => readStoredRows(entries, key)),
        ({ date, address }) => `${date} ${address}`,
    );
}
