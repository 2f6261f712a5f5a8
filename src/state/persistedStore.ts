import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Storage } from '../storage/createStorage';
import type { StorageEntry } from '../storage/entry';

interface PersistedState<Value> {
    value: Value;
    /** False until the stored value has been read. Until then it is never overwritten. */
    isLoaded: boolean;
}

export interface PersistedStore<Value> extends StoreApi<PersistedState<Value>> {
    loadValue(): Promise<void>;
    getValue(): Value;
    /** Ignored before the value has loaded, unless the store has `mergeUnsaved`. */
    setValue(value: Value): void;
    /** Like `setValue`, but ignores `writeDelayMs`: for a change by the user. */
    saveValue(value: Value): void;
}

interface PersistenceOptions<Value> {
    /** Without it, each change is the user's: it is written at once, and a failure is reported. */
    writeDelayMs?: number;
    /** Combines the stored value with the changes that were made while it could not be read. */
    mergeUnsaved?(storedValue: Value, unsavedValue: Value): Value;
}

export function createPersistedStore<Value>(
    storage: Storage,
    entry: StorageEntry<Value>,
    { writeDelayMs, mergeUnsaved }: PersistenceOptions<Value> = {},
): PersistedStore<Value> {
    const store = createStore<PersistedState<Value>>(() => ({ value: entry.defaultValue, isLoaded: false }));
    const getValue = () => store.getState().value;

    function changeValue(value: Value, delayMs?: number) {
        const { isLoaded } = store.getState();
        if (isLoaded && delayMs === undefined) {
            storage.saveValue(entry, value);
        } else if (isLoaded) {
            storage.writeValue(entry, value, delayMs);
        }
        if (isLoaded || mergeUnsaved) {
            store.setState({ value });
        }
    }

    const setValue = (value: Value) => changeValue(value, writeDelayMs);

    async function readStoredValue() {
        const storedValue = await storage.readValue(entry);
        const unsavedValue = getValue();
        store.setState({ value: storedValue, isLoaded: true });
        if (mergeUnsaved && unsavedValue !== entry.defaultValue) {
            setValue(mergeUnsaved(storedValue, unsavedValue));
        }
    }

    return {
        ...store,
        loadValue: () => storage.loadWithRetry(readStoredValue),
        getValue,
        setValue,
        saveValue: value => changeValue(value),
    };
}
