/** The stored text of each key. */
export type StoredEntries = Record<string, string>;

export interface Migration {
    /** Matches the keys that `convertEntries` reads or writes. */
    keyPattern: RegExp;
    /** Leaves a malformed value as it is, for the reader of that key to report. */
    convertEntries(entries: StoredEntries, timeZone: string): StoredEntries;
}
