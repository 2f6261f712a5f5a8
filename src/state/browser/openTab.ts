import type { OpenTab, Tab } from '../../types/browser';
import { createId } from '../../utils/ids';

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
        pageConfig: { isGrayscale: false, isMediaSuspended: true, isBackgroundPlayEnabled: false },
        attemptedUrl: null,
        previousUrls: [],
        error: null,
        blockedDomain: null,
        isDesktopSite: false,
        lastCrashAt: null,
        hasOpener: false,
    };
}

export function createBlankTab(timestamp: string): OpenTab {
    return restoreTab({ id: createId(), url: '', title: '', createdAt: timestamp, lastActiveAt: timestamp });
}

/** The changes that unmount the page view of `tab`. A pending navigation is repeated on the next mount. */
export function getUnmountChanges(tab: OpenTab): Partial<OpenTab> {
    return { ...UNMOUNTED_VIEW, viewKey: tab.viewKey + 1, attemptedUrl: tab.attemptedUrl ?? tab.pendingUrl };
}

/** `previousUrls` for when `tab` leaves its current host. */
export function getUrlsIncludingCurrent(tab: OpenTab): string[] {
    return tab.url ? [...tab.previousUrls, tab.url].slice(-MAX_PREVIOUS_URL_COUNT) : tab.previousUrls;
}
