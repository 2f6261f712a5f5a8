import type { Storage } from '../storage/createStorage';
import { isExpiredKey } from '../storage/keys';
import { retentionEntry } from '../storage/usageEntries';
import { isClockTrusted, recordRunDate } from '../tracking/retention';
import type { StateChange } from '../tracking/runtimeState';
import { createPersistedStore } from './persistedStore';

export function createRetention(storage: Storage) {
    const store = createPersistedStore(storage, retentionEntry);

    async function deleteExpiredUsage(today: string) {
        store.setValue(recordRunDate(store.getValue(), today));
        const { value, isLoaded } = store.getState();
        if (isLoaded && isClockTrusted(value)) {
            // Reports never read expired keys, so a failed deletion can wait for the next run.
            await Promise.allSettled([storage.deleteKeys(key => isExpiredKey(key, today))]);
        }
    }

    function deleteOnDateChange({ previous, state }: StateChange) {
        if (state.calendar.date !== previous.calendar.date) {
            void deleteExpiredUsage(state.calendar.date);
        }
    }

    return { store, deleteExpiredUsage, deleteOnDateChange };
}
