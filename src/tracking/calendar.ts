import { MINUTES_PER_DAY } from '../constants/time';
import type { WorkHours } from '../types/settings';
import type { TimeInterval } from '../types/usage';
import { addDaysToDate, getEpochTime, getLocalDay, getWeekday, isInInterval, type LocalDay } from '../utils/dates';

export interface Calendar extends LocalDay {
    /** The windows that start on this day or the day before, which may be overnight. */
    workWindows: TimeInterval[];
    workHours: WorkHours;
}

export function getWindowMinutes({ startMinute, endMinute }: WorkHours): number {
    return (endMinute - startMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

export function getCalendar(time: number, timeZone: string, workHours: WorkHours): Calendar {
    const day = getLocalDay(time, timeZone);
    const workWindows = [addDaysToDate(day.date, -1), day.date]
        .filter(date => workHours.enabled && workHours.weekdays.includes(getWeekday(date)))
        .map(date => ({
            start: getEpochTime(date, workHours.startMinute, timeZone),
            end: getEpochTime(date, workHours.startMinute + getWindowMinutes(workHours), timeZone),
        }));
    return { ...day, workWindows, workHours };
}

/** Returns `calendar` itself while it holds, because time zone conversions are slow native calls on a phone. */
export function updateCalendar(calendar: Calendar, time: number, timeZone: string, workHours: WorkHours): Calendar {
    const isCurrent =
        calendar.timeZone === timeZone && calendar.workHours === workHours && isInInterval(time, calendar);
    return isCurrent ? calendar : getCalendar(time, timeZone, workHours);
}
