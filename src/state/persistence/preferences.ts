import type { Storage } from '../../storage/createStorage';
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
