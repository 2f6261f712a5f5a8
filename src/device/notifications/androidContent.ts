import { AndroidDefaults, type NotificationAndroid } from '@notifee/react-native';

export const ANDROID_NOTIFICATION_DEFAULTS: NotificationAndroid = {
    smallIcon: 'ic_notification',
    // The id 'default' makes a tap open the app.
    pressAction: { id: 'default' },
    // Android 7 has no channels, and there notifee's default value adds the system sound.
    defaults: [AndroidDefaults.LIGHTS],
};

/** notifee renders the title and body of an Android notification as HTML. */
export function escapeHtml(text: string): string {
    return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
}
