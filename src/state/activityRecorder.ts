import { applyDueChanges } from '../tracking/limitChanges';
import { getQuotas, getRemainingQuotaMs } from '../tracking/quota';
import { classifySegment, splitInterval } from '../tracking/segments';
import { getDaySchedule, type DaySchedule } from '../tracking/workHours';
import type { DomainLimit } from '../types/settings';
import type { Activity, TimeInterval } from '../types/usage';
import { isInInterval } from '../utils/dates';
import { createDomainSet, isHostInDomain } from '../utils/domain';
import type { Preferences } from './preferences';
import type { Usage } from './usage';

/** Turns time spent on an activity into classified usage, within its quota. */
export function createActivityRecorder(preferences: Preferences, usage: Usage, initialTimeZone: string) {
    let timeZone = initialTimeZone;
    // Time zone conversions are native calls on a phone, too slow to repeat every second.
    let cachedSchedule: DaySchedule | null = null;

    preferences.workHours.subscribe(() => {
        cachedSchedule = null;
    });

    function setTimeZone(newTimeZone: string) {
        timeZone = newTimeZone;
    }

    function getSchedule(time: number): DaySchedule {
        if (cachedSchedule?.timeZone !== timeZone || !isInInterval(time, cachedSchedule)) {
            cachedSchedule = getDaySchedule(time, timeZone, preferences.workHours.getValue());
        }
        return cachedSchedule;
    }

    /** `limits` are those in force when `interval` began. Returns the duration that was counted. */
    function recordActivity(activity: Activity, interval: TimeInterval, limits: DomainLimit[]): number {
        const { host, isSearchPage, background } = activity;
        const hostLimits = limits.filter(limit => isHostInDomain(host, limit.domain));
        const distractingDomains = createDomainSet(preferences.distractingDomains.getValue());
        let countedMs = 0;
        for (const part of splitInterval(interval, getSchedule)) {
            const dayLimits = hostLimits.flatMap(limit => applyDueChanges(limit, part.date) ?? []);
            const quotas = getQuotas(dayLimits, usage.getDay(part.date).totals, part.date);
            const durationMs = Math.min(part.end - part.start, getRemainingQuotaMs(quotas, host));
            if (durationMs > 0) {
                const segment = { ...part, end: part.start + durationMs, domain: host, isSearchPage, background };
                usage.recordInterval({ ...segment, category: classifySegment(segment, distractingDomains) });
                countedMs += durationMs;
            }
        }
        return countedMs;
    }

    return { setTimeZone, getSchedule, recordActivity };
}
