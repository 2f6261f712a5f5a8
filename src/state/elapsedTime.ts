import { MAX_BACKGROUND_MS } from '../constants/limits';
import { SECOND_MS } from '../constants/time';
import { addActiveTime, restartSession, SESSION_TIMEOUT_MS } from '../tracking/session';
import type { DomainLimit } from '../types/settings';
import type { Activity, SessionState, TimeInterval } from '../types/usage';
import { isInInterval } from '../utils/dates';

const MAX_UPDATE_GAP_MS = 15 * SECOND_MS;
const PLAYBACK_REPORT_TIMEOUT_MS = 3 * SECOND_MS;

/** Background playback during which the app was frozen. It counts as far as the page's reports confirm it. */
interface UnconfirmedInterval extends TimeInterval {
    activity: Activity;
    limits: DomainLimit[];
    maxCountedMs: number;
    countedMs: number;
    /** Time counted after `end`, while the reports were awaited. */
    laterCountedMs: number;
}

type RecordActivity = (activity: Activity, interval: TimeInterval, limits: DomainLimit[]) => number;

/** Decides how much of the time between two tracker updates is counted. */
export function createElapsedTimeCounter(recordActivity: RecordActivity) {
    let remainingBackgroundMs = MAX_BACKGROUND_MS;
    let unconfirmed: UnconfirmedInterval | null = null;

    /** Returns the duration that was counted at once. */
    function countInterval(activity: Activity, { start, end }: TimeInterval, limits: DomainLimit[]): number {
        const maxCountedMs = Math.min(end - start, activity.background ? remainingBackgroundMs : Infinity);
        if (end - start > MAX_UPDATE_GAP_MS) {
            if (activity.background) {
                unconfirmed = { start, end, activity, limits, maxCountedMs, countedMs: 0, laterCountedMs: 0 };
            }
            return 0;
        }
        const countedMs = recordActivity(activity, { start, end: start + maxCountedMs }, limits);
        remainingBackgroundMs -= activity.background ? countedMs : 0;
        if (unconfirmed) {
            unconfirmed.laterCountedMs += countedMs;
        }
        return countedMs;
    }

    /** A report that arrives after the app has returned does not use up the new background hour. */
    function confirmPlayback(tabId: string, playedMs: number, isAppActive: boolean) {
        if (unconfirmed?.activity.tabId !== tabId) {
            return;
        }
        const start = unconfirmed.start + unconfirmed.countedMs;
        const end = Math.min(start + Math.round(playedMs), unconfirmed.start + unconfirmed.maxCountedMs);
        const countedMs = recordActivity(unconfirmed.activity, { start, end }, unconfirmed.limits);
        unconfirmed.countedMs += countedMs;
        remainingBackgroundMs -= isAppActive ? 0 : countedMs;
    }

    /** Once the reports are in, the session either continued through the frozen time or timed out in it. */
    function applyConfirmedPlayback(session: SessionState, now: number): SessionState {
        if (!unconfirmed) {
            return session;
        }
        const { start, end, countedMs, laterCountedMs } = unconfirmed;
        if (isInInterval(now, { start: end, end: end + PLAYBACK_REPORT_TIMEOUT_MS })) {
            return session;
        }
        unconfirmed = null;
        const silentMs = end - start - countedMs;
        return silentMs >= SESSION_TIMEOUT_MS
            ? restartSession(session, end, laterCountedMs)
            : addActiveTime(session, countedMs);
    }

    function resetBackgroundHour() {
        remainingBackgroundMs = MAX_BACKGROUND_MS;
    }

    return {
        countInterval,
        confirmPlayback,
        applyConfirmedPlayback,
        resetBackgroundHour,
        hasRemainingBackgroundTime: () => remainingBackgroundMs > 0,
        isAwaitingReports: () => unconfirmed !== null,
    };
}
