import fc from 'fast-check';
import { DEFAULT_PREFERENCES } from '../../src/storage/settingsEntries';
import { getSiteRules } from '../../src/tracking/siteRules';
import { parsePatternInput } from '../../src/utils/patternInput';
import { getOriginalUrl } from '../../src/utils/proxiedUrl';
import { normalizePath, parsePatternKey } from '../../src/utils/sitePattern';
import { getHost } from '../../src/utils/url';
import {
    addressTextArbitrary,
    createPathSpellingArbitrary,
    hostArbitrary,
    pathArbitrary,
    proxyArbitrary,
} from '../../test/faults/textArbitraries';
import { getRunParameters } from '../../test/runParameters';

function checkProperty(arbitraries, checkValues) {
    fc.assert(fc.property(...arbitraries, checkValues), getRunParameters(300));
}

function matchUrl(url, markedPattern) {
    const distractingDomains = [parsePatternKey(markedPattern)];
    return getSiteRules({ ...DEFAULT_PREFERENCES, distractingDomains }).matchUrl(url);
}

describe('a pattern with any path', () => {
    const acceptedText = pathArbitrary.map(path => `example.com${path}`).filter(text => !parsePatternInput(text).error);

    it('is accepted again unchanged, as when its limit is edited', () => {
        checkProperty([acceptedText], text => {
            const { pattern } = parsePatternInput(text);

            expect(parsePatternInput(pattern)).toEqual({ pattern });
        });
    });

    it('matches a page under it', () => {
        checkProperty([acceptedText], text => {
            const { pattern } = parsePatternInput(text);

            expect(matchUrl(new URL(`https://${pattern}/page?q=1`).href, pattern).isDistracting).toBe(true);
        });
    });

    it('has no whitespace, which separates the parts of a site key', () => {
        checkProperty([pathArbitrary], path => {
            expect(normalizePath(`/a${path}`)).not.toMatch(/\s/);
        });
    });
});

describe('the pattern example.com/r/all', () => {
    const pathSpelling = createPathSpellingArbitrary('/r/all');

    it('matches every spelling of its path', () => {
        checkProperty([hostArbitrary, pathSpelling, fc.constantFrom('', '/', '/1', '?q', '#a')], (host, path, end) => {
            expect(matchUrl(`https://${host}${path}${end}`, 'example.com/r/all').isDistracting).toBe(true);
        });
    });

    it('matches no longer segment', () => {
        checkProperty([pathSpelling, fc.stringMatching(/^[\w%.-]+$/)], (path, suffix) => {
            expect(matchUrl(`https://example.com${path}${suffix}`, 'example.com/r/all').isDistracting).toBe(false);
        });
    });

    it('records no more of a path than its prefix', () => {
        checkProperty([pathArbitrary], path => {
            const { site } = matchUrl(`https://example.com/r/all${path}`, 'example.com/r/all');

            expect(['/r/all', null]).toContain(site.pathPrefix);
        });
    });

    it('matches a copy behind up to three proxies', () => {
        const proxies = fc.array(proxyArbitrary, { minLength: 1, maxLength: 3 });

        checkProperty([hostArbitrary, pathSpelling, proxies], (host, path, proxyFunctions) => {
            const url = proxyFunctions.reduce((result, getCopyUrl) => getCopyUrl(result), `https://a-${host}${path}`);

            expect(matchUrl(url, 'example.com/r/all').site).toMatchObject({
                domain: `a-${host}`,
                pathPrefix: '/r/all',
            });
        });
    });
});

describe('a proxy address followed by any text', () => {
    const prefix = fc.constantFrom(
        'https://www.google.com/amp/s/',
        'https://a.cdn.ampproject.org/c/',
        'https://web.archive.org/web/2020id_/',
    );

    it('is counted under a valid host', () => {
        checkProperty([prefix, addressTextArbitrary], (proxyAddress, text) => {
            expect(getHost(getOriginalUrl(proxyAddress + text))).toMatch(/^(?=.{3,253}$)[a-z\d_-]+(\.[a-z\d_-]+)+$/);
        });
    });

    it('is counted under the proxy if the host is longer than 253 characters', () => {
        const url = `https://google.com/amp/s/${'a.'.repeat(200)}example.com/`;

        expect(matchUrl(url, 'example.com').site.domain).toBe('google.com');
    });
});

it('compares a host of 4,000 labels only with the patterns of at most 253 characters', () => {
    const { patterns } = matchUrl(`https://${'a.'.repeat(4000)}example.com/`, 'example.com');

    expect(patterns).toHaveLength(122);
});
