import { BackHandler } from 'react-native';
import { renderApp } from '../../test/renderApp';
import {
    getAddressBar,
    getControl,
    getHeading,
    loadPage,
    pressSystemBack,
    renderAppWithPage,
    submitAddress,
} from '../../test/userActions';
import { completeLoad, failLoad, getPendingUrl, tapLink } from '../../test/webView/engine';

const exitSpy = jest.spyOn(BackHandler, 'exitApp');

describe('system Back', () => {
    it('returns to the app that sent the link, and leaves no tab behind', async () => {
        const app = await renderAppWithPage();
        await app.emitIncomingLink('https://example.org/');
        completeLoad();

        await pressSystemBack();

        expect(exitSpy).toHaveBeenCalledTimes(1);
        expect(getControl('Tabs, 1 open')).toBeOnTheScreen();
    });

    it('goes from an error page to the page before it', async () => {
        await renderAppWithPage();
        tapLink('https://nosuch.test/');
        failLoad('dns');

        await pressSystemBack();

        expect(getPendingUrl()).toBe('https://example.com/');
    });

    it('uncovers the page beneath a certificate error without loading it again', async () => {
        await renderAppWithPage();
        tapLink('https://example.org/');
        failLoad('certificate');

        await pressSystemBack();

        expect(getAddressBar()).toHaveTextContent('example.com');
        expect(getPendingUrl()).toBeNull();
    });

    it('goes from the error page of a first load to the start page', async () => {
        await renderApp();
        submitAddress('nosuch.test');
        failLoad('dns');

        await pressSystemBack();

        expect(getHeading('Awhile')).toBeOnTheScreen();
        expect(exitSpy).not.toHaveBeenCalled();
    });

    it('continues through the earlier pages after leaving Blocked', async () => {
        const app = await renderAppWithPage({ domainLimits: [{ domain: 'fourth.example', dailyMinutes: 1 }] });
        loadPage('second.example');
        loadPage('third.example');
        loadPage('fourth.example');
        app.advanceClock(60_000);
        await pressSystemBack();
        completeLoad();

        await pressSystemBack();

        expect(getPendingUrl()).toBe('https://second.example/');
    });
});
