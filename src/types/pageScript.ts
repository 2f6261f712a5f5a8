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
