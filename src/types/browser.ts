import type { LifecycleState } from './device';
import type { PageError, PageRequest } from './page';
import type { PageConfig } from './pageScript';
import type { BlockReason } from './rules';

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
    /** A navigation that was refused or has failed. */
    attemptedUrl: string | null;
    /** The last committed URL of each earlier host, oldest first. */
    previousUrls: string[];
    /** Whether the page view displays `url`. */
    isCommitted: boolean;
    isLoading: boolean;
    progress: number;
    error: PageError | null;
    canGoBack: boolean;
    canGoForward: boolean;
    /** The pattern key of the block that covered this tab with Blocked, until the user continues or leaves. */
    blockedPattern: string | null;
    isAudible: boolean;
    isFullscreen: boolean;
    isDesktopSite: boolean;
    findResult: { matchCount: number; matchIndex: number } | null;
    lastCrashAt: number | null;
    /** Opened by a link in another tab, so going back from its first page closes it. */
    hasOpener: boolean;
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
}
