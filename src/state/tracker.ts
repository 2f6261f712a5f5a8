import { createStore } from 'zustand/vanilla';
import { SECOND_MS } from '../constants/time';
import { getActivity } from '../tracking/activity';
import { findQuotaToWarnAbout, getQuotas, getRemainingQuotaMs } from '../tracking/quota';
import type { AccessRules } from '../tracking/restrictions';
import {
    addActiveTime,
    addOpenedHost,
    advanceSession,
    endTimedOutSession,
    getActiveMs,
    IDLE_SESSION,
    isReminderDue,
    markAlerted,
} from '../tracking/session';
import type { CancelTimeout, Clock } from '../types/device';
import type { Activity, SessionState } from '../types/usage';
import type { LocalDay } from '../utils/dates';
import { createDomainSet } from '../utils/domain';
import { createActivityRecorder } from './activityRecorder';
import type { Tabs } from './browser/tabs';
import { createElapsedTimeCounter } from './elapsedTime';
import type { Preferences } from './preferences';
import type { Reminders } from './reminders';
import type { Usage } from './usage';

interface TrackerState {
    day: LocalDay;
    session: SessionState;
    activity: Activity | null;
    rules: AccessRules;
}

interface Dependencies {
    clock: Clock;
    preferences: Preferences;
    usage: Usage;
    tabs: Tabs;
    reminders: Reminders;
}

export type Tracker = ReturnType<typeof createTracker>;

export function createTracker({ clock, preferences, usage, tabs, reminders }: Dependencies) {
    const recorder = createActivityRecorder(preferences, usage, clock.getTimeZone());
    const counter = createElapsedTimeCounter(recorder.recordActivity);
    let lastUpdateTime = clock.getTime();
    let wasAppActive = true;
    let cancelNextUpdate: CancelTimeout | undefined;
    const store = createStore<TrackerState>(() => ({
        day: recorder.getSchedule(lastUpdateTime),
        session: IDLE_SESSION,
        activity: null,
        rules: { quotas: [], interstitialDomains: new Set(), openedHosts: [] },
    }));

    const isAppActive = () => tabs.store.getState().lifecycleState === 'active';

    function countElapsedTime({ session, activity, rules }: TrackerState, now: number): SessionState {
        const confirmedSession = counter.applyConfirmedPlayback(session, now);
        const limits = rules.quotas.map(quota => quota.limit);
        const countedMs = activity ? counter.countInterval(activity, { start: lastUpdateTime, end: now }, limits) : 0;
        lastUpdateTime = now;
        return endTimedOutSession(addActiveTime(confirmedSession, countedMs), now);
    }

    function detectResume() {
        if (isAppActive() && !wasAppActive) {
            recorder.setTimeZone(clock.getTimeZone());
            counter.resetBackgroundHour();
        }
        wasAppActive = isAppActive();
    }

    function getAccessRules(date: string, session: SessionState): AccessRules {
        const { isInterstitialEnabled } = preferences.settings.getValue();
        return {
            quotas: getQuotas(preferences.domainLimits.getValue(), usage.getDay(date).totals, date),
            interstitialDomains: createDomainSet(
                isInterstitialEnabled ? preferences.distractingDomains.getValue() : [],
            ),
            // Playback that outlasts its session is not interrupted by an interstitial.
            openedHosts: [...session.openedHosts, ...tabs.listAudibleHosts()],
        };
    }

    function getCountedActivity(rules: AccessRules): Activity | null {
        const activity = getActivity(tabs.store.getState(), rules, preferences.settings.getValue().backgroundPlay);
        return activity?.background && !counter.hasRemainingBackgroundTime() ? null : activity;
    }

    function getNextUpdateDelayMs({ day, session, activity, rules }: TrackerState, now: number): number {
        if (!activity) {
            return counter.isAwaitingReports() ? SECOND_MS : day.end - now;
        }
        const nextSessionSecondMs = SECOND_MS - (getActiveMs(session) % SECOND_MS);
        const remainingQuotaMs = getRemainingQuotaMs(rules.quotas, activity.host);
        return Math.min(nextSessionSecondMs, remainingQuotaMs, usage.getCheckpointDelayMs());
    }

    /** Counts the time since the last update and applies every rule. Returns the resulting state. */
    function updateTracker(): TrackerState {
        const now = clock.getTime();
        const previous = store.getState();
        const sessionLimit = preferences.sessionLimit.getValue();

        const countedSession = countElapsedTime(previous, now);
        detectResume();
        const day = recorder.getSchedule(now);
        const rules = getAccessRules(day.date, countedSession);
        const activity = getCountedActivity(rules);
        const session = advanceSession(countedSession, activity, sessionLimit, now);
        const shouldRemind = isReminderDue(session, sessionLimit);
        const state = { day, rules, activity, session: shouldRemind ? markAlerted(session, now) : session };

        void usage.loadDay(day.date);
        if (!activity) {
            usage.saveUnsavedTime();
        } else if (!activity.background) {
            counter.resetBackgroundHour();
        }
        cancelNextUpdate?.();
        cancelNextUpdate = clock.scheduleTimeout(updateTracker, getNextUpdateDelayMs(state, now));
        // Subscribers may call updateTracker again, so all of the tracker's own state is final by here.
        store.setState(state);

        if (shouldRemind) {
            reminders.showReminder(session, isAppActive());
        } else if (store.getState().session.alertedAt === null) {
            reminders.hideReminder();
        }
        const endingQuota = activity && findQuotaToWarnAbout(previous.rules.quotas, rules.quotas, activity.host);
        if (endingQuota && now + endingQuota.remainingMs < day.end) {
            reminders.warnAboutQuota(endingQuota.limit.domain);
        }
        return store.getState();
    }

    function subscribeToDateChange(listener: () => void) {
        store.subscribe((state, previous) => state.day.date !== previous.day.date && listener());
    }

    function setSession(session: SessionState) {
        store.setState({ session });
        updateTracker();
    }

    function setTimerHidden(isTimerHidden: boolean) {
        setSession({ ...updateTracker().session, isTimerHidden });
    }

    /** Exempts `host` from the interstitial for this session, whose timeout restarts. */
    function confirmHost(host: string) {
        setSession({ ...addOpenedHost(updateTracker().session, host), pausedAt: lastUpdateTime });
    }

    function recordPlaybackReport(tabId: string, playedMs: number) {
        updateTracker();
        counter.confirmPlayback(tabId, playedMs, isAppActive());
        updateTracker();
    }

    [tabs.store, ...Object.values(preferences)].forEach(inputStore => inputStore.subscribe(updateTracker));
    usage.store.subscribe((state, previous) => state.revision !== previous.revision && updateTracker());

    return {
        store,
        getToday: () => store.getState().day.date,
        subscribeToDateChange,
        updateTracker,
        setTimerHidden,
        confirmHost,
        recordPlaybackReport,
    };
}
