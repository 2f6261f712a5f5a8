import { findCoveringDomain, getMobileParentDomain, isHostInDomain, parseDomainInput } from '../../src/utils/domain';

describe('domain matching', () => {
    it.each([
        ['example.com', true],
        ['a.b.example.com', true],
        ['notexample.com', false],
        ['example.com.au', false],
    ])('whether example.com covers %s is %s', (host, isExpected) => {
        expect(isHostInDomain(host, 'example.com')).toBe(isExpected);
    });

    it('finds the most specific covering domain', () => {
        const domains = new Set(['example.com', 'news.example.com']);

        expect(findCoveringDomain('live.news.example.com', domains)).toBe('news.example.com');
    });
});

describe('parseDomainInput', () => {
    const LONGEST_DOMAIN = `${'abcdefghi.'.repeat(25)}com`;

    it.each([
        [' WWW.Reddit.com ', 'reddit.com'],
        ['news.example.com', 'news.example.com'],
        ['example.com.', 'example.com'],
        ['example.com:8080', 'example.com'],
        ['user@example.com', 'example.com'],
        ['*.example.com', 'example.com'],
        ['Bücher.example', 'xn--bcher-kva.example'],
        ['192.168.1.1', '192.168.1.1'],
    ])('normalizes %j to %s', (input, domain) => {
        expect(parseDomainInput(input)).toEqual({ domain });
    });

    it.each([
        ['  ', 'Enter a site, like example.com'],
        ['exa mple.com', 'A site can’t contain spaces'],
        ['reddit', 'A site needs a dot, like example.com'],
        ['reddit.', 'A site needs a dot, like example.com'],
        ['example..com', 'There’s an extra dot'],
        ['.com', 'There’s an extra dot'],
        ['a.com,b.com', 'Use letters, numbers, dots and hyphens, like example.com'],
    ])('rejects %j with "%s"', (input, message) => {
        expect(parseDomainInput(input)).toEqual({ error: { message } });
    });

    it.each([
        ['https://example.com', 'Leave out the part before the site, like https://'],
        ['HTTP://m.example.com/feed', 'Leave out the part before the site, like https://'],
        ['www.example.com/@someone', 'Enter the site only, without a page'],
        ['example.com?page=2', 'Enter the site only, without a page'],
    ])('rejects %s and suggests example.com', (input, message) => {
        expect(parseDomainInput(input)).toEqual({ error: { message, suggestion: 'example.com' } });
    });

    it('rejects a decimal number instead of expanding it to an IP address', () => {
        expect(parseDomainInput('2.5').domain).toBeUndefined();
    });

    it.each(['youtube.con', 'www.reddit'])('rejects the unknown suffix of %s', input => {
        expect(parseDomainInput(input)).toEqual({ error: { message: 'No site has that ending. Check the spelling.' } });
    });

    it('accepts 253 characters', () => {
        expect(parseDomainInput(LONGEST_DOMAIN).domain).toHaveLength(253);
    });

    it('rejects 254 characters', () => {
        expect(parseDomainInput(`a${LONGEST_DOMAIN}`).error.message).toBe('A site can have up to 253 characters');
    });
});

describe('getMobileParentDomain', () => {
    it.each([
        ['m.youtube.com', 'youtube.com'],
        ['music.youtube.com', null],
        ['m.me', null],
    ])('for %s is %s', (domain, expectedParent) => {
        expect(getMobileParentDomain(domain)).toBe(expectedParent);
    });
});
