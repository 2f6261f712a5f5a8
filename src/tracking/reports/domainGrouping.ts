import { KNOWN_SITES } from '../../constants/sites';
import type { Site } from '../../types/usage';
import { getRegistrableDomain, getSiteDomain } from '../../utils/domain';
import { memoizeByKey } from '../../utils/memoize';
import { listMatchingPatterns } from '../../utils/sitePattern';

const DOMAIN_ALIAS = new RegExp(KNOWN_SITES.flatMap(site => site.domainAliases?.source ?? []).join('|'));

export interface DomainGrouping {
    /** The most specific limited or distracting domain that covers `host`, or else the domain of its site. */
    getReportDomain(host: string): string;
    /** False if no named row matches `site`. Rules out most sites at a fraction of the cost of matching them. */
    canMatchRule(site: Site): boolean;
}

function getLastTwoLabels(host: string): string {
    return host.slice(host.lastIndexOf('.', host.lastIndexOf('.') - 1) + 1);
}

export function createDomainGrouping(namedRows: readonly Site[]): DomainGrouping {
    const namedDomains = new Set(namedRows.filter(row => !row.pathPrefix).map(row => row.domain));
    const namedSuffixes = new Set(namedRows.map(row => getLastTwoLabels(row.domain)));

    const describeHost = memoizeByKey(host => {
        // The public suffix lookup is the main cost of a report, and a host of two labels has no parent to find.
        const suffix = getLastTwoLabels(host);
        const registrableDomain = suffix === host ? host : getRegistrableDomain(host);
        const canMatchRule = namedSuffixes.has(suffix) || DOMAIN_ALIAS.test(registrableDomain);
        const reportDomain = canMatchRule
            ? (listMatchingPatterns({ domain: host }).find(domain => namedDomains.has(domain)) ?? getSiteDomain(host))
            : registrableDomain;
        return { reportDomain, canMatchRule };
    });

    return {
        getReportDomain: host => describeHost(host).reportDomain,
        canMatchRule: site => site.proxyPattern !== undefined || describeHost(site.domain).canMatchRule,
    };
}
