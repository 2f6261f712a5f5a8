import fixture from '../fixtures/storageVersion1.json';

/** Valid settings in which nothing restricts browsing or clearing. */
export const STORED_SETTINGS = {
    ...fixture.settings,
    grayscale: false,
    isInterstitialEnabled: false,
    isStrictModeEnabled: false,
    strictModeExitRequestDate: null,
};

export function createStoredLimit(domain, dailyMinutes) {
    return {
        id: domain,
        domain,
        dailyMinutes,
        enabled: true,
        createdAt: '2027-03-01T08:00:00.000Z',
        override: null,
        pendingChange: null,
    };
}

export function createStoredTab(url) {
    const timestamp = '2027-03-01T08:00:00.000Z';
    return { id: url, url, title: '', createdAt: timestamp, lastActiveAt: timestamp, isActive: false };
}

export function createTotalRow(domain, seconds) {
    return [domain, seconds, 0, 0, 0];
}

export function createCheckpointRow(date, domain, seconds) {
    return [date, [domain, Date.parse(`${date}T07:00:00Z`), seconds * 1000, 'neutral', false, false]];
}
