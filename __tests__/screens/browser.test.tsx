import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderApp } from '../../test/renderApp';
import {
    getAddressBar,
    getControl,
    getHeading,
    loadPage,
    pressButtons,
    queryControl,
    renderAppWithPage,
} from '../../test/userActions';
import {
    completeLoad,
    crashRenderer,
    failLoad,
    getPendingUrl,
    setLoadProgress,
    tapLink,
} from '../../test/webView/engine';

describe('start page', () => {
    it.each(['The timer starts with your first page', 'Choose Bookmark in the menu of any page', 'Limit a site'])(
        'says "%s" on the first day',
        async expectedText => {
            await renderApp();

            expect(screen.getByText(expectedText)).toBeOnTheScreen();
        },
    );

    it('shows today’s total with its focus ratio', async () => {
        const app = await renderAppWithPage({ workHours: { enabled: true } });
        app.advanceClock(180_000);

        await pressButtons('Back');

        expect(getControl('Today')).toHaveTextContent(/3 min.*100%/);
    });

    it('shows the remaining quota', async () => {
        const app = await renderAppWithPage({ domainLimits: [{ domain: 'example.com', dailyMinutes: 10 }] });
        app.advanceClock(180_000);

        await pressButtons('Back');

        expect(getControl('example.com, 7 min left')).toBeOnTheScreen();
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
