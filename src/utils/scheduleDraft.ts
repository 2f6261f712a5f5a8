import { workHoursSchema, type Schedule } from '../types/rules';
import { getTimeText, parseTimeText, type TimeText } from './timeOfDay';

/** A schedule as it is being typed. */
export interface ScheduleDraft extends Pick<Schedule, 'enabled' | 'weekdays'> {
    start: TimeText;
    end: TimeText;
}

interface ScheduleError {
    message: string | undefined;
    fields: (keyof ScheduleDraft)[];
}

export function createScheduleDraft({ enabled, weekdays, startMinute, endMinute }: Schedule): ScheduleDraft {
    return { enabled, weekdays, start: getTimeText(startMinute), end: getTimeText(endMinute) };
}

/** Returns either `schedule` or `error`. */
export function parseScheduleDraft(draft: ScheduleDraft): { schedule?: Schedule; error?: ScheduleError } {
    const start = parseTimeText(draft.start);
    const end = parseTimeText(draft.end);
    if (start.errorMessage !== undefined) {
        return { error: { message: start.errorMessage, fields: ['start'] } };
    }
    if (end.errorMessage !== undefined) {
        return { error: { message: end.errorMessage, fields: ['end'] } };
    }
    const { data, error } = workHoursSchema.safeParse({
        enabled: draft.enabled,
        // Sorted, so that switching a day off and on again is no change.
        weekdays: [...draft.weekdays].sort(),
        startMinute: start.minuteOfDay,
        endMinute: end.minuteOfDay,
    });
    if (data) {
        return { schedule: data };
    }
    const [issue] = error.issues;
    return {
        error: { message: issue?.message, fields: issue?.path[0] === 'weekdays' ? ['weekdays'] : ['start', 'end'] },
    };
}
