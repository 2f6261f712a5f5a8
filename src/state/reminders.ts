import { SECOND_MS } from '../constants/time';
import type { Banner, Device } from '../types/device';
import type { SessionState } from '../types/usage';
import { getReminderText } from '../utils/reminderText';
import type { Tabs } from './browser/tabs';
import type { NotificationService } from './notifications';
import type { Preferences } from './preferences';

const BANNER_READING_TIME_MS = 10 * SECOND_MS;

interface Dependencies {
    device: Device;
    preferences: Preferences;
    tabs: Tabs;
    notifications: NotificationService;
}

export type Reminders = ReturnType<typeof createReminders>;

export function createReminders({ device: { alerts, clock }, preferences, tabs, notifications }: Dependencies) {
    const getBanner = () => alerts.bannerStore.getState().banner;
    let lastReminderTime = -Infinity;

    function showReminder(session: SessionState, isAppActive: boolean) {
        const { sound } = preferences.sessionLimit.getValue();
        const sessionMinutes = Math.floor(session.activeSec / 60);
        lastReminderTime = clock.getTime();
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

    /** An undismissed reminder comes back after the warning. */
    function showQuotaWarning(domain: string) {
        const replacedBanner = getBanner();
        const warning: Banner = { kind: 'quotaWarning', domain };
        alerts.showBanner(warning);
        clock.scheduleTimeout(() => {
            if (getBanner() === warning) {
                alerts.bannerStore.setState({ banner: replacedBanner?.kind === 'reminder' ? replacedBanner : null });
            }
        }, BANNER_READING_TIME_MS);
    }

    /** Waits while a reminder that has just appeared is being read. */
    function warnAboutQuota(domain: string) {
        if (Math.abs(clock.getTime() - lastReminderTime) < BANNER_READING_TIME_MS) {
            clock.scheduleTimeout(() => showQuotaWarning(domain), BANNER_READING_TIME_MS);
        } else {
            showQuotaWarning(domain);
        }
    }

    return { showReminder, hideReminder, warnAboutQuota };
}
