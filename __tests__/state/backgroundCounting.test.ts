import { HOUR_MS, MINUTE_MS } from '../../src/constants/time';
import { startBrowsing, startPlayback } from '../../test/serviceDriver';

/** Locks the phone for `durationMs`, during which no timeout fires, and then unlocks it. */
function freezeApp(app, durationMs) {
    app.setForeground(false);
    app.device.clock.skipTime(durationMs);
    app.setForeground(true);
}

describe('background playback while the app runs', () => {
    it('is counted for the playing domain and flagged', async () => {
        const app = await startPlayback();
        app.advanceWithPlayback(10_000);

        app.setForeground(false);
        app.advanceWithPlayback(20_000);

        expect(app.getDay('2027-03-10').segments).toMatchObject([
            { domain: 'example.com', durationSec: 10, background: false },
            { domain: 'example.com', durationSec: 20, background: true },
        ]);
    });

    it('keeps the session active on another screen', async () => {
        const app = await startPlayback();

        app.services.tabs.setBrowserFocused(false);
        app.advanceWithPlayback(20_000);

        expect(app.getSession()).toMatchObject({ state: 'active', activeSec: 20 });
    });

    it('is not counted while another page is on screen', async () => {
        const app = await startPlayback();
        app.services.tabs.openTab();

        app.loadPage('example.org');
        app.advanceWithPlayback(20_000);

        expect(app.getDay().segments).toMatchObject([{ domain: 'example.org', durationSec: 20 }]);
    });

    it('is not counted with background play off', async () => {
        const app = await startPlayback({ settings: { backgroundPlay: false } });

        app.setForeground(false);
        app.advanceWithPlayback(20_000);

        expect(app.getUsage().seconds).toBe(0);
    });

    it('excludes muted autoplay', async () => {
        const app = await startBrowsing('example.com', 0, { settings: { backgroundPlay: true } });
        app.reportPlayback({ isAudible: false });

        app.setForeground(false);
        app.advanceWithPlayback(20_000);

        expect(app.getUsage().seconds).toBe(0);
    });

    it('counts a 3 min song once during a 2 h lock', async () => {
        const app = await startPlayback();
        app.setForeground(false);
        app.advanceWithPlayback(180_000);

        app.reportPlayback({ isAudible: false });
        app.advanceClock(2 * HOUR_MS);

        expect(app.getUsage().seconds).toBe(180);
    });

    it('continues uncounted after one hour', async () => {
        const app = await startPlayback();

        app.setForeground(false);
        app.advanceWithPlayback(2 * HOUR_MS);

        expect(app.getUsage().seconds).toBe(3600);
        expect(app.getTab()).toMatchObject({ isAudible: true, pageConfig: { isMediaSuspended: false } });
    });

    it('gets a new hour after a return to the app', async () => {
        const app = await startPlayback();
        app.setForeground(false);
        app.advanceWithPlayback(2 * HOUR_MS);

        app.setForeground(true);
        app.setForeground(false);
        app.advanceWithPlayback(60_000);

        expect(app.getUsage().seconds).toBe(3660);
    });
});

describe('background playback that is reported late', () => {
    it.each([
        { bound: 'the reported time', lockMinutes: 120, playedMinutes: 3, dailyMinutes: 720, expectedSec: 180 },
        { bound: 'the elapsed time', lockMinutes: 2, playedMinutes: 3, dailyMinutes: 720, expectedSec: 120 },
        { bound: 'the remaining quota', lockMinutes: 120, playedMinutes: 3, dailyMinutes: 1, expectedSec: 60 },
        { bound: 'one hour', lockMinutes: 120, playedMinutes: 120, dailyMinutes: 720, expectedSec: 3600 },
    ])('is charged at most $bound', async ({ lockMinutes, playedMinutes, dailyMinutes, expectedSec }) => {
        const app = await startPlayback({ domainLimits: [{ domain: 'example.com', dailyMinutes }] });
        freezeApp(app, lockMinutes * MINUTE_MS);

        app.reportPlayback({ isAudible: false, playedMs: playedMinutes * MINUTE_MS });

        expect(app.getUsage().seconds).toBe(expectedSec);
    });

    it('is charged only the rest of a partly counted hour', async () => {
        const app = await startPlayback();
        app.setForeground(false);
        app.advanceWithPlayback(30_000);
        app.device.clock.skipTime(2 * HOUR_MS);

        app.reportPlayback({ isAudible: true, playedMs: 2 * HOUR_MS });
        app.advanceWithPlayback(60_000);

        expect(app.getUsage().seconds).toBe(3600);
    });

    it('sums reports that were queued', async () => {
        const app = await startPlayback();
        freezeApp(app, HOUR_MS);

        app.reportPlayback({ isAudible: true, playedMs: 5000 });
        app.reportPlayback({ isAudible: false, playedMs: 2000 });

        expect(app.getUsage().seconds).toBe(7);
    });

    it('is not charged without a report', async () => {
        const app = await startPlayback();

        freezeApp(app, HOUR_MS);
        app.advanceClock(10_000);

        expect(app.getUsage().seconds).toBe(10);
    });

    it('is split at midnight', async () => {
        const app = await startPlayback({ time: '2027-03-10T23:58Z' });
        freezeApp(app, HOUR_MS);

        app.reportPlayback({ isAudible: false, playedMs: 300_000 });

        expect(app.getUsage('2027-03-10').seconds).toBe(120);
        expect(app.getUsage('2027-03-11').seconds).toBe(180);
    });

    it('is charged against the "Today only" raise that applied before midnight', async () => {
        const domainLimits = [{ domain: 'example.com', dailyMinutes: 1 }];
        const app = await startPlayback({ time: '2027-03-10T23:50Z', domainLimits });
        app.editLimit('example.com', { dailyMinutes: 30, isTodayOnly: true });
        freezeApp(app, HOUR_MS);

        app.reportPlayback({ isAudible: false, playedMs: 300_000 });

        expect(app.getUsage('2027-03-10').seconds).toBe(300);
    });

    it('extends the session when it lasted until the return', async () => {
        const app = await startPlayback();
        freezeApp(app, 600_000);

        app.reportPlayback({ isAudible: true, playedMs: 600_000 });
        app.advanceClock(30_000);

        expect(app.getSession().activeSec).toBe(630);
    });

    it('starts a new session at the return when it ended long before', async () => {
        const app = await startPlayback();
        freezeApp(app, 2 * HOUR_MS);

        app.reportPlayback({ isAudible: false, playedMs: 180_000 });
        app.advanceClock(30_000);

        expect(app.getSession().activeSec).toBe(30);
    });
});
