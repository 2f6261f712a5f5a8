import { MINUTE_MS } from '../../src/constants/time';
import { findExtendableQuota } from '../../src/tracking/restrictions';
import { startBrowsing, startPlayback, startServices } from '../../test/serviceDriver';

const AGGREGATE_LIMIT = {
    distractingDomains: ['example.com', 'x.com', 'reddit.com'],
    aggregateLimit: { enabled: true, dailyMinutes: 30 },
};
const ONE_MINUTE_LIMIT = { domainLimits: [{ domain: 'x.com', dailyMinutes: 1 }] };

describe('an aggregate limit of 30 min', () => {
    it.each([
        ['example.com', 'blocked'],
        ['x.com', 'blocked'],
        ['reddit.com', 'blocked'],
        ['example.org', undefined],
    ])('after 14, 14 and 2 min on three distracting sites, %s is %s', async (address, expectedKind) => {
        const app = await startBrowsing('example.com', 14 * MINUTE_MS, AGGREGATE_LIMIT);
        app.loadPage('x.com');
        app.advanceClock(14 * MINUTE_MS);
        app.loadPage('reddit.com');
        app.advanceClock(2 * MINUTE_MS);

        app.loadPagesInNewTabs([address]);

        expect(app.getRestriction()?.kind).toBe(expectedKind);
    });

    it('loses 60 s while one distracting site plays behind another for 60 s', async () => {
        const app = await startPlayback(AGGREGATE_LIMIT);
        app.loadPagesInNewTabs(['x.com']);

        app.advanceWithPlayback(60_000);

        expect(app.getState().quotas[0].usedMs).toBe(60_000);
    });

    it('is not charged for an always-allowed section of a distracting site', async () => {
        const app = await startBrowsing('x.com/i/chat', 60_000, { ...AGGREGATE_LIMIT, allowlist: ['x.com/i/chat'] });

        expect(app.getState().quotas[0].usedMs).toBe(0);
    });
});

it.each([
    ['2027-03-12T23:59Z', 10],
    ['2027-03-13T00:00Z', 60],
    ['2027-03-14T23:59Z', 60],
    ['2027-03-15T00:00Z', 10],
])('at %s, 10 min a day and 60 on weekends allow %d min', async (time, expectedMinutes) => {
    const minutes = { dailyMinutes: 10, weekendMinutes: 60 };

    const app = await startServices({ time, domainLimits: [{ domain: 'x.com', ...minutes }], aggregateLimit: minutes });

    expect(app.getState().quotas.map(quota => quota.allowedMs / MINUTE_MS)).toEqual([expectedMinutes, expectedMinutes]);
});

describe('"5 more minutes"', () => {
    async function startExtended(options = {}) {
        const app = await startBrowsing('x.com', 60_000, { ...ONE_MINUTE_LIMIT, ...options });
        app.services.restrictions.extendBlockingQuota();
        return app;
    }

    it('returns straight to the page for five minutes', async () => {
        const app = await startExtended();

        app.advanceClock(10 * MINUTE_MS);

        expect(app.getUsage().seconds).toBe(360);
    });

    it('gives five minutes when usage was already over the limit', async () => {
        const app = await startBrowsing('x.com', 10 * MINUTE_MS);
        app.services.limits.addLimit('x.com', 1);

        app.services.restrictions.extendBlockingQuota();

        expect(app.getState().quotas[0].remainingMs).toBe(300_000);
    });

    it('is withdrawn when the limit is lowered', async () => {
        const app = await startBrowsing('x.com', 2 * MINUTE_MS, {
            domainLimits: [{ domain: 'x.com', dailyMinutes: 2 }],
        });
        app.services.restrictions.extendBlockingQuota();

        app.editLimit('x.com', { dailyMinutes: 1 });

        expect(app.getState().quotas[0].remainingMs).toBe(0);
    });

    it('is not offered twice in a day, even after a restart', async () => {
        const app = await startExtended();
        app.advanceClock(5 * MINUTE_MS);

        const restartedApp = await app.restartServices();

        expect(findExtendableQuota(restartedApp.getState())).toBeUndefined();
    });

    it('is offered again the next day', async () => {
        const app = await startExtended({ time: '2027-03-10T23:58Z' });

        app.advanceClock(2 * MINUTE_MS);

        expect(findExtendableQuota(app.getState())).toMatchObject({ allowedMs: 60_000 });
    });

    it('is still offered for another limit', async () => {
        const app = await startExtended();
        app.services.limits.addLimit('example.com', 1);
        app.loadPage('example.com');

        app.advanceClock(MINUTE_MS);

        expect(findExtendableQuota(app.getState())).toMatchObject({ pattern: 'example.com' });
    });

    it.each([
        ['in strict mode', { settings: { isStrictModeEnabled: true } }],
        ['in a block window', { time: '2027-03-10T22:59Z', nightlyBlockSchedule: { enabled: true } }],
        ['while a second limit is used up', { ...AGGREGATE_LIMIT, aggregateLimit: { enabled: true, dailyMinutes: 1 } }],
    ])('has no effect %s', async (_name, options) => {
        const app = await startExtended(options);

        expect(app.getLimit('x.com').quotaExtension).toBeNull();
    });
});
