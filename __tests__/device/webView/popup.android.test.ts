import { act } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import { renderLoadedPageView } from '../../../test/webView/renderPageView';
import { closePopupFromPage, isPopupOpen, openPopup } from '../../../test/webView/windows';

const exitSpy = jest.spyOn(BackHandler, 'exitApp');

function emitBackPress() {
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

describe('system Back', () => {
    it('closes a popup instead of leaving the app', () => {
        renderLoadedPageView();
        openPopup('https://pay.example/');

        emitBackPress();

        expect(isPopupOpen()).toBe(false);
        expect(exitSpy).not.toHaveBeenCalled();
    });

    it('leaves the popup of a tab that is not interactive', () => {
        const view = renderLoadedPageView();
        openPopup('https://pay.example/');
        view.setProps({ isInteractive: false });

        emitBackPress();

        expect(isPopupOpen()).toBe(true);
    });

    it('is not intercepted after the popup has closed', () => {
        renderLoadedPageView();
        openPopup('https://pay.example/');
        closePopupFromPage();

        emitBackPress();

        expect(exitSpy).toHaveBeenCalledTimes(1);
    });
});
