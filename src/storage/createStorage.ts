import { createStore } from 'zustand/vanilla';
import type { CancelTimeout, Clock, Store } from '../types/device';
import type { StoredEntries } from '../types/storage';
import { readTimeZone } from '../utils/dates';
import { createBatchWriter, RETRY_INTERVAL_MS } from './batchWriter';
import { decodeStoredText, encodeStoredText, type StorageEntry } from './entry';
import { FORMAT_VERSION_KEY, getMalformedCopyKey } from './keys';
import { createStoreQueue } from './storeQueue';

export interface StorageStatus {
    isReadFailing: boolean;
    isWriteFailing: boolean;
    isFormatNewer: boolean;
    /** The keys that have lost data to a malformed value, until the user acknowledges it. */
    malformedKeys: string[];
}

type StorageEntries<Values> = { [Index in keyof Values]: StorageEntry<Values[Index]> };

export type Storage = ReturnType<typeof createStorage>;

/** `onSaveFailure` is called each time that a write by `saveValue` fails. */
export function createStorage(deviceStore: Store, clock: Clock, onSaveFailure: () => void) {
    const statusStore = createStore<StorageStatus>(() => ({
        isReadFailing: false,
        isWriteFailing: false,
        isFormatNewer: false,
        malformedKeys: [],
    }));
    const runOperation = createStoreQueue(deviceStore, readTimeZone(clock), () =>
        statusStore.setState({ isFormatNewer: true }),
    );
    const writer = createBatchWriter(runOperation, clock, isWriteFailing => statusStore.setState({ isWriteFailing }));
    let failedLoads: (() => Promise<void>)[] = [];
    let cancelLoadRetry: CancelTimeout | undefined;

    function decodeEntry<Value>(entry: StorageEntry<Value>, text: string | null | undefined): Value {
        if (typeof text !== 'string') {
            return entry.defaultValue;
        }
        const { value, isIntact } = decodeStoredText(entry, text);
        if (!isIntact && !entry.isDerived) {
            // The repaired value replaces the malformed one, so that the loss is reported only once.
            writer.queueWrite(getMalformedCopyKey(entry.key), () => text);
            writeValue(entry, value);
            statusStore.setState(({ malformedKeys }) => ({ malformedKeys: [...malformedKeys, entry.key] }));
        }
        return value;
    }

    function readValue<Value>(entry: StorageEntry<Value>): Promise<Value> {
        return runOperation(async store => decodeEntry(entry, (await store.getMany([entry.key]))[entry.key]));
    }

    /** One store call, which fails as a whole. */
    function readValues<Values extends unknown[]>(entries: [...StorageEntries<Values>]): Promise<Values> {
        return runOperation(async store => {
            const texts = await store.getMany(entries.map(entry => entry.key));
            return entries.map(entry => decodeEntry(entry, texts[entry.key])) as Values;
        });
    }

    /** The unvalidated text of each of `keys` that has one. A write that is due, or is failing, counts as made. */
    function readTexts(keys: string[]): Promise<StoredEntries> {
        return runOperation(async store => {
            const storedTexts = await store.getMany(keys);
            const rows = keys.map(key => [key, writer.getDueText(key) ?? storedTexts[key]]);
            return Object.fromEntries(rows.filter(([, text]) => typeof text === 'string'));
        });
    }

    /** Splits long work on cached values. A read completes in a later task, and unlike a timeout needs no clock. */
    async function waitForLaterTask(): Promise<void> {
        await Promise.allSettled([readTexts([FORMAT_VERSION_KEY])]);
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
        const serializeValue = () => encodeStoredText(entry, value);
        if (delayMs === 0) {
            writer.queueWrite(entry.key, serializeValue);
        } else {
            writer.queueDelayedWrite(entry.key, serializeValue, delayMs);
        }
    }

    /** Writes a change by the user at once, even between two retries, so that a failure is reported on its screen. */
    function saveValue<Value>(entry: StorageEntry<Value>, value: Value) {
        writeValue(entry, value);
        void writer.flushDueWrites().then(() => statusStore.getState().isWriteFailing && onSaveFailure());
    }

    function listKeys(isMatchingKey: (key: string) => boolean): Promise<string[]> {
        return runOperation(async store => (await store.getAllKeys()).filter(isMatchingKey));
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
        readTexts,
        waitForLaterTask,
        loadWithRetry,
        retryFailedLoads,
        writeValue,
        saveValue,
        acknowledgeMalformedKeys: () => statusStore.setState({ malformedKeys: [] }),
        flushPendingWrites: writer.flushPendingWrites,
        writeTransaction: writer.writeTransaction,
        listKeys,
        deleteKeys,
    };
}
