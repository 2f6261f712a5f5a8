import notifee, { type Event } from '@notifee/react-native';
import { Platform } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';
import NativeDevice from '../../../specs/NativeDevice';
import type { MediaAction, MediaNotification, Notifications } from '../../types/device';
import { createEmitter } from '../../utils/emitter';
import { displayMediaNotification, getMediaAction, parseMediaAction } from './mediaNotification';

type MediaService = Pick<Notifications, 'setMediaNotification' | 'subscribeToMediaActions'>;

/** Controls Android's media playback foreground service and media session, and registers notifee's handlers. */
export function createMediaService(): MediaService {
    const actionEmitter = createEmitter<MediaAction>();
    const taskResolvers: (() => void)[] = [];
    let isStarted = false;
    let displayedNotification: MediaNotification | null = null;
    let updateQueue = Promise.resolve();

    // JavaScript timers run in the background only while this promise is pending.
    // Android starts the task asynchronously, so it can begin after `stopService`.
    function runServiceTask(): Promise<void> {
        return isStarted ? new Promise(resolve => taskResolvers.push(resolve)) : Promise.resolve();
    }

    async function startService(notification: MediaNotification): Promise<void> {
        isStarted = true;
        NativeDevice.updateMediaSession(notification.isPlaying);
        await displayMediaNotification(notification);
    }

    async function stopService(): Promise<void> {
        isStarted = false;
        NativeDevice.releaseMediaSession();
        taskResolvers.splice(0).forEach(resolveTask => resolveTask());
        await notifee.stopForegroundService();
    }

    async function updateService(notification: MediaNotification | null): Promise<void> {
        // A refused start displays nothing, but its media session still needs `stopService`.
        const isUnchanged = notification ? shallow(notification, displayedNotification) : !isStarted;
        if (isUnchanged) {
            return;
        }
        try {
            await (notification ? startService(notification) : stopService());
            displayedNotification = notification;
        } catch (error) {
            // Android 12 and later refuse a start from the background. The next call retries.
            console.warn('Failed to update the media foreground service', error);
        }
    }

    function emitAction(action: MediaAction | undefined): void {
        if (action) {
            actionEmitter.emitValue(action);
        }
    }

    async function handleEvent(event: Event): Promise<void> {
        emitAction(getMediaAction(event));
    }

    notifee.registerForegroundService(runServiceTask);
    notifee.onForegroundEvent(handleEvent);
    notifee.onBackgroundEvent(handleEvent);
    NativeDevice.onMediaAction(name => emitAction(parseMediaAction(name)));

    return {
        setMediaNotification(notification) {
            // On iOS, WebKit supplies the Now Playing controls.
            if (Platform.OS === 'android') {
                // Serialized, because a stop that overlaps a later start ends the new service.
                updateQueue = updateQueue.then(() => updateService(notification));
            }
        },
        subscribeToMediaActions: actionEmitter.subscribe,
    };
}
