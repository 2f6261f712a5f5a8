// Playback that the app could not count as it happened is counted when the page's reports arrive.
import { MAX_EVENT_GAP_MS } from '../constants/limits';
import type { OpenTab } from '../types/browser';
import type { Preferences } from '../types/settings';
import type { SessionState, TimeInterval } from '../types/usage';
import { isInInterval } from '../utils/dates';
import { findTab } from '../utils/tabs';
import { derivePolicy, getWindowAccess } from './accessPolicy';
import { recordActivity } from './activity';
import type { RuntimeState } from './runtimeState';
import { addActiveTime, getActiveMs, SESSION_TIMEOUT_MS } from './session';

/** Time in which nothing was counted although the tab of `tabId` was allowed to play. Each charge shortens it. */
export interface UncountedInterval extends TimeInterval {
    tabId: string;
    url: string;
    /** No later report is charged to this interval. */
    expiresAt: number;
    /** Reports carry no timestamp: if true, they are charged forward from `start`, otherwise backward from `end`. */
    isAudibleAtStart: boolean;
    // These three are as they were when counting stopped, plus what has been charged since.
    remainingBackgroundMs: number;
    preferences: Preferences;
    session: SessionState & { pausedAt: number };
}

export function isAwaitingReports({ start, expiresAt }: UncountedInterval, time: number): boolean {
    return isInInterval(time, { start, end: expiresAt });
}

function createUncountedInterval(state: RuntimeState, tab: OpenTab, { start, end }: TimeInterval): UncountedInterval {
    return {
        start,
        end,
        tabId: tab.id,
        url: tab.url,
        expiresAt: end + MAX_EVENT_GAP_MS,
        isAudibleAtStart: tab.isAudible,
        remainingBackgroundMs: state.counting.remainingBackgroundMs,
        preferences: state.preferences,
        session: { ...state.session, pausedAt: start },
    };
}

function mergeUncountedIntervals(earlier: UncountedInterval, later: UncountedInterval): UncountedInterval {
    const isEarlierCurrent = isAwaitingReports(earlier, later.end);
    if (earlier.end !== later.start || earlier.tabId !== later.tabId) {
        return isEarlierCurrent ? earlier : later;
    }
    // Playback that starts during `later` does so under the rules of `later`, which the user may have edited.
    return isEarlierCurrent || later.isAudibleAtStart
        ? { ...earlier, end: later.end, expiresAt: later.expiresAt }
        : { ...later, start: earlier.start, session: earlier.session };
}

/** The value of `state.counting.uncounted` after `interval`, in which nothing was counted. */
export function addUncountedTime(state: RuntimeState, interval: TimeInterval): UncountedInterval | null {
    const { browser, preferences, counting } = state;
    const tab = preferences.settings.backgroundPlay && findTab(browser, browser.playbackTabId);
    if (!tab) {
        return counting.uncounted;
    }
    const uncounted = createUncountedInterval(state, tab, interval);
    return counting.uncounted ? mergeUncountedIntervals(counting.uncounted, uncounted) : uncounted;
}

/** A session that timed out during `uncounted` resumes once less than its timeout remains silent. */
function addLateSessionTime({ session, time }: RuntimeState, uncounted: UncountedInterval, countedMs: number) {
    if (session.state !== 'idle' && session.startedAt === uncounted.session.startedAt) {
        return addActiveTime(session, countedMs);
    }
    return time - uncounted.session.pausedAt < SESSION_TIMEOUT_MS
        ? addActiveTime({ ...uncounted.session, state: 'paused', pausedAt: time }, getActiveMs(session))
        : session;
}

/** Records as much of `playedMs` as `uncounted`, its quota, its block windows and its background cap allow. */
function recordLatePlayback(state: RuntimeState, uncounted: UncountedInterval, playedMs: number) {
    const { start, url, isAudibleAtStart, remainingBackgroundMs, preferences, session } = uncounted;
    const startPolicy = derivePolicy({ ...state, time: start, preferences }, state.calendar.timeZone);
    // The page suspends its own media at `blockStartsAt`, so nothing played after that.
    const blockStartsAt = start + getWindowAccess(startPolicy.rules.matchUrl(url), startPolicy).remainingMs;
    const end = Math.min(uncounted.end, blockStartsAt);
    const durationMs = Math.min(playedMs, end - start, remainingBackgroundMs);
    const interval = isAudibleAtStart ? { start, end: start + durationMs } : { start: end - durationMs, end };
    const { policy, countedMs } = recordActivity(startPolicy, { visibleUrl: null, playingUrl: url }, interval);
    const remainder: UncountedInterval = {
        ...uncounted,
        ...(isAudibleAtStart ? { start: interval.end } : { end: interval.start }),
        remainingBackgroundMs: remainingBackgroundMs - countedMs,
        session: { ...addActiveTime(session, countedMs), pausedAt: session.pausedAt + countedMs },
    };
    return { usage: policy.usage, countedMs, remainder };
}

export function chargeLatePlayback(state: RuntimeState, uncounted: UncountedInterval, playedMs: number): RuntimeState {
    const { usage, countedMs, remainder } = recordLatePlayback(state, uncounted, playedMs);
    // A return to the app has reset `remainingBackgroundMs` since that playback.
    const backgroundMs = state.browser.lifecycleState === 'active' ? 0 : countedMs;
    const counting = {
        ...state.counting,
        uncounted: remainder,
        remainingBackgroundMs: state.counting.remainingBackgroundMs - backgroundMs,
    };
    const session = addLateSessionTime(state, remainder, countedMs);
    return derivePolicy({ ...state, usage, counting, session }, state.calendar.timeZone);
}
