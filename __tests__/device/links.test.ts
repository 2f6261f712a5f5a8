import Clipboard from '@react-native-clipboard/clipboard';
import { DeviceEventEmitter, Linking, Platform, Share } from 'react-native';
import NativeDevice from '../../specs/NativeDevice';
import { createPhoneLinks } from '../../src/device/links';

const linking = jest.mocked(Linking);

beforeEach(() => {
    DeviceEventEmitter.removeAllListeners('url');
    linking.addEventListener.mockImplementation((eventName, listener) =>
        DeviceEventEmitter.addListener(eventName, listener),
    );
});
afterEach(() => jest.restoreAllMocks());

describe('incoming links', () => {
    it.each([
        { initialUrl: 'https://example.com/', expected: 'https://example.com/' },
        { initialUrl: null, expected: null },
    ])('returns the initial URL $expected', async ({ initialUrl, expected }) => {
        linking.getInitialURL.mockResolvedValueOnce(initialUrl);

        expect(await createPhoneLinks().getInitialUrl()).toBe(expected);
    });

    it('passes a link to a subscriber', () => {
        const listener = jest.fn();
        createPhoneLinks().subscribe(listener);

        DeviceEventEmitter.emit('url', { url: 'https://example.com/' });

        expect(listener).toHaveBeenCalledWith('https://example.com/');
    });

    it('does not call an unsubscribed listener', () => {
        const listener = jest.fn();
        const unsubscribe = createPhoneLinks().subscribe(listener);

        unsubscribe();
        DeviceEventEmitter.emit('url', { url: 'https://example.com/' });

        expect(listener).not.toHaveBeenCalled();
    });
});

describe('openExternalUrl', () => {
    const openUrl = jest.mocked(Platform.select({ android: NativeDevice.openBrowsableUrl, default: Linking.openURL }));

    it.each([
        'tel:5550100',
        'SMS:5550100',
        'geo:0,0?q=cafe',
        'upi://pay?pa=shop@bank',
        'com.example.app:/callback?code=1',
    ])('opens %s', async url => {
        await createPhoneLinks().openExternalUrl(url);

        expect(openUrl).toHaveBeenCalledWith(url);
    });

    it.each([
        'https://example.com/?tel:1',
        'intent://scan#Intent;component=com.example/.Private;end',
        'android-app://com.example',
        'FILE:///notes.txt',
        ' file:///notes.txt',
        'content://contacts/1',
        'javascript:alert(1)',
        'data:text/html,hello',
        'example.com',
    ])('rejects %p', async url => {
        await expect(createPhoneLinks().openExternalUrl(url)).rejects.toThrow(RangeError);
    });

    it('rejects when no app handles the URL', async () => {
        openUrl.mockRejectedValueOnce(new Error('No activity found'));

        await expect(createPhoneLinks().openExternalUrl('tel:5550100')).rejects.toThrow('No activity found');
    });
});

describe('openInOtherBrowser', () => {
    const openUrl = jest.mocked(
        Platform.select({ android: NativeDevice.openInOtherBrowser, default: Linking.openURL }),
    );

    it('opens an https URL', async () => {
        await createPhoneLinks().openInOtherBrowser('https://example.com/');

        expect(openUrl).toHaveBeenCalledWith('https://example.com/');
    });

    it('rejects a URL that is not http(s)', async () => {
        await expect(createPhoneLinks().openInOtherBrowser('file:///notes.txt')).rejects.toThrow(RangeError);
    });

    it('rejects when there is no other browser', async () => {
        openUrl.mockRejectedValueOnce(new Error('No other browser'));

        await expect(createPhoneLinks().openInOtherBrowser('https://example.com/')).rejects.toThrow('No other browser');
    });
});

describe('copyUrl', () => {
    it('writes the URL to the clipboard', async () => {
        await createPhoneLinks().copyUrl('https://example.com/');

        expect(Clipboard.setString).toHaveBeenCalledWith('https://example.com/');
    });
});

describe('shareUrl', () => {
    it.each([
        { platform: 'android', expected: { message: 'https://example.com/' } },
        { platform: 'ios', expected: { url: 'https://example.com/' } },
    ] as const)('shares $expected on $platform', async ({ platform, expected }) => {
        jest.replaceProperty(Platform, 'OS', platform);
        jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

        await createPhoneLinks().shareUrl('https://example.com/');

        expect(Share.share).toHaveBeenCalledWith(expected);
    });
});

describe('system settings', () => {
    it('opens the settings of the app', async () => {
        await createPhoneLinks().openAppSettings();

        expect(linking.openSettings).toHaveBeenCalledTimes(1);
    });

    it('opens the default apps screen on Android', async () => {
        jest.replaceProperty(Platform, 'OS', 'android');

        await createPhoneLinks().openDefaultBrowserSettings?.();

        expect(linking.sendIntent).toHaveBeenCalledWith('android.settings.MANAGE_DEFAULT_APPS_SETTINGS');
    });

    it('opens the settings of the app when Android has no default apps screen', async () => {
        jest.replaceProperty(Platform, 'OS', 'android');
        linking.sendIntent.mockRejectedValueOnce(new Error('Could not launch Intent'));

        await createPhoneLinks().openDefaultBrowserSettings?.();

        expect(linking.openSettings).toHaveBeenCalledTimes(1);
    });

    it('has no default browser settings on iOS', () => {
        jest.replaceProperty(Platform, 'OS', 'ios');

        expect(createPhoneLinks().openDefaultBrowserSettings).toBeNull();
    });
});
