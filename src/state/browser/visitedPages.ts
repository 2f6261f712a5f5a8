import { MAX_LIST_LENGTH } from '../../constants/limits';
import { MINUTE_MS } from '../../constants/time';
import { visitedPagesEntry } from '../../storage/browserEntries';
import type { Storage } from '../../storage/createStorage';
import type { StateChange } from '../../tracking/runtimeState';
import type { VisitedPage } from '../../types/browser';
import { removeDuplicateUrls } from '../../utils/lists';
import { findTab } from '../../utils/tabs';
import { removeFragment } from '../../utils/url';
import { createPersistedStore } from '../persistedStore';

// The list is large and only feeds suggestions, so it is mostly saved when the app goes to the background.
const WRITE_DELAY_MS = 20 * MINUTE_MS;
// Keeps a full list well under the 2 MB that Android can read from one row.
const MAX_URL_LENGTH = 1024;

export type VisitedPages = ReturnType<typeof createVisitedPages>;

function addVisits(earlierPages: VisitedPage[], laterPages: VisitedPage[]): VisitedPage[] {
    return removeDuplicateUrls([...laterPages, ...earlierPages]).slice(0, MAX_LIST_LENGTH);
}

function findVisitedPage({ event, state }: StateChange): VisitedPage | null {
    if (event.type !== 'pageEvent') {
        return null;
    }
    const { type } = event.event.type === 'message' ? event.event.message : event.event;
    const tab = findTab(state.browser, event.tabId);
    return tab?.isCommitted && (type === 'commit' || type === 'title') ? { url: tab.url, title: tab.title } : null;
}

/** The most recently visited pages, newest first. */
export function createVisitedPages(storage: Storage) {
    const store = createPersistedStore(storage, visitedPagesEntry, {
        writeDelayMs: WRITE_DELAY_MS,
        mergeUnsaved: addVisits,
    });

    function recordVisit(change: StateChange) {
        const page = findVisitedPage(change);
        if (page && page.url.length <= MAX_URL_LENGTH) {
            // Some pages change their fragment on every scroll, which would fill the list.
            const pages = store.getValue();
            const isSameDocument = removeFragment(pages[0]?.url ?? '') === removeFragment(page.url);
            store.setValue(addVisits(isSameDocument ? pages.slice(1) : pages, [page]));
        }
    }

    return { store, recordVisit };
}
