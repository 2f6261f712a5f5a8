import { HOUR_MS, MINUTE_MS } from '../../src/constants/time';
import { startPlayback } from '../../test/serviceDriver';

const createLimit = dailyMinutes => ({ domainLimits: [{ domain: 'example.com', dailyMinutes }] });

function freezeInBackground(app, durationMs) {
    app.setForeground(false);
    app.device.clock.skipTime(durationMs);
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
