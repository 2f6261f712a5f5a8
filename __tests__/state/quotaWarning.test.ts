import { startBrowsing } from '../../test/serviceDriver';

const TWO_MINUTE_LIMIT = { domainLimits: [{ domain: 'example.com', dailyMinutes: 2 }] };
const WARNING = { kind: 'warning', reason: 'quota', pattern: 'example.com' };

describe('the quota warning', () => {
    it('is absent while more than a minute is left', async () => {
        const app = await startBrowsing('example.com', 59_999, TWO_MINUTE_LIMIT);

        expect(app.shownBanners).toEqual([]);
    });

    it('appears when one minute is left', async () => {
        const app = await startBrowsing('news.example.com', 60_000, TWO_MINUTE_LIMIT);

        expect(app.shownBanners).toEqual([WARNING]);
    });

    it('has neither sound nor vibration', async () => {
        const app = await startBrowsing('example.com', 60_000, TWO_MINUTE_LIMIT);

        expect(app.device.alerts.calls).toEqual({ sounds: [], vibrationCount: 0 });
    });

    it('appears at once for a limit of one minute', async () => {
        const app = await startBrowsing('example.com', 0, {
            domainLimits: [{ domain: 'example.com', dailyMinutes: 1 }],
        });

        expect(app.shownBanners).toEqual([WARNING]);
    });

    it('hides when its site leaves the screen', async () => {
        const app = await startBrowsing('example.com', 60_000, TWO_MINUTE_LIMIT);

        app.services.tabs.setBrowserFocused(false);

        expect(app.getBanners().warning).toBeNull();
    });

    it('hides when the tab moves to another site', async () => {
        const app = await startBrowsing('example.com', 60_000, TWO_MINUTE_LIMIT);

        app.loadPage('example.org');

        expect(app.getBanners().warning).toBeNull();
    });

    it('ends fullscreen so that it is visible', async () => {
        const app = await startBrowsing('example.com', 60_000, TWO_MINUTE_LIMIT);

        expect(app.getPageCommands()).toContainEqual({ type: 'exitFullscreen' });
    });

    it('hides by itself', async () => {
        const app = await startBrowsing('example.com', 90_000, TWO_MINUTE_LIMIT);

        expect(app.getBanners().warning).toBeNull();
    });

    it('does not repeat on a return to the site', async () => {
        const app = await startBrowsing('example.com', 70_000, TWO_MINUTE_LIMIT);
        app.loadPage('example.org');

        app.loadPage('example.com');
        app.advanceClock(60_000);

        expect(app.shownBanners).toEqual([WARNING]);
    });

    it('does not repeat after a restart', async () => {
        const app = await startBrowsing('example.com', 70_000, TWO_MINUTE_LIMIT);

        const restartedApp = await app.restartServices();
        restartedApp.loadPage('example.com');
        restartedApp.advanceClock(30_000);

        expect(restartedApp.shownBanners).toEqual([]);
    });

    it('appears again for the next day’s quota', async () => {
        const app = await startBrowsing('example.com', 150_000, { ...TWO_MINUTE_LIMIT, time: '2027-03-10T23:57Z' });
        app.advanceClock(30_000);

        app.services.restrictions.continueToSite();
        app.advanceClock(60_000);

        expect(app.shownBanners).toEqual([WARNING, WARNING]);
    });

    it('is absent when midnight resets the quota before it runs out', async () => {
        const app = await startBrowsing('example.com', 100_000, { ...TWO_MINUTE_LIMIT, time: '2027-03-10T23:58:30Z' });

        expect(app.shownBanners).toEqual([]);
    });

    it('appears again before a raised quota runs out', async () => {
        const app = await startBrowsing('example.com', 70_000, TWO_MINUTE_LIMIT);

        app.editLimit('example.com', { dailyMinutes: 3 });
        app.advanceClock(50_000);

        expect(app.shownBanners).toEqual([WARNING, WARNING]);
    });

    it('still appears when the session reminder is due in the same second', async () => {
        const app = await startBrowsing('example.com', 90_000, { ...TWO_MINUTE_LIMIT, sessionLimit: { minutes: 1 } });

        expect(app.shownBanners).toContainEqual(WARNING);
    });

    it('is absent for a disabled limit', async () => {
        const domainLimits = [{ domain: 'example.com', dailyMinutes: 2, enabled: false }];

        const app = await startBrowsing('example.com', 90_000, { domainLimits });

        expect(app.shownBanners).toEqual([]);
    });

    it('leaves an undismissed reminder on screen', async () => {
        const options = { sessionLimit: { minutes: 1 }, domainLimits: [{ domain: 'example.com', dailyMinutes: 3 }] };

        const app = await startBrowsing('example.com', 130_000, options);

        expect(app.getBanners().reminder).toEqual({ sessionMinutes: 1 });
    });
});
