import notifee, { AndroidImportance, type AndroidChannel } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { ReminderNotification } from '../../types/device';
import { escapeHtml } from '../../utils/escapeHtml';
import { ANDROID_NOTIFICATION_DEFAULTS } from './androidContent';

// A fixed id makes a repeated reminder replace the previous one.
const NOTIFICATION_ID = 'reminder';

// The channel has no sound, because `Alerts.playSound` also works in the background on Android.
const CHANNEL: AndroidChannel = { id: 'reminders', name: 'Session reminders', importance: AndroidImportance.HIGH };

export async function showReminder({ title, body, sound }: ReminderNotification): Promise<void> {
    if (Platform.OS === 'ios') {
        await notifee.displayNotification({ id: NOTIFICATION_ID, title, body, ios: { sound: `${sound}.wav` } });
        return;
    }

    await notifee.createChannel(CHANNEL);
    await notifee.displayNotification({
        id: NOTIFICATION_ID,
        // notifee renders the title and body of an Android notification as HTML.
        title: escapeHtml(title),
        body: escapeHtml(body),
        android: { ...ANDROID_NOTIFICATION_DEFAULTS, channelId: CHANNEL.id },
    });
}
