import type { Storage } from '../storage/createStorage';
import { isExpiredKey } from '../storage/keys';
import { retentionEntry } from '../storage/usageEntries';
import { isClockTrusted, recordRunDate } from '../tracking/retention';
import { createPersistedStore } from './persistedStore';
import type { Tracker } from './tracker';

/** Deletes expired usage now and on each date change. */
export async function startRetention(storage: Storage, tracker: Tracker) {
    const retention = createPersistedStore(storage, retentionEntry);

    async function deleteExpiredUsage() {
        const today = tracker.getToday();
        retention.setValue(recordRunDate(retention.getValue(), today));
        const { value, isLoaded } = retention.getState();
        if (isLoaded && isClockTrusted(value)) {
            // Reports never read expired keys, so a failed deletion can wait for the next run.
            await Promise.allSettled([storage.deleteKeys(key => isExpiredKey(key, today))]);
        }
    }

    await retention.loadValue();
    tracker.subscribeToDateChange(deleteExpiredUsage);
    await deleteExpiredUsage();
}
