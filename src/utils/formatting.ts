import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { WEEKDAYS } from '../constants/labels';
import { DAY_MS, MINUTE_MS } from '../constants/time';
import type { Schedule } from '../types/rules';
import type { Quota } from '../types/usage';
import { getLocalDay, getWallClockMs } from './dates';

export function padTwoDigits(value: number): string {
    return String(value).padStart(2, '0');
}

/** mm:ss, in which minutes run past 59. */
export function formatTimer(seconds: number): string {
    return `${padTwoDigits(Math.floor(seconds / 60))}:${padTwoDigits(Math.floor(seconds % 60))}`;
}

export function formatMinutes(totalMinutes: number): string {
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) {
        return `${minutes} min`;
    }
    return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Reports round to the nearest minute. A running clock passes Math.floor, so that it is never ahead. */
export function formatDuration(seconds: number, roundMinutes = Math.round): string {
    return seconds > 0 && seconds < 60 ? '<1 min' : formatMinutes(roundMinutes(seconds / 60));
}

/** For narrow tiles: "16.7 h" instead of "16 h 42 min". */
export function formatCompactDuration(seconds: number): string {
    const hours = seconds / 3600;
    return hours < 1 ? formatDuration(seconds) : `${Number(hours.toFixed(hours < 100 ? 1 : 0))} h`;
}

/** Rounds up, so that it adds up to the limit with the minutes of `formatQuotaUsage`. */
export function formatRemainingTime(quota: Quota): string {
    return formatDuration(quota.remainingMs / 1000, Math.ceil);
}

export function formatQuotaStatus(quota: Quota): string {
    return quota.remainingMs === 0 ? 'Used up' : `${formatRemainingTime(quota)} left`;
}

export function formatQuotaUsage(quota: Quota): string {
    return `${Math.floor(quota.usedMs / MINUTE_MS)} of ${Math.floor(quota.allowedMs / MINUTE_MS)} min`;
}

export function formatShare(part: number, whole: number): string {
    const percentage = whole === 0 ? 0 : (part / whole) * 100;
    return percentage > 0 && percentage < 1 ? '<1%' : `${Math.round(percentage)}%`;
}

export function formatRatio(percentage: number | null): string {
    return percentage === null ? '—' : `${percentage}%`;
}

/** "12,829". The timer calls it on every tick, where `toLocaleString` would construct an Intl.NumberFormat. */
export function formatInteger(value: number): string {
    return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatCount(count: number, noun: string): string {
    return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatTimeOfDay(minuteOfDay: number): string {
    return `${padTwoDigits(Math.floor(minuteOfDay / 60))}:${padTwoDigits(minuteOfDay % 60)}`;
}

export function formatScheduleWindow({ startMinute, endMinute }: Schedule): string {
    return `${formatTimeOfDay(startMinute)}–${formatTimeOfDay(endMinute)}`;
}

/** Three or more consecutive days are a range, which may span the end of the week: "Sun–Thu". */
export function formatWeekdays(weekdays: number[]): string {
    const days = WEEKDAYS.filter(({ weekday }) => weekdays.includes(weekday));
    if (days.length === WEEKDAYS.length) {
        return 'Every day';
    }
    const firstDays = days.filter(({ weekday }) => !weekdays.includes((weekday + 6) % 7));
    const lastDays = days.filter(({ weekday }) => !weekdays.includes((weekday + 1) % 7));
    const getShortName = ({ name }: { name: string }) => name.slice(0, 3);
    return firstDays.length === 1 && days.length > 2
        ? [...firstDays, ...lastDays].map(getShortName).join('–')
        : days.map(getShortName).join(', ');
}

export function formatSchedule(workHours: Schedule): string {
    return `${formatWeekdays(workHours.weekdays)} · ${formatScheduleWindow(workHours)}`;
}

export function formatFullDate(date: string): string {
    return format(parseISO(date), 'EEEE, d MMMM');
}

export function formatAxisDate(date: string): string {
    return format(parseISO(date), 'd MMM');
}

export function formatDateRange(dates: string[]): string {
    const outerDates = [...dates.slice(0, 1), ...dates.slice(-1)];
    return outerDates.map(date => format(parseISO(date), 'd MMMM')).join(' – ');
}

/** "at 07:00" for a time up to 24 h after `now`; later ones also name their day. */
export function formatFutureTime(time: number, now: number, timeZone: string): string {
    const { date } = getLocalDay(time, timeZone);
    const clockText = `at ${formatTimeOfDay(Math.floor(getWallClockMs(time, date, timeZone) / MINUTE_MS))}`;
    const isSoon = time - now <= DAY_MS || time === getLocalDay(now, timeZone).end;
    return isSoon ? clockText : `on ${format(parseISO(date), 'EEEE')} ${clockText}`;
}
