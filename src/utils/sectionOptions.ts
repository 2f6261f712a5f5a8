import { KNOWN_SITES } from '../constants/sites';
import { formatSiteName } from './limitText';
import type { Option } from './lists';
import { findKnownSite, formatPatternName, parsePatternKey } from './sitePattern';

/**
 * The whole site of `pattern` followed by its feed sections; empty if it has none.
 * `visibleSection` is the pattern key of a further section to offer for its own site.
 */
export function listSectionOptions(pattern: string | undefined, visibleSection?: string): Option<string>[] {
    const host = parsePatternKey(pattern ?? '').domain;
    const { domain = host, feedSections = [] } = findKnownSite(host) ?? {};
    const options = feedSections.map(section => ({ value: section.pattern, label: `${section.name} only` }));
    if (visibleSection?.startsWith(`${domain}/`) && !options.some(({ value }) => value === visibleSection)) {
        options.push({ value: visibleSection, label: `${parsePatternKey(visibleSection).pathPrefix} only` });
    }
    return options.length === 0 ? [] : [{ value: domain, label: `All of ${formatSiteName(domain)}` }, ...options];
}

/** The known sections that can be always allowed, without `listedPatterns`. */
export function listAllowableOptions(listedPatterns: string[]): Option<string>[] {
    return KNOWN_SITES.flatMap(site => site.allowableSections ?? [])
        .filter(({ pattern }) => !listedPatterns.includes(pattern))
        .map(({ pattern }) => ({ value: pattern, label: formatPatternName(pattern) }));
}
