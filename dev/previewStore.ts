import type { Store } from '../src/types/device';

interface PreviewStore extends Store {
    setWritesFailing(isFailing: boolean): void;
}

// Other projects' dev servers use the same origin, and so the same localStorage.
const KEY_PREFIX = 'awhile/';

function readEntries(keys: string[]): Record<string, string | null> {
    return Object.fromEntries(keys.map(key => [key, localStorage.getItem(KEY_PREFIX + key)]));
}

function readKeys(): string[] {
    return Object.keys(localStorage)
        .filter(key => key.startsWith(KEY_PREFIX))
        .map(key => key.slice(KEY_PREFIX.length));
}

function removeKeys(keys: string[]) {
    keys.forEach(key => localStorage.removeItem(KEY_PREFIX + key));
}

function writeEntries(entries: Record<string, string | null>) {
    for (const [key, value] of Object.entries(entries)) {
        if (value !== null) {
            localStorage.setItem(KEY_PREFIX + key, value);
        }
    }
}

export function replaceStoredEntries(entries: Record<string, string>): void {
    removeKeys(readKeys());
    writeEntries(entries);
}

/** Uses localStorage because its writes are synchronous, so a flush completes while the page unloads. */
export function createPreviewStore(): PreviewStore {
    let areWritesFailing = false;

    function assertWritable() {
        if (areWritesFailing) {
            throw new Error('Simulated write failure');
        }
    }

    return {
        setWritesFailing(isFailing) {
            areWritesFailing = isFailing;
        },
        getMany: async keys => readEntries(keys),
        getAllKeys: async () => readKeys(),
        async setMany(entries) {
            assertWritable();
            const previousEntries = readEntries(Object.keys(entries));
            try {
                writeEntries(entries);
            } catch (quotaError) {
                removeKeys(Object.keys(entries));
                writeEntries(previousEntries);
                throw quotaError;
            }
        },
        async removeMany(keys) {
            assertWritable();
            removeKeys(keys);
        },
    };
}
