import { getAddressSuggestions } from '../../src/utils/addressSuggestions';
import { createDomains } from '../../test/factories';

const SOURCES = {
    otherTabs: [{ id: 'tab-1', url: 'https://docs.example/', title: 'Feed reader manual' }],
    bookmarks: [{ url: 'https://www.recipes.example/', title: 'Weeknight pasta' }],
    visitedPages: [{ url: 'https://feed.social.example/', title: 'Latest posts' }],
    isDistractingUrl: () => false,
};

function listSuggestedUrls(input, sources = {}) {
    return getAddressSuggestions(input, { ...SOURCES, ...sources }).map(({ url }) => url);
}

describe('getAddressSuggestions', () => {
    it('offers open tabs, bookmarks and visited pages before typing', () => {
        expect(getAddressSuggestions('', SOURCES)).toMatchObject([
            { source: 'tab', tabId: 'tab-1' },
            { source: 'bookmark' },
            { source: 'visited' },
        ]);
    });

    it.each(['', '  '])('withholds distracting sites of every source for the input %j', input => {
        expect(listSuggestedUrls(input, { isDistractingUrl: () => true })).toEqual([]);
    });

    it('withholds only the distracting URLs', () => {
        const isDistractingUrl = url => url !== 'https://docs.example/';

        expect(listSuggestedUrls('', { isDistractingUrl })).toEqual(['https://docs.example/']);
    });

    it('offers a distracting site once it is typed', () => {
        expect(listSuggestedUrls('soc', { isDistractingUrl: () => true })).toEqual(['https://feed.social.example/']);
    });

    it.each(['RECIPES', 'pasta week', 'https://www.recipes.example/'])('matches %j by address or title', input => {
        expect(listSuggestedUrls(input)).toEqual(['https://www.recipes.example/']);
    });

    it.each([
        ['alpine', 'Älpine trip'],
        ['älpine', 'Alpine trip'],
        ["don't", 'Don’t miss'],
    ])('matches %j with the title %j', (input, title) => {
        const bookmarks = [{ url: 'https://travel.example/', title }];

        expect(listSuggestedUrls(input, { bookmarks })).toEqual(['https://travel.example/']);
    });

    it.each(['pasta manual', '.*', '('])('offers nothing for %j', input => {
        expect(listSuggestedUrls(input)).toEqual([]);
    });

    it('ranks an address prefix above a title match', () => {
        expect(listSuggestedUrls('feed')).toEqual(['https://feed.social.example/', 'https://docs.example/']);
    });

    it('offers a URL from two sources once', () => {
        expect(listSuggestedUrls('recipes', { visitedPages: SOURCES.bookmarks })).toHaveLength(1);
    });

    it('omits a blank tab', () => {
        expect(listSuggestedUrls('', { otherTabs: [{ id: 'tab-1', url: '', title: '' }] })).not.toContain('');
    });

    it('offers at most eight pages', () => {
        const visitedPages = createDomains(20).map(domain => ({ url: `https://${domain}/`, title: '' }));

        expect(listSuggestedUrls('site', { visitedPages })).toHaveLength(8);
    });
});
