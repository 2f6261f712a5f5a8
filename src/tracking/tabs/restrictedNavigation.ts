// Navigations that the access policy decides, and the buttons of the screens that cover a page.
import type { BrowserState, Restriction } from '../../types/browser';
import type { SessionState } from '../../types/usage';
import { parsePatternKey } from '../../utils/sitePattern';
import { findTab, getActiveTab } from '../../utils/tabs';
import { chargeUsage } from '../accessPolicy';
import { findTabRestriction, findUrlRestriction } from '../restrictions';
import type { RuntimeState } from '../runtimeState';
import { confirmSite } from '../session';
import { findShortsRedirect, redirectShort } from './shortsRedirect';
import { refuseNavigation, remountAtEntry, returnToCommittedPage, showStartPage } from './tab';
import { closeTab, mapTab, shouldCloseOnLeave } from './tabList';

/** Exempts the site of `url` from the interstitial for this session, whose timeout restarts. */
function confirmUrl({ session, rules, time }: RuntimeState, url: string): SessionState {
    return { ...confirmSite(session, rules.matchUrl(url)), pausedAt: time };
}

/** Checks an http(s) navigation that the page of `tabId` starts. */
export function checkNavigation(state: RuntimeState, tabId: string, url: string): RuntimeState {
    const { browser, rules } = state;
    const restriction = findUrlRestriction(url, state);
    const tab = findTab(browser, tabId);
    if (tab && findShortsRedirect(tab, url, state)) {
        return { ...state, browser: mapTab(browser, tabId, () => redirectShort({ ...tab, pendingUrl: url }, state)) };
    }
    if (!tab || !restriction) {
        return state;
    }
    const isRedirectFromConfirmedSite = rules.matchUrl(tab.pendingUrl)?.isDistracting;
    if (restriction.kind === 'interstitial' && isRedirectFromConfirmedSite) {
        return { ...state, session: confirmUrl(state, url) };
    }
    return { ...state, browser: mapTab(browser, tabId, () => refuseNavigation(tab, url)) };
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
        return mapTab(browser, tab.id, showStartPage);
    }
    if (tab.isCommitted && tab.url !== restriction.url && !findUrlRestriction(tab.url, state)) {
        return mapTab(browser, tab.id, returnToCommittedPage);
    }
    // An attempt from the start page returns to it, not to a page that the user had already left.
    const candidates = tab.url ? tab.history.entries.slice(0, tab.history.index + 1) : [];
    const allowedIndex = candidates.map(({ url }) => isReturnTarget(url, restriction, state)).lastIndexOf(true);
    if (allowedIndex >= 0) {
        return mapTab(browser, tab.id, () => remountAtEntry(tab, allowedIndex));
    }
    return shouldCloseOnLeave(browser, tab) ? closeTab(browser, tab.id, time) : mapTab(browser, tab.id, showStartPage);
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
