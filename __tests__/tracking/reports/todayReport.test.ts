import { getFocusRatio } from '../../../src/tracking/reports/summary';
import { createTimeline, getHourlySeconds, getUsualSeconds } from '../../../src/tracking/reports/timeline';
import { countOpens } from '../../../src/tracking/reports/openCount';
import { getDayOfDate, getLocalDay } from '../../../src/utils/dates';
import { createPolicy, createSegment } from '../../../test/factories';

function getUsualSecondsAt(time, earlierDays, timeZone = 'UTC') {
    const { rules } = createPolicy();
    const timelines = earlierDays.map(segments =>
        createTimeline(segments, getLocalDay(segments[0]?.start ?? 0, timeZone), rules),
    );
    return getUsualSeconds(timelines, getLocalDay(Date.parse(time), timeZone), Date.parse(time));
}

describe('the focus ratio', () => {
    it.each([
        [240, 360, 40],
        [2, 1, 67],
        [0, 60, 0],
        [0, 0, null],
    ])('of %d s focus and %d s distraction is %s', (focusSeconds, distractionSeconds, expectedRatio) => {
        expect(getFocusRatio({ seconds: 9000, focusSeconds, distractionSeconds })).toBe(expectedRatio);
    });
});

describe('the hourly chart', () => {
    it('divides a segment between the hours that it overlaps', () => {
        const segments = [createSegment('2027-03-10T09:50Z', 900, { category: 'focus' })];

        expect(getHourlySeconds(segments, getDayOfDate('2027-03-10', 'UTC')).focus.slice(9, 11)).toEqual([600, 300]);
    });

    it('leaves the hour that daylight saving skips empty', () => {
        const segments = [createSegment('2027-03-14T01:50-05:00', 1200)];
        const hours = getHourlySeconds(segments, getDayOfDate('2027-03-14', 'America/New_York'));

        expect(hours.neutral.slice(1, 4)).toEqual([600, 0, 600]);
    });
});

describe('the usual total by this time of day', () => {
    it('is null without earlier data', () => {
        expect(getUsualSecondsAt('2027-03-10T10:00Z', [[], []])).toBeNull();
    });

    it('is the mean over the days that have data', () => {
        const days = [[createSegment('2027-03-07T08:00Z', 100)], [], [createSegment('2027-03-09T08:00Z', 300)]];

        expect(getUsualSecondsAt('2027-03-10T10:00Z', days)).toBe(200);
    });

    it('excludes usage after the current time of day', () => {
        const days = [[createSegment('2027-03-09T09:58Z', 600), createSegment('2027-03-09T20:00Z', 600)]];

        expect(getUsualSecondsAt('2027-03-10T10:00Z', days)).toBe(120);
    });

    it('compares wall-clock times on a daylight-saving day', () => {
        const days = [[createSegment('2027-03-13T09:30-05:00', 3600)]];

        expect(getUsualSecondsAt('2027-03-14T10:00-04:00', days, 'America/New_York')).toBe(1800);
    });
});

describe('the opens of a site', () => {
    it.each([
        ['a move to a subdomain', 1, [createSegment('2027-03-10T10:01Z', 60, { domain: 'm.example.com' })]],
        ['a return after 4 min', 1, [createSegment('2027-03-10T10:05Z', 60)]],
        ['a return after 5 min', 2, [createSegment('2027-03-10T10:06Z', 60)]],
        ['background playback', 1, [createSegment('2027-03-10T12:00Z', 60, { background: true })]],
        [
            'a return from another site',
            2,
            [createSegment('2027-03-10T10:01Z', 60, { domain: 'example.org' }), createSegment('2027-03-10T10:02Z', 60)],
        ],
    ])('after one visit and %s number %d', (_, expectedCount, laterSegments) => {
        expect(countOpens([createSegment('2027-03-10T10:00Z', 60), ...laterSegments], 'example.com')).toBe(
            expectedCount,
        );
    });

    it('exclude, for a section, a visit to the rest of its site', () => {
        const segments = [
            createSegment('2027-03-10T10:00Z', 60),
            createSegment('2027-03-10T11:00Z', 60, { pathPrefix: '/feed' }),
        ];

        expect(countOpens(segments, 'example.com/feed')).toBe(1);
    });
});
