import { startBrowsing } from '../../../test/serviceDriver';

const ONE_MINUTE_LIMIT = { domainLimits: [{ domain: 'example.com', dailyMinutes: 1 }] };
const BLOCKED = { kind: 'blocked', pattern: 'example.com' };
const BLOCK_ENDED = { kind: 'blockEnded', pattern: 'example.com' };

function startBlocked(options = {}) {
    return startBrowsing('example.com', 60_000, { ...ONE_MINUTE_LIMIT, ...options });
}

/** example.com is exhausted, and a second tab shows example.org. */
async function startOnAllowedPage() {
    const app = await startBlocked();
    app.services.tabs.openTab();
    app.loadPage('example.org');
    return app;
}

describe('an exhausted quota', () => {
    it.each([
        [59_999, null],
        [60_000, BLOCKED],
    ])('between two ticks, after %d ms the restriction is %j', async (durationMs, expectedRestriction) => {
        const app = await startBrowsing('example.org', 350, ONE_MINUTE_LIMIT);
        app.loadPage('example.com');

        app.advanceClock(durationMs);

        expect(app.getRestriction()).toEqual(expectedRestriction);
    });

    it.each([
        ['news.example.com', BLOCKED],
        ['EXAMPLE.com:8080', BLOCKED],
        ['example.com/@someone', BLOCKED],
        ['https://www.example.com./', BLOCKED],
        ['notexample.com', null],
        ['example.org/?q=example.com', null],
    ])('on submitting %s the restriction is %j', async (address, expectedRestriction) => {
        const app = await startOnAllowedPage();

        app.loadPage(address);

        expect(app.getRestriction()).toEqual(expectedRestriction);
    });

    it('keeps a refused link as attemptedUrl without loading it', async () => {
        const app = await startOnAllowedPage();

        app.followLink('https://example.com/feed');

        expect(app.getTab()).toMatchObject({ url: 'https://example.org/', attemptedUrl: 'https://example.com/feed' });
    });

    it('refuses the redirect of a link', async () => {
        const app = await startOnAllowedPage();
        app.emitPageEvent({ type: 'loadStart', url: 'https://short.example/1' });

        app.followLink('https://example.com/feed');

        expect(app.getTab()).toMatchObject({ pendingUrl: null, attemptedUrl: 'https://example.com/feed' });
    });

    it('blocks a redirect that commits without a navigation request', async () => {
        const app = await startOnAllowedPage();
        app.services.browser.submitAddress('short.example/1');

        app.commitPage('https://example.com/feed');

        expect(app.getRestriction()).toEqual(BLOCKED);
    });

    it('blocks another tab of the site when it is selected', async () => {
        const app = await startBrowsing('news.example.com', 0, ONE_MINUTE_LIMIT);
        app.services.tabs.openTab();
        app.loadPage('example.com');
        app.advanceClock(60_000);

        app.services.tabs.selectTab(app.getTabs()[0].id);

        expect(app.getRestriction()).toEqual(BLOCKED);
    });

    it('includes time from before the limit was added', async () => {
        const app = await startBrowsing('news.example.com', 60_000);

        app.services.limits.addLimit('example.com', 1);

        expect(app.getRestriction()).toEqual(BLOCKED);
    });

    it('applies to search result pages', async () => {
        const domainLimits = [{ domain: 'duckduckgo.com', dailyMinutes: 1 }];

        const app = await startBrowsing('cats', 60_000, { domainLimits });

        expect(app.getRestriction()).toEqual({ kind: 'blocked', pattern: 'duckduckgo.com' });
    });

    it('blocks the restored tab after a restart', async () => {
        const app = await startBlocked();

        const restartedApp = await app.restartServices();

        expect(restartedApp.getRestriction()).toEqual(BLOCKED);
    });

    it('stops counting', async () => {
        const app = await startBlocked();

        app.advanceClock(60_000);

        expect(app.getUsage().seconds).toBe(60);
    });

    it('pauses the session', async () => {
        const app = await startBlocked();

        app.advanceClock(60_000);

        expect(app.getSession()).toMatchObject({ state: 'paused', activeSec: 60 });
    });

    it('does not count the allowed page under a refused link', async () => {
        const app = await startOnAllowedPage();

        app.followLink('https://example.com/');
        app.advanceClock(30_000);

        expect(app.getUsage().seconds).toBe(60);
    });

    it('suspends the page’s media', async () => {
        const app = await startBlocked();

        expect(app.getPageCommands().at(-1)).toMatchObject({ type: 'configure', config: { isMediaSuspended: true } });
    });

    it('does not cover the error page of a pending navigation to another site', async () => {
        const app = await startBrowsing('example.com', 50_000, ONE_MINUTE_LIMIT);
        app.services.browser.submitAddress('example.org');
        app.advanceClock(30_000);

        app.failLoad('timeout');

        expect(app.getRestriction()).toBeNull();
    });
});

describe('a quota that is available again', () => {
    describe.each([
        ['raised', app => app.editLimit('example.com', { dailyMinutes: 10 })],
        ['disabled', app => app.editLimit('example.com', { enabled: false })],
        ['deleted', app => app.services.limits.deleteLimit(app.getLimit('example.com'))],
    ])('because its limit is %s', (_, relaxLimit) => {
        it('offers "Continue"', async () => {
            const app = await startBlocked();

            relaxLimit(app);

            expect(app.getRestriction()).toEqual(BLOCK_ENDED);
        });

        it('keeps media suspended', async () => {
            const app = await startBlocked();

            relaxLimit(app);

            expect(app.getTab().pageConfig.isMediaSuspended).toBe(true);
        });
    });

    it.each([
        [59_999, BLOCKED],
        [60_000, BLOCK_ENDED],
    ])('%d ms after 23:59 local time, the restriction is %j', async (durationMs, expectedRestriction) => {
        const app = await startBlocked({ time: '2027-03-10T23:58+09:00', timeZone: 'Asia/Tokyo' });

        app.advanceClock(durationMs);

        expect(app.getRestriction()).toEqual(expectedRestriction);
    });

    it('loads the restored tab after a restart on the next day', async () => {
        const app = await startBlocked();

        const restartedApp = await app.restartServices({ time: '2027-03-11T00:00Z' });

        expect(restartedApp.getTab().pendingUrl).toBe('https://example.com/');
    });

    it('uncovers the same document on "Continue"', async () => {
        const app = await startBrowsing('example.com', 0, ONE_MINUTE_LIMIT);
        const { request, viewKey } = app.getTab();
        app.advanceClock(60_000);
        app.editLimit('example.com', { dailyMinutes: 10 });

        app.services.restrictions.continueToSite();

        expect(app.getRestriction()).toBeNull();
        expect(app.getTab()).toMatchObject({ request, viewKey, isCommitted: true });
    });

    it('loads the refused link on "Continue"', async () => {
        const app = await startOnAllowedPage();
        app.followLink('https://example.com/feed');
        app.editLimit('example.com', { dailyMinutes: 10 });

        app.services.restrictions.continueToSite();

        expect(app.getTab().pendingUrl).toBe('https://example.com/feed');
    });
});
