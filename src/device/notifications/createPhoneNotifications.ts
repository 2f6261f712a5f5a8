import notifee, { AuthorizationStatus, type NotificationSettings } from '@notifee/react-native';
import type { Notifications } from '../../types/device';
import { createMediaService } from './mediaService';
import { showReminder } from './reminder';

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
    return [AuthorizationStatus.AUTHORIZED, AuthorizationStatus.PROVISIONAL].includes(authorizationStatus);
}

export function createPhoneNotifications(): Notifications {
    return {
        ...createMediaService(),
        hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
        requestPermission: async () => isAuthorized(await notifee.requestPermission({ badge: false, carPlay: false })),
        showReminder,
    };
}
