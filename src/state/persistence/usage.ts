import type { Storage } from '../../storage/createStorage';
import { checkpointEntry, createSegmentsEntry, createTotalsEntry } from '../../storage/usageEntries';
import type { StateChange } from '../../tracking/runtimeState';
import type { Dispatch } from '../runtime';

export function createUsagePersistence(storage: Storage) {
    const dayLoads = new Map<string, Promise<void>>();

    /** Quotas need only these two keys, so launch does not wait for the far more numerous segments. */
    function loadQuotaUsage(date: string, dispatch: Dispatch): Promise<unknown> {
        return Promise.all([
            storage.loadWithRetry(async () => {
                dispatch({ type: 'checkpointLoaded', checkpoint: await storage.readValue(checkpointEntry) });
            }),
            storage.loadWithRetry(async () => {
                const totals = await storage.readValue(createTotalsEntry(date));
                dispatch({ type: 'totalsLoaded', date, totals });
                // Either there are no segments, or they must replace totals that were malformed.
                if (totals.length === 0) {
                    await loadDay(date, dispatch);
                }
            }),
        ]);
    }

    async function readDay(date: string, dispatch: Dispatch) {
        const [totals, segments] = await Promise.all([
            storage.readValue(createTotalsEntry(date)),
            storage.readValue(createSegmentsEntry(date)),
        ]);
        dispatch({ type: 'dayLoaded', date, day: { totals, segments } });
    }

    function loadDay(date: string, dispatch: Dispatch): Promise<void> {
        const load = dayLoads.get(date) ?? storage.loadWithRetry(() => readDay(date, dispatch));
        dayLoads.set(date, load);
        return load;
    }

    function loadNewDays({ state }: StateChange, dispatch: Dispatch) {
        [state.calendar.date, ...Object.keys(state.usage.days)].forEach(date => void loadDay(date, dispatch));
    }

    function writeChanges({ previous, state: { usage } }: StateChange) {
        for (const [date, day] of Object.entries(usage.savedDays)) {
            if (day !== previous.usage.savedDays[date]) {
                storage.writeValue(createTotalsEntry(date), day.totals);
                storage.writeValue(createSegmentsEntry(date), day.segments);
            }
        }
        if (usage.savedCheckpoint !== previous.usage.savedCheckpoint) {
            storage.writeValue(checkpointEntry, usage.savedCheckpoint);
        }
    }

    return { loadQuotaUsage, loadDay, loadNewDays, writeChanges };
}
