import fc from 'fast-check';
import { addUsageRecord, EMPTY_DAY } from '../../src/tracking/dayUsage';
import { addDaysToDate, listDates } from '../../src/utils/dates';
import { createDomains, createSegment } from '../../test/factories';
import { launchServices } from '../../test/serviceDriver';
import { createStoreWithDays } from '../../test/storage/usageStore';
import { getRunParameters } from '../../test/runParameters';

// Each retention boundary has a day on both of its sides.
const AGES_IN_DAYS = [1, 7, 13, 14, 30, 182, 183];

const visitArbitrary = fc.record({
    domain: fc.constantFrom(...createDomains(3)),
    durationSec: fc.integer({ min: 1, max: 3000 }),
    category: fc.constantFrom('focus', 'distraction', 'neutral'),
});
const dailyVisitsArbitrary = fc.tuple(
    ...AGES_IN_DAYS.map(() => fc.array(visitArbitrary, { minLength: 1, maxLength: 5 })),
);

function createDay(date, visits) {
    return visits
        .map(({ domain, durationSec, category }, index) =>
            createSegment(`${date}T${10 + index}:00Z`, durationSec, {
                domain,
                category,
                inWorkHours: category !== 'neutral',
            }),
        )
        .reduce(addUsageRecord, EMPTY_DAY);
}

describe('retention', () => {
    it.each([
        ['America/New_York', '2027-03-14T23:59-04:00'],
        ['America/New_York', '2027-11-07T23:59-05:00'],
        ['America/Santiago', '2027-09-05T01:00-03:00'],
        ['America/Santiago', '2027-04-03T23:30-04:00'],
        ['Pacific/Kiritimati', '2027-03-10T00:00+14:00'],
    ])('changes no row that a report reads, in %s at %s', async (timeZone, time) => {
        const today = time.slice(0, 10);
        const dates = AGES_IN_DAYS.map(age => addDaysToDate(today, -age));
        const property = fc.asyncProperty(dailyVisitsArbitrary, async dailyVisits => {
            const days = dates.map((date, index) => ({ date, ...createDay(date, dailyVisits[index]) }));
            const listStoredDays = dayCount =>
                listDates(today, dayCount).map(date => days.find(day => day.date === date) ?? EMPTY_DAY);
            const app = await launchServices({ time, timeZone, store: createStoreWithDays(days) });

            const { loadDays } = await app.restartServices();

            expect(await loadDays('totals', today, 183)).toEqual(listStoredDays(183).map(day => day.totals));
            expect(await loadDays('segments', today, 8)).toEqual(listStoredDays(8).map(day => day.segments));
            // Confirms that retention has run.
            expect(await loadDays('totals', dates.at(-1), 1)).toEqual([[]]);
        });

        await fc.assert(property, getRunParameters(4));
    });
});
