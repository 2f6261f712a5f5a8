import fc from 'fast-check';
import { HOUR_MS } from '../../src/constants/time';
import { getTotalMs, reclassifyDay } from '../../src/tracking/dayUsage';
import { getDomainGrouping } from '../../src/tracking/reports/domainGrouping';
import { rankDomains } from '../../src/tracking/reports/domainRanking';
import { getDomainReport } from '../../src/tracking/reports/domainReport';
import { accumulateSeries, getRangeReport } from '../../src/tracking/reports/rangeReport';
import { getNeutralSeconds, summarizeUsage } from '../../src/tracking/reports/summary';
import { getHourlySeconds } from '../../src/tracking/reports/timeline';
import { getDayOfDate } from '../../src/utils/dates';
import { recordActivity } from '../../src/tracking/activity';
import { getDay, listLiveDates } from '../../src/tracking/usageState';
import { sum } from 'd3-array';
import { createDomains, createPolicy, createWorkHours } from '../../test/factories';
import { getRunParameters } from '../../test/runParameters';

const HOSTS = ['example.com', 'm.example.com', 'news.example.com', '192.168.1.1', ...createDomains(6)];
const DISTRACTING_DOMAINS = [{ domain: 'example.com' }, { domain: 'site0.example' }];
const GROUPING = getDomainGrouping({ domainLimits: [{ domain: 'news.example.com' }], distractingDomains: [] });

/** About half of the windows are overnight. */
function createWorkHoursArbitrary(minuteRange) {
    return fc
        .record({
            startMinute: fc.integer(minuteRange),
            endMinute: fc.integer(minuteRange),
            weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
        })
        .filter(({ startMinute, endMinute }) => startMinute !== endMinute)
        .map(createWorkHours);
}

/** Consecutive visits that together cover `interval`, which contains `centerTime`. */
function createScenarioArbitrary(centerTime, timeZone, minuteRange = { min: 0, max: 1439 }) {
    const offsets = fc.uniqueArray(fc.integer({ min: 1, max: 26 * HOUR_MS }), { minLength: 1, maxLength: 8 });
    const hosts = fc.array(fc.constantFrom(...HOSTS), { minLength: 15, maxLength: 15 });
    return fc
        .tuple(offsets, offsets, hosts, createWorkHoursArbitrary(minuteRange))
        .map(([earlierOffsets, laterOffsets, domains, workHours]) => {
            const edges = [...earlierOffsets.map(offset => -offset), ...laterOffsets]
                .map(offset => centerTime + offset)
                .sort((first, second) => first - second);
            const visits = edges.slice(1).map((end, index) => ({ start: edges[index], end, domain: domains[index] }));
            return { interval: { start: edges[0], end: edges.at(-1) }, visits, timeZone, workHours };
        });
}

function recordDays({ interval, visits, timeZone, workHours }, distractingDomains = DISTRACTING_DOMAINS) {
    const { usage } = visits.reduce(
        (policy, visit) =>
            recordActivity(policy, { visibleUrl: `https://${visit.domain}/`, playingUrl: null }, visit).policy,
        createPolicy({ workHours, distractingDomains }, { time: interval.start, timeZone }),
    );
    return listLiveDates(usage).map(date => getDay(usage, date));
}

function rankScenario(scenario) {
    const dailyTotals = recordDays(scenario).map(day => day.totals);
    const days = dailyTotals.map(totals => ({ date: totals[0].date, totals, allowances: null }));
    const period = { dates: days.map(day => day.date), today: '2100-01-01', firstUsageDate: '2000-01-01' };
    return { days, ranking: { ...rankDomains(dailyTotals, GROUPING), period } };
}

const getDurationSec = ({ interval }) => (interval.end - interval.start) / 1000;

function sumCategory(segments, category) {
    return sum(segments, segment => (segment.category === category ? segment.durationSec : 0));
}

/** An independent reference that reads the wall clock through Intl instead of date-fns-tz. */
function getExpectedSchedule(time, wallClockFormat, { startMinute, endMinute, weekdays }) {
    const [date, hour, minute] = wallClockFormat.format(time).split(/[ :]/);
    const minuteOfDay = Number(hour) * 60 + Number(minute);
    const startWeekday = (new Date(date).getUTCDay() + (minuteOfDay < startMinute ? 6 : 0)) % 7;
    const isInWindow =
        startMinute < endMinute
            ? minuteOfDay >= startMinute && minuteOfDay < endMinute
            : minuteOfDay >= startMinute || minuteOfDay < endMinute;
    return { date, inWorkHours: isInWindow && weekdays.includes(startWeekday) };
}

function assertProperty(scenarios, assertScenario) {
    fc.assert(fc.property(scenarios, assertScenario), getRunParameters(15));
}

// Santiago and Havana change their clocks at midnight, and Lord Howe by half an hour.
describe.each([
    ['Asia/Kathmandu', 'a year change', '2027-12-31T18:15Z'],
    ['Pacific/Kiritimati', 'an ordinary day', '2027-03-10T00:00Z'],
    ['America/New_York', 'the start of daylight saving', '2027-03-14T07:00Z'],
    ['America/New_York', 'the end of daylight saving', '2027-11-07T06:00Z'],
    ['America/Santiago', 'a skipped midnight', '2027-09-05T04:00Z'],
    ['America/Santiago', 'a repeated last hour', '2027-04-04T03:00Z'],
    ['America/Havana', 'a repeated midnight', '2027-11-07T05:00Z'],
    ['Australia/Lord_Howe', 'the start of daylight saving', '2027-10-02T15:30Z'],
    ['Europe/Berlin', 'the end of daylight saving', '2027-10-31T01:00Z'],
])('in %s around %s', (timeZone, _, centerTime) => {
    const scenarios = createScenarioArbitrary(Date.parse(centerTime), timeZone);

    it('splitting preserves duration', () => {
        assertProperty(scenarios, scenario => {
            const totals = recordDays(scenario).flatMap(day => day.totals);

            expect(sum(totals, getTotalMs)).toBe(scenario.interval.end - scenario.interval.start);
        });
    });

    it('each part has the date and work status of the wall clock at both of its ends', () => {
        // Swedish formats as YYYY-MM-DD HH:mm.
        const wallClockFormat = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });
        const unambiguousMinutes = { min: 4 * 60, max: 22 * 60 };

        assertProperty(createScenarioArbitrary(Date.parse(centerTime), timeZone, unambiguousMinutes), scenario => {
            const parts = recordDays(scenario).flatMap(day => day.segments);
            const getExpectedPart = time => getExpectedSchedule(time, wallClockFormat, scenario.workHours);

            expect(parts).toMatchObject(parts.map(({ start }) => getExpectedPart(start)));
            expect(parts).toMatchObject(parts.map(({ end }) => getExpectedPart(end - 1)));
        });
    });

    it.each([
        ['focus', total => total.focusSeconds],
        ['distraction', total => total.distractionSeconds],
        ['neutral', getNeutralSeconds],
    ])('the totals and the segments have the same %s time', (category, getSeconds) => {
        assertProperty(scenarios, scenario => {
            const days = recordDays(scenario);

            expect(days.map(day => sum(day.totals, getSeconds))).toEqual(
                days.map(day => sumCategory(day.segments, category)),
            );
        });
    });

    it('the summary is rounded once', () => {
        assertProperty(scenarios, scenario => {
            const totals = recordDays(scenario).flatMap(day => day.totals);

            expect(summarizeUsage(totals).seconds).toBe(Math.floor(getDurationSec(scenario)));
        });
    });

    it('the daily sums of the ranking add up to the duration', () => {
        assertProperty(scenarios, scenario => {
            expect(sum(rankScenario(scenario).ranking.dailySeconds)).toBeCloseTo(getDurationSec(scenario));
        });
    });

    it('the area chart ends at the total', () => {
        assertProperty(scenarios, scenario => {
            const { ranking } = rankScenario(scenario);

            const { summary, series } = getRangeReport(ranking, ranking);

            // "Other" also holds the domains under a second, which the list omits.
            expect(sum(series.map(accumulateSeries), ({ values }) => values.at(-1))).toBeCloseTo(summary.seconds, -1);
        });
    });

    it('the report of each domain agrees with its row in the list', () => {
        assertProperty(scenarios, scenario => {
            const { ranking, days } = rankScenario(scenario);
            const { domains, period } = ranking;

            const reports = domains.map(({ domain }) =>
                getDomainReport(domain, { period, days }, GROUPING, createPolicy()),
            );

            expect(reports.map(({ seconds }) => seconds)).toEqual(
                domains.map(({ seconds }) => expect.closeTo(seconds)),
            );
        });
    });

    it('the hourly chart adds up to the total', () => {
        assertProperty(scenarios, scenario => {
            const days = recordDays(scenario);
            const hourlySeconds = days.flatMap(({ segments }) =>
                Object.values(getHourlySeconds(segments, getDayOfDate(segments[0].date, timeZone))).flat(),
            );

            expect(sum(hourlySeconds)).toBeCloseTo(sum(days, day => sum(day.totals, total => total.seconds)));
        });
    });

    it('marking domains afterwards equals marking them beforehand', () => {
        assertProperty(scenarios, scenario => {
            const days = recordDays(scenario, [{ domain: 'site1.example' }]);
            const { rules } = createPolicy({ distractingDomains: DISTRACTING_DOMAINS });

            expect(days.map(day => reclassifyDay(day, rules))).toEqual(recordDays(scenario));
        });
    });
});
