// The small per-day values that only the reports read.
import { z } from 'zod';
import { HOURS_PER_DAY } from '../constants/reports';
import { MINUTES_PER_DAY } from '../constants/time';
import type { DayAllowances, DayTimeline } from '../types/usage';
import { createNullableEntry, type StorageEntry } from './entry';
import { getDayKey } from './keys';

const durationSchema = z.number().min(0).max(Number.MAX_SAFE_INTEGER);

const timelineSchema = z.compile(
    z.object({
        secondsByMinute: z.array(durationSchema).length(MINUTES_PER_DAY),
        distractingSecondsByHour: z.array(durationSchema).length(HOURS_PER_DAY),
    }),
);

const allowancesSchema = z.compile(
    z.object({ limits: z.array(z.tuple([z.string(), durationSchema])), allowlist: z.array(z.string()) }),
);

export function createTimelineEntry(date: string): StorageEntry<DayTimeline | null> {
    return createNullableEntry(getDayKey('timeline', date), timelineSchema);
}

export function createAllowancesEntry(date: string): StorageEntry<DayAllowances | null> {
    return createNullableEntry(getDayKey('allowances', date), allowancesSchema);
}
