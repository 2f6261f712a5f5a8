import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { renderApp } from '../../test/renderApp';
import {
    getControl,
    getHeading,
    loadPage,
    pressButtons,
    pressSystemBack,
    queryControl,
    renderAppWithPage,
} from '../../test/userActions';
import { getPendingUrl, longPressLink, tapLink } from '../../test/webView/engine';

const exitSpy = jest.spyOn(BackHandler, 'exitApp');

describe('system Back', () => {
    it('returns to the previous page', async () => {
        await renderAppWithPage();
        loadPage('example.org');

        await pressSystemBack();

        expect(getPendingUrl()).toBe('https://example.com/');
        expect(exitSpy).not.toHaveBeenCalled();
    });

    it('leaves the app from the start page', async () => {
        await renderApp();

        await pressSystemBack();

        expect(exitSpy).toHaveBeenCalledTimes(1);
    });

    it.each([
        ['the address editor', ['Search or enter address']],
        ['the menu', ['Menu']],
        ['the find bar', ['Menu', 'Find in page']],
        ['the reader view', ['Menu', 'Reader view']],
        ['the Dashboard', ['Dashboard']],
    ])('closes %s and keeps the page', async (_, buttonNames) => {
        await renderAppWithPage();
        await pressButtons(...buttonNames);

        await pressSystemBack();

        expect(getControl('Reload')).toBeOnTheScreen();
        expect(exitSpy).not.toHaveBeenCalled();
    });

    it('closes the link sheet and keeps the page', async () => {
        await renderAppWithPage();
        longPressLink('https://example.org/');

        await pressSystemBack();

        expect(getControl('Reload')).toBeOnTheScreen();
        expect(exitSpy).not.toHaveBeenCalled();
    });

    it('closes a dialog and keeps its screen', async () => {
        await renderApp();
        await pressButtons('Limit a site', 'Add a limit');

        await pressSystemBack();

        expect(queryControl('Save')).not.toBeOnTheScreen();
        expect(getHeading('Domain limits')).toBeOnTheScreen();
    });

    it('leaves Blocked in one step', async () => {
        const app = await renderAppWithPage({ domainLimits: [{ domain: 'example.com', dailyMinutes: 1 }] });
        loadPage('example.com/second');
        app.advanceClock(60_000);

        await pressSystemBack();

        expect(getHeading('Awhile')).toBeOnTheScreen();
    });

    it('returns to Blocked from Domain limits', async () => {
        const app = await renderAppWithPage({ domainLimits: [{ domain: 'example.com', dailyMinutes: 1 }] });
        app.advanceClock(60_000);
        await pressButtons('Edit limit', 'Cancel');

        await pressSystemBack();

        expect(screen.getByText('Available again at 00:00')).toBeOnTheScreen();
    });

    it('leaves the interstitial for the page underneath', async () => {
        await renderAppWithPage({ distractingDomains: ['feed.example'], settings: { isInterstitialEnabled: true } });
        tapLink('https://feed.example/');

        await pressSystemBack();

        expect(getControl('Timer')).toHaveAccessibleName(/example\.com/);
    });

    it('closes the menu over the start page without leaving the app', async () => {
        await renderApp();
        await pressButtons('Menu');

        await pressSystemBack();

        expect(getHeading('Awhile')).toBeOnTheScreen();
        expect(exitSpy).not.toHaveBeenCalled();
    });
});

describe('system Back on Blocked', () => {
    const BLOCKED_URL = 'https://feed.example/';
    const BEDTIME = {
        time: '2027-03-10T23:30:00Z',
        nightlyBlockSchedule: { enabled: true },
        distractingDomains: ['feed.example'],
    };

    it('returns to the app whose link launched Awhile', async () => {
        await renderApp({ ...BEDTIME, initialUrl: BLOCKED_URL });

        await pressSystemBack();

        expect(exitSpy).toHaveBeenCalledTimes(1);
        expect(getHeading('Awhile')).toBeOnTheScreen();
    });

    it('returns to the app whose link opened a second tab, and closes that tab', async () => {
        const app = await renderAppWithPage(BEDTIME);
        await app.emitIncomingLink(BLOCKED_URL);

        await pressSystemBack();

        expect(exitSpy).toHaveBeenCalledTimes(1);
        expect(getControl('Tabs, 1 open')).toBeOnTheScreen();
    });

    it('stays in Awhile when a page that another app opened is underneath', async () => {
        await renderAppWithPage(BEDTIME);
        tapLink(BLOCKED_URL);

        await pressSystemBack();

        expect(exitSpy).not.toHaveBeenCalled();
    });

    it('stays in Awhile when a page opened the tab', async () => {
        await renderAppWithPage(BEDTIME);
        longPressLink(BLOCKED_URL);
        await pressButtons('Open in new tab');

        await pressSystemBack();

        expect(exitSpy).not.toHaveBeenCalled();
    });
});
