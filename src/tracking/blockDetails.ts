// What Blocked shows besides the block itself.
import type { Restriction } from '../types/browser';
import type { PendingChange, RuleChange } from '../types/rules';
import type { Preferences } from '../types/settings';
import { getSiteDomain, isHostInDomain } from '../utils/domain';
import { AGGREGATE_LIMIT_NAME, formatLimitName } from '../utils/limitText';
import { findKnownSite, formatPatternName, getPatternKey, parsePatternKey } from '../utils/sitePattern';
import { getHost } from '../utils/url';
import { findBlock, type AccessPolicy } from './accessPolicy';
import type { SiteMatch } from './siteRules';

/** A part of a blocked site that is not blocked: an allowlist entry, or the site's root. */
export interface UnblockedLink {
    kind: 'allowlist' | 'root';
    pattern: string;
    url: string;
}

interface NamedPendingChange {
    ruleName: string;
    pendingChange: PendingChange;
}

const URL_ORIGIN = /^https?:\/\/[^/?#]+/i;

/** Keeps the scheme, subdomain and port of `blockedUrl` when `pattern` covers its host. */
function getPatternUrl(pattern: string, blockedUrl: string): string {
    const { domain, pathPrefix } = parsePatternKey(pattern);
    const origin = isHostInDomain(getHost(blockedUrl) ?? '', domain) ? URL_ORIGIN.exec(blockedUrl)?.[0] : undefined;
    return (origin ?? `https://${domain}`) + (pathPrefix ?? '/');
}

export function listUnblockedLinks({ pattern, url }: Restriction, policy: AccessPolicy): UnblockedLink[] {
    const { domain } = parsePatternKey(pattern);
    const rootDestination = findKnownSite(domain)?.rootSection ?? domain;
    if ([domain, rootDestination].every(candidate => !findBlock(getPatternUrl(candidate, url), policy))) {
        return [{ kind: 'root', pattern: domain, url: getPatternUrl(domain, url) }];
    }
    return policy.preferences.allowlist
        .filter(entry => getSiteDomain(entry.domain) === getSiteDomain(domain))
        .map(getPatternKey)
        .map(key => ({ kind: 'allowlist', pattern: key, url: getPatternUrl(key, url) }));
}

/** The name of the rule that `change` sets; null if that rule cannot block the site of `match`. */
function findRelevantRuleName(change: RuleChange, match: SiteMatch, { domainLimits }: Preferences): string | null {
    switch (change.rule) {
        case 'domainLimits': {
            const limit = match.limitIndexes.map(index => domainLimits[index]).find(row => row?.id === change.id);
            return limit ? formatLimitName(limit) : null;
        }
        case 'aggregateLimit':
            return match.isDistracting ? AGGREGATE_LIMIT_NAME : null;
        case 'distractingDomains':
        case 'allowlist':
            return match.patterns.includes(change.pattern) ? formatPatternName(change.pattern) : null;
        case 'workHours':
        case 'isWorkHoursBlockEnabled':
            return match.isDistracting ? 'Work hours' : null;
        case 'nightlyBlockSchedule':
            return 'Bedtime';
        case 'isStrictModeEnabled':
            return 'Strict mode';
        case 'isInterstitialEnabled':
        case 'scrollThresholdScreenCount':
            return null;
    }
}

export function listRelevantPendingChanges(url: string, { rules, preferences }: AccessPolicy): NamedPendingChange[] {
    const match = rules.matchUrl(url);
    return preferences.pendingChanges.flatMap(pendingChange => {
        const ruleName = match && findRelevantRuleName(pendingChange.change, match, preferences);
        return ruleName ? { ruleName, pendingChange } : [];
    });
}
