import { HOUR_MS, MINUTE_MS } from '../../src/constants/time';
import { startLockedPlayback, startPlayback } from '../../test/serviceDriver';

const NINETY_MINUTE_LIMIT = { domainLimits: [{ domain: 'example.com', dailyMinutes: 90 }] };

describe('2 h of background playback without a limit', () => {
    async function playForTwoHours() {
        const app = await startPlayback();
        app.setForeground(false);
        app.advanceWithPlayback(2 * HOUR_MS);
        return app;
    }

    it('is counted for one hour', async () => {
        expect((await playForTwoHours()).getUsage().seconds).toBe(3600);
    });

    it('is still audible', async () => {
        expect((await playForTwoHours()).getTab().isAudible).toBe(true);
    });

    it('is counted again after a return to the app', async () => {
        const app = await playForTwoHours();

        app.setForeground(true);
        app.setForeground(false);
        app.advanceWithPlayback(60_000);

        expect(app.getUsage().seconds).toBe(3660);
    });
});

describe('playback with a 90 min limit while the Dashboard is open', () => {
    async function playUnderDashboard(durationMs) {
        const app = await startPlayback(NINETY_MINUTE_LIMIT);
        app.services.tabs.setBrowserFocused(false);
        app.advanceWithPlayback(durationMs);
        return app;
    }

    it('is counted for one hour', async () => {
        expect((await playUnderDashboard(4 * HOUR_MS)).getUsage().seconds).toBe(3600);
    });

    it.each([
        [59, true],
        [61, false],
    ])('after %d min has isAudible %s', async (minutes, isExpected) => {
        expect((await playUnderDashboard(minutes * MINUTE_MS)).getTab().isAudible).toBe(isExpected);
    });

    it('is counted without a gap if the page ignores the pause', async () => {
        const app = await playUnderDashboard(HOUR_MS - 1000);

        app.advanceClock(5000);
        app.reportPlayback({ isAudible: true, playedMs: 5000 });

        expect(app.getUsage().seconds).toBe(3604);
    });

    it('starts a new hour after its page has been on screen', async () => {
        const app = await playUnderDashboard(59 * MINUTE_MS);

        app.services.tabs.setBrowserFocused(true);
        app.services.tabs.setBrowserFocused(false);
        app.advanceWithPlayback(2 * MINUTE_MS);

        expect(app.getUsage().seconds).toBe(3660);
    });

    describe('after the pause and Play', () => {
        async function playSecondHour() {
            const app = await playUnderDashboard(61 * MINUTE_MS);
            app.reportPlayback({ isAudible: true });
            app.advanceWithPlayback(HOUR_MS);
            return app;
        }

        it('is counted until the quota is exhausted', async () => {
            expect((await playSecondHour()).getUsage().seconds).toBe(5400);
        });

        it('is suspended once the quota is exhausted', async () => {
            expect((await playSecondHour()).getTab().pageConfig.isMediaSuspended).toBe(true);
        });
    });
});

it.each([
    ['with a limit', HOUR_MS, NINETY_MINUTE_LIMIT],
    ['without a limit', null, {}],
])('gives a page %s a pauseTimeoutMs of %s when the phone locks', async (_name, pauseTimeoutMs, options) => {
    const app = await startLockedPlayback(options);

    expect(app.getPageCommands()).toContainEqual(
        expect.objectContaining({ type: 'setPlaybackTimeout', pauseTimeoutMs }),
    );
});
