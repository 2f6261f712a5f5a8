import { startLockedPlayback, startPlayback } from '../../../test/serviceDriver';

const BACKGROUND_PLAY_OFF = { settings: { backgroundPlay: false } };
const ONE_MINUTE_LIMIT = { domainLimits: [{ domain: 'example.com', dailyMinutes: 1 }] };

const isFirstTabSuspended = app => app.getTabs()[0].pageConfig.isMediaSuspended;
const getPlaybackTimeoutMs = app =>
    app.getPageCommands().findLast(({ type }) => type === 'setPlaybackTimeout').timeoutMs;

describe.each([
    ['the phone locks', app => app.setForeground(false)],
    ['another screen opens', app => app.services.tabs.setBrowserFocused(false)],
    ['another tab opens', app => app.services.tabs.openTab()],
])('when %s', (_, hidePage) => {
    it('media is suspended with background play off', async () => {
        const app = await startPlayback(BACKGROUND_PLAY_OFF);

        hidePage(app);

        expect(isFirstTabSuspended(app)).toBe(true);
    });

    it('media continues with background play on', async () => {
        const app = await startPlayback();

        hidePage(app);

        expect(isFirstTabSuspended(app)).toBe(false);
    });
});

describe('with background play off, media', () => {
    it('continues under the notification shade', async () => {
        const app = await startPlayback(BACKGROUND_PLAY_OFF);

        app.device.lifecycle.setState('inactive');

        expect(isFirstTabSuspended(app)).toBe(false);
    });

    it('is suspended under an error page', async () => {
        const app = await startPlayback(BACKGROUND_PLAY_OFF);
        app.services.browser.submitAddress('example.org');

        app.failLoad('dns');

        expect(isFirstTabSuspended(app)).toBe(true);
    });
});

describe('background play', () => {
    it('is enabled in the engine after a restart', async () => {
        const app = await startPlayback();

        const restartedApp = await app.restartServices();

        expect(restartedApp.device.media.isBackgroundPlayEnabled()).toBe(true);
    });

    it('allows one audible tab at a time', async () => {
        const app = await startPlayback();
        app.services.tabs.openTab();
        app.loadPage('example.org');

        app.reportPlayback({ isAudible: true });

        expect(app.getTabs().map(tab => tab.pageConfig.isMediaSuspended)).toEqual([true, false]);
    });

    it('ends when it is switched off in Settings', async () => {
        const app = await startPlayback();
        app.services.tabs.setBrowserFocused(false);

        app.services.preferences.updateSettings({ backgroundPlay: false });

        expect(isFirstTabSuspended(app)).toBe(true);
    });

    it('survives the silence between two tracks', async () => {
        const app = await startLockedPlayback();
        app.reportPlayback({ isAudible: false });
        app.advanceWithPlayback(3000);

        app.reportPlayback({ isAudible: true });

        expect(app.getTab().isAudible).toBe(true);
    });

    it('ends when its quota is exhausted', async () => {
        const app = await startLockedPlayback(ONE_MINUTE_LIMIT);

        app.advanceWithPlayback(60_000);

        expect(isFirstTabSuspended(app)).toBe(true);
    });

    it('sends the remaining quota to the page when the phone locks', async () => {
        const app = await startPlayback(ONE_MINUTE_LIMIT);
        app.advanceWithPlayback(20_500);

        app.setForeground(false);

        expect(getPlaybackTimeoutMs(app)).toBe(39_500);
    });

    it('sends the new day’s quota to the page at midnight', async () => {
        const app = await startPlayback({ ...ONE_MINUTE_LIMIT, time: '2027-03-10T23:59:30Z' });
        app.advanceWithPlayback(20_000);
        app.setForeground(false);

        app.advanceWithPlayback(10_000);

        expect(getPlaybackTimeoutMs(app)).toBe(60_000);
    });

    it('cancels the page’s timeout on a return to the app', async () => {
        const app = await startLockedPlayback(ONE_MINUTE_LIMIT);

        app.setForeground(true);

        expect(getPlaybackTimeoutMs(app)).toBeNull();
    });
});
