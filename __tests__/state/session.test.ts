import { startBrowsing, startServices } from '../../test/serviceDriver';

const ONE_MINUTE_SESSION = { sessionLimit: { minutes: 1 } };

describe('session states', () => {
    it('is idle until a page has loaded', async () => {
        const app = await startServices();

        app.services.browser.submitAddress('example.com');

        expect(app.getSession().state).toBe('idle');
    });

    it.each([
        [0, 'active'],
        [59_999, 'active'],
        [60_000, 'exceeded'],
    ])('after %d ms of a 1 min limit is %s', async (durationMs, expectedState) => {
        const app = await startBrowsing('example.com', durationMs, ONE_MINUTE_SESSION);

        expect(app.getSession().state).toBe(expectedState);
    });

    it.each([
        ['in the background', app => app.setForeground(false)],
        ['while the app is inactive', app => app.device.lifecycle.setState('inactive')],
        ['on another screen', app => app.services.tabs.setBrowserFocused(false)],
        ['on the start page', app => app.services.tabs.openTab()],
    ])('pauses %s', async (_, leavePage) => {
        const app = await startBrowsing('example.com', 10_000);

        leavePage(app);
        app.advanceClock(60_000);

        expect(app.getSession()).toMatchObject({ state: 'paused', activeSec: 10 });
    });

    it('pauses on an error page', async () => {
        const app = await startBrowsing('example.com', 10_000);
        app.services.browser.submitAddress('example.org');

        app.failLoad('dns');

        expect(app.getSession().state).toBe('paused');
    });

    it.each([
        [30_000, 299_999, { state: 'active', activeSec: 30 }],
        [30_000, 300_000, { state: 'active', activeSec: 0 }],
        [70_000, 299_999, { state: 'exceeded', activeSec: 70 }],
        [70_000, 300_000, { state: 'active', activeSec: 0 }],
    ])('after %d ms and a pause of %d ms, returns to the open page as %j', async (activeMs, pauseMs, expected) => {
        const app = await startBrowsing('example.com', activeMs, ONE_MINUTE_SESSION);
        app.setForeground(false);
        app.advanceClock(pauseMs);

        app.setForeground(true);

        expect(app.getSession()).toMatchObject(expected);
    });

    it('ends a paused session when the clock is set back an hour', async () => {
        const app = await startBrowsing('example.com', 60_000);
        app.setForeground(false);

        app.device.clock.setTime(Date.parse('2027-03-10T09:00:00Z'));
        app.setForeground(true);

        expect(app.getSession().activeSec).toBe(0);
    });
});

describe('a hidden timer', () => {
    it.each([
        [60_000, true],
        [300_000, false],
    ])('after a pause of %d ms has isTimerHidden %s', async (pauseMs, isTimerHidden) => {
        const app = await startBrowsing('example.com', 1000);
        app.services.runtime.dispatch({ type: 'timerVisibilityChanged', isTimerHidden: true });
        app.setForeground(false);
        app.advanceClock(pauseMs);

        app.setForeground(true);

        expect(app.getSession()).toMatchObject({ isTimerHidden });
    });

    it('does not suppress the reminder', async () => {
        const app = await startBrowsing('example.com', 0, ONE_MINUTE_SESSION);
        app.services.runtime.dispatch({ type: 'timerVisibilityChanged', isTimerHidden: true });

        app.advanceClock(60_000);

        expect(app.device.alerts.calls.sounds).toEqual(['chime']);
    });

    it('does not suppress a block', async () => {
        const app = await startBrowsing('x.com', 0, { domainLimits: [{ domain: 'x.com', dailyMinutes: 1 }] });
        app.services.runtime.dispatch({ type: 'timerVisibilityChanged', isTimerHidden: true });

        app.advanceClock(60_000);

        expect(app.getRestriction().kind).toBe('blocked');
    });
});

describe('a restart within 5 min', () => {
    it('after 19 min sounds the reminder at 20', async () => {
        const app = await (await startBrowsing('example.com', 19 * 60_000)).restartServices();

        app.completeLoad();
        app.advanceClock(60_000);

        expect(app.shownBanners).toEqual([{ kind: 'reminder', sessionMinutes: 20 }]);
    });

    it('does not replay the reminder of an exceeded session', async () => {
        const app = await (await startBrowsing('example.com', 61_000, ONE_MINUTE_SESSION)).restartServices();

        app.completeLoad();
        app.advanceClock(90_000);

        expect(app.device.alerts.calls.sounds).toEqual([]);
    });
});
