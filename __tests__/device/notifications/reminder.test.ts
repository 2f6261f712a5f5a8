import notifee from '@notifee/react-native';
import { Platform } from 'react-native';
import { showReminder } from '../../../src/device/notifications/reminder';

it('attaches the chosen sound on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await showReminder({ title: 'Time for a break', body: '20 min', sound: 'bell' });

    expect(notifee.displayNotification).toHaveBeenCalledWith(expect.objectContaining({ ios: { sound: 'bell.wav' } }));
});

it('creates a channel without a sound on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await showReminder({ title: 'Time for a break', body: '20 min', sound: 'bell' });

    expect(notifee.createChannel).toHaveBeenCalledWith(expect.not.objectContaining({ sound: expect.anything() }));
});

it.each([
    { platform: 'android', expected: '&lt;1 min' },
    { platform: 'ios', expected: '<1 min' },
] as const)('encodes the body "<1 min" as $expected on $platform', async ({ platform, expected }) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await showReminder({ title: 'Time for a break', body: '<1 min', sound: 'bell' });

    expect(notifee.displayNotification).toHaveBeenCalledWith(expect.objectContaining({ body: expected }));
});

it.each(['android', 'ios'] as const)('uses a fixed notification id on %s', async platform => {
    jest.replaceProperty(Platform, 'OS', platform);

    await showReminder({ title: 'Time for a break', body: '20 min', sound: 'bell' });

    expect(notifee.displayNotification).toHaveBeenCalledWith(expect.objectContaining({ id: 'reminder' }));
});

it.each(['android', 'ios'] as const)('rejects when %s refuses the notification', async platform => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.mocked(notifee.displayNotification).mockRejectedValueOnce(new Error('Permission denied'));

    const result = showReminder({ title: 'Time for a break', body: '20 min', sound: 'bell' });

    await expect(result).rejects.toThrow('Permission denied');
});
