import { flushPromises } from '../../../test/fakeDevice';
import { startBrowsing, startServices } from '../../../test/serviceDriver';

const getPendingLink = app => app.services.externalLinks.store.getState().pendingLink;

describe('a link to another app', () => {
    it.each([
        ['tel:+15550100', 'tel'],
        ['MAILTO:name@example.org', 'mailto'],
        ['sms:+15550100', 'sms'],
    ])('asks before opening %s', async (url, kind) => {
        const app = await startBrowsing('example.com', 0);

        app.followLink(url);

        expect(getPendingLink(app)).toEqual({ kind, url });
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

        await app.services.externalLinks.openLink({ kind: 'tel', url: 'tel:+15550100' });

        expect(app.getSnackbar().text).toBe('No app on this phone can open that link');
    });

    it('is ignored from a page that is off screen', async () => {
        const app = await startBrowsing('example.com', 0);
        app.setForeground(false);

        app.followLink('tel:+15550100');

        expect(getPendingLink(app)).toBeNull();
    });

    it.each(['market://details?id=com.example', 'intent://a#Intent;end', 'file:///notes.txt'])(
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

    it('offers a confirmed download to the share sheet', async () => {
        const app = await startBrowsing('example.com', 0);
        app.emitPageEvent({ type: 'download', url: 'https://example.com/a.zip' });

        await app.services.externalLinks.openLink(getPendingLink(app));

        expect(app.device.links.calls).toEqual([{ type: 'shareUrl', url: 'https://example.com/a.zip' }]);
    });
});

describe('a link from another app', () => {
    it('loads in the blank tab on a cold start', async () => {
        const app = await startServices({ initialUrl: 'https://example.org/' });

        await app.services.incomingLinks.openInitialLink();

        expect(app.getTabs()).toMatchObject([{ pendingUrl: 'https://example.org/' }]);
    });

    it('opens a new tab beside a loaded page', async () => {
        const app = await startBrowsing('example.com', 0);

        app.device.links.emitUrl('https://example.org/');
        await flushPromises();

        expect(app.getTabs()).toMatchObject([{ url: 'https://example.com/' }, { pendingUrl: 'https://example.org/' }]);
    });

    it('is checked against the stored quota on a cold start', async () => {
        const app = await startBrowsing('x.com', 60_000, { domainLimits: [{ domain: 'x.com', dailyMinutes: 1 }] });
        const restartedApp = await app.restartServices({ initialUrl: 'https://m.x.com/' });

        await restartedApp.services.incomingLinks.openInitialLink();

        expect(restartedApp.getTab()).toMatchObject({ attemptedUrl: 'https://m.x.com/', request: null });
    });

    it.each(['javascript:alert(1)', 'file:///notes.txt', 'tel:+15550100', 'https://'])('ignores %s', async url => {
        const app = await startBrowsing('example.com', 0);

        app.device.links.emitUrl(url);
        await flushPromises();

        expect(app.getTabs()).toMatchObject([{ url: 'https://example.com/', pendingUrl: null }]);
    });
});
