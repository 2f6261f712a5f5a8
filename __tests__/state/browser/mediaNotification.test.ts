import { startPlayback } from '../../../test/serviceDriver';

const getNotification = app => app.getState().mediaNotification.content;

function openDocument(app, url, title) {
    app.followLink(url);
    app.emitPageEvent({ type: 'message', message: { type: 'documentStart', navigationKind: 'push' } });
    app.emitPageEvent({ type: 'message', message: { type: 'title', title } });
}

describe('the media notification', () => {
    it('ends when the tab moves to another site', async () => {
        const app = await startPlayback();

        openDocument(app, 'https://example.org/', 'My bank');

        expect(getNotification(app)).toBeNull();
    });

    it.each([
        [29_000, { title: 'Evening mix', domain: 'example.com', isPlaying: false }],
        [30_000, null],
    ])('%d ms into a silent document on the same host is %j', async (durationMs, expectedNotification) => {
        const app = await startPlayback();
        openDocument(app, 'https://example.com/account', 'My account');

        app.advanceClock(durationMs);

        expect(getNotification(app)).toEqual(expectedNotification);
    });

    it('passes to the next document on the host when that plays', async () => {
        const app = await startPlayback();
        app.setForeground(false);
        openDocument(app, 'https://example.com/next', 'Next track');

        app.reportPlayback({ isAudible: true });

        expect(getNotification(app)).toEqual({ title: 'Next track', domain: 'example.com', isPlaying: true });
    });
});
