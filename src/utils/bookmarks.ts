import type { Bookmark } from '../types/browser';
import { removeFragment } from './url';

/** The bookmark of `url`, or else of the same page with any other fragment. */
export function findBookmark(bookmarks: Bookmark[], url: string): Bookmark | undefined {
    const pageUrl = removeFragment(url);
    const matches = bookmarks.filter(bookmark => removeFragment(bookmark.url) === pageUrl);
    return matches.find(bookmark => bookmark.url === url) ?? matches[0];
}
