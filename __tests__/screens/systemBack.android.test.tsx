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
import { getPendingUrl, tapLink } from '../../test/webView/engine';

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
        ['the Dashboard', ['Dashboard']],
    ])('closes %s and keeps the page', async (_, buttonNames) => {
        await renderAppWithPage();
        await pressButtons(...buttonNames);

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
