import type { Storage } from '../storage/createStorage';
import {
    distractingDomainsEntry,
    domainLimitsEntry,
    sessionLimitEntry,
    settingsEntry,
    workHoursEntry,
} from '../storage/settingsEntries';
import { createPersistedStore } from './persistedStore';

export type Preferences = ReturnType<typeof createPreferences>;

/** Everything that the user sets under Settings. Each change is written at once. */
export function createPreferences(storage: Storage) {
    return {
        settings: createPersistedStore(storage, settingsEntry),
        sessionLimit: createPersistedStore(storage, sessionLimitEntry),
        workHours: createPersistedStore(storage, workHoursEntry),
        domainLimits: createPersistedStore(storage, domainLimitsEntry),
        distractingDomains: createPersistedStore(storage, distractingDomainsEntry),
    };
}
