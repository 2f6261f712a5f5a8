// The core. Every input is an event, and each event passes once through:
//
//     count the elapsed time -> apply the event -> apply the rules -> publish -> run the effects
//
// A tick is the event that changes nothing itself. A link is a 'navigationRequested' event,
// followed by a 'pageEvent' for each of its start, commit and end.
import { dequal } from 'dequal';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { SECOND_MS } from '../constants/time';
import { DEFAULT_PREFERENCES, PREFERENCE_NAMES } from '../storage/settingsEntries';
import { findTabRestriction, getAccessPolicy } from '../tracking/accessPolicy';
import { NO_BANNERS, updateQuotaWarning, updateReminder } from '../tracking/banners';
import { getCalendar, updateCalendar } from '../tracking/calendar';
import {
    applyPlaybackReport,
    countElapsedTime,
    INITIAL_COUNTING,
    resetRemainingBackgroundTime,
    selectActivity,
} from '../tracking/counting';
import { applyScheduledChanges } from '../tracking/limitChanges';
import { getRemainingQuotaMs } from '../tracking/quota';
import type { RuntimeEvent, RuntimeState, StateChange } from '../tracking/runtimeState';
import { getActiveMs, IDLE_SESSION } from '../tracking/session';
import { applyBrowserEvent } from '../tracking/tabs/browserEvents';
import { enforcePolicy, getPlaybackTabExpiryTime } from '../tracking/tabs/enforcement';
import { applyPageEvent } from '../tracking/tabs/pageEvents';
import { checkNavigation, continueToSite, leaveRestrictedSite } from '../tracking/tabs/restrictedNavigation';
import { createBrowserState } from '../tracking/tabs/tabList';
import {
    applyUsageEvent,
    CHECKPOINT_INTERVAL_MS,
    INITIAL_USAGE,
    mergeCheckpoint,
    reclassifyDate,
} from '../tracking/usageState';
import type { CancelTimeout, Device } from '../types/device';
import { createDomainSet } from '../utils/domain';
import { getActiveTab } from '../utils/tabs';

export type Dispatch = (event: RuntimeEvent) => void;
export type Effect = (change: StateChange, dispatch: Dispatch) => void;

export interface Runtime {
    store: Omit<StoreApi<RuntimeState>, 'setState'>;
    getState(): RuntimeState;
    dispatch: Dispatch;
}

function createInitialState({ clock, lifecycle }: Device): RuntimeState {
    const time = clock.getTime();
    return {
        time,
        preferences: DEFAULT_PREFERENCES,
        unreadPreferences: PREFERENCE_NAMES,
        calendar: getCalendar(time, clock.getTimeZone(), DEFAULT_PREFERENCES.workHours),
        usage: INITIAL_USAGE,
        counting: INITIAL_COUNTING,
        session: IDLE_SESSION,
        policy: { quotas: [], interstitialDomains: new Set(), openedHosts: [] },
        browser: createBrowserState(lifecycle.getState(), time),
        restriction: null,
        banners: NO_BANNERS,
    };
}

function applyEvent(state: RuntimeState, event: RuntimeEvent): RuntimeState {
    const { browser, preferences, usage, counting, time } = state;
    switch (event.type) {
        case 'tick':
            return state;
        case 'navigationRequested':
            return checkNavigation(state, event.tabId, event.url);
        case 'pageEvent': {
            const message = event.event.type === 'message' ? event.event.message : null;
            return {
                ...(message?.type === 'playback' ? applyPlaybackReport(state, event.tabId, message.playedMs) : state),
                browser: applyPageEvent(browser, event.tabId, event.event, time),
            };
        }
        case 'lifecycleChanged':
            return {
                ...state,
                browser: { ...browser, lifecycleState: event.lifecycleState },
                calendar: updateCalendar(state.calendar, time, event.timeZone, preferences.workHours),
                counting: event.lifecycleState === 'active' ? resetRemainingBackgroundTime(counting) : counting,
                usage: event.lifecycleState === 'background' ? mergeCheckpoint(usage) : usage,
            };
        case 'preferencesLoaded':
        case 'preferencesEdited':
            return {
                ...state,
                preferences: { ...preferences, ...event.preferences },
                unreadPreferences: state.unreadPreferences.filter(name => !(name in event.preferences)),
            };
        case 'restrictedSiteLeft':
            return { ...state, browser: leaveRestrictedSite(state) };
        case 'restrictionConfirmed':
            return continueToSite(state);
        case 'playbackStopped':
            return { ...state, browser: { ...browser, playbackTabId: null, silenceStartedAt: null } };
        case 'timerVisibilityChanged':
            return { ...state, session: { ...state.session, isTimerHidden: event.isTimerHidden } };
        case 'bannerDismissed':
            return { ...state, banners: NO_BANNERS };
        case 'checkpointLoaded':
        case 'totalsLoaded':
        case 'dayLoaded':
        case 'usageCleared':
            return { ...state, usage: applyUsageEvent(usage, event) };
        default:
            return { ...state, browser: applyBrowserEvent(browser, event, state.policy, time) };
    }
}

function updatePolicy(state: RuntimeState): RuntimeState {
    const calendar = updateCalendar(state.calendar, state.time, state.calendar.timeZone, state.preferences.workHours);
    const datedState = { ...state, calendar, preferences: applyScheduledChanges(state.preferences, calendar.date) };
    return { ...datedState, policy: getAccessPolicy(datedState) };
}

function reclassifyToday(state: RuntimeState, previous: RuntimeState): RuntimeState {
    const { preferences, usage, calendar } = state;
    const isDue =
        preferences.distractingDomains !== previous.preferences.distractingDomains ||
        usage.loadedDates !== previous.usage.loadedDates;
    return isDue && !state.unreadPreferences.includes('distractingDomains')
        ? { ...state, usage: reclassifyDate(usage, calendar.date, createDomainSet(preferences.distractingDomains)) }
        : state;
}

function updateTabs(state: RuntimeState): RuntimeState {
    const browser = enforcePolicy(state);
    const restriction = findTabRestriction(getActiveTab(browser), state.policy);
    return { ...state, browser, restriction: dequal(restriction, state.restriction) ? state.restriction : restriction };
}

function getNextState(previous: RuntimeState, event: RuntimeEvent, now: number): RuntimeState {
    let state = updatePolicy(countElapsedTime(previous, now));
    state = updatePolicy(reclassifyToday(applyEvent(state, event), previous));
    state = selectActivity(updateTabs(state));
    return updateQuotaWarning(updateReminder(state), previous);
}

/** The earliest time at which the state changes without any input. */
function getNextTickTime({ time, calendar, counting, session, policy, usage, browser, banners }: RuntimeState): number {
    const { warning } = banners;
    const times = [calendar.end, getPlaybackTabExpiryTime(browser), ...(warning ? [warning.start, warning.end] : [])];
    if (counting.activity) {
        times.push(
            time + SECOND_MS - (getActiveMs(session) % SECOND_MS),
            time + getRemainingQuotaMs(policy.quotas, counting.activity.host),
            time + CHECKPOINT_INTERVAL_MS - usage.unsavedMs,
        );
    } else if (counting.unconfirmed) {
        times.push(time + SECOND_MS);
    }
    return Math.min(...times.filter(tickTime => tickTime > time));
}

export function createRuntime(device: Device, effects: Effect[]): Runtime {
    const { clock } = device;
    const store = createStore(() => createInitialState(device));
    const queuedEvents: RuntimeEvent[] = [];
    let isHandlingEvent = false;
    let cancelTick: CancelTimeout | undefined;

    function handleEvent(event: RuntimeEvent) {
        const previous = store.getState();
        const state = getNextState(previous, event, clock.getTime());
        cancelTick?.();
        cancelTick = clock.scheduleTimeout(() => dispatchEvent({ type: 'tick' }), getNextTickTime(state) - state.time);
        store.setState(state, true);
        effects.forEach(runEffect => runEffect({ event, previous, state }, dispatchEvent));
    }

    /** An event that a subscriber or an effect raises waits until the current one has been handled. */
    function dispatchEvent(event: RuntimeEvent) {
        queuedEvents.push(event);
        if (isHandlingEvent) {
            return;
        }
        isHandlingEvent = true;
        try {
            for (let nextEvent = queuedEvents.shift(); nextEvent; nextEvent = queuedEvents.shift()) {
                handleEvent(nextEvent);
            }
        } finally {
            isHandlingEvent = false;
        }
    }

    return { store, getState: store.getState, dispatch: dispatchEvent };
}
