import { z } from 'zod';
import { MAX_REPEAT_MINUTES, MAX_SESSION_MINUTES } from '../constants/limits';
import { DEFAULT_READER_TEXT_SIZE } from '../constants/reader';
import {
    scrollThresholdSchema,
    type AggregateLimit,
    type DomainLimit,
    type ListedPattern,
    type PendingChange,
    type Schedule,
    type TemporaryBlocks,
} from './rules';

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
    isWorkHoursBlockEnabled: z.boolean().default(false),
    scrollThresholdScreenCount: scrollThresholdSchema.default(null),
    /** Whether Setup or the start page has offered scroll stops and received an answer. */
    isScrollStopOfferAnswered: z.boolean().default(false),
    shouldHideYouTubeRecommendations: z.boolean().default(false),
    shouldHideYouTubeShorts: z.boolean().default(false),
    /** In points. */
    readerTextSize: z.int().min(12).max(40).default(DEFAULT_READER_TEXT_SIZE),
    /** The first date of the latest week whose review has been opened. */
    reviewedWeekStartDate: z.iso.date().nullable().default(null),
    /** The first date of the latest week whose suggestion has been accepted or declined. */
    answeredWeekStartDate: z.iso.date().nullable().default(null),
    lastBackupDate: z.iso.date().nullable().default(null),
});

export const sessionLimitSchema = z.object({
    minutes: z.int().min(1).max(MAX_SESSION_MINUTES).default(20),
    sound: z.enum(['chime', 'bell', 'beep']).default('chime'),
    /** 0 plays the reminder once. */
    repeatEveryMin: z.int().min(0).max(MAX_REPEAT_MINUTES).default(0),
});

export type Settings = z.infer<typeof settingsSchema>;
export type SessionLimit = z.infer<typeof sessionLimitSchema>;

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
    workHours: Schedule;
    nightlyBlockSchedule: Schedule;
    domainLimits: DomainLimit[];
    aggregateLimit: AggregateLimit;
    distractingDomains: ListedPattern[];
    allowlist: ListedPattern[];
    temporaryBlocks: TemporaryBlocks;
    pendingChanges: PendingChange[];
}

export type PreferenceName = keyof Preferences;
