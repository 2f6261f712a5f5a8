import type { Store } from '../types/device';
import type { StoredEntries } from '../types/storage';
import { FORMAT_VERSION_KEY, parseKey } from './keys';
import { FORMAT_VERSION, isMigratedKey, migrateEntries } from './migrations';

/** Rejects if a key cannot be read, except for a prefixed copy, which then keeps its key. */
async function readMigratedKeys(store: Store, version: number): Promise<StoredEntries> {
    const entries: StoredEntries = {};
    for (const key of (await store.getAllKeys()).filter(storedKey => isMigratedKey(storedKey, version))) {
        const read = store.getMany([key]);
        const isCopy = !key.startsWith(parseKey(key).name);
        Object.assign(entries, await (isCopy ? read.catch(() => null) : read));
    }
    return entries;
}

/**
 * Presents `store`, whose data has format `version`, in the current format. The converted entries are written in one
 * transaction with the new version. Until that succeeds they are served from memory and join each later write.
 */
export async function openMigratedStore(store: Store, version: number, timeZone: string): Promise<Store> {
    const entries = await readMigratedKeys(store, version);
    const migratedEntries = migrateEntries(entries, version, timeZone);
    let obsoleteKeys = Object.keys(entries).filter(key => !(key in migratedEntries));
    let unwrittenEntries: StoredEntries = {
        // Removal is a second transaction, so these are emptied in the first.
        ...Object.fromEntries(obsoleteKeys.map(key => [key, ''])),
        ...migratedEntries,
        [FORMAT_VERSION_KEY]: String(FORMAT_VERSION),
    };

    async function setMany(newEntries: StoredEntries) {
        await store.setMany({ ...unwrittenEntries, ...newEntries });
        unwrittenEntries = {};
        if (obsoleteKeys.length > 0) {
            await Promise.allSettled([store.removeMany(obsoleteKeys)]);
            obsoleteKeys = [];
        }
    }

    async function removeMany(keys: string[]) {
        await store.removeMany(keys);
        unwrittenEntries = Object.fromEntries(Object.entries(unwrittenEntries).filter(([key]) => !keys.includes(key)));
    }

    await Promise.allSettled([setMany({})]);
    return {
        getMany: async keys => ({ ...(await store.getMany(keys)), ...unwrittenEntries }),
        getAllKeys: async () => [...new Set([...(await store.getAllKeys()), ...Object.keys(unwrittenEntries)])],
        setMany,
        removeMany,
    };
}
