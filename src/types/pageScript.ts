export interface HiddenElement {
    /** A selector that is unsupported or matches nothing has no effect. */
    selector: string;
    /** Text that is shown in place of each matching element. */
    notice: string | null;
}

/** The state that the page script maintains in every frame of a tab. */
export interface PageConfig {
    isGrayscale: boolean;
    /** Pauses all media, ends fullscreen and rejects `play()`. Clearing it resumes nothing. */
    isMediaSuspended: boolean;
    /** Hides visibility changes from the page, so that it keeps playing. */
    isBackgroundPlayEnabled: boolean;
    hiddenElements: HiddenElement[];
}

/** Enforces the limits while the app's JavaScript is frozen. Null cancels a timeout. */
export interface PlaybackTimeouts {
    /** The audible time after which media is suspended. */
    timeoutMs: number | null;
    /** The epoch time at which media is suspended. */
    blockStartsAt: number | null;
    /** The audible time after which media is paused. It then restarts at MAX_BACKGROUND_MS. */
    pauseTimeoutMs: number | null;
}

export type PageCommand =
    | { type: 'configure'; config: PageConfig }
    | { type: 'pauseMedia' }
    /** Plays the media that was last audible, whoever paused it. */
    | { type: 'resumeMedia' }
    /** Replaces the previous timeouts and ends their suspension. Answered by a `playback` message. */
    | ({ type: 'setPlaybackTimeout' } & PlaybackTimeouts)
    | { type: 'exitFullscreen' }
    /** React Native's Keyboard.dismiss does not reach a text field inside a page. */
    | { type: 'dismissKeyboard' }
    /** Highlights `query` and scrolls to `matchIndex`, modulo the match count. An empty query clears it. */
    | { type: 'find'; query: string; matchIndex: number }
    /** Ends the momentum of a swipe at the current scroll position. */
    | { type: 'stopScrolling' }
    /** Answered by an `icon` message, unless the page has no readable icon. */
    | { type: 'requestIcon' }
    /** Answered by one `tap` message, at the user's next tap. */
    | { type: 'reportNextTap' };

export interface FindResult {
    matchCount: number;
    matchIndex: number;
    /** False while the search still runs. `matchCount` is then partial or outdated. */
    isFinal: boolean;
}

export type ScrollDirection = 'down' | 'up';
export type HistoryChangeKind = 'push' | 'replace' | 'traverse';
export type NavigationKind = HistoryChangeKind | 'reload';

/** Sent by the page script for the tab as a whole. Untrusted: any frame can forge one. */
export type PageMessage =
    /** `navigationKind` is null if the engine does not expose it. */
    | { type: 'documentStart'; navigationKind: NavigationKind | null }
    /** A same-document navigation of the top frame. */
    | { type: 'historyChange'; kind: HistoryChangeKind; url: string }
    | { type: 'title'; title: string }
    /** Sent on each change and every 5 s while audible. `playedMs` is the audible time since the previous one. */
    | { type: 'playback'; isAudible: boolean; playedMs: number }
    | { type: 'fullscreen'; isFullscreen: boolean }
    /** Sent every 100 ms while a search runs, and at its end. A search that a newer one cancels sends no more. */
    | ({ type: 'findResult' } & FindResult)
    /**
     * `screenCount` is the user's downward scrolling since the previous message, in viewport heights, and
     * `videoScreenCount` is its part from swipes through full-height videos. `direction` is the latest deliberate one.
     */
    | { type: 'scroll'; screenCount: number; videoScreenCount: number; direction: ScrollDirection }
    /** Whether any frame holds text that the user typed. Sent on each change. */
    | { type: 'typedText'; hasTypedText: boolean }
    /** Whether a text field lies at the height of the timer's bottom corners. Sent on each change. */
    | { type: 'bottomTextField'; hasBottomTextField: boolean }
    | { type: 'tap' }
    /** `url` is an http(s) URL. */
    | { type: 'linkLongPress'; url: string; text: string }
    /** `dataUrl` is a base64 PNG. */
    | { type: 'icon'; dataUrl: string };
