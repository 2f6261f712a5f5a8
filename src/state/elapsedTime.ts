import { MAX_BACKGROUND_MS } from '../constants/limits';
import { SECOND_MS } from '../constants/time';
import { addActiveTime, IDLE_SESSION, SESSION_TIMEOUT_MS } from '../tracking/session';
import type { Activity, SessionState, TimeInterval } from '../types/usage';
import { isInInterval } from '../utils/dates';

const MAX_UPDATE_GAP_MS = 15 * SECOND_MS;
const PLAYBACK_REPORT_TIMEOUT_MS = 3 * SECOND_MS;

/** Background playback during which the app was frozen. It counts as far as the page's reports confirm it. */
interface UnconfirmedInterval extends TimeInterval {
    activity: Activity;
    maxCountedMs: number;
    countedMs: number;
}

type RecordActivity = (activity: Activity, interval: TimeInterval) => number;

/** Decides how much of the time between two tracker updates is counted. */
export function createElapsedTimeCounter(recordActivity: RecordActivity) {
    let remainingBackgroundMs = MAX_BACKGROUND_MS;
    let unconfirmed: UnconfirmedInterval | null = null;

    /** Returns the duration that was counted at once. */
    function countInterval(activity: Activity, interval: TimeInterval): number {
        const elapsedMs = interval.end - interval.start;
        if (!activity.background) {
            return elapsedMs > MAX_UPDATE_GAP_MS ? 0 : recordActivity(activity, interval);
        }
        const maxCountedMs = Math.min(elapsedMs, remainingBackgroundMs);
        if (elapsedMs > MAX_UPDATE_GAP_MS) {
            unconfirmed = { ...interval, activity, maxCountedMs, countedMs: 0 };
            return 0;
        }
        const countedMs = recordActivity(activity, { start: interval.start, end: interval.start + maxCountedMs });
        remainingBackgroundMs -= countedMs;
        return countedMs;
    }

    /** A report that arrives after the app has returned does not use up the new background hour. */
    function confirmPlayback(tabId: string, playedMs: number, isAppActive: boolean) {
        if (unconfirmed?.activity.tabId !== tabId) {
            return;
        }
        const start = unconfirmed.start + unconfirmed.countedMs;
        const end = Math.min(start + Math.round(playedMs), unconfirmed.start + unconfirmed.maxCountedMs);
        const countedMs = recordActivity(unconfirmed.activity, { start, end });
        unconfirmed.countedMs += countedMs;
        remainingBackgroundMs -= isAppActive ? 0 : countedMs;
    }

    /** Once the reports are in, the session either continued through the frozen time or timed out in it. */
    function applyConfirmedPlayback(session: SessionState, now: number): SessionState {
        if (!unconfirmed) {
            return session;
        }
        const { start, end, countedMs } = unconfirmed;
        if (isInInterval(now, { start: end, end: end + PLAYBACK_REPORT_TIMEOUT_MS })) {
            return session;
        }
        unconfirmed = null;
        const silentMs = end - start - countedMs;
        return silentMs >= SESSION_TIMEOUT_MS ? IDLE_SESSION : addActiveTime(session, countedMs);
    }

    function resetBackgroundHour() {
        remainingBackgroundMs = MAX_BACKGROUND_MS;
    }

    return {
        countInterval,
        confirmPlayback,
        applyConfirmedPlayback,
        resetBackgroundHour,
        hasBackgroundTimeLeft: () => remainingBackgroundMs > 0,
        isAwaitingReports: () => unconfirmed !== null,
    };
}
