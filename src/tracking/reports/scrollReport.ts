import { mean, sum } from 'd3-array';
import type { DailyDomainTotal } from '../../types/usage';
import type { SiteRules } from '../siteRules';

export interface ScrollSummary {
    /** Null if scrolling was counted on none of the days. */
    dailyDistractingScreenCount: number | null;
    scrollStopCount: number;
    exitCount: number;
}

/** False for a day of format 1. A row with an empty domain holds only that format's exit count. */
function hasScrollCounts(totals: DailyDomainTotal[]): boolean {
    return totals.some(total => total.domain !== '' && total.scrolledScreenCount !== undefined);
}

/** The last of `days` is today, which is averaged only if no earlier day has a figure. */
export function getScrollSummary(days: DailyDomainTotal[][], rules: SiteRules): ScrollSummary {
    const completeDays = days.slice(0, -1).filter(hasScrollCounts);
    const averagedDays = completeDays.length > 0 ? completeDays : days.filter(hasScrollCounts);
    const dailyCount = mean(averagedDays, totals =>
        sum(totals, total => (rules.matchSite(total).isDistracting ? total.scrolledScreenCount : 0)),
    );
    const totals = days.flat();
    return {
        dailyDistractingScreenCount: dailyCount === undefined ? null : Math.round(dailyCount),
        scrollStopCount: sum(totals, total => total.scrollStopCount),
        exitCount: sum(totals, total => total.exitCount),
    };
}
