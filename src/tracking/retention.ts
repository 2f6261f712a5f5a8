import { z } from 'zod';
import { addDaysToDate, type LocalDay } from '../utils/dates';
import { isDeadlineAhead } from './dueChanges';

export const retentionSchema = z.object({
    lastRunDate: z.iso.date().nullable().default(null),
    /** The date on which the app ran before `lastRunDate`. */
    previousRunDate: z.iso.date().nullable().default(null),
    /** For each date that had not ended at the last run, the epoch time of its latest midnight in any zone used. */
    dayEndTimes: z.record(z.iso.date(), z.int()).default({}),
});

type RetentionState = z.infer<typeof retentionSchema>;

/** The dates that are still today in a zone in which the app has run. */
export function listUnfinishedDates({ dayEndTimes }: RetentionState, time: number): string[] {
    return Object.keys(dayEndTimes).filter(date => isDeadlineAhead(dayEndTimes[date] ?? 0, time));
}

export function recordRun(state: RetentionState, { date, end }: LocalDay, time: number): RetentionState {
    const endTimes = Object.fromEntries(
        Object.entries(state.dayEndTimes).filter(([, endTime]) => isDeadlineAhead(endTime, time)),
    );
    return {
        lastRunDate: date,
        previousRunDate: date === state.lastRunDate ? state.previousRunDate : state.lastRunDate,
        dayEndTimes: { ...endTimes, [date]: Math.max(end, endTimes[date] ?? end) },
    };
}

/** The date from which retention counts back. One wrong date advances it by one day at most. */
export function getRetentionDate({ previousRunDate }: RetentionState, today: string): string {
    return previousRunDate !== null && previousRunDate < today ? addDaysToDate(previousRunDate, 1) : today;
}
