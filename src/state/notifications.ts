import { createStore } from 'zustand/vanilla';
import type { Notifications, ReminderNotification } from '../types/device';

export type NotificationService = ReturnType<typeof createNotificationService>;

/** A notification call that rejects is treated like a denied permission: Settings shows the same hint. */
export function createNotificationService(notifications: Notifications) {
    const store = createStore(() => ({ isPermissionDenied: false }));

    async function recordPermission(permission: Promise<boolean>) {
        store.setState({ isPermissionDenied: !(await permission.catch(() => false)) });
    }

    function postReminder(reminder: ReminderNotification) {
        if (!store.getState().isPermissionDenied) {
            notifications.showReminder(reminder).catch(() => store.setState({ isPermissionDenied: true }));
        }
    }

    return {
        store,
        refreshPermission: () => recordPermission(notifications.hasPermission()),
        requestPermission: () => recordPermission(notifications.requestPermission()),
        postReminder,
    };
}
