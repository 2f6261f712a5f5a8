import { AccessibilityInfo, DeviceEventEmitter } from 'react-native';
import { createPhoneScreenReader } from '../../src/device/screenReader';
import { flushPromises } from '../../test/fakeDevice';

it('reports a screen reader that was enabled before launch', async () => {
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);

    const screenReader = createPhoneScreenReader();
    await flushPromises();

    expect(screenReader.isEnabled()).toBe(true);
});

it('reports a screen reader that is enabled later', async () => {
    jest.mocked(AccessibilityInfo.addEventListener).mockImplementationOnce((eventName, listener) =>
        DeviceEventEmitter.addListener(eventName, listener),
    );
    const screenReader = createPhoneScreenReader();
    await flushPromises();

    DeviceEventEmitter.emit('screenReaderChanged', true);

    expect(screenReader.isEnabled()).toBe(true);
});
