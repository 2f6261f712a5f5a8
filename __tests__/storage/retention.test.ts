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
        'backup:totals:2026-09-09',
        'totals:2028-01-01',
        'unknown:2020-01-01',
    ])('keeps %s', async key => {
        const app = await launchWithStoredValues({ [key]: [] });

        expect(app.store.entries.has(key)).toBe(true);
    });

    it.each(['totals:2026-09-08', 'segments:2027-02-24', 'backup:totals:2026-09-08', 'backup:segments:2027-02-24'])(
        'deletes %s',
        async key => {
            const app = await launchWithStoredValues({ [key]: [] });

            expect(app.store.entries.has(key)).toBe(false);
        },
    );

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
        ['a jump of 31 days', ['2027-04-10']],
        ['two dates after a jump', ['2028-03-10', '2028-03-11']],
        ['three launches on one date', ['2028-03-10', '2028-03-10', '2028-03-10']],
        ['three launches on two dates', ['2028-03-10', '2028-03-11', '2028-03-10']],
        ['three jumps', ['2028-03-10', '2029-03-10', '2030-03-10']],
        ['a corrected clock', ['2028-03-10', '2028-03-11', '2027-03-12', '2027-03-13', '2027-03-14']],
    ])('keeps old data through %s', async (_name, dates) => {
        const app = await launchOnDates(values, ['2027-03-10', ...dates]);

        expect(app.getStoredValue('totals:2026-09-20')).toEqual(TOTALS);
    });

    it.each([
        ['a gap of 30 days', ['2027-04-09']],
        ['three dates after a jump', ['2028-03-10', '2028-03-11', '2028-03-15']],
    ])('deletes old data on %s', async (_name, dates) => {
        const app = await launchOnDates(values, ['2027-03-10', ...dates]);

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
