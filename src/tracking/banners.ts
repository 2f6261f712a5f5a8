import { SECOND_MS } from '../constants/time';
import type { TimeInterval } from '../types/usage';
import { isInInterval } from '../utils/dates';
import { findQuotaToWarnAbout } from './quota';
import type { RuntimeState } from './runtimeState';
import { isReminderDue, markAlerted } from './session';

const READING_TIME_MS = 10 * SECOND_MS;

export type Banner = { kind: 'reminder'; sessionMinutes: number } | { kind: 'quotaWarning'; domain: string };

export interface Banners {
    reminder: Extract<Banner, { kind: 'reminder' }> | null;
    /** Replaces the reminder during its interval. */
    warning: (TimeInterval & { banner: Banner }) | null;
}

export const NO_BANNERS: Banners = { reminder: null, warning: null };

export function getVisibleBanner({ banners: { reminder, warning }, time }: RuntimeState): Banner | null {
    return warning && isInInterval(time, warning) ? warning.banner : reminder;
}

export function updateReminder(state: RuntimeState): RuntimeState {
    const { session, preferences, banners, time } = state;
    if (isReminderDue(session, preferences.sessionLimit)) {
        const reminder = { kind: 'reminder', sessionMinutes: Math.floor(session.activeSec / 60) } as const;
        return { ...state, session: markAlerted(session, time), banners: { ...banners, reminder } };
    }
    return session.alertedAt === null && banners.reminder
        ? { ...state, banners: { ...banners, reminder: null } }
        : state;
}

/** A warning that is due within 10 s of a reminder starts 10 s later. */
export function updateQuotaWarning(state: RuntimeState, previous: RuntimeState): RuntimeState {
    const { counting, policy, calendar, session, banners, time } = state;
    const quota =
        counting.activity && findQuotaToWarnAbout(previous.policy.quotas, policy.quotas, counting.activity.host);
    if (!quota || time + quota.remainingMs >= calendar.end) {
        return state;
    }
    const start = Math.abs(time - (session.alertedAt ?? -Infinity)) < READING_TIME_MS ? time + READING_TIME_MS : time;
    const banner = { kind: 'quotaWarning', domain: quota.limit.domain } as const;
    return { ...state, banners: { ...banners, warning: { start, end: start + READING_TIME_MS, banner } } };
}
