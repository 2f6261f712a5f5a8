import { SEGMENTS_RETENTION_DAYS } from '../src/constants/limits';
import type { StorageEntry } from '../src/storage/entry';
import { createSegmentsEntry, createTotalsEntry } from '../src/storage/usageEntries';
import type { DayUsage } from '../src/types/usage';
import { countDaysBetween } from '../src/utils/dates';

export type StoreEntry = [key: string, text: string];

export function encodeEntry<Value>(entry: StorageEntry<Value>, value: Value): StoreEntry {
    return [entry.key, JSON.stringify(entry.encodeValue(value))];
}

/** The keys that the app holds for `date` on `today`. */
export function encodeDay(date: string, today: string, { totals, segments }: DayUsage): StoreEntry[] {
    const hasSegments = countDaysBetween(date, today) < SEGMENTS_RETENTION_DAYS;
    return [
        encodeEntry(createTotalsEntry(date), totals),
        ...(hasSegments ? [encodeEntry(createSegmentsEntry(date), segments)] : []),
    ];
}
