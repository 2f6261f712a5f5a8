import { useMemo } from 'react';
import { getRuleKey } from '../tracking/ruleChanges';
import type { PendingChange } from '../types/rules';
import type { PreferenceName, Preferences, Settings } from '../types/settings';
import { getPatternKey } from '../utils/sitePattern';
import { useRuntimeState } from './useRuntime';

export function usePreference<Name extends PreferenceName>(name: Name): Preferences[Name] {
    return useRuntimeState(state => state.preferences[name]);
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
    return useRuntimeState(state => state.preferences.settings[name]);
}

export function usePendingChange(rule: Parameters<typeof getRuleKey>[0]): PendingChange | undefined {
    return usePreference('pendingChanges').find(({ change }) => getRuleKey(change) === getRuleKey(rule));
}

/** Their pattern keys. */
export function useDistractingDomains(): ReadonlySet<string> {
    const rows = usePreference('distractingDomains');
    return useMemo(() => new Set(rows.map(getPatternKey)), [rows]);
}
