import { createDomains } from '../../../test/factories';
import { flushPromises } from '../../../test/fakeDevice';
import { startServices } from '../../../test/serviceDriver';

const listHistoryUrls = app => app.getTab().history.entries.map(({ url }) => url);

async function startWithPages(addresses, options) {
    const app = await startServices(options);
    addresses.forEach(address => app.loadPage(address));
    return app;
}

function goBack(app) {
    app.services.browser.goBack();
    app.completeLoad();
}

describe('a tab’s history', () => {
    it('holds the last 50 pages', async () => {
        const app = await startWithPages(createDomains(60));

        expect(listHistoryUrls(app)).toHaveLength(50);
        expect(listHistoryUrls(app)[0]).toBe('https://site10.example/');
    });

    it('loses its later pages to a new navigation', async () => {
        const app = await startWithPages(['a.example', 'b.example']);
        goBack(app);

        app.loadPage('c.example');

        expect(listHistoryUrls(app)).toEqual(['https://a.example/', 'https://c.example/']);
    });

    it('outlives the page view of a tab that a link opened', async () => {
        const app = await startWithPages(['a.example']);
        app.services.tabs.openUrlInNewTab('https://b.example/');
        app.completeLoad();
        app.followLink('https://c.example/');
        app.loadPagesInNewTabs(createDomains(4));
        app.services.tabs.selectTab(app.getTabs()[1].id);
        app.completeLoad();

        goBack(app);

        expect(app.getTab().url).toBe('https://b.example/');
    });

    it('returns with its tab on Undo', async () => {
        const app = await startWithPages(['a.example', 'b.example']);
        app.services.tabs.closeTab(app.getTab().id);
        app.getSnackbar().onUndo();
        app.completeLoad();

        goBack(app);

        expect(app.getTab().url).toBe('https://a.example/');
    });

    it('keeps its later pages when an earlier one redirects', async () => {
        const app = await startWithPages(['a.example', 'b.example']);
        app.services.browser.goBack();

        app.commitPage('https://a.example/login');

        expect(listHistoryUrls(app)).toEqual(['https://a.example/login', 'https://b.example/']);
    });

    it('takes no URL from a page message', async () => {
        const app = await startWithPages(['a.example']);
        app.emitPageEvent({ type: 'message', message: { type: 'historyChange', kind: 'push', url: 'file:///a' } });

        app.followLink('https://b.example/');

        expect(listHistoryUrls(app)).toEqual(['https://a.example/', 'https://b.example/']);
    });
});

describe('a blocked page between two others', () => {
    async function startAfterBlockedPage() {
        const app = await startWithPages(['a.example', 'b.example']);
        app.advanceClock(60_000);
        app.loadPage('c.example');
        app.services.limits.addLimit('b.example', 1);
        return app;
    }

    it('shows Blocked on Back without loading', async () => {
        const app = await startAfterBlockedPage();

        app.services.browser.goBack();

        expect(app.getRestriction()).toEqual({ kind: 'blocked', pattern: 'b.example' });
        expect(app.getTab().pendingUrl).toBeNull();
    });

    it('is skipped by Forward', async () => {
        const app = await startAfterBlockedPage();
        app.services.browser.goBack();
        app.services.restrictions.leaveRestrictedSite();
        app.completeLoad();

        app.services.browser.goForward();

        expect(app.getTab().pendingUrl).toBe('https://c.example/');
    });
});

describe('after leaving at a scroll stop', () => {
    async function leaveAtScrollStop() {
        const app = await startWithPages(['a.example', 'feed.example'], {
            distractingDomains: ['feed.example'],
            settings: { scrollThresholdScreenCount: 10 },
        });
        app.advanceClock(60_000);
        app.reportScroll(10);
        app.services.restrictions.leaveRestrictedSite();
        return app;
    }

    it('Forward reopens the feed', async () => {
        const app = await leaveAtScrollStop();

        app.services.browser.goForward();

        expect(app.getTab()).toMatchObject({ url: '', pendingUrl: 'https://feed.example/' });
    });

    it('Back from the next page reaches the page before the feed', async () => {
        const app = await leaveAtScrollStop();
        app.loadPage('b.example');

        goBack(app);

        expect(app.getTab().url).toBe('https://a.example/');
    });
});

describe('the stored history', () => {
    it('is not written while the app is in the foreground', async () => {
        const app = await startWithPages(['a.example', 'b.example']);

        app.advanceClock(60_000);
        await flushPromises();

        expect(await app.device.store.getAllKeys()).not.toContain('tabHistories');
    });

    it.each([
        ['goBack', 'https://a.example/'],
        ['goForward', 'https://c.example/'],
    ])('lets %s reach %s after a restart', async (methodName, expectedUrl) => {
        const app = await startWithPages(['a.example', 'b.example', 'c.example']);
        goBack(app);
        app.setForeground(false);
        const restartedApp = await app.restartServices();
        restartedApp.completeLoad();

        restartedApp.services.browser[methodName]();

        expect(restartedApp.getTab().pendingUrl).toBe(expectedUrl);
    });

    it('omits a URL over 1,024 characters', async () => {
        const app = await startWithPages(['a.example', `b.example/${'x'.repeat(1024)}`, 'c.example']);
        app.setForeground(false);

        const restartedApp = await app.restartServices();

        expect(listHistoryUrls(restartedApp)).toEqual(['https://a.example/', 'https://c.example/']);
    });

    it('gains the page that was open at a crash', async () => {
        const app = await startWithPages(['a.example']);
        app.setForeground(false);
        app.setForeground(true);
        app.loadPage('b.example');
        app.advanceClock(5000);

        const restartedApp = await app.restartServices();

        expect(listHistoryUrls(restartedApp)).toEqual(['https://a.example/', 'https://b.example/']);
    });
});
