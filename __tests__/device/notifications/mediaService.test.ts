import notifee, { EventType } from '@notifee/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import NativeDevice from '../../../specs/NativeDevice';
import { createMediaService } from '../../../src/device/notifications/mediaService';
import { flushPromises } from '../../../test/fakeDevice';

const PLAYING = { title: 'Rain', domain: 'video.example', isPlaying: true };
const PAUSED = { title: 'Rain', domain: 'video.example', isPlaying: false };
const PAUSE_EVENT = { type: EventType.ACTION_PRESS, detail: { pressAction: { id: 'pause' } } };

const notifeeMock = jest.mocked(notifee);

function createPendingPromise() {
    return new Promise<never>(jest.fn());
}

/** Starts the headless task as Android does. The returned mock is called when the task ends. */
function startServiceTask() {
    const onTaskEnd = jest.fn();
    notifeeMock.registerForegroundService.mock.lastCall?.[0]({}).then(onTaskEnd);
    return onTaskEnd;
}

async function createStartedService() {
    const service = createMediaService();
    service.setMediaNotification(PLAYING);
    await flushPromises();
    return service;
}

beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
});
afterEach(() => jest.restoreAllMocks());

describe('setMediaNotification', () => {
    it('updates the notification under the same id', async () => {
        const service = await createStartedService();

        service.setMediaNotification(PAUSED);
        await flushPromises();

        expect(notifeeMock.displayNotification.mock.calls).toMatchObject([[{ id: 'media' }], [{ id: 'media' }]]);
    });

    it('skips an update with equal content', async () => {
        const service = await createStartedService();

        service.setMediaNotification({ ...PLAYING });
        await flushPromises();

        expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
    });

    it('stops the service for null', async () => {
        const service = await createStartedService();

        service.setMediaNotification(null);
        await flushPromises();

        expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
    });

    it('does not stop a service that never started', async () => {
        createMediaService().setMediaNotification(null);
        await flushPromises();

        expect(notifee.stopForegroundService).not.toHaveBeenCalled();
    });

    it('defers a stop while the start is pending', async () => {
        notifeeMock.displayNotification.mockReturnValueOnce(createPendingPromise());
        const service = await createStartedService();

        service.setMediaNotification(null);
        await flushPromises();

        expect(notifee.stopForegroundService).not.toHaveBeenCalled();
    });

    it('applies a stop that was requested before the start completed', async () => {
        const service = createMediaService();

        service.setMediaNotification(PLAYING);
        service.setMediaNotification(null);
        await flushPromises();

        expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
    });

    it('defers a restart while the stop is pending', async () => {
        notifeeMock.stopForegroundService.mockReturnValueOnce(createPendingPromise());
        const service = await createStartedService();

        service.setMediaNotification(null);
        service.setMediaNotification(PAUSED);
        await flushPromises();

        expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
    });

    it('retries a refused start on the next call', async () => {
        jest.spyOn(console, 'warn').mockImplementation();
        notifeeMock.displayNotification.mockRejectedValueOnce(new Error('ForegroundServiceStartNotAllowedException'));
        const service = await createStartedService();

        service.setMediaNotification(PLAYING);
        await flushPromises();

        expect(notifee.displayNotification).toHaveBeenCalledTimes(2);
    });

    it('displays nothing on iOS', async () => {
        jest.replaceProperty(Platform, 'OS', 'ios');

        createMediaService().setMediaNotification(PLAYING);
        await flushPromises();

        expect(notifee.displayNotification).not.toHaveBeenCalled();
    });
});

describe('the headless task', () => {
    it('continues through a pause', async () => {
        const service = await createStartedService();
        const onTaskEnd = startServiceTask();

        service.setMediaNotification(PAUSED);
        await flushPromises();

        expect(onTaskEnd).not.toHaveBeenCalled();
    });

    it('ends when the service stops', async () => {
        const service = await createStartedService();
        const onTaskEnd = startServiceTask();

        service.setMediaNotification(null);
        await flushPromises();

        expect(onTaskEnd).toHaveBeenCalledTimes(1);
    });

    it('ends immediately when it starts after the stop', async () => {
        const service = await createStartedService();
        service.setMediaNotification(null);
        await flushPromises();

        const onTaskEnd = startServiceTask();
        await flushPromises();

        expect(onTaskEnd).toHaveBeenCalledTimes(1);
    });
});

describe('subscribeToMediaActions', () => {
    it.each(['onForegroundEvent', 'onBackgroundEvent'] as const)('reports a button press from %s', async method => {
        const listener = jest.fn();
        createMediaService().subscribeToMediaActions(listener);

        await notifeeMock[method].mock.lastCall?.[0](PAUSE_EVENT);

        expect(listener).toHaveBeenCalledWith('pause');
    });

    it('does not call an unsubscribed listener', async () => {
        const listener = jest.fn();
        const unsubscribe = createMediaService().subscribeToMediaActions(listener);

        unsubscribe();
        await notifeeMock.onBackgroundEvent.mock.lastCall?.[0](PAUSE_EVENT);

        expect(listener).not.toHaveBeenCalled();
    });
});

describe('the media session', () => {
    it('follows isPlaying', async () => {
        const service = await createStartedService();

        service.setMediaNotification(PAUSED);
        await flushPromises();

        expect(jest.mocked(NativeDevice.updateMediaSession).mock.calls).toEqual([[true], [false]]);
    });

    it('ends with the notification', async () => {
        const service = await createStartedService();

        service.setMediaNotification(null);
        await flushPromises();

        expect(NativeDevice.releaseMediaSession).toHaveBeenCalledTimes(1);
    });

    it('ends when Android has refused to start the service', async () => {
        jest.spyOn(console, 'warn').mockImplementation(() => {});
        notifeeMock.displayNotification.mockRejectedValueOnce(new Error('Start not allowed'));
        const service = await createStartedService();

        service.setMediaNotification(null);
        await flushPromises();

        expect(NativeDevice.releaseMediaSession).toHaveBeenCalledTimes(1);
    });

    it.each(['play', 'pause', 'stop'])('passes the native action %s to a subscriber', action => {
        const listener = jest.fn();
        createMediaService().subscribeToMediaActions(listener);

        DeviceEventEmitter.emit('onMediaAction', action);

        expect(listener.mock.calls).toEqual([[action]]);
    });
});
