import { getDay } from '../../src/tracking/usageState';
// These functions restate the rules for patterns, quotas and block windows, and so import nothing from src/.
// A `snapshot` is `{ time, timeZone, preferences, usage }`; an `address` is a host followed by a path.
import { getLocalDate, getWallClock, isInSchedule } from './calendarOracle';
import { sumNumbers } from './usageOracle';

/** No rule covers it when a scenario starts. */
export const UNRESTRICTED_URL = 'https://notexample.com/?q=example.com';

/** Each URL that a scenario opens, with the address that it is counted as. */
export const ADDRESSES_BY_URL = {
    'https://example.com/': 'example.com',
    'https://news.example.com/feedback': 'news.example.com/feedback',
    'https://www.example.com//%46eed/1': 'example.com/feed/1',
    'https://example.com/help/1': 'example.com/help/1',
    'https://example-com.translate.goog/feed': 'example.com/feed',
    [UNRESTRICTED_URL]: 'notexample.com',
    'https://m.youtube.com/shorts/1': 'm.youtube.com/shorts/1',
    'https://youtu.be/1': 'youtube.com/1',
    'https://music.youtube.com/': 'music.youtube.com',
    'https://accounts.youtube.com/': 'accounts.youtube.com',
};

const SIGN_IN_PATTERN = { domain: 'accounts.youtube.com' };

function isCoveredBy(address, { domain, pathPrefix }) {
    return `.${address.replace('youtu.be', 'youtube.com')}/`.includes(`.${domain}${pathPrefix ?? ''}/`);
}

function isAlwaysAllowed({ allowlist }, address) {
    return isCoveredBy(address, SIGN_IN_PATTERN) || allowlist.some(pattern => isCoveredBy(address, pattern));
}

export function isMarked({ distractingDomains }, address) {
    return distractingDomains.some(pattern => isCoveredBy(address, pattern));
}

export function isDistracting(preferences, address) {
    return isMarked(preferences, address) && !isAlwaysAllowed(preferences, address);
}

function isChargedTo(preferences, address, limit) {
    return limit.domain
        ? isCoveredBy(address, limit) && !isAlwaysAllowed(preferences, address)
        : isDistracting(preferences, address);
}

/** The enabled limits that cover `address`, the aggregate limit included. */
export function listLimits(preferences, address) {
    return [...preferences.domainLimits, preferences.aggregateLimit].filter(
        limit => limit.enabled && isChargedTo(preferences, address, limit),
    );
}

function getUsedMs({ time, timeZone, preferences, usage }, limit) {
    const isCharged = address => isChargedTo(preferences, address, limit);
    const totals = getDay(usage, getLocalDate(time, timeZone)).totals;
    const durations = totals
        .filter(total => isCharged(total.domain + (total.pathPrefix ?? '')))
        .flatMap(total => [
            total.seconds * 1000 + total.remainderMs,
            ...Object.entries(total.concurrentPlaybackSeconds ?? {})
                .filter(([visibleSiteKey]) => !isCharged(visibleSiteKey.split(' ')[0]))
                .map(([, seconds]) => Math.round(seconds * 1000)),
        ]);
    return sumNumbers(durations);
}

export function getQuotaRemainingMs(snapshot, limit) {
    const { time, timeZone } = snapshot;
    const { dailyMinutes, weekendMinutes, override, quotaExtension } = limit;
    const isWeekend = [0, 6].includes(getWallClock(time, timeZone).weekday);
    const minutes = override?.endsAt > time ? override.dailyMinutes : (isWeekend && weekendMinutes) || dailyMinutes;
    const allowedMs = Math.max(minutes * 60_000, quotaExtension?.endsAt > time ? quotaExtension.allowedMs : 0);
    return Math.max(0, allowedMs - getUsedMs(snapshot, limit));
}

export function isInBlockWindow({ time, timeZone, preferences }, address) {
    const { settings, workHours, nightlyBlockSchedule, temporaryBlocks } = preferences;
    const { manualBlock, reminderBlock } = temporaryBlocks;
    const isBedtime = isInSchedule(nightlyBlockSchedule, time, timeZone);
    const isBreak = reminderBlock?.endsAt > time;
    if (isAlwaysAllowed(preferences, address)) {
        return false;
    }
    if (isMarked(preferences, address)) {
        const isWorkBlock = settings.isWorkHoursBlockEnabled && isInSchedule(workHours, time, timeZone);
        return isBedtime || isBreak || isWorkBlock || manualBlock?.endsAt > time;
    }
    return (
        (isBedtime && listLimits(preferences, address).length > 0) ||
        (isBreak && reminderBlock.domains.some(domain => isCoveredBy(address, { domain })))
    );
}

/** The quota left for `address`: 0 while it is blocked, and Infinity without a limit. */
export function getRemainingMs(snapshot, address) {
    return isInBlockWindow(snapshot, address)
        ? 0
        : Math.min(...listLimits(snapshot.preferences, address).map(limit => getQuotaRemainingMs(snapshot, limit)));
}
