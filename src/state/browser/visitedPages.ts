import { MAX_LIST_LENGTH } from '../../constants/limits';
import { HOUR_MS } from '../../constants/time';
import { MAX_HISTORY_URL_LENGTH, visitedPagesEntry } from '../../storage/browserEntries';
import type { Storage } from '../../storage/createStorage';
import { getMalformedCopyKey } from '../../storage/keys';
import type { StateChange } from '../../tracking/runtimeState';
import { MAX_HISTORY_LENGTH } from '../../tracking/tabs/historyList';
import type { OpenTab, VisitedPage } from '../../types/browser';
import { insertItem, removeDuplicateUrls, replaceItem } from '../../utils/lists';
import { findTab } from '../../utils/tabs';
import { getHost, removeFragment } from '../../utils/url';
import { createPersistedStore } from '../persistedStore';
import type { SnackbarService } from '../snackbar';

// The list is large, so visits are saved when the app goes to the background, unless it stays open this long.
const WRITE_DELAY_MS = 2 * HOUR_MS;
const VISIT_EVENT_TYPES = ['commit', 'title', 'documentStart', 'historyChange'];

export type VisitedPages = ReturnType<typeof createVisitedPages>;

function addVisits(earlierPages: VisitedPage[], laterPages: VisitedPage[]): VisitedPage[] {
    return removeDuplicateUrls([...laterPages, ...earlierPages]).slice(0, MAX_LIST_LENGTH);
}

function removeUrl(pages: VisitedPage[], url: string): VisitedPage[] {
    return pages.filter(page => page.url !== url);
}

function updateTitle(pages: VisitedPage[], url: string, title: string): VisitedPage[] {
    const index = pages.findIndex(page => page.url === url);
    return pages[index] ? replaceItem(pages, index, { ...pages[index], title }) : pages;
}

/** The URLs on the host of `tab` that the page has replaced in its history since `previousTab`. */
function listReplacedUrls({ history, isCommitted }: OpenTab, tab: OpenTab): string[] {
    if (!isCommitted || history === tab.history || history.targetIndex !== null) {
        return [];
    }
    const remainingUrls = new Set(tab.history.entries.map(({ url }) => url));
    // A full history loses its oldest entry to a push.
    const startIndex = history.entries.length === MAX_HISTORY_LENGTH ? 1 : 0;
    return history.entries
        .slice(startIndex, history.index + 1)
        .map(({ url }) => url)
        .filter(url => !remainingUrls.has(url) && getHost(url) === getHost(tab.url));
}

/** The most recently visited pages, newest first. */
export function createVisitedPages(storage: Storage, snackbar: SnackbarService) {
    const store = createPersistedStore(storage, visitedPagesEntry, {
        writeDelayMs: WRITE_DELAY_MS,
        mergeUnsaved: addVisits,
    });

    function recordVisit({ event, previous, state }: StateChange) {
        if (event.type !== 'pageEvent') {
            return;
        }
        const { type } = event.event.type === 'message' ? event.event.message : event.event;
        const tab = findTab(state.browser, event.tabId);
        const previousTab = findTab(previous.browser, event.tabId);
        if (!VISIT_EVENT_TYPES.includes(type) || !tab?.isCommitted || !previousTab) {
            return;
        }
        const { url, title } = tab;
        if (url.length > MAX_HISTORY_URL_LENGTH || !state.rules.matchUrl(url)) {
            return;
        }
        const replacedUrls = listReplacedUrls(previousTab, tab);
        const pages = replacedUrls.reduce(removeUrl, store.getValue());
        if (type === 'commit') {
            // Some pages change their fragment on every scroll, which would fill the list.
            const isSameDocument = removeFragment(pages[0]?.url ?? '') === removeFragment(url);
            store.setValue(addVisits(isSameDocument ? pages.slice(1) : pages, [{ url, title, visitedAt: state.time }]));
        } else {
            // A message is no visit, so an open page that changes its title does not undo its removal.
            store.setValue(updateTitle(pages, url, title));
        }
    }

    function removePage(url: string) {
        const pages = store.getValue();
        const index = pages.findIndex(page => page.url === url);
        const removedPage = pages[index];
        if (removedPage) {
            store.saveValue(pages.filter(page => page !== removedPage));
            snackbar.showMessage('Page removed', () => restorePage(removedPage, pages.slice(index + 1)));
        }
    }

    /** Inserts `page` before `olderPages`, since visits after its removal have shifted its index. */
    function restorePage(page: VisitedPage, olderPages: VisitedPage[]) {
        const pages = store.getValue();
        const olderPageSet = new Set(olderPages);
        const index = pages.findIndex(otherPage => olderPageSet.has(otherPage));
        store.saveValue(addVisits([], insertItem(pages, index === -1 ? pages.length : index, page)));
    }

    function clearPages() {
        store.saveValue([]);
        snackbar.showMessage('Visited pages cleared');
        storage.deleteKeys(key => key === getMalformedCopyKey(visitedPagesEntry.key)).catch(snackbar.showSaveFailure);
    }

    return { store, recordVisit, removePage, clearPages };
}
