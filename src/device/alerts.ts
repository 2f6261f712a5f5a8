import { Vibration } from 'react-native';
import NativeDevice from '../../specs/NativeDevice';
import type { Alerts } from '../types/device';
import { createBannerAlerts } from './banner';

export function createPhoneAlerts(): Alerts {
    return {
        ...createBannerAlerts(),
        playSound: sound => NativeDevice.playSound(sound),
        vibrateDevice: () => Vibration.vibrate(),
    };
}
