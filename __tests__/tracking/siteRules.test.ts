import { compileRules } from '../../src/tracking/siteRules';
import { parsePatternKey, parseSiteKey } from '../../src/utils/sitePattern';

describe('canHaveLimit', () => {
    it.each([
        ['example.com', 'example.com', true],
        ['a.b.example.co.uk', 'example.co.uk', true],
        ['youtube.com/shorts', 'youtube.com/shorts', true],
        ['mobile.twitter.com', 'x.com', true],
        ['pinterest.co.uk', 'pinterest.com', true],
        ['homeserver', 'homeserver', true],
        ['example.com web.archive.org', 'archive.org', true],
        ['notexample.com', 'example.com', false],
        ['other.co.uk', 'example.co.uk', false],
    ])('of the site %s under a limit on %s is %s', (key, pattern, expected) => {
        const rules = compileRules([parsePatternKey(pattern)], [], []);

        expect(rules.canHaveLimit(parseSiteKey(key))).toBe(expected);
    });

    it('is true for a distracting site, which the aggregate limit covers', () => {
        const rules = compileRules([], [parsePatternKey('example.com')], []);

        expect(rules.canHaveLimit({ domain: 'news.example.com' })).toBe(true);
    });
});
