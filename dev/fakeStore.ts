import type { Store } from '../src/types/device';

interface FakeStore extends Store {
    /** What is on "disk". Pass it to another fake store to simulate a restart. */
    entries: Map<string, string>;
    setWritesFailing(isFailing: boolean): void;
    /** Makes each read fail that includes a key matching `keyPattern`; null ends the failures. */
    setFailingReads(keyPattern: RegExp | null): void;
}

export function createFakeStore(initialEntries: Iterable<[string, string]> = []): FakeStore {
    const entries = new Map(initialEntries);
    let areWritesFailing = false;
    let failingKeyPattern: RegExp | null = null;

    function assertWritable() {
        if (areWritesFailing) {
            throw new Error('Simulated write failure');
        }
    }

    function assertReadable(keys: string[]) {
        const failingKey = keys.find(key => failingKeyPattern?.test(key));
        if (failingKey !== undefined) {
            throw new Error(`Simulated read failure for key ${failingKey}`);
        }
    }

    return {
        entries,
        setWritesFailing(isFailing) {
            areWritesFailing = isFailing;
        },
        setFailingReads(keyPattern) {
            failingKeyPattern = keyPattern;
        },
        async getMany(keys) {
            assertReadable(keys);
            return Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null]));
        },
        async setMany(newEntries) {
            assertWritable();
            Object.entries(newEntries).forEach(([key, value]) => entries.set(key, value));
        },
        async removeMany(keys) {
            assertWritable();
            keys.forEach(key => entries.delete(key));
        },
        async getAllKeys() {
            return [...entries.keys()];
        },
    };
}
