import type { BrowserState, OpenTab, StoredTab } from '../../types/browser';
import type { HistoryOffset, StoredTabHistory } from '../../types/tabHistory';
import { getActiveTab, isStartPage } from '../../utils/tabs';
import { getLoadableUrl } from '../../utils/url';
import { findUrlRestriction } from '../restrictions';
import type { RuntimeState } from '../runtimeState';
import { openReader } from './reader';
import {
    AFTER_USER_ACTION,
    refuseNavigation,
    requestUrl,
    restoreTab,
    showStartPage,
    stopLoad,
    unmountPageView,
} from './tab';
import { closeAllTabs, closeTab, mapTab, openTab, reopenTab, restoreTabs, selectTab } from './tabList';
import { traverseHistory } from './traversal';

/** The events that change nothing but the tabs. One without a `tabId` concerns the active tab. */
export type BrowserEvent =
    | { type: 'tabsLoaded'; storedTabs: StoredTab[]; histories: StoredTabHistory[] }
    | { type: 'tabOpened' }
    | { type: 'tabSelected'; tabId: string }
    | { type: 'tabClosed'; tabId: string }
    | { type: 'tabReopened'; tab: OpenTab; earlierState: BrowserState }
    | { type: 'allTabsClosed' }
    | { type: 'urlOpened'; url: string }
    | { type: 'urlOpenedInNewTab'; url: string; opener: OpenTab['opener'] }
    | { type: 'urlOpenedInBackgroundTab'; url: string }
    | { type: 'fallbackOpened'; url: string }
    | { type: 'promptCanceled'; tabId: string }
    | { type: 'startPageOpened' }
    | { type: 'historyTraversed'; offset: HistoryOffset }
    | { type: 'reloadStarted' }
    | { type: 'loadStopped' }
    | { type: 'desktopSiteChanged'; isDesktopSite: boolean }
    | { type: 'fullscreenExited' }
    | { type: 'readerOpened' }
    | { type: 'readerClosed' }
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
    return url
        ? mapActiveTab(browser, tab => transition({ ...tab, ...AFTER_USER_ACTION, redirectedVideoId: null }, url))
        : browser;
}

/** Selects the tab for a link from `opener`: a new one, unless the active one is unused or no more can be opened. */
function selectTabForLink(browser: BrowserState, opener: OpenTab['opener'], time: number): BrowserState {
    const isUnused = (tab: OpenTab) => isStartPage(tab) && tab.history.index < 0;
    const nextBrowser = isUnused(getActiveTab(browser)) ? browser : openTab(browser, time);
    return mapActiveTab(nextBrowser, tab => (isUnused(tab) ? { ...tab, opener } : tab));
}

/** Like a restored tab, the new one loads when it is first selected. */
function openBackgroundTab(browser: BrowserState, unvalidatedUrl: string, time: number): BrowserState {
    const url = getLoadableUrl(unvalidatedUrl);
    const nextBrowser = openTab(browser, time);
    if (!url || nextBrowser === browser) {
        return browser;
    }
    // The tab has never been active, so closing another one must not prefer it.
    const lastActiveAt = new Date(0).toISOString();
    return {
        ...mapActiveTab(nextBrowser, tab => restoreTab({ ...tab, url, lastActiveAt })),
        activeTabId: browser.activeTabId,
    };
}

export function applyBrowserEvent(state: RuntimeState, event: BrowserEvent): BrowserState {
    const { browser, time } = state;
    switch (event.type) {
        case 'tabsLoaded':
            return restoreTabs(browser, event.storedTabs, event.histories);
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
        case 'urlOpenedInNewTab':
            return openUrl(selectTabForLink(browser, event.opener, time), event.url, state);
        case 'urlOpenedInBackgroundTab':
            return openBackgroundTab(browser, event.url, time);
        case 'fallbackOpened':
            return mapActiveTab(openUrl(browser, event.url, state), tab => ({ ...tab, hasLoadedFallback: true }));
        case 'promptCanceled':
            return mapTab(browser, event.tabId, tab => ({ ...tab, isPromptSuppressed: true }));
        case 'startPageOpened':
            return mapActiveTab(browser, showStartPage);
        case 'historyTraversed':
            return mapActiveTab(browser, tab => traverseHistory({ ...tab, ...AFTER_USER_ACTION }, event.offset, state));
        case 'reloadStarted':
            return mapActiveTab(browser, tab => ({ ...tab, ...AFTER_USER_ACTION, isLoading: true, progress: 0 }));
        case 'loadStopped':
            return mapActiveTab(browser, stopLoad);
        case 'desktopSiteChanged':
            return mapActiveTab(browser, tab => ({ ...tab, isDesktopSite: event.isDesktopSite }));
        case 'fullscreenExited':
            return mapActiveTab(browser, tab => ({ ...tab, isFullscreen: false }));
        case 'readerOpened':
            return mapActiveTab(browser, tab => openReader(tab, time));
        case 'readerClosed':
            return mapActiveTab(browser, tab => ({ ...tab, reader: null }));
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
