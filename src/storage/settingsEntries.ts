import {
    aggregateLimitSchema,
    domainLimitSchema,
    listedPatternSchema,
    nightlyBlockScheduleSchema,
    pendingChangeSchema,
    temporaryBlocksSchema,
    workHoursSchema,
} from '../types/rules';
import { sessionLimitSchema, settingsSchema, type PreferenceName, type Preferences } from '../types/settings';
import { listKeys } from '../utils/lists';
import { createListEntry, createObjectEntry, type StorageEntry } from './entry';

export const PREFERENCE_ENTRIES: { [Name in PreferenceName]: StorageEntry<Preferences[Name]> } = {
    settings: createObjectEntry('settings', settingsSchema),
    sessionLimit: createObjectEntry('sessionLimit', sessionLimitSchema),
    workHours: createObjectEntry('workHours', workHoursSchema),
    nightlyBlockSchedule: createObjectEntry('nightlyBlockSchedule', nightlyBlockScheduleSchema),
    domainLimits: createListEntry('domainLimits', domainLimitSchema),
    aggregateLimit: createObjectEntry('aggregateLimit', aggregateLimitSchema),
    distractingDomains: createListEntry('distractingDomains', listedPatternSchema),
    allowlist: createListEntry('allowlist', listedPatternSchema),
    temporaryBlocks: createObjectEntry('temporaryBlocks', temporaryBlocksSchema),
    pendingChanges: createListEntry('pendingChanges', pendingChangeSchema),
};

export const PREFERENCE_NAMES = listKeys(PREFERENCE_ENTRIES);

export const DEFAULT_PREFERENCES: Preferences = Object.assign(
    {},
    ...PREFERENCE_NAMES.map(name => ({ [name]: PREFERENCE_ENTRIES[name].defaultValue })),
);
