import type { RetentionState } from '../types/usage';
import { countDaysBetween } from '../utils/dates';

const MAX_PLAUSIBLE_JUMP_DAYS = 30;
const CONFIRMATION_DATE_COUNT = 3;

/** Records a run on `date`. After a large jump, the clock is trusted again on the third distinct date. */
export function recordRunDate(state: RetentionState, date: string): RetentionState {
    const jumpDays = state.lastRunDate === null ? 0 : Math.abs(countDaysBetween(state.lastRunDate, date));
    if (jumpDays > MAX_PLAUSIBLE_JUMP_DAYS) {
        return { lastRunDate: date, datesSinceJump: [date] };
    }
    const dates = isClockTrusted(state) ? [] : [...new Set([...state.datesSinceJump, date])];
    return { lastRunDate: date, datesSinceJump: dates.length < CONFIRMATION_DATE_COUNT ? dates : [] };
}

export function isClockTrusted(state: RetentionState): boolean {
    return state.datesSinceJump.length === 0;
}
