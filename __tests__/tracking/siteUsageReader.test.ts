import { addUsageRecord, EMPTY_DAY } from '../../src/tracking/dayUsage';
import { createSiteUsageReader } from '../../src/tracking/siteUsageReader';

function addScreen(day, domain) {
    return addUsageRecord(day, { date: '2027-03-10', domain, scrolledScreenCount: 1 });
}

function createDay(...domains) {
    return domains.reduce(addScreen, EMPTY_DAY);
}

it('sums the rows of the domain and its subdomains', () => {
    const { totals } = createDay('example.com', 'example.org', 'news.example.com');

    expect(createSiteUsageReader('example.com')(totals).scrolledScreenCount).toBe(2);
});

it('includes each row that was updated since the previous call, once', () => {
    const readSiteUsage = createSiteUsageReader('example.com');
    const day = createDay('example.com', 'example.org', 'news.example.com');
    readSiteUsage(day.totals);

    const { totals } = addScreen(addScreen(day, 'example.com'), 'example.org');

    expect(readSiteUsage(totals).scrolledScreenCount).toBe(3);
});

it('does not visit the rows after the first unchanged one', () => {
    const readSiteUsage = createSiteUsageReader('example.com');
    const day = createDay('a.example', 'b.example', 'example.com');
    readSiteUsage(day.totals);
    const { totals } = addScreen(day, 'example.com');
    const getLastRow = jest.fn().mockReturnValue(totals[2]);

    readSiteUsage(Object.defineProperty(totals, 2, { get: getLastRow }));

    expect(getLastRow).not.toHaveBeenCalled();
});
