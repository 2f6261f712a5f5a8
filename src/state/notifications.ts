import { createStore } from 'zustand/vanilla';
import type { Notifications, ReminderNotification } from '../types/device';
import type { Preferences } from './preferences';

export type NotificationService = ReturnType<typeof createNotificationService>;

/** A notification call that rejects is treated like a denied permission: Settings shows the same hint. */
export function createNotificationService(notifications: Notifications, { settings }: Preferences) {
    const store = createStore(() => ({ isPermissionDenied: false }));

    async function recordPermission(permission: Promise<boolean>) {
        store.setState({ isPermissionDenied: !(await permission.catch(() => false)) });
    }

    async function refreshPermission() {
        if (settings.getValue().notificationsOn) {
            await recordPermission(notifications.hasPermission());
        }
    }

    function requestPermission(): Promise<void> {
        return recordPermission(notifications.requestPermission());
    }

    async function setNotificationsEnabled(isEnabled: boolean) {
        settings.updateFields({ notificationsOn: isEnabled });
        if (isEnabled) {
            await requestPermission();
        }
    }

    function postReminder(reminder: ReminderNotification) {
        if (settings.getValue().notificationsOn && !store.getState().isPermissionDenied) {
            notifications.showReminder(reminder).catch(() => store.setState({ isPermissionDenied: true }));
        }
    }

    return { store, refreshPermission, requestPermission, setNotificationsEnabled, postReminder };
}
