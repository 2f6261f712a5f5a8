import type { SearchEngine } from '../types/settings';

export const SEARCH_ENGINES: Record<SearchEngine, { name: string; domain: string; queryUrl: string }> = {
    default: { name: 'DuckDuckGo', domain: 'duckduckgo.com', queryUrl: 'https://duckduckgo.com/?q=' },
    alt1: { name: 'Google', domain: 'google.com', queryUrl: 'https://www.google.com/search?q=' },
    alt2: { name: 'Bing', domain: 'bing.com', queryUrl: 'https://www.bing.com/search?q=' },
};
