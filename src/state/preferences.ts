import type { PreferenceName, Preferences } from '../types/settings';
import type { Runtime } from './runtime';

export type PreferenceControls = ReturnType<typeof createPreferenceControls>;

/** Reads and edits what the user sets under Settings. Each change is written at once. */
export function createPreferenceControls({ getState, dispatch }: Runtime) {
    function createControl<Name extends PreferenceName>(name: Name) {
        const getValue = () => getState().preferences[name];
        const isLoaded = () => !getState().unreadPreferences.includes(name);

        /** Ignored until the stored value has been read. */
        function setValue(value: Preferences[Name]) {
            if (isLoaded()) {
                dispatch({ type: 'preferencesEdited', preferences: { [name]: value } });
            }
        }

        const updateFields = (fields: Partial<Preferences[Name]>) => setValue({ ...getValue(), ...fields });
        return { getValue, isLoaded, setValue, updateFields };
    }

    return {
        settings: createControl('settings'),
        sessionLimit: createControl('sessionLimit'),
        workHours: createControl('workHours'),
        domainLimits: createControl('domainLimits'),
        distractingDomains: createControl('distractingDomains'),
    };
}
