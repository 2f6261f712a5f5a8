import { cumsum, sum } from 'd3-array';
import { TOP_DOMAIN_COUNT } from '../../constants/reports';
import { canComparePeriods, getDailyAverage, type ReportPeriod } from './dailyAverage';
import type { DomainSums, DomainUsage, Ranking } from './domainRanking';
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

export interface RangeReport {
    period: ReportPeriod;
    summary: UsageSummary;
    domains: DomainUsage[];
    series: UsageSeries[];
    averageSeconds: number;
    /** Between the daily averages of the range and of the period before it. */
    percentChange: number | null;
}

function getSeries({ domains, dailySeconds, listDailySeconds }: Ranking): UsageSeries[] {
    const topSeries = listDailySeconds(domains.slice(0, TOP_DOMAIN_COUNT)).map((values, rank) => ({
        domain: domains[rank]?.domain ?? null,
        values,
    }));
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
