import {
    distractingDomainSchema,
    domainLimitSchema,
    sessionLimitSchema,
    settingsSchema,
    workHoursSchema,
    type PreferenceName,
    type Preferences,
} from '../types/settings';
import { listKeys } from '../utils/lists';
import { createListEntry, createObjectEntry, type StorageEntry } from './entry';

export const PREFERENCE_ENTRIES: { [Name in PreferenceName]: StorageEntry<Preferences[Name]> } = {
    settings: createObjectEntry('settings', settingsSchema),
    sessionLimit: createObjectEntry('sessionLimit', sessionLimitSchema),
    workHours: createObjectEntry('workHours', workHoursSchema),
    domainLimits: createListEntry('domainLimits', domainLimitSchema),
    distractingDomains: createListEntry('distractingDomains', distractingDomainSchema),
};

export const PREFERENCE_NAMES = listKeys(PREFERENCE_ENTRIES);

export const DEFAULT_PREFERENCES: Preferences = Object.assign(
    {},
    ...PREFERENCE_NAMES.map(name => ({ [name]: PREFERENCE_ENTRIES[name].defaultValue })),
);
