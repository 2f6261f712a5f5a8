import { getQuotas, getRemainingQuotaMs } from '../tracking/quota';
import { classifySegment, splitInterval } from '../tracking/segments';
import { getDaySchedule, type DaySchedule } from '../tracking/workHours';
import type { Activity, Quota, TimeInterval } from '../types/usage';
import { isInInterval } from '../utils/dates';
import { createDomainSet } from '../utils/domain';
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

    function getQuotasOfDate(date: string): Quota[] {
        return getQuotas(preferences.domainLimits.getValue(), usage.getDay(date).totals, date);
    }

    /** Returns the duration that was counted. */
    function recordActivity({ host, isSearchPage, background }: Activity, interval: TimeInterval): number {
        const distractingDomains = createDomainSet(preferences.distractingDomains.getValue());
        let countedMs = 0;
        for (const part of splitInterval(interval, getSchedule)) {
            const durationMs = Math.min(part.end - part.start, getRemainingQuotaMs(getQuotasOfDate(part.date), host));
            if (durationMs > 0) {
                const segment = { ...part, end: part.start + durationMs, domain: host, isSearchPage, background };
                usage.recordInterval({ ...segment, category: classifySegment(segment, distractingDomains) });
                countedMs += durationMs;
            }
        }
        return countedMs;
    }

    return { setTimeZone, getSchedule, getQuotasOfDate, recordActivity };
}
