import { createFakeStore } from '../../dev/fakeStore';
import { encodeEntry } from '../../dev/storeEntries';
import { createSegmentsEntry, createTotalsEntry } from '../../src/storage/usageEntries';

/** A fake store that holds `days`, each with a `date`, its `totals` and optionally its `segments`. */
export function createStoreWithDays(days) {
    return createFakeStore(
        days.flatMap(({ date, totals, segments = [] }) => [
            encodeEntry(createTotalsEntry(date), totals),
            encodeEntry(createSegmentsEntry(date), segments),
        ]),
    );
}
