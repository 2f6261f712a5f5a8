import * as formatting from '../../src/utils/formatting';
import { createQuota, createWorkHours } from '../../test/factories';

describe('durations', () => {
    it.each([
        [0, '00:00'],
        [59.999, '00:59'],
        [60, '01:00'],
        [4510, '75:10'],
    ])('formats a timer at %d s as %s', (seconds, expectedText) => {
        expect(formatting.formatTimer(seconds)).toBe(expectedText);
    });

    it.each([
        [0, '0 min'],
        [1, '<1 min'],
        [59, '<1 min'],
        [60, '1 min'],
        [89, '1 min'],
        [90, '2 min'],
        [3599, '1 h'],
        [5400, '1 h 30 min'],
    ])('formats %d s as %s', (seconds, expectedText) => {
        expect(formatting.formatDuration(seconds)).toBe(expectedText);
    });

    it.each([
        [1800, '30 min'],
        [7200, '2 h'],
        [60_120, '16.7 h'],
        [444_600, '124 h'],
    ])('formats %d s compactly as %s', (seconds, expectedText) => {
        expect(formatting.formatCompactDuration(seconds)).toBe(expectedText);
    });
});

describe('a quota of 10 min', () => {
    it.each([
        [0, '10 min left'],
        [210, '7 min left'],
        [599, '<1 min left'],
        [600, 'Used up'],
        [900, 'Used up'],
    ])('after %d s reads "%s"', (usedSec, expectedText) => {
        expect(formatting.formatQuotaStatus(createQuota({ dailyMinutes: 10, usedSec }))).toBe(expectedText);
    });

    it('does not read as fully used while time is left', () => {
        expect(formatting.formatQuotaUsage(createQuota({ dailyMinutes: 10, usedSec: 599 }))).toBe('9 of 10 min');
    });
});

describe('numbers', () => {
    it.each([
        [0, 0, '0%'],
        [1, 1000, '<1%'],
        [2, 3, '67%'],
        [5, 5, '100%'],
    ])('formats a share of %d in %d as %s', (part, whole, expectedText) => {
        expect(formatting.formatShare(part, whole)).toBe(expectedText);
    });

    it.each([
        [null, '—'],
        [0, '0%'],
        [40, '40%'],
    ])('formats the ratio %s as %s', (percentage, expectedText) => {
        expect(formatting.formatRatio(percentage)).toBe(expectedText);
    });

    it.each([
        [0, '0 sites'],
        [1, '1 site'],
        [2, '2 sites'],
        [999, '999 sites'],
        [12_829, '12,829 sites'],
        [1_000_000, '1,000,000 sites'],
    ])('formats a count of %d as %s', (count, expectedText) => {
        expect(formatting.formatCount(count, 'site')).toBe(expectedText);
    });
});

describe('dates and schedules', () => {
    it.each([
        [[0, 1, 2, 3, 4, 5, 6], 'Every day'],
        [[5, 1, 3], 'Mon, Wed, Fri'],
        [[0, 6], 'Sat, Sun'],
        [[0, 5, 6], 'Fri–Sun'],
        [[2], 'Tue'],
    ])('formats the weekdays %j as %s', (weekdays, expectedText) => {
        expect(formatting.formatWeekdays(weekdays)).toBe(expectedText);
    });

    it('formats a work schedule', () => {
        const workHours = createWorkHours({ startMinute: 1325, endMinute: 360 });

        expect(formatting.formatSchedule(workHours)).toBe('Mon–Fri · 22:05–06:00');
    });

    it('formats a full date', () => {
        expect(formatting.formatFullDate('2027-03-01')).toBe('Monday, 1 March');
    });

    it('formats a range by its first and last dates', () => {
        expect(formatting.formatDateRange(['2027-02-28', '2027-03-01', '2027-03-02'])).toBe('28 February – 2 March');
    });
});
