import { flushPromises } from '../../../test/fakeDevice';
import { startBrowsing, startServices } from '../../../test/serviceDriver';

describe('a link from another app', () => {
    it('may be wrapped in awhile://open', async () => {
        const app = await startServices({ initialUrl: 'awhile://open?url=https%3A%2F%2Fexample.org%2F' });

        await app.services.incomingLinks.openInitialLink();

        expect(app.getTab().pendingUrl).toBe('https://example.org/');
    });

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
