// The backup that a scenario restores. Its rules are looser than the scenario's for one site and stricter for another.
import { createBackupText, openBackup } from '../backupDriver';
import { flushPromises } from '../fakeDevice';
import { createStoredLimit, createTotalRow } from '../storage/storedValues';
import { UNEDITED_DOMAIN } from './initialValues';

const RESTORED_DOMAIN = 'restored.example';
const OLD_DAY_KEY = 'totals:2027-03-01';
const RECENT_DAY_KEYS = ['09', '10', '11', '12', '13', '14', '15'].map(day => `totals:2027-03-${day}`);

const ENTRIES = {
    settings: { backgroundPlay: true, searchEngine: 'alt2' },
    sessionLimit: { minutes: 1 },
    domainLimits: [createStoredLimit(UNEDITED_DOMAIN, 45), createStoredLimit('notexample.com', 1)],
    bookmarks: [{ url: `https://${RESTORED_DOMAIN}/`, title: '' }],
    // Without time, so that the monitor's sums do not change.
    [OLD_DAY_KEY]: [createTotalRow(RESTORED_DOMAIN, 0)],
};

/** Longer than any day of a scenario, and without time on a limited site. */
export const RECENT_DAYS = Object.fromEntries(
    RECENT_DAY_KEYS.map(key => [key, [createTotalRow(RESTORED_DOMAIN, 80_000)]]),
);

/** `writeFault` begins between opening and confirming. With 'pause', later actions run while the write is in flight. */
export async function startRestore(app, { writeFault }, dayEntries = {}) {
    const { services, store, monitor } = app;
    services.backup.closeDialog();
    void openBackup(app, createBackupText({ ...ENTRIES, ...dayEntries }));
    await flushPromises();
    monitor.isStorageWorking &&= writeFault === null;
    if (writeFault === 'failure') {
        store.setWritesFailing(true);
    } else if (writeFault === 'pause') {
        store.pauseOperations();
    }
    void services.backup.confirmRestore();
    await flushPromises();
}

/** Which parts of the backup are on disk, and which in memory. */
export function findRestoredParts(app) {
    return {
        hasStoredDay: app.store.entries.has(OLD_DAY_KEY),
        hasStoredBookmark: app.store.entries.has('bookmarks'),
        hasStoredSettings: app.getStoredValue('settings').searchEngine === 'alt2',
        isStrictModeStored: app.getStoredValue('settings').isStrictModeEnabled,
        hasLiveBookmark: app.services.bookmarks.store.getValue().length > 0,
        hasLiveSettings: app.getState().preferences.settings.searchEngine === 'alt2',
    };
}
