import { launchWithStoredValues } from '../../test/storage/storageDriver';
import { createTotalRow } from '../../test/storage/storedValues';

const TOTALS = [createTotalRow('example.com', 60)];
const DAY_MS = 86_400_000;

/** Launches the app at 10:00 on each of `dates`, each time on the data that the previous run left. */
async function launchOnDates(values, [firstDate, ...laterDates]) {
    const app = await launchWithStoredValues(values, { time: `${firstDate}T10:00:00Z` });
    return laterDates.length === 0 ? app : launchOnDates(Object.fromEntries(app.store.entries), laterDates);
}

describe('retention on 2027-03-10', () => {
    it.each([
        'totals:2026-09-09',
        'segments:2027-02-25',
        'malformed:totals:2026-09-09',
        'totals:2028-01-01',
        'unknown:2020-01-01',
    ])('keeps %s', async key => {
        const app = await launchWithStoredValues({ [key]: [] });

        expect(app.store.entries.has(key)).toBe(true);
    });

    it.each([
        'totals:2026-09-08',
        'segments:2027-02-24',
        'malformed:totals:2026-09-08',
        'malformed:segments:2027-02-24',
    ])('deletes %s', async key => {
        const app = await launchWithStoredValues({ [key]: [] });

        expect(app.store.entries.has(key)).toBe(false);
    });

    it('leaves the totals of deleted segments as they are', async () => {
        const app = await launchWithStoredValues({
            'totals:2027-02-01': TOTALS,
            'segments:2027-02-01': [[60, ['example.com', 1801476000000, 60_000, 'neutral', false, false]]],
        });

        expect(app.getStoredValue('totals:2027-02-01')).toEqual(TOTALS);
    });

    it('changes nothing when it runs twice', async () => {
        const app = await launchWithStoredValues({ 'totals:2026-09-08': TOTALS, 'totals:2026-09-09': TOTALS });

        const restartedApp = await launchWithStoredValues(Object.fromEntries(app.store.entries));

        expect(restartedApp.store.entries).toEqual(app.store.entries);
    });

    it('runs again at midnight', async () => {
        const app = await launchWithStoredValues(
            { 'totals:2026-09-09': TOTALS, 'totals:2026-09-10': TOTALS },
            { time: '2027-03-10T23:59:59Z' },
        );

        await app.advanceAndFlush(1000);

        expect(app.listStoredKeys(/totals/)).toEqual(['totals:2026-09-10']);
    });

    it('repeats a failed deletion on the next date', async () => {
        const app = await launchWithStoredValues({ 'totals:2026-09-08': TOTALS }, { areWritesFailing: true });
        app.store.setWritesFailing(false);

        await app.advanceAndFlush(DAY_MS);

        expect(app.listStoredKeys(/totals/)).toEqual([]);
    });
});

describe('retention after a date jump', () => {
    const values = { 'totals:2026-09-20': TOTALS };

    it.each([
        ['a date 30 days ahead that is corrected', ['2027-04-09', '2027-03-10']],
        ['three launches on one wrong date', ['2028-03-10', '2028-03-10', '2028-03-10']],
        ['a date in the past that is corrected', ['2020-01-01', '2027-03-10']],
    ])('loses at most the oldest day through %s', async (_name, dates) => {
        const oldValues = { 'totals:2026-09-10': TOTALS, 'segments:2027-02-26': [] };

        const app = await launchOnDates(oldValues, ['2027-03-10', ...dates]);

        expect(app.listStoredKeys(/totals|segments/)).toEqual(['segments:2027-02-26', 'totals:2026-09-10']);
    });

    it('deletes old data on the second date after a long absence', async () => {
        const app = await launchOnDates(values, ['2027-03-10', '2027-05-01', '2027-05-02']);

        expect(app.listStoredKeys(/totals/)).toEqual([]);
    });

    it('hides old data at once', async () => {
        const app = await launchOnDates(values, ['2027-03-10', '2027-04-10']);

        const days = await app.loadDays('totals', '2027-04-10', 183);

        expect(days.flat()).toEqual([]);
    });

    it('keeps old data when the clock jumps while the app runs', async () => {
        const app = await launchWithStoredValues(values);

        app.device.clock.setTime(Date.parse('2028-03-10T10:00:00Z'));
        await app.advanceAndFlush(1000);

        expect(app.getStoredValue('totals:2026-09-20')).toEqual(TOTALS);
    });

    it('keeps old data while the last run date cannot be read', async () => {
        const app = await launchWithStoredValues(values, { time: '2028-03-10T10:00:00Z', failingReads: /retention/ });

        expect(app.getStoredValue('totals:2026-09-20')).toEqual(TOTALS);
    });
});
