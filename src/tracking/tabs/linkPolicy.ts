// Which pages may open where their time is not counted as their own: in another app or in a popup.
import type { OpenTab } from '../../types/browser';
import { findBlock, type AccessPolicy } from '../accessPolicy';
import { listEnabledQuotas } from '../quota';
import { findTabRestriction, findUrlRestriction } from '../restrictions';
import type { RuntimeState } from '../runtimeState';

/** True for a limited, distracting or blocked `url`. */
export function shouldKeepInApp(url: string, policy: AccessPolicy): boolean {
    const match = policy.rules.matchUrl(url);
    return (
        match?.isDistracting || listEnabledQuotas(policy.quotas, match).length > 0 || findBlock(url, policy) !== null
    );
}

/** A site's app shows all of the site, so a rule for any section of it counts, and an allowed section does not. */
export function shouldRefuseSiteApp(url: string, policy: AccessPolicy): boolean {
    const { domainLimits, distractingDomains } = policy.preferences;
    const patterns = policy.rules.matchUrl(url)?.patterns ?? [];
    const siteRules = [...domainLimits.filter(limit => limit.enabled), ...distractingDomains];
    return shouldKeepInApp(url, policy) || siteRules.some(({ domain }) => patterns.includes(domain));
}

/** A popup's time counts for `tab`, so every rule that covers `url` must cover the page of `tab` too. */
export function isPopupUrlAllowed(url: string, tab: OpenTab, state: RuntimeState): boolean {
    if (findUrlRestriction(url, state) || findTabRestriction(tab, state)) {
        return false;
    }
    const match = state.rules.matchUrl(url);
    const tabMatch = state.rules.matchUrl(tab.url);
    const tabQuotas = listEnabledQuotas(state.quotas, tabMatch);
    const isSameDistraction = tabMatch?.isDistracting === true && tabMatch.markedPattern === match?.markedPattern;
    return (
        (!match?.isDistracting || isSameDistraction) &&
        listEnabledQuotas(state.quotas, match).every(quota => tabQuotas.includes(quota))
    );
}
