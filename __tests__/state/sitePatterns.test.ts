import { createWorkHours } from '../../test/factories';
import { startBrowsing, startServices } from '../../test/serviceDriver';

const SHORTS_LIMIT = { domainLimits: [{ domain: 'youtube.com', pathPrefix: '/shorts', dailyMinutes: 1 }] };
const REDDIT_RULES = {
    domainLimits: [{ domain: 'reddit.com', dailyMinutes: 1 }],
    distractingDomains: ['reddit.com'],
    allowlist: ['reddit.com/r/rust'],
    workHours: createWorkHours(),
};

/** Uses `usedAddress` for a minute, then opens `address` in a new tab. */
async function openAfterOneMinute(usedAddress, address, options) {
    const app = await startBrowsing(usedAddress, 60_000, options);
    app.loadPagesInNewTabs([address]);
    return app;
}

describe('with youtube.com/shorts used up', () => {
    it.each([
        ['m.youtube.com/shorts/abc', 'blocked'],
        ['youtube.com//%53HORTS/?a=1#b', 'blocked'],
        ['youtube.com/watch?v=abc', undefined],
        ['youtube.com/shortstories', undefined],
        ['youtube.com/results?q=/shorts', undefined],
    ])('%s is %s', async (address, expectedKind) => {
        const app = await openAfterOneMinute('youtube.com/shorts/1', address, SHORTS_LIMIT);

        expect(app.getRestriction()?.kind).toBe(expectedKind);
    });

    it('a pushState from /watch to a Short is blocked', async () => {
        const app = await openAfterOneMinute('youtube.com/shorts/1', 'm.youtube.com/watch', SHORTS_LIMIT);

        app.commitPage('https://m.youtube.com/shorts/abc');

        expect(app.getRestriction()).toEqual({ kind: 'blocked', pattern: 'youtube.com/shorts' });
    });

    it('a 500 kB URL of a Short is refused', async () => {
        const app = await openAfterOneMinute('youtube.com/shorts/1', 'example.org', SHORTS_LIMIT);

        app.followLink('https://youtube.com/shorts/'.padEnd(500_000, 'a/'));

        expect(app.getRestriction().kind).toBe('blocked');
    });
});

describe('with reddit.com used up and reddit.com/r/rust always allowed', () => {
    it.each([
        ['old.reddit.com/r/rust/comments/1', undefined],
        ['reddit.com/r/rust/../all', 'blocked'],
        ['redd.it/abc', 'blocked'],
        ['www-reddit-com.translate.goog/', 'blocked'],
        ['google.com/amp/s/reddit.com/r/all', 'blocked'],
        ['www-reddit-com.cdn.ampproject.org/c/s/www.reddit.com/r/all', 'blocked'],
        ['web.archive.org/web/2026id_/https://reddit.com/', 'blocked'],
        ['google.com/search?q=reddit.com', undefined],
    ])('%s is %s', async (address, expectedKind) => {
        const app = await openAfterOneMinute('reddit.com', address, REDDIT_RULES);

        expect(app.getRestriction()?.kind).toBe(expectedKind);
    });
});

describe('an always-allowed section', () => {
    it('is focused in work hours', async () => {
        const app = await startBrowsing('reddit.com/r/rust', 90_000, REDDIT_RULES);

        expect(app.getUsage()).toEqual({ seconds: 90, focusSeconds: 90, distractionSeconds: 0 });
    });

    it('uses no quota', async () => {
        const app = await startBrowsing('reddit.com/r/rust', 90_000, REDDIT_RULES);

        expect(app.getState().quotas[0].usedMs).toBe(0);
    });

    it.each([
        [SHORTS_LIMIT, 'That would cancel your limit on YouTube Shorts'],
        [{ distractingDomains: ['m.youtube.com'] }, 'That would cancel marking m.youtube.com as distracting'],
    ])('is refused where it would cancel %j', async (options, message) => {
        const app = await startServices(options);

        expect(app.services.rules.addPattern('allowlist', 'youtube.com')).toEqual({ message });
    });

    it('refuses a limit inside it', async () => {
        const app = await startServices(REDDIT_RULES);

        expect(app.services.limits.addLimit('reddit.com/r/rust/top', 5).message).toBe(
            'reddit.com/r/rust is always allowed, so this would never apply',
        );
    });

    it('refuses a distracting mark inside it', async () => {
        const app = await startServices(REDDIT_RULES);

        expect(app.services.rules.addPattern('distractingDomains', 'reddit.com/r/rust/top').message).toBe(
            'reddit.com/r/rust is always allowed, so this would never apply',
        );
    });

    it('has no interstitial', async () => {
        const app = await startBrowsing('reddit.com/r/rust', 0, {
            ...REDDIT_RULES,
            settings: { isInterstitialEnabled: true },
        });

        expect(app.getRestriction()).toBeNull();
    });
});

it.each([
    ['x.com', 'mobile.twitter.com/home', 'blocked'],
    ['twitter.com', 'twitter.com', 'blocked'],
    ['pinterest.com', 'pinterest.co.uk', 'blocked'],
    ['google.com', 'google.com/amp/s/example.com/', 'blocked'],
    ['x.com', 'x.com/i/oauth2/authorize', undefined],
    ['youtube.com', 'accounts.youtube.com/accounts/SetSID', undefined],
    ['gov.uk', 'https://www.gov.uk/', 'blocked'],
    ['gov.uk', 'tfl.gov.uk', undefined],
])('with %s used up, %s is %s', async (domain, address, expectedKind) => {
    const app = await openAfterOneMinute(`https://${domain}/`, address, {
        domainLimits: [{ domain, dailyMinutes: 1 }],
    });

    expect(app.getRestriction()?.kind).toBe(expectedKind);
});

describe('limits on both x.com and its alias twitter.com', () => {
    it.each([
        ['twitter.com', [60_000, 60_000]],
        ['x.com', [60_000, 0]],
    ])('after a minute on %s have used %j ms', async (address, [siteMs, aliasMs]) => {
        const app = await startBrowsing(address, 60_000, { domainLimits: [{ domain: 'x.com', dailyMinutes: 5 }] });

        app.services.limits.addLimit('twitter.com', 5);

        expect(app.getState().quotas.slice(0, 2)).toMatchObject([
            { pattern: 'x.com', usedMs: siteMs },
            { pattern: 'twitter.com', usedMs: aliasMs },
        ]);
    });
});

describe('a usage row', () => {
    it.each([
        ['m.youtube.com/shorts/abc', ['m.youtube.com', '/shorts', undefined]],
        ['youtube.com/watch?v=abc', ['youtube.com', null, undefined]],
        ['twitter.com/home', ['twitter.com', '/home', undefined]],
        ['google.com/amp/s/reddit.com/r/all', ['reddit.com', null, 'google.com']],
    ])('of %s has the domain, path prefix and proxy %j', async (address, expectedFields) => {
        const [{ domain, pathPrefix, proxyPattern }] = (await startBrowsing(address, 1000)).getDay().totals;

        expect([domain, pathPrefix, proxyPattern]).toEqual(expectedFields);
    });

    it('keeps the longest prefix that matched', async () => {
        const distractingDomains = ['reddit.com/r', 'reddit.com/r/popular/top'];

        const app = await startBrowsing('reddit.com/r/popular/top/1', 1000, { distractingDomains });

        expect(app.getDay().totals).toMatchObject([{ pathPrefix: '/r/popular/top' }]);
    });

    it.each([
        ['youtube.com/shorts', 60_000],
        ['reddit.com/r/all', 0],
    ])('from before a limit on %s gives it %d ms', async (pattern, expectedMs) => {
        const app = await startBrowsing(pattern, 60_000);

        app.services.limits.addLimit(pattern, 5);

        expect(app.getState().quotas[0].usedMs).toBe(expectedMs);
    });
});

it('charges a quota once when it covers both a copy and its proxy', async () => {
    const domainLimits = [{ domain: 'google.com', dailyMinutes: 5 }];

    const app = await startBrowsing('google.com/amp/s/news.google.com/', 60_000, { domainLimits });

    expect(app.getState().quotas[0].usedMs).toBe(60_000);
});

it.each(['accounts.youtube.com', 'facebook.com/login'])('refuses a limit on the sign-in address %s', async pattern => {
    const app = await startServices();

    expect(app.services.limits.addLimit(pattern, 5)).toEqual({
        message: 'That’s a sign-in page, which always stays open',
    });
});
