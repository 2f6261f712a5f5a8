import { useMemo } from 'react';
import type { PreferenceName, Preferences, Settings } from '../types/settings';
import { createDomainSet } from '../utils/domain';
import { useRuntimeState } from './useRuntime';

export function usePreference<Name extends PreferenceName>(name: Name): Preferences[Name] {
    return useRuntimeState(state => state.preferences[name]);
}

export function useIsPreferenceLoaded(name: PreferenceName): boolean {
    return useRuntimeState(state => !state.unreadPreferences.includes(name));
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
    return useRuntimeState(state => state.preferences.settings[name]);
}

export function useDistractingDomains(): ReadonlySet<string> {
    const rows = usePreference('distractingDomains');
    return useMemo(() => createDomainSet(rows), [rows]);
}
