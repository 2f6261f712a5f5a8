import notifee, { AndroidForegroundServiceType, EventType } from '@notifee/react-native';
import { displayMediaNotification, getMediaAction } from '../../../src/device/notifications/mediaNotification';

function getDisplayedNotification() {
    return jest.mocked(notifee.displayNotification).mock.lastCall?.[0];
}

describe('displayMediaNotification', () => {
    it('runs as a media playback foreground service', async () => {
        await displayMediaNotification({ title: 'Rain', domain: 'video.example', isPlaying: true });

        expect(getDisplayedNotification()?.android).toMatchObject({
            asForegroundService: true,
            foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK],
        });
    });

    it('shows the page title and the domain', async () => {
        await displayMediaNotification({ title: 'Rain', domain: 'video.example', isPlaying: true });

        expect(getDisplayedNotification()).toMatchObject({ title: 'Rain', body: 'video.example' });
    });

    it('replaces an empty title with the domain', async () => {
        await displayMediaNotification({ title: '', domain: 'video.example', isPlaying: true });

        expect(getDisplayedNotification()?.title).toBe('video.example');
    });

    it('escapes markup in the page title', async () => {
        await displayMediaNotification({ title: '<b>R&amp;B</b>', domain: 'video.example', isPlaying: true });

        expect(getDisplayedNotification()?.title).toBe('&lt;b&gt;R&amp;amp;B&lt;/b&gt;');
    });

    it.each([
        { isPlaying: true, title: 'Pause', id: 'pause' },
        { isPlaying: false, title: 'Play', id: 'play' },
    ])('offers $title and Stop when isPlaying is $isPlaying', async ({ isPlaying, title, id }) => {
        await displayMediaNotification({ title: 'Rain', domain: 'video.example', isPlaying });

        expect(getDisplayedNotification()?.android?.actions).toEqual([
            { title, pressAction: { id } },
            { title: 'Stop', pressAction: { id: 'stop' } },
        ]);
    });
});

describe('getMediaAction', () => {
    it.each(['play', 'pause', 'stop'])('returns %s for a press of that button', id => {
        expect(getMediaAction({ type: EventType.ACTION_PRESS, detail: { pressAction: { id } } })).toBe(id);
    });

    it('ignores a press of the notification body', () => {
        expect(getMediaAction({ type: EventType.PRESS, detail: { pressAction: { id: 'default' } } })).toBeUndefined();
    });
});
