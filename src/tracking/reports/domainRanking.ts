import type { DailyDomainTotal, Site } from '../../types/usage';
import { getSiteDomain, listCoveringDomains } from '../../utils/domain';
import { memoizeByKey } from '../../utils/memoize';
import type { UsageSummary } from './summary';

export interface DomainUsage extends UsageSummary {
    domain: string;
}

export interface DomainGrouping {
    /** The most specific limited or distracting domain that covers `host`, or else its registrable domain. */
    getReportDomain(host: string): string;
}

export function createDomainGrouping(namedRows: readonly Site[]): DomainGrouping {
    const namedDomains = new Set(namedRows.map(row => row.domain));
    return {
        getReportDomain: memoizeByKey(
            host => listCoveringDomains(host).find(domain => namedDomains.has(domain)) ?? getSiteDomain(host),
        ),
    };
}

/** The usage of each report domain over `days`, largest first. */
export function rankDomains(days: DailyDomainTotal[][], { getReportDomain }: DomainGrouping): DomainUsage[] {
    const usageByDomain = new Map<string, DomainUsage>();
    const getUsageOfHost = memoizeByKey(host => {
        const domain = getReportDomain(host);
        const usage = usageByDomain.get(domain) ?? { domain, seconds: 0, focusSeconds: 0, distractionSeconds: 0 };
        usageByDomain.set(domain, usage);
        return usage;
    });
    for (const totals of days) {
        for (const total of totals) {
            const usage = getUsageOfHost(total.domain);
            usage.seconds += total.seconds;
            usage.focusSeconds += total.focusSeconds;
            usage.distractionSeconds += total.distractionSeconds;
        }
    }
    return [...usageByDomain.values()]
        .filter(usage => usage.seconds > 0)
        .sort((first, second) => second.seconds - first.seconds);
}
