import type { Ref } from 'react';

/** The state that the page script maintains in every frame of a tab. */
export interface PageConfig {
    isGrayscale: boolean;
    /** Pauses all media, ends fullscreen and rejects `play()`. Clearing it resumes nothing. */
    isMediaSuspended: boolean;
    /** Hides visibility changes from the page, so that it keeps playing. */
    isBackgroundPlayEnabled: boolean;
}

export type PageCommand =
    | { type: 'configure'; config: PageConfig }
    | { type: 'pauseMedia' }
    /** Plays the media that was audible at the last `pauseMedia`. */
    | { type: 'resumeMedia' }
    /**
     * Suspends media after `timeoutMs` of audible playback, which enforces a quota while the app's
     * JavaScript is frozen. Null cancels the timeout and its suspension. Answered by a `playback` message.
     */
    | { type: 'setPlaybackTimeout'; timeoutMs: number | null }
    | { type: 'exitFullscreen' }
    /** React Native's Keyboard.dismiss does not reach a text field inside a page. */
    | { type: 'dismissKeyboard' }
    /** Highlights `query` and scrolls to `matchIndex`, modulo the match count. An empty query clears it. */
    | { type: 'find'; query: string; matchIndex: number };

/** Sent by the page script for the tab as a whole. Untrusted: any frame can forge one. */
export type PageMessage =
    | { type: 'documentStart' }
    | { type: 'title'; title: string }
    /** Sent on each change and every 5 s while audible. `playedMs` is the audible time since the previous one. */
    | { type: 'playback'; isAudible: boolean; playedMs: number }
    | { type: 'fullscreen'; isFullscreen: boolean }
    | { type: 'findResult'; matchCount: number; matchIndex: number };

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
