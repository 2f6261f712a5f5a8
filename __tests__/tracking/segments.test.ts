import { classifySegment } from '../../src/tracking/segments';
import { recordActivity } from '../../src/tracking/activity';
import { getDay, listLiveDates } from '../../src/tracking/usageState';
import { createPolicy, createWorkHours } from '../../test/factories';

function listParts(startTime, durationSec, workHours = createWorkHours()) {
    const start = Date.parse(startTime);
    const interval = { start, end: start + durationSec * 1000 };
    const { policy } = recordActivity(
        createPolicy({ workHours }),
        { visibleUrl: 'https://example.com/', playingUrl: null },
        interval,
    );
    return listLiveDates(policy.usage)
        .map(date => getDay(policy.usage, date))
        .flatMap(day => day.segments)
        .map(part => ({
            date: part.date,
            seconds: (part.end - part.start) / 1000,
            inWorkHours: part.inWorkHours,
        }));
}

describe('recordActivity', () => {
    it('splits at both edges of the work window', () => {
        expect(listParts('2027-03-10T08:59Z', 28_980)).toEqual([
            { date: '2027-03-10', seconds: 60, inWorkHours: false },
            { date: '2027-03-10', seconds: 28_800, inWorkHours: true },
            { date: '2027-03-10', seconds: 120, inWorkHours: false },
        ]);
    });

    it('splits at midnight inside an overnight window', () => {
        expect(listParts('2027-03-10T23:58Z', 300, createWorkHours({ startMinute: 1320, endMinute: 360 }))).toEqual([
            { date: '2027-03-10', seconds: 120, inWorkHours: true },
            { date: '2027-03-11', seconds: 180, inWorkHours: true },
        ]);
    });

    it('ends a window with an end of 00:00 at midnight', () => {
        expect(listParts('2027-03-10T23:59Z', 120, createWorkHours({ endMinute: 0 }))).toMatchObject([
            { inWorkHours: true },
            { inWorkHours: false },
        ]);
    });

    it.each([0, -60])('returns no parts for a duration of %d s', durationSec => {
        expect(listParts('2027-03-10T10:00Z', durationSec)).toEqual([]);
    });

    it.each([
        ['Wednesday 08:59:59', false, '2027-03-10T08:59:59Z'],
        ['Wednesday 09:00:00', true, '2027-03-10T09:00:00Z'],
        ['Wednesday 16:59:59', true, '2027-03-10T16:59:59Z'],
        ['Wednesday 17:00:00', false, '2027-03-10T17:00:00Z'],
        ['Saturday 10:00:00', false, '2027-03-13T10:00:00Z'],
    ])('for weekdays 09:00-17:00, %s has inWorkHours %s', (_, inWorkHours, time) => {
        expect(listParts(time, 1)).toMatchObject([{ inWorkHours }]);
    });

    it.each([
        ['Friday 02:00', false, '2027-03-12T02:00Z'],
        ['Friday 22:00', true, '2027-03-12T22:00Z'],
        ['Saturday 02:00', true, '2027-03-13T02:00Z'],
        ['Saturday 06:00', false, '2027-03-13T06:00Z'],
        ['Saturday 22:00', false, '2027-03-13T22:00Z'],
    ])('for Friday 22:00-06:00, %s has inWorkHours %s', (_, inWorkHours, time) => {
        const workHours = createWorkHours({ startMinute: 1320, endMinute: 360, weekdays: [5] });

        expect(listParts(time, 1, workHours)).toMatchObject([{ inWorkHours }]);
    });

    it('ignores disabled work hours', () => {
        expect(listParts('2027-03-10T08:59Z', 120, createWorkHours({ enabled: false }))).toMatchObject([
            { seconds: 120, inWorkHours: false },
        ]);
    });
});

describe('classifySegment', () => {
    it.each([
        [{ domain: 'google.com', inWorkHours: true, isSearchPage: false }, 'distraction'],
        [{ domain: 'news.google.com', inWorkHours: true, isSearchPage: false }, 'distraction'],
        [{ domain: 'google.com', inWorkHours: true, isSearchPage: true }, 'focus'],
        [{ domain: 'notgoogle.com', inWorkHours: true, isSearchPage: false }, 'focus'],
        [{ domain: 'google.com', inWorkHours: false, isSearchPage: false }, 'neutral'],
        [{ domain: 'google.com', inWorkHours: false, isSearchPage: true }, 'neutral'],
    ])('with google.com marked, classifies %j as %s', (segment, expectedCategory) => {
        expect(classifySegment(segment, createPolicy({ distractingDomains: [{ domain: 'google.com' }] }).rules)).toBe(
            expectedCategory,
        );
    });
});
