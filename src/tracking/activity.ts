import type { BrowserState, OpenTab } from '../types/browser';
import type { Activity } from '../types/usage';
import { getHost, isSearchPageUrl } from '../utils/url';
import { findTabRestriction, findUrlRestriction, type AccessPolicy } from './accessPolicy';

/** True also while iOS reports 'inactive', as under the notification shade. */
export function isTabOnScreen(tab: Pick<OpenTab, 'id'>, browser: BrowserState): boolean {
    return tab.id === browser.activeTabId && browser.isBrowserFocused && browser.lifecycleState !== 'background';
}

export function isMediaAllowed(
    tab: OpenTab,
    browser: BrowserState,
    policy: AccessPolicy,
    isBackgroundPlayEnabled: boolean,
): boolean {
    if (findTabRestriction(tab, policy) || findUrlRestriction(tab.url, policy)) {
        return false;
    }
    return (isTabOnScreen(tab, browser) && !tab.error) || (isBackgroundPlayEnabled && tab.id === browser.playbackTabId);
}

function isPageVisible(tab: OpenTab, browser: BrowserState, policy: AccessPolicy): boolean {
    return (
        isTabOnScreen(tab, browser) &&
        browser.lifecycleState === 'active' &&
        !tab.error &&
        !findTabRestriction(tab, policy)
    );
}

/** The loaded page on screen, or else the tab that is playing audibly. */
export function getActivity(
    browser: BrowserState,
    policy: AccessPolicy,
    isBackgroundPlayEnabled: boolean,
): Activity | null {
    const loadedTabs = browser.tabs.filter(tab => tab.isCommitted);
    const visibleTab = loadedTabs.find(tab => isPageVisible(tab, browser, policy));
    const countedTab =
        visibleTab ??
        loadedTabs.find(tab => tab.isAudible && isMediaAllowed(tab, browser, policy, isBackgroundPlayEnabled));
    const host = countedTab && getHost(countedTab.url);
    if (!host) {
        return null;
    }
    return { tabId: countedTab.id, host, isSearchPage: isSearchPageUrl(countedTab.url), background: !visibleTab };
}
