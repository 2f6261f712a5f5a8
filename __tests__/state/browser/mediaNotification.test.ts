import { startLockedPlayback, startPlayback } from '../../../test/serviceDriver';

const ONE_MINUTE_LIMIT = { domainLimits: [{ domain: 'example.com', dailyMinutes: 1 }] };

const getMediaNotification = app => app.device.notifications.recordStore.getState().mediaNotification;

function openDocument(app, url, title) {
    app.followLink(url);
    app.emitPageEvent({ type: 'message', message: { type: 'documentStart', navigationKind: 'push' } });
    app.emitPageEvent({ type: 'message', message: { type: 'title', title } });
}

describe('the media notification', () => {
    it('shows the title and domain', async () => {
        const app = await startLockedPlayback();

        expect(getMediaNotification(app)).toEqual({ title: 'Evening mix', domain: 'example.com', isPlaying: true });
    });

    it('is absent with background play off', async () => {
        const app = await startPlayback({ settings: { backgroundPlay: false } });

        expect(getMediaNotification(app)).toBeNull();
    });

    it.each([
        ['pause', 'pauseMedia'],
        ['play', 'resumeMedia'],
        ['stop', 'pauseMedia'],
    ])('on %s sends %s to the page', async (action, type) => {
        const app = await startLockedPlayback();

        app.device.notifications.emitMediaAction(action);

        expect(app.getPageCommands()).toContainEqual({ type });
    });

    it('offers Play once the page has paused', async () => {
        const app = await startLockedPlayback();

        app.reportPlayback({ isAudible: false });

        expect(getMediaNotification(app).isPlaying).toBe(false);
    });

    it.each([
        ['Stop is pressed', app => app.device.notifications.emitMediaAction('stop')],
        ['the quota is exhausted', app => app.advanceWithPlayback(60_000)],
        ['the tab is closed', app => app.services.tabs.closeTab(app.getTab().id)],
        ['the renderer crashes', app => app.emitPageEvent({ type: 'crash' })],
    ])('is removed when %s', async (_, endPlayback) => {
        const app = await startLockedPlayback(ONE_MINUTE_LIMIT);

        endPlayback(app);

        expect(getMediaNotification(app)).toBeNull();
    });

    it('is removed after 5 min of silence', async () => {
        const app = await startLockedPlayback();
        app.reportPlayback({ isAudible: false });

        app.advanceWithPlayback(300_000);

        expect(getMediaNotification(app)).toBeNull();
    });

    it('is not restored by a report that was sent before Stop', async () => {
        const app = await startLockedPlayback();
        app.device.notifications.emitMediaAction('stop');

        app.reportPlayback({ isAudible: true });

        expect(getMediaNotification(app)).toBeNull();
    });

    it('ends when the tab moves to another site', async () => {
        const app = await startPlayback();

        openDocument(app, 'https://example.org/', 'My bank');

        expect(getMediaNotification(app)).toBeNull();
    });

    it.each([
        [29_000, { title: 'Evening mix', domain: 'example.com', isPlaying: false }],
        [30_000, null],
    ])('%d ms into a silent document on the same host is %j', async (durationMs, expectedNotification) => {
        const app = await startPlayback();
        openDocument(app, 'https://example.com/account', 'My account');

        app.advanceClock(durationMs);

        expect(getMediaNotification(app)).toEqual(expectedNotification);
    });

    it('passes to the next document on the host when that plays', async () => {
        const app = await startPlayback();
        app.setForeground(false);
        openDocument(app, 'https://example.com/next', 'Next track');

        app.reportPlayback({ isAudible: true });

        expect(getMediaNotification(app)).toEqual({ title: 'Next track', domain: 'example.com', isPlaying: true });
    });
});
