import { findEffectiveQuota, getQuotas, getUsageLevel } from '../../src/tracking/quota';
import { createDomainLimit, createPolicy, createTotals } from '../../test/factories';

const PARENT_LIMIT = createDomainLimit({ domain: 'example.com', dailyMinutes: 10 });
const NEWS_LIMIT = createDomainLimit({ domain: 'news.example.com', dailyMinutes: 5 });

function findQuota(domain, domainLimits, secondsByDomain) {
    const { preferences, rules } = createPolicy({ domainLimits });
    return findEffectiveQuota(
        getQuotas(preferences, createTotals(secondsByDomain), '2027-03-10'),
        rules.matchSite({ domain }),
    );
}

describe('quotas', () => {
    it('sums the usage of all covered hosts', () => {
        const quota = findQuota('example.com', [PARENT_LIMIT], {
            'example.com': 10,
            'a.b.example.com': 20,
            'notexample.com': 40,
        });

        expect(quota).toMatchObject({ usedMs: 30_000, remainingMs: 570_000 });
    });

    it.each([
        [599, 1000],
        [600, 0],
        [601, 0],
    ])('after %d s of 10 min, leaves %d ms', (usedSec, expectedMs) => {
        expect(findQuota('example.com', [PARENT_LIMIT], { 'example.com': usedSec }).remainingMs).toBe(expectedMs);
    });

    it.each([
        [{ 'news.example.com': 60 }, 'news.example.com'],
        [{ 'example.com': 540 }, 'example.com'],
        [{ 'example.com': 600 }, 'example.com'],
    ])('given the usage %j, applies the limit of %s because it has the least left', (usage, expectedPattern) => {
        expect(findQuota('news.example.com', [PARENT_LIMIT, NEWS_LIMIT], usage).pattern).toBe(expectedPattern);
    });

    it('does not apply a subdomain limit to its parent', () => {
        expect(findQuota('example.com', [NEWS_LIMIT], { 'news.example.com': 300 })).toBeUndefined();
    });

    it('ignores a disabled limit', () => {
        expect(findQuota('example.com', [{ ...PARENT_LIMIT, enabled: false }], { 'example.com': 600 })).toBeUndefined();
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
