import { MINUTE_MS } from '../../src/constants/time';
import { startPlayback } from '../../test/serviceDriver';

const createLimit = dailyMinutes => ({ domainLimits: [{ domain: 'example.com', dailyMinutes }] });

async function startPlaybackBehindPage(options, address = 'example.org') {
    const app = await startPlayback(options);
    app.loadPagesInNewTabs([address]);
    return app;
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

    it('gives its site no row in the ranking', async () => {
        const { services } = await readForFiveMinutes();

        const { domains } = await services.reports.loadRangeReport('week', false);

        expect(domains).toMatchObject([{ domain: 'example.org', seconds: 300 }]);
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

it('adds no distraction time for a distracting site that plays behind another page', async () => {
    const app = await startPlaybackBehindPage({ workHours: { enabled: true }, distractingDomains: ['example.com'] });

    app.advanceWithPlayback(60_000);

    expect(app.getUsage()).toEqual({ seconds: 60, focusSeconds: 60, distractionSeconds: 0 });
});

it('shows no warning for the playing site over the page being read', async () => {
    const app = await startPlaybackBehindPage(createLimit(2));

    app.advanceWithPlayback(5 * MINUTE_MS);

    expect(app.shownBanners).toEqual([]);
});
