import { getDomain } from 'tldts';
import { MAX_DOMAIN_LENGTH } from '../constants/limits';
import { KNOWN_SITES } from '../constants/sites';

const DOMAIN_ALIAS = new RegExp(KNOWN_SITES.flatMap(site => site.domainAliases?.source ?? []).join('|'));

/** Whether `host` is `domain` or one of its subdomains. */
export function isHostInDomain(host: string, domain: string): boolean {
    return host === domain || host.endsWith(`.${domain}`);
}

function findDomain(host: string, allowPrivateDomains: boolean): string {
    // The public suffix lookup is slow, and a host of two labels has no parent to find.
    const hasParent = host.includes('.', host.indexOf('.') + 1);
    return (hasParent && getDomain(host, { allowPrivateDomains, extractHostname: false })) || host;
}

/** The registrable domain of `host`, or `host` itself when it has none. */
export function getRegistrableDomain(host: string): string {
    return findDomain(host, true);
}

/** The shortest parent of `host` that is not an ICANN public suffix, or `host` itself. */
export function getIcannDomain(host: string): string {
    return findDomain(host, false);
}

/** False if none of `domains` covers `host`, even under an alias. Needs no public suffix lookup. */
export function canCoverHost(domains: ReadonlySet<string>, host: string): boolean {
    let suffix = host.slice(-MAX_DOMAIN_LENGTH);
    for (let dotIndex = suffix.indexOf('.'); dotIndex !== -1; dotIndex = suffix.indexOf('.')) {
        if (domains.has(suffix) || DOMAIN_ALIAS.test(suffix)) {
            return true;
        }
        suffix = suffix.slice(dotIndex + 1);
    }
    return domains.has(suffix);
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
    const site =
        DOMAIN_ALIAS.test(icannDomain) && KNOWN_SITES.find(({ domainAliases }) => domainAliases?.test(icannDomain));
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
