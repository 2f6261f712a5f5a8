// Playback that the app could not count as it happened is counted when the page's reports arrive.
import { MAX_BACKGROUND_MS, MAX_EVENT_GAP_MS } from '../constants/limits';
import type { PageMessage } from '../types/pageScript';
import type { Preferences } from '../types/settings';
import type { SessionState, TimeInterval } from '../types/usage';
import { isInInterval } from '../utils/dates';
import { findTab } from '../utils/tabs';
import { derivePolicy } from './accessPolicy';
import { recordActivity } from './activity';
import { findEffectiveQuota } from './quota';
import type { RuntimeState } from './runtimeState';
import { addActiveTime, getActiveMs, SESSION_TIMEOUT_MS } from './session';

// The page's media clock and the app's clock differ by less than this over one report.
const MIN_LATE_PLAYBACK_MS = 500;

type PlaybackReport = Extract<PageMessage, { type: 'playback' }>;

/** Time in which nothing was counted although the tab of `tabId` was allowed to play. */
export interface UncountedInterval extends TimeInterval {
    tabId: string;
    url: string;
    /** No later report is charged to this interval. */
    expiresAt: number;
    /** If true, reported time is charged forward from `start`; otherwise backward from `end`. */
    isAudibleAtStart: boolean;
    // These three are as they were at `start`, plus what has been charged since.
    remainingBackgroundMs: number;
    preferences: Preferences;
    session: SessionState;
}

export function addUncountedTime(state: RuntimeState, { start, end }: TimeInterval): RuntimeState {
    const { browser, preferences, counting } = state;
    if (end <= start) {
        return state;
    }
    const session = counting.activity ? { ...state.session, pausedAt: start } : state.session;
    const tab = preferences.settings.backgroundPlay ? findTab(browser, browser.playbackTabId) : undefined;
    const expiresAt = end + MAX_EVENT_GAP_MS;
    let { uncounted } = counting;
    if (uncounted?.end === start && uncounted.tabId === tab?.id) {
        uncounted = { ...uncounted, end, expiresAt };
    } else if (tab && !(uncounted && isInInterval(end, { start: uncounted.start, end: uncounted.expiresAt }))) {
        const { remainingBackgroundMs } = counting;
        const page = { tabId: tab.id, url: tab.url, isAudibleAtStart: tab.isAudible };
        uncounted = { ...page, start, end, expiresAt, remainingBackgroundMs, preferences, session };
    }
    return { ...state, session, counting: { ...counting, uncounted } };
}

/** The earlier session resumes once less than its timeout of `uncounted` remains silent. */
function addLateSessionTime({ session, time }: RuntimeState, uncounted: UncountedInterval, countedMs: number) {
    if (session.state !== 'idle' && session.startedAt === uncounted.session.startedAt) {
        return addActiveTime(session, countedMs);
    }
    return uncounted.end - uncounted.start < SESSION_TIMEOUT_MS
        ? addActiveTime({ ...uncounted.session, state: 'paused', pausedAt: time }, getActiveMs(session))
        : session;
}

function chargeLatePlayback(state: RuntimeState, previous: UncountedInterval, playedMs: number): RuntimeState {
    const { start, end, url, isAudibleAtStart, preferences } = previous;
    const { calendar, counting, browser } = state;
    const durationMs = Math.min(playedMs, end - start, previous.remainingBackgroundMs);
    const interval = isAudibleAtStart ? { start, end: start + durationMs } : { start: end - durationMs, end };
    const earlierPolicy = derivePolicy({ ...state, time: interval.start, preferences }, calendar.timeZone);
    const { policy, countedMs } = recordActivity(earlierPolicy, { visibleUrl: null, playingUrl: url }, interval);
    const uncounted = {
        ...previous,
        ...(isAudibleAtStart ? { start: interval.end } : { end: interval.start }),
        remainingBackgroundMs: previous.remainingBackgroundMs - countedMs,
        session: addActiveTime(previous.session, countedMs),
    };
    // A return to the app has already started a new hour.
    const remainingBackgroundMs =
        counting.remainingBackgroundMs - (browser.lifecycleState === 'active' ? 0 : countedMs);
    return derivePolicy(
        {
            ...state,
            usage: policy.usage,
            session: addLateSessionTime(state, uncounted, countedMs),
            counting: { ...counting, uncounted, remainingBackgroundMs },
        },
        calendar.timeZone,
    );
}

/** Charges the part of `playedMs` that has not been counted to the uncounted interval of `tabId`, if there is one. */
function countReportedTime(state: RuntimeState, tabId: string, playedMs: number): RuntimeState {
    const { counting, time } = state;
    const { uncounted, unreportedMs } = counting;
    if (uncounted?.tabId !== tabId || !isInInterval(time, { start: uncounted.start, end: uncounted.expiresAt })) {
        return { ...state, counting: { ...counting, unreportedMs: 0 } };
    }
    const lateMs = Math.round(playedMs) - unreportedMs;
    const reportedState = { ...state, counting: { ...counting, unreportedMs: Math.max(0, -lateMs) } };
    return lateMs < MIN_LATE_PLAYBACK_MS ? reportedState : chargeLatePlayback(reportedState, uncounted, lateMs);
}

export function applyPlaybackReport(previous: RuntimeState, tabId: string, report: PlaybackReport): RuntimeState {
    const state = countReportedTime(previous, tabId, report.playedMs);
    const { counting, quotas, rules, browser, time } = state;
    const { uncounted } = counting;
    // A site with a quota is paused when the hour ends, so its next audible report means Play.
    const canRestartHour =
        report.isAudible && findEffectiveQuota(quotas, rules.matchUrl(findTab(browser, tabId)?.url ?? null));
    return {
        ...state,
        counting: {
            ...counting,
            ...(report.isAudible && { playbackConfirmedUntil: time + MAX_EVENT_GAP_MS }),
            ...(canRestartHour && counting.isBackgroundCapReached && { remainingBackgroundMs: MAX_BACKGROUND_MS }),
            uncounted: uncounted && {
                ...uncounted,
                ...(!report.isAudible && uncounted.tabId === tabId && { isAudibleAtStart: false }),
                ...(canRestartHour &&
                    uncounted.remainingBackgroundMs <= 0 && { remainingBackgroundMs: MAX_BACKGROUND_MS }),
            },
        },
    };
}
