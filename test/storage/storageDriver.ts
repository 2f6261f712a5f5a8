import { flushPromises } from '../fakeDevice';
import { launchServices } from '../serviceDriver';
import { createObservedStore } from './observedStore';

/** A string is stored as it is, so that a test can store malformed JSON. */
function serializeValues(values) {
    return Object.entries(values).map(([key, value]) => [
        key,
        typeof value === 'string' ? value : JSON.stringify(value),
    ]);
}

/** Launches the services on a store that holds `values`, by default in format 2. Reads of keys that match `failingReads` throw. */
export async function launchWithStoredValues(
    values = {},
    { failingReads = null, areWritesFailing = false, ...deviceOptions } = {},
) {
    const store = createObservedStore(serializeValues({ formatVersion: 2, ...values }));
    store.setFailingReads(failingReads);
    store.setWritesFailing(areWritesFailing);
    const driver = await launchServices({ ...deviceOptions, store });
    await flushPromises();
    const launchBatchCount = store.calls.batches.length;

    return {
        ...driver,
        store,
        getStoredValue: key => JSON.parse(store.entries.get(key) ?? 'null'),
        listStoredKeys: keyPattern => [...store.entries.keys()].filter(key => keyPattern.test(key)).sort(),
        listKeysContaining: text => [...store.entries.keys()].filter(key => store.entries.get(key).includes(text)),
        /** The keys of each write that has started since the launch. */
        listBatches: () => store.calls.batches.slice(launchBatchCount),
        getStorageStatus: () => driver.services.storage.statusStore.getState(),
        /** Advances the clock, then lets the store calls that became due run. */
        async advanceAndFlush(durationMs) {
            await flushPromises();
            driver.advanceClock(durationMs);
            await flushPromises();
        },
        /** Ends the read failures and presses Retry. */
        async restoreReads() {
            store.setFailingReads(null);
            await driver.services.storage.retryFailedLoads();
            await flushPromises();
        },
        async enterBackground() {
            driver.setForeground(false);
            await flushPromises();
        },
    };
}
