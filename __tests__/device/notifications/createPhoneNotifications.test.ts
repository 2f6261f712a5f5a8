import notifee, { AuthorizationStatus, type NotificationSettings } from '@notifee/react-native';
import { createPhoneNotifications } from '../../../src/device/notifications/createPhoneNotifications';

describe.each([
    { status: 'NOT_DETERMINED', expected: false },
    { status: 'DENIED', expected: false },
    { status: 'AUTHORIZED', expected: true },
    { status: 'PROVISIONAL', expected: true },
] as const)('authorization status $status', ({ status, expected }) => {
    const settings = { authorizationStatus: AuthorizationStatus[status] } as NotificationSettings;

    it(`resolves hasPermission to ${expected}`, async () => {
        jest.mocked(notifee.getNotificationSettings).mockResolvedValueOnce(settings);

        expect(await createPhoneNotifications().hasPermission()).toBe(expected);
    });

    it(`resolves requestPermission to ${expected}`, async () => {
        jest.mocked(notifee.requestPermission).mockResolvedValueOnce(settings);

        expect(await createPhoneNotifications().requestPermission()).toBe(expected);
    });
});
