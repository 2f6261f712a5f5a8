import { Linking, Platform, Share } from 'react-native';
import type { Links } from '../types/device';

// Must also be listed under <queries> in AndroidManifest.xml.
const DEFAULT_APPS_ACTION = 'android.settings.MANAGE_DEFAULT_APPS_SETTINGS';

const EXTERNAL_URL_PATTERN = /^(tel|mailto|sms):/i;

async function openExternalUrl(url: string): Promise<void> {
    if (!EXTERNAL_URL_PATTERN.test(url)) {
        throw new RangeError(`url must have the scheme tel, mailto or sms, got ${url}`);
    }
    await Linking.openURL(url);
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
        shareUrl,
        openAppSettings: () => Linking.openSettings(),
        openDefaultBrowserSettings: Platform.OS === 'android' ? openDefaultAppsSettings : null,
    };
}
