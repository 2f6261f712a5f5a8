import type { Ref } from 'react';
import type { PageCommand, PageConfig, PageMessage } from './pageScript';

export interface PageError {
    kind: 'offline' | 'dns' | 'connection' | 'timeout' | 'certificate' | 'crash' | 'unknown';
    /** The engine's own code, shown on the error page. */
    code: string;
}

/** Main-frame events, identical on every platform. Every `url` except `openWindow`'s is http(s). */
export type PageEvent =
    /** A navigation is pending. Absent for loads that the engine does not announce. */
    | { type: 'loadStart'; url: string }
    | { type: 'progress'; progress: number }
    /** `url` is the page on display. Also sent for same-document changes and repeated when a field changes. */
    | { type: 'commit'; url: string; title: string; canGoBack: boolean; canGoForward: boolean }
    /** Nothing is loading: the navigation finished, was stopped or was refused. */
    | { type: 'loadEnd' }
    /** `isPageReplaced` means that the engine's error document is now the current history entry. */
    | { type: 'error'; url: string; error: PageError; isPageReplaced: boolean }
    | { type: 'message'; message: PageMessage }
    | { type: 'openWindow'; url: string }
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
}

export interface PageViewProps {
    ref: Ref<PageHandle>;
    tabId: string;
    request: PageRequest;
    /** The config that each new document starts with. A loaded document is updated by `configure`. */
    initialConfig: PageConfig;
    /** A change reloads the page with the other user agent. */
    isDesktopSite: boolean;
    /** Called synchronously for main-frame navigations of any scheme, where the engine asks. */
    shouldAllowNavigation(url: string): boolean;
    onEvent(event: PageEvent): void;
}
