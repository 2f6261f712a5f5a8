import type { Store } from '../types/device';
import { createChunkedStore } from './chunkedStore';
import { FORMAT_VERSION_KEY } from './keys';
import { openMigratedStore } from './migratedStore';
import { FORMAT_VERSION } from './migrations';

/** Runs `operation` after all earlier ones. Rejects without running it if the store cannot be opened. */
export type RunStoreOperation = <Result>(operation: (store: Store) => Promise<Result>) => Promise<Result>;

/** Serializes access to `deviceStore`, whose calls otherwise complete in any order, and migrates it before the first. */
export function createStoreQueue(deviceStore: Store, timeZone: string, onNewerFormat: () => void): RunStoreOperation {
    const store = createChunkedStore(deviceStore);
    let lastOperation: Promise<unknown> = Promise.resolve();
    let openedStore: Store | undefined;

    async function openStore(): Promise<Store> {
        const storedVersion = Number((await store.getMany([FORMAT_VERSION_KEY]))[FORMAT_VERSION_KEY]);
        const version = storedVersion >= 1 ? Math.floor(storedVersion) : 1;
        if (version > FORMAT_VERSION) {
            onNewerFormat();
            throw new RangeError(`formatVersion must be at most ${FORMAT_VERSION}, got ${version}`);
        }
        return version < FORMAT_VERSION ? openMigratedStore(store, version, timeZone) : store;
    }

    return operation => {
        const result = lastOperation.then(async () => {
            openedStore ??= await openStore();
            return operation(openedStore);
        });
        lastOperation = Promise.allSettled([result]);
        return result;
    };
}
