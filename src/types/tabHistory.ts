import type { HistoryChangeKind } from './pageScript';

export interface HistoryEntry {
    url: string;
    /** Whether the back/forward list of the mounted page view has this entry too. */
    isInView: boolean;
}

/** Consecutive entries of the engine that have the same URL are one entry here. */
export interface HistoryList {
    /** Oldest first. */
    entries: HistoryEntry[];
    /** The current entry. On the start page it is the entry before the one that Forward opens, or -1. */
    index: number;
}

/** The page script's account of a navigation. It is untrusted, so `url` only identifies a commit. */
export interface NavigationReport {
    kind: HistoryChangeKind;
    url: string;
}

export interface CommittedNavigation extends NavigationReport {
    canGoBack: boolean;
    canGoForward: boolean;
}

export interface TabHistory extends HistoryList {
    /** The entry that the app's latest navigation loads, or null if that adds an entry. */
    targetIndex: number | null;
    /** Reports whose commits have not arrived, oldest first. */
    earlyReports: NavigationReport[];
    /** Commits whose reports have not arrived, oldest first. Their `kind` is inferred. */
    unreportedCommits: { navigation: CommittedNavigation; previousList: HistoryList }[];
}

export interface StoredTabHistory {
    tabId: string;
    urls: string[];
    index: number;
}

/** -1 is Back and 1 is Forward. */
export type HistoryOffset = -1 | 1;
