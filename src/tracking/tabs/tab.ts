// The transitions of a single tab.
import type { OpenTab, Tab } from '../../types/browser';

const MAX_PREVIOUS_URL_COUNT = 20;

const UNMOUNTED_VIEW = {
    request: null,
    pendingUrl: null,
    isCommitted: false,
    isLoading: false,
    progress: 0,
    canGoBack: false,
    canGoForward: false,
    isAudible: false,
    isFullscreen: false,
    findResult: null,
} satisfies Partial<OpenTab>;

export function restoreTab({ id, url, title, createdAt, lastActiveAt }: Tab): OpenTab {
    return {
        ...UNMOUNTED_VIEW,
        id,
        url,
        title,
        createdAt,
        lastActiveAt,
        viewKey: 0,
        pageConfig: { isGrayscale: false, isMediaSuspended: true, isBackgroundPlayEnabled: false, hiddenElements: [] },
        attemptedUrl: null,
        previousUrls: [],
        error: null,
        blockedPattern: null,
        isDesktopSite: false,
        lastCrashAt: null,
        hasOpener: false,
    };
}

export function createBlankTab(id: string, time: number): OpenTab {
    const timestamp = new Date(time).toISOString();
    return restoreTab({ id, url: '', title: '', createdAt: timestamp, lastActiveAt: timestamp });
}

/** A pending navigation becomes `attemptedUrl`, so that the next mount repeats it. */
export function unmountPageView(tab: OpenTab): OpenTab {
    return { ...tab, ...UNMOUNTED_VIEW, viewKey: tab.viewKey + 1, attemptedUrl: tab.attemptedUrl ?? tab.pendingUrl };
}

/** Discards a refused or failed navigation, with the error page or Blocked screen that it caused. */
export function clearAttemptedNavigation(tab: OpenTab): OpenTab {
    return { ...tab, attemptedUrl: null, error: null, blockedPattern: null };
}

export function refuseNavigation(tab: OpenTab, url: string): OpenTab {
    return { ...tab, attemptedUrl: url, pendingUrl: null, error: null, isLoading: false };
}

/** The caller must have checked `url` against the access policy. */
export function requestUrl(tab: OpenTab, url: string): OpenTab {
    const request = { url, id: (tab.request?.id ?? 0) + 1 };
    return { ...clearAttemptedNavigation(tab), request, pendingUrl: url, isLoading: true, progress: 0 };
}

/** `previousUrls` for when `tab` leaves its current host. */
export function getUrlsIncludingCurrent(tab: OpenTab): string[] {
    return tab.url ? [...tab.previousUrls, tab.url].slice(-MAX_PREVIOUS_URL_COUNT) : tab.previousUrls;
}

/** Unmounts the page view. `url` loads when the tab is next on screen; '' is the start page. */
export function replacePage(tab: OpenTab, url: string): OpenTab {
    const previousUrls = getUrlsIncludingCurrent(tab);
    return { ...clearAttemptedNavigation(unmountPageView(tab)), url, title: '', previousUrls };
}
