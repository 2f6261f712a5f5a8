import { HOUR_MS } from '../../src/constants/time';
import { startBrowsing, startServices } from '../../test/serviceDriver';

describe('what is counted', () => {
    it('counts nothing on the start page', async () => {
        const app = await startServices();

        app.advanceClock(60_000);

        expect(app.getUsage().seconds).toBe(0);
    });

    it('counts a page from its first commit', async () => {
        const app = await startServices();
        app.services.browser.submitAddress('example.com');
        app.advanceClock(10_000);

        app.completeLoad();
        app.advanceClock(5000);

        expect(app.getUsage().seconds).toBe(5);
    });

    it('counts nothing while another screen covers the browser', async () => {
        const app = await startBrowsing('example.com', 10_000);

        app.services.tabs.setBrowserFocused(false);
        app.advanceClock(60_000);

        expect(app.getUsage().seconds).toBe(10);
    });

    it.each([
        ['offline', false],
        ['dns', true],
    ])('counts nothing on the %s error page (isPageReplaced %s)', async (kind, isPageReplaced) => {
        const app = await startBrowsing('example.com', 10_000);
        app.services.browser.submitAddress('example.org');

        app.failLoad(kind, isPageReplaced);
        app.advanceClock(60_000);

        expect(app.getUsage().seconds).toBe(10);
    });

    it.each(['https://example.com/next', 'https://example.com/#top'])('counts through a change to %s', async url => {
        const app = await startBrowsing('example.com', 10_500);

        app.commitPage(url);
        app.advanceClock(9500);

        expect(app.getDay('2027-03-10').segments).toMatchObject([{ durationSec: 20 }]);
    });

    it('charges a pending navigation to the page that is still shown', async () => {
        const app = await startBrowsing('example.com', 10_000);

        app.services.browser.submitAddress('example.org');
        app.advanceClock(10_000);

        expect(app.getDay('2027-03-10').totals).toMatchObject([{ domain: 'example.com', seconds: 20 }]);
    });

    it('keeps counting a loaded page offline', async () => {
        const app = await startBrowsing('example.com', 10_000);

        app.device.network.setOnline(false);
        app.advanceClock(10_000);

        expect(app.getUsage().seconds).toBe(20);
    });

    it('counts only the viewed one of three silent tabs', async () => {
        const app = await startBrowsing('example.com/1', 0);
        app.services.tabs.openTab();
        app.loadPage('example.com/2');
        app.services.tabs.openTab();
        app.loadPage('example.com/3');

        app.advanceClock(60_000);

        expect(app.getUsage().seconds).toBe(60);
    });

    it('adds up visits that are shorter than a second', async () => {
        const app = await startBrowsing('example.com', 600);
        app.setForeground(false);
        app.setForeground(true);

        app.advanceClock(600);
        app.setForeground(false);

        expect(app.getUsage().seconds).toBe(1);
    });

    it('does not let a title name the counted domain', async () => {
        const app = await startBrowsing('example.com', 0);

        app.emitPageEvent({ type: 'message', message: { type: 'title', title: 'https://example.org/' } });
        app.advanceClock(10_000);

        expect(app.getDay('2027-03-10').totals).toMatchObject([{ domain: 'example.com' }]);
    });
});

describe('the clock', () => {
    /** 60 s before the lock and 30 s after it. */
    async function browseAroundTwoHourLock() {
        const app = await startBrowsing('example.com', 60_000);
        app.setForeground(false);
        app.device.clock.skipTime(2 * HOUR_MS);
        app.setForeground(true);
        app.advanceClock(30_000);
        return app;
    }

    it('excludes a 2 h lock', async () => {
        const app = await browseAroundTwoHourLock();

        expect(app.getUsage().seconds).toBe(90);
    });

    it('starts a new session after a 2 h lock', async () => {
        const app = await browseAroundTwoHourLock();

        expect(app.getSession().activeSec).toBe(30);
    });

    it('splits usage at midnight', async () => {
        const app = await startBrowsing('example.com', 300_000, { time: '2027-03-10T23:58Z' });

        expect(app.getUsage('2027-03-10').seconds).toBe(120);
        expect(app.getUsage('2027-03-11').seconds).toBe(180);
    });

    it('continues the session through midnight', async () => {
        const app = await startBrowsing('example.com', 300_000, { time: '2027-03-10T23:58Z' });

        expect(app.getSession().activeSec).toBe(300);
    });

    it.each([3, -3])('does not count a jump of %d h', async hours => {
        const app = await startBrowsing('example.com', 60_000);

        app.device.clock.setTime(app.device.clock.getTime() + hours * HOUR_MS);
        app.services.runtime.dispatch({ type: 'tick' });
        app.advanceClock(60_000);

        expect(app.getUsage().seconds).toBe(120);
    });

    it.each([
        [15_000, 15],
        [15_001, 0],
    ])('counts a foreground gap of %d ms as %d s', async (gapMs, expectedSeconds) => {
        const app = await startBrowsing('example.com', 0);

        app.device.clock.skipTime(gapMs);
        app.advanceClock(0);

        expect(app.getUsage().seconds).toBe(expectedSeconds);
    });

    it('counts 01:50 to 03:10 as 20 min when daylight saving starts', async () => {
        const time = Date.parse('2027-03-14T01:50-05:00');
        const durationMs = Date.parse('2027-03-14T03:10-04:00') - time;

        const app = await startBrowsing('example.com', durationMs, { time, timeZone: 'America/New_York' });

        expect(app.getUsage('2027-03-14').seconds).toBe(1200);
    });

    it('applies a new time zone on resume without moving recorded usage', async () => {
        const app = await startBrowsing('example.com', 10_000, { time: '2027-03-10T20:00Z' });
        app.setForeground(false);
        app.device.clock.setTimeZone('Asia/Tokyo');

        app.setForeground(true);
        app.advanceClock(20_000);

        expect(app.getUsage('2027-03-10').seconds).toBe(10);
        expect(app.getUsage('2027-03-11').seconds).toBe(20);
    });
});
