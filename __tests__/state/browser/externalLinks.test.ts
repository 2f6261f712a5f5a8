import { getDisplayUrl } from '../../../src/utils/tabs';
import { startBrowsing, startServices } from '../../../test/serviceDriver';

const getPendingLink = app => app.services.externalLinks.store.getState().pendingLink;

describe('a link to another app', () => {
    it.each([
        ['tel:+15550100', 'tel'],
        ['mailto:name@example.org', 'mailto'],
        ['bankid:///?autostarttoken=1', 'bankid'],
        ['sms:+15550100', 'sms'],
    ])('asks before opening %s', async (url, scheme) => {
        const app = await startBrowsing('example.com', 0);

        app.followLink(url);

        expect(getPendingLink(app)).toMatchObject({ url, scheme, host: 'example.com' });
        expect(app.device.links.calls).toEqual([]);
    });

    it('opens once confirmed', async () => {
        const app = await startBrowsing('example.com', 0);
        app.followLink('tel:+15550100');

        await app.services.externalLinks.openLink(getPendingLink(app));

        expect(app.device.links.calls).toEqual([{ type: 'openExternalUrl', url: 'tel:+15550100' }]);
    });

    it('cannot be replaced while its dialog is open', async () => {
        const app = await startBrowsing('example.com', 0);
        app.followLink('tel:+15550100');

        app.followLink('tel:+15550199');

        expect(getPendingLink(app).url).toBe('tel:+15550100');
    });

    it('shows a message when no app handles it', async () => {
        const app = await startServices();
        app.device.links.setCallsFailing(true);

        await app.services.externalLinks.openLink({ kind: 'app', url: 'tel:+15550100' });

        expect(app.getSnackbar().text).toBe('No app on this phone can open that link');
    });

    it('is ignored from a page that is off screen', async () => {
        const app = await startBrowsing('example.com', 0);
        app.setForeground(false);

        app.followLink('tel:+15550100');

        expect(getPendingLink(app)).toBeNull();
    });

    it('is ignored from a tab that is not the active one', async () => {
        const app = await startBrowsing('example.com', 0);
        app.loadPagesInNewTabs(['example.org']);

        app.services.pageEvents.shouldAllowNavigation(app.getTabs()[0].id, 'tel:+15550100');

        expect(getPendingLink(app)).toBeNull();
    });

    it('is ignored from a page under Blocked', async () => {
        const app = await startBrowsing('x.com', 60_000, { domainLimits: [{ domain: 'x.com', dailyMinutes: 1 }] });

        app.followLink('tel:+15550100');

        expect(getPendingLink(app)).toBeNull();
    });

    it('names the site that redirected to it, not the page on screen', async () => {
        const app = await startBrowsing('example.com', 0);
        app.emitPageEvent({ type: 'loadStart', url: 'https://short.example/1' });

        app.followLink('bank://pay');

        expect(getPendingLink(app).host).toBe('short.example');
    });

    it.each(['content://contacts/1', 'intent://a#Intent;end', 'file:///notes.txt', 'javascript:void(0)'])(
        'refuses %s without asking',
        async url => {
            const app = await startBrowsing('example.com', 0);

            const isAllowed = app.services.pageEvents.shouldAllowNavigation(app.getTab().id, url);

            expect(isAllowed).toBe(false);
            expect(getPendingLink(app)).toBeNull();
        },
    );

    it('loads the web fallback of an intent', async () => {
        const app = await startBrowsing('example.com', 0);

        app.followLink('intent://a#Intent;S.browser_fallback_url=https%3A%2F%2Fexample.org%2F;end');

        expect(app.getTab().pendingUrl).toBe('https://example.org/');
    });

    it('opens only the data of an intent', async () => {
        const app = await startBrowsing('example.com', 0);
        app.followLink('intent://pay/1#Intent;scheme=bank;component=com.example/.Hidden;end');

        await app.services.externalLinks.openLink(getPendingLink(app));

        expect(app.device.links.calls).toEqual([{ type: 'openExternalUrl', url: 'bank://pay/1' }]);
    });

    it('loads the fallback when the app is missing', async () => {
        const app = await startBrowsing('example.com', 0);
        app.device.links.setCallsFailing(true);
        app.followLink('intent://a#Intent;scheme=bank;S.browser_fallback_url=https%3A%2F%2Fexample.org%2F;end');

        await app.services.externalLinks.openLink(getPendingLink(app));

        expect(app.getTab().pendingUrl).toBe('https://example.org/');
    });

    it.each([
        'intent://a#Intent;S.browser_fallback_url=https%3A%2F%2Fexample.org%2F;end',
        'intent://example.org/#Intent;scheme=https;end',
    ])('loads a URL only once when it redirects to %s', async url => {
        const app = await startBrowsing('example.com', 0);
        app.followLink(url);
        const { request } = app.getTab();

        app.followLink(url);

        expect(app.getTab().request).toBe(request);
    });

    it('shows the address of a first load’s fallback after the refused load has ended', async () => {
        const app = await startServices();
        app.services.browser.submitAddress('example.com');
        app.followLink('intent://example.org/#Intent;scheme=https;end');
        app.emitPageEvent({ type: 'loadEnd' });

        app.emitPageEvent({ type: 'progress', progress: 0.1 });

        expect(getDisplayUrl(app.getTab())).toBe('https://example.org/');
    });

    it('loads a second fallback after a tap', async () => {
        const app = await startBrowsing('example.com', 0);
        app.followLink('intent://example.org/#Intent;scheme=https;end');
        app.completeLoad();
        app.emitPageEvent({ type: 'message', message: { type: 'tap' } });

        app.followLink('intent://docs.example/#Intent;scheme=https;end');

        expect(app.getTab().pendingUrl).toBe('https://docs.example/');
    });

    it.each([
        ['vnd.youtube://watch', { domainLimits: [{ domain: 'youtube.com', dailyMinutes: 30 }] }],
        ['vnd.youtube://watch', { domainLimits: [{ domain: 'youtube.com', pathPrefix: '/shorts', dailyMinutes: 5 }] }],
        ['vnd.youtube://watch', { distractingDomains: ['youtube.com'] }],
        ['googlechromes://feed.example/', { distractingDomains: ['feed.example'] }],
    ])('refuses %s under %j', async (url, rules) => {
        const app = await startBrowsing('example.com', 0, rules);

        app.followLink(url);

        expect(getPendingLink(app)).toBeNull();
    });

    it('asks about the app of a site whose limit is disabled', async () => {
        const domainLimits = [{ domain: 'youtube.com', dailyMinutes: 30, enabled: false }];
        const app = await startBrowsing('example.com', 0, { domainLimits });

        app.followLink('vnd.youtube://watch');

        expect(getPendingLink(app)).toMatchObject({ url: 'vnd.youtube://watch' });
    });

    it('offers a confirmed download to the share sheet', async () => {
        const app = await startBrowsing('example.com', 0);
        app.emitPageEvent({ type: 'download', url: 'https://example.com/a.zip' });

        await app.services.externalLinks.openLink(getPendingLink(app));

        expect(app.device.links.calls).toEqual([{ type: 'shareUrl', url: 'https://example.com/a.zip' }]);
    });
});

describe('after Cancel', () => {
    async function startWithCanceledLink() {
        const app = await startBrowsing('example.com', 0);
        app.followLink('bank://pay');
        app.services.externalLinks.cancelLink(getPendingLink(app));
        return app;
    }

    it('the document cannot ask again', async () => {
        const app = await startWithCanceledLink();

        app.followLink('bank://pay');

        expect(getPendingLink(app)).toBeNull();
    });

    it('the page is asked to report its next tap', async () => {
        const app = await startWithCanceledLink();

        expect(app.getPageCommands().at(-1)).toEqual({ type: 'reportNextTap' });
    });

    it.each([{ type: 'tap' }, { type: 'documentStart', navigationKind: null }])(
        'the page can ask after $type',
        async message => {
            const app = await startWithCanceledLink();
            app.emitPageEvent({ type: 'message', message });

            app.followLink('bank://pay');

            expect(getPendingLink(app).url).toBe('bank://pay');
        },
    );
});

describe('opening a page in another browser', () => {
    it.each([
        ['https://example.com/', [{ type: 'openInOtherBrowser', url: 'https://example.com/' }]],
        ['https://example.org/', []],
        ['https://feed.example/', []],
        ['about:blank', []],
    ])('for %s makes the calls %j', async (url, expectedCalls) => {
        const app = await startServices({
            domainLimits: [{ domain: 'example.org', dailyMinutes: 30 }],
            distractingDomains: ['feed.example'],
        });

        await app.services.externalLinks.openInOtherBrowser(url);

        expect(app.device.links.calls).toEqual(expectedCalls);
    });
});

it.each([
    [false, 'Link copied'],
    [true, 'Couldn’t copy the link'],
])('with a failing clipboard %s, copying a link says "%s"', async (isFailing, expectedText) => {
    const app = await startServices();
    app.device.links.setCallsFailing(isFailing);

    await app.services.externalLinks.copyUrl('https://example.com/');

    expect(app.getSnackbar().text).toBe(expectedText);
});
