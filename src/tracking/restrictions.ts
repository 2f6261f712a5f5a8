import type { OpenTab, Restriction } from '../types/browser';
import type { Quota } from '../types/usage';
import { isHostInDomain, listCoveringDomains } from '../utils/domain';
import { getHost } from '../utils/url';
import { findExhaustedLimit } from './quota';

export interface AccessRules {
    quotas: Quota[];
    /** The distracting domains, or none while the interstitial is disabled. */
    interstitialDomains: ReadonlySet<string>;
    openedHosts: string[];
}

export function findUrlRestriction(url: string | null, rules: AccessRules): Restriction | null {
    const host = url && getHost(url);
    if (!host) {
        return null;
    }
    const exhaustedLimit = findExhaustedLimit(rules.quotas, host);
    if (exhaustedLimit) {
        return { kind: 'blocked', domain: exhaustedLimit.domain };
    }
    // The broadest domain, so that all of a site's subdomains share one interstitial.
    const domain = listCoveringDomains(host)
        .filter(coveringDomain => rules.interstitialDomains.has(coveringDomain))
        .at(-1);
    if (domain && !rules.openedHosts.some(openedHost => isHostInDomain(openedHost, domain))) {
        return { kind: 'interstitial', domain };
    }
    return null;
}

export function findTabRestriction(tab: OpenTab, rules: AccessRules): Restriction | null {
    const isPageGone = tab.error !== null || (!tab.isCommitted && tab.pendingUrl !== null);
    const displayedUrl = isPageGone ? null : tab.url;
    const restriction = findUrlRestriction(tab.attemptedUrl, rules) ?? findUrlRestriction(displayedUrl, rules);
    return restriction ?? (tab.blockedDomain ? { kind: 'unblocked', domain: tab.blockedDomain } : null);
}
