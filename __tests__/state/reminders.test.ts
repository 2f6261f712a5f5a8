import { flushPromises } from '../../test/fakeDevice';
import { startBrowsing, startPlayback, startServices } from '../../test/serviceDriver';

const ONE_MINUTE_SESSION = { sessionLimit: { minutes: 1 } };
const REPEATING_SESSION = { sessionLimit: { minutes: 1, repeatEveryMin: 2 } };

describe('the session reminder', () => {
    it('plays the chosen sound with a vibration, once', async () => {
        const app = await startBrowsing('example.com', 180_000, { sessionLimit: { minutes: 1, sound: 'bell' } });

        expect(app.device.alerts.calls).toEqual({ sounds: ['bell'], vibrationCount: 1 });
    });

    it('shows its banner once', async () => {
        const app = await startBrowsing('example.com', 180_000, ONE_MINUTE_SESSION);

        expect(app.shownBanners).toEqual([{ kind: 'reminder', sessionMinutes: 1 }]);
    });

    it.each([
        [59_999, 0],
        [179_999, 1],
        [180_000, 2],
        [300_000, 3],
    ])('repeating every 2 min, by %d ms has played %d times', async (durationMs, expectedCount) => {
        const app = await startBrowsing('example.com', durationMs, REPEATING_SESSION);

        expect(app.device.alerts.calls.sounds).toHaveLength(expectedCount);
    });

    it('neither replays nor repeats on a return after 4 min', async () => {
        const app = await startBrowsing('example.com', 60_000, REPEATING_SESSION);
        app.setForeground(false);
        app.advanceClock(240_000);

        app.setForeground(true);

        expect(app.device.alerts.calls.sounds).toHaveLength(1);
    });

    it('repeats after 2 min of active time that a pause interrupts', async () => {
        const app = await startBrowsing('example.com', 120_000, REPEATING_SESSION);
        app.setForeground(false);
        app.advanceClock(240_000);
        app.setForeground(true);

        app.advanceClock(60_000);

        expect(app.shownBanners).toMatchObject([{ sessionMinutes: 1 }, { sessionMinutes: 3 }]);
    });

    it('plays again in the next session', async () => {
        const app = await startBrowsing('example.com', 60_000, ONE_MINUTE_SESSION);
        app.setForeground(false);
        app.advanceClock(300_000);

        app.setForeground(true);
        app.advanceClock(60_000);

        expect(app.device.alerts.calls.sounds).toHaveLength(2);
    });

    it('plays once when the limit is lowered below the elapsed time', async () => {
        const app = await startBrowsing('example.com', 150_000);

        app.services.preferences.updateSessionLimit({ minutes: 2 });
        app.services.preferences.updateSessionLimit({ minutes: 1 });

        expect(app.device.alerts.calls.sounds).toHaveLength(1);
    });

    it('plays again at a raised limit', async () => {
        const app = await startBrowsing('example.com', 60_000, ONE_MINUTE_SESSION);

        app.services.preferences.updateSessionLimit({ minutes: 2 });
        app.advanceClock(60_000);

        expect(app.device.alerts.calls.sounds).toHaveLength(2);
    });

    it('hides its banner when the limit is raised', async () => {
        const app = await startBrowsing('example.com', 60_000, ONE_MINUTE_SESSION);

        app.services.preferences.updateSessionLimit({ minutes: 2 });

        expect(app.getBanners().reminder).toBeNull();
    });

    it('ends fullscreen so that the banner is visible', async () => {
        const app = await startBrowsing('example.com', 60_000, ONE_MINUTE_SESSION);

        expect(app.getPageCommands()).toContainEqual({ type: 'exitFullscreen' });
    });
});

describe('the reminder notification', () => {
    it.each([
        [true, false, 1],
        [true, true, 0],
        [false, false, 0],
    ])(
        'with notificationsOn %s and isForeground %s is posted %d times',
        async (notificationsOn, isForeground, count) => {
            const app = await startPlayback({ ...ONE_MINUTE_SESSION, settings: { notificationsOn } });
            app.setForeground(isForeground);

            app.advanceWithPlayback(60_000);

            expect(app.device.notifications.recordStore.getState().reminders).toHaveLength(count);
        },
    );

    it('never requests permission over a page', async () => {
        const app = await startBrowsing('x.com', 60_000, {
            ...ONE_MINUTE_SESSION,
            settings: { notificationsOn: true },
        });

        expect(app.device.notifications.recordStore.getState().permissionRequestCount).toBe(0);
    });

    it('falls back to sound and banner when permission is denied', async () => {
        const app = await startPlayback({ ...ONE_MINUTE_SESSION, settings: { notificationsOn: true } });
        app.device.notifications.setPermissionGranted(false);
        await app.services.notifications.requestPermission();
        app.setForeground(false);

        app.advanceWithPlayback(60_000);

        expect(app.device.alerts.calls).toMatchObject({ sounds: ['chime'] });
        expect(app.shownBanners).toMatchObject([{ kind: 'reminder' }]);
    });

    it('detects on resume that permission was revoked', async () => {
        const app = await startServices({ settings: { notificationsOn: true } });
        app.setForeground(false);
        app.device.notifications.setPermissionGranted(false);

        app.setForeground(true);
        await flushPromises();

        expect(app.services.notifications.store.getState().isPermissionDenied).toBe(true);
    });
});
