import type { ZodType } from 'zod';

export interface DecodeResult<Value> {
    value: Value;
    /** False when part of the stored value was malformed and has been left out. */
    isIntact: boolean;
}

/** One storage key with the conversions between its JSON and its value. */
export interface StorageEntry<Value> {
    key: string;
    defaultValue: Value;
    decodeValue(json: unknown): DecodeResult<Value>;
    encodeValue(value: Value): unknown;
}

/** An object in which each malformed field falls back to its default in `schema`. */
export function createObjectEntry<Value extends object>(key: string, schema: ZodType<Value>): StorageEntry<Value> {
    const defaultValue = schema.parse({});

    function decodeValue(json: unknown): DecodeResult<Value> {
        const result = schema.safeParse(json);
        if (result.success) {
            return { value: result.data, isIntact: true };
        }
        const malformedFields = result.error.issues.map(issue => issue.path[0]);
        const validFields = Object.entries(json ?? {}).filter(([field]) => !malformedFields.includes(field));
        const repaired = schema.safeParse(Object.fromEntries(validFields));
        return { value: repaired.data ?? defaultValue, isIntact: false };
    }

    return { key, defaultValue, decodeValue, encodeValue: value => value };
}

/** A value that is null when absent, and when any part of it is malformed. */
export function createNullableEntry<Value>(key: string, schema: ZodType<Value>): StorageEntry<Value | null> {
    function decodeValue(json: unknown): DecodeResult<Value | null> {
        const result = schema.safeParse(json);
        return { value: result.data ?? null, isIntact: result.success || json === null };
    }

    return { key, defaultValue: null, decodeValue, encodeValue: value => value };
}

interface RowCodec<Row, Item> {
    decodeRow(row: Row): Item;
    encodeRow(item: Item): Row;
}

/** A list, stored as rows of another shape, from which each malformed row is left out. */
export function createEncodedListEntry<Row, Item>(
    key: string,
    rowSchema: ZodType<Row>,
    { decodeRow, encodeRow }: RowCodec<NoInfer<Row>, Item>,
): StorageEntry<Item[]> {
    function decodeValue(json: unknown): DecodeResult<Item[]> {
        if (!Array.isArray(json)) {
            return { value: [], isIntact: false };
        }
        const rows = json.map(row => rowSchema.safeParse(row).data).filter(row => row !== undefined);
        return { value: rows.map(decodeRow), isIntact: rows.length === json.length };
    }

    return { key, defaultValue: [], decodeValue, encodeValue: items => items.map(encodeRow) };
}

export function createListEntry<Item>(key: string, itemSchema: ZodType<Item>): StorageEntry<Item[]> {
    return createEncodedListEntry(key, itemSchema, { decodeRow: row => row, encodeRow: item => item });
}

export function decodeStoredText<Value>(entry: StorageEntry<Value>, text: string): DecodeResult<Value> {
    try {
        return entry.decodeValue(JSON.parse(text));
    } catch {
        return { value: entry.defaultValue, isIntact: false };
    }
}
