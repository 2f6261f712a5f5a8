import { createDomains } from '../../test/factories';
import { startBrowsing, startServices } from '../../test/serviceDriver';

const ONE_MINUTE_LIMIT = { time: '2027-03-10T23:50Z', domainLimits: [{ domain: 'reddit.com', dailyMinutes: 1 }] };

const getAllowedMinutes = app => app.getState().quotas[0].allowedMs / 60_000;

describe('the list of limits', () => {
    it('refuses a duplicate after normalization', async () => {
        const app = await startServices(ONE_MINUTE_LIMIT);

        const error = app.services.limits.addLimit(' WWW.Reddit.com ', 30);

        expect(error).toEqual({ message: 'Limit already exists' });
    });

    it.each([
        ['Reddit.com/r/All/', { message: 'Limit already exists' }],
        ['reddit.com/r/popular', undefined],
        ['reddit.com', undefined],
        ['example.com/r/all', undefined],
    ])('beside reddit.com/r/all, adding %s returns %j', async (input, expectedError) => {
        const app = await startServices({
            domainLimits: [{ domain: 'reddit.com', pathPrefix: '/r/all', dailyMinutes: 5 }],
        });

        expect(app.services.limits.addLimit(input, 30)).toEqual(expectedError);
    });

    it('is unchanged by a refused duplicate', async () => {
        const app = await startServices(ONE_MINUTE_LIMIT);

        app.services.limits.addLimit('reddit.com', 30);

        expect(app.getLimits()).toMatchObject([{ dailyMinutes: 1 }]);
    });

    it('accepts a subdomain of an existing limit', async () => {
        const app = await startServices(ONE_MINUTE_LIMIT);

        app.services.limits.addLimit('Old.Reddit.com', 30);

        expect(app.getLimit('old.reddit.com')).toMatchObject({ dailyMinutes: 30, enabled: true });
    });

    it('refuses to rename a limit to the domain of another', async () => {
        const app = await startServices(ONE_MINUTE_LIMIT);
        app.services.limits.addLimit('x.com', 30);
        const edit = { dailyMinutes: 30, weekendMinutes: null, enabled: true, isTodayOnly: false };

        const error = app.services.limits.updateLimit(app.getLimit('x.com'), 'reddit.com', edit);

        expect(error).toEqual({ message: 'Limit already exists' });
    });

    it.each([
        [499, undefined],
        [500, { message: 'You can have up to 500 limits' }],
    ])('with %d limits, adding one returns %j', async (limitCount, expectedError) => {
        const domainLimits = createDomains(limitCount).map(domain => ({ domain, dailyMinutes: 30 }));
        const app = await startServices({ domainLimits });

        expect(app.services.limits.addLimit('x.com', 30)).toEqual(expectedError);
    });

    it('restores a deleted limit on Undo', async () => {
        const app = await startServices(ONE_MINUTE_LIMIT);
        const limit = app.getLimit('reddit.com');
        app.services.limits.deleteLimit(limit);

        app.getSnackbar().onUndo();

        expect(app.getLimits()).toEqual([limit]);
    });
});

describe('an "Every day" raise', () => {
    it('outlasts midnight', async () => {
        const app = await startServices(ONE_MINUTE_LIMIT);
        app.editLimit('reddit.com', { dailyMinutes: 3 });

        app.advanceClock(600_000);

        expect(getAllowedMinutes(app)).toBe(3);
    });
});

describe('a "Today only" raise at 23:51', () => {
    async function startWithRaise() {
        const app = await startBrowsing('reddit.com', 60_000, ONE_MINUTE_LIMIT);
        app.editLimit('reddit.com', { dailyMinutes: 3, isTodayOnly: true });
        return app;
    }

    it('allows exactly the raised time', async () => {
        const app = await startWithRaise();

        app.services.restrictions.continueToSite();
        app.advanceClock(300_000);

        expect(app.getUsage().seconds).toBe(180);
    });

    it('keeps the daily value beside the raised one', async () => {
        const app = await startWithRaise();

        expect(app.getLimit('reddit.com')).toMatchObject({ dailyMinutes: 1, override: { dailyMinutes: 3 } });
    });

    it.each([
        [539_999, 3],
        [540_000, 1],
    ])('%d ms later allows %d min', async (durationMs, expectedMinutes) => {
        const app = await startWithRaise();

        app.advanceClock(durationMs);

        expect(getAllowedMinutes(app)).toBe(expectedMinutes);
    });

    it.each([
        ['2027-03-10T23:59Z', 3],
        ['2027-03-11T00:00Z', 1],
    ])('after a restart at %s allows %d min', async (time, expectedMinutes) => {
        const app = await startWithRaise();

        const restartedApp = await app.restartServices({ time });

        expect(getAllowedMinutes(restartedApp)).toBe(expectedMinutes);
    });

    it('is removed from the limit at midnight', async () => {
        const app = await startWithRaise();

        app.advanceClock(540_000);

        expect(app.getLimit('reddit.com').override).toBeNull();
    });

    it('is replaced by a later "Every day" edit', async () => {
        const app = await startWithRaise();

        app.editLimit('reddit.com', { dailyMinutes: 2, isTodayOnly: false });

        expect(getAllowedMinutes(app)).toBe(2);
    });
});
