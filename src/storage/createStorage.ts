import { createStore } from 'zustand/vanilla';
import type { CancelTimeout, Clock, Store } from '../types/device';
import { createBatchWriter, RETRY_INTERVAL_MS } from './batchWriter';
import { decodeStoredText, type StorageEntry } from './entry';
import { getBackupKey } from './keys';
import { createStoreQueue } from './storeQueue';

export interface StorageStatus {
    isReadFailing: boolean;
    isWriteFailing: boolean;
    isFormatNewer: boolean;
}

export type Storage = ReturnType<typeof createStorage>;

export function createStorage(deviceStore: Store, clock: Clock) {
    const statusStore = createStore<StorageStatus>(() => ({
        isReadFailing: false,
        isWriteFailing: false,
        isFormatNewer: false,
    }));
    const runOperation = createStoreQueue(deviceStore, () => statusStore.setState({ isFormatNewer: true }));
    const writer = createBatchWriter(runOperation, clock, isWriteFailing => statusStore.setState({ isWriteFailing }));
    let failedLoads: (() => Promise<void>)[] = [];
    let cancelLoadRetry: CancelTimeout | undefined;

    function decodeEntry<Value>(entry: StorageEntry<Value>, text: string | null | undefined): Value {
        if (typeof text !== 'string') {
            return entry.defaultValue;
        }
        const { value, isIntact } = decodeStoredText(entry, text);
        if (!isIntact) {
            writer.queueWrite(getBackupKey(entry.key), () => text);
        }
        return value;
    }

    function readValue<Value>(entry: StorageEntry<Value>): Promise<Value> {
        return runOperation(async store => decodeEntry(entry, (await store.getMany([entry.key]))[entry.key]));
    }

    function readValues<Value>(entries: StorageEntry<Value>[]): Promise<Value[]> {
        return runOperation(async store => {
            const texts = await store.getMany(entries.map(entry => entry.key));
            return entries.map(entry => decodeEntry(entry, texts[entry.key]));
        });
    }

    /** Runs `load` until it succeeds, every 30 s. Resolves after the first attempt, whatever its result. */
    async function loadWithRetry(load: () => Promise<void>): Promise<void> {
        try {
            await load();
        } catch {
            if (failedLoads.length === 0) {
                cancelLoadRetry = clock.scheduleTimeout(retryFailedLoads, RETRY_INTERVAL_MS);
            }
            failedLoads.push(load);
            statusStore.setState({ isReadFailing: true });
        }
    }

    async function retryFailedLoads(): Promise<void> {
        cancelLoadRetry?.();
        const loads = failedLoads;
        failedLoads = [];
        await Promise.all(loads.map(loadWithRetry));
        statusStore.setState({ isReadFailing: failedLoads.length > 0 });
    }

    /** The caller must have read `entry` successfully, and must not mutate `value` afterwards. */
    function writeValue<Value>(entry: StorageEntry<Value>, value: Value, delayMs = 0) {
        const serializeValue = () => JSON.stringify(entry.encodeValue(value));
        if (delayMs === 0) {
            writer.queueWrite(entry.key, serializeValue);
        } else {
            writer.queueDelayedWrite(entry.key, serializeValue, delayMs);
        }
    }

    /** Deletes the matching keys and their pending writes. On rejection nothing has changed. */
    function deleteKeys(isMatchingKey: (key: string) => boolean): Promise<void> {
        return runOperation(async store => {
            const keys = (await store.getAllKeys()).filter(isMatchingKey);
            if (keys.length > 0) {
                await store.removeMany(keys);
            }
            writer.discardWrites(isMatchingKey);
        });
    }

    return {
        statusStore,
        readValue,
        readValues,
        loadWithRetry,
        retryFailedLoads,
        writeValue,
        flushPendingWrites: writer.flushPendingWrites,
        deleteKeys,
    };
}
