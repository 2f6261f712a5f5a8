// Decides how much of the time between two events is counted, and records it.
import { MAX_BACKGROUND_MS } from '../constants/limits';
import { SECOND_MS } from '../constants/time';
import type { DomainLimit } from '../types/settings';
import type { Activity, TimeInterval, UsageInterval } from '../types/usage';
import { isInInterval } from '../utils/dates';
import { createDomainSet, isHostInDomain } from '../utils/domain';
import { sumValues } from '../utils/numbers';
import { getActivity } from './activity';
import { updateCalendar } from './calendar';
import { applyDueChanges } from './limitChanges';
import { getQuotas, getRemainingQuotaMs } from './quota';
import type { RuntimeState } from './runtimeState';
import { classifySegment, splitInterval } from './segments';
import { addActiveTime, advanceSession, endTimedOutSession, restartSession, SESSION_TIMEOUT_MS } from './session';
import { getDay, recordInterval, saveUnsavedTime } from './usageState';

const MAX_EVENT_GAP_MS = 15 * SECOND_MS;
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

export interface CountingState {
    activity: Activity | null;
    remainingBackgroundMs: number;
    unconfirmed: UnconfirmedInterval | null;
}

export const INITIAL_COUNTING: CountingState = {
    activity: null,
    remainingBackgroundMs: MAX_BACKGROUND_MS,
    unconfirmed: null,
};

/** `limits` are those in force at `interval.start`. */
function recordActivity(state: RuntimeState, activity: Activity, interval: TimeInterval, limits: DomainLimit[]) {
    const { host, isSearchPage, background } = activity;
    const { preferences, calendar } = state;
    const hostLimits = limits.filter(limit => isHostInDomain(host, limit.domain));
    const distractingDomains = createDomainSet(preferences.distractingDomains);
    const parts = splitInterval(interval, time =>
        updateCalendar(calendar, time, calendar.timeZone, preferences.workHours),
    );
    const intervals = parts.flatMap((part): UsageInterval[] => {
        const dayLimits = hostLimits.flatMap(limit => applyDueChanges(limit, part.date) ?? []);
        const quotas = getQuotas(dayLimits, getDay(state.usage, part.date).totals, part.date);
        const end = Math.min(part.end, part.start + getRemainingQuotaMs(quotas, host));
        const segment = { ...part, end, domain: host, isSearchPage, background };
        return end > part.start ? [{ ...segment, category: classifySegment(segment, distractingDomains) }] : [];
    });
    return {
        usage: intervals.reduce(recordInterval, state.usage),
        countedMs: sumValues(intervals, ({ start, end }) => end - start),
    };
}

/** Once the reports are in, the session either continued through the frozen time or timed out in it. */
function closeUnconfirmedInterval(state: RuntimeState, now: number): RuntimeState {
    if (!state.counting.unconfirmed) {
        return state;
    }
    const { start, end, countedMs, laterCountedMs } = state.counting.unconfirmed;
    if (isInInterval(now, { start: end, end: end + PLAYBACK_REPORT_TIMEOUT_MS })) {
        return state;
    }
    const session =
        end - start - countedMs >= SESSION_TIMEOUT_MS
            ? restartSession(state.session, end, laterCountedMs)
            : addActiveTime(state.session, countedMs);
    return { ...state, session, counting: { ...state.counting, unconfirmed: null } };
}

function countInterval(state: RuntimeState, { start, end }: TimeInterval): RuntimeState {
    const { activity, remainingBackgroundMs, unconfirmed } = state.counting;
    if (!activity) {
        return state;
    }
    const limits = state.preferences.domainLimits;
    const maxCountedMs = Math.min(end - start, activity.background ? remainingBackgroundMs : Infinity);
    if (end - start > MAX_EVENT_GAP_MS) {
        const interval = { start, end, activity, limits, maxCountedMs, countedMs: 0, laterCountedMs: 0 };
        return activity.background ? { ...state, counting: { ...state.counting, unconfirmed: interval } } : state;
    }
    const { usage, countedMs } = recordActivity(state, activity, { start, end: start + maxCountedMs }, limits);
    const counting = {
        activity,
        remainingBackgroundMs: remainingBackgroundMs - (activity.background ? countedMs : 0),
        unconfirmed: unconfirmed && { ...unconfirmed, laterCountedMs: unconfirmed.laterCountedMs + countedMs },
    };
    return { ...state, usage, counting, session: addActiveTime(state.session, countedMs) };
}

/** Charges the interval from `state.time` to `now` to the activity that ran during it. */
export function countElapsedTime(previous: RuntimeState, now: number): RuntimeState {
    const state = countInterval(closeUnconfirmedInterval(previous, now), { start: previous.time, end: now });
    return { ...state, time: now, session: endTimedOutSession(state.session, now) };
}

/** A report that arrives while `lifecycleState` is 'active' does not reduce `remainingBackgroundMs`. */
export function applyPlaybackReport(state: RuntimeState, tabId: string, playedMs: number): RuntimeState {
    const { activity, remainingBackgroundMs, unconfirmed } = state.counting;
    if (unconfirmed?.activity.tabId !== tabId) {
        return state;
    }
    const start = unconfirmed.start + unconfirmed.countedMs;
    const end = Math.min(start + Math.round(playedMs), unconfirmed.start + unconfirmed.maxCountedMs);
    const { usage, countedMs } = recordActivity(state, unconfirmed.activity, { start, end }, unconfirmed.limits);
    const counting = {
        activity,
        remainingBackgroundMs: remainingBackgroundMs - (state.browser.lifecycleState === 'active' ? 0 : countedMs),
        unconfirmed: { ...unconfirmed, countedMs: unconfirmed.countedMs + countedMs },
    };
    return { ...state, usage, counting };
}

export function resetRemainingBackgroundTime(counting: CountingState): CountingState {
    return { ...counting, remainingBackgroundMs: MAX_BACKGROUND_MS };
}

/** Selects what is counted until the next event, and starts or pauses the session accordingly. */
export function selectActivity(state: RuntimeState): RuntimeState {
    const { browser, policy, preferences, counting, usage, time } = state;
    const candidate = getActivity(browser, policy, preferences.settings.backgroundPlay);
    const activity = candidate?.background && counting.remainingBackgroundMs <= 0 ? null : candidate;
    return {
        ...state,
        counting: { ...(activity?.background === false ? resetRemainingBackgroundTime(counting) : counting), activity },
        session: advanceSession(state.session, activity, preferences.sessionLimit, time),
        usage: activity ? usage : saveUnsavedTime(usage),
    };
}
