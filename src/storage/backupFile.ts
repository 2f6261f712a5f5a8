// A backup file is a header and `entries`, which holds each storage key with its stored JSON.
import { validate, z } from 'zod';
import { MAX_ADDRESS_LENGTH, MAX_LIST_LENGTH, MAX_TITLE_LENGTH } from '../constants/limits';
import type { Bookmark } from '../types/browser';
import type { PreferenceName, Preferences } from '../types/settings';
import type { StoredEntries } from '../types/storage';
import { BackupError } from '../utils/backupError';
import { getHost } from '../utils/url';
import { bookmarksEntry } from './browserEntries';
import { listDayDetailEntries, listKeyDates } from './dayEntries';
import { encodeStoredText, type StorageEntry } from './entry';
import { FORMAT_VERSION, isMigratedKey, migrateEntries } from './migrations';
import { PREFERENCE_ENTRIES, PREFERENCE_NAMES } from './settingsEntries';
import { createTotalsEntry } from './usageEntries';

const APP_NAME = 'awhile';
const APP_FIELD_PATTERN = new RegExp(`"app"\\s*:\\s*"${APP_NAME}"`);

// The only fields that a later version must keep.
const appSchema = z.object({ app: z.literal(APP_NAME) });
const newerVersionSchema = z.object({ formatVersion: z.int().gt(FORMAT_VERSION) });

const contentSchema = z.object({
    formatVersion: z.int().min(1),
    savedDate: z.iso.date(),
    // Every version has these keys. Any other takes its default when it is absent.
    entries: z.looseObject({
        settings: z.looseObject({}),
        domainLimits: z.array(z.unknown()),
        bookmarks: z.array(z.unknown()),
    }),
});

type JsonEntries = Record<string, unknown>;

export function encodePreferences(preferences: Preferences): StoredEntries {
    const encodePreference = <Name extends PreferenceName>(name: Name) =>
        encodeStoredText(PREFERENCE_ENTRIES[name], preferences[name]);
    return Object.fromEntries(PREFERENCE_NAMES.map(name => [name, encodePreference(name)]));
}

/** Each of `texts` must be valid JSON. They are joined, because parsing them for one stringify would be a long task. */
export function serializeBackup(savedDate: string, texts: StoredEntries): string {
    const header = `"app":"${APP_NAME}","formatVersion":${FORMAT_VERSION},"savedDate":"${savedDate}"`;
    const lines = Object.entries(texts).map(([key, text]) => `${JSON.stringify(key)}:${text}`);
    return `{${header},"entries":{\n${lines.join(',\n')}\n}}\n`;
}

function parseJson(fileText: string): unknown {
    // `trim` also removes a byte order mark.
    const text = fileText.trim();
    if (text === '') {
        throw new BackupError('emptyFile');
    }
    try {
        return JSON.parse(text);
    } catch {
        throw new BackupError(APP_FIELD_PATTERN.test(text) ? 'truncatedFile' : 'foreignFile');
    }
}

function migrateJsonEntries(entries: JsonEntries, version: number, timeZone: string): JsonEntries {
    const rows = Object.entries(entries);
    const texts = rows.filter(([key]) => isMigratedKey(key, version)).map(([key, json]) => [key, JSON.stringify(json)]);
    const migratedTexts = migrateEntries(Object.fromEntries(texts), version, timeZone);
    return Object.fromEntries([
        ...rows.filter(([key]) => !isMigratedKey(key, version)),
        ...Object.entries(migratedTexts).map(([key, text]) => [key, JSON.parse(text)]),
    ]);
}

function getJson<Value>(entries: JsonEntries, entry: StorageEntry<Value>): unknown {
    return entry.key in entries ? entries[entry.key] : entry.encodeValue(entry.defaultValue);
}

/** Unlike a read from the store it repairs nothing, because a backup is restored whole or not at all. */
function decodeIntactValue<Value>(entries: JsonEntries, entry: StorageEntry<Value>): Value {
    const { value, isIntact } = entry.decodeValue(getJson(entries, entry));
    if (!isIntact) {
        throw new BackupError('malformedFile');
    }
    return value;
}

function decodePreferences(entries: JsonEntries): Preferences {
    const decodePreference = <Name extends PreferenceName>(name: Name) => ({
        [name]: decodeIntactValue(entries, PREFERENCE_ENTRIES[name]),
    });
    const preferences: Preferences = Object.assign({}, ...PREFERENCE_NAMES.map(decodePreference));
    const { domainLimits, distractingDomains, allowlist } = preferences;
    if ([domainLimits, distractingDomains, allowlist].some(list => list.length > MAX_LIST_LENGTH)) {
        throw new BackupError('oversizedList');
    }
    return preferences;
}

/** Applies the limits of adding a bookmark, which only an edited file exceeds. */
function decodeBookmarks(entries: JsonEntries): Bookmark[] {
    return decodeIntactValue(entries, bookmarksEntry)
        .filter(({ url }) => url.length <= MAX_ADDRESS_LENGTH && getHost(url) !== null)
        .map(({ url, title }) => ({ url, title: title.slice(0, MAX_TITLE_LENGTH) }));
}

function decodeDay(entries: JsonEntries, date: string) {
    const totalsEntry = createTotalsEntry(date);
    const totals = decodeIntactValue(entries, totalsEntry);
    const texts: StoredEntries = { [totalsEntry.key]: JSON.stringify(getJson(entries, totalsEntry)) };
    for (const entry of listDayDetailEntries(date)) {
        decodeIntactValue(entries, entry);
        texts[entry.key] = JSON.stringify(getJson(entries, entry));
    }
    return { totals, texts };
}

/**
 * Validates all but the days, which the caller passes to `decodeDay` in separate tasks.
 * Both throw a BackupError.
 */
export function decodeBackupFile(fileText: string, timeZone: string) {
    const json = parseJson(fileText);
    if (!validate(appSchema, json)) {
        throw new BackupError('foreignFile');
    }
    if (validate(newerVersionSchema, json)) {
        throw new BackupError('newerFile');
    }
    const content = contentSchema.safeParse(json).data;
    if (!content) {
        throw new BackupError('malformedFile');
    }
    const entries = migrateJsonEntries(content.entries, content.formatVersion, timeZone);
    return {
        savedDate: content.savedDate,
        preferences: decodePreferences(entries),
        bookmarks: decodeBookmarks(entries),
        dates: listKeyDates(Object.keys(entries)),
        decodeDay: (date: string) => decodeDay(entries, date),
    };
}
