// A rollup is what a report derives from the days before today. It holds for one signature, until one of those days
// changes. Stored rollups are used only while the stored signature is current, so one small write discards them all.
import type { Storage } from '../storage/createStorage';
import type { StorageEntry } from '../storage/entry';
import { isRollupKey } from '../storage/keys';
import { rollupSignatureEntry } from '../storage/rollupEntries';
import type { RuntimeEvent, RuntimeState, StateChange } from '../tracking/runtimeState';
import { getDay, listLiveDates } from '../tracking/usageState';
import { getPatternKey } from '../utils/sitePattern';
import { createPersistedStore } from './persistedStore';

export interface Rollup<Value> {
    entry: StorageEntry<Value | null>;
    /** Must depend on nothing in `state` that `getSignature` leaves out. */
    computeValue(state: RuntimeState): Promise<Value>;
}

export type RollupCache = ReturnType<typeof createRollupCache>;

const NO_SIGNATURE = '';
const HISTORY_EVENT_TYPES: RuntimeEvent['type'][] = ['usageCleared', 'restoreStarted', 'restoreEnded'];

function getSignature({ calendar, preferences }: RuntimeState): string {
    const { domainLimits, distractingDomains, allowlist } = preferences;
    const patternLists = [domainLimits, distractingDomains, allowlist].map(rows => rows.map(getPatternKey));
    return JSON.stringify([calendar.date, calendar.timeZone, ...patternLists]);
}

function hasHistoryChanged({ event, previous, state: { calendar, usage } }: StateChange): boolean {
    return (
        HISTORY_EVENT_TYPES.includes(event.type) ||
        calendar.date !== previous.calendar.date ||
        listLiveDates(usage).some(date => date < calendar.date && getDay(usage, date) !== getDay(previous.usage, date))
    );
}

export function createRollupCache(storage: Storage) {
    const signatureStore = createPersistedStore(storage, rollupSignatureEntry, {
        writeDelayMs: 0,
        mergeUnsaved: () => NO_SIGNATURE,
    });
    let cache: { signature: string; valuesByKey: Map<string, unknown> } | null = null;

    function getOrReplaceCache(state: RuntimeState) {
        const signature = getSignature(state);
        if (cache?.signature !== signature) {
            cache = { signature, valuesByKey: new Map() };
        }
        return cache;
    }

    function canHaveStoredValues(): boolean {
        const { value, isLoaded } = signatureStore.getState();
        return value === null ? !isLoaded : value !== NO_SIGNATURE;
    }

    /** The emptied signature is written no later than a change that is queued after it, even if the deletion fails. */
    function deleteStoredValues(): Promise<void> {
        if (canHaveStoredValues()) {
            signatureStore.setValue(NO_SIGNATURE);
        }
        return storage.deleteKeys(key => isRollupKey(key) && key !== rollupSignatureEntry.key);
    }

    function discardOnHistoryChange(change: StateChange) {
        if (!hasHistoryChanged(change)) {
            return;
        }
        cache = null;
        if (canHaveStoredValues()) {
            void Promise.allSettled([deleteStoredValues()]);
        }
    }

    async function readStoredValue<Value>(entry: StorageEntry<Value | null>): Promise<Value | null> {
        const value = await storage.readValue(entry).catch(() => null);
        // Decoding six months and ranking them each get a task.
        await storage.waitForLaterTask();
        return value;
    }

    /** Computes a value that is neither in memory nor readable from the store. */
    async function loadValue<Value>({ entry, computeValue }: Rollup<Value>, state: RuntimeState): Promise<Value> {
        const { signature, valuesByKey } = getOrReplaceCache(state);
        const isStored = signature === signatureStore.getValue();
        const value =
            (valuesByKey.get(entry.key) as Value | undefined) ??
            (isStored ? await readStoredValue(entry) : null) ??
            (await computeValue(state));
        valuesByKey.set(entry.key, value);
        return value;
    }

    /** Writes the signature last, so that a failure leaves no value in use. */
    async function storeValues(rollups: Rollup<unknown>[], getState: () => RuntimeState) {
        const state = getState();
        const initialCache = getOrReplaceCache(state);
        const isCurrent = () => getOrReplaceCache(getState()) === initialCache;
        for (const rollup of rollups) {
            const { entry } = rollup;
            const json = entry.encodeValue(await loadValue(rollup, state));
            await storage.waitForLaterTask();
            // Unlike a queued write, a transaction that a full disk refuses does not hold up the usage.
            await storage.writeTransaction(() => ({
                texts: isCurrent() ? { [entry.key]: JSON.stringify(json) } : {},
            }));
            if (!isCurrent()) {
                return;
            }
        }
        signatureStore.setValue(initialCache.signature);
    }

    return {
        loadSignature: signatureStore.loadValue,
        discardOnHistoryChange,
        loadValue,
        isSignatureLoaded: () => signatureStore.getState().isLoaded,
        isStoreCurrent: (state: RuntimeState) => signatureStore.getValue() === getSignature(state),
        deleteStoredValues,
        storeValues,
    };
}
