import { DEFAULT_PREFERENCES } from '../src/storage/settingsEntries';
import { derivePolicy } from '../src/tracking/accessPolicy';
import { getQuotas } from '../src/tracking/quota';
import { INITIAL_USAGE } from '../src/tracking/usageState';
import { assertKnownFields, mergeKnownFields } from './knownFields';

const DEFAULT_DATE = '2027-03-10';
const OPTIONAL_SITE_FIELDS = ['pathPrefix', 'proxyPattern'];
const OPTIONAL_COUNT_FIELDS = ['scrolledScreenCount', 'scrollStopCount', 'exitCount', 'concurrentPlaybackSeconds'];

export function createDomainLimit(fields = {}) {
    const defaults = {
        id: 'limit-1',
        domain: 'example.com',
        dailyMinutes: 30,
        enabled: true,
        createdAt: '2027-03-01T00:00:00.000Z',
        override: null,
        pathPrefix: null,
        weekendMinutes: null,
        quotaExtension: null,
    };
    return mergeKnownFields('the limit', defaults, fields);
}

/** Enabled, 09:00-17:00, Monday to Friday. */
export function createWorkHours(fields = {}) {
    const defaults = { enabled: true, startMinute: 9 * 60, endMinute: 17 * 60, weekdays: [1, 2, 3, 4, 5] };
    return mergeKnownFields('the work hours', defaults, fields);
}

export function createTotal(domain, seconds, fields = {}) {
    const defaults = { date: DEFAULT_DATE, domain, seconds, focusSeconds: 0, distractionSeconds: 0, remainderMs: 0 };
    return mergeKnownFields('the total', defaults, fields, [...OPTIONAL_SITE_FIELDS, ...OPTIONAL_COUNT_FIELDS]);
}

export function createTotals(secondsByDomain) {
    return Object.entries(secondsByDomain).map(([domain, seconds]) => createTotal(domain, seconds));
}

/** A policy without usage. `preferences` replaces fields of the defaults. */
export function createPolicy(preferences = {}, clock = {}) {
    const { time, timeZone } = mergeKnownFields('clock', { time: Date.parse(DEFAULT_DATE), timeZone: 'UTC' }, clock);
    assertKnownFields('preferences', preferences, DEFAULT_PREFERENCES);
    return derivePolicy(
        { time, preferences: { ...DEFAULT_PREFERENCES, ...preferences }, unreadPreferences: [], usage: INITIAL_USAGE },
        timeZone,
    );
}

export function createQuota({ dailyMinutes, usedSec }) {
    return getQuotas(
        { ...DEFAULT_PREFERENCES, domainLimits: [createDomainLimit({ dailyMinutes })] },
        [createTotal('example.com', usedSec)],
        DEFAULT_DATE,
    )[0];
}

/** `startTime` is an ISO time whose date part is the segment's local date. */
export function createSegment(startTime, durationSec, fields = {}) {
    const start = Date.parse(startTime);
    const defaults = {
        id: String(start),
        date: startTime.slice(0, 10),
        domain: 'example.com',
        start,
        end: start + durationSec * 1000,
        durationSec,
        inWorkHours: false,
        category: 'neutral',
        background: false,
        isSearchPage: false,
    };
    return mergeKnownFields('the segment', defaults, fields, OPTIONAL_SITE_FIELDS);
}

/** site0.example, site1.example and so on. */
export function createDomains(domainCount) {
    return Array.from({ length: domainCount }, (_, index) => `site${index}.example`);
}
