import { IDLE_SESSION } from '../constants/session';
import { MINUTE_MS, SECOND_MS } from '../constants/time';
import type { SessionLimit } from '../types/settings';
import type { SessionState } from '../types/usage';
import { updateFields } from '../utils/memoize';
import type { SiteMatch } from './siteRules';

export const SESSION_TIMEOUT_MS = 5 * MINUTE_MS;

export function getActiveMs(session: SessionState): number {
    return Math.round(session.activeSec * SECOND_MS);
}

export function addActiveTime(session: SessionState, durationMs: number): SessionState {
    return { ...session, activeSec: (getActiveMs(session) + durationMs) / SECOND_MS };
}

/** Exempts the distracting site of `match` from the interstitial for this session. */
export function confirmSite(session: SessionState, match: SiteMatch | null): SessionState {
    const pattern = match?.isDistracting && match.markedPattern;
    return pattern && !session.confirmedPatterns.includes(pattern)
        ? { ...session, confirmedPatterns: [...session.confirmedPatterns, pattern] }
        : session;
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
    isCounting: boolean,
    limit: SessionLimit,
    now: number,
): SessionState {
    const isExceeded = isSessionLimitExceeded(session, limit);
    // A limit raised above the active time re-arms the reminder.
    const alertedAt = isExceeded ? session.alertedAt : null;
    if (isCounting) {
        return updateFields(session, {
            state: isExceeded ? 'exceeded' : 'active',
            startedAt: session.state === 'idle' ? now : session.startedAt,
            pausedAt: null,
            alertedAt,
        });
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
