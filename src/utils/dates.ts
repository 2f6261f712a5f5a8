import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { DAY_MS, MINUTE_MS, MINUTES_PER_DAY } from '../constants/time';
import type { Clock } from '../types/device';
import type { TimeInterval } from '../types/usage';
import { memoizeByKey } from './memoize';

// A `date` is a calendar date as YYYY-MM-DD. Date.parse reads it as UTC, where every day has 24 hours.

const MAX_CACHED_TIME_COUNT = 1000;

export interface LocalDay extends TimeInterval {
    date: string;
    timeZone: string;
}

function getUtcDate(time: number): string {
    return new Date(time).toISOString().slice(0, 10);
}

export function addDaysToDate(date: string, dayCount: number): string {
    return getUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Positive when `laterDate` is after `earlierDate`. */
export function countDaysBetween(earlierDate: string, laterDate: string): number {
    return (Date.parse(laterDate) - Date.parse(earlierDate)) / DAY_MS;
}

/** The `dayCount` consecutive dates that end with `lastDate`. */
export function listDates(lastDate: string, dayCount: number): string[] {
    return Array.from({ length: dayCount }, (_, index) => addDaysToDate(lastDate, index + 1 - dayCount));
}

/** 0 is Sunday. */
export function getWeekday(date: string): number {
    return new Date(date).getUTCDay();
}

export function isWeekend(date: string): boolean {
    return getWeekday(date) % 6 === 0;
}

function formatUtcOffset(offsetMinutes: number): string {
    const hoursAndMinutes = new Date(Math.abs(offsetMinutes) * MINUTE_MS).toISOString().slice(11, 16);
    return (offsetMinutes < 0 ? '-' : '+') + hoursAndMinutes;
}

/** A zone that date-fns-tz accepts, although `clock` may report "GMT+05:30", "Etc/Unknown" or nothing. */
export function readTimeZone(clock: Clock): string {
    const name = clock.getTimeZone();
    const time = clock.getTime();
    const [, sign, hours, minutes = 0] = /^(?:GMT|UTC)?([+-])(\d\d?):?(\d\d)?$/.exec(name) ?? [];
    if (sign) {
        return formatUtcOffset((sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)));
    }
    return name && !Number.isNaN(getTimezoneOffset(name, time))
        ? name
        : formatUtcOffset(-new Date(time).getTimezoneOffset());
}

/** The wall-clock time of `time` in `timeZone`, as milliseconds after 00:00 on `date`. */
export function getWallClockMs(time: number, date: string, timeZone: string): number {
    const zonedTime = toZonedTime(time, timeZone);
    return zonedTime.getTime() - zonedTime.getTimezoneOffset() * MINUTE_MS - Date.parse(date);
}

// Each conversion makes several slow native calls on a phone, and the calendar repeats the same few.
const getCachedEpochTime = memoizeByKey(key => {
    const [date = '', minuteOfDay, timeZone = ''] = key.split(' ');
    const wallClockMs = Number(minuteOfDay) * MINUTE_MS;
    const timeIfUtc = Date.parse(date) + wallClockMs;
    const time = timeIfUtc - getTimezoneOffset(timeZone, timeIfUtc);
    // date-fns-tz resolves a time that daylight saving skips to before the transition; move it after.
    return time + Math.max(0, wallClockMs - getWallClockMs(time, date, timeZone));
}, MAX_CACHED_TIME_COUNT);

export function getDayOfDate(date: string, timeZone: string): LocalDay {
    const start = getCachedEpochTime(`${date} 0 ${timeZone}`);
    return { date, timeZone, start, end: getCachedEpochTime(`${addDaysToDate(date, 1)} 0 ${timeZone}`) };
}

/** The epoch time at which the clocks show `minuteOfDay` on `day`. */
export function getTimeOfMinute({ date, timeZone, start, end }: LocalDay, minuteOfDay: number): number {
    // Only a day with a daylight saving transition needs a conversion.
    return end - start === DAY_MS
        ? start + minuteOfDay * MINUTE_MS
        : getCachedEpochTime(`${date} ${minuteOfDay} ${timeZone}`);
}

/** Like `getTimeOfMinute`, but `minuteOfDay` may run on into a later date. */
export function getEpochTime(date: string, minuteOfDay: number, timeZone: string): number {
    const day = getDayOfDate(addDaysToDate(date, Math.floor(minuteOfDay / MINUTES_PER_DAY)), timeZone);
    return getTimeOfMinute(day, minuteOfDay % MINUTES_PER_DAY);
}

/** The day of `timeZone` that contains `time`. */
export function getLocalDay(time: number, timeZone: string): LocalDay {
    const day = getDayOfDate(getUtcDate(time), timeZone);
    if (isInInterval(time, day)) {
        return day;
    }
    return getDayOfDate(addDaysToDate(day.date, time < day.start ? -1 : 1), timeZone);
}

export function isInInterval(time: number, interval: TimeInterval): boolean {
    return time >= interval.start && time < interval.end;
}
