import type { BrowserState, OpenTab } from '../types/browser';
import { getHost } from './url';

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
    return (tab.error && tab.attemptedUrl) || tab.url || tab.pendingUrl || tab.attemptedUrl || '';
}

export function isStartPage(tab: OpenTab): boolean {
    return getDisplayUrl(tab) === '';
}

/** Whether `tab` shows a loaded page, unless a restriction covers it. */
export function hasLoadedPage(tab: OpenTab): boolean {
    return tab.isCommitted && !tab.error;
}

/** From the start page, Forward reopens the page that Back left. */
export function canTabGoForward(tab: OpenTab): boolean {
    return isStartPage(tab) ? tab.previousUrls.length > 0 : tab.canGoForward && !tab.error;
}

export function listAudibleHosts({ tabs }: BrowserState): string[] {
    return tabs.flatMap(tab => (tab.isAudible && getHost(tab.url)) || []);
}
