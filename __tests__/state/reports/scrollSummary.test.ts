import { createTotal } from '../../../test/factories';
import { startServices } from '../../../test/serviceDriver';
import { createStoreWithDays } from '../../../test/storage/usageStore';

async function loadSummary(totalsByDate) {
    const store = createStoreWithDays(Object.entries(totalsByDate).map(([date, totals]) => ({ date, totals })));
    const { services } = await startServices({ store, distractingDomains: ['feed.example'] });
    return services.reports.loadScrollSummary();
}

describe('the scroll summary', () => {
    it('averages the screens of distracting sites only', async () => {
        const summary = await loadSummary({
            '2027-03-08': [createTotal('feed.example', 60, { scrolledScreenCount: 100 })],
            '2027-03-09': [createTotal('docs.example', 60, { scrolledScreenCount: 30 })],
        });

        expect(summary.dailyDistractingScreenCount).toBe(50);
    });

    it('leaves days of format 1 out of the average', async () => {
        const summary = await loadSummary({
            '2027-03-08': [createTotal('feed.example', 60)],
            '2027-03-09': [createTotal('feed.example', 60, { scrolledScreenCount: 100 })],
        });

        expect(summary.dailyDistractingScreenCount).toBe(100);
    });

    it('has the exits but no screens of a day of format 1', async () => {
        const summary = await loadSummary({
            '2027-03-09': [createTotal('feed.example', 60), createTotal('', 0, { exitCount: 2 })],
        });

        expect(summary).toEqual({ dailyDistractingScreenCount: null, scrollStopCount: 0, exitCount: 2 });
    });
});
