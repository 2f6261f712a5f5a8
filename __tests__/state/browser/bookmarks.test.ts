import { createDomains } from '../../../test/factories';
import { startServices } from '../../../test/serviceDriver';

const RECIPES = { url: 'https://recipes.example/', title: 'Recipes' };
const DOCS = { url: 'https://docs.example/', title: 'Docs' };

async function startWithBookmarks(rows) {
    const app = await startServices();
    app.services.bookmarks.store.setValue(rows);
    return { app, bookmarks: app.services.bookmarks };
}

describe('bookmarks', () => {
    it('names an untitled page by its host', async () => {
        const { bookmarks } = await startWithBookmarks([]);

        bookmarks.addBookmark({ url: 'https://www.example.com/a', title: '' });

        expect(bookmarks.store.getValue()).toMatchObject([{ title: 'example.com' }]);
    });

    it('holds each URL once', async () => {
        const { bookmarks } = await startWithBookmarks([RECIPES]);

        bookmarks.addBookmark(RECIPES);

        expect(bookmarks.store.getValue()).toEqual([RECIPES]);
    });

    it('renames only the chosen bookmark', async () => {
        const { bookmarks } = await startWithBookmarks([RECIPES, DOCS]);

        bookmarks.renameBookmark(DOCS.url, 'Manual');

        expect(bookmarks.store.getValue()).toEqual([RECIPES, { url: DOCS.url, title: 'Manual' }]);
    });

    it('restores a removed bookmark at its index on Undo', async () => {
        const { app, bookmarks } = await startWithBookmarks([RECIPES, DOCS]);
        bookmarks.removeBookmark(RECIPES.url);

        app.getSnackbar().onUndo();

        expect(bookmarks.store.getValue()).toEqual([RECIPES, DOCS]);
    });

    it('refuses more than 500 with a message', async () => {
        const rows = createDomains(500).map(domain => ({ url: `https://${domain}/`, title: domain }));
        const { app, bookmarks } = await startWithBookmarks(rows);

        bookmarks.addBookmark(RECIPES);

        expect(app.getSnackbar().text).toBe('You can have up to 500 bookmarks');
        expect(bookmarks.store.getValue()).toHaveLength(500);
    });

    it('refuses a URL over 8,192 characters', async () => {
        const { bookmarks } = await startWithBookmarks([]);

        bookmarks.addBookmark({ url: 'https://example.com/'.padEnd(8193, 'a'), title: 'Long' });

        expect(bookmarks.store.getValue()).toEqual([]);
    });

    it('truncates a new name at 300 characters', async () => {
        const { bookmarks } = await startWithBookmarks([DOCS]);

        bookmarks.renameBookmark(DOCS.url, 'a'.repeat(301));

        expect(bookmarks.store.getValue()[0].title).toHaveLength(300);
    });
});

it('makes no second bookmark for another fragment of a page', async () => {
    const { bookmarks } = (await startServices()).services;
    bookmarks.addBookmark({ url: 'https://example.com/guide', title: 'Guide' });

    bookmarks.addBookmark({ url: 'https://example.com/guide#part-2', title: 'Guide' });

    expect(bookmarks.store.getValue()).toHaveLength(1);
});

it('removes the bookmark of a page from any of its fragments', async () => {
    const { bookmarks } = (await startServices()).services;
    bookmarks.addBookmark({ url: 'https://example.com/guide', title: 'Guide' });

    bookmarks.removeBookmark('https://example.com/guide#part-2');

    expect(bookmarks.store.getValue()).toEqual([]);
});
