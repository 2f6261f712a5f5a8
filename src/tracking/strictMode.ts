// Decides whether a rule change applies at once or waits.
import { dequal } from 'dequal';
import { HOUR_MS, MINUTES_PER_DAY } from '../constants/time';
import type { Limit, RuleChange, Schedule } from '../types/rules';
import type { Preferences } from '../types/settings';
import { getPatternKey, isPatternWithin } from '../utils/sitePattern';
import { getWindowMinutes, type Calendar } from './calendar';
import { getAllowedMs } from './quota';
import { applyRuleChange, getPreferenceName, getRuleKey } from './ruleChanges';
import type { RuntimeState } from './runtimeState';

const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;
// A bedtime that starts within this time after a midnight belongs to that night.
const MAX_BEDTIME_DELAY_MS = 12 * HOUR_MS;

/** `unavailable` means that a value which the change would overwrite has not been read. */
export type ChangeTiming =
    { kind: 'unavailable' | 'unchanged' | 'immediate' } | { kind: 'deferred'; effectiveAt: number };

type StrictModeState = Pick<RuntimeState, 'time' | 'calendar' | 'preferences' | 'unreadPreferences'>;

/** Also true while `settings` is unread, since it might have strict mode on. */
export function isStrictModeInForce({ preferences, unreadPreferences }: StrictModeState): boolean {
    return preferences.settings.isStrictModeEnabled || unreadPreferences.includes('settings');
}

function isLimitLessRestrictive(limit: Limit | undefined, newLimit: Limit | null, today: string): boolean {
    if (!limit?.enabled) {
        return false;
    }
    return (
        !newLimit?.enabled ||
        newLimit.dailyMinutes > limit.dailyMinutes ||
        (newLimit.weekendMinutes ?? newLimit.dailyMinutes) > (limit.weekendMinutes ?? limit.dailyMinutes) ||
        getAllowedMs(newLimit, today) > getAllowedMs(limit, today) ||
        ('domain' in limit && 'domain' in newLimit && !isPatternWithin(getPatternKey(limit), getPatternKey(newLimit)))
    );
}

/** Whether `schedule` has a minute of the week that `newSchedule` lacks. */
function isScheduleLessRestrictive(schedule: Schedule, newSchedule: Schedule): boolean {
    function isWindowCovered(weekday: number): boolean {
        return newSchedule.weekdays.some(newWeekday => {
            const offset = (weekday - newWeekday) * MINUTES_PER_DAY + schedule.startMinute - newSchedule.startMinute;
            const startOffset = (offset + MINUTES_PER_WEEK) % MINUTES_PER_WEEK;
            return startOffset + getWindowMinutes(schedule) <= getWindowMinutes(newSchedule);
        });
    }

    return schedule.enabled && !(newSchedule.enabled && schedule.weekdays.every(isWindowCovered));
}

/** Whether `change` is less restrictive in any part. */
function isLessRestrictive({ preferences, unreadPreferences, calendar }: StrictModeState, change: RuleChange): boolean {
    const { settings } = preferences;
    switch (change.rule) {
        case 'domainLimits': {
            const limit = preferences.domainLimits.find(({ id }) => id === change.id);
            return isLimitLessRestrictive(limit, change.limit, calendar.date);
        }
        case 'aggregateLimit':
            return isLimitLessRestrictive(preferences.aggregateLimit, change.limit, calendar.date);
        case 'distractingDomains':
            return !change.isListed;
        case 'allowlist':
            return change.isListed;
        case 'workHours': {
            const isBlocking = settings.isWorkHoursBlockEnabled || unreadPreferences.includes('settings');
            return isBlocking && isScheduleLessRestrictive(preferences.workHours, change.schedule);
        }
        case 'nightlyBlockSchedule':
            return isScheduleLessRestrictive(preferences.nightlyBlockSchedule, change.schedule);
        case 'scrollThresholdScreenCount':
            return (change.value ?? Infinity) > (settings.scrollThresholdScreenCount ?? Infinity);
        default:
            return !change.value;
    }
}

/** The next local midnight, or the end of that night's bedtime if that is later. */
export function getEffectiveTime({ end: midnight, blockWindows }: Calendar): number {
    const bedtime = blockWindows.find(
        ({ source, start, end }) =>
            source === 'nightlyBlockSchedule' && end > midnight && start < midnight + MAX_BEDTIME_DELAY_MS,
    );
    return bedtime?.end ?? midnight;
}

export function getChangeTiming(state: StrictModeState, change: RuleChange): ChangeTiming {
    const { preferences, unreadPreferences, calendar, time } = state;
    const name = getPreferenceName(change);
    if (unreadPreferences.includes(name) || unreadPreferences.includes('pendingChanges')) {
        return { kind: 'unavailable' };
    }
    if (dequal(applyRuleChange(preferences, change, time)[name], preferences[name])) {
        return { kind: 'unchanged' };
    }
    return isStrictModeInForce(state) && isLessRestrictive(state, change)
        ? { kind: 'deferred', effectiveAt: getEffectiveTime(calendar) }
        : { kind: 'immediate' };
}

export function cancelPendingChange(preferences: Preferences, ruleKey: string): Preferences {
    const pendingChanges = preferences.pendingChanges.filter(({ change }) => getRuleKey(change) !== ruleKey);
    return pendingChanges.length < preferences.pendingChanges.length ? { ...preferences, pendingChanges } : preferences;
}

/** Applies or defers `change`. Either replaces the rule's earlier pending change. */
export function requestRuleChange(state: StrictModeState, change: RuleChange): Preferences {
    const timing = getChangeTiming(state, change);
    const preferences = cancelPendingChange(state.preferences, getRuleKey(change));
    switch (timing.kind) {
        case 'immediate':
            return applyRuleChange(preferences, change, state.time);
        case 'deferred': {
            const pendingChange = { change, effectiveAt: timing.effectiveAt };
            return { ...preferences, pendingChanges: [...preferences.pendingChanges, pendingChange] };
        }
        default:
            return state.preferences;
    }
}
