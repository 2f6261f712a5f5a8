import { HOUR_MS, MINUTE_MS } from '../../src/constants/time';
import { startPlayback } from '../../test/serviceDriver';

function sendQueuedReports(app, reportCount) {
    Array.from({ length: reportCount }).forEach(() => app.reportPlayback({ isAudible: true, playedMs: 5000 }));
}

describe('Play on the lock screen after a pause, with the app frozen for 21 min', () => {
    async function freezeAfterPause(options = {}) {
        const app = await startPlayback(options);
        app.setForeground(false);
        app.reportPlayback({ isAudible: false });
        app.device.clock.skipTime(21 * MINUTE_MS);
        app.advanceClock(0);
        return app;
    }

    it.each([
        ['one report', app => app.reportPlayback({ isAudible: true, playedMs: 1_200_000 })],
        ['240 queued reports', app => sendQueuedReports(app, 240)],
    ])('counts the 1,200 s of %s as one segment', async (_name, sendReports) => {
        const app = await freezeAfterPause();

        sendReports(app);

        expect(app.getDay().segments).toMatchObject([{ durationSec: 1200, background: true }]);
    });

    it('counts the 1,200 s that follow the freeze', async () => {
        const app = await freezeAfterPause();

        app.reportPlayback({ isAudible: true });
        app.advanceWithPlayback(1_200_000);

        expect(app.getUsage().seconds).toBe(1200);
    });

    it('charges the date on which the reports arrive', async () => {
        const app = await freezeAfterPause({ time: '2027-03-10T23:50Z' });

        sendQueuedReports(app, 60);

        expect(app.getUsage('2027-03-11').seconds).toBe(300);
    });
});

describe('one audible report and no more', () => {
    async function waitWithoutReports(durationMs) {
        const app = await startPlayback();
        app.setForeground(false);
        app.advanceClock(durationMs);
        return app;
    }

    it('counts 15 s', async () => {
        expect((await waitWithoutReports(HOUR_MS)).getUsage().seconds).toBe(15);
    });

    it('sounds no reminder', async () => {
        expect((await waitWithoutReports(HOUR_MS)).device.alerts.calls.sounds).toEqual([]);
    });

    it('counts each second once when the held reports arrive on the return', async () => {
        const app = await waitWithoutReports(10 * MINUTE_MS);
        app.setForeground(true);

        sendQueuedReports(app, 36);

        expect(app.getUsage().seconds).toBe(180);
    });
});
