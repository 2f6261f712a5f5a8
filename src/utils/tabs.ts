import type { BrowserState, OpenTab } from '../types/browser';
import { BLANK_URL } from './url';

export function findTab({ tabs }: BrowserState, tabId: string | null): OpenTab | undefined {
    return tabs.find(tab => tab.id === tabId);
}

export function getActiveTab({ tabs, activeTabId }: BrowserState): OpenTab {
    const activeTab = tabs.find(tab => tab.id === activeTabId);
    if (!activeTab) {
        throw new Error(`activeTabId ${activeTabId} matches none of ${tabs.length} tabs`);
    }
    return activeTab;
}

/** The URL that stands for `tab`: the failed one on an error page, and a pending one only without a page. */
export function getDisplayUrl(tab: OpenTab): string {
    // The end of a refused navigation also clears the `pendingUrl` of a request that has replaced it.
    const loadingUrl = tab.pendingUrl ?? (tab.isLoading && tab.request?.url);
    return (tab.error && tab.attemptedUrl) || tab.url || loadingUrl || tab.attemptedUrl || '';
}

export function isStartPage(tab: OpenTab): boolean {
    return getDisplayUrl(tab) === '';
}

/** Whether `tab` shows a loaded page of a site, unless a restriction covers it. */
export function hasLoadedPage(tab: OpenTab): boolean {
    return tab.isCommitted && !tab.error && tab.url !== BLANK_URL;
}

/** Whether `tab` has a loaded page and no pending navigation. */
export function hasStablePage(tab: OpenTab): boolean {
    return hasLoadedPage(tab) && tab.pendingUrl === null;
}

export function canTabGoForward(tab: OpenTab): boolean {
    return tab.history.index < tab.history.entries.length - 1 || (hasLoadedPage(tab) && tab.canGoForward);
}
