import { getDisplayUrl } from '../../../src/utils/tabs';
import { startBrowsing, startServices } from '../../../test/serviceDriver';

/** example.com is on screen while example.org loads. */
async function startPendingNavigation() {
    const app = await startBrowsing('example.com', 0);
    app.services.browser.submitAddress('example.org');
    return app;
}

describe('the displayed address', () => {
    it('is the committed URL while another is pending', async () => {
        const app = await startPendingNavigation();

        expect(getDisplayUrl(app.getTab())).toBe('https://example.com/');
    });

    it('is the attempted URL over an error page', async () => {
        const app = await startPendingNavigation();

        app.failLoad('dns');

        expect(getDisplayUrl(app.getTab())).toBe('https://example.org/');
    });

    it('is unchanged by empty input', async () => {
        const app = await startBrowsing('example.com', 0);
        const tab = app.getTab();

        app.services.browser.submitAddress('  ');

        expect(app.getTab()).toEqual(tab);
    });
});

describe('a failed load', () => {
    it('treats a DNS failure without a connection as offline', async () => {
        const app = await startPendingNavigation();
        app.device.network.setOnline(false);

        app.failLoad('dns');

        expect(app.getTab().error.kind).toBe('offline');
    });

    it.each([
        ['on Retry', app => app.services.browser.reloadPage()],
        ['when the connection returns', app => app.device.network.setOnline(true)],
    ])('is requested again %s', async (_, retryLoad) => {
        const app = await startPendingNavigation();
        app.device.network.setOnline(false);
        app.failLoad('offline');

        retryLoad(app);

        expect(app.getTab()).toMatchObject({ pendingUrl: 'https://example.org/', error: null });
    });

    it('returns to the page underneath on Back', async () => {
        const app = await startPendingNavigation();
        app.failLoad('timeout');

        app.services.browser.goBack();

        expect(app.getTab()).toMatchObject({ url: 'https://example.com/', error: null, pendingUrl: null });
    });
});

describe('a renderer crash', () => {
    it('reloads the page in a new view', async () => {
        const app = await startBrowsing('example.com', 0);

        app.emitPageEvent({ type: 'crash' });

        expect(app.getTab()).toMatchObject({ viewKey: 1, pendingUrl: 'https://example.com/', error: null });
    });

    it('shows an error page when it repeats at once', async () => {
        const app = await startBrowsing('example.com', 0);
        app.emitPageEvent({ type: 'crash' });
        app.completeLoad();

        app.emitPageEvent({ type: 'crash' });

        expect(app.getTab()).toMatchObject({ pendingUrl: null, error: { kind: 'crash' } });
    });
});

describe('a commit', () => {
    it('truncates the title at 300 characters', async () => {
        const app = await startServices();

        app.loadPage('example.com', 'a'.repeat(301));

        expect(app.getTab().title).toHaveLength(300);
    });
});
