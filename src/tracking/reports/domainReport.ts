import { sum } from 'd3-array';
import type { DailyDomainTotal } from '../../types/usage';
import { isHostInDomain } from '../../utils/domain';
import type { DomainGrouping } from './domainRanking';

export interface DailyAverage {
    firstDate: string;
    lastDate: string;
    seconds: number;
}

export interface DomainReport {
    dailySeconds: number[];
    seconds: number;
    allDomainsSeconds: number;
}

/** The usage of `domain` over `days`, without the subdomains that have a row of their own. */
export function getDomainReport(days: DailyDomainTotal[][], domain: string, grouping: DomainGrouping): DomainReport {
    // endsWith rules out most hosts at a fraction of the cost of the exact test.
    const isIncluded = (host: string) =>
        host.endsWith(domain) && isHostInDomain(host, domain) && isHostInDomain(domain, grouping.getReportDomain(host));
    const dailySeconds = days.map(totals => sum(totals, total => (isIncluded(total.domain) ? total.seconds : 0)));
    return {
        dailySeconds,
        seconds: sum(dailySeconds, seconds => seconds),
        allDomainsSeconds: sum(days, totals => sum(totals, total => total.seconds)),
    };
}

/** Averages `dailySeconds` over periods of `periodDays` that end on the last date. The first may be shorter. */
export function averageByPeriod(dates: string[], dailySeconds: number[], periodDays: number): DailyAverage[] {
    const averages: DailyAverage[] = [];
    for (let endIndex = dates.length; endIndex > 0; endIndex -= periodDays) {
        const startIndex = Math.max(0, endIndex - periodDays);
        averages.unshift({
            firstDate: dates[startIndex] ?? '',
            lastDate: dates[endIndex - 1] ?? '',
            seconds: sum(dailySeconds.slice(startIndex, endIndex), seconds => seconds) / (endIndex - startIndex),
        });
    }
    return averages;
}
