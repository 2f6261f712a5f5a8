import { MAX_TITLE_LENGTH } from '../../constants/limits';
import { SECOND_MS } from '../../constants/time';
import { isTabOnScreen } from '../../tracking/activity';
import type { OpenTab } from '../../types/browser';
import type { Device } from '../../types/device';
import type { PageEvent } from '../../types/page';
import type { PageMessage } from '../../types/pageScript';
import { getDisplayUrl } from '../../utils/tabs';
import { getHost, getIntentFallbackUrl, getScheme } from '../../utils/url';
import type { Tracker } from '../tracker';
import type { ExternalLinks } from './externalLinks';
import { getUnmountChanges, getUrlsIncludingCurrent } from './openTab';
import { NO_ATTEMPT, type PageLoader } from './pageLoader';
import type { Playback } from './playback';
import type { Tabs } from './tabs';
import type { VisitedPages } from './visitedPages';

const REPEATED_CRASH_INTERVAL_MS = 30 * SECOND_MS;
// None of these leaves the web view, and their time counts toward the page that opened them.
const IN_PAGE_SCHEMES = ['about', 'data', 'blob'];
const NEW_DOCUMENT = { isAudible: false, isFullscreen: false, findResult: null } satisfies Partial<OpenTab>;

type EventOfType<Type> = Extract<PageEvent, { type: Type }>;

interface Dependencies {
    device: Device;
    tabs: Tabs;
    tracker: Tracker;
    pageLoader: PageLoader;
    externalLinks: ExternalLinks;
    visitedPages: VisitedPages;
    playback: Playback;
}

/** The callbacks of each tab's page view. */
export function createPageEvents(dependencies: Dependencies) {
    const { device, tabs, tracker, pageLoader, externalLinks, visitedPages, playback } = dependencies;
    const isOnScreen = (tab: OpenTab) => isTabOnScreen(tab, tabs.store.getState());

    function handleAppLink(tab: OpenTab, url: string) {
        const fallbackUrl = getIntentFallbackUrl(url);
        if (fallbackUrl && fallbackUrl !== tab.url) {
            pageLoader.loadUrl(tab.id, fallbackUrl);
        } else {
            externalLinks.requestAppLink(url);
        }
    }

    function shouldAllowNavigation(tabId: string, url: string): boolean {
        const tab = tabs.findTab(tabId);
        if (tab && getHost(url)) {
            return pageLoader.shouldAllowPageLoad(tab, url);
        }
        if (IN_PAGE_SCHEMES.includes(getScheme(url))) {
            return true;
        }
        if (tab && isOnScreen(tab)) {
            handleAppLink(tab, url);
        }
        return false;
    }

    function handleOpenWindow(tab: OpenTab, url: string) {
        if (getHost(url)) {
            pageLoader.loadUrlInNewTab(url, true);
        } else if (getScheme(url) && !IN_PAGE_SCHEMES.includes(getScheme(url))) {
            handleAppLink(tab, url);
        }
    }

    /** A new document may have started with an older config, since Android holds props while paused. */
    function sendConfig(tabId: string) {
        const config = tabs.findTab(tabId)?.pageConfig;
        if (config) {
            tabs.sendCommand(tabId, { type: 'configure', config });
        }
    }

    function handleCommit(tab: OpenTab, { url, canGoBack, canGoForward, ...event }: EventOfType<'commit'>) {
        const isNewHost = getHost(url) !== getHost(tab.url);
        const title = event.title.slice(0, MAX_TITLE_LENGTH) || (url === tab.url ? tab.title : '');
        tabs.updateTab(tab.id, {
            // A history change by the page under Blocked or an error page must not dismiss that screen.
            ...((isNewHost || !tab.isCommitted) && NO_ATTEMPT),
            ...(isNewHost && { ...NEW_DOCUMENT, previousUrls: getUrlsIncludingCurrent(tab) }),
            url,
            title,
            canGoBack,
            canGoForward,
            isCommitted: true,
            pendingUrl: null,
        });
        sendConfig(tab.id);
        visitedPages.recordVisit({ url, title });
    }

    function handleError(tab: OpenTab, { url, error, isPageReplaced }: EventOfType<'error'>) {
        // Android can report a failed DNS lookup when the phone is offline.
        const kind = error.kind === 'dns' && !device.network.isOnline() ? 'offline' : error.kind;
        const canGoBack = tab.canGoBack || (tab.isCommitted && url !== tab.url);
        tabs.updateTab(tab.id, {
            ...(isPageReplaced && { ...NEW_DOCUMENT, isCommitted: false, canGoBack }),
            error: { ...error, kind },
            attemptedUrl: url,
            blockedDomain: null,
            pendingUrl: null,
            isLoading: false,
        });
    }

    /** The page reloads when it is next shown, unless it has just done so after another crash. */
    function handleCrash(tab: OpenTab) {
        const now = device.clock.getTime();
        const isRepeated = tab.lastCrashAt !== null && now - tab.lastCrashAt < REPEATED_CRASH_INTERVAL_MS;
        tabs.updateTab(tab.id, {
            ...getUnmountChanges(tab),
            ...(isRepeated && { error: { kind: 'crash', code: 'RENDERER_GONE' }, attemptedUrl: getDisplayUrl(tab) }),
            lastCrashAt: now,
        });
    }

    function handleTitle(tab: OpenTab, title: string) {
        if (tab.isCommitted) {
            tabs.updateTab(tab.id, { title });
            visitedPages.recordVisit({ url: tab.url, title });
        }
    }

    function handlePlayback(tabId: string, message: Extract<PageMessage, { type: 'playback' }>) {
        tracker.recordPlaybackReport(tabId, message.playedMs);
        // A report can be older than a suspension that the page has yet to receive.
        const isAudible = message.isAudible && !tabs.findTab(tabId)?.pageConfig.isMediaSuspended;
        tabs.updateTab(tabId, { isAudible });
        if (isAudible) {
            tabs.store.setState({ playbackTabId: tabId });
        }
    }

    function handleMessage(tab: OpenTab, message: PageMessage) {
        switch (message.type) {
            case 'documentStart':
                sendConfig(tab.id);
                playback.syncPlaybackTimeout();
                return tabs.updateTab(tab.id, NEW_DOCUMENT);
            case 'title':
                return handleTitle(tab, message.title);
            case 'playback':
                return handlePlayback(tab.id, message);
            case 'fullscreen':
                return tabs.updateTab(tab.id, { isFullscreen: message.isFullscreen });
            case 'findResult':
                return tabs.updateTab(tab.id, { findResult: message });
        }
    }

    function handleEvent(tabId: string, event: PageEvent): void {
        const tab = tabs.findTab(tabId);
        // Android delays an unmount while paused, so a discarded view can still send events.
        if (!tab?.request) {
            return;
        }
        switch (event.type) {
            case 'loadStart':
                return tabs.updateTab(tabId, { pendingUrl: event.url, isLoading: true, progress: 0 });
            case 'progress':
                return tabs.updateTab(tabId, { progress: event.progress, isLoading: event.progress < 1 && !tab.error });
            case 'commit':
                return handleCommit(tab, event);
            case 'loadEnd':
                return tabs.updateTab(tabId, { pendingUrl: null, isLoading: false });
            case 'error':
                return handleError(tab, event);
            case 'message':
                return handleMessage(tab, event.message);
            case 'openWindow':
                return isOnScreen(tab) ? handleOpenWindow(tab, event.url) : undefined;
            case 'download':
                return isOnScreen(tab) ? externalLinks.requestDownload(event.url) : undefined;
            case 'crash':
                return handleCrash(tab);
        }
    }

    return { shouldAllowNavigation, handleEvent };
}
