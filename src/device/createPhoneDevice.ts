import { Appearance } from 'react-native';
import NativeDevice from '../../specs/NativeDevice';
import type { Device } from '../types/device';
import { createPhoneAlerts } from './alerts';
import { createPhoneClock } from './clock';
import { createPhoneFiles } from './files';
import { createPhoneLifecycle } from './lifecycle';
import { createPhoneLinks } from './links';
import { createPhoneNetwork } from './network';
import { createPhoneNotifications } from './notifications/createPhoneNotifications';
import { createPhoneScreenReader } from './screenReader';
import { createPhoneStore } from './store';
import { PhonePageView } from './webView/PhonePageView';
import { PhoneReaderView } from './webView/PhoneReaderView';

export function createPhoneDevice(): Device {
    return {
        store: createPhoneStore(),
        alerts: createPhoneAlerts(),
        haptics: { playImpact: () => NativeDevice.playHaptic() },
        clock: createPhoneClock(),
        lifecycle: createPhoneLifecycle(),
        network: createPhoneNetwork(),
        screenReader: createPhoneScreenReader(),
        links: createPhoneLinks(),
        files: createPhoneFiles(),
        notifications: createPhoneNotifications(),
        media: { setBackgroundPlayEnabled: isEnabled => NativeDevice.setBackgroundPlayEnabled(isEnabled) },
        PageView: PhonePageView,
        ReaderView: PhoneReaderView,
        setThemeMode: themeMode => Appearance.setColorScheme(themeMode === 'system' ? 'unspecified' : themeMode),
        clearBrowsingData: () => NativeDevice.clearBrowsingData(),
    };
}
