import type { Storage } from '../storage/createStorage';
import { isExpiredKey } from '../storage/keys';
import { retentionEntry } from '../storage/usageEntries';
import { getRetentionDate, recordRun } from '../tracking/retention';
import type { RuntimeState, StateChange } from '../tracking/runtimeState';
import { createPersistedStore } from './persistedStore';

export type Retention = ReturnType<typeof createRetention>;

export function createRetention(storage: Storage) {
    const store = createPersistedStore(storage, retentionEntry, { writeDelayMs: 0 });

    async function deleteExpiredUsage({ calendar, time }: RuntimeState) {
        if (!store.getState().isLoaded) {
            return;
        }
        const retention = recordRun(store.getValue(), calendar, time);
        const retentionDate = getRetentionDate(retention, calendar.date);
        store.setValue(retention);
        // Reports never read expired keys, so a failed deletion can wait for the next run.
        await Promise.allSettled([storage.deleteKeys(key => isExpiredKey(key, retentionDate))]);
    }

    function deleteOnDayChange({ previous, state }: StateChange) {
        if (state.calendar.end !== previous.calendar.end || state.calendar.date !== previous.calendar.date) {
            void deleteExpiredUsage(state);
        }
    }

    return { store, deleteExpiredUsage, deleteOnDayChange };
}
