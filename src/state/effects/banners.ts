import type { Alerts } from '../../types/device';
import { getReminderText } from '../../utils/reminderText';
import type { PageHandles } from '../browser/pageHandles';
import type { NotificationService } from '../notifications';
import type { Effect } from '../runtime';

/** Sounds each new reminder, and ends fullscreen, which both platforms draw above the banner. */
export function createBannerEffect(alerts: Alerts, notifications: NotificationService, pages: PageHandles): Effect {
    return ({ previous, state: { banners, browser, preferences } }) => {
        const reminder = banners.reminder !== previous.banners.reminder && banners.reminder;
        const warning = banners.warning !== previous.banners.warning && banners.warning;
        if (reminder || warning) {
            pages.sendCommand(browser.activeTabId, { type: 'exitFullscreen' });
        }
        if (!reminder) {
            return;
        }
        const { sound } = preferences.sessionLimit;
        alerts.playSound(sound);
        alerts.vibrateDevice();
        if (browser.lifecycleState !== 'active' && preferences.settings.notificationsOn) {
            notifications.postReminder({ ...getReminderText(reminder.sessionMinutes), sound });
        }
    };
}
