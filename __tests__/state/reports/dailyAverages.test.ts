import fc from 'fast-check';
import { suggestLimits } from '../../../src/tracking/reports/limitSuggestions';
import { listDates } from '../../../src/utils/dates';
import { formatTimeOfDay } from '../../../src/utils/formatting';
import { createTotal } from '../../../test/factories';
import { getRunParameters } from '../../../test/runParameters';
import { startBrowsing, startServices } from '../../../test/serviceDriver';
import { createDailyVisits, createStoreWithDays, createStoreWithRecords } from '../../../test/storage/usageStore';

const TODAY = '2027-03-10';
/** The days of use, including today, that put three days in the earlier period of each comparison. */
const MIN_COMPARABLE_DAY_COUNTS = { week: 10, month: 33, halfYear: Infinity, weeklyReview: 13 };

async function startReports(records, options = {}) {
    const app = await startServices({ store: createStoreWithRecords(records), ...options });
    return app.services.reports;
}

describe('a daily average', () => {
    it.each(['month', 'halfYear'])('is 1 h over the range %s after 8 days of 1 h', async range => {
        const reports = await startReports(createDailyVisits(TODAY, 8));

        expect(await reports.loadRangeReport(range, false)).toMatchObject({ averageSeconds: 3600 });
    });

    it('leaves out today, which is incomplete at 07:00', async () => {
        const reports = await startReports(createDailyVisits('2027-03-09', 30), { time: '2027-03-10T07:00Z' });

        expect(await reports.loadRangeReport('week', false)).toMatchObject({ averageSeconds: 3600, percentChange: 0 });
    });

    it('counts a day without use as zero once usage has begun', async () => {
        const reports = await startReports([
            ...createDailyVisits('2027-01-01', 1),
            ...createDailyVisits('2027-03-09', 1),
        ]);

        expect(await reports.loadRangeReport('week', false)).toMatchObject({ averageSeconds: 600 });
    });

    it.each([
        [8, null],
        [9, null],
        [10, 0],
    ])('after %i days has the change %s from the prior 7 days', async (dayCount, percentChange) => {
        const reports = await startReports(createDailyVisits(TODAY, dayCount));

        expect(await reports.loadRangeReport('week', false)).toMatchObject({ percentChange });
    });

    it('is what a limit suggestion is based on', async () => {
        const reports = await startReports(createDailyVisits('2027-03-09', 2));

        expect(suggestLimits(await reports.loadWeekRanking())).toEqual([
            { domain: 'example.com', dailySeconds: 3600, dailyMinutes: 45 },
        ]);
    });
});

describe('1 h of use each day, at any install age and time of day', () => {
    const scenarios = fc
        .record({
            dayCount: fc.oneof(fc.integer({ min: 1, max: 16 }), fc.integer({ min: 1, max: 200 })),
            visitMinute: fc.integer({ min: 0, max: 23 * 60 }),
            currentMinute: fc.integer({ min: 0, max: 24 * 60 - 1 }),
            range: fc.constantFrom('week', 'month', 'halfYear'),
        })
        .filter(({ dayCount, visitMinute, currentMinute }) => dayCount > 1 || currentMinute >= visitMinute + 60);

    function assertSteadyProperty(assertReports) {
        const property = fc.asyncProperty(scenarios, async ({ dayCount, visitMinute, currentMinute, range }) => {
            const time = formatTimeOfDay(visitMinute);
            const todayMinutes = Math.min(60, Math.max(0, currentMinute - visitMinute));
            const visits = [
                ...createDailyVisits('2027-03-09', dayCount - 1, { time }),
                ...createDailyVisits(TODAY, 1, { time, minutes: todayMinutes }),
            ];
            const reports = await startReports(visits, { time: `${TODAY}T${formatTimeOfDay(currentMinute)}Z` });
            await assertReports(reports, range, dayCount);
        });
        return fc.assert(property, getRunParameters(30));
    }

    it('reads as 1 h a day in History, with no change', () =>
        assertSteadyProperty(async (reports, range, dayCount) => {
            expect(await reports.loadRangeReport(range, false)).toMatchObject({
                averageSeconds: 3600,
                percentChange: dayCount >= MIN_COMPARABLE_DAY_COUNTS[range] ? 0 : null,
            });
        }));

    it('reads as 1 h a day in the report of the site', () =>
        assertSteadyProperty(async (reports, range) => {
            expect(await reports.loadDomainReport('example.com', range)).toMatchObject({ averageSeconds: 3600 });
        }));

    it('reads as usual on the Dashboard', () =>
        assertSteadyProperty(async (reports, _range, dayCount) => {
            const { seconds } = reports.getTodayReport().summary;

            expect(await reports.loadUsualSeconds()).toBe(dayCount > 1 ? seconds : null);
        }));

    it('has no change in the weekly review', () =>
        assertSteadyProperty(async (reports, _range, dayCount) => {
            const { changeSeconds } = await reports.loadWeeklyReview();

            expect(changeSeconds).toBe(dayCount >= MIN_COMPARABLE_DAY_COUNTS.weeklyReview ? 0 : null);
        }));
});

describe('the total of a range', () => {
    it('includes the fractions of a second of every day', async () => {
        const totals = [createTotal('example.com', 30, { remainderMs: 500 })];
        const store = createStoreWithDays(listDates(TODAY, 180).map(date => ({ date, totals })));
        const { services } = await startServices({ store });

        expect((await services.reports.loadRangeReport('halfYear', false)).summary.seconds).toBe(5490);
    });

    it('follows usage that is added after it was first loaded', async () => {
        const app = await startBrowsing('example.com', 60_000, {
            store: createStoreWithRecords(createDailyVisits('2027-03-09', 1)),
        });
        await app.services.reports.loadRangeReport('week', false);

        app.advanceClock(60_000);

        expect((await app.services.reports.loadRangeReport('week', false)).series).toEqual([
            { domain: 'example.com', values: [0, 0, 0, 0, 0, 3600, 120] },
        ]);
    });

    it('includes a date that a move west has put in the future', async () => {
        const options = { time: '2027-03-10T00:30-05:00', timeZone: 'America/New_York' };
        const app = await startBrowsing('example.com', 60_000, options);
        app.setForeground(false);

        const { services } = await app.restartServices({ timeZone: 'America/Los_Angeles' });

        expect((await services.reports.loadRangeReport('week', false)).summary.seconds).toBe(60);
    });
});
