import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderApp } from '../../test/renderApp';
import {
    getAddressBar,
    getControl,
    getHeading,
    loadPage,
    openAddressEditor,
    pressButtons,
    queryControl,
    renderAppWithPage,
    submitAddress,
    typeAddress,
} from '../../test/userActions';
import {
    completeLoad,
    crashRenderer,
    failLoad,
    getLoadCount,
    getPendingUrl,
    pushState,
    setLoadProgress,
    tapLink,
} from '../../test/webView/engine';

describe('start page', () => {
    it('explains each empty section on the first day', async () => {
        await renderApp();

        expect(screen.getByText('The timer starts with your first page')).toBeOnTheScreen();
        expect(screen.getByText('Choose Bookmark in the menu of any page')).toBeOnTheScreen();
        expect(getControl('Limit a site')).toBeOnTheScreen();
    });

    it('shows the total, the focus ratio and the remaining quota of today', async () => {
        const domainLimits = [{ domain: 'example.com', dailyMinutes: 10 }];
        const app = await renderAppWithPage({ domainLimits, workHours: { enabled: true } });
        app.advanceClock(180_000);

        await pressButtons('Back');

        expect(getControl('Today')).toHaveTextContent(/3 min.*100%/);
        expect(getControl('example.com, 7 min left')).toBeOnTheScreen();
    });
});

describe('address editor', () => {
    it('opens with the full URL selected', async () => {
        await renderAppWithPage();

        openAddressEditor();

        expect(getAddressBar()).toHaveDisplayValue('https://example.com/');
        expect(getAddressBar()).toHaveProp('selectTextOnFocus', true);
    });

    it('empties the field on Clear', async () => {
        await renderAppWithPage();
        openAddressEditor();

        await pressButtons('Clear');

        expect(getAddressBar()).toHaveDisplayValue('');
    });

    it('loads nothing on Cancel', async () => {
        await renderAppWithPage();
        typeAddress('example.org');

        await pressButtons('Cancel');

        expect(getAddressBar()).toHaveTextContent('example.com');
        expect(getPendingUrl()).toBeNull();
    });

    it('keeps typed text when the page changes its URL', async () => {
        await renderAppWithPage();
        typeAddress('cats');

        pushState('https://example.com/next');

        expect(getAddressBar()).toHaveDisplayValue('cats');
    });

    it('refuses more than 8,192 characters with a message', async () => {
        await renderAppWithPage();

        submitAddress('a'.repeat(8193));

        expect(screen.getByText(/up to 8,192 characters/)).toBeOnTheScreen();
        expect(getPendingUrl()).toBeNull();
    });
});

describe('address suggestions', () => {
    it.each([
        ['cats', 'cats, Search with DuckDuckGo', 'https://duckduckgo.com/?q=cats'],
        ['example.org', 'example.org, Open this address', 'https://example.org/'],
        ['exam', 'Example, example.com', 'https://example.com/'],
    ])('for "%s" offer "%s", which loads %s', async (text, suggestionName, expectedUrl) => {
        await renderAppWithPage();
        loadPage('docs.example');
        typeAddress(text);

        await pressButtons(suggestionName);

        expect(getPendingUrl()).toBe(expectedUrl);
    });

    it('switch to an open tab without reloading it', async () => {
        await renderAppWithPage();
        await pressButtons('Tabs', 'New tab');
        openAddressEditor();

        await pressButtons('Example');

        expect(getControl('Timer')).toBeOnTheScreen();
        expect(getLoadCount()).toBe(1);
    });

    it('omit a distracting site before the user types', async () => {
        await renderAppWithPage({ distractingDomains: ['example.com'] });

        openAddressEditor();

        expect(queryControl('Example')).not.toBeOnTheScreen();
    });
});

describe('toolbar', () => {
    it('disables Back and Forward on a new tab', async () => {
        await renderApp();

        expect(getControl('Back')).toBeDisabled();
        expect(getControl('Forward')).toBeDisabled();
    });

    it('keeps the committed host while a navigation is pending', async () => {
        await renderAppWithPage();

        tapLink('https://example.org/');

        expect(getAddressBar()).toHaveTextContent('example.com');
    });

    it('marks an http page as not secure', async () => {
        await renderAppWithPage({ initialUrl: 'http://example.com/' });

        expect(screen.getByText('Not secure')).toBeOnTheScreen();
    });

    it('returns to the previous page on Back', async () => {
        await renderAppWithPage();
        loadPage('example.org');

        await pressButtons('Back');

        expect(getPendingUrl()).toBe('https://example.com/');
    });

    it('undoes Back on Forward', async () => {
        await renderAppWithPage();
        loadPage('example.org');
        await pressButtons('Back');
        completeLoad();

        await pressButtons('Forward');

        expect(getPendingUrl()).toBe('https://example.org/');
    });

    it('shows the progress of a reload', async () => {
        await renderAppWithPage();
        await pressButtons('Reload');

        setLoadProgress(0.4);

        expect(getControl('Loading page', 'progressbar')).toHaveAccessibilityValue({ now: 40 });
    });

    it('cancels a pending load on Stop', async () => {
        await renderAppWithPage();
        tapLink('https://example.org/');

        await pressButtons('Stop');

        expect(getPendingUrl()).toBeNull();
        expect(queryControl('Loading page', 'progressbar')).not.toBeOnTheScreen();
    });
});

describe('error page', () => {
    it.each([
        ['dns', 'Site not found', { android: /ERR_NAME_NOT_RESOLVED/, ios: /-1003/ }],
        ['connection', 'Can’t reach this site', { android: /ERR_CONNECTION_REFUSED/, ios: /-1004/ }],
        ['timeout', 'This is taking too long', { android: /ERR_TIMED_OUT/, ios: /-1001/ }],
        ['certificate', 'This connection isn’t private', { android: /SSL_UNTRUSTED/, ios: /-1202/ }],
    ])('explains a %s failure as "%s", with its code', async (failure, expectedTitle, expectedCodes) => {
        await renderApp({ initialUrl: 'https://example.org/' });

        failLoad(failure);

        expect(getHeading(expectedTitle)).toBeOnTheScreen();
        expect(screen.getByText(Platform.select(expectedCodes))).toBeOnTheScreen();
    });

    it('shows the attempted host and no timer', async () => {
        await renderAppWithPage();
        tapLink('https://example.org/story');

        failLoad('offline');

        expect(getAddressBar()).toHaveTextContent('example.org');
        expect(queryControl('Timer')).not.toBeOnTheScreen();
    });

    it('loads the attempted URL on Retry', async () => {
        await renderAppWithPage();
        tapLink('https://example.org/story');
        failLoad('offline');

        await pressButtons('Retry');

        expect(getPendingUrl()).toBe('https://example.org/story');
        expect(screen.queryByText('No connection')).not.toBeOnTheScreen();
    });
});

describe('renderer crash', () => {
    it('reloads the page', async () => {
        await renderAppWithPage();

        crashRenderer();

        expect(getPendingUrl()).toBe('https://example.com/');
    });

    it('shows an error page when it repeats', async () => {
        await renderAppWithPage();
        crashRenderer();

        crashRenderer();

        expect(getHeading('This page keeps crashing')).toBeOnTheScreen();
    });

    it('mounts a new web view on Retry', async () => {
        await renderAppWithPage();
        crashRenderer();
        crashRenderer();

        await pressButtons('Retry');

        expect(getPendingUrl()).toBe('https://example.com/');
    });
});
