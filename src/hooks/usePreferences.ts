import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Settings } from '../types/settings';
import { createDomainSet } from '../utils/domain';
import { useServices } from './useServices';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
    return useStore(useServices().preferences.settings, state => state.value[name]);
}

export function useSessionLimit() {
    return useStore(useServices().preferences.sessionLimit).value;
}

export function useWorkHours() {
    return useStore(useServices().preferences.workHours).value;
}

export function useDomainLimits() {
    return useStore(useServices().preferences.domainLimits).value;
}

export function useDistractingDomains(): ReadonlySet<string> {
    const rows = useStore(useServices().preferences.distractingDomains).value;
    return useMemo(() => createDomainSet(rows), [rows]);
}
