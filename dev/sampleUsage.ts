import { DEFAULT_SCROLL_THRESHOLD } from '../src/constants/presets';
import { MINUTE_MS, SECOND_MS } from '../src/constants/time';
import { chargeUsage, derivePolicy, type AccessPolicy } from '../src/tracking/accessPolicy';
import { recordActivity } from '../src/tracking/activity';
import { getDay, INITIAL_USAGE } from '../src/tracking/usageState';
import type { Preferences } from '../src/types/settings';
import { countDaysBetween, isWeekend, type LocalDay } from '../src/utils/dates';

const LEISURE_HOURS = [7, 8, 8, 12, 12, 13, 16, 17, 18, 19, 20, 21];
const WORK_HOURS = [9, 9, 10, 10, 11, 13, 14, 14, 15, 16];
const LATE_HOURS = [0, 21, 22, 22, 23, 23, 23];
const VISIT_MINUTES = 5;
const EXIT_PROBABILITY = 0.45;
const PLAYBACK_PROBABILITY = 0.15;

const SITE_HABITS = [
    { address: 'm.youtube.com/watch', weekdayMinutes: 20, weekendMinutes: 28, hours: LEISURE_HOURS },
    { address: 'm.youtube.com/watch', weekdayMinutes: 7, weekendMinutes: 9, hours: LATE_HOURS },
    { address: 'm.youtube.com/shorts', weekdayMinutes: 14, weekendMinutes: 9, hours: LEISURE_HOURS, isFeed: true },
    { address: 'reddit.com', weekdayMinutes: 16, weekendMinutes: 20, hours: LEISURE_HOURS, isFeed: true },
    { address: 'reddit.com/r/popular', weekdayMinutes: 8, weekendMinutes: 8, hours: LATE_HOURS, isFeed: true },
    { address: 'instagram.com', weekdayMinutes: 5, weekendMinutes: 7, hours: LEISURE_HOURS, isFeed: true },
    { address: 'instagram.com/reels', weekdayMinutes: 8, weekendMinutes: 11, hours: LATE_HOURS, isFeed: true },
    { address: 'instagram.com/direct', weekdayMinutes: 4, weekendMinutes: 6, hours: LEISURE_HOURS },
    { address: 'bbc.com', weekdayMinutes: 12, weekendMinutes: 15, hours: LEISURE_HOURS },
    { address: 'x.com', weekdayMinutes: 2, weekendMinutes: 4, hours: LEISURE_HOURS, isFeed: true },
    { address: 'fieldnotes.example', weekdayMinutes: 3, weekendMinutes: 9, hours: LEISURE_HOURS },
    { address: 'github.com', weekdayMinutes: 22, weekendMinutes: 2, hours: WORK_HOURS },
    { address: 'en.wikipedia.org', weekdayMinutes: 9, weekendMinutes: 5, hours: WORK_HOURS },
    { address: 'stackoverflow.com', weekdayMinutes: 6, weekendMinutes: 0, hours: WORK_HOURS },
    { address: 'duckduckgo.com', weekdayMinutes: 3, weekendMinutes: 1, hours: WORK_HOURS },
];

interface SampleDayOptions {
    day: LocalDay;
    now: number;
    /** Multiplies the time on leisure sites. */
    leisureFactor: number;
    preferences: Preferences;
    getRandom(): number;
}

/** Differs by site and by week from Monday, so that a weekly review has changes to show. */
function getWeeklyFactor(address: string, date: string): number {
    const weekIndex = Math.floor(countDaysBetween('2024-01-01', date) / 7);
    return 1 + 0.25 * Math.sin(2.4 * weekIndex + address.charCodeAt(0));
}

function planVisits({ day, leisureFactor, getRandom }: SampleDayOptions) {
    const visits = SITE_HABITS.flatMap(({ address, weekdayMinutes, weekendMinutes, hours, isFeed }) => {
        const isWork = hours === WORK_HOURS;
        const factor = (isWork ? 1 : leisureFactor * getWeeklyFactor(address, day.date)) * (0.55 + 0.9 * getRandom());
        const minutes = (isWeekend(day.date) ? weekendMinutes : weekdayMinutes) * factor;
        const visitCount = Math.ceil(minutes / VISIT_MINUTES);
        return Array.from({ length: visitCount }, () => {
            const hour = (hours[Math.floor(getRandom() * hours.length)] ?? 0) + getRandom();
            return {
                visibleUrl: `https://${address}/?q=`,
                playingUrl: isWork && getRandom() < PLAYBACK_PROBABILITY ? 'https://m.youtube.com/watch' : null,
                start: day.start + Math.round(hour * 60) * MINUTE_MS,
                durationMs: Math.round((minutes / visitCount) * 60) * SECOND_MS,
                screensPerMinute: isFeed ? 3 : 0.5,
            };
        });
    });
    return visits.sort((first, second) => first.start - second.start);
}

function addScrolling(policy: AccessPolicy, url: string, screenCount: number, getRandom: () => number): AccessPolicy {
    const match = policy.rules.matchUrl(url);
    if (!match || screenCount === 0) {
        return policy;
    }
    const scrollStopCount = match.isDistracting && getRandom() < screenCount / DEFAULT_SCROLL_THRESHOLD ? 1 : 0;
    const exitCount = getRandom() < EXIT_PROBABILITY ? scrollStopCount : 0;
    const counts = { scrolledScreenCount: screenCount, scrollStopCount, exitCount };
    return chargeUsage(policy, { ...match.site, date: policy.calendar.date, ...counts });
}

/** The policy after a day of visits, counted by the app's own rules so that they respect the limits and work hours. */
export function simulateSampleDay(options: SampleDayOptions): AccessPolicy {
    const { day, now, preferences, getRandom } = options;
    let policy: AccessPolicy = derivePolicy(
        { time: day.start, preferences, unreadPreferences: [], usage: INITIAL_USAGE },
        day.timeZone,
    );
    for (const visit of planVisits(options)) {
        const start = Math.max(visit.start, getDay(policy.usage, day.date).segments.at(-1)?.end ?? 0);
        const result = recordActivity(policy, visit, { start, end: Math.min(start + visit.durationMs, day.end, now) });
        const screenCount = Math.round((result.countedMs / MINUTE_MS) * visit.screensPerMinute);
        policy = addScrolling(result.policy, visit.visibleUrl, screenCount, getRandom);
    }
    return policy;
}
