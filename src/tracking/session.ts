import { MINUTE_MS, SECOND_MS } from '../constants/time';
import type { SessionLimit } from '../types/settings';
import type { Activity, SessionState } from '../types/usage';

export const SESSION_TIMEOUT_MS = 5 * MINUTE_MS;

export const IDLE_SESSION: SessionState = {
    state: 'idle',
    startedAt: 0,
    activeSec: 0,
    alertedAt: null,
    alertedActiveSec: 0,
    pausedAt: null,
    isTimerHidden: false,
    openedHosts: [],
};

export function getActiveMs(session: SessionState): number {
    return Math.round(session.activeSec * SECOND_MS);
}

export function addActiveTime(session: SessionState, durationMs: number): SessionState {
    return { ...session, activeSec: (getActiveMs(session) + durationMs) / SECOND_MS };
}

function addOpenedHost(session: SessionState, host: string): SessionState {
    return session.openedHosts.includes(host) ? session : { ...session, openedHosts: [...session.openedHosts, host] };
}

/** Exempts `host` from the interstitial for this session, whose timeout restarts at `now`. */
export function confirmHost(session: SessionState, host: string, now: number): SessionState {
    return { ...addOpenedHost(session, host), pausedAt: now };
}

/** Ends `session` in hindsight, keeping the `activeMs` since `startedAt` as the start of a new one. */
export function restartSession(session: SessionState, startedAt: number, activeMs: number): SessionState {
    const { state, pausedAt } = session;
    return activeMs === 0 ? IDLE_SESSION : addActiveTime({ ...IDLE_SESSION, state, pausedAt, startedAt }, activeMs);
}

export function endTimedOutSession(session: SessionState, now: number): SessionState {
    // Absolute, so that setting the clock back does not keep a session alive for that long.
    const pausedMs = Math.abs(now - (session.pausedAt ?? now));
    return pausedMs >= SESSION_TIMEOUT_MS ? IDLE_SESSION : session;
}

export function isSessionLimitExceeded(session: SessionState, limit: SessionLimit): boolean {
    return session.activeSec >= limit.minutes * 60;
}

/** Starts, resumes or pauses the session according to what is counted from `now` on. */
export function advanceSession(
    session: SessionState,
    activity: Activity | null,
    limit: SessionLimit,
    now: number,
): SessionState {
    const isExceeded = isSessionLimitExceeded(session, limit);
    // A limit raised above the active time re-arms the reminder.
    const alertedAt = isExceeded ? session.alertedAt : null;
    if (activity) {
        return {
            ...addOpenedHost(session, activity.host),
            state: isExceeded ? 'exceeded' : 'active',
            startedAt: session.state === 'idle' ? now : session.startedAt,
            pausedAt: null,
            alertedAt,
        };
    }
    return session.state === 'idle'
        ? session
        : { ...session, state: 'paused', pausedAt: session.pausedAt ?? now, alertedAt };
}

export function isReminderDue(session: SessionState, limit: SessionLimit): boolean {
    if (!isSessionLimitExceeded(session, limit)) {
        return false;
    }
    const repeatSec = limit.repeatEveryMin * 60;
    return session.alertedAt === null || (repeatSec > 0 && session.activeSec >= session.alertedActiveSec + repeatSec);
}

export function markAlerted(session: SessionState, now: number): SessionState {
    return { ...session, alertedAt: now, alertedActiveSec: Math.floor(session.activeSec) };
}
