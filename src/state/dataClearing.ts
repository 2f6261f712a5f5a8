import type { Storage } from '../storage/createStorage';
import { isBrowsingKey, isUsageKey, parseKey } from '../storage/keys';
import { checkpointEntry, earlierCheckpointEntry } from '../storage/usageEntries';
import { listUnfinishedDates } from '../tracking/retention';
import { isStrictModeInForce } from '../tracking/strictMode';
import type { Device } from '../types/device';
import type { SiteIcons } from './browser/siteIcons';
import type { VisitedPages } from './browser/visitedPages';
import type { Reports } from './reports';
import type { Retention } from './retention';
import type { Runtime } from './runtime';
import type { SnackbarService } from './snackbar';

const CHECKPOINT_KEYS = [earlierCheckpointEntry.key, checkpointEntry.key];

interface Dependencies {
    device: Device;
    storage: Storage;
    runtime: Runtime;
    reports: Reports;
    retention: Retention;
    visitedPages: VisitedPages;
    siteIcons: SiteIcons;
    snackbar: SnackbarService;
}

export function createDataClearing({
    device,
    storage,
    runtime,
    reports,
    retention,
    visitedPages,
    siteIcons,
    snackbar,
}: Dependencies) {
    /** Clearing any of these dates would reset a quota, if only after a change of time zone. */
    function listQuotaDates(): string[] {
        const { calendar, unreadPreferences, usage } = runtime.getState();
        const { value, isLoaded } = retention.store.getState();
        if (unreadPreferences.includes('settings') || !usage.isCheckpointLoaded || !isLoaded) {
            throw new Error('settings, checkpoint and retention must be read before usage is cleared in strict mode');
        }
        return [calendar.date, ...listUnfinishedDates(value, device.clock.getTime())];
    }

    async function clearUsageHistory() {
        const isStrict = isStrictModeInForce(runtime.getState());
        try {
            const retainedDates = isStrict ? listQuotaDates() : [];
            const isRetainedKey = (key: string) =>
                (isStrict && CHECKPOINT_KEYS.includes(key)) || retainedDates.includes(parseKey(key).date ?? '');
            await storage.deleteKeys(key => isUsageKey(key) && !isRetainedKey(key));
            reports.clearDayCaches();
            runtime.dispatch({ type: 'usageCleared', retainedDates });
            snackbar.showMessage(isStrict ? 'History cleared. Today is kept.' : 'Usage history cleared');
        } catch {
            snackbar.showMessage('Couldn’t clear your usage history. Try again.');
        }
    }

    /** Each part is attempted even if another fails. */
    async function clearBrowsingData() {
        const [deletion] = await Promise.allSettled([storage.deleteKeys(isBrowsingKey)]);
        // Pages close first, so that none writes a cookie after the engine has been cleared.
        runtime.dispatch({ type: 'allTabsClosed' });
        visitedPages.store.setValue([]);
        siteIcons.clearIcons();
        await storage.flushPendingWrites();
        const [engineClearing] = await Promise.allSettled([device.clearBrowsingData()]);
        const isCleared = deletion.status === 'fulfilled' && engineClearing.status === 'fulfilled';
        snackbar.showMessage(isCleared ? 'Browsing data cleared' : 'Couldn’t clear all browsing data. Try again.');
    }

    return { clearUsageHistory, clearBrowsingData };
}
