import type { Storage } from '../../storage/createStorage';
import type { StorageEntry } from '../../storage/entry';
import { PREFERENCE_ENTRIES, PREFERENCE_NAMES } from '../../storage/settingsEntries';
import type { RuntimeEvent, StateChange } from '../../tracking/runtimeState';
import type { PreferenceName, Preferences } from '../../types/settings';
import type { Dispatch } from '../runtime';

// Any other event changes the preferences only because a deadline has passed.
const EDIT_EVENT_TYPES: RuntimeEvent['type'][] = [
    'preferencesEdited',
    'ruleChangeRequested',
    'pendingChangeCanceled',
    'focusStarted',
    'breakStarted',
    'temporaryBlockEnded',
];

export function createPreferencePersistence(storage: Storage) {
    function writePreference<Name extends PreferenceName>(name: Name, value: Preferences[Name], isUserEdit: boolean) {
        const writeValue = isUserEdit ? storage.saveValue : storage.writeValue;
        writeValue(PREFERENCE_ENTRIES[name], value);
    }

    async function readPreferences(names: PreferenceName[], dispatch: Dispatch) {
        const values = await storage.readValues(names.map((name): StorageEntry<unknown> => PREFERENCE_ENTRIES[name]));
        const preferences = Object.fromEntries(names.map((name, index) => [name, values[index]]));
        dispatch({ type: 'preferencesLoaded', preferences });
    }

    /** One read and one event. If that read fails, each key is read by itself, so that only the failing ones stay unread. */
    function loadPreferences(dispatch: Dispatch): Promise<unknown> {
        const loadPreference = (name: PreferenceName) => storage.loadWithRetry(() => readPreferences([name], dispatch));
        return readPreferences(PREFERENCE_NAMES, dispatch).catch(() =>
            Promise.all(PREFERENCE_NAMES.map(loadPreference)),
        );
    }

    function writeChanges({ event, previous, state }: StateChange) {
        if (state.preferences === previous.preferences) {
            return;
        }
        const hasStoredValues = event.type === 'preferencesLoaded' || event.type === 'restoreEnded';
        const stored = { ...previous.preferences, ...(hasStoredValues && event.preferences) };
        for (const name of PREFERENCE_NAMES) {
            if (state.preferences[name] !== stored[name]) {
                writePreference(name, state.preferences[name], EDIT_EVENT_TYPES.includes(event.type));
            }
        }
    }

    return { loadPreferences, writeChanges };
}
