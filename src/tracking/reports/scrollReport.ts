import { sum } from 'd3-array';
import type { DailyDomainTotal } from '../../types/usage';
import { getDailyAverage, type ReportPeriod } from './dailyAverage';

export interface ScrollCounts {
    /** In whole screens. Null if scrolling was not counted. */
    scrolledScreenCount: number | null;
    scrollStopCount: number;
    exitCount: number;
}

/** False for a day of format 1. A row with an empty domain holds only that format's exit count. */
function hasScrollCounts(totals: DailyDomainTotal[]): boolean {
    return totals.some(total => total.domain !== '' && total.scrolledScreenCount !== undefined);
}

function sumScreens(totals: DailyDomainTotal[]): number {
    return sum(totals, total => total.scrolledScreenCount);
}

export function getScrollCounts(totals: DailyDomainTotal[]): ScrollCounts {
    return {
        scrolledScreenCount: hasScrollCounts(totals) ? Math.round(sumScreens(totals)) : null,
        scrollStopCount: sum(totals, total => total.scrollStopCount),
        exitCount: sum(totals, total => total.exitCount),
    };
}

/** The daily average of the rows that pass `isIncluded`, since scrolling was first counted; null if it never was. */
export function getDailyScreenCount(
    days: DailyDomainTotal[][],
    period: ReportPeriod,
    isIncluded: (total: DailyDomainTotal) => boolean,
): number | null {
    const firstCountedDate = period.dates[days.findIndex(hasScrollCounts)];
    if (!firstCountedDate) {
        return null;
    }
    const hasUncountedDays = days.some(totals => totals.length > 0 && !hasScrollCounts(totals));
    const firstUsageDate = hasUncountedDays ? firstCountedDate : period.firstUsageDate;
    const dailyCounts = days.map(totals => sumScreens(totals.filter(isIncluded)));
    return Math.round(getDailyAverage(dailyCounts, { ...period, firstUsageDate }));
}
