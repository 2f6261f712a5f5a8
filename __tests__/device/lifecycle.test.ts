import { AppState, DeviceEventEmitter } from 'react-native';
import { createPhoneLifecycle } from '../../src/device/lifecycle';

beforeEach(() => {
    DeviceEventEmitter.removeAllListeners('change');
    jest.mocked(AppState.addEventListener).mockImplementation((eventName, listener) =>
        DeviceEventEmitter.addListener(eventName, listener),
    );
});

describe.each([
    { appState: 'active', expected: 'active' },
    { appState: 'inactive', expected: 'inactive' },
    { appState: 'background', expected: 'background' },
    { appState: 'unknown', expected: 'inactive' },
] as const)('AppState $appState', ({ appState, expected }) => {
    it(`is returned as ${expected}`, () => {
        const lifecycle = createPhoneLifecycle();

        AppState.currentState = appState;

        expect(lifecycle.getState()).toBe(expected);
    });

    it(`reaches a subscriber as ${expected}`, () => {
        const listener = jest.fn();
        createPhoneLifecycle().subscribe(listener);

        DeviceEventEmitter.emit('change', appState);

        expect(listener).toHaveBeenCalledWith(expected);
    });
});

it('does not call an unsubscribed listener', () => {
    const listener = jest.fn();
    const unsubscribe = createPhoneLifecycle().subscribe(listener);

    unsubscribe();
    DeviceEventEmitter.emit('change', 'background');

    expect(listener).not.toHaveBeenCalled();
});
