import { classifyLink, formatLinkTarget, parseIncomingLink } from '../../src/utils/appLinks';

describe('classifyLink', () => {
    it.each([
        'file:///notes.txt',
        'content://contacts/1',
        'JavaScript:alert(1)',
        ' javascript:alert(1)',
        'java\nscript:alert(1)',
        'data:text/html,hello',
        'android-app://com.example/https/example.com',
        'intent:///notes.txt#Intent;scheme=file;end',
        'intent:///notes.txt#Intent;scheme=%66ile;end',
        'intent:content://contacts/1#Intent;end',
        'intent:intent://a#Intent;scheme=bank;end#Intent;end',
        'intent:#Intent;component=com.example/.Main;end',
        'intent://#Intent;scheme=https;end',
        'intent://pay',
        'awhile://settings',
    ])('refuses %j', url => {
        expect(classifyLink(url)).toEqual({ kind: 'refused', fallbackUrl: null });
    });

    it('refuses a link of 2 MB', () => {
        expect(classifyLink(`bank://${'a'.repeat(2_000_000)}`).kind).toBe('refused');
    });

    it('accepts a sign-in callback of 20 kB', () => {
        expect(classifyLink(`bank://callback?token=${'a'.repeat(20_000)}`).kind).toBe('app');
    });

    it.each([
        'intent://example.com/a?b=1#Intent;scheme=https;package=com.android.chrome;end',
        'intent:https://example.com/a?b=1#Intent;end',
        'awhile://open?url=https://example.com/a?b=1',
    ])('loads the web URL in %s', url => {
        expect(classifyLink(url)).toEqual({ kind: 'web', url: 'https://example.com/a?b=1' });
    });

    it.each([
        'bank://pay?id=1',
        'BANK://pay?id=1',
        'intent://pay?id=1#Intent;scheme=bank;component=com.example/.Main;launchFlags=0x3;S.note=a;end',
        'intent://pay?id=1#Intent;scheme=bank;SEL;scheme=file;package=com.pinterest;end',
    ])('opens only the data URI of %s', url => {
        expect(classifyLink(url)).toEqual({
            kind: 'app',
            url: 'bank://pay?id=1',
            scheme: 'bank',
            fallbackUrl: null,
            siteDomain: null,
            wrappedUrl: null,
        });
    });

    it.each([
        ['https%3A%2F%2Fexample.com%2Fa', 'https://example.com/a'],
        ['javascript%3Aalert(1)', null],
        ['%E0%A4%A', null],
    ])('reads the fallback URL %s as %s', (value, fallbackUrl) => {
        expect(classifyLink(`intent://pay#Intent;scheme=bank;S.browser_fallback_url=${value};end`)).toMatchObject({
            fallbackUrl,
        });
    });

    it('keeps the fallback URL of an intent without data', () => {
        expect(
            classifyLink('intent:#Intent;package=com.example;S.browser_fallback_url=https://example.com/;end'),
        ).toEqual({ kind: 'refused', fallbackUrl: 'https://example.com/' });
    });

    it.each([
        ['vnd.youtube:abc', 'youtube.com'],
        ['instagram://user?username=a', 'instagram.com'],
        ['snssdk1233://feed', 'tiktok.com'],
        ['reddit://r/popular', 'reddit.com'],
        ['twitter://timeline', 'x.com'],
        ['fb://feed', 'facebook.com'],
        ['twitch://stream/a', 'twitch.tv'],
        ['nflx://title/1', 'netflix.com'],
        ['pinterest://pin/1', 'pinterest.com'],
        ['linkedin://feed', 'linkedin.com'],
        ['snapchat://add/a', 'snapchat.com'],
        ['barcelona://user', 'threads.com'],
        ['intent://a#Intent;scheme=other;package=com.reddit.frontpage;end', 'reddit.com'],
        ['intent://a#Intent;scheme=twitch;package=com.reddit.frontpage;end', 'twitch.tv'],
        ['fb1234://authorize', null],
    ])('reads the site of %s as %s', (url, siteDomain) => {
        expect(classifyLink(url)).toMatchObject({ kind: 'app', siteDomain });
    });

    it.each([
        ['googlechrome://example.com/a', 'http://example.com/a'],
        ['googlechromes://example.com/?url=example.org', 'https://example.com/?url=example.org'],
        ['googlechrome://navigate?url=example.com/a', 'https://example.com/a'],
        [
            'googlechrome-x-callback://x-callback-url/open/?x-source=a&url=https%3A%2F%2Fexample.com',
            'https://example.com/',
        ],
        ['x-safari-https://example.com/a', 'https://example.com/a'],
        ['firefox://open-url?url=https%3A%2F%2Fexample.com%2Fa&private=true', 'https://example.com/a'],
        ['microsoft-edge:https://example.com/a', 'https://example.com/a'],
        ['intent://example.com/a#Intent;scheme=googlechromes;end', 'https://example.com/a'],
        ['firefox://open-url?url=file:///notes.txt', null],
        ['bank://pay?url=https://example.com/', null],
    ])('reads the wrapped URL of %s as %s', (url, wrappedUrl) => {
        expect(classifyLink(url)).toMatchObject({ kind: 'app', wrappedUrl });
    });
});

describe('formatLinkTarget', () => {
    it.each([
        ['tel:+1%20555', '+1 555'],
        ['tel://555', '555'],
        ['tel:100%', '100%'],
        ['tel:%E2%80%AE555%0A1', '555 1'],
        ['sms:555&body=Hi', '555'],
        ['mailto:ana%40example.com?subject=Hi', 'ana@example.com'],
        ['mailto:?subject=Hi', 'mailto:?subject=Hi'],
        ['geo:0,0?q=Main%20Street', 'geo:0,0?q=Main Street'],
    ])('formats %s as %s', (url, expectedText) => {
        expect(formatLinkTarget(url)).toBe(expectedText);
    });

    it('truncates a target after 80 characters', () => {
        expect(formatLinkTarget(`tel:${'5'.repeat(81)}`)).toBe(`${'5'.repeat(80)}…`);
    });
});

describe('parseIncomingLink', () => {
    it.each([
        ['HTTPS://Example.com', 'https://example.com/'],
        ['awhile://open?url=https%3A%2F%2Fexample.com%2F%3Fa%3D1%26b%3D2&source=x', 'https://example.com/?a=1&b=2'],
        ['awhile://open?url=https://example.com/?a=1%262&b=2#top', 'https://example.com/?a=1%262&b=2#top'],
        ['awhile://open?url=https%3A//example.com/a%3Fb', 'https://example.com/a?b'],
        ['Awhile://open/?source=x&url=example.com', 'https://example.com/'],
    ])('reads %s as %s', (url, expectedUrl) => {
        expect(parseIncomingLink(url)).toBe(expectedUrl);
    });

    it.each([
        '',
        'tel:555',
        'awhile://open',
        'awhile://open?url=',
        'awhile://open?url=cats',
        'awhile://open?url=javascript%3Aalert(1)',
        'awhile://open?url=file:///notes.txt',
        'awhile://open?url=awhile://open?url=https://example.com/',
        'awhile://settings?url=https://example.com/',
    ])('returns null for %j', url => {
        expect(parseIncomingLink(url)).toBeNull();
    });
});
