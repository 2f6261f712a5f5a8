import { createStore, type StoreApi } from 'zustand/vanilla';
import type { MediaAction, MediaNotification, Notifications, ReminderNotification } from '../src/types/device';
import { createEmitter } from '../src/utils/emitter';

interface NotificationRecords {
    /** The reminders shown, oldest first. As on a phone, none is shown without permission. */
    reminders: ReminderNotification[];
    mediaNotification: MediaNotification | null;
    permissionRequestCount: number;
}

export interface FakeNotifications extends Notifications {
    recordStore: StoreApi<NotificationRecords>;
    /** Sets the result of both `hasPermission` and `requestPermission`. */
    setPermissionGranted(isGranted: boolean): void;
    emitMediaAction(action: MediaAction): void;
}

export function createFakeNotifications(): FakeNotifications {
    const emitter = createEmitter<MediaAction>();
    const recordStore = createStore<NotificationRecords>(() => ({
        reminders: [],
        mediaNotification: null,
        permissionRequestCount: 0,
    }));
    let isPermissionGranted = true;

    return {
        recordStore,
        setPermissionGranted(isGranted) {
            isPermissionGranted = isGranted;
        },
        emitMediaAction: emitter.emitValue,
        hasPermission: async () => isPermissionGranted,
        async requestPermission() {
            recordStore.setState(records => ({ permissionRequestCount: records.permissionRequestCount + 1 }));
            return isPermissionGranted;
        },
        async showReminder(reminder) {
            if (isPermissionGranted) {
                recordStore.setState(records => ({ reminders: [...records.reminders, reminder] }));
            }
        },
        setMediaNotification: mediaNotification => recordStore.setState({ mediaNotification }),
        subscribeToMediaActions: emitter.subscribe,
    };
}
