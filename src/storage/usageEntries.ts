import { z } from 'zod';
import { DAY_MS, SECOND_MS } from '../constants/time';
import { retentionSchema } from '../tracking/retention';
import { isInterval } from '../tracking/segments';
import type { DailyDomainTotal, SiteCounts, UsageInterval, UsageRecord, UsageSegment } from '../types/usage';
import { memoizeByKey } from '../utils/memoize';
import { createEncodedListEntry, createObjectEntry, type StorageEntry } from './entry';
import { getDayKey } from './keys';

// Usage rows are stored as tuples, which take about a third of the bytes of objects. Fields that most rows lack
// are in one trailing object. Segments and totals are read by the thousand, so their schemas are compiled.

const countSchema = z.number().min(0).max(Number.MAX_SAFE_INTEGER);

const detailsSchema = z
    .object({
        pathPrefix: z.string().startsWith('/'),
        proxyPattern: z.string(),
        scrollStopCount: countSchema,
        exitCount: countSchema,
        concurrentPlaybackSeconds: z.record(z.string(), countSchema),
    })
    .partial();

const intervalRowSchema = z
    .tuple([
        z.string(),
        z.number(),
        z.number(),
        z.enum(['focus', 'distraction', 'neutral']),
        z.boolean(),
        z.boolean(),
        detailsSchema.optional(),
    ])
    .refine(
        ([, start, durationMs]) =>
            Number.isSafeInteger(start) && Number.isInteger(durationMs) && durationMs >= 0 && durationMs < 2 * DAY_MS,
    );

const segmentRowSchema = z.compile(z.tuple([z.int().nonnegative(), intervalRowSchema]));

const checkpointRowSchema = z.union([
    z.tuple([z.iso.date(), intervalRowSchema]),
    z.tuple([z.iso.date(), z.string(), countSchema, detailsSchema.optional()]),
]);

const totalRowSchema = z.compile(
    z
        .tuple([
            z.string(),
            z.number(),
            z.number(),
            z.number(),
            z.number(),
            countSchema.optional(),
            detailsSchema.optional(),
        ])
        .refine(
            ([, seconds, focusSeconds, distractionSeconds, remainderMs]) =>
                Math.min(focusSeconds, distractionSeconds, remainderMs) >= 0 &&
                focusSeconds + distractionSeconds <= seconds &&
                [seconds, focusSeconds, distractionSeconds, remainderMs].every(Number.isSafeInteger) &&
                remainderMs < SECOND_MS,
        ),
);

type Details = z.infer<typeof detailsSchema>;
type IntervalRow = z.infer<typeof intervalRowSchema>;
type SegmentRow = z.infer<typeof segmentRowSchema>;
type CheckpointRow = z.infer<typeof checkpointRowSchema>;
type TotalRow = z.infer<typeof totalRowSchema>;

const SEGMENT_BLOCK_LENGTH = 100;
const MAX_INTERNED_HOST_COUNT = 10_000;

// With one string per host, six months of totals take less memory and are faster to group.
const internHost = memoizeByKey(host => host, MAX_INTERNED_HOST_COUNT);

function encodeDetails(row: SiteCounts): [Details] | [] {
    const { pathPrefix, proxyPattern, scrollStopCount, exitCount, concurrentPlaybackSeconds } = row;
    const details = {
        pathPrefix: pathPrefix ?? undefined,
        proxyPattern,
        scrollStopCount,
        exitCount,
        concurrentPlaybackSeconds,
    };
    return Object.values(details).some(Boolean) ? [details] : [];
}

function encodeInterval(interval: UsageInterval): IntervalRow {
    const { domain, start, end, category, background, isSearchPage } = interval;
    return [domain, start, end - start, category, background, isSearchPage, ...encodeDetails(interval)];
}

function decodeInterval(date: string, row: IntervalRow): UsageInterval {
    const [domain, start, durationMs, category, background, isSearchPage, details] = row;
    const inWorkHours = category !== 'neutral';
    return {
        date,
        domain,
        start,
        end: start + durationMs,
        inWorkHours,
        category,
        background,
        isSearchPage,
        ...details,
    };
}

function encodeTotal(total: DailyDomainTotal): TotalRow {
    const { domain, seconds, focusSeconds, distractionSeconds, remainderMs, scrolledScreenCount } = total;
    const details = encodeDetails(total);
    return scrolledScreenCount === undefined && details.length === 0
        ? [domain, seconds, focusSeconds, distractionSeconds, remainderMs]
        : [domain, seconds, focusSeconds, distractionSeconds, remainderMs, scrolledScreenCount ?? 0, ...details];
}

export const checkpointEntry: StorageEntry<UsageRecord[]> = createEncodedListEntry('checkpoint', checkpointRowSchema, {
    decodeRow: (row): UsageRecord =>
        row.length === 2
            ? decodeInterval(row[0], row[1])
            : { date: row[0], domain: row[1], scrolledScreenCount: row[2], ...row[3] },
    encodeRow: (record): CheckpointRow =>
        isInterval(record)
            ? [record.date, encodeInterval(record)]
            : [record.date, record.domain, record.scrolledScreenCount ?? 0, ...encodeDetails(record)],
});

function createSegmentListEntry(key: string, date: string): StorageEntry<UsageSegment[]> {
    return createEncodedListEntry(key, segmentRowSchema, {
        decodeRow([durationSec, row]) {
            const interval = decodeInterval(date, row);
            return Object.assign(interval, { id: String(interval.start), durationSec });
        },
        encodeRow: (segment): SegmentRow => [segment.durationSec, encodeInterval(segment)],
    });
}

export function createEarlierSegmentsEntry(date: string): StorageEntry<UsageSegment[]> {
    return createSegmentListEntry(getDayKey('earlierSegments', date), date);
}

/** The segments that follow those of `earlierSegments`. In format 1 it holds all of them. */
export function createSegmentsEntry(date: string): StorageEntry<UsageSegment[]> {
    return createSegmentListEntry(getDayKey('segments', date), date);
}

/** Splits off whole blocks before the last segment, which can still grow, so that most merges leave them as stored. */
export function splitSegments(segments: UsageSegment[]): [earlier: UsageSegment[], latest: UsageSegment[]] {
    const earlierCount = Math.floor(Math.max(0, segments.length - 1) / SEGMENT_BLOCK_LENGTH) * SEGMENT_BLOCK_LENGTH;
    return [segments.slice(0, earlierCount), segments.slice(earlierCount)];
}

export function createTotalsEntry(date: string): StorageEntry<DailyDomainTotal[]> {
    return createEncodedListEntry(getDayKey('totals', date), totalRowSchema, {
        decodeRow([
            host,
            seconds,
            focusSeconds,
            distractionSeconds,
            remainderMs,
            scrolledScreenCount,
            details,
        ]): DailyDomainTotal {
            const domain = internHost(host);
            return {
                date,
                domain,
                seconds,
                focusSeconds,
                distractionSeconds,
                remainderMs,
                scrolledScreenCount,
                ...details,
            };
        },
        encodeRow: encodeTotal,
    });
}

export const retentionEntry = createObjectEntry('retention', retentionSchema);
