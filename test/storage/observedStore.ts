import { createFakeStore } from '../../dev/fakeStore';
import { flushPromises } from '../fakeDevice';

/** A fake store that records its calls and can delay their completion. */
export function createObservedStore(initialEntries = []) {
    const store = createFakeStore(initialEntries);
    const calls = { readKeys: [], batches: [], keysWrittenUnread: [] };
    const loadedKeys = new Set();
    let resumePromise = null;
    let resolveResumePromise = null;

    return {
        ...store,
        /** `readKeys` and `batches` include calls that are in flight or have failed. */
        calls,
        /** Calls stay in flight, without effect, until `resumeOperations`. */
        pauseOperations() {
            resumePromise ??= new Promise(resolve => {
                resolveResumePromise = resolve;
            });
        },
        async resumeOperations() {
            resolveResumePromise?.();
            resumePromise = null;
            await flushPromises();
        },
        async getMany(keys) {
            calls.readKeys.push(...keys);
            await resumePromise;
            const texts = await store.getMany(keys);
            keys.forEach(key => loadedKeys.add(key));
            return texts;
        },
        async setMany(entries) {
            const keys = Object.keys(entries).sort();
            calls.batches.push(keys);
            calls.keysWrittenUnread.push(...keys.filter(key => store.entries.has(key) && !loadedKeys.has(key)));
            await resumePromise;
            await store.setMany(entries);
        },
        async removeMany(keys) {
            await resumePromise;
            await store.removeMany(keys);
        },
    };
}
