import { flushPromises } from './fakeDevice';

/** A backup file with `entries` beside the keys that every backup has. */
export function createBackupText(entries = {}, header = {}) {
    return JSON.stringify({
        app: 'awhile',
        formatVersion: 2,
        savedDate: '2027-03-09',
        entries: { settings: {}, domainLimits: [], bookmarks: [], ...entries },
        ...header,
    });
}

/** Returns the text of the saved file. */
export async function saveBackup({ services, device }) {
    await services.backup.saveBackup();
    await flushPromises();
    return device.files.savedFiles.at(-1)?.text;
}

/** Selects a file that holds `text`, without confirming. */
export function openBackup({ services, device }, text) {
    device.files.dialog.selectedText = text;
    return services.backup.openBackup();
}

export async function restoreBackup(app, text) {
    await openBackup(app, text);
    await app.services.backup.confirmRestore();
    await flushPromises();
}

export function getBackupStatus({ services }) {
    return services.backup.store.getState();
}

/** The rules, the bookmarks and every report, as plain data. */
export async function loadVisibleData({ services: { reports, runtime, bookmarks } }, domain = 'example.com') {
    const data = {
        preferences: runtime.getState().preferences,
        quotas: runtime.getState().quotas,
        bookmarks: bookmarks.store.getValue(),
        today: reports.getTodayReport(),
        usualSeconds: await reports.loadUsualSeconds(),
        week: await reports.loadRangeReport('week', true),
        halfYear: await reports.loadRangeReport('halfYear', false),
        domain: await reports.loadDomainReport(domain, 'halfYear'),
        scrolling: await reports.loadScrollSummary(),
        review: await reports.loadWeeklyReview(),
    };
    // Colors depend on which reports were opened earlier in the same run.
    const convertField = (name, value) => {
        if (name.startsWith('colorIndex')) {
            return undefined;
        }
        return value instanceof Map ? Object.fromEntries(value) : value;
    };
    return JSON.parse(JSON.stringify(data, convertField));
}
