import { listDateBins } from '../../../src/tracking/reports/dailyAverage';
import { getDomainGrouping } from '../../../src/tracking/reports/domainGrouping';
import { rankDomains, rankSections } from '../../../src/tracking/reports/domainRanking';
import { accumulateSeries, getRangeReport } from '../../../src/tracking/reports/rangeReport';
import { listDates } from '../../../src/utils/dates';
import { createTotal, createTotals } from '../../../test/factories';

const DEFAULT_GROUPING = getDomainGrouping({ domainLimits: [], distractingDomains: [] });

function createPeriod(dayCount) {
    return { dates: listDates('2027-03-09', dayCount), today: '2027-03-10', firstUsageDate: '2026-01-01' };
}

function createReport(days, previousDays = []) {
    const rankPeriod = periodDays => ({
        ...rankDomains(periodDays, DEFAULT_GROUPING),
        period: createPeriod(periodDays.length),
    });
    return getRangeReport(rankPeriod(days), rankPeriod(previousDays));
}

describe('the ranked list', () => {
    it.each([
        ['m.youtube.com', 'youtube.com'],
        ['news.bbc.co.uk', 'bbc.co.uk'],
        ['alice.github.io', 'alice.github.io'],
        ['mobile.twitter.com', 'x.com'],
        ['pinterest.co.uk', 'pinterest.com'],
        ['nhs.uk', 'nhs.uk'],
        ['192.168.1.1', '192.168.1.1'],
        ['[::1]', '[::1]'],
        ['localhost', 'localhost'],
    ])('groups %s under %s', (host, expectedDomain) => {
        expect(DEFAULT_GROUPING.getReportDomain(host)).toBe(expectedDomain);
    });

    it('groups a host under the most specific named domain', () => {
        const grouping = getDomainGrouping({
            domainLimits: [{ domain: 'example.com' }, { domain: 'news.example.com' }],
            distractingDomains: [],
        });

        expect(grouping.getReportDomain('live.news.example.com')).toBe('news.example.com');
    });

    it('ranks domains by their sum over hosts and days', () => {
        const days = [createTotals({ 'x.com': 50, 'm.youtube.com': 40 }), createTotals({ 'youtube.com': 40 })];

        expect(rankDomains(days, DEFAULT_GROUPING).domains).toMatchObject([
            { domain: 'youtube.com', seconds: 80 },
            { domain: 'x.com', seconds: 50 },
        ]);
    });

    it('adds the time in a section to that of earlier sums', () => {
        const days = [[createTotal('x.com', 30, { pathPrefix: '/home' })]];

        const { domains } = rankDomains(days, DEFAULT_GROUPING, rankDomains(days, DEFAULT_GROUPING));

        expect(domains.flatMap(rankSections)).toEqual([{ pathPrefix: '/home', seconds: 60 }]);
    });

    it('leaves the earlier sums unchanged', () => {
        const days = [[createTotal('x.com', 30, { pathPrefix: '/home' })]];
        const earlierSums = rankDomains(days, DEFAULT_GROUPING);

        rankDomains(days, DEFAULT_GROUPING, earlierSums);

        expect(earlierSums.domains).toMatchObject([{ seconds: 30, sectionMs: { '/home': 30_000 } }]);
    });

    it('gives a section no row of its own', () => {
        const grouping = getDomainGrouping({
            domainLimits: [{ domain: 'old.reddit.com', pathPrefix: '/r/all' }],
            distractingDomains: [],
        });

        expect(grouping.getReportDomain('old.reddit.com')).toBe('reddit.com');
    });

    it('omits a host with less than a second', () => {
        expect(createReport([[createTotal('x.com', 0, { remainderMs: 400 })]]).domains).toEqual([]);
    });
});

describe('the area chart', () => {
    const TOP_FIVE = { 'a.com': 70, 'b.com': 60, 'c.com': 50, 'd.com': 40, 'e.com': 30 };

    it('is zero on days without use', () => {
        expect(createReport([[], createTotals({ 'a.com': 60 }), []]).series).toEqual([
            { domain: 'a.com', values: [0, 60, 0] },
        ]);
    });

    it('has no "Other" series for five domains', () => {
        expect(createReport([createTotals(TOP_FIVE)]).series.map(({ domain }) => domain)).toEqual(
            Object.keys(TOP_FIVE),
        );
    });

    it('sums everything below the top five as "Other"', () => {
        const { series } = createReport([createTotals({ ...TOP_FIVE, 'f.com': 20, 'g.com': 15 })]);

        expect(series.slice(5)).toEqual([{ domain: null, values: [35] }]);
    });

    it('accumulates running totals', () => {
        expect(accumulateSeries({ domain: 'a.com', values: [10, 0, 5] }).values).toEqual([10, 10, 15]);
    });
});

describe('the change from the previous period', () => {
    it.each([
        [{ 'b.com': 400 }, -25],
        [{ 'b.com': 100 }, 200],
        [{}, null],
    ])('from %j to 300 s is %s percent', (previousUsage, expectedChange) => {
        const report = createReport([createTotals({ 'a.com': 300 }), [], []], [createTotals(previousUsage), [], []]);

        expect(report.percentChange).toBe(expectedChange);
    });
});

describe('the points of a chart', () => {
    it.each([
        [30, 30],
        [183, 27],
    ])('over %i days number %i', (dayCount, expectedCount) => {
        expect(listDateBins(createPeriod(dayCount))).toHaveLength(expectedCount);
    });

    it('leave the days before usage began out of a weekly average', () => {
        const bins = listDateBins({ ...createPeriod(183), firstUsageDate: '2027-03-08' });

        expect(bins.at(-1)).toEqual({ firstDate: '2027-03-03', lastDate: '2027-03-09', dayIndexes: [181, 182] });
    });
});
