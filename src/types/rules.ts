// The rules that strict mode protects.
import { z } from 'zod';
import { MAX_DAILY_MINUTES, MAX_DOMAIN_LENGTH, MAX_PATH_PREFIX_LENGTH } from '../constants/limits';
import { SCROLL_THRESHOLDS } from '../constants/presets';
import { MINUTES_PER_DAY } from '../constants/time';

export const AGGREGATE_LIMIT_ID = 'aggregate';

const dailyMinutesSchema = z.int().min(1).max(MAX_DAILY_MINUTES);
const minuteOfDaySchema = z.int().min(0).lt(MINUTES_PER_DAY);

const sitePatternSchema = z.object({
    domain: z.string().min(1).max(MAX_DOMAIN_LENGTH),
    /** Whole path segments, as `normalizePath` returns them; null for a whole site. */
    pathPrefix: z.string().startsWith('/').max(MAX_PATH_PREFIX_LENGTH).nullable().default(null),
});

export const listedPatternSchema = sitePatternSchema.extend({ addedAt: z.string() });

const limitFields = {
    /** Replaces `dailyMinutes` on Saturday and Sunday. */
    weekendMinutes: dailyMinutesSchema.nullable().default(null),
    /** A "Today only" raise, which replaces the day's minutes until the epoch time `endsAt`. */
    override: z.object({ dailyMinutes: dailyMinutesSchema, endsAt: z.int() }).nullable().default(null),
    /** "5 more minutes": the allowance is at least `allowedMs`, and cannot be extended again, until `endsAt`. */
    quotaExtension: z.object({ allowedMs: z.int().nonnegative(), endsAt: z.int() }).nullable().default(null),
};

export const domainLimitSchema = sitePatternSchema.extend({
    id: z.string(),
    dailyMinutes: dailyMinutesSchema,
    enabled: z.boolean(),
    createdAt: z.string(),
    ...limitFields,
});

/** One quota over everything that is marked distracting. */
export const aggregateLimitSchema = z.object({
    id: z.literal(AGGREGATE_LIMIT_ID).default(AGGREGATE_LIMIT_ID),
    dailyMinutes: dailyMinutesSchema.default(60),
    enabled: z.boolean().default(false),
    ...limitFields,
});

/** Also validates the schedule forms, which show these messages. */
function createScheduleSchema(startHour: number, endHour: number, weekdays: number[]) {
    return z
        .object({
            enabled: z.boolean().default(false),
            /** Minutes after local midnight, inclusive. */
            startMinute: minuteOfDaySchema.default(startHour * 60),
            /** Exclusive. A value below `startMinute` ends the window on the next day. */
            endMinute: minuteOfDaySchema.default(endHour * 60),
            /** The weekdays on which a window starts; 0 is Sunday. */
            weekdays: z.array(z.int().min(0).max(6)).min(1, 'Keep at least one day').default(weekdays),
        })
        .refine(schedule => schedule.startMinute !== schedule.endMinute, 'Start must differ from end');
}

export const workHoursSchema = createScheduleSchema(9, 17, [1, 2, 3, 4, 5]);
export const nightlyBlockScheduleSchema = createScheduleSchema(23, 7, [0, 1, 2, 3, 4, 5, 6]);

/** Null switches scroll stops off. */
export const scrollThresholdSchema = z.literal(SCROLL_THRESHOLDS).nullable();

/** "Focus now" and "Take a break". A break also closes `domains`. */
export const temporaryBlocksSchema = z.object({
    manualBlock: z.object({ endsAt: z.int() }).nullable().default(null),
    reminderBlock: z
        .object({ endsAt: z.int(), domains: z.array(z.string()) })
        .nullable()
        .default(null),
});

/** The new value of one rule. */
const ruleChangeSchema = z.discriminatedUnion('rule', [
    /** A null `limit` deletes it. */
    z.object({ rule: z.literal('domainLimits'), id: z.string(), limit: domainLimitSchema.nullable() }),
    z.object({ rule: z.literal('aggregateLimit'), limit: aggregateLimitSchema }),
    z.object({ rule: z.enum(['distractingDomains', 'allowlist']), pattern: z.string().min(1), isListed: z.boolean() }),
    z.object({ rule: z.enum(['workHours', 'nightlyBlockSchedule']), schedule: workHoursSchema }),
    z.object({
        rule: z.enum(['isStrictModeEnabled', 'isInterstitialEnabled', 'isWorkHoursBlockEnabled']),
        value: z.boolean(),
    }),
    z.object({ rule: z.literal('scrollThresholdScreenCount'), value: scrollThresholdSchema }),
]);

/** A change that strict mode defers until the epoch time `effectiveAt`. */
export const pendingChangeSchema = z.object({ change: ruleChangeSchema, effectiveAt: z.int() });

export type SitePattern = z.infer<typeof sitePatternSchema>;
export type ListedPattern = z.infer<typeof listedPatternSchema>;
export type DomainLimit = z.infer<typeof domainLimitSchema>;
export type AggregateLimit = z.infer<typeof aggregateLimitSchema>;
export type Limit = DomainLimit | AggregateLimit;
export type Schedule = z.infer<typeof workHoursSchema>;
export type TemporaryBlocks = z.infer<typeof temporaryBlocksSchema>;
export type RuleChange = z.infer<typeof ruleChangeSchema>;
export type PendingChange = z.infer<typeof pendingChangeSchema>;

export type PatternListName = 'distractingDomains' | 'allowlist';
export type BlockSource = 'nightlyBlockSchedule' | 'workHours' | keyof TemporaryBlocks;
export type BlockReason = 'quota' | BlockSource;
