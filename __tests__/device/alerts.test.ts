import { Vibration } from 'react-native';
import NativeDevice from '../../specs/NativeDevice';
import { createPhoneAlerts } from '../../src/device/alerts';

it('plays the named sound through the native module', () => {
    createPhoneAlerts().playSound('bell');

    expect(NativeDevice.playSound).toHaveBeenCalledWith('bell');
});

it('vibrates the device once', () => {
    createPhoneAlerts().vibrateDevice();

    expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
});
