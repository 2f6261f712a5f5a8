import { MINUTE_MS, SECOND_MS } from '../constants/time';
import type { Block } from '../types/browser';
import { getAccess } from './accessPolicy';
import type { RuntimeState } from './runtimeState';
import { isReminderDue, markAlerted } from './session';

const WARNING_DURATION_MS = 10 * SECOND_MS;
const MAX_WARNING_KEY_COUNT = 50;

/** The reminder and the warning share one banner when both are set. */
export interface Banners {
    reminder: { sessionMinutes: number } | null;
    /** The block that starts within a minute on the page on screen. The warning hides at `endsAt`. */
    warning: (Block & { endsAt: number }) | null;
    /** Each identifies an allowance or a block window whose warning has been shown. */
    warningKeys: string[];
}

export const INITIAL_BANNERS: Banners = { reminder: null, warning: null, warningKeys: [] };

export function updateReminder(state: RuntimeState): RuntimeState {
    const { session, preferences, banners, time } = state;
    if (isReminderDue(session, preferences.sessionLimit)) {
        const reminder = { sessionMinutes: Math.floor(session.activeSec / 60) };
        return { ...state, session: markAlerted(session, time), banners: { ...banners, reminder } };
    }
    return session.alertedAt === null && banners.reminder
        ? { ...state, banners: { ...banners, reminder: null } }
        : state;
}

/** Null if midnight resets the quota of `block` before `blockTime`. */
function getWarningKey({ quotas, calendar }: RuntimeState, block: Block, blockTime: number): string | null {
    const quota = quotas.find(({ limit }) => limit.id === block.limitId);
    if (!quota) {
        return `${block.reason} ${blockTime}`;
    }
    return blockTime < calendar.end ? `${calendar.date} ${quota.limit.id} ${quota.allowedMs}` : null;
}

export function updateWarning(state: RuntimeState): RuntimeState {
    const { counting, rules, banners, time } = state;
    const visibleUrl = counting.activity?.visibleUrl ?? null;
    const { remainingMs, block } = getAccess(visibleUrl, state);
    const key = block && remainingMs <= MINUTE_MS ? getWarningKey(state, block, time + remainingMs) : null;
    if (block && key && !banners.warningKeys.includes(key)) {
        const warningKeys = [...banners.warningKeys, key].slice(-MAX_WARNING_KEY_COUNT);
        return {
            ...state,
            banners: { ...banners, warningKeys, warning: { ...block, endsAt: time + WARNING_DURATION_MS } },
        };
    }
    const { warning } = banners;
    const isObsolete =
        warning && (time >= warning.endsAt || !rules.matchUrl(visibleUrl)?.patterns.includes(warning.pattern));
    return isObsolete ? { ...state, banners: { ...banners, warning: null } } : state;
}
