import { getSiteRules } from '../../../src/tracking/siteRules';
import { createTotal } from '../../../test/factories';
import { startBrowsing, startServices } from '../../../test/serviceDriver';
import { createDailyVisits, createStoreWithDays, createStoreWithRecords } from '../../../test/storage/usageStore';

const TODAY = '2027-03-10';
const MINUTE_MS = 60_000;

function loadReport(app, domain = 'example.com') {
    return app.services.reports.loadDomainReport(domain, 'week');
}

function startWithTotals(totals, options = {}) {
    return startServices({ store: createStoreWithDays([{ date: TODAY, totals }]), ...options });
}

function restartOnNextDay(app) {
    app.setForeground(false);
    return app.restartServices({ time: '2027-03-11T10:00Z' });
}

describe('the days at a limit', () => {
    it('exclude those before the limit was created', async () => {
        const app = await startServices({ store: createStoreWithRecords(createDailyVisits('2027-03-09', 7)) });

        app.services.limits.addLimit('example.com', 30);

        expect(await loadReport(app)).toMatchObject({
            atLimitDayCount: 0,
            dailyAllowedMs: [null, null, null, null, null, null, 30 * MINUTE_MS],
        });
    });

    it('use the current limit from its creation for days of format 1', async () => {
        const app = await startServices({
            store: createStoreWithRecords(createDailyVisits('2027-03-09', 7)),
            domainLimits: [{ domain: 'example.com', dailyMinutes: 30, createdAt: '2027-03-08T12:00:00Z' }],
        });

        expect(await loadReport(app)).toMatchObject({ atLimitDayCount: 2 });
    });

    it('exclude a day that stayed under its "Today only" raise', async () => {
        const app = await startWithTotals([createTotal('example.com', 19 * 60)], {
            domainLimits: [{ domain: 'example.com', dailyMinutes: 15 }],
        });
        app.editLimit('example.com', { dailyMinutes: 60, isTodayOnly: true });

        const { atLimitDayCount, dailyAllowedMs } = await loadReport(await restartOnNextDay(app));

        expect(atLimitDayCount).toBe(0);
        expect(dailyAllowedMs.slice(-2)).toEqual([60 * MINUTE_MS, 15 * MINUTE_MS]);
    });

    it('keep a day whose limit was raised on a later day', async () => {
        const domainLimits = [{ domain: 'example.com', dailyMinutes: 1 }];
        const app = await restartOnNextDay(await startBrowsing('example.com', MINUTE_MS, { domainLimits }));

        app.editLimit('example.com', { dailyMinutes: 60 });

        expect(await loadReport(app)).toMatchObject({ atLimitDayCount: 1 });
    });

    it('count a covered subdomain that has a row of its own', async () => {
        const app = await startWithTotals([createTotal('example.com', 120), createTotal('news.example.com', 480)], {
            domainLimits: [{ domain: 'example.com', dailyMinutes: 10 }],
            distractingDomains: ['news.example.com'],
        });

        expect(await loadReport(app)).toMatchObject({ atLimitDayCount: 1 });
    });

    it('leave out a section that was always allowed on that day', async () => {
        const options = {
            domainLimits: [{ domain: 'example.com', dailyMinutes: 1 }],
            allowlist: ['example.com/inbox'],
        };
        const app = await restartOnNextDay(await startBrowsing('example.com/inbox', 2 * MINUTE_MS, options));

        app.services.rules.setPatternListed('allowlist', 'example.com/inbox', false);

        expect(await loadReport(app)).toMatchObject({ seconds: 120, atLimitDayCount: 0 });
    });
});

describe('the time of a site', () => {
    it.each([
        ['a subdomain', createTotal('m.x.com', 20)],
        ['an alias', createTotal('mobile.twitter.com', 20)],
        ['a proxied copy', createTotal('x.com', 20, { proxyPattern: 'web.archive.org' })],
        ['a section', createTotal('x.com', 20, { pathPrefix: '/home' })],
    ])('includes %s', async (_name, total) => {
        const app = await startWithTotals([createTotal('x.com', 10), createTotal('netflix.com', 40), total]);

        expect(await loadReport(app, 'x.com')).toMatchObject({ seconds: 30, allDomainsSeconds: 70 });
    });

    it('excludes a subdomain that has its own limit', async () => {
        const app = await startWithTotals([createTotal('example.com', 10), createTotal('news.example.com', 20)], {
            domainLimits: [{ domain: 'news.example.com', dailyMinutes: 10 }],
        });

        expect(await loadReport(app)).toMatchObject({ seconds: 10 });
    });

    it('excludes a subdomain that is ranked as its own registrable domain', async () => {
        const app = await startWithTotals([createTotal('nhs.uk', 10), createTotal('england.nhs.uk', 20)]);

        expect(await loadReport(app, 'nhs.uk')).toMatchObject({ seconds: 10 });
    });
});

it('keeps the compiled rules of the runtime when it reads the history of a limit', async () => {
    const app = await startWithTotals([createTotal('example.com', 60)]);
    app.services.limits.addLimit('example.com', 30);
    const { rules } = app.getState();

    await loadReport(app);

    expect(getSiteRules(app.getState().preferences)).toBe(rules);
});
