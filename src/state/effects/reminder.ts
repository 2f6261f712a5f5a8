import type { Alerts } from '../../types/device';
import { getReminderText } from '../../utils/reminderText';
import type { PageHandles } from '../browser/pageHandles';
import type { NotificationService } from '../notifications';
import type { Effect } from '../runtime';

export function createReminderEffect(alerts: Alerts, notifications: NotificationService, pages: PageHandles): Effect {
    return ({ previous, state: { banners, browser, preferences } }) => {
        if (!banners.reminder || banners.reminder === previous.banners.reminder) {
            return;
        }
        const { sound } = preferences.sessionLimit;
        alerts.playSound(sound);
        alerts.vibrateDevice();
        // Fullscreen video is drawn above the banner on both platforms.
        pages.sendCommand(browser.activeTabId, { type: 'exitFullscreen' });
        if (browser.lifecycleState !== 'active' && preferences.settings.notificationsOn) {
            notifications.postReminder({ ...getReminderText(banners.reminder.sessionMinutes), sound });
        }
    };
}
