import { useEffect, useMemo } from 'react';
import { TOTALS_RETENTION_DAYS } from '../constants/limits';
import { RANGE_DAY_COUNTS } from '../constants/reports';
import { MINUTE_MS } from '../constants/time';
import { rankDomains, type DomainUsage } from '../tracking/reports/domainRanking';
import { getRangeReport } from '../tracking/reports/rangeReport';
import { getUsualSeconds } from '../tracking/reports/todayReport';
import type { ReportRange } from '../types/navigation';
import { useCurrentTime } from './useCurrentTime';
import { useDomainGrouping, useRecentSegments, useRecentTotals } from './useHistory';
import { useDistractingDomains } from './usePreferences';
import { useServices } from './useServices';
import { useToday } from './useTracker';

/** The mean usage by this time of day over the previous seven days; null while loading or without data. */
export function useUsualSeconds(): number | null {
    const today = useToday();
    const now = useCurrentTime(MINUTE_MS);
    const { days } = useRecentSegments(RANGE_DAY_COUNTS.week + 1);
    return useMemo(() => days && getUsualSeconds(days.slice(0, -1), today, now), [days, today, now]);
}

/** The most used domains of the last seven days; empty while loading. */
export function useWeekRanking(): DomainUsage[] {
    const { days } = useRecentTotals(RANGE_DAY_COUNTS.week);
    const grouping = useDomainGrouping();
    return useMemo(() => rankDomains(days ?? [], grouping), [days, grouping]);
}

/** Loads all six months in the background, so that switching the range does not wait for storage. */
export function useHistoryPrefetch() {
    const { history } = useServices();
    const { date } = useToday();
    useEffect(() => void history.totals.loadDays(date, TOTALS_RETENTION_DAYS), [history, date]);
}

export function useRangeReport(range: ReportRange, isDistractingOnly: boolean) {
    const dayCount = RANGE_DAY_COUNTS[range];
    // The period before the range is loaded too, for the comparison.
    const { dates, days, ...loadStatus } = useRecentTotals(Math.min(2 * dayCount, TOTALS_RETENTION_DAYS));
    const grouping = useDomainGrouping();
    const distractingDomains = useDistractingDomains();
    const domainFilter = isDistractingOnly ? distractingDomains : undefined;
    const report = useMemo(
        () =>
            days &&
            getRangeReport({
                days: days.slice(-dayCount),
                previousDays: days.slice(0, -dayCount),
                grouping,
                domainFilter,
            }),
        [days, dayCount, grouping, domainFilter],
    );
    return { dates: dates.slice(-dayCount), report, loadStatus };
}
