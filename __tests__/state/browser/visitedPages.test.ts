import { range } from 'd3-array';
import { createDomains } from '../../../test/factories';
import { startBrowsing, startServices } from '../../../test/serviceDriver';

function followLinks(app, linkCount) {
    range(linkCount).forEach(index => app.followLink(`https://example.com/${index}`));
}

it('records each visited URL once, newest first', async () => {
    const app = await startBrowsing('example.com', 0);
    app.loadPage('example.org', 'Second');

    app.loadPage('example.com', 'First');

    expect(app.services.visitedPages.store.getValue()).toMatchObject([
        { url: 'https://example.com/', title: 'First' },
        { url: 'https://example.org/', title: 'Second' },
    ]);
});

it('drops the oldest of 500 visited pages', async () => {
    const app = await startServices();
    const { store } = app.services.visitedPages;
    store.setValue(createDomains(500).map(domain => ({ url: `https://${domain}/`, title: '' })));

    app.loadPage('example.com');

    expect(store.getValue().slice(499)).toMatchObject([{ url: 'https://site498.example/' }]);
});

it('keeps one visit for a page that changes only its fragment', async () => {
    const app = await startBrowsing('example.com', 0);

    app.commitPage('https://example.com/#part-2');

    expect(app.services.visitedPages.store.getValue()).toMatchObject([
        { url: 'https://example.com/#part-2', title: '' },
    ]);
});

it('does not record a removed page again when it changes its title', async () => {
    const app = await startBrowsing('example.com', 0);
    app.services.visitedPages.removePage('https://example.com/');

    app.emitPageEvent({ type: 'message', message: { type: 'title', title: '(1) Inbox' } });

    expect(app.services.visitedPages.store.getValue()).toEqual([]);
});

it('saves a removal at once', async () => {
    const app = await startBrowsing('example.com', 0);
    app.setForeground(false);
    app.setForeground(true);
    app.services.visitedPages.removePage('https://example.com/');

    const restartedApp = await app.restartServices();

    expect(restartedApp.services.visitedPages.store.getValue()).toEqual([]);
});

it('keeps the visits that a full tab history drops', async () => {
    const app = await startBrowsing('example.com', 0);

    followLinks(app, 60);

    expect(app.services.visitedPages.store.getValue()).toHaveLength(61);
});

it('does not record a URL over 8,192 characters', async () => {
    const app = await startBrowsing('example.com', 0);

    app.followLink('https://example.org/'.padEnd(8193, 'a'));

    expect(app.services.visitedPages.store.getValue()).toMatchObject([{ url: 'https://example.com/' }]);
});
