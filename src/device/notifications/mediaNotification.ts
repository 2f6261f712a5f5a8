import notifee, {
    AndroidCategory,
    AndroidForegroundServiceType,
    AndroidImportance,
    AndroidVisibility,
    EventType,
    type AndroidAction,
    type AndroidChannel,
    type Event,
} from '@notifee/react-native';
import type { MediaAction, MediaNotification } from '../../types/device';
import { escapeHtml } from '../../utils/escapeHtml';
import { ANDROID_NOTIFICATION_DEFAULTS } from './androidContent';

// notifee refuses a second id while its foreground service runs.
const NOTIFICATION_ID = 'media';

const CHANNEL: AndroidChannel = {
    id: 'playback',
    name: 'Background play',
    importance: AndroidImportance.LOW,
    vibration: false,
    badge: false,
};

const MEDIA_ACTIONS: MediaAction[] = ['play', 'pause', 'stop'];

function createButton(action: MediaAction, title: string): AndroidAction {
    return { title, pressAction: { id: action } };
}

/** Starts the foreground service, or updates the notification of the running one. */
export async function displayMediaNotification({ title, domain, isPlaying }: MediaNotification): Promise<void> {
    await notifee.createChannel(CHANNEL);
    await notifee.displayNotification({
        id: NOTIFICATION_ID,
        // notifee renders the title and body of an Android notification as HTML.
        title: escapeHtml(title || domain),
        body: escapeHtml(domain),
        android: {
            ...ANDROID_NOTIFICATION_DEFAULTS,
            channelId: CHANNEL.id,
            asForegroundService: true,
            foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK],
            category: AndroidCategory.TRANSPORT,
            visibility: AndroidVisibility.PUBLIC,
            ongoing: true,
            autoCancel: false,
            onlyAlertOnce: true,
            actions: [
                isPlaying ? createButton('pause', 'Pause') : createButton('play', 'Play'),
                createButton('stop', 'Stop'),
            ],
        },
    });
}

export function parseMediaAction(name: string | undefined): MediaAction | undefined {
    return MEDIA_ACTIONS.find(action => action === name);
}

export function getMediaAction({ type, detail }: Event): MediaAction | undefined {
    return type === EventType.ACTION_PRESS ? parseMediaAction(detail.pressAction?.id) : undefined;
}
