import { getDomain } from 'tldts';
import { MAX_DOMAIN_LENGTH } from '../constants/limits';
import { KNOWN_SITES } from '../constants/sites';

/** Whether `host` is `domain` or one of its subdomains. */
export function isHostInDomain(host: string, domain: string): boolean {
    return host === domain || host.endsWith(`.${domain}`);
}

/** The registrable domain of `host`, or `host` itself when it has none. */
export function getRegistrableDomain(host: string): string {
    return getDomain(host, { allowPrivateDomains: true, extractHostname: false }) ?? host;
}

/** The shortest parent of `host` that is not an ICANN public suffix, or `host` itself. */
export function getIcannDomain(host: string): string {
    return getDomain(host, { extractHostname: false }) ?? host;
}

/** Every domain that covers `host`, most specific first. An ICANN public suffix covers only itself. */
export function listCoveringDomains(host: string): string[] {
    const icannDomain = getIcannDomain(host);
    const domains = [];
    for (let domain = host; domain.length > icannDomain.length; domain = domain.slice(domain.indexOf('.') + 1)) {
        domains.push(domain);
    }
    // No pattern is longer, whereas a page can navigate to a host with thousands of labels.
    return [...domains.filter(domain => domain.length <= MAX_DOMAIN_LENGTH), icannDomain];
}

/** `host` under the main domain of its site: mobile.twitter.com gives mobile.x.com. */
export function resolveDomainAlias(host: string): string {
    const icannDomain = getIcannDomain(host);
    const site = KNOWN_SITES.find(({ domainAliases }) => domainAliases?.test(icannDomain));
    return site ? host.slice(0, -icannDomain.length) + site.domain : host;
}

/** The domain of the whole site that `host` belongs to. */
export function getSiteDomain(host: string): string {
    return getRegistrableDomain(resolveDomainAlias(host));
}

/** The parent of a mobile host such as m.example.com or en.m.example.com, or null for any other domain. */
export function getMobileParentDomain(domain: string): string | null {
    const parentDomain = /^(?:[a-z-]+\.)?(?:m|mobile)\.(.+)/.exec(domain)?.[1];
    return parentDomain && isHostInDomain(parentDomain, getRegistrableDomain(domain)) ? parentDomain : null;
}
