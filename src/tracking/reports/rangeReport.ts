import { cumsum, sum } from 'd3-array';
import { TOTALS_RETENTION_DAYS } from '../../constants/limits';
import { RANGE_DAY_COUNTS, TOP_DOMAIN_COUNT } from '../../constants/reports';
import type { ReportRange } from '../../types/navigation';
import type { DailyDomainTotal } from '../../types/usage';
import { addDaysToDate, listDates } from '../../utils/dates';
import type { SiteRules } from '../siteRules';
import { canComparePeriods, getDailyAverage, type ReportPeriod } from './dailyAverage';
import { listDailySeconds, type DomainSums, type DomainUsage, type Ranking } from './domainRanking';
import { getPercentChange, summarizeUsage, type UsageSummary } from './summary';

export interface UsageSeries {
    /** Null for the sum of all domains below the top ones. */
    domain: string | null;
    /** Seconds, one value for each day of the range. */
    values: number[];
}

export interface PeriodSums extends DomainSums {
    period: ReportPeriod;
}

export type PeriodRanking = PeriodSums & Ranking;

/** The part of a range's report that is before today. */
export interface RangeRollup extends DomainSums {
    /** For each of `listPreviousDates`. */
    previousDailySeconds: number[];
}

export interface RangeReport {
    period: ReportPeriod;
    summary: UsageSummary;
    domains: DomainUsage[];
    series: UsageSeries[];
    averageSeconds: number;
    /** Between the daily averages of the range and of the period before it. */
    percentChange: number | null;
}

export type RowSelector = (rows: DailyDomainTotal[]) => DailyDomainTotal[];

export function createRowSelector({ isDistractingSite }: SiteRules, isDistractingOnly: boolean): RowSelector {
    // A row with `distractionSeconds` was marked on its day, even if its site no longer is.
    return rows =>
        isDistractingOnly ? rows.filter(row => row.distractionSeconds > 0 || isDistractingSite(row)) : rows;
}

/** The dates that `range` is compared with: as many again before it, as far as they are retained. */
export function listPreviousDates(range: ReportRange, today: string): string[] {
    const dayCount = RANGE_DAY_COUNTS[range];
    return listDates(addDaysToDate(today, -dayCount), Math.min(dayCount, TOTALS_RETENTION_DAYS - dayCount));
}

function getSeries(ranking: Ranking): UsageSeries[] {
    const { domains, dailySeconds } = ranking;
    const topSeries = domains
        .slice(0, TOP_DOMAIN_COUNT)
        .map(({ domain }) => ({ domain, values: listDailySeconds(ranking, domain) }));
    const otherValues = dailySeconds.map((seconds, dayIndex) =>
        Math.max(0, seconds - sum(topSeries, ({ values }) => values[dayIndex])),
    );
    return domains.length > TOP_DOMAIN_COUNT ? [...topSeries, { domain: null, values: otherValues }] : topSeries;
}

export function getRangeReport(
    ranking: PeriodRanking,
    previous: Pick<PeriodSums, 'period' | 'dailySeconds'>,
): RangeReport {
    const { period, domains, dailySeconds } = ranking;
    const averageSeconds = getDailyAverage(dailySeconds, period);
    return {
        period,
        summary: summarizeUsage(domains),
        domains,
        series: getSeries(ranking),
        averageSeconds,
        percentChange: canComparePeriods(period, previous.period)
            ? getPercentChange(averageSeconds, getDailyAverage(previous.dailySeconds, previous.period))
            : null,
    };
}

export function accumulateSeries({ domain, values }: UsageSeries): UsageSeries {
    return { domain, values: [...cumsum(values)] };
}
