// The operations on a tab's list of pages.
import { least } from 'd3-array';
import type { CommittedNavigation, HistoryEntry, HistoryList, StoredTabHistory } from '../../types/tabHistory';

export const MAX_HISTORY_LENGTH = 50;

export function getCurrentEntry({ entries, index }: HistoryList): HistoryEntry | undefined {
    return entries[index];
}

/** The index of the entry with `url` that is nearest to the current one, preferring the earlier of two. */
export function findNearestIndex({ entries, index }: HistoryList, url: string, minIndex = 0): number | undefined {
    const indexes = [...entries.keys()].filter(
        entryIndex => entryIndex >= minIndex && entries[entryIndex]?.url === url,
    );
    return least(indexes, entryIndex => Math.abs(entryIndex - index));
}

/** Makes `entry` the current entry, at `index`. An `index` just outside the list extends it. */
export function setCurrentEntry({ entries }: HistoryList, index: number, entry: HistoryEntry): HistoryList {
    const earlierEntries = entries.slice(0, Math.max(index, 0)).slice(1 - MAX_HISTORY_LENGTH);
    return {
        entries: [...earlierEntries, entry, ...entries.slice(index + 1)].slice(0, MAX_HISTORY_LENGTH),
        index: earlierEntries.length,
    };
}

export function pushEntry({ entries, index }: HistoryList, entry: HistoryEntry): HistoryList {
    return setCurrentEntry({ entries: entries.slice(0, index + 1), index }, index + 1, entry);
}

export function applyNavigation(list: HistoryList, navigation: CommittedNavigation): HistoryList {
    const { kind, url, canGoBack, canGoForward } = navigation;
    const entry = { url, isInView: true };
    const traversedIndex = kind === 'traverse' ? findNearestIndex(list, url, canGoForward ? 0 : list.index) : undefined;
    if (traversedIndex !== undefined) {
        return setCurrentEntry(list, traversedIndex, entry);
    }
    // Without the Navigation API, the page script reports `location.replace` as a push.
    const isReplacement = getCurrentEntry(list)?.isInView && (kind === 'replace' || !canGoBack);
    return isReplacement ? setCurrentEntry(list, list.index, entry) : pushEntry(list, entry);
}

/** Marks the entries from `startIndex` on as missing from the page view's own list. */
export function detachEntries(entries: HistoryEntry[], startIndex: number): HistoryEntry[] {
    return entries.map((entry, index) => (index < startIndex ? entry : { ...entry, isInView: false }));
}

/** `currentUrl` is saved more often than `storedHistory`, so it can be missing from it. */
export function restoreHistoryList(currentUrl: string, storedHistory?: StoredTabHistory): HistoryList {
    const entries = (storedHistory?.urls ?? []).map(url => ({ url, isInView: false }));
    const list = { entries, index: Math.min(storedHistory?.index ?? -1, entries.length - 1) };
    if (currentUrl === '') {
        return list;
    }
    const index = findNearestIndex(list, currentUrl);
    return index === undefined ? pushEntry(list, { url: currentUrl, isInView: false }) : { entries, index };
}
