// A pattern key is a SitePattern as text: its domain followed by its path prefix, such as youtube.com/shorts.
import { KNOWN_SITES, type KnownSite, type SiteSection } from '../constants/sites';
import type { SitePattern } from '../types/rules';
import type { Site } from '../types/usage';
import { getSiteDomain, listCoveringDomains, resolveDomainAlias } from './domain';
import { memoizeByKey } from './memoize';
import { getUnicodeDomain } from './url';

export const MAX_PATH_SEGMENT_COUNT = 8;
const MAX_CACHED_HOST_COUNT = 5000;
// Neither a domain nor a normalized path contains it.
const SITE_KEY_SEPARATOR = ' ';
// Delimiters and invisible characters, which stay percent-encoded so that a pattern key parses to itself.
const RESERVED_CHARACTERS = /[/\\?#%\s\p{Cc}\p{Cf}]/gu;
const PERCENT_ENCODED_BYTES = /(%[\da-f]{2})+/gi;

export function getPatternKey({ domain, pathPrefix }: Site): string {
    return pathPrefix ? domain + pathPrefix : domain;
}

export function parsePatternKey(key: string): SitePattern {
    const slashIndex = key.indexOf('/');
    return slashIndex === -1
        ? { domain: key, pathPrefix: null }
        : { domain: key.slice(0, slashIndex), pathPrefix: key.slice(slashIndex) };
}

/** Identifies the usage row of `site` within a day. */
export function getSiteKey(site: Site): string {
    return site.proxyPattern ? getPatternKey(site) + SITE_KEY_SEPARATOR + site.proxyPattern : getPatternKey(site);
}

export function parseSiteKey(key: string): Site {
    const [pattern = '', proxyPattern] = key.split(SITE_KEY_SEPARATOR);
    return { ...parsePatternKey(pattern), proxyPattern };
}

/** Bytes that are not UTF-8 are returned unchanged. */
function decodeBytes(encodedBytes: string): string {
    try {
        return decodeURIComponent(encodedBytes);
    } catch {
        return encodedBytes;
    }
}

function normalizeSegment(segment: string): string {
    const text = segment.replace(PERCENT_ENCODED_BYTES, decodeBytes);
    // encodeURIComponent leaves the asterisk, which the site field reads as a wildcard.
    return text.replace(RESERVED_CHARACTERS, encodeURIComponent).replace(/\*/g, '%2A');
}

/** The first segments of `path`, decoded and in lowercase, without empty ones; null if it has none. */
export function normalizePath(path: string): string | null {
    const segments = path.split('/').filter(Boolean).slice(0, MAX_PATH_SEGMENT_COUNT);
    return segments.length === 0 ? null : `/${segments.map(normalizeSegment).join('/')}`.toLowerCase();
}

const listSiteDomains = memoizeByKey(host => {
    const resolvedHost = resolveDomainAlias(host);
    const domains = listCoveringDomains(host);
    return resolvedHost === host ? domains : [...domains, ...listCoveringDomains(resolvedHost)];
}, MAX_CACHED_HOST_COUNT);

/** The key of every pattern that matches `site`: its proxy's first, then from the most specific to the broadest. */
export function listMatchingPatterns({ domain, pathPrefix, proxyPattern }: Site): string[] {
    const domains = listSiteDomains(domain);
    const patterns = proxyPattern ? listMatchingPatterns(parsePatternKey(proxyPattern)) : [];
    for (let prefix = pathPrefix; prefix; prefix = prefix.slice(0, prefix.lastIndexOf('/'))) {
        patterns.push(...domains.map(coveringDomain => coveringDomain + prefix));
    }
    return patterns.concat(domains);
}

/** Whether `outerPattern` matches everything that `innerPattern` matches. Both are pattern keys. */
export function isPatternWithin(innerPattern: string, outerPattern: string): boolean {
    return listMatchingPatterns(parsePatternKey(innerPattern)).includes(outerPattern);
}

export function findKnownSite(host: string): KnownSite | undefined {
    const siteDomain = getSiteDomain(host);
    return KNOWN_SITES.find(({ domain }) => domain === siteDomain);
}

export function listSections({ feedSections = [], allowableSections = [] }: KnownSite): SiteSection[] {
    return [...feedSections, ...allowableSections];
}

/** The pattern key with an international domain in Unicode. */
export function formatPatternAddress(key: string): string {
    const { domain, pathPrefix } = parsePatternKey(key);
    return getUnicodeDomain(domain) + (pathPrefix ?? '');
}

/** "YouTube Shorts" for a known section, and otherwise the address. */
export function formatPatternName(key: string): string {
    const site = findKnownSite(parsePatternKey(key).domain);
    const section = site && listSections(site).find(({ pattern }) => pattern === key);
    return section ? `${site.name} ${section.name}` : formatPatternAddress(key);
}
