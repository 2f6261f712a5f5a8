// Navigations that the access policy decides, and the buttons of the screens that cover a page.
import type { BrowserState, Restriction } from '../../types/browser';
import type { SessionState } from '../../types/usage';
import { parsePatternKey } from '../../utils/sitePattern';
import { findTab, getActiveTab } from '../../utils/tabs';
import { chargeUsage } from '../accessPolicy';
import { findTabRestriction, findUrlRestriction } from '../restrictions';
import type { RuntimeState } from '../runtimeState';
import { confirmSite } from '../session';
import { clearAttemptedNavigation, getUrlsIncludingCurrent, refuseNavigation, replacePage } from './tab';
import { closeTab, mapTab } from './tabList';

/** Exempts the site of `url` from the interstitial for this session, whose timeout restarts. */
function confirmUrl({ session, rules, time }: RuntimeState, url: string): SessionState {
    return { ...confirmSite(session, rules.matchUrl(url)), pausedAt: time };
}

/** Checks an http(s) navigation that the page of `tabId` starts. */
export function checkNavigation(state: RuntimeState, tabId: string, url: string): RuntimeState {
    const { browser, rules } = state;
    const restriction = findUrlRestriction(url, state);
    if (!restriction) {
        return state;
    }
    const isRedirectFromConfirmedSite = rules.matchUrl(findTab(browser, tabId)?.pendingUrl ?? null)?.isDistracting;
    if (restriction.kind === 'interstitial' && isRedirectFromConfirmedSite) {
        return { ...state, session: confirmUrl(state, url) };
    }
    return { ...state, browser: mapTab(browser, tabId, tab => refuseNavigation(tab, url)) };
}

/** Whether leaving `restriction` may return to `url`. It may be distracting only if just a section is restricted. */
function isReturnTarget(url: string, restriction: Restriction, state: RuntimeState): boolean {
    const match = state.rules.matchUrl(url);
    const isSection = parsePatternKey(restriction.pattern).pathPrefix !== null;
    const isRestricted = match?.patterns.includes(restriction.pattern) && !match.isAllowed;
    return !isRestricted && !findUrlRestriction(url, state) && (isSection || !match?.isDistracting);
}

function returnToAllowedPage(state: RuntimeState, restriction: Restriction): BrowserState {
    const { browser, time } = state;
    const tab = getActiveTab(browser);
    if (restriction.kind === 'scrollInterstitial') {
        return mapTab(browser, tab.id, () => replacePage(tab, ''));
    }
    if (tab.isCommitted && tab.url !== restriction.url && !findUrlRestriction(tab.url, state)) {
        return mapTab(browser, tab.id, clearAttemptedNavigation);
    }
    // An attempt from the start page returns to it, not to a page that the user had already left.
    const candidateUrls = tab.url ? getUrlsIncludingCurrent(tab) : [];
    const allowedUrl = candidateUrls.filter(url => isReturnTarget(url, restriction, state)).at(-1);
    if (!allowedUrl && tab.hasOpener) {
        return closeTab(browser, tab.id, time);
    }
    return mapTab(browser, tab.id, () => replacePage(tab, allowedUrl ?? ''));
}

/** "Go back" on Blocked, "Not now" on the interstitial and "I'm done" at a scroll stop. */
export function leaveRestrictedSite(state: RuntimeState): RuntimeState {
    const { restriction, rules, calendar, session } = state;
    const match = rules.matchUrl(restriction?.url ?? null);
    if (!restriction || !match) {
        return state;
    }
    const isVoluntary = restriction.kind === 'interstitial' || restriction.kind === 'scrollInterstitial';
    return {
        ...(isVoluntary ? chargeUsage(state, { ...match.site, date: calendar.date, exitCount: 1 }) : state),
        session: session.scrollStopScope === 'none' ? session : { ...session, scrollStopScope: 'distracting' },
        browser: returnToAllowedPage(state, restriction),
    };
}

/** "Continue" on Blocked and on the interstitial, and "Keep going" at a scroll stop. */
export function continueToSite(state: RuntimeState): RuntimeState {
    const { browser, session } = state;
    const restriction = findTabRestriction(getActiveTab(browser), state);
    if (!restriction || restriction.kind === 'blocked') {
        return state;
    }
    if (restriction.kind === 'scrollInterstitial') {
        return { ...state, session: { ...session, scrolledScreenCount: 0, scrollStopScope: 'none' } };
    }
    return {
        ...state,
        session: confirmUrl(state, restriction.url),
        browser: mapTab(browser, browser.activeTabId, tab => ({ ...tab, blockedPattern: null })),
    };
}
