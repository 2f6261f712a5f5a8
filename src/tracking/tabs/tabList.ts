// The transitions of the list of tabs.
import { MAX_MOUNTED_TAB_COUNT, MAX_TAB_COUNT } from '../../constants/limits';
import type { BrowserState, OpenTab, StoredTab } from '../../types/browser';
import type { LifecycleState } from '../../types/device';
import type { StoredTabHistory } from '../../types/tabHistory';
import { hasIdenticalItems, insertItem } from '../../utils/lists';
import { isStartPage } from '../../utils/tabs';
import { createBlankTab, restoreTab, unmountPageView } from './tab';

/** Most recently active first. */
function sortByRecency(tabs: OpenTab[]): OpenTab[] {
    return [...tabs]
        .sort((first, second) => Date.parse(first.lastActiveAt) - Date.parse(second.lastActiveAt))
        .reverse();
}

export function createBrowserState(lifecycleState: LifecycleState, time: number): BrowserState {
    const emptyState = {
        tabs: [],
        activeTabId: '',
        createdTabCount: 0,
        playbackTabId: null,
        playbackExpiresAt: null,
        isBrowserFocused: false,
        isFormOpen: false,
        isKeyboardOpen: false,
        lifecycleState,
    };
    return openTab(emptyState, time);
}

export function mapTab(browser: BrowserState, tabId: string, transition: (tab: OpenTab) => OpenTab): BrowserState {
    const tabs = browser.tabs.map(tab => (tab.id === tabId ? transition(tab) : tab));
    return hasIdenticalItems(tabs, browser.tabs) ? browser : { ...browser, tabs };
}

/** Opens and selects a blank tab, unless there are `MAX_TAB_COUNT` already. */
export function openTab(browser: BrowserState, time: number): BrowserState {
    if (browser.tabs.length >= MAX_TAB_COUNT) {
        return browser;
    }
    const createdTabCount = browser.createdTabCount + 1;
    const tab = createBlankTab(`${time.toString(36)}-${createdTabCount}`, time);
    const isIdTaken = browser.tabs.some(({ id }) => id === tab.id);
    return isIdTaken
        ? openTab({ ...browser, createdTabCount }, time)
        : { ...browser, createdTabCount, tabs: [...browser.tabs, tab], activeTabId: tab.id };
}

export function selectTab(browser: BrowserState, tabId: string, time: number): BrowserState {
    const lastActiveAt = new Date(time).toISOString();
    return mapTab({ ...browser, activeTabId: tabId }, tabId, tab => ({ ...tab, lastActiveAt }));
}

export function closeAllTabs(browser: BrowserState, time: number): BrowserState {
    return openTab({ ...browser, tabs: [] }, time);
}

export function closeTab(browser: BrowserState, tabId: string, time: number): BrowserState {
    const tabs = browser.tabs.filter(tab => tab.id !== tabId);
    const activeTab = tabs.find(tab => tab.id === browser.activeTabId) ?? sortByRecency(tabs)[0];
    return activeTab ? { ...browser, tabs, activeTabId: activeTab.id } : closeAllTabs(browser, time);
}

/** Whether leaving the first page of `tab` closes it, instead of showing the start page. */
export function shouldCloseOnLeave(browser: BrowserState, tab: OpenTab): boolean {
    return tab.opener !== null && browser.tabs.length > 1;
}

/** Undoes `closeTab`. `earlierState` is the state in which `tab` was closed. */
export function reopenTab(browser: BrowserState, tab: OpenTab, earlierState: BrowserState): BrowserState {
    const wasOnlyTab = earlierState.tabs.length === 1;
    const otherTabs = wasOnlyTab ? browser.tabs.filter(otherTab => !isStartPage(otherTab)) : browser.tabs;
    return {
        ...browser,
        tabs: insertItem(otherTabs, earlierState.tabs.indexOf(tab), unmountPageView(tab)),
        activeTabId: earlierState.activeTabId === tab.id ? tab.id : browser.activeTabId,
    };
}

/** Keeps any tabs that were opened while `storedTabs` could not be read. */
export function restoreTabs(
    browser: BrowserState,
    storedTabs: StoredTab[],
    histories: StoredTabHistory[],
): BrowserState {
    const findHistory = (tab: StoredTab) => histories.find(({ tabId }) => tabId === tab.id);
    const tabs = storedTabs.map(tab => restoreTab(tab, findHistory(tab)));
    if (!browser.tabs.every(isStartPage)) {
        return { ...browser, tabs: [...tabs, ...browser.tabs] };
    }
    const activeTab = storedTabs.find(tab => tab.isActive) ?? storedTabs[0];
    return activeTab ? { ...browser, tabs, activeTabId: activeTab.id } : browser;
}

/** Keeps the most recent page views, and besides them each one whose unmount would lose something of the user's. */
export function unmountExcessPageViews(browser: BrowserState): BrowserState {
    const mountedTabs = browser.tabs.filter(tab => tab.request);
    const excessCount = mountedTabs.length - MAX_MOUNTED_TAB_COUNT;
    if (excessCount <= 0) {
        return browser;
    }
    return sortByRecency(mountedTabs)
        .filter(({ id }) => id !== browser.activeTabId)
        .slice(-excessCount)
        .filter(tab => tab.id !== browser.playbackTabId && !tab.hasTypedText && !tab.isPopupOpen)
        .reduce((state, { id }) => mapTab(state, id, unmountPageView), browser);
}
