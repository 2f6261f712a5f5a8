import { MINUTES_PER_DAY } from '../constants/time';
import type { WorkHours } from '../types/settings';
import type { TimeInterval } from '../types/usage';
import { addDaysToDate, getEpochTime, getLocalDay, getWeekday, type LocalDay } from '../utils/dates';

export interface DaySchedule extends LocalDay {
    /** The windows that start on this day or the day before, which may be overnight. */
    workWindows: TimeInterval[];
}

export function getWindowMinutes({ startMinute, endMinute }: WorkHours): number {
    return (endMinute - startMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

export function getDaySchedule(time: number, timeZone: string, workHours: WorkHours): DaySchedule {
    const day = getLocalDay(time, timeZone);
    const workWindows = [addDaysToDate(day.date, -1), day.date]
        .filter(date => workHours.enabled && workHours.weekdays.includes(getWeekday(date)))
        .map(date => ({
            start: getEpochTime(date, workHours.startMinute, timeZone),
            end: getEpochTime(date, workHours.startMinute + getWindowMinutes(workHours), timeZone),
        }));
    return { ...day, workWindows };
}
