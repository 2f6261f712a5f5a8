import { HOUR_MS, MINUTE_MS } from '../../src/constants/time';
import { startPlayback } from '../../test/serviceDriver';

const createLimit = dailyMinutes => ({ domainLimits: [{ domain: 'example.com', dailyMinutes }] });

async function startPlaybackBehindPage(options, address = 'example.org') {
    const app = await startPlayback(options);
    app.loadPagesInNewTabs([address]);
    return app;
}

function sendQueuedReports(app, reportCount) {
    Array.from({ length: reportCount }).forEach(() => app.reportPlayback({ isAudible: true, playedMs: 5000 }));
}

describe('audio behind another page, with 60 s left on its site, for 5 min', () => {
    async function readForFiveMinutes() {
        const app = await startPlaybackBehindPage(createLimit(1));
        app.advanceWithPlayback(5 * MINUTE_MS);
        return app;
    }

    it('is suspended', async () => {
        expect((await readForFiveMinutes()).getTabs()[0].pageConfig.isMediaSuspended).toBe(true);
    });

    it('is recorded for 60 s under both sites', async () => {
        const app = await readForFiveMinutes();

        expect(app.getDay().totals).toContainEqual(
            expect.objectContaining({
                domain: 'example.com',
                seconds: 0,
                concurrentPlaybackSeconds: { 'example.org': 60 },
            }),
        );
    });

    it('adds 300 s to the day', async () => {
        expect((await readForFiveMinutes()).getUsage().seconds).toBe(300);
    });

    it('leaves the page being read', async () => {
        expect((await readForFiveMinutes()).getRestriction()).toBeNull();
    });

    it('is still charged after a restart', async () => {
        const app = await (await readForFiveMinutes()).restartServices();

        expect(app.getState().quotas[0]).toMatchObject({ usedMs: 60_000, concurrentMs: 60_000 });
    });
});

it('charges a quota once when it covers both the playing and the visible page', async () => {
    const app = await startPlaybackBehindPage(createLimit(5), 'news.example.com');

    app.advanceWithPlayback(60_000);

    expect(app.getState().quotas[0].usedMs).toBe(60_000);
});

describe('audio with a 90 min limit while the Dashboard is open', () => {
    async function playForFourHours() {
        const app = await startPlayback(createLimit(90));
        app.services.tabs.setBrowserFocused(false);
        app.advanceWithPlayback(4 * HOUR_MS);
        return app;
    }

    it('is paused after the hour that was charged', async () => {
        const app = await playForFourHours();

        expect([app.getUsage().seconds, app.getTab().isAudible]).toEqual([3600, false]);
    });

    it('is charged without a gap if the page ignores the pause', async () => {
        const app = await startPlayback(createLimit(90));
        app.services.tabs.setBrowserFocused(false);
        app.advanceWithPlayback(HOUR_MS - 1000);
        app.advanceClock(5000);

        app.reportPlayback({ isAudible: true, playedMs: 5000 });

        expect(app.getUsage().seconds).toBe(3604);
    });

    it('is charged again after Play, until the quota ends', async () => {
        const app = await startPlayback(createLimit(90));
        app.services.tabs.setBrowserFocused(false);
        app.advanceWithPlayback(61 * MINUTE_MS);

        app.reportPlayback({ isAudible: true });
        app.advanceWithPlayback(HOUR_MS);

        expect([app.getUsage().seconds, app.getTab().pageConfig.isMediaSuspended]).toEqual([5400, true]);
    });
});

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
