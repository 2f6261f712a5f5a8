// Decides how much of the time between two events is counted.
import { MAX_BACKGROUND_MS, MAX_EVENT_GAP_MS } from '../constants/limits';
import type { Activity, TimeInterval } from '../types/usage';
import { reuseIfEqual, updateFields } from '../utils/memoize';
import { clampNumber } from '../utils/numbers';
import { advancePolicy } from './accessPolicy';
import { findVisibleTab, recordActivity } from './activity';
import { addUncountedTime, type UncountedInterval } from './latePlayback';
import type { RuntimeState } from './runtimeState';
import { addActiveTime, advanceSession, confirmSite, endTimedOutSession } from './session';
import { saveCheckpoint } from './usageState';

export interface CountingState {
    activity: Activity | null;
    /** Playback is counted until this epoch time, 15 s after its last report. */
    playbackConfirmedUntil: number;
    /** Audible time that has been counted and that no report has covered yet. */
    unreportedMs: number;
    remainingBackgroundMs: number;
    /** Whether `remainingBackgroundMs` was 0 at the end of the last event. */
    isBackgroundCapReached: boolean;
    uncounted: UncountedInterval | null;
}

export const INITIAL_COUNTING: CountingState = {
    activity: null,
    playbackConfirmedUntil: 0,
    unreportedMs: 0,
    remainingBackgroundMs: MAX_BACKGROUND_MS,
    isBackgroundCapReached: false,
    uncounted: null,
};

function countActivity(state: RuntimeState, activity: Activity, interval: TimeInterval): RuntimeState {
    const { policy, countedMs } = recordActivity(state, activity, interval);
    const { counting, session, browser } = state;
    return {
        ...policy,
        session: addActiveTime(session, countedMs),
        counting: {
            ...counting,
            unreportedMs: counting.unreportedMs + (browser.tabs.some(tab => tab.isAudible) ? countedMs : 0),
            remainingBackgroundMs: counting.remainingBackgroundMs - (activity.visibleUrl ? 0 : countedMs),
        },
    };
}

/** The part of `interval` in which playback is confirmed by a report and within the background cap. */
function getPlaybackInterval(counting: CountingState, { start, end }: TimeInterval): TimeInterval {
    const latestEnd = Math.min(counting.playbackConfirmedUntil, start + counting.remainingBackgroundMs);
    return { start, end: counting.activity?.playingUrl ? clampNumber(latestEnd, start, end) : start };
}

/** Pauses the session at the start of `interval`, and keeps `interval` for the reports that may arrive late. */
function skipInterval(state: RuntimeState, interval: TimeInterval): RuntimeState {
    if (interval.end <= interval.start) {
        return state;
    }
    const { counting, session } = state;
    return {
        ...state,
        session: counting.activity ? { ...session, pausedAt: interval.start } : session,
        counting: { ...counting, uncounted: addUncountedTime(state, interval) },
    };
}

/** Charges the interval from `previous.time` to `now` to the activity that ran during it. */
export function countElapsedTime(previous: RuntimeState, now: number): RuntimeState {
    const { activity } = previous.counting;
    const start = previous.time;
    // A longer gap between two events means sleep, a frozen app or a change of the clock.
    const end = now - start > MAX_EVENT_GAP_MS ? start : Math.max(start, now);
    const playback = getPlaybackInterval(previous.counting, { start, end });

    // First the part with playback, beside the visible page if there is one, and then the part without.
    let state = activity?.playingUrl ? countActivity(previous, activity, playback) : previous;
    state = activity?.visibleUrl
        ? countActivity(state, { ...activity, playingUrl: null }, { start: playback.end, end })
        : skipInterval(state, { start: playback.end, end: now });
    return advancePolicy(updateFields(state, { session: endTimedOutSession(state.session, now) }), now);
}

/** Selects what is counted until the next event, and starts or pauses the session accordingly. */
export function selectActivity(state: RuntimeState): RuntimeState {
    const { browser, rules, preferences, counting, usage, time } = state;
    const visibleTab = findVisibleTab(state);
    const remainingBackgroundMs = visibleTab ? MAX_BACKGROUND_MS : counting.remainingBackgroundMs;
    // The clock may have been set back since the last report.
    const playbackConfirmedUntil = Math.min(counting.playbackConfirmedUntil, time + MAX_EVENT_GAP_MS);
    const canCountPlayback = remainingBackgroundMs > 0 && time < playbackConfirmedUntil;
    const playingTab = canCountPlayback ? browser.tabs.find(tab => tab.isAudible && tab !== visibleTab) : undefined;
    const match = rules.matchUrl((visibleTab ?? playingTab)?.url ?? null);
    const activity = reuseIfEqual(
        counting.activity,
        match && { visibleUrl: visibleTab?.url ?? null, playingUrl: playingTab?.url ?? null },
    );
    const isBackgroundCapReached = remainingBackgroundMs <= 0;
    return updateFields(state, {
        counting: updateFields(counting, {
            activity,
            playbackConfirmedUntil,
            remainingBackgroundMs,
            isBackgroundCapReached,
        }),
        session: advanceSession(confirmSite(state.session, match), activity !== null, preferences.sessionLimit, time),
        usage: activity ? usage : saveCheckpoint(usage),
    });
}
