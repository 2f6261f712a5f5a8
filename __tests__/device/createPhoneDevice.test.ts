import notifee from '@notifee/react-native';
import { Appearance } from 'react-native';
import NativeDevice from '../../specs/NativeDevice';
import { createPhoneDevice } from '../../src/device/createPhoneDevice';

it('requests no notification permission at creation', () => {
    createPhoneDevice();

    expect(notifee.requestPermission).not.toHaveBeenCalled();
});

it('plays an impact through the native module', () => {
    createPhoneDevice().haptics.playImpact();

    expect(NativeDevice.playHaptic).toHaveBeenCalledTimes(1);
});

it.each([true, false])('passes background play %s to the native module', isEnabled => {
    createPhoneDevice().media.setBackgroundPlayEnabled(isEnabled);

    expect(NativeDevice.setBackgroundPlayEnabled).toHaveBeenCalledWith(isEnabled);
});

it('clears browsing data through the native module', async () => {
    await createPhoneDevice().clearBrowsingData();

    expect(NativeDevice.clearBrowsingData).toHaveBeenCalledTimes(1);
});

it('rejects when the native module fails to clear browsing data', async () => {
    jest.mocked(NativeDevice.clearBrowsingData).mockRejectedValueOnce(new Error('No WebView installed'));

    await expect(createPhoneDevice().clearBrowsingData()).rejects.toThrow('No WebView installed');
});

it.each([
    ['dark', 'dark'],
    ['system', 'unspecified'],
])('applies theme mode %s as color scheme %s', (themeMode, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    createPhoneDevice().setThemeMode(themeMode);

    expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});
