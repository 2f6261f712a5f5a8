import { createFakeStore } from '../../dev/fakeStore';
import { encodeEntry } from '../../dev/storeEntries';
import { createSegmentsEntry, createTotalsEntry } from '../../src/storage/usageEntries';
import { addUsageRecord, EMPTY_DAY } from '../../src/tracking/dayUsage';
import { listDates } from '../../src/utils/dates';
import { createSegment } from '../factories';

/** A fake store that holds `days`, each with a `date`, its `totals` and optionally its `segments`. */
export function createStoreWithDays(days) {
    return createFakeStore(
        days.flatMap(({ date, totals, segments = [] }) => [
            encodeEntry(createTotalsEntry(date), totals),
            encodeEntry(createSegmentsEntry(date), segments),
        ]),
    );
}

/** A fake store that holds the days that the usage `records` add up to. */
export function createStoreWithRecords(records) {
    const dates = [...new Set(records.map(record => record.date))];
    return createStoreWithDays(
        dates.map(date => ({
            date,
            ...records.filter(record => record.date === date).reduce(addUsageRecord, EMPTY_DAY),
        })),
    );
}

/** One visit on each of the `dayCount` dates that end with `lastDate`. `time` is in UTC. */
export function createDailyVisits(lastDate, dayCount, { time = '08:00', minutes = 60, ...fields } = {}) {
    return listDates(lastDate, dayCount).map(date => createSegment(`${date}T${time}Z`, minutes * 60, fields));
}
