import { createDomains } from '../../../test/factories';
import { flushPromises } from '../../../test/fakeDevice';
import { startBrowsing, startPlayback } from '../../../test/serviceDriver';

const listMountedIndexes = app => app.getTabs().flatMap((tab, index) => (tab.request ? index : []));

function openLoadedTabs(app, tabCount) {
    for (const domain of createDomains(tabCount)) {
        app.advanceClock(1000);
        app.services.tabs.openTab();
        app.loadPage(domain);
    }
}

/** example.com, followed by site0.example and so on. The last tab is active. */
async function startWithTabs(tabCount) {
    const app = await startBrowsing('example.com', 0);
    openLoadedTabs(app, tabCount - 1);
    return app;
}

describe('opening tabs', () => {
    it('refuses an eleventh tab', async () => {
        const app = await startWithTabs(10);

        app.services.tabs.openTab();

        expect(app.getTabs()).toHaveLength(10);
    });

    it.each([
        [1, 2],
        [10, 10],
    ])('with %d tabs, loads a new-window link in tab %d', async (tabCount, expectedTabCount) => {
        const app = await startWithTabs(tabCount);

        app.emitPageEvent({ type: 'openWindow', url: 'https://example.org/' });

        expect(app.getTabs()).toHaveLength(expectedTabCount);
        expect(app.getTab().pendingUrl).toBe('https://example.org/');
    });

    it('says so when a new-window link replaces the tenth tab’s page', async () => {
        const app = await startWithTabs(10);

        app.emitPageEvent({ type: 'openWindow', url: 'https://example.org/' });

        expect(app.getSnackbar().text).toBe('You have 10 tabs, so the link opened in this one');
    });

    it('says so when a link from another app replaces the tenth tab’s page', async () => {
        const app = await startWithTabs(10);

        app.device.links.emitUrl('https://example.org/');
        await flushPromises();

        expect(app.getSnackbar().text).toBe('You have 10 tabs, so the link opened in this one');
    });

    it.each([
        [1, 'https://example.com/'],
        [10, 'https://site8.example/'],
    ])('with %d tabs, stays on %s when a link is opened in the background', async (tabCount, expectedUrl) => {
        const app = await startWithTabs(tabCount);

        app.services.tabs.openUrlInBackgroundTab('https://example.org/');

        expect(app.getTab()).toMatchObject({ url: expectedUrl, pendingUrl: null });
    });

    it.each([
        [1, 'Opened in a background tab'],
        [10, 'You can have up to 10 tabs'],
    ])('with %d tabs, says "%s" when a link is opened in the background', async (tabCount, expectedText) => {
        const app = await startWithTabs(tabCount);

        app.services.tabs.openUrlInBackgroundTab('https://example.org/');

        expect(app.getSnackbar().text).toBe(expectedText);
    });

    it('loads a background tab when it is selected', async () => {
        const app = await startWithTabs(1);
        app.services.tabs.openUrlInBackgroundTab('https://example.org/');

        app.services.tabs.selectTab(app.getTabs()[1].id);

        expect(app.getTab().pendingUrl).toBe('https://example.org/');
    });

    it('ignores a new window from a tab that is off screen', async () => {
        const app = await startWithTabs(2);

        app.emitPageEvent({ type: 'openWindow', url: 'https://example.org/' }, app.getTabs()[0].id);

        expect(app.getTabs()).toHaveLength(2);
    });
});

describe('closing tabs', () => {
    it('shows the start page after the last tab', async () => {
        const app = await startWithTabs(1);

        app.services.tabs.closeTab(app.getTab().id);

        expect(app.getTabs()).toMatchObject([{ url: '' }]);
    });

    it('selects the most recently used tab, not the adjacent one', async () => {
        const app = await startWithTabs(3);
        app.services.tabs.selectTab(app.getTabs()[0].id);

        app.services.tabs.closeTab(app.getTab().id);

        expect(app.getTab().url).toBe('https://site1.example/');
    });

    it.each([
        [1, ['https://example.com/']],
        [2, ['https://example.com/', 'https://site0.example/']],
    ])('restores the first of %d tabs at its index on Undo', async (tabCount, expectedUrls) => {
        const app = await startWithTabs(tabCount);
        app.services.tabs.closeTab(app.getTabs()[0].id);

        app.getSnackbar().onUndo();

        expect(app.getTabs().map(({ url }) => url)).toEqual(expectedUrls);
    });

    it('returns to the opener, not to a tab that it opened in the background', async () => {
        const app = await startWithTabs(1);
        app.services.tabs.openUrlInBackgroundTab('https://example.org/');
        app.services.tabs.openUrlInNewTab('https://docs.example/');

        app.services.tabs.closeTab(app.getTab().id);

        expect(app.getTab().url).toBe('https://example.com/');
    });

    it('returns to the opener on Back from a new window', async () => {
        const app = await startWithTabs(1);
        app.emitPageEvent({ type: 'openWindow', url: 'https://example.org/' });
        app.completeLoad();

        app.services.browser.goBack();

        expect(app.getTabs()).toMatchObject([{ url: 'https://example.com/' }]);
    });
});

describe('mounted pages', () => {
    it('are the four most recently used', async () => {
        const app = await startWithTabs(6);

        expect(listMountedIndexes(app)).toEqual([2, 3, 4, 5]);
    });

    it('include the playing tab', async () => {
        const app = await startPlayback();

        openLoadedTabs(app, 5);

        expect(listMountedIndexes(app)).toEqual([0, 2, 3, 4, 5]);
    });

    it.each([
        ['typed text', { type: 'message', message: { type: 'typedText', hasTypedText: true } }],
        ['a popup', { type: 'popup', isOpen: true }],
    ])('include a tab with %s', async (_, event) => {
        const app = await startWithTabs(1);
        app.emitPageEvent(event);

        openLoadedTabs(app, 5);

        expect(listMountedIndexes(app)).toEqual([0, 2, 3, 4, 5]);
    });

    it('include an unmounted tab once it is selected', async () => {
        const app = await startWithTabs(6);

        app.services.tabs.selectTab(app.getTabs()[1].id);

        expect(listMountedIndexes(app)).toEqual([1, 3, 4, 5]);
    });
});

describe('after a restart', () => {
    it('restores each tab’s URL and title', async () => {
        const app = await startWithTabs(2);
        app.loadPage('example.org', 'An article');
        app.setForeground(false);

        const restartedApp = await app.restartServices();

        expect(restartedApp.getTabs()).toMatchObject([
            { url: 'https://example.com/' },
            { url: 'https://example.org/', title: 'An article' },
        ]);
    });

    it('mounts only the active tab', async () => {
        const app = await startWithTabs(3);
        app.services.tabs.selectTab(app.getTabs()[1].id);
        app.setForeground(false);

        const restartedApp = await app.restartServices();

        expect(listMountedIndexes(restartedApp)).toEqual([1]);
    });
});
