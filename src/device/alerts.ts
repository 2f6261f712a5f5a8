import { Vibration } from 'react-native';
import NativeDevice from '../../specs/NativeDevice';
import type { Alerts } from '../types/device';

export function createPhoneAlerts(): Alerts {
    return {
        playSound: sound => NativeDevice.playSound(sound),
        vibrateDevice: () => Vibration.vibrate(),
    };
}
