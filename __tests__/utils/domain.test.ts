import { getMobileParentDomain, isHostInDomain, listCoveringDomains } from '../../src/utils/domain';

describe('domain matching', () => {
    it.each([
        ['example.com', true],
        ['a.b.example.com', true],
        ['notexample.com', false],
        ['example.com.au', false],
    ])('whether example.com covers %s is %s', (host, isExpected) => {
        expect(isHostInDomain(host, 'example.com')).toBe(isExpected);
    });

    it.each([
        ['live.news.example.com', ['live.news.example.com', 'news.example.com', 'example.com']],
        ['tfl.gov.uk', ['tfl.gov.uk']],
        ['gov.uk', ['gov.uk']],
        ['someone.github.io', ['someone.github.io', 'github.io']],
        ['192.168.1.1', ['192.168.1.1']],
    ])('%s is covered by %j', (host, expectedDomains) => {
        expect(listCoveringDomains(host)).toEqual(expectedDomains);
    });
});

describe('getMobileParentDomain', () => {
    it.each([
        ['m.youtube.com', 'youtube.com'],
        ['mobile.twitter.com', 'twitter.com'],
        ['en.m.wikipedia.org', 'wikipedia.org'],
        ['music.youtube.com', null],
        ['m.me', null],
    ])('for %s is %s', (domain, expectedParent) => {
        expect(getMobileParentDomain(domain)).toBe(expectedParent);
    });
});
