import type { Limit } from './rules';

export type UsageCategory = 'focus' | 'distraction' | 'neutral';

/** Epoch milliseconds; `start` is inclusive and `end` exclusive. */
export interface TimeInterval {
    start: number;
    end: number;
}

/** What usage is recorded under. */
export interface Site {
    /** The normalized host, including any subdomain. For a proxied copy, that of the original. */
    domain: string;
    /** The longest prefix that a user's pattern or a known section matched; never a full path. */
    pathPrefix?: string | null;
    /** For a proxied copy, the pattern key of the proxy. */
    proxyPattern?: string;
}

/** Counted time on one site that crosses neither midnight nor a work-hour edge. */
export interface UsageInterval extends TimeInterval, Site {
    /** The local date at the time of recording, as YYYY-MM-DD. */
    date: string;
    inWorkHours: boolean;
    category: UsageCategory;
    background: boolean;
    isSearchPage: boolean;
}

export interface UsageSegment extends UsageInterval {
    id: string;
    /** The whole seconds that this segment added to its `DailyDomainTotal`. */
    durationSec: number;
}

/** The figures of one site and date that are not part of any total time. */
export interface SiteCounts extends Site {
    date: string;
    /** In viewport heights. Absent from rows of format 1, which did not count scrolling. */
    scrolledScreenCount?: number;
    scrollStopCount?: number;
    /** How often the user left at a scroll stop or at the interstitial. */
    exitCount?: number;
    /** Audio of this site behind another page, by the site key of that page. */
    concurrentPlaybackSeconds?: Record<string, number>;
}

export interface DailyDomainTotal extends SiteCounts {
    seconds: number;
    focusSeconds: number;
    distractionSeconds: number;
    /** Counted time that does not yet amount to a whole second, 0-999. */
    remainderMs: number;
}

export interface DayUsage {
    totals: DailyDomainTotal[];
    segments: UsageSegment[];
}

/** When a day's time was spent, by the wall clock. Derived from the day's segments. */
export interface DayTimeline {
    secondsByMinute: number[];
    /** On the sites that were marked distracting, inside or outside work hours. */
    distractingSecondsByHour: number[];
}

/** The rules that were last in force on a day. */
export interface DayAllowances {
    /** Each enabled domain limit, including a "Today only" raise and a quota extension. */
    limits: [pattern: string, allowedMs: number][];
    /** Pattern keys. */
    allowlist: string[];
}

/** An increment to a day's usage. */
export type UsageRecord = UsageInterval | SiteCounts;

/** A limit together with today's usage of the sites that it covers. */
export interface Quota {
    limit: Limit;
    /** The limit's pattern key; null for the aggregate limit. */
    pattern: string | null;
    /** Today's allowance, including a "Today only" raise and a quota extension. */
    allowedMs: number;
    usedMs: number;
    /** The part of `usedMs` that played behind other pages. */
    concurrentMs: number;
    remainingMs: number;
}

export interface SessionState {
    state: 'idle' | 'active' | 'paused' | 'exceeded';
    startedAt: number;
    /** Has millisecond precision. */
    activeSec: number;
    alertedAt: number | null;
    /** `activeSec` at the last reminder, from which repeats are measured. */
    alertedActiveSec: number;
    pausedAt: number | null;
    isTimerHidden: boolean;
    /** The keys of the distracting patterns that were counted or confirmed, and so need no interstitial. */
    confirmedPatterns: string[];
    /** On distracting sites, since the last "Keep going". */
    scrolledScreenCount: number;
    /** Includes a stop that is due. */
    scrollStopCount: number;
    /** Where a scroll stop is due. It includes always-allowed sections only after a swipe through videos there. */
    scrollStopScope: 'none' | 'distracting' | 'includingAllowed';
}

/** What is being counted. At least one URL is not null. */
export interface Activity {
    /** The loaded page on screen. */
    visibleUrl: string | null;
    /** The page that is audible without being on screen. */
    playingUrl: string | null;
}
