import { getDomainGrouping } from '../../../src/tracking/reports/domainGrouping';
import { rankDomains } from '../../../src/tracking/reports/domainRanking';
import {
    listCandidateDomains,
    listUncoveredDomains,
    suggestLimits,
} from '../../../src/tracking/reports/limitSuggestions';
import { createTotal, createTotals } from '../../../test/factories';

function listCandidatesOfDay(totals) {
    const period = { dates: ['2027-03-09'], today: '2027-03-10', firstUsageDate: '2027-03-09' };
    return listCandidateDomains({
        ...rankDomains([totals], getDomainGrouping({ domainLimits: [], distractingDomains: [] })),
        period,
    });
}

describe('limit suggestions', () => {
    it.each([
        [10, 5],
        [60, 45],
        [1200, 720],
    ])('for a daily average of %d min, suggests %d min', (averageMinutes, dailyMinutes) => {
        const candidates = listCandidatesOfDay([createTotal('x.com', averageMinutes * 60)]);

        expect(suggestLimits(candidates)).toMatchObject([{ dailyMinutes }]);
    });

    it('suggests nothing for a site that takes under 10 min a day', () => {
        expect(suggestLimits(listCandidatesOfDay([createTotal('x.com', 599)]))).toEqual([]);
    });

    it.each(['example.com', 'news.example.com'])('omits %s when example.com is already listed', domain => {
        const candidates = listCandidatesOfDay([createTotal(domain, 900)]);

        expect(listUncoveredDomains(candidates, new Set(['example.com']))).toEqual([]);
    });

    it('offers only hosts that the domain field accepts', () => {
        const candidates = listCandidatesOfDay(createTotals({ localhost: 900, '[::1]': 800, 'x.com': 700 }));

        expect(listUncoveredDomains(candidates, new Set())).toMatchObject([{ domain: 'x.com' }]);
    });

    it('suggests nothing for a site whose time is mostly focused', () => {
        const candidates = listCandidatesOfDay([createTotal('github.com', 7000, { focusSeconds: 3501 })]);

        expect(suggestLimits(candidates)).toEqual([]);
    });
});
