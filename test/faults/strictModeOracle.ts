// These functions restate what strict mode guarantees, and so import nothing from src/.
import { dequal } from 'dequal';
import { ADDRESSES_BY_URL, getRemainingMs, isDistracting } from './accessOracle';
import { getEffectiveTime } from './calendarOracle';

const HOUR_MS = 3_600_000;
const ADDRESSES = Object.values(ADDRESSES_BY_URL);
const PROTECTED_SWITCHES = ['isStrictModeEnabled', 'isInterstitialEnabled', 'isWorkHoursBlockEnabled'];

function applyChange(preferences, { rule, id, limit, schedule, pattern, isListed, value }) {
    if (rule === 'domainLimits') {
        return { ...preferences, [rule]: preferences[rule].filter(row => row.id !== id).concat(limit ?? []) };
    }
    if (pattern) {
        const [, domain, pathPrefix] = /^([^/]+)(.*)/.exec(pattern);
        const otherRows = preferences[rule].filter(row => row.domain + (row.pathPrefix ?? '') !== pattern);
        return { ...preferences, [rule]: otherRows.concat(isListed ? { domain, pathPrefix } : []) };
    }
    return value === undefined
        ? { ...preferences, [rule]: limit ?? schedule }
        : { ...preferences, settings: { ...preferences.settings, [rule]: value } };
}

/** `preferences` with the pending changes that are due at `time`. */
export function getPreferencesAt(preferences, time) {
    return preferences.pendingChanges
        .filter(({ effectiveAt }) => effectiveAt <= time)
        .reduce((result, { change }) => applyChange(result, change), preferences);
}

/** Canceling a change also withdraws its more restrictive parts, which were never in force. */
function removeCanceledChanges(before, after) {
    const pendingChanges = before.preferences.pendingChanges.filter(
        row =>
            row.effectiveAt <= after.time || after.preferences.pendingChanges.some(laterRow => dequal(row, laterRow)),
    );
    return { ...before, preferences: { ...before.preferences, pendingChanges } };
}

/** The addresses and settings for which the snapshot `after` is less restrictive than `before`. */
function listRelaxations(before, after, toleranceMs) {
    const [oldSettings, newSettings] = [before.preferences.settings, after.preferences.settings];
    const getThreshold = settings => settings.scrollThresholdScreenCount ?? Infinity;
    const hasMoreTime = address => getRemainingMs(after, address) > getRemainingMs(before, address) + toleranceMs;
    const isUnmarked = address =>
        isDistracting(before.preferences, address) && !isDistracting(after.preferences, address);
    return [
        ...ADDRESSES.filter(address => hasMoreTime(address) || isUnmarked(address)),
        ...PROTECTED_SWITCHES.filter(name => oldSettings[name] && !newSettings[name]),
        ...(getThreshold(newSettings) > getThreshold(oldSettings) ? ['scrollThresholdScreenCount'] : []),
    ];
}

/**
 * What a step made less restrictive, now or at any hour before a change requested in it may apply.
 * `toleranceMs` is the usage that the step may lose.
 */
export function listEarlyRelaxations(before, after, toleranceMs) {
    const endTime = after.preferences === before.preferences ? after.time + 1 : getEffectiveTime(after);
    const hourCount = Math.ceil((endTime - 1 - after.time) / HOUR_MS);
    const times = Array.from({ length: hourCount }, (_, hour) => after.time + hour * HOUR_MS).concat(endTime - 1);
    const snapshots = [removeCanceledChanges(before, after), after];
    return times.flatMap(time => {
        const [earlier, later] = snapshots.map(({ preferences, usage }) => ({
            time,
            timeZone: after.timeZone,
            preferences: getPreferencesAt(preferences, time),
            usage,
        }));
        return listRelaxations(earlier, later, toleranceMs);
    });
}
