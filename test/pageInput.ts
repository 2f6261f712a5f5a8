import { act, fireEvent } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { getControl, renderAppWithPage } from './userActions';
import { postPageMessage } from './webView/engine';

export function scrollDown(screenCount = 1) {
    postPageMessage({ type: 'scroll', screenCount, videoScreenCount: 0, direction: 'down' });
}

export function scrollUp() {
    postPageMessage({ type: 'scroll', screenCount: 0, videoScreenCount: 0, direction: 'up' });
}

export function setKeyboardOpen(isOpen) {
    const event = { endCoordinates: { screenX: 0, screenY: 500, width: 390, height: isOpen ? 300 : 0 } };
    return act(async () => DeviceEventEmitter.emit(isOpen ? 'keyboardDidShow' : 'keyboardDidHide', event));
}

export function expandTimer() {
    fireEvent(getControl('Timer'), 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
}

/** Like `renderAppWithPage`, with a scroll stop every 10 screens on example.com and example.org. */
export function renderFeed() {
    return renderAppWithPage({
        distractingDomains: ['example.com', 'example.org'],
        settings: { scrollThresholdScreenCount: 10 },
    });
}
