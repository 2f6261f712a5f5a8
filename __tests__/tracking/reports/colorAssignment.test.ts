import { assignColors } from '../../../src/tracking/reports/colorAssignment';

/** Each character of a ranking is a domain. */
function assignColorsInOrder(...rankings) {
    const rankedDomains = rankings.map(ranking => [...ranking].map(domain => ({ domain })));
    return Object.fromEntries(rankedDomains.reduce(assignColors, new Map()));
}

describe('the color of a top site', () => {
    it('stays the same at another rank', () => {
        expect(assignColorsInOrder('abc', 'cab')).toEqual({ a: 0, b: 1, c: 2 });
    });

    it('stays the same after a report without that site', () => {
        expect(assignColorsInOrder('abcde', 'fgbcd', 'afgbc')).toMatchObject({ a: 0, f: 5, g: 6 });
    });

    it('passes to a new site once no color is unused', () => {
        expect(assignColorsInOrder('abcde', 'fghia', 'ja')).toMatchObject({ a: 0, j: 1 });
    });
});
