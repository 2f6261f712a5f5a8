import { z } from 'zod';
import { MAX_DAILY_MINUTES, MAX_DOMAIN_LENGTH, MAX_REPEAT_MINUTES, MAX_SESSION_MINUTES } from '../constants/limits';
import { MINUTES_PER_DAY } from '../constants/time';
import type { DistractingDomain, DomainLimit, SessionLimit, Settings, WorkHours } from '../types/settings';
import { createListEntry, createObjectEntry } from './entry';

const domainSchema = z.string().min(1).max(MAX_DOMAIN_LENGTH);
const dailyMinutesSchema = z.int().min(1).max(MAX_DAILY_MINUTES);
const minuteOfDaySchema = z.int().min(0).lt(MINUTES_PER_DAY);

export const settingsEntry = createObjectEntry<Settings>(
    'settings',
    z.object({
        grayscale: z.boolean(),
        grayscaleScope: z.enum(['all', 'distracting', 'afterSessionLimit']),
        backgroundPlay: z.boolean(),
        notificationsOn: z.boolean(),
        timerCorner: z.enum(['tl', 'tr', 'bl', 'br']),
        searchEngine: z.enum(['default', 'alt1', 'alt2']),
        themeMode: z.enum(['system', 'dark', 'light']),
        accentColor: z.enum(['blue', 'violet', 'teal', 'green', 'sky', 'orchid']),
        isWelcomeCompleted: z.boolean(),
        isInterstitialEnabled: z.boolean(),
        isStrictModeEnabled: z.boolean(),
        strictModeExitRequestDate: z.iso.date().nullable(),
    }),
    {
        grayscale: false,
        grayscaleScope: 'all',
        backgroundPlay: false,
        notificationsOn: false,
        timerCorner: 'br',
        searchEngine: 'default',
        themeMode: 'system',
        accentColor: 'blue',
        isWelcomeCompleted: false,
        isInterstitialEnabled: false,
        isStrictModeEnabled: false,
        strictModeExitRequestDate: null,
    },
);

export const sessionLimitEntry = createObjectEntry<SessionLimit>(
    'sessionLimit',
    z.object({
        minutes: z.int().min(1).max(MAX_SESSION_MINUTES),
        sound: z.enum(['chime', 'bell', 'beep']),
        repeatEveryMin: z.int().min(0).max(MAX_REPEAT_MINUTES),
    }),
    { minutes: 20, sound: 'chime', repeatEveryMin: 0 },
);

/** Also validates the Work hours form, which shows these messages. */
export const workHoursSchema = z
    .object({
        enabled: z.boolean(),
        startMinute: minuteOfDaySchema,
        endMinute: minuteOfDaySchema,
        weekdays: z.array(z.int().min(0).max(6)).min(1, 'Keep at least one day'),
    })
    .refine(workHours => workHours.startMinute !== workHours.endMinute, 'Start must differ from end');

export const workHoursEntry = createObjectEntry<WorkHours>('workHours', workHoursSchema, {
    enabled: false,
    startMinute: 9 * 60,
    endMinute: 17 * 60,
    weekdays: [1, 2, 3, 4, 5],
});

const pendingChangeSchema = z.discriminatedUnion('kind', [
    z.object({
        kind: z.literal('update'),
        requestDate: z.iso.date(),
        dailyMinutes: dailyMinutesSchema,
        enabled: z.boolean(),
    }),
    z.object({ kind: z.literal('delete'), requestDate: z.iso.date() }),
]);

export const domainLimitsEntry = createListEntry<DomainLimit>(
    'domainLimits',
    z.object({
        id: z.string(),
        domain: domainSchema,
        dailyMinutes: dailyMinutesSchema,
        enabled: z.boolean(),
        createdAt: z.string(),
        override: z.object({ date: z.iso.date(), dailyMinutes: dailyMinutesSchema }).nullable(),
        pendingChange: pendingChangeSchema.nullable(),
    }),
);

export const distractingDomainsEntry = createListEntry<DistractingDomain>(
    'distractingDomains',
    z.object({ domain: domainSchema, addedAt: z.string() }),
);
