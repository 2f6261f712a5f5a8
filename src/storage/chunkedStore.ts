import type { Store } from '../types/device';

// At most 900 kB as UTF-8. Android cannot read back a row of about 2 MB.
const MAX_CHUNK_LENGTH = 300_000;
const CHUNK_HEADER = /^#chunks:(\d{1,3})$/;
const CHUNK_KEY_SUFFIX = /#\d+$/;
const HIGH_SURROGATE = /[\ud800-\udbff]/;

function splitText(text: string): string[] {
    if (text.length <= MAX_CHUNK_LENGTH) {
        return [text];
    }
    // Half of a surrogate pair would not survive the conversion to UTF-8.
    const length = MAX_CHUNK_LENGTH - (HIGH_SURROGATE.test(text.charAt(MAX_CHUNK_LENGTH - 1)) ? 1 : 0);
    return [text.slice(0, length), ...splitText(text.slice(length))];
}

function listChunkKeys(key: string, chunkCount: number): string[] {
    return Array.from({ length: chunkCount }, (_, index) => `${key}#${index}`);
}

/** Stores a long value as `#chunks:N` under its key, and its parts under `key#0` to `key#N-1`. */
export function createChunkedStore(store: Store): Store {
    const chunkCounts = new Map<string, number>();

    async function getMany(keys: string[]) {
        const texts = await store.getMany(keys);
        for (const key of keys) {
            const header = CHUNK_HEADER.exec(texts[key] ?? '');
            if (header) {
                const chunkKeys = listChunkKeys(key, Number(header[1]));
                const chunks = await store.getMany(chunkKeys);
                chunkCounts.set(key, chunkKeys.length);
                texts[key] = chunkKeys.map(chunkKey => chunks[chunkKey]).join('');
            }
        }
        return texts;
    }

    async function setMany(entries: Record<string, string>) {
        const rows = { ...entries };
        for (const [key, text] of Object.entries(entries)) {
            const chunks = text.length > MAX_CHUNK_LENGTH ? splitText(text) : [];
            // The chunks that a shorter value no longer needs are emptied in the same transaction.
            const chunkCount = Math.max(chunks.length, chunkCounts.get(key) ?? 0);
            listChunkKeys(key, chunkCount).forEach((chunkKey, index) => (rows[chunkKey] = chunks[index] ?? ''));
            if (chunks.length > 0) {
                rows[key] = `#chunks:${chunks.length}`;
                chunkCounts.set(key, chunkCount);
            }
        }
        await store.setMany(rows);
    }

    async function removeMany(keys: string[]) {
        const removedKeys = new Set(keys);
        const storedKeys = await store.getAllKeys();
        await store.removeMany(storedKeys.filter(key => removedKeys.has(key.replace(CHUNK_KEY_SUFFIX, ''))));
    }

    async function getAllKeys() {
        return (await store.getAllKeys()).filter(key => !CHUNK_KEY_SUFFIX.test(key));
    }

    return { getMany, setMany, removeMany, getAllKeys };
}
