import { MAX_LIST_LENGTH } from '../constants/limits';
import type { Bookmark, Tab, VisitedPage } from '../types/browser';
import { foldText } from './foldText';
import { memoizeByKey } from './memoize';
import { abbreviateUrl, trimInput } from './url';

const MAX_SUGGESTION_COUNT = 8;
// Bounds the URLs that are parsed to withhold distracting sites.
const MAX_UNPROMPTED_CANDIDATE_COUNT = 50;
// Holds every bookmark, visited page and tab, so that each is folded once.
const FOLD_CACHE_SIZE = 3 * MAX_LIST_LENGTH;

const foldTitle = memoizeByKey(foldText, FOLD_CACHE_SIZE);
const foldUrl = memoizeByKey(url => foldText(abbreviateUrl(url)), FOLD_CACHE_SIZE);

export type AddressSuggestion = { url: string; title: string } & (
    { source: 'tab'; tabId: string } | { source: 'bookmark' | 'visited' }
);

interface SuggestionSources {
    otherTabs: Tab[];
    bookmarks: Bookmark[];
    visitedPages: VisitedPage[];
    isDistractingUrl(url: string): boolean;
}

/** The candidates whose address starts with `query`, then all that contain its every word. Folds titles on demand. */
function* findMatches(candidates: AddressSuggestion[], query: string): Iterable<AddressSuggestion> {
    yield* candidates.filter(({ url }) => foldUrl(url).startsWith(query));
    const words = query.split(/\s+/);
    for (const candidate of candidates) {
        const text = `${foldUrl(candidate.url)} ${foldTitle(candidate.title)}`;
        if (words.every(word => text.includes(word))) {
            yield candidate;
        }
    }
}

/** Distracting sites are suggested only once something has been typed. */
export function getAddressSuggestions(input: string, sources: SuggestionSources): AddressSuggestion[] {
    const query = abbreviateUrl(foldText(trimInput(input)));
    const candidates: AddressSuggestion[] = [
        ...sources.otherTabs.map(({ id, url, title }) => ({ source: 'tab' as const, tabId: id, url, title })),
        ...sources.bookmarks.map(({ url, title }) => ({ source: 'bookmark' as const, url, title })),
        ...sources.visitedPages.map(({ url, title }) => ({ source: 'visited' as const, url, title })),
    ];
    const matches = query ? findMatches(candidates, query) : candidates.slice(0, MAX_UNPROMPTED_CANDIDATE_COUNT);
    const suggestions: AddressSuggestion[] = [];
    for (const candidate of matches) {
        const isExcluded = !candidate.url || (!query && sources.isDistractingUrl(candidate.url));
        if (!isExcluded && !suggestions.some(({ url }) => url === candidate.url)) {
            suggestions.push(candidate);
        }
        if (suggestions.length === MAX_SUGGESTION_COUNT) {
            break;
        }
    }
    return suggestions;
}
