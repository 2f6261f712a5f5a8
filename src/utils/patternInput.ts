import { parse as parseHostname } from 'tldts';
import { MAX_DOMAIN_LENGTH, MAX_PATH_PREFIX_LENGTH } from '../constants/limits';
import { KNOWN_SITES } from '../constants/sites';
import { getIcannDomain, getMobileParentDomain, listCoveringDomains, resolveDomainAlias } from './domain';
import { getOriginalUrl } from './proxiedUrl';
import {
    findKnownSite,
    getPatternKey,
    listMatchingPatterns,
    listSections,
    MAX_PATH_SEGMENT_COUNT,
    normalizePath,
} from './sitePattern';
import { getHost, getPath, hasKnownSuffix, trimInput } from './url';

export interface PatternInputError {
    /** Shown to the user. */
    message: string;
    /** Valid pattern keys that the input probably means. */
    suggestions?: string[];
}

/** `pattern` is a pattern key. */
type PatternInputResult = { pattern: string; error?: undefined } | { pattern?: undefined; error: PatternInputError };

// Also matches the mistyped https//, https:/ and https:.
const SCHEME_PREFIX = /^([a-z][a-z\d+.-]*:\/+|https?[:;]?\/+|https?:|\/\/)/i;
const IPV4_ADDRESS = /^[\d.]+$/;
const VALID_DOMAIN = /^[a-z\d_-]+(\.[a-z\d_-]+)+$/;
// Public suffixes that are also the address of a site, such as gov.uk.
const GOVERNMENT_SUFFIX = /^(gov|gob|nhs|police)\./;

function findDomainError(text: string, domain: string | null): string | null {
    if (/^\.|\.\./.test(text)) {
        return 'There’s an extra dot';
    }
    if (!/[.。．]./.test(text)) {
        return 'A site needs a dot, like example.com';
    }
    // The URL parser expands a number such as 2.5 to the IP address 2.0.0.5.
    if (!domain || !VALID_DOMAIN.test(domain) || (IPV4_ADDRESS.test(domain) && !text.includes(domain))) {
        return 'Use letters, numbers, dots and hyphens, like example.com';
    }
    if (domain.startsWith('www.')) {
        return 'The ending is missing, like .com';
    }
    if (/(^|\.)-|-(\.|$)/.test(getIcannDomain(domain))) {
        return 'A site’s name can’t start or end with a hyphen';
    }
    if (!IPV4_ADDRESS.test(domain) && !hasKnownSuffix(domain)) {
        return 'No site has that ending. Check the spelling.';
    }
    const isSuffix = parseHostname(domain).publicSuffix === domain && !GOVERNMENT_SUFFIX.test(domain);
    return isSuffix ? `That’s only an ending. Add the site’s name, like example.${domain}` : null;
}

/** The site of a pasted link, and its known section if it has one. */
function suggestPatternsOfLink(address: string): string[] {
    const url = getOriginalUrl(`https://${address}`);
    const host = getHost(url);
    if (!host || findDomainError(host, host)) {
        return suggestKnownDomains(address);
    }
    const knownSite = findKnownSite(host);
    const patterns = listMatchingPatterns({ domain: host, pathPrefix: normalizePath(getPath(url)) });
    const sections = knownSite ? listSections(knownSite).filter(({ pattern }) => patterns.includes(pattern)) : [];
    const domain = resolveDomainAlias(getMobileParentDomain(host) ?? host);
    return [...new Set([domain, ...sections.map(({ pattern }) => pattern)])];
}

/** The known site whose name is the first label of `text`. */
function suggestKnownDomains(text: string): string[] {
    const name = /^(?:www\.)?([^./]*)/.exec(text.toLowerCase())?.[1];
    return KNOWN_SITES.map(({ domain }) => domain).filter(domain => domain.startsWith(`${name}.`));
}

function createError(message: string, suggestions: string[] = []): PatternInputResult {
    return { error: suggestions.length > 0 ? { message, suggestions } : { message } };
}

/** Validates and normalizes the text of a site field. A domain that covers `loadedHost` is known to exist. */
export function parsePatternInput(input: string, loadedHost?: string): PatternInputResult {
    const text = trimInput(input).replace(/^\*\.|\/\*$/g, '');
    if (text === '') {
        return createError('Enter a site, like example.com');
    }
    if (/\s/.test(text)) {
        return createError('A site can’t contain spaces');
    }
    if (SCHEME_PREFIX.test(text)) {
        const suggestions = suggestPatternsOfLink(text.replace(SCHEME_PREFIX, ''));
        return createError('Leave out the part before the site, like https://', suggestions);
    }
    if (/[\\?#]/.test(text)) {
        return createError('Enter a site or a part of it, not a single page', suggestPatternsOfLink(text));
    }
    if (text.includes('*')) {
        return createError('Leave out the *. Everything under the address is covered.');
    }
    const [domainText = '', ...segments] = text.split('/');
    const domain = getHost(`https://${domainText}`);
    const isLoaded = domain !== null && loadedHost !== undefined && listCoveringDomains(loadedHost).includes(domain);
    const domainError = isLoaded ? null : findDomainError(domainText, domain);
    if (domain === null || domainError !== null) {
        return createError(domainError ?? '', suggestKnownDomains(text));
    }
    if (domain.length > MAX_DOMAIN_LENGTH) {
        return createError(`A site can have up to ${MAX_DOMAIN_LENGTH} characters`);
    }
    const pathPrefix = normalizePath(getPath(`https://${text}`));
    if (
        segments.filter(Boolean).length > MAX_PATH_SEGMENT_COUNT ||
        (pathPrefix ?? '').length > MAX_PATH_PREFIX_LENGTH
    ) {
        return createError('That’s too long for a part of a site', suggestPatternsOfLink(text));
    }
    return { pattern: getPatternKey({ domain, pathPrefix }) };
}
