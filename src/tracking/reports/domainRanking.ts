import type { DailyDomainTotal } from '../../types/usage';
import { createDomainSet, findCoveringDomain, getRegistrableDomain } from '../../utils/domain';
import type { UsageSummary } from './summary';

export interface DomainUsage extends UsageSummary {
    domain: string;
}

export interface DomainGrouping {
    /** The most specific limited or distracting domain that covers `host`, or else its registrable domain. */
    getReportDomain(host: string): string;
}

export function createDomainGrouping(namedRows: readonly { domain: string }[]): DomainGrouping {
    const namedDomains = createDomainSet(namedRows);
    const reportDomainByHost = new Map<string, string>();

    function getReportDomain(host: string): string {
        let domain = reportDomainByHost.get(host);
        if (domain === undefined) {
            domain = findCoveringDomain(host, namedDomains) ?? getRegistrableDomain(host);
            reportDomainByHost.set(host, domain);
        }
        return domain;
    }

    return { getReportDomain };
}

/** The usage of each report domain over `days`, largest first. */
export function rankDomains(days: DailyDomainTotal[][], { getReportDomain }: DomainGrouping): DomainUsage[] {
    const usageByDomain = new Map<string, DomainUsage>();
    for (const totals of days) {
        for (const { domain: host, seconds, focusSeconds, distractionSeconds } of totals) {
            const domain = getReportDomain(host);
            const usage = usageByDomain.get(domain);
            if (usage) {
                usage.seconds += seconds;
                usage.focusSeconds += focusSeconds;
                usage.distractionSeconds += distractionSeconds;
            } else if (seconds > 0) {
                usageByDomain.set(domain, { domain, seconds, focusSeconds, distractionSeconds });
            }
        }
    }
    return [...usageByDomain.values()].sort((first, second) => second.seconds - first.seconds);
}
