import { RANGE_DAY_COUNTS } from '../../src/constants/reports';
import { addDaysToDate, getDayOfDate, getEpochTime, getLocalDay, listDates } from '../../src/utils/dates';

describe('calendar dates', () => {
    it.each([
        ['2027-12-31', 1, '2028-01-01'],
        ['2028-03-01', -1, '2028-02-29'],
    ])('%s plus %d days is %s', (date, dayCount, expectedDate) => {
        expect(addDaysToDate(date, dayCount)).toBe(expectedDate);
    });

    it.each([
        ['week', '2027-03-04'],
        ['month', '2027-02-09'],
        ['halfYear', '2026-09-09'],
    ])('the %s range runs from %s through today', (range, expectedFirstDate) => {
        const dates = listDates('2027-03-10', RANGE_DAY_COUNTS[range]);

        expect([dates[0], dates.at(-1)]).toEqual([expectedFirstDate, '2027-03-10']);
    });
});

describe('local days', () => {
    it.each([
        ['2027-03-10T04:59:59.999Z', 'America/New_York', '2027-03-09'],
        ['2027-03-10T05:00:00.000Z', 'America/New_York', '2027-03-10'],
        ['2027-03-10T10:00:00.000Z', 'Pacific/Kiritimati', '2027-03-11'],
        ['2027-03-10T18:15:00.000Z', 'Asia/Kathmandu', '2027-03-11'],
    ])('%s in %s is on %s', (time, timeZone, expectedDate) => {
        expect(getLocalDay(Date.parse(time), timeZone).date).toBe(expectedDate);
    });

    it.each([
        ['2027-03-14', 'America/New_York', 23],
        ['2027-11-07', 'America/New_York', 25],
        ['2027-09-05', 'America/Santiago', 23],
        ['2027-04-03', 'America/Santiago', 25],
        ['2027-11-07', 'America/Havana', 25],
        ['2027-03-28', 'Asia/Beirut', 23],
        ['2027-10-03', 'Australia/Lord_Howe', 23.5],
    ])('%s in %s lasts %d hours', (date, timeZone, expectedHours) => {
        const { start, end } = getDayOfDate(date, timeZone);

        expect((end - start) / 3_600_000).toBe(expectedHours);
    });

    it('resolves a skipped wall-clock time to after the transition', () => {
        expect(getEpochTime('2027-03-14', 150, 'America/New_York')).toBe(Date.parse('2027-03-14T03:30-04:00'));
    });
});
