import { fireEvent, screen } from '@testing-library/react-native';
import { createPageScript } from '../../../src/device/webView/pageScript';
import { completeLoad, getLoadCount, getPendingUrl, submitForm } from '../../../test/webView/engine';
import { renderLoadedPageView } from '../../../test/webView/renderPageView';
import {
    closePopupFromPage,
    emitWebViewEvent,
    getNativeConfig,
    isPopupOpen,
    loadPopupUrl,
    openBlankPopup,
    openPopup,
} from '../../../test/webView/windows';

function renderPopup() {
    const view = renderLoadedPageView({ shouldAllowPopupUrl: url => url !== 'https://blocked.example/' });
    openPopup('https://pay.example/checkout');
    return view;
}

describe('a popup', () => {
    it('is reported when it opens and closes, and its navigations are not', () => {
        const view = renderPopup();

        closePopupFromPage();

        expect(view.events).toEqual([
            { type: 'popup', isOpen: true },
            { type: 'popup', isOpen: false },
        ]);
    });

    it('leaves its opener loaded', () => {
        renderPopup();

        expect([getLoadCount(), getPendingUrl()]).toEqual([1, null]);
    });

    it.each([true, false])('is decided by native code, which receives isInteractive %s', isInteractive => {
        renderLoadedPageView({ isInteractive });

        expect(getNativeConfig()).toMatchObject({ isInteractive });
    });

    it('stays open while the user is in another tab', () => {
        const view = renderPopup();

        view.setProps({ isInteractive: false });

        expect(isPopupOpen()).toBe(true);
    });

    it('of another tab is ignored', () => {
        const view = renderLoadedPageView();

        emitWebViewEvent('popupOpen', '', 'tab-2');

        expect(view.events).toEqual([]);
    });

    it("runs the tab's page script with media suspended", () => {
        renderLoadedPageView({
            initialConfig: { isGrayscale: true, isMediaSuspended: false, isBackgroundPlayEnabled: true },
        });

        expect(getNativeConfig()?.popupScript).toBe(
            createPageScript({ isGrayscale: true, isMediaSuspended: true, isBackgroundPlayEnabled: false }),
        );
    });
});

describe('a popup closes', () => {
    it('on Close', () => {
        renderPopup();

        fireEvent.press(screen.getByRole('button', { name: 'Close pop-up' }));

        expect(isPopupOpen()).toBe(false);
    });

    it.each(['popupRequest', 'popupCommit'] as const)('on a %s of a refused URL', eventType => {
        renderPopup();

        emitWebViewEvent(eventType, 'https://blocked.example/');

        expect(isPopupOpen()).toBe(false);
    });

    it('after one refusal, although the refused URL still commits', () => {
        const shouldAllowPopupUrl = jest.fn(() => false);
        renderLoadedPageView({ shouldAllowPopupUrl });

        openPopup('https://blocked.example/');

        expect(shouldAllowPopupUrl).toHaveBeenCalledTimes(1);
    });

    it('when its URL is refused after the opener navigates', () => {
        const view = renderPopup();
        view.setProps({ shouldAllowPopupUrl: () => false });

        submitForm('https://example.org/');
        completeLoad();

        expect(isPopupOpen()).toBe(false);
    });

    it.each(['closePopup', 'goBack', 'goForward', 'reloadPage'] as const)('on %s', methodName => {
        const view = renderPopup();

        view.callHandle(handle => handle[methodName]?.());

        expect(isPopupOpen()).toBe(false);
    });

    it('on a new request', () => {
        const view = renderPopup();

        view.requestUrl('https://example.org/');

        expect(isPopupOpen()).toBe(false);
    });

    it('when its tab unmounts', () => {
        renderPopup();

        screen.unmount();

        expect(isPopupOpen('tab-1')).toBe(false);
    });
});

describe("a popup's link to another app", () => {
    it('is passed to shouldAllowNavigation', () => {
        const view = renderPopup();

        emitWebViewEvent('popupRequest', 'bank://approve');

        expect(view.shouldAllowNavigation.mock.calls).toEqual([['bank://approve']]);
    });

    it('leaves a popup with a page open', () => {
        renderPopup();

        emitWebViewEvent('popupRequest', 'bank://approve');

        expect(isPopupOpen()).toBe(true);
    });

    it('closes a blank popup', () => {
        renderLoadedPageView();
        openBlankPopup();

        emitWebViewEvent('popupRequest', 'bank://approve');

        expect(isPopupOpen()).toBe(false);
    });
});

describe('the popup header', () => {
    it('names no host for about:blank', () => {
        renderPopup();

        loadPopupUrl('about:blank');

        expect(screen.getByRole('heading')).toHaveTextContent('Pop-up');
    });

    it('names the host that a blank popup then loads', () => {
        renderLoadedPageView();
        openPopup('about:blank');

        loadPopupUrl('https://login.example/start');

        expect(screen.getByRole('heading')).toHaveTextContent('login.example');
    });

    it('keeps the committed host while another is only requested', () => {
        renderPopup();

        emitWebViewEvent('popupRequest', 'https://bank.example/');

        expect(screen.getByRole('heading')).toHaveTextContent('pay.example');
    });

    it('marks an http page as not secure', () => {
        renderPopup();

        loadPopupUrl('http://pay.example/');

        expect(screen.getByText('Not secure')).toBeOnTheScreen();
    });

    it('reports a failed load', () => {
        renderPopup();

        emitWebViewEvent('popupError');

        expect(screen.getByText('Couldn’t load this page')).toBeOnTheScreen();
    });

    it('drops the failure at the next request', () => {
        renderPopup();
        emitWebViewEvent('popupError');

        emitWebViewEvent('popupRequest', 'https://pay.example/retry');

        expect(screen.queryByText('Couldn’t load this page')).toBeNull();
    });

    it('is removed by window.close()', () => {
        renderPopup();

        closePopupFromPage();

        expect(screen.queryByRole('heading')).toBeNull();
    });
});
