import { MINUTE_MS, SECOND_MS } from '../src/constants/time';
import { derivePolicy } from '../src/tracking/accessPolicy';
import { recordActivity } from '../src/tracking/activity';
import { getDay, INITIAL_USAGE } from '../src/tracking/usageState';
import type { Preferences } from '../src/types/settings';
import type { DayUsage } from '../src/types/usage';
import { getWeekday, type LocalDay } from '../src/utils/dates';

const LEISURE_HOURS = [7, 8, 8, 12, 12, 13, 16, 17, 18, 19, 20, 21];
const WORK_HOURS = [9, 9, 10, 10, 11, 13, 14, 14, 15, 16];
const VISIT_MINUTES = 5;

const SITE_HABITS = [
    { domain: 'm.youtube.com', weekdayMinutes: 37, weekendMinutes: 46, hours: LEISURE_HOURS },
    { domain: 'reddit.com', weekdayMinutes: 24, weekendMinutes: 28, hours: LEISURE_HOURS },
    { domain: 'instagram.com', weekdayMinutes: 8, weekendMinutes: 14, hours: LEISURE_HOURS },
    { domain: 'bbc.com', weekdayMinutes: 12, weekendMinutes: 15, hours: LEISURE_HOURS },
    { domain: 'x.com', weekdayMinutes: 2, weekendMinutes: 4, hours: LEISURE_HOURS },
    { domain: 'fieldnotes.example', weekdayMinutes: 3, weekendMinutes: 9, hours: LEISURE_HOURS },
    { domain: 'github.com', weekdayMinutes: 22, weekendMinutes: 2, hours: WORK_HOURS },
    { domain: 'en.wikipedia.org', weekdayMinutes: 9, weekendMinutes: 5, hours: WORK_HOURS },
    { domain: 'stackoverflow.com', weekdayMinutes: 6, weekendMinutes: 0, hours: WORK_HOURS },
    { domain: 'duckduckgo.com', weekdayMinutes: 3, weekendMinutes: 1, hours: WORK_HOURS },
];

interface SampleDayOptions {
    day: LocalDay;
    now: number;
    /** Multiplies the time on leisure sites. */
    leisureFactor: number;
    preferences: Preferences;
    getRandom(): number;
}

function planVisits({ day, leisureFactor, getRandom }: SampleDayOptions) {
    const isWeekend = [0, 6].includes(getWeekday(day.date));
    const visits = SITE_HABITS.flatMap(({ domain, weekdayMinutes, weekendMinutes, hours }) => {
        const factor = (hours === LEISURE_HOURS ? leisureFactor : 1) * (0.55 + 0.9 * getRandom());
        const minutes = (isWeekend ? weekendMinutes : weekdayMinutes) * factor;
        const visitCount = Math.ceil(minutes / VISIT_MINUTES);
        return Array.from({ length: visitCount }, () => {
            const hour = (hours[Math.floor(getRandom() * hours.length)] ?? 0) + getRandom();
            return {
                domain,
                start: day.start + Math.round(hour * 60) * MINUTE_MS,
                durationMs: Math.round((minutes / visitCount) * 60) * SECOND_MS,
            };
        });
    });
    return visits.sort((first, second) => first.start - second.start);
}

/** A day of visits, counted by the app's own rules so that it respects the limits and work hours. */
export function createSampleDay(options: SampleDayOptions): DayUsage {
    const { day, now, preferences } = options;
    let policy = derivePolicy(
        { time: day.start, preferences, unreadPreferences: [], usage: INITIAL_USAGE },
        day.timeZone,
    );
    for (const { domain, durationMs, ...visit } of planVisits(options)) {
        const start = Math.max(visit.start, getDay(policy.usage, day.date).segments.at(-1)?.end ?? 0);
        const interval = { start, end: Math.min(start + durationMs, day.end, now) };
        policy = recordActivity(policy, { visibleUrl: `https://${domain}/?q=`, playingUrl: null }, interval).policy;
    }
    return getDay(policy.usage, day.date);
}
