// The stored data on which a scenario starts: short limits, partly used, so that a few actions reach a block.
import { createCheckpointRow, createTotalRow } from '../storage/storedValues';

const TIMESTAMP = '2027-03-01T08:00:00.000Z';
const DAY_MS = 86_400_000;

/** No action edits this limit of 30 min, which has a pending raise to 45 min. */
export const UNEDITED_DOMAIN = 'unedited.example';

function createLimit(domain, dailyMinutes, fields) {
    return { id: domain, domain, dailyMinutes, enabled: true, createdAt: TIMESTAMP, override: null, ...fields };
}

function createVersion1Rules({ settings }, date) {
    const { backgroundPlay, isInterstitialEnabled, isStrictModeEnabled } = settings;
    const pendingChange = { kind: 'update', requestDate: date, dailyMinutes: 45, enabled: true };
    return {
        settings: { backgroundPlay, isInterstitialEnabled, isStrictModeEnabled, strictModeExitRequestDate: date },
        domainLimits: [
            createLimit('example.com', 1, { pendingChange: { kind: 'delete', requestDate: date } }),
            createLimit('youtube.com', 1, { pendingChange: null, override: { date, dailyMinutes: 2 } }),
            createLimit(UNEDITED_DOMAIN, 30, { pendingChange }),
        ],
        interstitialDismissals: { date, count: 2 },
        'backup:tabs': '[',
    };
}

function createVersion2Rules({ settings, isBedtimeEnabled, isAggregateLimitEnabled }, date) {
    const change = { rule: 'domainLimits', id: UNEDITED_DOMAIN, limit: createLimit(UNEDITED_DOMAIN, 45) };
    return {
        settings,
        domainLimits: [
            createLimit('example.com', 1, { weekendMinutes: 2 }),
            createLimit('youtube.com', 1, { pathPrefix: '/shorts' }),
            createLimit(UNEDITED_DOMAIN, 30),
        ],
        aggregateLimit: { enabled: isAggregateLimitEnabled, dailyMinutes: 1 },
        allowlist: [{ domain: 'music.youtube.com', addedAt: TIMESTAMP }],
        nightlyBlockSchedule: { enabled: isBedtimeEnabled },
        pendingChanges: [{ change, effectiveAt: Date.parse(date) + DAY_MS }],
    };
}

export function createInitialValues(scenario) {
    const { time, formatVersion } = scenario;
    const date = time.slice(0, 10);
    return {
        ...(formatVersion === 1 ? createVersion1Rules(scenario, date) : createVersion2Rules(scenario, date)),
        formatVersion,
        sessionLimit: { minutes: 1, sound: 'chime', repeatEveryMin: 0 },
        workHours: { enabled: true, startMinute: 660, endMinute: 1020, weekdays: [1, 2, 3, 4, 5] },
        distractingDomains: [{ domain: 'youtube.com', addedAt: TIMESTAMP }],
        'totals:2027-03-09': [createTotalRow('youtube.com', 60)],
        [`totals:${date}`]: [createTotalRow('example.com', 25), createTotalRow('youtu.be', 20)],
        checkpoint: [createCheckpointRow(date, 'news.example.com', 5)],
    };
}
