import Clipboard from '@react-native-clipboard/clipboard';
import { Linking, Platform, Share } from 'react-native';
import NativeDevice from '../../specs/NativeDevice';
import type { Links } from '../types/device';
import { getScheme } from '../utils/url';
import { hasEngineScheme, isHttpUrl } from './webView/pageUrls';

// Must also be listed under <queries> in AndroidManifest.xml.
const DEFAULT_APPS_ACTION = 'android.settings.MANAGE_DEFAULT_APPS_SETTINGS';

// These address local data, run script or name an Android component. The empty string is a URL without a scheme.
const REFUSED_SCHEMES = ['', 'file', 'content', 'javascript', 'intent', 'android-app'];

async function openExternalUrl(url: string): Promise<void> {
    if (hasEngineScheme(url) || REFUSED_SCHEMES.includes(getScheme(url))) {
        throw new RangeError(`url must have the scheme of another app, got ${url}`);
    }
    // On Android, Linking omits CATEGORY_BROWSABLE and so reaches activities that accept no links from the web.
    await (Platform.OS === 'android' ? NativeDevice.openBrowsableUrl(url) : Linking.openURL(url));
}

async function openInOtherBrowser(url: string): Promise<void> {
    if (!isHttpUrl(url)) {
        throw new RangeError(`url must be http(s), got ${url}`);
    }
    // Linking opens the default browser, which can be Awhile only on Android.
    await (Platform.OS === 'android' ? NativeDevice.openInOtherBrowser(url) : Linking.openURL(url));
}

async function shareUrl(url: string): Promise<void> {
    // Android ignores the `url` field.
    await Share.share(Platform.OS === 'android' ? { message: url } : { url });
}

async function openDefaultAppsSettings(): Promise<void> {
    try {
        await Linking.sendIntent(DEFAULT_APPS_ACTION);
    } catch {
        // Some vendors omit that screen. The app's own settings page also has the browser role.
        await Linking.openSettings();
    }
}

export function createPhoneLinks(): Links {
    return {
        getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
        subscribe(listener) {
            const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
            return () => subscription.remove();
        },
        openExternalUrl,
        openInOtherBrowser,
        copyUrl: async url => Clipboard.setString(url),
        shareUrl,
        openAppSettings: () => Linking.openSettings(),
        openDefaultBrowserSettings: Platform.OS === 'android' ? openDefaultAppsSettings : null,
    };
}
