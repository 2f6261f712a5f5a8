import { findExhaustedLimit, findTightestQuota, getQuotas, getUsageLevel } from '../../src/tracking/quota';
import { createDomainLimit, createQuota, createTotals } from '../../test/factories';

const PARENT_LIMIT = createDomainLimit({ domain: 'example.com', dailyMinutes: 10 });
const NEWS_LIMIT = createDomainLimit({ domain: 'news.example.com', dailyMinutes: 5 });

function createQuotas(limits, secondsByDomain) {
    return getQuotas(limits, createTotals(secondsByDomain), '2027-03-10');
}

describe('quotas', () => {
    it('sums the usage of all covered hosts', () => {
        const quotas = createQuotas([PARENT_LIMIT], { 'example.com': 10, 'a.b.example.com': 20, 'notexample.com': 40 });

        expect(quotas).toMatchObject([{ usedMs: 30_000, remainingMs: 570_000 }]);
    });

    it.each([
        [119, undefined],
        [120, 'example.com'],
        [121, 'example.com'],
    ])('after %d s of 2 min, the exhausted limit is %s', (usedSec, expectedDomain) => {
        const quota = createQuota({ dailyMinutes: 2, usedSec });

        expect(findExhaustedLimit([quota], 'example.com')?.domain).toBe(expectedDomain);
    });

    it.each([
        [{ 'news.example.com': 60 }, 'news.example.com'],
        [{ 'example.com': 540 }, 'example.com'],
    ])('given the usage %j, shows the limit of %s because it has the least left', (usage, expectedDomain) => {
        const quotas = createQuotas([PARENT_LIMIT, NEWS_LIMIT], usage);

        expect(findTightestQuota(quotas, 'news.example.com').limit.domain).toBe(expectedDomain);
    });

    it('applies an exhausted parent limit to a subdomain with its own time left', () => {
        const quotas = createQuotas([NEWS_LIMIT, PARENT_LIMIT], { 'example.com': 600 });

        expect(findExhaustedLimit(quotas, 'news.example.com')).toBe(PARENT_LIMIT);
    });

    it('does not apply a subdomain limit to its parent', () => {
        const quotas = createQuotas([NEWS_LIMIT], { 'news.example.com': 300 });

        expect(findExhaustedLimit(quotas, 'example.com')).toBeUndefined();
    });

    it('ignores a disabled limit', () => {
        const quotas = createQuotas([{ ...PARENT_LIMIT, enabled: false }], { 'example.com': 600 });

        expect(findExhaustedLimit(quotas, 'example.com')).toBeUndefined();
    });
});

describe('getUsageLevel', () => {
    it.each([
        [47, 'normal'],
        [48, 'warning'],
        [59, 'warning'],
        [60, 'exceeded'],
    ])('at %d s of 1 min is %s', (seconds, expectedLevel) => {
        expect(getUsageLevel(seconds / 60)).toBe(expectedLevel);
    });
});
