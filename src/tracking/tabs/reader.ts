// The transitions of a tab's reader view.
import { SECOND_MS } from '../../constants/time';
import type { OpenTab } from '../../types/browser';
import type { Article } from '../../types/reader';
import { hasStablePage } from '../../utils/tabs';
import { removeFragment } from '../../utils/url';

const ARTICLE_TIMEOUT_MS = 10 * SECOND_MS;

/** The caller must also ask the page view for the article. */
export function openReader(tab: OpenTab, time: number): OpenTab {
    return { ...tab, reader: { url: removeFragment(tab.url), status: 'loading', requestedAt: time } };
}

/** An answer after the timeout is still shown. */
export function applyArticle(tab: OpenTab, article: Article | null): OpenTab {
    if (!tab.reader) {
        return tab;
    }
    const { url } = tab.reader;
    return { ...tab, reader: article ? { url, status: 'ready', article } : { url, status: 'noArticle' } };
}

/** Closes the reader view of a tab that navigates, and times out the wait for an article. */
export function updateReader(tab: OpenTab, time: number): OpenTab {
    const { reader } = tab;
    if (!reader) {
        return tab;
    }
    if (!hasStablePage(tab) || removeFragment(tab.url) !== reader.url) {
        return { ...tab, reader: null };
    }
    const isTimedOut = reader.status === 'loading' && time - reader.requestedAt >= ARTICLE_TIMEOUT_MS;
    return isTimedOut ? { ...tab, reader: { url: reader.url, status: 'timedOut' } } : tab;
}
