// The core. Every input is an event, and each event passes once through:
//
//     count the elapsed time -> apply the event -> apply the rules -> publish -> run the effects
//
// A tick is the event that changes nothing itself. A link is a 'navigationRequested' event,
// followed by a 'pageEvent' for each of its start, commit and end.
import { createStore, type StoreApi } from 'zustand/vanilla';
import { MAX_BACKGROUND_MS } from '../constants/limits';
import { IDLE_SESSION } from '../constants/session';
import { DEFAULT_PREFERENCES, PREFERENCE_NAMES } from '../storage/settingsEntries';
import { derivePolicy } from '../tracking/accessPolicy';
import { INITIAL_BANNERS, updateReminder, updateWarning } from '../tracking/banners';
import { countElapsedTime, INITIAL_COUNTING, selectActivity } from '../tracking/counting';
import { NO_MEDIA_NOTIFICATION, updateMediaNotification } from '../tracking/mediaNotification';
import { getNextTickTime } from '../tracking/nextTick';
import { applyPlaybackReport } from '../tracking/playbackReports';
import type { RuntimeEvent, RuntimeState, StateChange } from '../tracking/runtimeState';
import { applyScrollReport } from '../tracking/scrolling';
import { endTimedOutSession } from '../tracking/session';
import { cancelPendingChange, requestRuleChange } from '../tracking/strictMode';
import { applyBrowserEvent } from '../tracking/tabs/browserEvents';
import { enforcePolicy } from '../tracking/tabs/enforcement';
import { applyPageEvent } from '../tracking/tabs/pageEvents';
import { checkNavigation, continueToSite, leaveRestrictedSite } from '../tracking/tabs/restrictedNavigation';
import { createBrowserState } from '../tracking/tabs/tabList';
import { applyTemporaryBlockEvent } from '../tracking/temporaryBlocks';
import {
    applyUsageEvent,
    endRestore,
    INITIAL_USAGE,
    mergeCheckpoint,
    reclassifyDate,
    startRestore,
} from '../tracking/usageState';
import type { CancelTimeout, Device } from '../types/device';
import type { PageEvent } from '../types/page';
import type { Preferences } from '../types/settings';
import { readTimeZone } from '../utils/dates';

export type Dispatch = (event: RuntimeEvent) => void;
export type Effect = (change: StateChange, dispatch: Dispatch) => void;

export interface Runtime {
    store: Omit<StoreApi<RuntimeState>, 'setState'>;
    getState(): RuntimeState;
    dispatch: Dispatch;
}

function createInitialState({ clock, lifecycle }: Device): RuntimeState {
    const time = clock.getTime();
    const state = {
        time,
        preferences: DEFAULT_PREFERENCES,
        unreadPreferences: PREFERENCE_NAMES,
        usage: INITIAL_USAGE,
        counting: INITIAL_COUNTING,
        session: IDLE_SESSION,
        browser: createBrowserState(lifecycle.getState(), time),
        restriction: null,
        enforcementInputs: null,
        banners: INITIAL_BANNERS,
        mediaNotification: NO_MEDIA_NOTIFICATION,
    };
    return derivePolicy(state, readTimeZone(clock));
}

/** For the events that change what the policy is derived from. */
function changePolicy(state: RuntimeState, changes: Partial<RuntimeState>): RuntimeState {
    return derivePolicy({ ...state, ...changes }, state.calendar.timeZone);
}

function editPreferences(state: RuntimeState, edits: Partial<Preferences>): RuntimeState {
    const isUnread = state.unreadPreferences.some(name => name in edits);
    return isUnread ? state : changePolicy(state, { preferences: { ...state.preferences, ...edits } });
}

function countPageReport(state: RuntimeState, tabId: string, event: PageEvent): RuntimeState {
    const message = event.type === 'message' ? event.message : null;
    if (message?.type === 'playback') {
        return applyPlaybackReport(state, tabId, message);
    }
    return message?.type === 'scroll' ? applyScrollReport(state, tabId, message) : state;
}

function applyEvent(state: RuntimeState, event: RuntimeEvent): RuntimeState {
    const { browser, preferences, usage, counting, session, banners, time } = state;
    switch (event.type) {
        case 'tick':
            return state;
        case 'navigationRequested':
            return checkNavigation(state, event.tabId, event.url);
        case 'pageEvent':
            return {
                ...countPageReport(state, event.tabId, event.event),
                browser: applyPageEvent(browser, event.tabId, event.event, time),
            };
        case 'lifecycleChanged': {
            const { lifecycleState, timeZone } = event;
            const changes = {
                browser: { ...browser, lifecycleState },
                counting:
                    lifecycleState === 'active' ? { ...counting, remainingBackgroundMs: MAX_BACKGROUND_MS } : counting,
                usage: lifecycleState === 'background' ? mergeCheckpoint(usage) : usage,
            };
            return derivePolicy({ ...state, ...changes }, timeZone);
        }
        case 'preferencesLoaded':
            return changePolicy(state, {
                preferences: { ...preferences, ...event.preferences },
                unreadPreferences: state.unreadPreferences.filter(name => !(name in event.preferences)),
            });
        case 'preferencesEdited':
            return editPreferences(state, event.preferences);
        case 'ruleChangeRequested':
            return changePolicy(state, { preferences: requestRuleChange(state, event.change) });
        case 'pendingChangeCanceled':
            return changePolicy(state, { preferences: cancelPendingChange(preferences, event.ruleKey) });
        case 'focusStarted':
        case 'breakStarted':
        case 'temporaryBlockEnded':
            return editPreferences(state, { temporaryBlocks: applyTemporaryBlockEvent(state, event) });
        case 'restrictedSiteLeft':
            return leaveRestrictedSite(state);
        case 'restrictionConfirmed':
            return continueToSite(state);
        case 'sessionLoaded':
            return {
                ...state,
                session: session.state === 'idle' ? endTimedOutSession(event.session, time) : session,
                banners: { ...banners, warningKeys: [...event.warningKeys, ...banners.warningKeys] },
            };
        case 'timerVisibilityChanged':
            return { ...state, session: { ...session, isTimerHidden: event.isTimerHidden } };
        case 'reminderDismissed':
            return { ...state, banners: { ...banners, reminder: null } };
        case 'bannerDismissed':
            return { ...state, banners: { ...banners, reminder: null, warning: null } };
        case 'checkpointLoaded':
        case 'totalsLoaded':
        case 'dayLoaded':
            return changePolicy(state, { usage: applyUsageEvent(usage, event) });
        case 'usageCleared':
            return changePolicy(state, { usage: applyUsageEvent(usage, event), banners: INITIAL_BANNERS });
        case 'checkpointMergeRequested':
            return { ...state, usage: mergeCheckpoint(usage) };
        case 'restoreStarted':
            return { ...state, usage: startRestore(usage) };
        case 'restoreEnded':
            return changePolicy(state, {
                preferences: { ...preferences, ...event.preferences },
                usage: endRestore(usage, event.days),
            });
        default:
            return { ...state, browser: applyBrowserEvent(state, event) };
    }
}

function reclassifyToday(state: RuntimeState, previous: RuntimeState): RuntimeState {
    const { rules, usage, calendar, unreadPreferences } = state;
    const isDue =
        rules !== previous.rules ||
        usage.loadedDates !== previous.usage.loadedDates ||
        usage.isMergePaused !== previous.usage.isMergePaused;
    return isDue && !unreadPreferences.includes('distractingDomains') && !unreadPreferences.includes('allowlist')
        ? { ...state, usage: reclassifyDate(usage, calendar.date, rules) }
        : state;
}

function getNextState(previous: RuntimeState, event: RuntimeEvent, now: number): RuntimeState {
    let state = countElapsedTime(previous, now);
    state = applyEvent(state, event);
    state = reclassifyToday(state, previous);
    state = enforcePolicy(state);
    state = selectActivity(state);
    state = updateReminder(state);
    state = updateWarning(state);
    return updateMediaNotification(state);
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
        const change = { event, previous, state };
        effects.forEach(runEffect => runEffect(change, dispatchEvent));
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
