import type { Ref } from 'react';
import type { PageCommand, PageConfig, PageMessage } from './pageScript';
import type { ArticleMessage } from './reader';

export interface PageError {
    kind: 'offline' | 'dns' | 'connection' | 'timeout' | 'certificate' | 'crash' | 'unknown';
    /** The engine's own code, shown on the error page. */
    code: string;
}

/** Main-frame events, identical on every platform. A `url` is http(s), except where noted. */
export type PageEvent =
    /** A navigation is pending. Absent for loads that the engine does not announce. */
    | { type: 'loadStart'; url: string }
    | { type: 'progress'; progress: number }
    /** `url` is the page on display, or about:blank. Also sent for same-document changes and when a field changes. */
    | { type: 'commit'; url: string; title: string; canGoBack: boolean; canGoForward: boolean }
    /** Nothing is loading: the navigation finished, was stopped or was refused. */
    | { type: 'loadEnd' }
    /** `isPageReplaced` means that the engine's error document is now the current history entry. */
    | { type: 'error'; url: string; error: PageError; isPageReplaced: boolean }
    | { type: 'message'; message: PageMessage }
    /** At most one for each `requestArticle`. */
    | ArticleMessage
    /** A link of any scheme that targets a new window, or a download or refused navigation of a popup. */
    | { type: 'openWindow'; url: string }
    /** A `window.open` sheet opened or closed. The page view draws it and handles system Back. Not sent at unmount. */
    | { type: 'popup'; isOpen: boolean }
    /** A file that the engine does not save by itself. */
    | { type: 'download'; url: string }
    | { type: 'crash' };

export interface PageRequest {
    /** A validated http(s) URL. */
    url: string;
    /** A new id loads `url`, also when it equals the previous request or the current page. */
    id: number;
}

export interface PageHandle {
    goBack(): void;
    goForward(): void;
    reloadPage(): void;
    stopLoading(): void;
    /** Takes effect even while the app is in the background. */
    sendCommand(command: PageCommand): void;
    /** Answered by an `article` event, unless the page is unresponsive. */
    requestArticle(): void;
    /** A new request, `goBack`, `goForward`, `reloadPage` and an unmount also close the popup. */
    closePopup(): void;
}

export interface PageViewProps {
    ref: Ref<PageHandle>;
    tabId: string;
    request: PageRequest;
    /** The config that each new document starts with. A loaded document is updated by `configure`. */
    initialConfig: PageConfig;
    /** A change reloads the page with the other user agent. */
    isDesktopSite: boolean;
    /**
     * The tab is on screen, uncovered and unrestricted. Only then can its page show a dialog or open a window.
     * Turning false closes the page's keyboard on Android, and leaves an open popup in its tab.
     */
    isInteractive: boolean;
    /** With background play on, Android keeps the page playing off screen. For the playing tab. */
    shouldKeepVisible: boolean;
    /** Called synchronously for main-frame navigations of any scheme, where the engine asks. */
    shouldAllowNavigation(url: string): boolean;
    /** True keeps a tapped link to `url` from opening its iOS app, at the cost of its referrer. */
    shouldPreventAppLink(url: string): boolean;
    /**
     * False closes the popup. Called for each http(s) URL that it requests or commits, and again when the tab's own
     * page commits. Its links to other apps go to `shouldAllowNavigation`.
     */
    shouldAllowPopupUrl(url: string): boolean;
    onEvent(event: PageEvent): void;
}
