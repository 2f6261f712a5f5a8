import { TOP_DOMAIN_COUNT } from '../../constants/reports';
import type { DailyDomainTotal } from '../../types/usage';
import { memoizeByKey } from '../../utils/memoize';
import { listMatchingPatterns } from '../../utils/sitePattern';
import { rankDomains, type DomainGrouping, type DomainUsage } from './domainRanking';
import { getPercentChange, summarizeUsage, type UsageSummary } from './summary';

export interface UsageSeries {
    /** Null for the sum of all domains below the top ones. */
    domain: string | null;
    /** Seconds, one value for each day of the range. */
    values: number[];
}

export interface RangeReport {
    summary: UsageSummary;
    domains: DomainUsage[];
    series: UsageSeries[];
    percentChange: number | null;
}

interface RangeReportInput {
    days: DailyDomainTotal[][];
    previousDays: DailyDomainTotal[][];
    grouping: DomainGrouping;
    /** Restricts the report to these domains and their subdomains. */
    domainFilter?: ReadonlySet<string>;
}

function getSeries(
    days: DailyDomainTotal[][],
    domains: DomainUsage[],
    { getReportDomain }: DomainGrouping,
): UsageSeries[] {
    const series = domains.slice(0, TOP_DOMAIN_COUNT + 1).map(({ domain }, rank) => ({
        domain: rank < TOP_DOMAIN_COUNT ? domain : null,
        values: days.map(() => 0),
    }));
    const seriesByDomain = new Map(
        domains.map(({ domain }, rank) => [domain, series[Math.min(rank, TOP_DOMAIN_COUNT)]]),
    );
    const getValuesOfHost = memoizeByKey(host => seriesByDomain.get(getReportDomain(host))?.values ?? null);
    days.forEach((totals, dayIndex) => {
        for (const total of totals) {
            const values = getValuesOfHost(total.domain);
            if (values) {
                values[dayIndex] = (values[dayIndex] ?? 0) + total.seconds;
            }
        }
    });
    return series;
}

export function getRangeReport({ days, previousDays, grouping, domainFilter }: RangeReportInput): RangeReport {
    function rankIncludedDomains(periodDays: DailyDomainTotal[][]): DomainUsage[] {
        const allDomains = rankDomains(periodDays, grouping);
        return domainFilter
            ? allDomains.filter(({ domain }) =>
                  listMatchingPatterns({ domain }).some(pattern => domainFilter.has(pattern)),
              )
            : allDomains;
    }

    const domains = rankIncludedDomains(days);
    const summary = summarizeUsage(domains);
    const previousSummary = summarizeUsage(rankIncludedDomains(previousDays));
    return {
        summary,
        domains,
        series: getSeries(days, domains, grouping),
        percentChange: getPercentChange(summary.seconds, previousSummary.seconds),
    };
}

export function accumulateSeries({ domain, values }: UsageSeries): UsageSeries {
    const runningTotals: number[] = [];
    values.forEach(value => runningTotals.push((runningTotals.at(-1) ?? 0) + value));
    return { domain, values: runningTotals };
}
