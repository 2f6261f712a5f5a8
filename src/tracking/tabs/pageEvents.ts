// How the events of a page view change its tab.
import { MAX_TITLE_LENGTH } from '../../constants/limits';
import { SECOND_MS } from '../../constants/time';
import type { BrowserState, OpenTab } from '../../types/browser';
import type { PageEvent } from '../../types/page';
import type { NavigationKind, PageMessage } from '../../types/pageScript';
import type { TabHistory } from '../../types/tabHistory';
import { findTab, getDisplayUrl } from '../../utils/tabs';
import { getHost } from '../../utils/url';
import { recordCommit, recordFailure, recordLoadStart, recordReport } from './history';
import { applyArticle } from './reader';
import { AFTER_USER_ACTION, clearAttemptedNavigation, NEW_DOCUMENT, unmountPageView } from './tab';
import { mapTab } from './tabList';

const REPEATED_CRASH_INTERVAL_MS = 30 * SECOND_MS;

type EventOfType<Type> = Extract<PageEvent, { type: Type }>;

function applyCommit(tab: OpenTab, { url, title, canGoBack, canGoForward }: EventOfType<'commit'>): OpenTab {
    const isNewHost = getHost(url) !== getHost(tab.url);
    const isAppInitiated = tab.pendingUrl !== null && tab.isAppInitiated;
    const hasLeftVideo = url !== tab.url && !url.includes(tab.redirectedVideoId ?? '');
    return {
        // A history change by the page under Blocked or an error page must not dismiss that screen.
        ...(isNewHost || isAppInitiated || !tab.isCommitted ? clearAttemptedNavigation(tab) : tab),
        ...(isNewHost && NEW_DOCUMENT),
        ...(hasLeftVideo && { redirectedVideoId: null }),
        history: recordCommit(tab.history, { url, canGoBack, canGoForward }, tab.pendingUrl !== null),
        url,
        title: title.slice(0, MAX_TITLE_LENGTH) || (url === tab.url ? tab.title : ''),
        canGoBack,
        canGoForward,
        isCommitted: true,
        pendingUrl: null,
    };
}

function applyError(tab: OpenTab, { url, error, isPageReplaced }: EventOfType<'error'>): OpenTab {
    return {
        ...clearAttemptedNavigation(tab),
        ...(isPageReplaced && { ...NEW_DOCUMENT, isCommitted: false }),
        history: recordFailure(tab.history, url, isPageReplaced),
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

/** The message has no URL: it describes the pending navigation, or else the one that has just committed. */
function recordDocumentStart({ history, pendingUrl, url }: OpenTab, kind: NavigationKind | null): TabHistory {
    // The engine calls it a push when the app loads an existing entry by its URL.
    return kind === null || kind === 'reload' || history.targetIndex !== null
        ? { ...history, unreportedCommits: [] }
        : recordReport(history, { kind, url: pendingUrl ?? url });
}

function applyMessage(tab: OpenTab, message: PageMessage): OpenTab {
    switch (message.type) {
        case 'documentStart':
            return { ...tab, ...NEW_DOCUMENT, history: recordDocumentStart(tab, message.navigationKind) };
        case 'historyChange':
            return { ...tab, history: recordReport(tab.history, message) };
        case 'typedText':
            return { ...tab, hasTypedText: message.hasTypedText };
        case 'bottomTextField':
            return { ...tab, hasBottomTextField: message.hasBottomTextField };
        case 'tap':
            return { ...tab, ...AFTER_USER_ACTION };
        case 'title':
            return tab.isCommitted ? { ...tab, title: message.title } : tab;
        case 'playback': {
            // A report can be older than a suspension that the page has yet to receive.
            const isAudible = message.isAudible && !tab.pageConfig.isMediaSuspended;
            return { ...tab, isAudible, hasPlayed: tab.hasPlayed || isAudible };
        }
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
        case 'loadStart': {
            const loadingTab = { ...tab, pendingUrl: event.url, isLoading: true, progress: 0 };
            // While a navigation is pending, this event announces it or its redirect.
            return tab.pendingUrl === null
                ? { ...loadingTab, history: recordLoadStart(tab.history, event.url), isAppInitiated: false }
                : loadingTab;
        }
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
        case 'article':
            return applyArticle(tab, event.article);
        case 'popup':
            return { ...tab, isPopupOpen: event.isOpen };
        case 'crash':
            return applyCrash(tab, time);
        default:
            return tab;
    }
}

export function applyPageEvent(browser: BrowserState, tabId: string, event: PageEvent, time: number): BrowserState {
    const state = mapTab(browser, tabId, tab => applyEventToTab(tab, event, time));
    if (event.type === 'commit' && tabId === browser.playbackTabId) {
        const isSameHost = getHost(event.url) === getHost(findTab(browser, tabId)?.url ?? '');
        return isSameHost ? state : { ...state, playbackTabId: null, playbackExpiresAt: null };
    }
    const isPlaybackReport = event.type === 'message' && event.message.type === 'playback';
    return isPlaybackReport && findTab(state, tabId)?.isAudible ? { ...state, playbackTabId: tabId } : state;
}
