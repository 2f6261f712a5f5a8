import type { Storage } from '../storage/createStorage';
import { isBrowsingKey, isUsageKey } from '../storage/keys';
import { checkpointEntry, interstitialDismissalsEntry } from '../storage/usageEntries';
import type { Device } from '../types/device';
import type { RestrictionControls } from './browser/restrictionControls';
import type { VisitedPages } from './browser/visitedPages';
import type { Reports } from './reports';
import type { Runtime } from './runtime';
import type { SnackbarService } from './snackbar';

interface Dependencies {
    device: Device;
    storage: Storage;
    runtime: Runtime;
    reports: Reports;
    visitedPages: VisitedPages;
    restrictions: RestrictionControls;
    snackbar: SnackbarService;
}

export function createDataClearing(dependencies: Dependencies) {
    const { device, storage, runtime, reports, visitedPages, snackbar } = dependencies;
    const { dismissals } = dependencies.restrictions;

    /** Strict mode retains today's usage, since clearing it would reset the quotas. */
    async function clearUsageHistory() {
        const { calendar, preferences, unreadPreferences, usage } = runtime.getState();
        const { isStrictModeEnabled } = preferences.settings;
        const isRetainedKey = (key: string) =>
            isStrictModeEnabled && (key === checkpointEntry.key || key.endsWith(calendar.date));
        try {
            if (unreadPreferences.includes('settings') || (isStrictModeEnabled && !usage.isCheckpointLoaded)) {
                throw new Error('settings, and in strict mode the checkpoint, must be read before usage is cleared');
            }
            await storage.deleteKeys(key => isUsageKey(key) && !isRetainedKey(key));
            reports.clearCache();
            runtime.dispatch({ type: 'usageCleared', retainedDate: isStrictModeEnabled ? calendar.date : null });
            dismissals.setValue(isStrictModeEnabled ? dismissals.getValue() : interstitialDismissalsEntry.defaultValue);
            snackbar.showMessage(isStrictModeEnabled ? 'History cleared. Today is kept.' : 'Usage history cleared');
        } catch {
            snackbar.showMessage('Couldn’t clear your usage history. Try again.');
        }
    }

    async function clearBrowsingData() {
        try {
            await storage.deleteKeys(isBrowsingKey);
            // Pages close first, so that none writes a cookie after the engine has been cleared.
            runtime.dispatch({ type: 'allTabsClosed' });
            visitedPages.store.setValue([]);
            await storage.flushPendingWrites();
            await device.clearBrowsingData();
            snackbar.showMessage('Browsing data cleared');
        } catch {
            snackbar.showMessage('Couldn’t clear all browsing data. Try again.');
        }
    }

    return { clearUsageHistory, clearBrowsingData };
}
