import type { LifecycleState } from './device';
import type { PageError, PageRequest } from './page';
import type { FindResult, PageConfig } from './pageScript';
import type { ReaderState } from './reader';
import type { BlockReason } from './rules';
import type { TabHistory } from './tabHistory';

export interface Tab {
    id: string;
    /** The committed URL; empty on the start page. */
    url: string;
    title: string;
    createdAt: string;
    lastActiveAt: string;
}

export interface StoredTab extends Tab {
    isActive: boolean;
}

/** A stored tab plus the state that lasts only while the app runs. */
export interface OpenTab extends Tab {
    /** What the page view was last asked to load; null while it is unmounted. */
    request: PageRequest | null;
    /** Changes when the page view must be replaced by a new one. */
    viewKey: number;
    pageConfig: PageConfig;
    /** A navigation that has started and has not committed. */
    pendingUrl: string | null;
    /** Whether the app, and not the page, started the navigation to `pendingUrl`. Ignored while that is null. */
    isAppInitiated: boolean;
    /** A navigation that was refused or has failed. */
    attemptedUrl: string | null;
    history: TabHistory;
    /** Whether the page view displays `url`. */
    isCommitted: boolean;
    isLoading: boolean;
    progress: number;
    error: PageError | null;
    /** This and `canGoForward` describe the page view's own list, not `history`. */
    canGoBack: boolean;
    canGoForward: boolean;
    /** The pattern key of the block that covered this tab with Blocked, until the user continues or leaves. */
    blockedPattern: string | null;
    isAudible: boolean;
    /** Whether the current document has been audible. */
    hasPlayed: boolean;
    hasTypedText: boolean;
    hasBottomTextField: boolean;
    isPopupOpen: boolean;
    /** The user declined to leave the app, so this document may not ask again before the next tap. */
    isPromptSuppressed: boolean;
    /** An app link's web page has been loaded since the user's last action, so another could be a loop. */
    hasLoadedFallback: boolean;
    /** The Short that was opened as an ordinary video, until the tab leaves that video. */
    redirectedVideoId: string | null;
    isFullscreen: boolean;
    isDesktopSite: boolean;
    findResult: FindResult | null;
    /** Null unless the reader view covers the page. */
    reader: ReaderState | null;
    lastCrashAt: number | null;
    /** Where the link that opened this tab was, and so where Back leads from its first page. */
    opener: 'tab' | 'app' | null;
}

export interface BrowserState {
    /** Never empty. */
    tabs: OpenTab[];
    activeTabId: string;
    /** Since launch; part of each new tab's id. */
    createdTabCount: number;
    /** The tab that was audible most recently: the only one that may play off screen. */
    playbackTabId: string | null;
    /** The epoch time at which `playbackTabId` is cleared; null while its tab is audible. */
    playbackExpiresAt: number | null;
    /** Whether the Browser screen is on top of the navigation stack. */
    isBrowserFocused: boolean;
    /** Whether a form is open over the page, whose time is then not counted. */
    isFormOpen: boolean;
    isKeyboardOpen: boolean;
    lifecycleState: LifecycleState;
}

export interface Block {
    reason: BlockReason;
    /** The key of the pattern that is closed. */
    pattern: string;
    /** Null unless `reason` is 'quota'. */
    limitId: string | null;
}

/** What covers a tab's page because of `url`. `blockEnded` is Blocked once the page is available again. */
export type Restriction =
    | ({ kind: 'blocked'; url: string } & Block)
    | { kind: 'blockEnded' | 'interstitial' | 'scrollInterstitial'; url: string; pattern: string };

export interface Bookmark {
    url: string;
    title: string;
}

export interface VisitedPage {
    url: string;
    title: string;
    /** The epoch time of the latest visit. Format 1 did not record it. */
    visitedAt?: number;
}
