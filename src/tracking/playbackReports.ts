// What a page's playback report changes in the counting.
import { MAX_BACKGROUND_MS, MAX_EVENT_GAP_MS } from '../constants/limits';
import type { PageMessage } from '../types/pageScript';
import { findTab } from '../utils/tabs';
import { chargeLatePlayback, isAwaitingReports } from './latePlayback';
import { findEffectiveQuota } from './quota';
import type { RuntimeState } from './runtimeState';

// The page's media clock and the app's clock differ by less than this over one report.
const MIN_LATE_PLAYBACK_MS = 500;

type PlaybackReport = Extract<PageMessage, { type: 'playback' }>;

/** Resets each `remainingBackgroundMs` that has reached 0. */
function resetReachedBackgroundCaps(state: RuntimeState): RuntimeState {
    const { counting } = state;
    const resetIfReached = (remainingMs: number) => (remainingMs > 0 ? remainingMs : MAX_BACKGROUND_MS);
    const uncounted = counting.uncounted && {
        ...counting.uncounted,
        remainingBackgroundMs: resetIfReached(counting.uncounted.remainingBackgroundMs),
    };
    // A cap that is reached in this same event has yet to pause the page.
    const remainingBackgroundMs = counting.isBackgroundCapReached ? MAX_BACKGROUND_MS : counting.remainingBackgroundMs;
    return { ...state, counting: { ...counting, uncounted, remainingBackgroundMs } };
}

function confirmPlayback(previous: RuntimeState, tabId: string): RuntimeState {
    const { counting, quotas, rules, browser, time } = previous;
    const state = { ...previous, counting: { ...counting, playbackConfirmedUntil: time + MAX_EVENT_GAP_MS } };
    const quota = findEffectiveQuota(quotas, rules.matchUrl(findTab(browser, tabId)?.url ?? null));
    // A site with a quota is paused at the background cap, so its next audible report means Play.
    return quota ? resetReachedBackgroundCaps(state) : state;
}

/** Charges the part of `playedMs` that has not been counted to the uncounted interval of `tabId`, if there is one. */
function countReportedTime(state: RuntimeState, tabId: string, playedMs: number): RuntimeState {
    const { counting, time } = state;
    const { uncounted, unreportedMs } = counting;
    if (uncounted?.tabId !== tabId || !isAwaitingReports(uncounted, time)) {
        return { ...state, counting: { ...counting, unreportedMs: 0 } };
    }
    const lateMs = Math.round(playedMs) - unreportedMs;
    const reportedState = { ...state, counting: { ...counting, unreportedMs: Math.max(0, -lateMs) } };
    return lateMs < MIN_LATE_PLAYBACK_MS ? reportedState : chargeLatePlayback(reportedState, uncounted, lateMs);
}

export function applyPlaybackReport(previous: RuntimeState, tabId: string, report: PlaybackReport): RuntimeState {
    const state = report.isAudible ? confirmPlayback(previous, tabId) : previous;
    return countReportedTime(state, tabId, report.playedMs);
}
