import { flushPromises } from '../../test/fakeDevice';
import { launchWithStoredValues } from '../../test/storage/storageDriver';
import { createStoredTab, createTotalRow } from '../../test/storage/storedValues';

const VALUES = {
    tabs: [createStoredTab('https://example.com/private')],
    visitedPages: [{ url: 'https://example.com/private', title: '' }],
    'malformed:tabs': '[{"url":"https://example.com/private',
    'malformed:visitedPages': '[{"url":"https://example.com/private',
    bookmarks: [{ url: 'https://example.org/', title: 'Saved' }],
    'totals:2027-03-10': [createTotalRow('example.com', 60)],
};

async function launchAndBrowse(options = {}) {
    const app = await launchWithStoredValues(VALUES, options);
    app.loadPage('example.org/private');
    await app.advanceAndFlush(1000);
    return app;
}

describe('Clear browsing data', () => {
    it('removes tabs and visited pages from disk, with their malformed copies', async () => {
        const app = await launchAndBrowse();

        await app.services.dataClearing.clearBrowsingData();

        expect(app.listKeysContaining('/private')).toEqual([]);
    });

    it('leaves one tab on the start page', async () => {
        const app = await launchAndBrowse();

        await app.services.dataClearing.clearBrowsingData();

        expect(app.getTabs()).toMatchObject([{ url: '', history: { entries: [] } }]);
    });

    it('clears the cookies, cache and site storage of the web view', async () => {
        const app = await launchAndBrowse();

        await app.services.dataClearing.clearBrowsingData();

        expect(app.device.calls.clearBrowsingDataCount).toBe(1);
    });

    it.each(['bookmarks', 'totals:2027-03-10'])('keeps %s', async key => {
        const app = await launchAndBrowse();

        await app.services.dataClearing.clearBrowsingData();

        expect(app.getStoredValue(key)).toEqual(VALUES[key]);
    });
});

describe('Clear browsing data under faults', () => {
    it('says that it failed while writes fail', async () => {
        const app = await launchAndBrowse({ areWritesFailing: true });

        await app.services.dataClearing.clearBrowsingData();

        expect(app.getSnackbar().text).toBe('Couldn’t clear all browsing data. Try again.');
    });

    it('still clears the web view while writes fail', async () => {
        const app = await launchAndBrowse({ areWritesFailing: true });

        await app.services.dataClearing.clearBrowsingData();

        expect(app.device.calls.clearBrowsingDataCount).toBe(1);
    });

    it('says that it failed when the web view cannot be cleared', async () => {
        const app = await launchAndBrowse();
        app.device.clearBrowsingData = () => Promise.reject(new Error('Simulated web view failure'));

        await app.services.dataClearing.clearBrowsingData();

        expect(app.getSnackbar().text).toBe('Couldn’t clear all browsing data. Try again.');
    });

    it('is not undone by the retry of an earlier write', async () => {
        const app = await launchAndBrowse({ areWritesFailing: true });
        await app.enterBackground();
        app.store.setWritesFailing(false);

        await app.services.dataClearing.clearBrowsingData();
        await app.advanceAndFlush(30_000);

        expect(app.listKeysContaining('/private')).toEqual([]);
    });

    it.each([/tabs/, /visitedPages/])('is not undone by a retried read of %s', async failingReads => {
        const app = await launchAndBrowse({ failingReads });

        await app.services.dataClearing.clearBrowsingData();
        await app.restoreReads();
        await app.enterBackground();

        expect(app.listKeysContaining('/private')).toEqual([]);
    });

    it('is not undone by a write that is in flight', async () => {
        const app = await launchAndBrowse();
        app.store.pauseOperations();
        await app.enterBackground();

        await Promise.all([app.services.dataClearing.clearBrowsingData(), app.store.resumeOperations()]);

        expect(app.listKeysContaining('/private')).toEqual([]);
    });

    it('also removes a page that loads during a slow deletion', async () => {
        const app = await launchAndBrowse();
        app.store.pauseOperations();
        const clearPromise = app.services.dataClearing.clearBrowsingData();
        await flushPromises();

        app.followLink('https://example.org/private/next');
        await app.enterBackground();
        await Promise.all([clearPromise, app.store.resumeOperations()]);

        expect(app.listKeysContaining('/private')).toEqual([]);
    });

    it('leaves only the bookmarks when it overlaps Clear usage history', async () => {
        const app = await launchAndBrowse();
        const { clearBrowsingData, clearUsageHistory } = app.services.dataClearing;
        app.store.pauseOperations();

        await Promise.all([clearBrowsingData(), clearUsageHistory(), app.store.resumeOperations()]);
        await app.enterBackground();

        expect(app.listKeysContaining('example.')).toEqual(['bookmarks']);
    });
});
