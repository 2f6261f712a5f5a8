import { act, render, screen } from '@testing-library/react-native';
import { App } from '../App';
import { applySettings } from '../dev/applySettings';
import { PhonePageView } from '../src/device/webView/PhonePageView';
import { PhoneReaderView } from '../src/device/webView/PhoneReaderView';
import { createServices } from '../src/state/createServices';
import { createFakeDevice, flushPromises, getRestartOptions } from './fakeDevice';
import { assertKnownFields } from './knownFields';
import { assertKnownSettings, splitOptions } from './options';
import { setViewCommandsHeld } from './webView/engine';

// The app's timeouts run on the device's clock. Jest's timers hold only animation frames,
// which would otherwise render outside `act`. A constant `now` also speeds up rendering, because React
// captures debug stacks for only the first 10,000 elements of each second.
beforeEach(() => {
    jest.useFakeTimers({
        now: new Date(2027, 2, 10, 10),
        doNotFake: ['nextTick', 'performance', 'queueMicrotask', 'setImmediate'],
    });
});

/** Lets pending storage calls finish, and renders their results. */
export function flushUpdates() {
    return act(flushPromises);
}

function createTestServices({ deviceOverrides = {}, ...deviceOptions }) {
    const device = { ...createFakeDevice(deviceOptions), PageView: PhonePageView, ReaderView: PhoneReaderView };
    assertKnownFields('deviceOverrides', deviceOverrides, device);
    return createServices({ ...device, ...deviceOverrides });
}

export async function renderServices(services) {
    const { device } = services;
    setViewCommandsHeld(false);
    render(<App services={services} />);
    await flushUpdates();

    return {
        services,
        device,
        advanceClock: durationMs => act(() => device.clock.advanceTime(durationMs)),
        applySettings(input) {
            assertKnownSettings(input);
            return act(() => applySettings(services, input));
        },
        /** Delivers `url` as a link from another app. */
        emitIncomingLink(url) {
            device.links.emitUrl(url);
            return flushUpdates();
        },
        /** In the background, Android also holds its view commands. */
        setForeground(isForeground) {
            setViewCommandsHeld(!isForeground);
            act(() => device.lifecycle.setState(isForeground ? 'active' : 'background'));
            return flushUpdates();
        },
        /** Kills the app once its started writes have finished, and launches it on the same stored data. */
        async restartApp(options = {}) {
            await flushUpdates();
            const restartOptions = getRestartOptions(device);
            screen.unmount();
            return launchApp({ ...restartOptions, ...options });
        },
    };
}

/** Renders the real App and web view adapter on whatever `options.store` holds: by default, a fresh install. */
export function launchApp(options = {}) {
    return renderServices(createTestServices(options));
}

/** Like `launchApp`, but past Welcome and with `settings`, as `applySettings` takes them. */
export async function renderApp({ deviceOverrides, ...options } = {}) {
    const { deviceOptions, settings } = splitOptions(options);
    const services = createTestServices({ ...deviceOptions, deviceOverrides });
    await services.loadPromise;
    applySettings(services, settings);
    return renderServices(services);
}
