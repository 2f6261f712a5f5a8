import { z } from 'zod';
import { DAY_MS, SECOND_MS } from '../constants/time';
import type {
    DailyDomainTotal,
    InterstitialDismissals,
    RetentionState,
    UsageInterval,
    UsageSegment,
} from '../types/usage';
import { memoizeByKey } from '../utils/memoize';
import { createEncodedListEntry, createObjectEntry, type StorageEntry } from './entry';

// Usage rows are stored as tuples, which take about a third of the bytes of objects. Segments and totals
// are read by the thousand, so their schemas are compiled; zod uses its regular parser if that fails.

const intervalRowSchema = z
    .tuple([z.string(), z.number(), z.number(), z.enum(['focus', 'distraction', 'neutral']), z.boolean(), z.boolean()])
    .refine(
        ([, start, durationMs]) =>
            Number.isSafeInteger(start) && Number.isInteger(durationMs) && durationMs >= 0 && durationMs < 2 * DAY_MS,
    );

const segmentRowSchema = z.compile(z.tuple([z.int().nonnegative(), intervalRowSchema]));

const checkpointRowSchema = z.tuple([z.iso.date(), intervalRowSchema]);

const totalRowSchema = z.compile(
    z
        .tuple([z.string(), z.number(), z.number(), z.number(), z.number()])
        .refine(
            ([, seconds, focusSeconds, distractionSeconds, remainderMs]) =>
                Math.min(focusSeconds, distractionSeconds, remainderMs) >= 0 &&
                focusSeconds + distractionSeconds <= seconds &&
                [seconds, focusSeconds, distractionSeconds, remainderMs].every(Number.isSafeInteger) &&
                remainderMs < SECOND_MS,
        ),
);

type IntervalRow = z.infer<typeof intervalRowSchema>;
type SegmentRow = z.infer<typeof segmentRowSchema>;
type CheckpointRow = z.infer<typeof checkpointRowSchema>;
type TotalRow = z.infer<typeof totalRowSchema>;

const MAX_INTERNED_HOST_COUNT = 10_000;

// With one string per host, six months of totals take less memory and are faster to group.
const internHost = memoizeByKey(host => host, MAX_INTERNED_HOST_COUNT);

function encodeInterval({ domain, start, end, category, background, isSearchPage }: UsageInterval): IntervalRow {
    return [domain, start, end - start, category, background, isSearchPage];
}

function decodeInterval(date: string, row: IntervalRow): UsageInterval {
    const [domain, start, durationMs, category, background, isSearchPage] = row;
    const inWorkHours = category !== 'neutral';
    return { date, domain, start, end: start + durationMs, inWorkHours, category, background, isSearchPage };
}

export const checkpointEntry: StorageEntry<UsageInterval[]> = createEncodedListEntry(
    'checkpoint',
    checkpointRowSchema,
    {
        decodeRow: ([date, row]) => decodeInterval(date, row),
        encodeRow: (interval): CheckpointRow => [interval.date, encodeInterval(interval)],
    },
);

export function createSegmentsEntry(date: string): StorageEntry<UsageSegment[]> {
    return createEncodedListEntry(`segments:${date}`, segmentRowSchema, {
        decodeRow([durationSec, row]) {
            const interval = decodeInterval(date, row);
            return Object.assign(interval, { id: String(interval.start), durationSec });
        },
        encodeRow: (segment): SegmentRow => [segment.durationSec, encodeInterval(segment)],
    });
}

export function createTotalsEntry(date: string): StorageEntry<DailyDomainTotal[]> {
    return createEncodedListEntry(`totals:${date}`, totalRowSchema, {
        decodeRow([domain, seconds, focusSeconds, distractionSeconds, remainderMs]) {
            return { date, domain: internHost(domain), seconds, focusSeconds, distractionSeconds, remainderMs };
        },
        encodeRow: (total): TotalRow => [
            total.domain,
            total.seconds,
            total.focusSeconds,
            total.distractionSeconds,
            total.remainderMs,
        ],
    });
}

export const retentionEntry = createObjectEntry<RetentionState>(
    'retention',
    z.object({ lastRunDate: z.iso.date().nullable().default(null), datesSinceJump: z.array(z.iso.date()).default([]) }),
);

export const interstitialDismissalsEntry = createObjectEntry<InterstitialDismissals>(
    'interstitialDismissals',
    z.object({ date: z.iso.date().nullable().default(null), count: z.int().nonnegative().default(0) }),
);
