import { sum } from 'd3-array';
import type { DailyDomainTotal } from '../../types/usage';
import { canCoverHost } from '../../utils/domain';
import { memoizeByKey } from '../../utils/memoize';
import { isPatternWithin } from '../../utils/sitePattern';
import type { AccessPolicy } from '../accessPolicy';
import { sumSeconds } from '../dayUsage';
import { getDailyAverage, type ReportPeriod } from './dailyAverage';
import type { DomainGrouping } from './domainGrouping';
import { rankDomains, rankSections, type SectionUsage } from './domainRanking';
import { getLimitHistory, type LimitHistory, type RecordedDay } from './limitHistory';
import { getScrollCounts, type ScrollCounts } from './scrollReport';

export interface DomainReport extends LimitHistory, ScrollCounts {
    period: ReportPeriod;
    dailySeconds: number[];
    seconds: number;
    averageSeconds: number;
    sections: (SectionUsage & LimitHistory)[];
    /** Audio behind other pages, which is in no other figure. */
    concurrentSeconds: number;
}

/** Selects the rows that `getDomainReport` needs: those reported under `domain`, or that a limit on it can cover. */
export function createDomainFilter(domain: string, { getReportDomain }: DomainGrouping) {
    const domains = new Set([domain]);
    const isHostIncluded = memoizeByKey(
        (host: string) =>
            canCoverHost(domains, host) && (getReportDomain(host) === domain || isPatternWithin(host, domain)),
    );
    return (total: DailyDomainTotal) => total.proxyPattern !== undefined || isHostIncluded(total.domain);
}

/** A subdomain that has a row of its own is left out of the usage, although a limit on `domain` covers it. */
export function getDomainReport(
    domain: string,
    { period, days }: { period: ReportPeriod; days: RecordedDay[] },
    grouping: DomainGrouping,
    { preferences, calendar }: AccessPolicy,
): DomainReport {
    const ownDays = days.map(day => day.totals.filter(total => grouping.getReportDomain(total.domain) === domain));
    const ownTotals = ownDays.flat();
    const { domains, dailySeconds } = rankDomains(ownDays, grouping);
    const getHistory = (pattern: string) => getLimitHistory(pattern, days, preferences, calendar.timeZone);
    return {
        period,
        dailySeconds,
        seconds: sumSeconds(ownTotals),
        averageSeconds: getDailyAverage(dailySeconds, period),
        sections: domains
            .flatMap(rankSections)
            .map(section => ({ ...section, ...getHistory(domain + section.pathPrefix) })),
        concurrentSeconds: sum(ownTotals, total => sum(Object.values(total.concurrentPlaybackSeconds ?? {}))),
        ...getHistory(domain),
        ...getScrollCounts(ownTotals),
    };
}
