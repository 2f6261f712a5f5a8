import { MAX_ADDRESS_LENGTH, MAX_LIST_LENGTH, MAX_TITLE_LENGTH } from '../../constants/limits';
import { bookmarksEntry } from '../../storage/browserEntries';
import type { Storage } from '../../storage/createStorage';
import type { Bookmark } from '../../types/browser';
import { findBookmark } from '../../utils/bookmarks';
import { insertItem } from '../../utils/lists';
import { getHost } from '../../utils/url';
import { createPersistedStore } from '../persistedStore';
import type { SnackbarService } from '../snackbar';

export function createBookmarks(storage: Storage, snackbar: SnackbarService) {
    const store = createPersistedStore(storage, bookmarksEntry);

    function findRefusalMessage(url: string): string | null {
        if (findBookmark(store.getValue(), url)) {
            return 'Already bookmarked';
        }
        if (!store.getState().isLoaded) {
            return 'Couldn’t read your bookmarks, so nothing was added';
        }
        if (store.getValue().length >= MAX_LIST_LENGTH) {
            return `You can have up to ${MAX_LIST_LENGTH} bookmarks`;
        }
        return url.length > MAX_ADDRESS_LENGTH ? 'This address is too long to bookmark' : null;
    }

    function addBookmark({ url, title }: Bookmark, index = store.getValue().length) {
        const refusalMessage = findRefusalMessage(url);
        if (!refusalMessage) {
            const bookmark = { url, title: title || getHost(url) || url };
            store.setValue(insertItem(store.getValue(), index, bookmark));
        }
        snackbar.showMessage(refusalMessage ?? 'Bookmark added');
    }

    function removeBookmark(url: string) {
        const removedBookmark = findBookmark(store.getValue(), url);
        if (removedBookmark) {
            const index = store.getValue().indexOf(removedBookmark);
            store.setValue(store.getValue().filter(bookmark => bookmark !== removedBookmark));
            snackbar.showMessage('Bookmark removed', () => addBookmark(removedBookmark, index));
        }
    }

    function renameBookmark(url: string, newTitle: string) {
        const title = newTitle.slice(0, MAX_TITLE_LENGTH);
        store.setValue(store.getValue().map(bookmark => (bookmark.url === url ? { url, title } : bookmark)));
    }

    return { store, addBookmark, removeBookmark, renameBookmark };
}
