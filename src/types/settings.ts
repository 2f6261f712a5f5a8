export type ReminderSound = 'chime' | 'bell' | 'beep';
export type TimerCorner = 'tl' | 'tr' | 'bl' | 'br';
export type SearchEngine = 'default' | 'alt1' | 'alt2';
export type ThemeMode = 'system' | 'dark' | 'light';
export type AccentColor = 'blue' | 'violet' | 'teal' | 'green' | 'sky' | 'orchid';
export type GrayscaleScope = 'all' | 'distracting' | 'afterSessionLimit';

export interface Settings {
    grayscale: boolean;
    grayscaleScope: GrayscaleScope;
    backgroundPlay: boolean;
    notificationsOn: boolean;
    timerCorner: TimerCorner;
    searchEngine: SearchEngine;
    themeMode: ThemeMode;
    accentColor: AccentColor;
    isWelcomeCompleted: boolean;
    isInterstitialEnabled: boolean;
    isStrictModeEnabled: boolean;
    /** The date on which leaving strict mode was requested. Strict mode ends on any other date. */
    strictModeExitRequestDate: string | null;
}

export interface SessionLimit {
    minutes: number;
    sound: ReminderSound;
    /** 0 plays the reminder once. */
    repeatEveryMin: number;
}

export interface WorkHours {
    enabled: boolean;
    /** Minutes after local midnight, inclusive. */
    startMinute: number;
    /** Exclusive. A value below `startMinute` ends the window on the next day. */
    endMinute: number;
    /** The weekdays on which a window starts; 0 is Sunday. */
    weekdays: number[];
}

/** A change that strict mode defers. It applies on any date other than `requestDate`. */
export type PendingLimitChange =
    | { kind: 'update'; requestDate: string; dailyMinutes: number; enabled: boolean }
    | { kind: 'delete'; requestDate: string };

export interface DomainLimit {
    id: string;
    domain: string;
    dailyMinutes: number;
    enabled: boolean;
    createdAt: string;
    /** A "Today only" raise: replaces `dailyMinutes` on `date`. */
    override: { date: string; dailyMinutes: number } | null;
    pendingChange: PendingLimitChange | null;
}

export interface DistractingDomain {
    domain: string;
    addedAt: string;
}
