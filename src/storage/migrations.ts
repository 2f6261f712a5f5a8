import type { Migration, StoredEntries } from '../types/storage';
import { migrationToVersion2 } from './migrationToVersion2';

/** The migration at index `i` converts format `i + 1` to format `i + 2`. A released one is never edited. */
const MIGRATIONS: Migration[] = [migrationToVersion2];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

/** Whether migrating from `version` reads `key`. Every other key opens unchanged. */
export function isMigratedKey(key: string, version: number): boolean {
    return MIGRATIONS.slice(version - 1).some(migration => migration.keyPattern.test(key));
}

/** Converts `entries` from `version` to `FORMAT_VERSION`. A key that is absent from the result is obsolete. */
export function migrateEntries(entries: StoredEntries, version: number, timeZone: string): StoredEntries {
    return MIGRATIONS.slice(version - 1).reduce(
        (result, migration) => migration.convertEntries(result, timeZone),
        entries,
    );
}
