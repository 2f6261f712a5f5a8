import type { Bookmark, Tab, VisitedPage } from '../types/browser';
import { isUrlInDomains } from './domain';
import { abbreviateUrl, trimInput } from './url';

const MAX_SUGGESTION_COUNT = 8;
// Bounds the URLs that are parsed to withhold distracting sites.
const MAX_UNPROMPTED_CANDIDATE_COUNT = 50;

export type AddressSuggestion = { url: string; title: string } & (
    { source: 'tab'; tabId: string } | { source: 'bookmark' | 'visited' }
);

interface SuggestionSources {
    otherTabs: Tab[];
    bookmarks: Bookmark[];
    visitedPages: VisitedPage[];
    distractingDomains: ReadonlySet<string>;
}

/** The candidates that contain every word of `query`, those whose address starts with it first. */
function findMatches(candidates: AddressSuggestion[], query: string): AddressSuggestion[] {
    const words = query.split(/\s+/);
    const prefixMatches: AddressSuggestion[] = [];
    const otherMatches: AddressSuggestion[] = [];
    for (const candidate of candidates) {
        const text = `${abbreviateUrl(candidate.url)} ${candidate.title}`.toLowerCase();
        if (words.every(word => text.includes(word))) {
            (text.startsWith(query) ? prefixMatches : otherMatches).push(candidate);
        }
    }
    return [...prefixMatches, ...otherMatches];
}

/** Distracting sites are suggested only once something has been typed. */
export function getAddressSuggestions(input: string, sources: SuggestionSources): AddressSuggestion[] {
    const query = abbreviateUrl(trimInput(input).toLowerCase());
    const candidates: AddressSuggestion[] = [
        ...sources.otherTabs.map(({ id, url, title }) => ({ source: 'tab' as const, tabId: id, url, title })),
        ...sources.bookmarks.map(({ url, title }) => ({ source: 'bookmark' as const, url, title })),
        ...sources.visitedPages.map(({ url, title }) => ({ source: 'visited' as const, url, title })),
    ];
    const matches = query ? findMatches(candidates, query) : candidates.slice(0, MAX_UNPROMPTED_CANDIDATE_COUNT);
    const suggestions: AddressSuggestion[] = [];
    for (const candidate of matches) {
        const isExcluded = !candidate.url || (!query && isUrlInDomains(candidate.url, sources.distractingDomains));
        if (!isExcluded && !suggestions.some(({ url }) => url === candidate.url)) {
            suggestions.push(candidate);
        }
        if (suggestions.length === MAX_SUGGESTION_COUNT) {
            break;
        }
    }
    return suggestions;
}
