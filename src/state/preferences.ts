import type { RuleChange } from '../types/rules';
import type { SessionLimit, Settings } from '../types/settings';
import type { Runtime } from './runtime';

export type PreferenceControls = ReturnType<typeof createPreferenceControls>;

/** Edits the preferences that strict mode does not protect. An edit of an unread value is ignored. */
export function createPreferenceControls({ getState, dispatch }: Runtime) {
    function updateSettings(fields: Partial<Omit<Settings, RuleChange['rule']>>) {
        const settings = { ...getState().preferences.settings, ...fields };
        dispatch({ type: 'preferencesEdited', preferences: { settings } });
    }

    function updateSessionLimit(fields: Partial<SessionLimit>) {
        const sessionLimit = { ...getState().preferences.sessionLimit, ...fields };
        dispatch({ type: 'preferencesEdited', preferences: { sessionLimit } });
    }

    return { updateSettings, updateSessionLimit };
}
