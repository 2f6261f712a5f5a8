import fc from 'fast-check';
import { URL as NodeUrl } from 'node:url';
import {
    getHost,
    getLoadableUrl,
    getPath,
    getUnicodeDomain,
    parseHttpUrl,
    isSearchPageUrl,
    resolveAddressInput,
} from '../../src/utils/url';
import { getRunParameters } from '../../test/runParameters';

describe('getHost', () => {
    it.each([
        ['https://www.youtube.com/@mkbhd', 'youtube.com'],
        ['https://www.tiktok.com/@user/video/1', 'tiktok.com'],
        ['https://example.com/?e=a@b.org', 'example.com'],
        ['https://a.example\\@b.example/', 'a.example'],
        ['https://EXAMPLE.com/', 'example.com'],
        ['HTTPS://example.com/', 'example.com'],
        ['https://bücher.example/', 'xn--bcher-kva.example'],
        ['http://[::1]:80/', '[::1]'],
        ['https://u:p@example.com/', 'example.com'],
        ['https://example.com@example.org/', 'example.org'],
        ['https://example.com.:8080/', 'example.com'],
        ['https://ex%61mple.com/', 'example.com'],
        ['https://news.example.com/', 'news.example.com'],
        ['https://www.gov.uk/', 'gov.uk'],
        ['https://i❤️.ws/', 'xn--i-7iq.ws'],
        ['https://faß.de/', 'xn--fa-hia.de'],
        ['https://ｅｘａｍｐｌｅ．ＣＯＭ/', 'example.com'],
        ['http://0x7f.1/', '127.0.0.1'],
        ['https://wwwexample.com/', 'wwwexample.com'],
        ['https://news.www.example.com/', 'news.www.example.com'],
    ])('normalizes %s to %s', (url, expectedHost) => {
        expect(getHost(url)).toBe(expectedHost);
    });

    it.each([
        'not a url',
        'about:blank#x',
        '',
        'https://',
        'https://example.com:65536/',
        'https://a.example／b/',
        'ftp://example.com/',
        'blob:https://example.com/1',
    ])('returns null for %j', url => {
        expect(getHost(url)).toBeNull();
    });

    const urlParts = fc.tuple(
        fc.constantFrom('http://', 'https://', 'HTTPS://'),
        fc.constantFrom('', 'user@', 'user:secret@', 'example.org@', 'a@b@'),
        fc.constantFrom('', 'www.', 'WWW.', 'm.', 'a.b.'),
        fc
            .string({
                unit: fc.constantFrom(...'abXY09-üÜéßςΣİıяЖ日本ａＺ１ﬁ™ᎠꭰᾼK❤😀\ufe0f\ufe0e\u00ad\u0301\u{e0100}'),
            })
            .map(text => `a${text}`),
        fc.constantFrom('.com', '.CO.UK', '.example', '.рф', '。com'),
        fc.constantFrom('', '.'),
        fc.constantFrom('', ':', ':80', ':8080'),
        fc.constantFrom('', '/', '/@user', '?e=a@b.org', '#@b.org', '\\@b.example/', '//b.example', '/a b'),
    );

    it.each([
        [
            'ordinary',
            fc.webUrl({ withQueryParameters: true, authoritySettings: { withUserInfo: true, withPort: true } }),
        ],
        ['international and ambiguous', urlParts.map(parts => parts.join(''))],
    ])('agrees with the URL parser of Node on %s URLs', (_, urls) => {
        const property = fc.property(urls, url => {
            expect(getHost(url)).toBe(new NodeUrl(url).hostname.replace(/^www\.|\.$/g, ''));
        });

        fc.assert(property, getRunParameters(300));
    });
});

describe('getPath', () => {
    it.each([
        ['https://example.com', '/'],
        ['https://example.com?next=/shorts', '/'],
        ['https://example.com/shorts/a?b=/c#/d', '/shorts/a'],
        ['https://example.com/watch/../shorts', '/shorts'],
        ['https://example.com/watch/%2E%2e/./shorts', '/shorts'],
        ['https://user@example.com:8080\\shorts', '/shorts'],
        ['about:blank', '/'],
    ])('for %s is %s', (url, expectedPath) => {
        expect(getPath(url)).toBe(expectedPath);
    });

    it('agrees with the URL parser of Node', () => {
        const paths = fc.string({ unit: fc.constantFrom(...'//\\.aB?#@; é\t', '..', '%2e', '%2F') });
        const property = fc.property(paths, path => {
            expect(getPath(`https://example.com/${path}`)).toBe(new NodeUrl(`https://example.com/${path}`).pathname);
        });

        fc.assert(property, getRunParameters(300));
    });
});

describe('getUnicodeDomain', () => {
    it.each([
        ['xn--bcher-kva.de', 'bücher.de'],
        ['example.com', 'example.com'],
        ['xn--0.de', 'xn--0.de'],
    ])('for %s is %s', (domain, expectedDomain) => {
        expect(getUnicodeDomain(domain)).toBe(expectedDomain);
    });
});

describe('a URL of 2 MB', () => {
    const padding = 'a'.repeat(2_000_000);

    describe.each([
        ['query', `https://example.com/shorts?q=${padding}`],
        ['fragment', `https://example.com/shorts#${padding}`],
        ['userinfo', `https://example.org.${padding}@example.com/shorts`],
    ])('with a long %s', (_, url) => {
        it('has its host', () => {
            expect(getHost(url)).toBe('example.com');
        });

        it('has its path', () => {
            expect(getPath(url)).toBe('/shorts');
        });

        it('is parsed from at most 8,192 characters', () => {
            expect(parseHttpUrl(url).href.length).toBeLessThanOrEqual(8192);
        });

        it('loads whole', () => {
            expect(getLoadableUrl(url).length).toBe(url.length);
        });
    });

    it('has no host if the hostname is the long part', () => {
        expect(getHost(`https://${padding}.com/`)).toBeNull();
    });
});

describe('resolveAddressInput', () => {
    it.each([
        ['example.com', 'https://example.com/'],
        ['  example.com\n', 'https://example.com/'],
        ['\u200bexample.com', 'https://example.com/'],
        ['EXAMPLE.com:8080', 'https://example.com:8080/'],
        ['www.bbc.co.uk/news?page=2#top', 'https://www.bbc.co.uk/news?page=2#top'],
        ['youtube.com/@mkbhd', 'https://youtube.com/@mkbhd'],
        ['nhs.uk', 'https://nhs.uk/'],
        ['alice.github.io', 'https://alice.github.io/'],
        ['bücher.example', 'https://xn--bcher-kva.example/'],
        ['example.com/search?q=two words', 'https://example.com/search?q=two%20words'],
        ['i❤️.ws', 'https://xn--i-7iq.ws/'],
        ['shop.test', 'https://shop.test/'],
    ])('loads %j over https', (input, expectedUrl) => {
        expect(resolveAddressInput(input, 'default')).toBe(expectedUrl);
    });

    it.each([
        'localhost',
        'localhost:3000',
        'homeserver:8080',
        '192.168.1.1',
        '[::1]:8080',
        'printer.local',
        'nas.lan',
        'wiki.internal',
    ])('loads the local address %s over http', input => {
        expect(resolveAddressInput(input, 'default')).toBe(`http://${input}/`);
    });

    it('loads an IP address typed in full-width characters', () => {
        expect(resolveAddressInput('１９２。１６８。１。１', 'default')).toBe('http://192.168.1.1/');
    });

    it.each(['http://example.com/', 'https://localhost/', 'https://intranet/', 'https://vue.js/'])(
        'loads %s with its own scheme',
        input => {
            expect(resolveAddressInput(input, 'default')).toBe(input);
        },
    );

    it.each([
        ['cats', 'cats'],
        ['com', 'com'],
        ['2.5', '2.5'],
        ['999.1.1.1', '999.1.1.1'],
        ['12:30', '12%3A30'],
        ['homeserver:99999', 'homeserver%3A99999'],
        ['javascript:1', 'javascript%3A1'],
        ['and/or meaning', 'and%2For%20meaning'],
        ['see example.com/a', 'see%20example.com%2Fa'],
        ['vue.js', 'vue.js'],
        ['name@example.org', 'name%40example.org'],
        ['site:example.org cats', 'site%3Aexample.org%20cats'],
        ['example.com reviews', 'example.com%20reviews'],
        ['c# & c++', 'c%23%20%26%20c%2B%2B'],
        ['https://', 'https%3A%2F%2F'],
        ['javascript:alert(1)', 'javascript%3Aalert(1)'],
        ['file:///notes.txt', 'file%3A%2F%2F%2Fnotes.txt'],
        ['data:text/html,hello', 'data%3Atext%2Fhtml%2Chello'],
        ['cat \ud83d', 'cat%20%EF%BF%BD'],
        ['🐈', '%F0%9F%90%88'],
    ])('searches for %j', (input, expectedQuery) => {
        expect(resolveAddressInput(input, 'default')).toBe(`https://duckduckgo.com/?q=${expectedQuery}`);
    });

    it.each([
        ['alt1', 'https://www.google.com/search?q=cats'],
        ['alt2', 'https://www.bing.com/search?q=cats'],
    ])('searches with the engine %s', (searchEngine, expectedUrl) => {
        expect(resolveAddressInput('cats', searchEngine)).toBe(expectedUrl);
    });

    it.each(['', '   ', '\u200b'])('returns null for the empty input %j', input => {
        expect(resolveAddressInput(input, 'default')).toBeNull();
    });
});

describe('isSearchPageUrl', () => {
    it.each([
        ['https://duckduckgo.com/?q=cats&ia=web', true],
        ['https://www.google.com/search?hl=en&q=cats', true],
        ['https://www.bing.com/search?q=cats', true],
        ['https://duckduckgo.com/', false],
        ['https://www.google.com/maps?q=cats', false],
        ['https://news.google.com/search?q=cats', false],
        ['https://example.com/search?q=cats', false],
    ])('for %s is %s', (url, isExpected) => {
        expect(isSearchPageUrl(url)).toBe(isExpected);
    });
});
