import { findIconDataUrl } from '../../src/state/browser/siteIcons';
import { createServices } from '../../src/state/createServices';
import { createFakeDevice } from '../../test/fakeDevice';
import { ICON_DATA_URL, OTHER_ICON_DATA_URL, STORED_ICON } from '../../test/siteIcons';
import { launchWithStoredValues } from '../../test/storage/storageDriver';

const VALUES = { 'siteIcon:example.com': STORED_ICON };

const getIcons = services => services.siteIcons.store.getState().icons;
const findIcon = (app, host) => findIconDataUrl(getIcons(app.services), host);
const countRequests = app => app.getPageCommands().filter(({ type }) => type === 'requestIcon').length;
const waitForFirstBatch = services => new Promise(resolve => services.siteIcons.store.subscribe(resolve));
const postMessage = (app, message) => app.emitPageEvent({ type: 'message', message });

function postIcon(app, fields = {}) {
    postMessage(app, { type: 'icon', dataUrl: ICON_DATA_URL, ...fields });
    return app.advanceAndFlush(5000);
}

function loadDocuments(app, urls) {
    for (const url of urls) {
        app.services.browser.submitAddress(url);
        postMessage(app, { type: 'documentStart', navigationKind: 'push' });
        app.completeLoad();
    }
}

/** The icon of site0.example is the oldest. */
function createStoredIcons(iconCount) {
    return Object.fromEntries(
        Array.from({ length: iconCount }, (_, index) => [
            `siteIcon:site${index}.example`,
            { ...STORED_ICON, savedAt: STORED_ICON.savedAt + index },
        ]),
    );
}

/** Returns the services before they have read anything. */
async function startLaunch(values) {
    const { store } = await launchWithStoredValues(values);
    return { store, services: createServices(createFakeDevice({ store })) };
}

describe('an icon request', () => {
    it.each([
        ['is sent to a host without an icon', {}, 1],
        ['is not sent for a recent icon', VALUES, 0],
        ['is sent after a week', { 'siteIcon:example.com': { ...STORED_ICON, savedAt: Date.parse('2027-03-03') } }, 1],
        [
            'is sent for an icon from the future',
            { 'siteIcon:example.com': { ...STORED_ICON, savedAt: Date.parse('2030') } },
            1,
        ],
    ])('%s', async (_, values, expectedCount) => {
        const app = await launchWithStoredValues(values);

        app.loadPage('example.com');

        expect(countRequests(app)).toBe(expectedCount);
    });

    it('is sent at most three times to a host that does not answer', async () => {
        const app = await launchWithStoredValues();

        loadDocuments(app, ['example.com/1', 'example.com/2', 'example.com/3', 'example.com/4']);

        expect(countRequests(app)).toBe(3);
    });

    it('is sent to a page that finished loading before the stored icons', async () => {
        const { services } = await startLaunch(createStoredIcons(100));
        await waitForFirstBatch(services);
        const url = 'https://example.com/';
        const tabId = services.tabs.getActiveTab().id;
        const sendCommand = jest.fn();
        services.browser.openUrl(url);
        services.pageEvents.handleEvent(tabId, {
            type: 'commit',
            url,
            title: '',
            canGoBack: false,
            canGoForward: false,
        });
        services.pageEvents.handleEvent(tabId, { type: 'loadEnd' });
        services.pages.setHandle(tabId, { sendCommand });

        await services.loadPromise;

        expect(sendCommand).toHaveBeenCalledWith({ type: 'requestIcon' });
    });
});

describe('an icon message', () => {
    it('is stored under the committed host, not one that it names', async () => {
        const app = await launchWithStoredValues();
        app.loadPage('www.example.com/page');

        await postIcon(app, { host: 'example.org' });

        expect(app.listStoredKeys(/siteIcon/)).toEqual(['siteIcon:example.com']);
    });

    it('replaces an old icon', async () => {
        const app = await launchWithStoredValues({ 'siteIcon:example.com': { ...STORED_ICON, savedAt: 0 } });
        app.loadPage('example.com');

        await postIcon(app, { dataUrl: OTHER_ICON_DATA_URL });

        expect(findIcon(await app.restartServices(), 'example.com')).toBe(OTHER_ICON_DATA_URL);
    });

    it('is ignored after the first answer', async () => {
        const app = await launchWithStoredValues();
        app.loadPage('example.com');
        await postIcon(app);

        await postIcon(app, { dataUrl: OTHER_ICON_DATA_URL });

        expect(findIcon(app, 'example.com')).toBe(ICON_DATA_URL);
    });

    it.each([
        ['from a tab that was not asked', app => app.loadPagesInNewTabs(['example.com'])],
        ['after a commit of another host', app => app.followLink('https://example.com/')],
        ['during a navigation', app => app.emitPageEvent({ type: 'loadStart', url: 'https://example.com/' })],
        ['from a later document', app => postMessage(app, { type: 'documentStart', navigationKind: 'push' })],
    ])('writes nothing %s', async (_, leavePage) => {
        const app = await launchWithStoredValues(VALUES);
        app.loadPage('example.org');
        leavePage(app);

        await postIcon(app);

        expect(app.listBatches().join()).not.toContain('siteIcon');
    });
});

describe('the lookup', () => {
    it.each([
        ['uses', 'en.wikipedia.org', 'wikipedia.org', ICON_DATA_URL],
        ['uses', 'example.com', 'blog.example.com', ICON_DATA_URL],
        ['uses', 'x.com', 'twitter.com', ICON_DATA_URL],
        ['uses', 'mobile.twitter.com', 'x.com', ICON_DATA_URL],
        ['does not use', 'first.github.io', 'second.github.io', undefined],
    ])('%s the icon of %s for %s', async (_, storedHost, host, expectedDataUrl) => {
        const app = await launchWithStoredValues({ [`siteIcon:${storedHost}`]: STORED_ICON });

        expect(findIcon(app, host)).toBe(expectedDataUrl);
    });

    it.each([
        ['its own icon', 'mail.example.com', OTHER_ICON_DATA_URL],
        ['the icon of the shortest host', 'blog.example.com', ICON_DATA_URL],
    ])('prefers %s for %s', async (_, host, expectedDataUrl) => {
        const mailIcon = { ...STORED_ICON, dataUrl: OTHER_ICON_DATA_URL };
        const app = await launchWithStoredValues({ 'siteIcon:mail.example.com': mailIcon, ...VALUES });

        expect(findIcon(app, host)).toBe(expectedDataUrl);
    });
});

describe('stored icons', () => {
    it('load after the first screen, ten at a time', async () => {
        const { services } = await startLaunch(createStoredIcons(25));
        const updates = [];
        services.launchStore.subscribe(() => updates.push('firstScreen'));
        services.siteIcons.store.subscribe(({ icons }) => updates.push(icons.length));

        await services.loadPromise;

        expect(updates).toEqual(['firstScreen', 10, 20, 25]);
    });

    it('lose the least recently visited to the 301st', async () => {
        const app = await launchWithStoredValues(createStoredIcons(300));
        loadDocuments(app, ['https://site0.example', 'https://site300.example']);

        await postIcon(app);

        expect(app.listKeysContaining('null').filter(key => key.startsWith('siteIcon'))).toEqual([
            'siteIcon:site1.example',
        ]);
    });

    it('are deleted at launch once evicted', async () => {
        const app = await launchWithStoredValues({ 'siteIcon:example.com': null });

        expect(app.listStoredKeys(/siteIcon/)).toEqual([]);
    });

    it('are reduced to 300 at launch', async () => {
        const app = await launchWithStoredValues(createStoredIcons(305));

        expect(app.listStoredKeys(/siteIcon/)).toHaveLength(300);
    });

    it.each(['{"dataUrl', { dataUrl: 'https://example.com/icon.png', savedAt: 0 }])(
        'are deleted when malformed: %j',
        async value => {
            const app = await launchWithStoredValues({ 'siteIcon:example.com': value });

            expect(app.listStoredKeys(/siteIcon/)).toEqual([]);
        },
    );

    it('report no read failure', async () => {
        const app = await launchWithStoredValues(VALUES, { failingReads: /siteIcon/ });

        expect(app.getStorageStatus().isReadFailing).toBe(false);
    });
});

describe('Clear browsing data', () => {
    it('removes icons from disk and memory', async () => {
        const app = await launchWithStoredValues(VALUES);

        await app.services.dataClearing.clearBrowsingData();

        expect([app.listStoredKeys(/siteIcon/), getIcons(app.services)]).toEqual([[], []]);
    });

    it.each([false, true])('ends a load of icons (writes failing: %s)', async areWritesFailing => {
        const { store, services } = await startLaunch(createStoredIcons(100));
        await waitForFirstBatch(services);
        store.setWritesFailing(areWritesFailing);

        await Promise.all([services.dataClearing.clearBrowsingData(), services.loadPromise]);

        expect(getIcons(services)).toEqual([]);
    });
});
