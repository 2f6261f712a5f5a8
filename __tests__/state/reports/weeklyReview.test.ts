import { listReviewDates } from '../../../src/tracking/reports/weeklyReview';
import { startServices } from '../../../test/serviceDriver';
import { createDailyVisits, createStoreWithRecords } from '../../../test/storage/usageStore';

const SUNDAY = '2027-03-07';
const PREVIOUS_SUNDAY = '2027-02-28';

async function loadReview(records, settings = {}) {
    const distractingDomains = ['feed.example', 'clips.example'];
    const app = await startServices({ store: createStoreWithRecords(records), distractingDomains, ...settings });
    return app.services.reports.loadWeeklyReview();
}

describe('the weekly review', () => {
    it.each([
        ['2027-03-08', '2027-03-01'],
        ['2027-03-14', '2027-03-01'],
        ['2027-03-15', '2027-03-08'],
    ])('on %s covers the week from %s', (today, expectedMonday) => {
        expect(listReviewDates(today)[0]).toBe(expectedMonday);
    });

    it.each([
        [2, false],
        [3, true],
    ])('with %i days of use has enough data: %s', async (dayCount, hasEnoughData) => {
        expect(await loadReview(createDailyVisits(SUNDAY, dayCount))).toMatchObject({ hasEnoughData });
    });

    it('averages the first week from the day on which usage began', async () => {
        expect(await loadReview(createDailyVisits(SUNDAY, 3))).toMatchObject({
            averageSeconds: 3600,
            changeSeconds: null,
        });
    });

    it('puts each visit in the heatmap cells of its day and hours', async () => {
        const { heatmap } = await loadReview(createDailyVisits('2027-03-02', 1, { time: '08:45', minutes: 20 }));

        expect(heatmap[1].slice(7, 11)).toEqual([0, 900, 300, 0]);
    });

    it.each(['22:30', '04:30'])('counts half of an hour from %s as late-night time', async time => {
        expect(await loadReview(createDailyVisits(SUNDAY, 1, { time }))).toMatchObject({ lateNightSeconds: 1800 });
    });

    it('lists the changes by size, including a site that is no longer used', async () => {
        const { changes } = await loadReview([
            ...createDailyVisits(SUNDAY, 14, { domain: 'steady.example' }),
            ...createDailyVisits(SUNDAY, 7, { domain: 'new.example', time: '12:00', minutes: 9 }),
            ...createDailyVisits(PREVIOUS_SUNDAY, 7, { domain: 'old.example', time: '12:00', minutes: 24 }),
        ]);

        expect(changes).toEqual([
            { domain: 'old.example', averageSeconds: 0, changeSeconds: -1440 },
            { domain: 'new.example', averageSeconds: 540, changeSeconds: 540 },
        ]);
    });
});

describe('the suggestion of a week', () => {
    describe.each([
        [
            'three late nights',
            createDailyVisits(SUNDAY, 3, { domain: 'feed.example', time: '23:10', minutes: 10 }),
            { rule: 'nightlyBlockSchedule', nightCount: 3 },
            { nightlyBlockSchedule: { enabled: true } },
        ],
        [
            '1 h a day on one site',
            createDailyVisits(SUNDAY, 7),
            { rule: 'domainLimits', domain: 'example.com', dailySeconds: 3600, dailyMinutes: 45 },
            { domainLimits: [{ domain: 'example.com', dailyMinutes: 90 }] },
        ],
        [
            '25 min a day on each of two distracting sites',
            [
                ...createDailyVisits(SUNDAY, 7, { domain: 'feed.example', minutes: 25 }),
                ...createDailyVisits(SUNDAY, 7, { domain: 'clips.example', time: '12:00', minutes: 25 }),
            ],
            { rule: 'aggregateLimit', dailySeconds: 3000, dailyMinutes: 35 },
            { aggregateLimit: { enabled: true } },
        ],
        [
            '100 screens a day',
            [{ date: '2027-03-01', domain: 'feed.example', scrolledScreenCount: 700 }],
            { rule: 'scrollThresholdScreenCount', dailyScreenCount: 100 },
            { settings: { scrollThresholdScreenCount: 40 } },
        ],
    ])('with %s', (_name, records, expectedSuggestion, enabledRule) => {
        it(`is ${expectedSuggestion.rule}`, async () => {
            expect((await loadReview(records)).suggestion).toEqual(expectedSuggestion);
        });

        it('is absent when that rule is on', async () => {
            expect((await loadReview(records, enabledRule)).suggestion).toBeNull();
        });
    });

    it.each([
        ['light use', createDailyVisits(SUNDAY, 7, { domain: 'feed.example', minutes: 10 })],
        ['late nights on a site that is not distracting', createDailyVisits(SUNDAY, 7, { time: '23:10', minutes: 10 })],
        [
            'two nights that each span midnight',
            [
                ...createDailyVisits('2027-03-06', 2, { domain: 'feed.example', time: '23:50', minutes: 10 }),
                ...createDailyVisits(SUNDAY, 2, { domain: 'feed.example', time: '00:00', minutes: 10 }),
            ],
        ],
    ])('is absent after %s', async (_name, records) => {
        expect((await loadReview(records)).suggestion).toBeNull();
    });
});
