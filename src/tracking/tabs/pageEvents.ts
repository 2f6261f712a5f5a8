// How the events of a page view change its tab.
import { MAX_TITLE_LENGTH } from '../../constants/limits';
import { SECOND_MS } from '../../constants/time';
import type { BrowserState, OpenTab } from '../../types/browser';
import type { PageEvent } from '../../types/page';
import type { PageMessage } from '../../types/pageScript';
import { findTab, getDisplayUrl } from '../../utils/tabs';
import { getHost } from '../../utils/url';
import { clearAttemptedNavigation, getUrlsIncludingCurrent, unmountPageView } from './tab';
import { mapTab } from './tabList';

const REPEATED_CRASH_INTERVAL_MS = 30 * SECOND_MS;
const NEW_DOCUMENT = { isAudible: false, isFullscreen: false, findResult: null } satisfies Partial<OpenTab>;

type EventOfType<Type> = Extract<PageEvent, { type: Type }>;

function applyCommit(tab: OpenTab, { url, title, canGoBack, canGoForward }: EventOfType<'commit'>): OpenTab {
    const isNewHost = getHost(url) !== getHost(tab.url);
    return {
        // A history change by the page under Blocked or an error page must not dismiss that screen.
        ...(isNewHost || !tab.isCommitted ? clearAttemptedNavigation(tab) : tab),
        ...(isNewHost && { ...NEW_DOCUMENT, previousUrls: getUrlsIncludingCurrent(tab) }),
        url,
        title: title.slice(0, MAX_TITLE_LENGTH) || (url === tab.url ? tab.title : ''),
        canGoBack,
        canGoForward,
        isCommitted: true,
        pendingUrl: null,
    };
}

function applyError(tab: OpenTab, { url, error, isPageReplaced }: EventOfType<'error'>): OpenTab {
    const canGoBack = tab.canGoBack || (tab.isCommitted && url !== tab.url);
    return {
        ...clearAttemptedNavigation(tab),
        ...(isPageReplaced && { ...NEW_DOCUMENT, isCommitted: false, canGoBack }),
        error,
        attemptedUrl: url,
        pendingUrl: null,
        isLoading: false,
    };
}

/** The page reloads when it is next on screen, unless the previous crash was under 30 s before `time`. */
function applyCrash(tab: OpenTab, time: number): OpenTab {
    const isRepeated = tab.lastCrashAt !== null && time - tab.lastCrashAt < REPEATED_CRASH_INTERVAL_MS;
    return {
        ...unmountPageView(tab),
        ...(isRepeated && { error: { kind: 'crash', code: 'RENDERER_GONE' }, attemptedUrl: getDisplayUrl(tab) }),
        lastCrashAt: time,
    };
}

function applyMessage(tab: OpenTab, message: PageMessage): OpenTab {
    switch (message.type) {
        case 'documentStart':
            return { ...tab, ...NEW_DOCUMENT };
        case 'title':
            return tab.isCommitted ? { ...tab, title: message.title } : tab;
        case 'playback':
            // A report can be older than a suspension that the page has yet to receive.
            return { ...tab, isAudible: message.isAudible && !tab.pageConfig.isMediaSuspended };
        case 'fullscreen':
            return { ...tab, isFullscreen: message.isFullscreen };
        case 'findResult':
            return { ...tab, findResult: message };
        default:
            return tab;
    }
}

function applyEventToTab(tab: OpenTab, event: PageEvent, time: number): OpenTab {
    switch (event.type) {
        case 'loadStart':
            return { ...tab, pendingUrl: event.url, isLoading: true, progress: 0 };
        case 'progress':
            return { ...tab, progress: event.progress, isLoading: event.progress < 1 && !tab.error };
        case 'commit':
            return applyCommit(tab, event);
        case 'loadEnd':
            return { ...tab, pendingUrl: null, isLoading: false };
        case 'error':
            return applyError(tab, event);
        case 'message':
            return applyMessage(tab, event.message);
        case 'crash':
            return applyCrash(tab, time);
        default:
            return tab;
    }
}

export function applyPageEvent(browser: BrowserState, tabId: string, event: PageEvent, time: number): BrowserState {
    const state = mapTab(browser, tabId, tab => applyEventToTab(tab, event, time));
    const isPlaybackReport = event.type === 'message' && event.message.type === 'playback';
    return isPlaybackReport && findTab(state, tabId)?.isAudible ? { ...state, playbackTabId: tabId } : state;
}
