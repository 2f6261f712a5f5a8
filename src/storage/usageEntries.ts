import { validate, z } from 'zod';
import { DAY_MS, SECOND_MS } from '../constants/time';
import { retentionSchema } from '../tracking/retention';
import { isInterval } from '../tracking/segments';
import type { DailyDomainTotal, SiteCounts, UsageInterval, UsageRecord, UsageSegment } from '../types/usage';
import { memoizeByKey } from '../utils/memoize';
import { createEncodedListEntry, createObjectEntry, type StorageEntry } from './entry';
import { getDayKey } from './keys';

// Usage rows are stored as tuples, which take about a third of the bytes of objects. Fields that most rows lack
// are in one trailing object. Segments and totals are read by the thousand, so their rows are validated without
// being copied, and are indexed: array destructuring runs the iterator protocol, which is slow without a JIT.

const countSchema = z.number().min(0).max(Number.MAX_SAFE_INTEGER);

const detailsSchema = z.compile(
    z
        .strictObject({
            pathPrefix: z.string().startsWith('/'),
            proxyPattern: z.string(),
            scrollStopCount: countSchema,
            exitCount: countSchema,
            concurrentPlaybackSeconds: z.record(z.string(), countSchema),
        })
        .partial(),
);

const wholeNumberSchema = z.int().nonnegative();

const intervalRowSchema = z.tuple([
    z.string(),
    z.int(),
    wholeNumberSchema.lt(2 * DAY_MS),
    z.enum(['focus', 'distraction', 'neutral']),
    z.boolean(),
    z.boolean(),
    detailsSchema.optional(),
]);

const segmentRowSchema = z.compile(z.tuple([wholeNumberSchema, intervalRowSchema]));

const checkpointRowSchema = z.union([
    z.tuple([z.iso.date(), intervalRowSchema]),
    z.tuple([z.iso.date(), z.string(), countSchema, detailsSchema.optional()]),
]);

type Details = z.infer<typeof detailsSchema>;
type IntervalRow = z.infer<typeof intervalRowSchema>;
type SegmentRow = z.infer<typeof segmentRowSchema>;
type CheckpointRow = z.infer<typeof checkpointRowSchema>;
type TotalRow = [
    domain: string,
    seconds: number,
    focusSeconds: number,
    distractionSeconds: number,
    remainderMs: number,
    scrolledScreenCount?: number,
    details?: Details,
];

const SEGMENT_BLOCK_LENGTH = 100;
const MAX_INTERNED_HOST_COUNT = 10_000;

// With one string per host, six months of totals take less memory and are faster to group.
const internHost = memoizeByKey(host => host, MAX_INTERNED_HOST_COUNT);

const { isSafeInteger, MAX_SAFE_INTEGER } = Number;

/** Not a schema, which even compiled takes three times as long: six months can hold 70,000 of these rows. */
function isTotalRow(row: unknown): row is TotalRow {
    if (!Array.isArray(row) || typeof row[0] !== 'string' || row.length > 7) {
        return false;
    }
    const areIntegers =
        isSafeInteger(row[1]) && isSafeInteger(row[2]) && isSafeInteger(row[3]) && isSafeInteger(row[4]);
    const areCategoriesValid = areIntegers && row[2] >= 0 && row[3] >= 0 && row[2] + row[3] <= row[1];
    const isRemainderValid = areIntegers && row[4] >= 0 && row[4] < SECOND_MS;
    const isScreenCountValid =
        row.length < 6 || (typeof row[5] === 'number' && row[5] >= 0 && row[5] <= MAX_SAFE_INTEGER);
    const areDetailsValid = row.length < 7 || validate(detailsSchema, row[6]);
    return areCategoriesValid && isRemainderValid && isScreenCountValid && areDetailsValid;
}

function encodeDetails(row: SiteCounts): [Details] | [] {
    const { pathPrefix, proxyPattern, scrollStopCount, exitCount, concurrentPlaybackSeconds } = row;
    const hasDetails = pathPrefix || proxyPattern || scrollStopCount || exitCount || concurrentPlaybackSeconds;
    return hasDetails
        ? [{ pathPrefix: pathPrefix ?? undefined, proxyPattern, scrollStopCount, exitCount, concurrentPlaybackSeconds }]
        : [];
}

function encodeInterval(interval: UsageInterval): IntervalRow {
    const { domain, start, end, category, background, isSearchPage } = interval;
    return [domain, start, end - start, category, background, isSearchPage, ...encodeDetails(interval)];
}

function decodeInterval(date: string, row: IntervalRow): UsageInterval {
    const interval = {
        date,
        domain: row[0],
        start: row[1],
        end: row[1] + row[2],
        inWorkHours: row[3] !== 'neutral',
        category: row[3],
        background: row[4],
        isSearchPage: row[5],
    };
    return row[6] ? { ...interval, ...row[6] } : interval;
}

function encodeTotal(total: DailyDomainTotal): TotalRow {
    const { domain, seconds, focusSeconds, distractionSeconds, remainderMs, scrolledScreenCount } = total;
    const details = encodeDetails(total);
    return scrolledScreenCount === undefined && details.length === 0
        ? [domain, seconds, focusSeconds, distractionSeconds, remainderMs]
        : [domain, seconds, focusSeconds, distractionSeconds, remainderMs, scrolledScreenCount ?? 0, ...details];
}

function createRecordListEntry(key: string): StorageEntry<UsageRecord[]> {
    return createEncodedListEntry(key, {
        isValidRow: (row): row is CheckpointRow => validate(checkpointRowSchema, row),
        decodeRow: (row): UsageRecord =>
            row.length === 2
                ? decodeInterval(row[0], row[1])
                : { date: row[0], domain: row[1], scrolledScreenCount: row[2], ...row[3] },
        encodeRow: (record): CheckpointRow =>
            isInterval(record)
                ? [record.date, encodeInterval(record)]
                : [record.date, record.domain, record.scrolledScreenCount ?? 0, ...encodeDetails(record)],
    });
}

export const earlierCheckpointEntry = createRecordListEntry('earlierCheckpoint');
/** The records that follow those of `earlierCheckpoint`. In format 1 it holds all of them. */
export const checkpointEntry = createRecordListEntry('checkpoint');

/** Splits off the records before the last interval, so that the write of every 5 s leaves them as stored. */
export function splitCheckpoint(records: UsageRecord[]): [earlier: UsageRecord[], latest: UsageRecord[]] {
    const earlierCount = Math.max(0, records.map(isInterval).lastIndexOf(true));
    return [records.slice(0, earlierCount), records.slice(earlierCount)];
}

function createSegmentListEntry(key: string, date: string): StorageEntry<UsageSegment[]> {
    return createEncodedListEntry(key, {
        isValidRow: (row): row is SegmentRow => validate(segmentRowSchema, row),
        decodeRow(row) {
            const interval = decodeInterval(date, row[1]);
            return Object.assign(interval, { id: String(interval.start), durationSec: row[0] });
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
    return createEncodedListEntry(getDayKey('totals', date), {
        isValidRow: isTotalRow,
        decodeRow(row): DailyDomainTotal {
            const total = {
                date,
                domain: internHost(row[0]),
                seconds: row[1],
                focusSeconds: row[2],
                distractionSeconds: row[3],
                remainderMs: row[4],
                scrolledScreenCount: row[5],
            };
            return row.length < 7 ? total : Object.assign(total, row[6]);
        },
        encodeRow: encodeTotal,
    });
}

export const retentionEntry = createObjectEntry('retention', retentionSchema);
