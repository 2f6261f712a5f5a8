import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { EMPTY_DAY } from '../tracking/dayUsage';
import type { DayUsage, Quota } from '../types/usage';
import type { LocalDay } from '../utils/dates';
import { useServices } from './useServices';

export function useToday(): LocalDay {
    return useStore(
        useServices().tracker.store,
        useShallow(({ day: { date, timeZone, start, end } }) => ({ date, timeZone, start, end })),
    );
}

/** Changes every second while time is counted. */
export function useTodayUsage(): DayUsage {
    const { date } = useToday();
    return useStore(useServices().usage.store, state => state.usageByDate[date] ?? EMPTY_DAY);
}

/** Changes every second while time is counted. */
export function useQuotas(): Quota[] {
    return useStore(useServices().tracker.store, state => state.rules.quotas);
}
