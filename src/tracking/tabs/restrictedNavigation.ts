// Navigations that the access policy decides, and the buttons of Blocked and the interstitial.
import type { BrowserState } from '../../types/browser';
import { isUrlInDomains } from '../../utils/domain';
import { findTab, getActiveTab } from '../../utils/tabs';
import { findTabRestriction, findUrlRestriction } from '../accessPolicy';
import type { RuntimeState } from '../runtimeState';
import { confirmHost } from '../session';
import { clearAttemptedNavigation, getUrlsIncludingCurrent, refuseNavigation, replacePage } from './tab';
import { closeTab, mapTab } from './tabList';

/** Checks an http(s) navigation that the page of `tabId` starts. */
export function checkNavigation(state: RuntimeState, tabId: string, url: string): RuntimeState {
    const { browser, policy, session, time } = state;
    const restriction = findUrlRestriction(url, policy);
    if (!restriction) {
        return state;
    }
    const redirectingUrl = findTab(browser, tabId)?.pendingUrl ?? '';
    if (restriction.kind === 'interstitial' && isUrlInDomains(redirectingUrl, policy.interstitialDomains)) {
        return { ...state, session: confirmHost(session, restriction.domain, time) };
    }
    return { ...state, browser: mapTab(browser, tabId, tab => refuseNavigation(tab, url)) };
}

/** Returns to the last allowed page outside the restricted domain, or else to the start page. */
export function leaveRestrictedSite({ browser, policy, time }: RuntimeState): BrowserState {
    const tab = getActiveTab(browser);
    const restriction = findTabRestriction(tab, policy);
    if (!restriction) {
        return browser;
    }
    const restrictedDomains = new Set([restriction.domain]);
    // An attempt from the start page returns to it, not to a page that the user had already left.
    const candidateUrls = tab.url ? getUrlsIncludingCurrent(tab) : [];
    const allowedUrl = candidateUrls
        .filter(url => !isUrlInDomains(url, restrictedDomains) && !findUrlRestriction(url, policy))
        .at(-1);
    if (tab.isCommitted && allowedUrl === tab.url) {
        return mapTab(browser, tab.id, clearAttemptedNavigation);
    }
    if (!allowedUrl && tab.hasOpener) {
        return closeTab(browser, tab.id, time);
    }
    return mapTab(browser, tab.id, () => replacePage(tab, allowedUrl ?? ''));
}

export function continueToSite(state: RuntimeState): RuntimeState {
    const { browser, policy, session, time } = state;
    const restriction = findTabRestriction(getActiveTab(browser), policy);
    if (!restriction || restriction.kind === 'blocked') {
        return state;
    }
    return {
        ...state,
        session: confirmHost(session, restriction.domain, time),
        browser: mapTab(browser, browser.activeTabId, tab => ({ ...tab, blockedDomain: null })),
    };
}
