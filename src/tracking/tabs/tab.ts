// The transitions of a single tab.
import type { OpenTab, Tab } from '../../types/browser';
import type { StoredTabHistory } from '../../types/tabHistory';
import { createHistory, recordFailure, recordLoadStart } from './history';
import { detachEntries, findNearestIndex, restoreHistoryList } from './historyList';

export const NEW_DOCUMENT = {
    isAudible: false,
    hasPlayed: false,
    hasTypedText: false,
    hasBottomTextField: false,
    isPromptSuppressed: false,
    isFullscreen: false,
    findResult: null,
    reader: null,
} satisfies Partial<OpenTab>;

/** A tap or a navigation by the user resets the guards against a page's loops. */
export const AFTER_USER_ACTION = { isPromptSuppressed: false, hasLoadedFallback: false } satisfies Partial<OpenTab>;

const UNMOUNTED_VIEW = {
    ...NEW_DOCUMENT,
    request: null,
    pendingUrl: null,
    isAppInitiated: false,
    isCommitted: false,
    isLoading: false,
    progress: 0,
    canGoBack: false,
    canGoForward: false,
    isPopupOpen: false,
} satisfies Partial<OpenTab>;

export function restoreTab(
    { id, url, title, createdAt, lastActiveAt }: Tab,
    storedHistory?: StoredTabHistory,
): OpenTab {
    return {
        ...UNMOUNTED_VIEW,
        ...AFTER_USER_ACTION,
        id,
        url,
        title,
        createdAt,
        lastActiveAt,
        viewKey: 0,
        pageConfig: { isGrayscale: false, isMediaSuspended: true, isBackgroundPlayEnabled: false, hiddenElements: [] },
        attemptedUrl: null,
        history: createHistory(restoreHistoryList(url, storedHistory)),
        error: null,
        blockedPattern: null,
        isDesktopSite: false,
        lastCrashAt: null,
        redirectedVideoId: null,
        opener: null,
    };
}

export function createBlankTab(id: string, time: number): OpenTab {
    const timestamp = new Date(time).toISOString();
    return restoreTab({ id, url: '', title: '', createdAt: timestamp, lastActiveAt: timestamp });
}

/** A pending navigation becomes `attemptedUrl`, so that the next mount repeats it. */
export function unmountPageView(tab: OpenTab): OpenTab {
    const history = { ...tab.history, entries: detachEntries(tab.history.entries, 0) };
    return {
        ...tab,
        ...UNMOUNTED_VIEW,
        history,
        viewKey: tab.viewKey + 1,
        attemptedUrl: tab.attemptedUrl ?? tab.pendingUrl,
    };
}

/** Discards a refused or failed navigation, with the error page or Blocked screen that it caused. */
export function clearAttemptedNavigation(tab: OpenTab): OpenTab {
    return { ...tab, attemptedUrl: null, error: null, blockedPattern: null };
}

/** Uncovers the page beneath an error page or a refused navigation. */
export function returnToCommittedPage(tab: OpenTab): OpenTab {
    const index = findNearestIndex(tab.history, tab.url) ?? tab.history.index;
    return { ...clearAttemptedNavigation(tab), history: createHistory({ ...tab.history, index }) };
}

export function refuseNavigation(tab: OpenTab, url: string): OpenTab {
    return { ...tab, attemptedUrl: url, pendingUrl: null, error: null, isLoading: false };
}

/** The caller must have checked `url` against the access policy. */
export function requestUrl(tab: OpenTab, url: string): OpenTab {
    const { entries, index } = tab.history;
    // After a failed Back, iOS stays on the later entry, and would add `url` after that one.
    const isViewAhead = entries[index]?.isInView === false && entries[index + 1]?.isInView;
    const baseTab = isViewAhead ? unmountPageView(tab) : tab;
    const history = recordLoadStart(baseTab.history, url);
    return {
        ...clearAttemptedNavigation(baseTab),
        request: { url, id: (baseTab.request?.id ?? 0) + 1 },
        history: { ...history, entries: detachEntries(history.entries, index + 1) },
        pendingUrl: url,
        isAppInitiated: true,
        isLoading: true,
        progress: 0,
    };
}

/** Without a page to return to, the tab keeps the address that was loading, so that Reload can repeat it. */
export function stopLoad(tab: OpenTab): OpenTab {
    const stoppedTab = { ...tab, isLoading: false, pendingUrl: null };
    return tab.pendingUrl && !tab.isCommitted
        ? { ...stoppedTab, url: tab.pendingUrl, history: recordFailure(tab.history, tab.pendingUrl, false) }
        : stoppedTab;
}

/** False on the start page, also while a first page loads from it. */
export function hasCurrentEntry(tab: OpenTab): boolean {
    return tab.url !== '' || tab.error !== null;
}

/** The index of the entry that `tab` will be at once a pending Back or Forward has committed. */
export function getPendingIndex({ history, pendingUrl }: OpenTab): number {
    return pendingUrl === null ? history.index : (history.targetIndex ?? history.index);
}

function replacePage(tab: OpenTab, url: string, index: number): OpenTab {
    const unmountedTab = clearAttemptedNavigation(unmountPageView(tab));
    return { ...unmountedTab, url, title: '', history: createHistory({ ...unmountedTab.history, index }) };
}

/** Unmounts the page view. The entry at `index` loads in a new one when the tab is on screen and unrestricted. */
export function remountAtEntry(tab: OpenTab, index: number): OpenTab {
    return replacePage(tab, tab.history.entries[index]?.url ?? '', index);
}

/** Forward then reopens the page that `tab` leaves. */
export function showStartPage(tab: OpenTab): OpenTab {
    const index = hasCurrentEntry(tab) ? Math.max(-1, getPendingIndex(tab) - 1) : tab.history.index;
    return { ...replacePage(tab, '', index), opener: null };
}
