import { listUncoveredDomains, suggestLimits } from '../../../src/tracking/reports/limitSuggestions';
import { createTotal, createTotals } from '../../../test/factories';

describe('limit suggestions', () => {
    it.each([
        [10, 5],
        [60, 45],
        [1200, 720],
    ])('for a daily average of %d min, suggests %d min', (averageMinutes, dailyMinutes) => {
        expect(suggestLimits(createTotals({ 'x.com': averageMinutes * 60 * 7 }), 7)).toMatchObject([{ dailyMinutes }]);
    });

    it('suggests nothing for a site that takes under 10 min a day', () => {
        expect(suggestLimits(createTotals({ 'x.com': 599 * 7 }), 7)).toEqual([]);
    });

    it.each(['example.com', 'news.example.com'])('omits %s when example.com is already listed', domain => {
        expect(listUncoveredDomains(createTotals({ [domain]: 900 }), new Set(['example.com']))).toEqual([]);
    });

    it('offers only hosts that the domain field accepts', () => {
        const domains = createTotals({ localhost: 900, '[::1]': 800, 'x.com': 700 });

        expect(listUncoveredDomains(domains, new Set())).toMatchObject([{ domain: 'x.com' }]);
    });

    it('suggests nothing for a site whose time is mostly focused', () => {
        expect(suggestLimits([createTotal('github.com', 7000, { focusSeconds: 3501 })], 7)).toEqual([]);
    });
});
