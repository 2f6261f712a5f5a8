import { createDomains } from '../../test/factories';
import { flushPromises } from '../../test/fakeDevice';
import { launchWithStoredValues } from '../../test/storage/storageDriver';

const LONG_BOOKMARKS = createDomains(500).map(domain => ({
    url: `https://${domain}/`.padEnd(8192, 'a'),
    title: '😀語'.repeat(100),
}));

const getLargestByteCount = app => Math.max(...[...app.store.entries.values()].map(text => Buffer.byteLength(text)));

async function launchWithLongBookmarks() {
    const app = await launchWithStoredValues();
    app.services.bookmarks.store.setValue(LONG_BOOKMARKS);
    await flushPromises();
    return app;
}

describe('500 bookmarks of 8,192 characters', () => {
    it('are stored in values under 1 MB', async () => {
        expect(getLargestByteCount(await launchWithLongBookmarks())).toBeLessThan(1_000_000);
    });

    it('load whole after a restart', async () => {
        const app = await launchWithLongBookmarks();

        const { services } = await app.restartServices();

        expect(services.bookmarks.store.getValue()).toEqual(LONG_BOOKMARKS);
    });

    it('leave no text behind once they are replaced', async () => {
        const app = await launchWithLongBookmarks();

        app.services.bookmarks.store.setValue([]);
        await flushPromises();

        expect(app.listKeysContaining('aaaa')).toEqual([]);
    });

    it('leave no key behind once theirs is deleted', async () => {
        const app = await launchWithLongBookmarks();

        await app.services.storage.deleteKeys(key => key === 'bookmarks');

        expect(app.listStoredKeys(/bookmarks/)).toEqual([]);
    });
});

it('stores only the origin of a 2 MB tab URL', async () => {
    const app = await launchWithStoredValues();
    app.loadPage('example.com');

    app.followLink('https://example.com/'.padEnd(2_000_000, 'a'));
    await app.enterBackground();

    expect(app.getStoredValue('tabs')).toMatchObject([{ url: 'https://example.com/' }]);
});
