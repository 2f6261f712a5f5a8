import type { OpenTab, Restriction } from '../types/browser';
import type { Quota } from '../types/usage';
import { createDomainSet, isHostInDomain, listCoveringDomains } from '../utils/domain';
import { listAudibleHosts } from '../utils/tabs';
import { getHost } from '../utils/url';
import { findExhaustedLimit, getQuotas } from './quota';
import type { RuntimeState } from './runtimeState';
import { getDay } from './usageState';

export interface AccessPolicy {
    quotas: Quota[];
    /** The distracting domains, or none while the interstitial is disabled. */
    interstitialDomains: ReadonlySet<string>;
    openedHosts: string[];
}

export function getAccessPolicy({
    preferences,
    calendar: { date },
    usage,
    session,
    browser,
}: RuntimeState): AccessPolicy {
    const { settings, domainLimits, distractingDomains } = preferences;
    return {
        quotas: getQuotas(domainLimits, getDay(usage, date).totals, date),
        interstitialDomains: createDomainSet(settings.isInterstitialEnabled ? distractingDomains : []),
        // Playback that outlasts its session is not interrupted by an interstitial.
        openedHosts: [...session.openedHosts, ...listAudibleHosts(browser)],
    };
}

export function findUrlRestriction(url: string | null, policy: AccessPolicy): Restriction | null {
    const host = url && getHost(url);
    if (!host) {
        return null;
    }
    const exhaustedLimit = findExhaustedLimit(policy.quotas, host);
    if (exhaustedLimit) {
        return { kind: 'blocked', domain: exhaustedLimit.domain };
    }
    // The broadest domain, so that all of a site's subdomains share one interstitial.
    const domain = listCoveringDomains(host)
        .filter(coveringDomain => policy.interstitialDomains.has(coveringDomain))
        .at(-1);
    if (domain && !policy.openedHosts.some(openedHost => isHostInDomain(openedHost, domain))) {
        return { kind: 'interstitial', domain };
    }
    return null;
}

export function findTabRestriction(tab: OpenTab, policy: AccessPolicy): Restriction | null {
    const isPageGone = tab.error !== null || (!tab.isCommitted && tab.pendingUrl !== null);
    const displayedUrl = isPageGone ? null : tab.url;
    const restriction = findUrlRestriction(tab.attemptedUrl, policy) ?? findUrlRestriction(displayedUrl, policy);
    return restriction ?? (tab.blockedDomain ? { kind: 'unblocked', domain: tab.blockedDomain } : null);
}
