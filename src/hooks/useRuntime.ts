import { useStore } from 'zustand';
import type { Calendar } from '../tracking/calendar';
import type { RuntimeState } from '../tracking/runtimeState';
import type { SiteRules } from '../tracking/siteRules';
import { getDay } from '../tracking/usageState';
import type { DayUsage, Quota } from '../types/usage';
import { useServices } from './useServices';

export function useRuntimeState<Selection>(selectValue: (state: RuntimeState) => Selection): Selection {
    return useStore(useServices().runtime.store, selectValue);
}

export function useSiteRules(): SiteRules {
    return useRuntimeState(state => state.rules);
}

export function useToday(): Calendar {
    return useRuntimeState(state => state.calendar);
}

/** Changes every second while time is counted. */
export function useTodayUsage(): DayUsage {
    return useRuntimeState(({ usage, calendar }) => getDay(usage, calendar.date));
}

/** Changes every second while time is counted. */
export function useQuotas(): Quota[] {
    return useRuntimeState(state => state.quotas);
}
