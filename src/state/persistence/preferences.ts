import type { Storage } from '../../storage/createStorage';
import { PREFERENCE_ENTRIES, PREFERENCE_NAMES } from '../../storage/settingsEntries';
import type { StateChange } from '../../tracking/runtimeState';
import type { PreferenceName, Preferences } from '../../types/settings';
import type { Dispatch } from '../runtime';

export function createPreferencePersistence(storage: Storage) {
    function writePreference<Name extends PreferenceName>(name: Name, value: Preferences[Name]) {
        storage.writeValue(PREFERENCE_ENTRIES[name], value);
    }

    async function readPreference<Name extends PreferenceName>(name: Name, dispatch: Dispatch) {
        dispatch({
            type: 'preferencesLoaded',
            preferences: { [name]: await storage.readValue(PREFERENCE_ENTRIES[name]) },
        });
    }

    function loadPreferences(dispatch: Dispatch): Promise<unknown> {
        return Promise.all(PREFERENCE_NAMES.map(name => storage.loadWithRetry(() => readPreference(name, dispatch))));
    }

    function writeChanges({ event, previous, state }: StateChange) {
        if (state.preferences === previous.preferences) {
            return;
        }
        const stored = { ...previous.preferences, ...(event.type === 'preferencesLoaded' && event.preferences) };
        for (const name of PREFERENCE_NAMES) {
            if (state.preferences[name] !== stored[name]) {
                writePreference(name, state.preferences[name]);
            }
        }
    }

    return { loadPreferences, writeChanges };
}
