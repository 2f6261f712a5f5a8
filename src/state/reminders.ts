import { SECOND_MS } from '../constants/time';
import type { Banner, Device } from '../types/device';
import type { SessionState } from '../types/usage';
import { getReminderText } from '../utils/reminderText';
import type { Tabs } from './browser/tabs';
import type { NotificationService } from './notifications';
import type { Preferences } from './preferences';

const QUOTA_WARNING_DURATION_MS = 10 * SECOND_MS;

interface Dependencies {
    device: Device;
    preferences: Preferences;
    tabs: Tabs;
    notifications: NotificationService;
}

export type Reminders = ReturnType<typeof createReminders>;

export function createReminders({ device: { alerts, clock }, preferences, tabs, notifications }: Dependencies) {
    const getBanner = () => alerts.bannerStore.getState().banner;

    function showReminder(session: SessionState, isAppActive: boolean) {
        const { sound } = preferences.sessionLimit.getValue();
        const sessionMinutes = Math.floor(session.activeSec / 60);
        alerts.playSound(sound);
        alerts.vibrateDevice();
        alerts.showBanner({ kind: 'reminder', sessionMinutes });
        // Fullscreen video is drawn above the banner on both platforms.
        tabs.sendCommand(tabs.getActiveTab().id, { type: 'exitFullscreen' });
        if (!isAppActive) {
            notifications.postReminder({ ...getReminderText(sessionMinutes), sound });
        }
    }

    function hideReminder() {
        if (getBanner()?.kind === 'reminder') {
            alerts.hideBanner();
        }
    }

    function showQuotaWarning(domain: string) {
        const banner: Banner = { kind: 'quotaWarning', domain };
        alerts.showBanner(banner);
        clock.scheduleTimeout(() => getBanner() === banner && alerts.hideBanner(), QUOTA_WARNING_DURATION_MS);
    }

    return { showReminder, hideReminder, showQuotaWarning };
}
