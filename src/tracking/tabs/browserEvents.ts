import type { BrowserState, OpenTab, StoredTab } from '../../types/browser';
import { getActiveTab, isStartPage } from '../../utils/tabs';
import { getLoadableUrl } from '../../utils/url';
import { findUrlRestriction } from '../restrictions';
import type { RuntimeState } from '../runtimeState';
import { clearAttemptedNavigation, refuseNavigation, replacePage, requestUrl, unmountPageView } from './tab';
import { closeAllTabs, closeTab, mapTab, openTab, reopenTab, restoreTabs, selectTab } from './tabList';

/** The events that change nothing but the tabs. One without a `tabId` concerns the active tab. */
export type BrowserEvent =
    | { type: 'tabsLoaded'; storedTabs: StoredTab[] }
    | { type: 'tabOpened' }
    | { type: 'tabSelected'; tabId: string }
    | { type: 'tabClosed'; tabId: string }
    | { type: 'tabReopened'; tab: OpenTab; earlierState: BrowserState }
    | { type: 'allTabsClosed' }
    | { type: 'urlOpened'; url: string }
    | { type: 'urlOpenedInNewTab'; url: string; hasOpener: boolean }
    | { type: 'startPageOpened' }
    | { type: 'errorPageDismissed' }
    | { type: 'reloadStarted' }
    | { type: 'loadStopped' }
    | { type: 'desktopSiteChanged'; isDesktopSite: boolean }
    | { type: 'fullscreenExited' }
    | { type: 'browserFocusChanged'; isBrowserFocused: boolean }
    | { type: 'formVisibilityChanged'; isFormOpen: boolean }
    | { type: 'keyboardChanged'; isKeyboardOpen: boolean }
    | { type: 'playbackStopped' }
    | { type: 'browserUnmounted' };

function mapActiveTab(browser: BrowserState, transition: (tab: OpenTab) => OpenTab): BrowserState {
    return mapTab(browser, browser.activeTabId, transition);
}

/** Ignores anything but an http(s) URL with a host, since other sources crash the iOS web view. */
function openUrl(browser: BrowserState, unvalidatedUrl: string, state: RuntimeState): BrowserState {
    const url = getLoadableUrl(unvalidatedUrl);
    const transition = findUrlRestriction(url, state) ? refuseNavigation : requestUrl;
    return url ? mapActiveTab(browser, tab => transition(tab, url)) : browser;
}

export function applyBrowserEvent(state: RuntimeState, event: BrowserEvent): BrowserState {
    const { browser, time } = state;
    switch (event.type) {
        case 'tabsLoaded':
            return restoreTabs(browser, event.storedTabs);
        case 'tabOpened':
            return openTab(browser, time);
        case 'tabSelected':
            return selectTab(browser, event.tabId, time);
        case 'tabClosed':
            return closeTab(browser, event.tabId, time);
        case 'tabReopened':
            return reopenTab(browser, event.tab, event.earlierState);
        case 'allTabsClosed':
            return closeAllTabs(browser, time);
        case 'urlOpened':
            return openUrl(browser, event.url, state);
        case 'urlOpenedInNewTab': {
            const isActiveTabBlank = isStartPage(getActiveTab(browser));
            return openUrl(isActiveTabBlank ? browser : openTab(browser, time, event.hasOpener), event.url, state);
        }
        case 'startPageOpened':
            return mapActiveTab(browser, tab => replacePage(tab, ''));
        case 'errorPageDismissed':
            return mapActiveTab(browser, clearAttemptedNavigation);
        case 'reloadStarted':
            return mapActiveTab(browser, tab => ({ ...tab, isLoading: true, progress: 0 }));
        case 'loadStopped':
            return mapActiveTab(browser, tab => ({ ...tab, isLoading: false, pendingUrl: null }));
        case 'desktopSiteChanged':
            return mapActiveTab(browser, tab => ({ ...tab, isDesktopSite: event.isDesktopSite }));
        case 'fullscreenExited':
            return mapActiveTab(browser, tab => ({ ...tab, isFullscreen: false }));
        case 'browserFocusChanged':
            return { ...browser, isBrowserFocused: event.isBrowserFocused };
        case 'formVisibilityChanged':
            return { ...browser, isFormOpen: event.isFormOpen };
        case 'keyboardChanged':
            return { ...browser, isKeyboardOpen: event.isKeyboardOpen };
        case 'playbackStopped':
            return { ...browser, playbackTabId: null, playbackExpiresAt: null };
        case 'browserUnmounted':
            return { ...browser, isBrowserFocused: false, tabs: browser.tabs.map(unmountPageView) };
    }
}
