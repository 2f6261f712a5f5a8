import type { Preferences } from '../../types/settings';
import type { Site } from '../../types/usage';
import { canCoverHost, getRegistrableDomain, getSiteDomain } from '../../utils/domain';
import { memoizeByKey, memoizeLastCall } from '../../utils/memoize';
import { listMatchingPatterns } from '../../utils/sitePattern';

export interface DomainGrouping {
    /** The most specific limited or distracting domain that covers `host`, or else the domain of its site. */
    getReportDomain(host: string): string;
}

function createDomainGrouping(...namedLists: Site[][]): DomainGrouping {
    const namedDomains = new Set(
        namedLists
            .flat()
            .filter(row => !row.pathPrefix)
            .map(row => row.domain),
    );

    function getReportDomain(host: string): string {
        return canCoverHost(namedDomains, host)
            ? (listMatchingPatterns({ domain: host }).find(domain => namedDomains.has(domain)) ?? getSiteDomain(host))
            : getRegistrableDomain(host);
    }

    return { getReportDomain: memoizeByKey(getReportDomain) };
}

const getCachedGrouping = memoizeLastCall(createDomainGrouping);

/** The result keeps its identity, and its cache, until one of the two lists changes. */
export function getDomainGrouping({ domainLimits, distractingDomains }: Preferences): DomainGrouping {
    return getCachedGrouping(domainLimits, distractingDomains);
}
