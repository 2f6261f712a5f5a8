import { range } from 'd3-array';
import { SITE_COLOR_COUNT, TOP_DOMAIN_COUNT } from '../../constants/reports';

/** Indexes into the series palette, by domain, from the least to the most recently shown. */
export type ColorIndexes = ReadonlyMap<string, number>;

/** Gives each top domain of `rankedDomains` a color of its own. A new one takes the least recently shown color. */
export function assignColors(previous: ColorIndexes, rankedDomains: { domain: string }[]): ColorIndexes {
    const topDomains = rankedDomains.slice(0, TOP_DOMAIN_COUNT).map(({ domain }) => domain);
    const otherIndexes = new Map([...previous].filter(([domain]) => !topDomains.includes(domain)));
    const usedIndexes = [...previous.values()];
    const unusedIndexes = range(SITE_COLOR_COUNT).filter(index => !usedIndexes.includes(index));
    const availableIndexes = [...unusedIndexes, ...otherIndexes.values()];
    const topEntries = topDomains.map(
        domain => [domain, previous.get(domain) ?? availableIndexes.shift() ?? 0] as const,
    );
    return new Map([...[...otherIndexes].filter(([, index]) => availableIndexes.includes(index)), ...topEntries]);
}

/** The palette index of the domain at `rank`. Everything below the top domains shares the last color. */
export function getColorIndex(colorIndexes: ColorIndexes, domain: string | null, rank: number): number {
    return (rank < TOP_DOMAIN_COUNT ? colorIndexes.get(domain ?? '') : undefined) ?? SITE_COLOR_COUNT;
}
