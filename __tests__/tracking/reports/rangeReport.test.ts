import { createDomainGrouping, rankDomains } from '../../../src/tracking/reports/domainRanking';
import { averageByPeriod, getDomainReport } from '../../../src/tracking/reports/domainReport';
import { accumulateSeries, getRangeReport } from '../../../src/tracking/reports/rangeReport';
import { createTotal, createTotals } from '../../../test/factories';

const DEFAULT_GROUPING = createDomainGrouping([]);

function createReport(days, options = {}) {
    return getRangeReport({ days, previousDays: [], grouping: DEFAULT_GROUPING, ...options });
}

describe('the ranked list', () => {
    it.each([
        ['m.youtube.com', 'youtube.com'],
        ['news.bbc.co.uk', 'bbc.co.uk'],
        ['alice.github.io', 'alice.github.io'],
        ['nhs.uk', 'nhs.uk'],
        ['192.168.1.1', '192.168.1.1'],
        ['[::1]', '[::1]'],
        ['localhost', 'localhost'],
    ])('groups %s under %s', (host, expectedDomain) => {
        expect(DEFAULT_GROUPING.getReportDomain(host)).toBe(expectedDomain);
    });

    it('groups a host under the most specific named domain', () => {
        const grouping = createDomainGrouping([{ domain: 'example.com' }, { domain: 'news.example.com' }]);

        expect(grouping.getReportDomain('live.news.example.com')).toBe('news.example.com');
    });

    it('ranks domains by their sum over hosts and days', () => {
        const days = [createTotals({ 'x.com': 50, 'm.youtube.com': 40 }), createTotals({ 'youtube.com': 40 })];

        expect(rankDomains(days, DEFAULT_GROUPING)).toMatchObject([
            { domain: 'youtube.com', seconds: 80 },
            { domain: 'x.com', seconds: 50 },
        ]);
    });

    it('filters to distracting domains, with their time inside work hours', () => {
        const totals = [createTotal('docs.example', 900), createTotal('m.x.com', 300, { distractionSeconds: 120 })];

        expect(createReport([totals], { domainFilter: new Set(['x.com']) }).domains).toMatchObject([
            { domain: 'x.com', seconds: 300, distractionSeconds: 120 },
        ]);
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
        const report = createReport([createTotals({ 'a.com': 300 })], { previousDays: [createTotals(previousUsage)] });

        expect(report.percentChange).toBe(expectedChange);
    });
});

describe('the report of one domain', () => {
    it('has a value for each day that includes subdomains', () => {
        const days = [createTotals({ 'x.com': 10, 'm.x.com': 20, 'netflix.com': 40 }), []];

        expect(getDomainReport(days, 'x.com', DEFAULT_GROUPING)).toEqual({
            dailySeconds: [30, 0],
            seconds: 30,
            allDomainsSeconds: 70,
        });
    });

    it('excludes a subdomain that has its own limit', () => {
        const days = [createTotals({ 'example.com': 10, 'news.example.com': 20 })];
        const grouping = createDomainGrouping([{ domain: 'news.example.com' }]);

        expect(getDomainReport(days, 'example.com', grouping).seconds).toBe(10);
    });

    it('excludes a subdomain that is ranked as its own registrable domain', () => {
        const days = [createTotals({ 'nhs.uk': 10, 'england.nhs.uk': 20 })];

        expect(getDomainReport(days, 'nhs.uk', DEFAULT_GROUPING).seconds).toBe(10);
    });

    it('averages a shorter first period over its own length', () => {
        expect(averageByPeriod(['2027-03-08', '2027-03-09', '2027-03-10'], [60, 10, 30], 2)).toEqual([
            { firstDate: '2027-03-08', lastDate: '2027-03-08', seconds: 60 },
            { firstDate: '2027-03-09', lastDate: '2027-03-10', seconds: 20 },
        ]);
    });
});
