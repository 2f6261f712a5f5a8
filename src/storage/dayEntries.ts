// The entries of one date, taken together.
import { validate, z } from 'zod';
import type { StoredEntries } from '../types/storage';
import type { DayUsage } from '../types/usage';
import { decodeStoredText, encodeStoredText, type StorageEntry } from './entry';
import { getDayKey, parseKey } from './keys';
import { createAllowancesEntry, createTimelineEntry } from './reportEntries';
import { createEarlierSegmentsEntry, createSegmentsEntry, createTotalsEntry } from './usageEntries';

const dateSchema = z.iso.date();

/** The entry of each of `listDayKeys(date)` except the totals. */
export function listDayDetailEntries(date: string): StorageEntry<unknown>[] {
    return [
        createAllowancesEntry(date),
        createSegmentsEntry(date),
        createEarlierSegmentsEntry(date),
        createTimelineEntry(date),
    ];
}

/** The dates whose totals are among `keys`, in ascending order. */
export function listKeyDates(keys: string[]): string[] {
    const dates = keys.flatMap(key => {
        const { date = '' } = parseKey(key);
        return key === getDayKey('totals', date) && validate(dateSchema, date) ? date : [];
    });
    return dates.sort();
}

export function decodeFromTexts<Value>(texts: StoredEntries, entry: StorageEntry<Value>): Value {
    const text = texts[entry.key];
    return text === undefined ? entry.defaultValue : decodeStoredText(entry, text).value;
}

export function decodeDayUsage(texts: StoredEntries, date: string): DayUsage {
    const earlierSegments = decodeFromTexts(texts, createEarlierSegmentsEntry(date));
    return {
        totals: decodeFromTexts(texts, createTotalsEntry(date)),
        segments: earlierSegments.concat(decodeFromTexts(texts, createSegmentsEntry(date))),
    };
}

/** The `texts` of `date` without their malformed parts. */
export function repairDayTexts(texts: StoredEntries, date: string): StoredEntries {
    const entries: StorageEntry<unknown>[] = [createTotalsEntry(date), ...listDayDetailEntries(date)];
    const repairedTexts: StoredEntries = {};
    for (const entry of entries) {
        const text = texts[entry.key];
        if (text !== undefined) {
            const { value, isIntact } = decodeStoredText(entry, text);
            repairedTexts[entry.key] = isIntact ? text : encodeStoredText(entry, value);
        }
    }
    return repairedTexts;
}
