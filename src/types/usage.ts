import type { DomainLimit } from './settings';

export type UsageCategory = 'focus' | 'distraction' | 'neutral';

/** Epoch milliseconds; `start` is inclusive and `end` exclusive. */
export interface TimeInterval {
    start: number;
    end: number;
}

/** Counted time on one host that crosses neither midnight nor a work-hour edge. */
export interface UsageInterval extends TimeInterval {
    /** The local date at the time of recording, as YYYY-MM-DD. */
    date: string;
    /** The normalized host, including any subdomain. */
    domain: string;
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

export interface DailyDomainTotal {
    date: string;
    domain: string;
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

/** A limit together with today's usage of the hosts that it covers. */
export interface Quota {
    limit: DomainLimit;
    /** Today's allowance, including a "Today only" raise. */
    allowedMinutes: number;
    usedMs: number;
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
    /** Hosts that were counted or confirmed in this session, and so need no interstitial. */
    openedHosts: string[];
}

/** What is being counted. */
export interface Activity {
    tabId: string;
    host: string;
    isSearchPage: boolean;
    background: boolean;
}

export interface RetentionState {
    lastRunDate: string | null;
    /** The dates on which the app has run since an implausible date jump; empty when there was none. */
    datesSinceJump: string[];
}

/** How often "Not now" was chosen on `date`. */
export interface InterstitialDismissals {
    date: string | null;
    count: number;
}
