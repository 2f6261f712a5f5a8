import type { Storage } from '../storage/createStorage';
import { isBrowsingKey } from '../storage/keys';
import { interstitialDismissalsEntry } from '../storage/usageEntries';
import type { Device } from '../types/device';
import type { RestrictionControls } from './browser/restrictionControls';
import type { Tabs } from './browser/tabs';
import type { VisitedPages } from './browser/visitedPages';
import type { History } from './history';
import type { Preferences } from './preferences';
import type { SnackbarService } from './snackbar';
import type { Tracker } from './tracker';
import type { Usage } from './usage';

interface Dependencies {
    device: Device;
    storage: Storage;
    preferences: Preferences;
    usage: Usage;
    history: History;
    tracker: Tracker;
    tabs: Tabs;
    visitedPages: VisitedPages;
    restrictions: RestrictionControls;
    snackbar: SnackbarService;
}

export function createDataClearing(dependencies: Dependencies) {
    const { device, storage, preferences, usage, history, tracker, tabs, visitedPages, snackbar } = dependencies;
    const { dismissals } = dependencies.restrictions;

    /** Strict mode retains today's usage, since clearing it would reset the quotas. */
    async function clearUsageHistory() {
        const today = tracker.updateTracker().day.date;
        const { isStrictModeEnabled } = preferences.settings.getValue();
        try {
            if (!preferences.settings.getState().isLoaded) {
                throw new Error('isStrictModeEnabled is unknown until settings have been read');
            }
            await usage.clearUsage(isStrictModeEnabled ? today : null);
            history.totals.clearRows();
            history.segments.clearRows();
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
            tabs.closeAllTabs();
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
