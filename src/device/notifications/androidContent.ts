import { AndroidDefaults, type NotificationAndroid } from '@notifee/react-native';

export const ANDROID_NOTIFICATION_DEFAULTS: NotificationAndroid = {
    smallIcon: 'ic_notification',
    // The id 'default' makes a tap open the app.
    pressAction: { id: 'default' },
    // Android 7 has no channels, and there notifee's default value adds the system sound.
    defaults: [AndroidDefaults.LIGHTS],
};
