import { SEGMENTS_RETENTION_DAYS } from '../src/constants/limits';
import { encodeStoredText, type StorageEntry } from '../src/storage/entry';
import { createAllowancesEntry, createTimelineEntry } from '../src/storage/reportEntries';
import {
    createEarlierSegmentsEntry,
    createSegmentsEntry,
    createTotalsEntry,
    splitSegments,
} from '../src/storage/usageEntries';
import type { AccessPolicy } from '../src/tracking/accessPolicy';
import { getDayAllowances } from '../src/tracking/reports/limitHistory';
import { createTimeline } from '../src/tracking/reports/timeline';
import type { DayUsage } from '../src/types/usage';
import { countDaysBetween } from '../src/utils/dates';

export type StoreEntry = [key: string, text: string];

export function encodeEntry<Value>(entry: StorageEntry<Value>, value: Value): StoreEntry {
    return [entry.key, encodeStoredText(entry, value)];
}

/** The keys that the app holds on `today` for the day of `policy`. */
export function encodeDay({ totals, segments }: DayUsage, policy: AccessPolicy, today: string): StoreEntry[] {
    const { calendar, preferences, rules } = policy;
    const { date } = calendar;
    const entries = [
        encodeEntry(createTotalsEntry(date), totals),
        encodeEntry(
            createAllowancesEntry(date),
            getDayAllowances(preferences.domainLimits, preferences.allowlist, date),
        ),
    ];
    if (countDaysBetween(date, today) >= SEGMENTS_RETENTION_DAYS) {
        return entries;
    }
    const [earlierSegments, latestSegments] = splitSegments(segments);
    return [
        ...entries,
        encodeEntry(createEarlierSegmentsEntry(date), earlierSegments),
        encodeEntry(createSegmentsEntry(date), latestSegments),
        encodeEntry(createTimelineEntry(date), createTimeline(segments, calendar, rules)),
    ];
}
