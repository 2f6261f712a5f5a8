import { z } from 'zod';
import { MAX_DAILY_MINUTES, MAX_DOMAIN_LENGTH, MAX_REPEAT_MINUTES, MAX_SESSION_MINUTES } from '../constants/limits';
import { MINUTES_PER_DAY } from '../constants/time';

const domainSchema = z.string().min(1).max(MAX_DOMAIN_LENGTH);
const dailyMinutesSchema = z.int().min(1).max(MAX_DAILY_MINUTES);
const minuteOfDaySchema = z.int().min(0).lt(MINUTES_PER_DAY);

export const settingsSchema = z.object({
    grayscale: z.boolean().default(false),
    grayscaleScope: z.enum(['all', 'distracting', 'afterSessionLimit']).default('all'),
    backgroundPlay: z.boolean().default(false),
    notificationsOn: z.boolean().default(false),
    timerCorner: z.enum(['tl', 'tr', 'bl', 'br']).default('br'),
    searchEngine: z.enum(['default', 'alt1', 'alt2']).default('default'),
    themeMode: z.enum(['system', 'dark', 'light']).default('system'),
    accentColor: z.enum(['blue', 'violet', 'teal', 'green', 'sky', 'orchid']).default('blue'),
    isWelcomeCompleted: z.boolean().default(false),
    isInterstitialEnabled: z.boolean().default(false),
    isStrictModeEnabled: z.boolean().default(false),
    /** The date on which leaving strict mode was requested. Strict mode ends on any other date. */
    strictModeExitRequestDate: z.iso.date().nullable().default(null),
});

export const sessionLimitSchema = z.object({
    minutes: z.int().min(1).max(MAX_SESSION_MINUTES).default(20),
    sound: z.enum(['chime', 'bell', 'beep']).default('chime'),
    /** 0 plays the reminder once. */
    repeatEveryMin: z.int().min(0).max(MAX_REPEAT_MINUTES).default(0),
});

/** Also validates the Work hours form, which shows these messages. */
export const workHoursSchema = z
    .object({
        enabled: z.boolean().default(false),
        /** Minutes after local midnight, inclusive. */
        startMinute: minuteOfDaySchema.default(9 * 60),
        /** Exclusive. A value below `startMinute` ends the window on the next day. */
        endMinute: minuteOfDaySchema.default(17 * 60),
        /** The weekdays on which a window starts; 0 is Sunday. */
        weekdays: z.array(z.int().min(0).max(6)).min(1, 'Keep at least one day').default([1, 2, 3, 4, 5]),
    })
    .refine(workHours => workHours.startMinute !== workHours.endMinute, 'Start must differ from end');

/** A change that strict mode defers. It applies on any date other than `requestDate`. */
const pendingChangeSchema = z.discriminatedUnion('kind', [
    z.object({
        kind: z.literal('update'),
        requestDate: z.iso.date(),
        dailyMinutes: dailyMinutesSchema,
        enabled: z.boolean(),
    }),
    z.object({ kind: z.literal('delete'), requestDate: z.iso.date() }),
]);

export const domainLimitSchema = z.object({
    id: z.string(),
    domain: domainSchema,
    dailyMinutes: dailyMinutesSchema,
    enabled: z.boolean(),
    createdAt: z.string(),
    /** A "Today only" raise: replaces `dailyMinutes` on `date`. */
    override: z.object({ date: z.iso.date(), dailyMinutes: dailyMinutesSchema }).nullable(),
    pendingChange: pendingChangeSchema.nullable(),
});

export const distractingDomainSchema = z.object({ domain: domainSchema, addedAt: z.string() });

export type Settings = z.infer<typeof settingsSchema>;
export type SessionLimit = z.infer<typeof sessionLimitSchema>;
export type WorkHours = z.infer<typeof workHoursSchema>;
export type PendingLimitChange = z.infer<typeof pendingChangeSchema>;
export type DomainLimit = z.infer<typeof domainLimitSchema>;
export type DistractingDomain = z.infer<typeof distractingDomainSchema>;

export type ReminderSound = SessionLimit['sound'];
export type TimerCorner = Settings['timerCorner'];
export type SearchEngine = Settings['searchEngine'];
export type ThemeMode = Settings['themeMode'];
export type AccentColor = Settings['accentColor'];
export type GrayscaleScope = Settings['grayscaleScope'];

/** Everything that the user sets. Each field is stored under its own name. */
export interface Preferences {
    settings: Settings;
    sessionLimit: SessionLimit;
    workHours: WorkHours;
    domainLimits: DomainLimit[];
    distractingDomains: DistractingDomain[];
}

export type PreferenceName = keyof Preferences;
