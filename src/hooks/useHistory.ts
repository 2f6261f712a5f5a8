import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { MINUTE_MS } from '../constants/time';
import type { DayCache } from '../state/history';
import type { DomainGrouping } from '../tracking/reports/domainRanking';
import type { DayUsage } from '../types/usage';
import { listDates } from '../utils/dates';
import { useServices } from './useServices';
import { useToday } from './useTracker';

export interface LoadStatus {
    isReadFailing: boolean;
    retryLoad(): void;
}

interface RecentDays<Row> extends LoadStatus {
    /** Oldest first, ending with today. */
    dates: string[];
    /** The rows of each date, or null until all of them have loaded. */
    days: Row[][] | null;
}

/** Follows counting only once a minute, so that background playback does not recompute a report every second. */
function useThrottledUsage() {
    const { usage, device } = useServices();
    const [usageByDate, setUsageByDate] = useState(usage.store.getState().usageByDate);

    useEffect(() => {
        let refreshTime = device.clock.getTime();
        function refreshUsage() {
            refreshTime = device.clock.getTime();
            setUsageByDate(usage.store.getState().usageByDate);
        }
        refreshUsage();
        return usage.store.subscribe((state, previous) => {
            if (state.revision !== previous.revision || device.clock.getTime() - refreshTime >= MINUTE_MS) {
                refreshUsage();
            }
        });
    }, [usage, device]);

    return usageByDate;
}

function useRecentDays<Row>(
    cache: DayCache<Row>,
    getRows: (day: DayUsage) => Row[],
    dayCount: number,
): RecentDays<Row> {
    const today = useToday().date;
    const dates = useMemo(() => listDates(today, dayCount), [today, dayCount]);
    const usageByDate = useThrottledUsage();
    const isReadFailing = useStore(cache.store, state => state.isReadFailing);
    const days = useStore(
        cache.store,
        useShallow(({ rowsByDate }) => {
            const loadedDays = dates.map(date => (usageByDate[date] ? getRows(usageByDate[date]) : rowsByDate[date]));
            return loadedDays.every(rows => rows !== undefined) ? loadedDays : null;
        }),
    );
    const loadDays = useCallback(() => void cache.loadDays(today, dayCount), [cache, today, dayCount]);

    useEffect(loadDays, [loadDays]);

    return { dates, days, isReadFailing, retryLoad: loadDays };
}

export function useRecentTotals(dayCount: number) {
    return useRecentDays(useServices().history.totals, day => day.totals, dayCount);
}

export function useRecentSegments(dayCount: number) {
    return useRecentDays(useServices().history.segments, day => day.segments, dayCount);
}

export function useDomainGrouping(): DomainGrouping {
    return useStore(useServices().history.groupingStore);
}
