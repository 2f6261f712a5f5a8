import { createDomainLimit } from '../factories';
import fixture from '../fixtures/storageVersion2.json';

/** The keys that a launch on 2027-03-10 reads after `formatVersion`. */
export const LAUNCH_DATA_KEYS = [
    'settings',
    'sessionLimit',
    'workHours',
    'domainLimits',
    'distractingDomains',
    'tabs',
    'tabHistories',
    'bookmarks',
    'visitedPages',
    'nightlyBlockSchedule',
    'aggregateLimit',
    'allowlist',
    'temporaryBlocks',
    'pendingChanges',
    'session',
    'warningKeys',
    'retention',
    'earlierCheckpoint',
    'checkpoint',
    'totals:2027-03-10',
    'segments:2027-03-10',
];

/** Valid settings in which nothing restricts browsing or clearing. */
export const STORED_SETTINGS = {
    ...fixture.settings,
    grayscale: false,
    isInterstitialEnabled: false,
    isStrictModeEnabled: false,
    isWorkHoursBlockEnabled: false,
};

export function createStoredLimit(domain, dailyMinutes) {
    return createDomainLimit({ id: domain, domain, dailyMinutes });
}

export function createStoredTab(url) {
    const timestamp = '2027-03-01T08:00:00.000Z';
    return { id: url, url, title: '', createdAt: timestamp, lastActiveAt: timestamp, isActive: false };
}

export function createTotalRow(domain, seconds) {
    return [domain, seconds, 0, 0, 0, 0];
}

export function createCheckpointRow(date, domain, seconds) {
    return [date, [domain, Date.parse(`${date}T07:00:00Z`), seconds * 1000, 'neutral', false, false]];
}
