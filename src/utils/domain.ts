import { getDomain } from 'tldts';
import { MAX_DOMAIN_LENGTH } from '../constants/limits';
import { getHost, hasKnownSuffix, trimInput } from './url';

export interface DomainInputError {
    message: string;
    /** A valid domain that the input probably means. */
    suggestion?: string;
}

export type DomainInputResult = { domain: string; error?: undefined } | { domain?: undefined; error: DomainInputError };

const IPV4_ADDRESS = /^[\d.]+$/;
const VALID_DOMAIN = /^[a-z\d_-]+(\.[a-z\d_-]+)+$/;

/** Whether `host` is `domain` or one of its subdomains. */
export function isHostInDomain(host: string, domain: string): boolean {
    return host === domain || host.endsWith(`.${domain}`);
}

/** Every domain that covers `host`, most specific first. */
export function listCoveringDomains(host: string): string[] {
    const domains = [host];
    for (let dotIndex = host.indexOf('.'); dotIndex !== -1; dotIndex = host.indexOf('.', dotIndex + 1)) {
        domains.push(host.slice(dotIndex + 1));
    }
    return domains;
}

/** The most specific of `domains` that covers `host`. */
export function findCoveringDomain(host: string, domains: ReadonlySet<string>): string | undefined {
    return listCoveringDomains(host).find(domain => domains.has(domain));
}

export function isUrlInDomains(url: string, domains: ReadonlySet<string>): boolean {
    const host = getHost(url);
    return host !== null && findCoveringDomain(host, domains) !== undefined;
}

export function createDomainSet(rows: readonly { domain: string }[]): Set<string> {
    return new Set(rows.map(row => row.domain));
}

/** The registrable domain of `host`, or `host` itself when it has none. */
export function getRegistrableDomain(host: string): string {
    return getDomain(host, { allowPrivateDomains: true, extractHostname: false }) ?? host;
}

/** The parent of a mobile host such as m.example.com, or null for any other domain. */
export function getMobileParentDomain(domain: string): string | null {
    return domain.startsWith('m.') && getRegistrableDomain(domain) !== domain ? domain.slice(2) : null;
}

function findDomainInUrl(text: string): string | undefined {
    const host = getHost(`https://${text.replace(/^[a-z][a-z\d+.-]*:\/+/i, '')}`);
    return host ? parseDomainInput(getMobileParentDomain(host) ?? host).domain : undefined;
}

/** Validates and normalizes the text of a domain field. Error messages are shown to the user. */
export function parseDomainInput(input: string): DomainInputResult {
    const text = trimInput(input).replace(/^\*\./, '');
    if (text === '') {
        return { error: { message: 'Enter a site, like example.com' } };
    }
    if (/\s/.test(text)) {
        return { error: { message: 'A site can’t contain spaces' } };
    }
    if (/^[a-z][a-z\d+.-]*:\//i.test(text)) {
        return {
            error: { message: 'Leave out the part before the site, like https://', suggestion: findDomainInUrl(text) },
        };
    }
    if (/[/\\?#]/.test(text)) {
        return { error: { message: 'Enter the site only, without a page', suggestion: findDomainInUrl(text) } };
    }
    if (/^\.|\.\./.test(text)) {
        return { error: { message: 'There’s an extra dot' } };
    }
    if (!/[.。．]./.test(text)) {
        return { error: { message: 'A site needs a dot, like example.com' } };
    }
    const domain = getHost(`https://${text}`);
    // The URL parser expands a number such as 2.5 to the IP address 2.0.0.5.
    const isExpandedNumber = domain !== null && IPV4_ADDRESS.test(domain) && !text.includes(domain);
    if (!domain || !VALID_DOMAIN.test(domain) || isExpandedNumber) {
        return { error: { message: 'Use letters, numbers, dots and hyphens, like example.com' } };
    }
    if (domain.length > MAX_DOMAIN_LENGTH) {
        return { error: { message: `A site can have up to ${MAX_DOMAIN_LENGTH} characters` } };
    }
    if (!IPV4_ADDRESS.test(domain) && !hasKnownSuffix(domain)) {
        return { error: { message: 'No site has that ending. Check the spelling.' } };
    }
    return { domain };
}
