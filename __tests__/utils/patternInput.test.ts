import { parsePatternInput } from '../../src/utils/patternInput';

describe('parsePatternInput', () => {
    const LONGEST_DOMAIN = `${'abcdefghi.'.repeat(25)}com`;

    it.each([
        [' WWW.Reddit.com ', 'reddit.com'],
        ['news.example.com', 'news.example.com'],
        ['example.com.', 'example.com'],
        ['example.com:8080', 'example.com'],
        ['user@example.com', 'example.com'],
        ['*.example.com', 'example.com'],
        ['Bücher.example', 'xn--bcher-kva.example'],
        ['YouTube.com//%53horts/', 'youtube.com/shorts'],
        ['reddit.com/r/all/*', 'reddit.com/r/all'],
        ['example.com/', 'example.com'],
        ['www.gov.uk', 'gov.uk'],
        ['i❤️.ws', 'xn--i-7iq.ws'],
        ['192.168.1.1', '192.168.1.1'],
    ])('normalizes %j to %s', (input, pattern) => {
        expect(parsePatternInput(input)).toEqual({ pattern });
    });

    it.each([
        ['  ', 'Enter a site, like example.com'],
        ['exa mple.com', 'A site can’t contain spaces'],
        ['forum', 'A site needs a dot, like example.com'],
        ['forum.', 'A site needs a dot, like example.com'],
        ['example..com', 'There’s an extra dot'],
        ['.com', 'There’s an extra dot'],
        ['reddit.com/r/*/comments', 'Leave out the *. Everything under the address is covered.'],
        ['co.uk', 'That’s only an ending. Add the site’s name, like example.co.uk'],
        ['-bad-.com', 'A site’s name can’t start or end with a hyphen'],
        ['a.com,b.com', 'Use letters, numbers, dots and hyphens, like example.com'],
    ])('rejects %j with "%s"', (input, message) => {
        expect(parsePatternInput(input)).toEqual({ error: { message } });
    });

    it.each([
        ['https://example.com', 'Leave out the part before the site, like https://'],
        ['HTTP://m.example.com/feed', 'Leave out the part before the site, like https://'],
        ['https//www.example.com', 'Leave out the part before the site, like https://'],
        ['example.com?page=2', 'Enter a site or a part of it, not a single page'],
    ])('rejects %s and suggests example.com', (input, message) => {
        expect(parsePatternInput(input)).toEqual({ error: { message, suggestions: ['example.com'] } });
    });

    it('rejects a decimal number instead of expanding it to an IP address', () => {
        expect(parsePatternInput('2.5').pattern).toBeUndefined();
    });

    it.each([
        ['youtube', 'A site needs a dot, like example.com'],
        ['youtube.con', 'No site has that ending. Check the spelling.'],
        ['www.youtube', 'The ending is missing, like .com'],
    ])('rejects %s and suggests youtube.com', (input, message) => {
        expect(parsePatternInput(input)).toEqual({ error: { message, suggestions: ['youtube.com'] } });
    });

    it('offers the site and the known section of a pasted link', () => {
        expect(parsePatternInput('https://m.youtube.com/shorts/abc?si=1').error.suggestions).toEqual([
            'youtube.com',
            'youtube.com/shorts',
        ]);
    });

    it.each(['homeserver', 'wiki.corp', '[::1]'])('accepts %s once it has loaded', host => {
        expect(parsePatternInput(host, host)).toEqual({ pattern: host });
    });

    it('accepts 253 characters', () => {
        expect(parsePatternInput(LONGEST_DOMAIN).pattern).toHaveLength(253);
    });

    it('rejects 254 characters', () => {
        expect(parsePatternInput(`a${LONGEST_DOMAIN}`).error.message).toBe('A site can have up to 253 characters');
    });
});
