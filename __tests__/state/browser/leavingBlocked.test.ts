import { startServices } from '../../../test/serviceDriver';

const SITE_LIMIT = { domainLimits: [{ domain: 'example.com', dailyMinutes: 1 }] };

/** Loads `addresses` in one tab, and views the last one for a minute. */
async function exhaustQuotaAfter(addresses, options = SITE_LIMIT) {
    const app = await startServices(options);
    addresses.forEach(address => app.loadPage(address));
    app.advanceClock(60_000);
    return app;
}

describe('"Go back" from a blocked page', () => {
    it('skips every page of the limit in one step', async () => {
        const app = await exhaustQuotaAfter(['example.org/article', 'example.com/1', 'news.example.com/2']);

        app.services.restrictions.leaveRestrictedSite();

        expect(app.getTab().pendingUrl).toBe('https://example.org/article');
    });

    it('skips a distracting page', async () => {
        const options = { ...SITE_LIMIT, distractingDomains: ['feed.example'] };
        const app = await exhaustQuotaAfter(['example.org', 'feed.example', 'example.com'], options);

        app.services.restrictions.leaveRestrictedSite();

        expect(app.getTab().pendingUrl).toBe('https://example.org/');
    });

    it('returns to a distracting page when only a section is blocked', async () => {
        const app = await exhaustQuotaAfter(['example.org', 'example.com/watch', 'example.com/feed'], {
            domainLimits: [{ domain: 'example.com', pathPrefix: '/feed', dailyMinutes: 1 }],
            distractingDomains: ['example.com'],
        });

        app.services.restrictions.leaveRestrictedSite();

        expect(app.getTab().pendingUrl).toBe('https://example.com/watch');
    });

    it('shows the start page when the tab has no allowed page', async () => {
        const app = await exhaustQuotaAfter(['example.com']);

        app.services.restrictions.leaveRestrictedSite();

        expect(app.getTab()).toMatchObject({ url: '', request: null });
    });

    it.each([[['example.com']], [['example.org', 'example.com']]])('removes Blocked after %j', async addresses => {
        const app = await exhaustQuotaAfter(addresses);

        app.services.restrictions.leaveRestrictedSite();

        expect(app.getRestriction()).toBeNull();
    });
});

describe('"Go back" from a refused navigation', () => {
    async function startOnAllowedPage() {
        const app = await exhaustQuotaAfter(['example.com']);
        app.loadPagesInNewTabs(['example.org']);
        return app;
    }

    it('removes Blocked', async () => {
        const app = await startOnAllowedPage();
        app.followLink('https://example.com/');

        app.services.restrictions.leaveRestrictedSite();

        expect(app.getRestriction()).toBeNull();
    });

    it('does not reload the page underneath', async () => {
        const app = await startOnAllowedPage();
        app.followLink('https://example.com/');

        app.services.restrictions.leaveRestrictedSite();

        expect(app.getTab()).toMatchObject({ url: 'https://example.org/', isCommitted: true, pendingUrl: null });
    });

    it('stays on the start page from which the site was attempted', async () => {
        const app = await startOnAllowedPage();
        app.services.browser.goBack();
        app.loadPage('example.com');

        app.services.restrictions.leaveRestrictedSite();

        expect(app.getTab()).toMatchObject({ url: '', request: null });
    });

    it('closes a tab that a link opened', async () => {
        const app = await startOnAllowedPage();
        app.emitPageEvent({ type: 'openWindow', url: 'https://example.com/' });

        app.services.restrictions.leaveRestrictedSite();

        expect(app.getTabs()).toMatchObject([{ url: 'https://example.com/' }, { url: 'https://example.org/' }]);
    });
});
