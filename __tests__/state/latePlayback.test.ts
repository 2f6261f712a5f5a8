import { HOUR_MS, MINUTE_MS } from '../../src/constants/time';
import { startPlayback } from '../../test/serviceDriver';

const createLimit = dailyMinutes => ({ domainLimits: [{ domain: 'example.com', dailyMinutes }] });

function freezeInBackground(app, durationMs) {
    app.setForeground(false);
    app.device.clock.skipTime(durationMs);
}

function freezeAndResume(app, durationMs) {
    freezeInBackground(app, durationMs);
    app.setForeground(true);
}

function runTickAndFreeze(app) {
    app.advanceClock(0);
    app.device.clock.skipTime(MINUTE_MS);
}

/** Sends 20 min of reports, `intervalMs` apart, of which the last is silent. */
function sendQueuedReports(app, intervalMs) {
    for (let remainingCount = 240; remainingCount > 0; remainingCount -= 1) {
        app.reportPlayback({ isAudible: remainingCount > 1, playedMs: 5000 });
        app.device.clock.skipTime(intervalMs);
    }
}

describe('background playback that is reported late', () => {
    it.each([
        { bound: 'the reported time', lockMinutes: 120, playedMinutes: 3, dailyMinutes: 720, expectedSec: 180 },
        { bound: 'the elapsed time', lockMinutes: 2, playedMinutes: 3, dailyMinutes: 720, expectedSec: 120 },
        { bound: 'the remaining quota', lockMinutes: 120, playedMinutes: 3, dailyMinutes: 1, expectedSec: 60 },
        { bound: 'one hour', lockMinutes: 120, playedMinutes: 120, dailyMinutes: 720, expectedSec: 3600 },
    ])('is charged at most $bound', async ({ lockMinutes, playedMinutes, dailyMinutes, expectedSec }) => {
        const app = await startPlayback({ domainLimits: [{ domain: 'example.com', dailyMinutes }] });
        freezeAndResume(app, lockMinutes * MINUTE_MS);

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
        freezeAndResume(app, HOUR_MS);

        app.reportPlayback({ isAudible: true, playedMs: 5000 });
        app.reportPlayback({ isAudible: false, playedMs: 2000 });

        expect(app.getUsage().seconds).toBe(7);
    });

    it('is not charged without a report', async () => {
        const app = await startPlayback();

        freezeAndResume(app, HOUR_MS);
        app.advanceClock(10_000);

        expect(app.getUsage().seconds).toBe(10);
    });

    it('is split at midnight', async () => {
        const app = await startPlayback({ time: '2027-03-10T23:58Z' });
        freezeAndResume(app, HOUR_MS);

        app.reportPlayback({ isAudible: false, playedMs: 300_000 });

        expect(app.getUsage('2027-03-10').seconds).toBe(120);
        expect(app.getUsage('2027-03-11').seconds).toBe(180);
    });

    it('is charged against the "Today only" raise that applied before midnight', async () => {
        const domainLimits = [{ domain: 'example.com', dailyMinutes: 1 }];
        const app = await startPlayback({ time: '2027-03-10T23:50Z', domainLimits });
        app.editLimit('example.com', { dailyMinutes: 30, isTodayOnly: true });
        freezeAndResume(app, HOUR_MS);

        app.reportPlayback({ isAudible: false, playedMs: 300_000 });

        expect(app.getUsage('2027-03-10').seconds).toBe(300);
    });

    it('extends the session when it lasted until the return', async () => {
        const app = await startPlayback();
        freezeAndResume(app, 600_000);

        app.reportPlayback({ isAudible: true, playedMs: 600_000 });
        app.advanceClock(30_000);

        expect(app.getSession().activeSec).toBe(630);
    });

    it('starts a new session at the return when it ended long before', async () => {
        const app = await startPlayback();
        freezeAndResume(app, 2 * HOUR_MS);

        app.reportPlayback({ isAudible: false, playedMs: 180_000 });
        app.advanceClock(30_000);

        expect(app.getSession().activeSec).toBe(30);
    });
});

describe.each([
    ['playing', true],
    ['paused', false],
])('20 min of playback by a page that was %s when the app froze for 21 min', (_state, isAudible) => {
    describe.each([
        ['before any other event', () => {}],
        ['after the overdue tick', app => app.advanceClock(0)],
        ['10 s after the overdue tick', app => app.advanceClock(10_000)],
        ['after the overdue tick and a second freeze', runTickAndFreeze],
        ['after the return to the foreground', app => app.setForeground(true)],
    ])('reported %s', (_order, resumeApp) => {
        it.each([
            ['one report', app => app.reportPlayback({ isAudible: false, playedMs: 1_200_000 })],
            ['reports that arrive together', app => sendQueuedReports(app, 0)],
            ['reports that arrive 3 ms apart', app => sendQueuedReports(app, 3)],
        ])('counts 1,200 s from %s', async (_name, sendReports) => {
            const app = await startPlayback();
            app.reportPlayback({ isAudible });
            freezeInBackground(app, 21 * MINUTE_MS);
            resumeApp(app);

            sendReports(app);

            expect(app.getUsage().seconds).toBe(1200);
        });
    });
});

describe('Play on the lock screen while the app is frozen', () => {
    it('is charged against a limit that was raised during the pause', async () => {
        const app = await startPlayback(createLimit(1));
        app.reportPlayback({ isAudible: false });
        app.services.tabs.setBrowserFocused(false);
        app.advanceClock(10_000);
        app.editLimit('example.com', { dailyMinutes: 60 });
        freezeInBackground(app, 21 * MINUTE_MS);

        sendQueuedReports(app, 0);

        expect(app.getUsage().seconds).toBe(1200);
    });

    it('has a new hour after a return to the Dashboard during the pause', async () => {
        const app = await startPlayback();
        app.services.tabs.setBrowserFocused(false);
        app.setForeground(false);
        app.advanceWithPlayback(59 * MINUTE_MS);
        app.reportPlayback({ isAudible: false });
        app.advanceClock(10_000);
        app.setForeground(true);
        freezeInBackground(app, 21 * MINUTE_MS);

        sendQueuedReports(app, 0);

        expect(app.getUsage().seconds).toBe(79 * 60);
    });

    it('is charged before bedtime when its reports arrive during bedtime', async () => {
        const nightlyBlockSchedule = { enabled: true };
        const app = await startPlayback({ ...createLimit(60), nightlyBlockSchedule, time: '2027-03-10T22:00Z' });
        app.reportPlayback({ isAudible: false });
        freezeInBackground(app, 4 * HOUR_MS);

        sendQueuedReports(app, 0);

        expect(app.getUsage('2027-03-10').seconds).toBe(1200);
    });
});

it('charges the tracks of a playlist that ended at night to that night, not to the morning', async () => {
    const app = await startPlayback({ time: '2027-03-10T23:00Z' });
    freezeInBackground(app, 8 * HOUR_MS);
    app.reportPlayback({ isAudible: false, playedMs: 180_000 });
    app.device.clock.skipTime(3);

    sendQueuedReports(app, 0);

    expect(app.getUsage('2027-03-10').seconds).toBe(1380);
});

it('does not subtract playback that is reported after a return to the app from the new hour', async () => {
    const app = await startPlayback();
    app.services.tabs.setBrowserFocused(false);
    freezeInBackground(app, 50 * MINUTE_MS);
    app.setForeground(true);
    app.reportPlayback({ isAudible: true, playedMs: 50 * MINUTE_MS });

    app.advanceWithPlayback(20 * MINUTE_MS);

    expect(app.getUsage().seconds).toBe(70 * 60);
});
