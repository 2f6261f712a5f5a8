import { getSiteUsage } from '../../src/tracking/siteUsage';
import { INITIAL_USAGE, mergeCheckpoint, recordUsage } from '../../src/tracking/usageState';
import { createSegment } from '../../test/factories';

const DATE = '2027-03-10';
const LOADED_USAGE = { ...INITIAL_USAGE, loadedDates: [DATE], isCheckpointLoaded: true };

function addVisit(usage, domain) {
    const records = [createSegment(`${DATE}T10:00Z`, 30, { domain }), { date: DATE, domain, scrolledScreenCount: 1 }];
    return records.reduce(recordUsage, usage);
}

it('sums the domain and its subdomains', () => {
    const usage = ['example.com', 'example.org', 'news.example.com'].reduce(addVisit, LOADED_USAGE);

    expect(getSiteUsage(usage, DATE, 'example.com')).toEqual({ seconds: 60, scrolledScreenCount: 2 });
});

it('adds the unmerged records to the merged rows', () => {
    const usage = addVisit(mergeCheckpoint(addVisit(LOADED_USAGE, 'example.com')), 'example.com');

    expect(getSiteUsage(usage, DATE, 'example.com')).toEqual({ seconds: 60, scrolledScreenCount: 2 });
});

it('leaves out the unmerged records of another date', () => {
    const usage = addVisit(LOADED_USAGE, 'example.com');

    expect(getSiteUsage(usage, '2027-03-11', 'example.com')).toEqual({ seconds: 0, scrolledScreenCount: 0 });
});
