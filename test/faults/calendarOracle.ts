// These functions restate the rules for dates and schedules on the wall clock, and so import nothing from src/.

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
// Every zone offset, and every schedule in the scenarios, is a multiple of it.
const STEP_MS = 15 * MINUTE_MS;

const offsetFormats = {};
const offsetsByZone = {};

function getOffsetMs(time, timeZone) {
    const stepIndex = Math.floor(time / STEP_MS);
    offsetFormats[timeZone] ??= new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });
    offsetsByZone[timeZone] ??= new Map();
    if (!offsetsByZone[timeZone].has(stepIndex)) {
        const [, sign, hours = 0, minutes = 0] = /GMT(?:(.)(\d+):(\d+))?/.exec(offsetFormats[timeZone].format(time));
        offsetsByZone[timeZone].set(stepIndex, (sign === '+' ? 1 : -1) * (hours * 60 + Number(minutes)) * MINUTE_MS);
    }
    return offsetsByZone[timeZone].get(stepIndex);
}

export function getLocalDate(time, timeZone) {
    return new Date(time + getOffsetMs(time, timeZone)).toISOString().slice(0, 10);
}

/** `weekday` 0 is Sunday. */
export function getWallClock(time, timeZone) {
    const localTime = time + getOffsetMs(time, timeZone);
    return { weekday: (Math.floor(localTime / DAY_MS) + 4) % 7, minute: (localTime % DAY_MS) / MINUTE_MS };
}

export function isInSchedule({ enabled, startMinute, endMinute, weekdays }, time, timeZone) {
    if (!enabled) {
        return false;
    }
    const { weekday, minute } = getWallClock(time, timeZone);
    const hasStartedToday = weekdays.includes(weekday) && minute >= startMinute;
    return startMinute < endMinute
        ? hasStartedToday && minute < endMinute
        : hasStartedToday || (weekdays.includes((weekday + 6) % 7) && minute < endMinute);
}

function findFirstTime(startTime, isMatchingTime) {
    let time = Math.ceil(startTime / STEP_MS) * STEP_MS;
    while (!isMatchingTime(time)) {
        time += STEP_MS;
    }
    return time;
}

/** The next local midnight, or the end of a bedtime that is in force between it and the following noon. */
export function getEffectiveTime({ time, timeZone, preferences }) {
    const isBedtime = laterTime => isInSchedule(preferences.nightlyBlockSchedule, laterTime, timeZone);
    const getMinute = laterTime => getWallClock(laterTime, timeZone).minute;
    const midnight = findFirstTime(time + 1, laterTime => getMinute(laterTime) === 0);
    const bedtimeOrNoon = findFirstTime(midnight, laterTime => isBedtime(laterTime) || getMinute(laterTime) === 720);
    return isBedtime(bedtimeOrNoon) ? findFirstTime(bedtimeOrNoon, laterTime => !isBedtime(laterTime)) : midnight;
}
