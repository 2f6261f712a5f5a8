import type { Store } from '../types/device';
import { FORMAT_VERSION, FORMAT_VERSION_KEY } from './keys';

/** Runs `operation` after all earlier ones. Rejects without running it if the stored format is newer. */
export type RunStoreOperation = <Result>(operation: (store: Store) => Promise<Result>) => Promise<Result>;

/** Serializes access to `store`, whose calls otherwise complete in any order, and guards its format version. */
export function createStoreQueue(store: Store, onNewerFormat: () => void): RunStoreOperation {
    let lastOperation: Promise<unknown> = Promise.resolve();
    let storedVersion: number | undefined;

    async function assertFormatSupported() {
        storedVersion ??= Number((await store.getMany([FORMAT_VERSION_KEY]))[FORMAT_VERSION_KEY]);
        if (storedVersion > FORMAT_VERSION) {
            onNewerFormat();
            throw new RangeError(`formatVersion must be at most ${FORMAT_VERSION}, got ${storedVersion}`);
        }
    }

    const versionedStore: Store = {
        getMany: keys => store.getMany(keys),
        removeMany: keys => store.removeMany(keys),
        getAllKeys: () => store.getAllKeys(),
        async setMany(entries) {
            const isVersionStored = storedVersion === FORMAT_VERSION;
            await store.setMany(
                isVersionStored ? entries : { ...entries, [FORMAT_VERSION_KEY]: String(FORMAT_VERSION) },
            );
            storedVersion = FORMAT_VERSION;
        },
    };

    return operation => {
        const result = lastOperation.then(assertFormatSupported).then(() => operation(versionedStore));
        lastOperation = Promise.allSettled([result]);
        return result;
    };
}
