import { MINUTES_PER_DAY } from '../constants/time';
import type { BlockSource, Schedule } from '../types/rules';
import type { Preferences } from '../types/settings';
import type { TimeInterval } from '../types/usage';
import { addDaysToDate, getEpochTime, getLocalDay, getWeekday, listDates, type LocalDay } from '../utils/dates';
import { listKeys } from '../utils/lists';

interface BlockWindow extends TimeInterval {
    source: BlockSource;
}

/** Holds from `computedAt` until `nextBoundaryAt`. */
export interface Calendar extends LocalDay {
    /** Both lists hold the windows that start yesterday, today or tomorrow. */
    workWindows: TimeInterval[];
    blockWindows: BlockWindow[];
    computedAt: number;
    /** The next midnight, window edge, pending change or end of a raise. */
    nextBoundaryAt: number;
}

export function getWindowMinutes({ startMinute, endMinute }: Schedule): number {
    return (endMinute - startMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

function listWindows(schedule: Schedule, { date, timeZone }: LocalDay): TimeInterval[] {
    return (schedule.enabled ? listDates(addDaysToDate(date, 1), 3) : [])
        .filter(startDate => schedule.weekdays.includes(getWeekday(startDate)))
        .map(startDate => ({
            start: getEpochTime(startDate, schedule.startMinute, timeZone),
            end: getEpochTime(startDate, schedule.startMinute + getWindowMinutes(schedule), timeZone),
        }));
}

export function getCalendar(time: number, timeZone: string, preferences: Preferences): Calendar {
    const { settings, temporaryBlocks, domainLimits, aggregateLimit, pendingChanges } = preferences;
    const day = getLocalDay(time, timeZone);
    const workWindows = listWindows(preferences.workHours, day);
    const listTemporaryWindows = (block: { endsAt: number } | null) =>
        block ? [{ start: time, end: block.endsAt }] : [];
    const windowsBySource: Record<BlockSource, TimeInterval[]> = {
        nightlyBlockSchedule: listWindows(preferences.nightlyBlockSchedule, day),
        workHours: settings.isWorkHoursBlockEnabled ? workWindows : [],
        manualBlock: listTemporaryWindows(temporaryBlocks.manualBlock),
        reminderBlock: listTemporaryWindows(temporaryBlocks.reminderBlock),
    };
    const blockWindows = listKeys(windowsBySource).flatMap(source =>
        windowsBySource[source].map(window => ({ ...window, source })),
    );
    const boundaries = [
        ...[...workWindows, ...blockWindows].flatMap(({ start, end }) => [start, end]),
        ...[...domainLimits, aggregateLimit].map(({ override, quotaExtension }) =>
            Math.min(override?.endsAt ?? Infinity, quotaExtension?.endsAt ?? Infinity),
        ),
        ...pendingChanges.map(({ effectiveAt }) => effectiveAt),
    ];
    const nextBoundaryAt = Math.min(day.end, ...boundaries.filter(boundary => boundary > time));
    return { ...day, workWindows, blockWindows, computedAt: time, nextBoundaryAt };
}
