// Back and Forward. The page view's own list is always one contiguous part of the tab's history, so that a swipe or
// `history.back()` leads where Back does. An earlier entry outside that part therefore loads in a new view.
import type { OpenTab } from '../../types/browser';
import type { HistoryOffset } from '../../types/tabHistory';
import { getHost } from '../../utils/url';
import { findBlock } from '../accessPolicy';
import { findUrlRestriction } from '../restrictions';
import type { RuntimeState } from '../runtimeState';
import { findShortsRedirect } from './shortsRedirect';
import {
    clearAttemptedNavigation,
    getPendingIndex,
    hasCurrentEntry,
    refuseNavigation,
    remountAtEntry,
    requestUrl,
    returnToCommittedPage,
} from './tab';

function setTargetIndex(tab: OpenTab, targetIndex: number): OpenTab {
    return { ...tab, history: { ...tab.history, targetIndex } };
}

/** Whether the page view's own `goBack` or `goForward` leads to the right entry, and may load it. */
export function canViewTraverse(tab: OpenTab, offset: HistoryOffset, state: RuntimeState): boolean {
    const { entries, index } = tab.history;
    const targetIndex = getPendingIndex(tab) + offset;
    const target = entries[targetIndex];
    const hasEngineEntry = tab.isCommitted && (offset < 0 ? tab.canGoBack : tab.canGoForward);
    if (!entries[index]?.isInView || (tab.error && tab.isCommitted)) {
        return false;
    }
    if (!target) {
        // The engine also has entries for iframes and for a `pushState` that keeps the URL.
        return hasEngineEntry && targetIndex === index + offset;
    }
    // The engine's error document reports neither `canGoBack` nor `canGoForward`.
    const isReachable = target.isInView && (hasEngineEntry || !tab.isCommitted);
    return isReachable && !findUrlRestriction(target.url, state) && !findShortsRedirect(tab, target.url, state);
}

export function isOnFirstPage(tab: OpenTab, state: RuntimeState): boolean {
    return !hasCurrentEntry(tab) || (getPendingIndex(tab) <= 0 && !canViewTraverse(tab, -1, state));
}

/** Blocked has no Forward button, so blocked entries are skipped if an available one follows them. */
function loadLaterEntry(tab: OpenTab, nextIndex: number, state: RuntimeState): OpenTab {
    const { entries, index } = tab.history;
    const availableIndex = entries.findIndex(
        ({ url }, entryIndex) => entryIndex >= nextIndex && !findBlock(url, state),
    );
    const targetIndex = Math.max(nextIndex, availableIndex);
    const url = entries[targetIndex]?.url ?? '';
    if (targetIndex !== index + 1 || !getHost(url)) {
        return remountAtEntry(tab, targetIndex);
    }
    const startNavigation = findUrlRestriction(url, state) ? refuseNavigation : requestUrl;
    return startNavigation(setTargetIndex(tab, targetIndex), url);
}

/** If `canViewTraverse`, the caller must also tell the page view to traverse. */
export function traverseHistory(tab: OpenTab, offset: HistoryOffset, state: RuntimeState): OpenTab {
    const targetIndex = getPendingIndex(tab) + offset;
    const target = tab.history.entries[targetIndex];
    if (canViewTraverse(tab, offset, state)) {
        const url = target?.url ?? tab.url;
        const pendingUrl = getHost(url) ? url : null;
        return { ...setTargetIndex(clearAttemptedNavigation(tab), targetIndex), pendingUrl, isAppInitiated: true };
    }
    if (!target) {
        return tab;
    }
    if (tab.error && tab.isCommitted && target.url === tab.url) {
        return returnToCommittedPage(tab);
    }
    return offset < 0 ? remountAtEntry(tab, targetIndex) : loadLaterEntry(tab, targetIndex, state);
}
