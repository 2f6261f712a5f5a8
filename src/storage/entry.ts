import type { ZodType } from 'zod';

interface DecodeResult<Value> {
    value: Value;
    /** False when part of the stored value was malformed and has been left out. */
    isIntact: boolean;
}

/** One storage key with the conversions between its JSON and its value. */
export interface StorageEntry<Value> {
    key: string;
    defaultValue: Value;
    /** Whether the value can be computed again from other keys, so that a malformed one loses nothing. */
    isDerived?: boolean;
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
    isValidRow(row: unknown): row is Row;
    decodeRow(row: Row): Item;
    encodeRow(item: Item): Row;
}

function decodeList<Item>(json: unknown, decodeRows: (rows: unknown[]) => Item[]): DecodeResult<Item[]> {
    if (!Array.isArray(json)) {
        return { value: [], isIntact: false };
    }
    const value = decodeRows(json);
    return { value, isIntact: value.length === json.length };
}

/** A list, stored as rows of another shape, from which each malformed row is left out. */
export function createEncodedListEntry<Row, Item>(
    key: string,
    { isValidRow, decodeRow, encodeRow }: RowCodec<Row, Item>,
): StorageEntry<Item[]> {
    const decodeRows = (rows: unknown[]) => rows.filter(isValidRow).map(decodeRow);
    return {
        key,
        defaultValue: [],
        decodeValue: json => decodeList(json, decodeRows),
        encodeValue: items => items.map(encodeRow),
    };
}

/** A list from which each malformed item is left out. */
export function createListEntry<Item>(key: string, itemSchema: ZodType<Item>): StorageEntry<Item[]> {
    const parseRows = (rows: unknown[]) =>
        rows.map(row => itemSchema.safeParse(row).data).filter(item => item !== undefined);
    return { key, defaultValue: [], decodeValue: json => decodeList(json, parseRows), encodeValue: items => items };
}

export function encodeStoredText<Value>(entry: StorageEntry<Value>, value: Value): string {
    return JSON.stringify(entry.encodeValue(value));
}

export function decodeStoredText<Value>(entry: StorageEntry<Value>, text: string): DecodeResult<Value> {
    try {
        return entry.decodeValue(JSON.parse(text));
    } catch {
        return { value: entry.defaultValue, isIntact: false };
    }
}
