import { group } from 'd3-array';
import { MAX_ADDRESS_LENGTH } from '../constants/limits';
import { KNOWN_SITES, SIGN_IN_PATTERNS } from '../constants/sites';
import type { SitePattern } from '../types/rules';
import type { Preferences } from '../types/settings';
import type { Site } from '../types/usage';
import { canCoverHost } from '../utils/domain';
import { memoizeByKey, memoizeLastCall } from '../utils/memoize';
import { getOriginalUrl } from '../utils/proxiedUrl';
import {
    getPatternKey,
    getSiteKey,
    listMatchingPatterns,
    listSections,
    normalizePath,
    parsePatternKey,
    parseSiteKey,
} from '../utils/sitePattern';
import { getHost, getPath } from '../utils/url';

const MAX_CACHED_URL_COUNT = 100;
const KNOWN_SECTION_PATTERNS = KNOWN_SITES.flatMap(listSections).map(section => section.pattern);

/** The rules that apply to one site. */
export interface SiteMatch {
    site: Site;
    /** The keys of all patterns that match the site, whether or not a rule has them. */
    patterns: string[];
    /** In the allowlist, or a sign-in address. */
    isAllowed: boolean;
    isSignIn: boolean;
    /** The broadest matching entry of `distractingDomains`, even if `isAllowed`. */
    markedPattern: string | null;
    isDistracting: boolean;
    /** The limits that cover the site, enabled or not, as indexes into `[...domainLimits, aggregateLimit]`. */
    limitIndexes: number[];
}

export interface SiteRules {
    matchSite(site: Site): SiteMatch;
    /** Null unless `url` is http(s). */
    matchUrl(url: string | null): SiteMatch | null;
    /** False if no limit covers `site`. Rules out most stored rows at a fraction of the cost of `matchSite`. */
    canHaveLimit(site: Site): boolean;
    isDistractingSite(site: Site): boolean;
}

export function compileRules(
    limits: SitePattern[],
    distractingDomains: SitePattern[],
    allowlist: SitePattern[],
): SiteRules {
    const limitPatterns = limits.map(getPatternKey);
    const limitIndexesByPattern = group(limitPatterns.keys(), index => limitPatterns[index]);
    const markedPatterns = new Set(distractingDomains.map(getPatternKey));
    const allowedPatterns = new Set(allowlist.map(getPatternKey));
    const recordedPatterns = new Set([
        ...limitPatterns,
        ...markedPatterns,
        ...allowedPatterns,
        ...SIGN_IN_PATTERNS,
        ...KNOWN_SECTION_PATTERNS,
    ]);

    const matchSiteKey = memoizeByKey((key): SiteMatch => {
        const site = parseSiteKey(key);
        const patterns = listMatchingPatterns(site);
        const isSignIn = patterns.some(pattern => SIGN_IN_PATTERNS.includes(pattern));
        const isAllowed = isSignIn || patterns.some(pattern => allowedPatterns.has(pattern));
        const markedPattern = patterns.filter(pattern => markedPatterns.has(pattern)).at(-1) ?? null;
        const isDistracting = markedPattern !== null && !isAllowed;
        const indexes = isAllowed ? [] : patterns.flatMap(pattern => limitIndexesByPattern.get(pattern) ?? []);
        // A copy of a site on its own proxy matches that site's patterns twice.
        const limitIndexes = [...new Set(isDistracting ? [...indexes, limits.length] : indexes)];
        return { site, patterns, isAllowed, isSignIn, markedPattern, isDistracting, limitIndexes };
    });
    const matchSite = (site: Site) => matchSiteKey(getSiteKey(site));

    // The aggregate limit covers the distracting domains.
    const limitedDomains = new Set([...limits, ...distractingDomains].map(({ domain }) => domain));
    const canHostHaveLimit = memoizeByKey(host => canCoverHost(limitedDomains, host));
    const canHaveLimit = (site: Site) => site.proxyPattern !== undefined || canHostHaveLimit(site.domain);
    const isDistractingSite = (site: Site) => canHaveLimit(site) && matchSite(site).isDistracting;

    /** The host of `url`, with the longest prefix of its path that is in `recordedPatterns`. */
    function getRecordedPattern(url: string): SitePattern {
        const domain = getHost(url) ?? '';
        const patterns = listMatchingPatterns({ domain, pathPrefix: normalizePath(getPath(url)) });
        const longestPattern = patterns.find(pattern => recordedPatterns.has(pattern)) ?? domain;
        return { domain, pathPrefix: parsePatternKey(longestPattern).pathPrefix };
    }

    function matchUncachedUrl(url: string): SiteMatch | null {
        const originalUrl = getOriginalUrl(url);
        const proxyPattern = originalUrl === url ? undefined : getPatternKey(getRecordedPattern(url));
        return getHost(url) ? matchSite({ ...getRecordedPattern(originalUrl), proxyPattern }) : null;
    }

    const matchCachedUrl = memoizeByKey(matchUncachedUrl, MAX_CACHED_URL_COUNT);

    function matchUrl(url: string | null): SiteMatch | null {
        if (!url) {
            return null;
        }
        return url.length > MAX_ADDRESS_LENGTH ? matchUncachedUrl(url) : matchCachedUrl(url);
    }

    return { matchSite, matchUrl, canHaveLimit, isDistractingSite };
}

const getCompiledRules = memoizeLastCall(compileRules);

/** The result keeps its identity, and its caches, until one of the three lists changes. */
export function getSiteRules({ domainLimits, distractingDomains, allowlist }: Preferences): SiteRules {
    return getCompiledRules(domainLimits, distractingDomains, allowlist);
}
