import { act, screen } from '@testing-library/react-native';
import { createFakeStore } from '../dev/fakeStore';
import { createPhoneDevice } from '../src/device/createPhoneDevice';
import { PhonePageView } from '../src/device/webView/PhonePageView';
import { createServices } from '../src/state/createServices';
import { flushUpdates, launchApp, renderApp, renderServices } from '../test/renderApp';
import {
    getAddressBar,
    getControl,
    getHeading,
    loadPage,
    pressButtons,
    pressControl,
    renderAppWithPage,
    typeAddress,
} from '../test/userActions';
import { completeLoad, getMountedTabIds, getPendingUrl, tapLink } from '../test/webView/engine';

describe('launch', () => {
    async function launchWithPendingReads() {
        const store = createFakeStore();
        let resolveReads;
        const readPromise = new Promise(resolve => (resolveReads = resolve));
        await launchApp({ store: { ...store, getMany: keys => readPromise.then(() => store.getMany(keys)) } });
        return { resolveReads };
    }

    it('shows only the loading state while stored data is read', async () => {
        await launchWithPendingReads();

        expect(getControl('Loading Awhile', 'progressbar')).toBeOnTheScreen();
        expect(screen.queryByRole('button')).not.toBeOnTheScreen();
    });

    it('shows the first screen once stored data has loaded', async () => {
        const { resolveReads } = await launchWithPendingReads();

        resolveReads();
        await flushUpdates();

        expect(getControl('Choose my limits')).toBeOnTheScreen();
    });
});

describe('incoming link', () => {
    it('loads after Welcome on a fresh install', async () => {
        await launchApp({ initialUrl: 'https://example.org/story' });

        await pressButtons('Just browse');

        expect(getPendingUrl()).toBe('https://example.org/story');
    });

    it('opens beside the restored tab on a cold start', async () => {
        const app = await renderAppWithPage();
        await app.setForeground(false);

        await app.restartApp({ initialUrl: 'https://example.org/story' });

        expect(getPendingUrl()).toBe('https://example.org/story');
        expect(getControl('Tabs, 2 open')).toBeOnTheScreen();
    });

    it('is blocked on a cold start when the stored quota is exhausted', async () => {
        const app = await renderAppWithPage({ domainLimits: [{ domain: 'example.com', dailyMinutes: 1 }] });
        app.advanceClock(60_000);
        await pressButtons('Go back');
        await app.setForeground(false);

        await app.restartApp({ initialUrl: 'https://example.com/story' });

        expect(screen.getByText('Available again at 00:00')).toBeOnTheScreen();
        expect(getMountedTabIds()).toEqual([]);
    });

    it('returns to the browser from a dialog deep in Settings', async () => {
        const app = await renderApp();
        await pressButtons('Settings', 'Domain limits', 'Add a limit');

        await app.emitIncomingLink('https://example.org/story');
        completeLoad();

        expect(getAddressBar()).toHaveTextContent('example.org');
    });

    it('closes the address editor', async () => {
        const app = await renderAppWithPage();
        typeAddress('cats');

        await app.emitIncomingLink('https://example.org/story');
        completeLoad();

        expect(getAddressBar()).toHaveTextContent('example.org');
    });

    it.each([
        ['https://example.org/story', 'example.org'],
        ['https://example.com/story', 'Available again at 00:00'],
    ])('to %s shows "%s" while example.com is blocked', async (url, expectedText) => {
        const app = await renderAppWithPage({ domainLimits: [{ domain: 'example.com', dailyMinutes: 1 }] });
        app.advanceClock(60_000);

        await app.emitIncomingLink(url);

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });
});

describe('external link', () => {
    it.each([
        ['tel:5550100', 'Open your phone app?'],
        ['mailto:ada@example.org', 'Open your mail app?'],
        ['sms:5550100', 'Open your messages app?'],
    ])('to %s first asks "%s"', async (url, expectedTitle) => {
        const app = await renderAppWithPage();

        tapLink(url);

        expect(getHeading(expectedTitle)).toBeOnTheScreen();
        expect(app.device.links.calls).toEqual([]);
    });

    it.each([
        ['Open', [{ type: 'openExternalUrl', url: 'tel:5550100' }]],
        ['Cancel', []],
    ])('on %s makes the calls %j', async (buttonName, expectedCalls) => {
        const app = await renderAppWithPage();
        tapLink('tel:5550100');

        await pressButtons(buttonName);

        expect(app.device.links.calls).toEqual(expectedCalls);
    });

    it.each(['Open', 'Cancel'])('closes its dialog on %s', async buttonName => {
        await renderAppWithPage();
        tapLink('tel:5550100');

        await pressButtons(buttonName);

        expect(screen.queryByText('Open your phone app?')).not.toBeOnTheScreen();
    });
});

describe('error boundary', () => {
    async function causeRenderError() {
        const PageView = jest.fn(PhonePageView);
        await renderAppWithPage({ deviceOverrides: { PageView } });
        await pressButtons('Menu');

        // React logs each error that a boundary catches.
        const errorSpy = jest.spyOn(console, 'error').mockImplementation();
        PageView.mockImplementation(() => {
            throw new Error('Simulated render failure');
        });
        await pressControl('Desktop site', 'switch');
        PageView.mockImplementation(PhonePageView);
        errorSpy.mockRestore();
    }

    it('replaces a screen that throws with a message', async () => {
        await causeRenderError();

        expect(getHeading('Something went wrong')).toBeOnTheScreen();
    });

    it('reloads the open tab on "Back to browsing"', async () => {
        await causeRenderError();

        await pressButtons('Back to browsing');

        expect(getPendingUrl()).toBe('https://example.com/');
    });
});

describe('on the phone adapters', () => {
    const { fetch, XMLHttpRequest, WebSocket } = globalThis;

    afterEach(() => {
        Object.assign(globalThis, { fetch, XMLHttpRequest, WebSocket });
    });

    it('makes no network request from setup through browsing to the reports', async () => {
        const requestSpy = jest.fn();
        Object.assign(globalThis, { fetch: requestSpy, XMLHttpRequest: requestSpy, WebSocket: requestSpy });

        await renderServices(createServices(createPhoneDevice()));
        await pressButtons('Choose my limits');
        await pressControl('Reddit', 'checkbox');
        await pressControl('Notifications', 'switch');
        await pressButtons('Start browsing');
        loadPage('reddit.com', 'Reddit');
        await act(() => jest.advanceTimersByTimeAsync(60_000));
        await pressButtons('Menu', 'Bookmark', 'Dashboard', 'History', 'reddit.com');

        expect(screen.getByLabelText('Total, 1 min')).toBeOnTheScreen();
        expect(requestSpy).not.toHaveBeenCalled();
    });
});
