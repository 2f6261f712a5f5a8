import { sum } from 'd3-array';
import type { DailyDomainTotal } from '../types/usage';
import { getSiteKey, listMatchingPatterns } from '../utils/sitePattern';

/**
 * Returns a function that sums the rows of `domain` in successive versions of one day's `totals`.
 * An updated row moves to the front of `totals`, so each call stops at the first row that it has already read.
 */
export function createSiteUsageReader(domain: string) {
    const readTotals = new WeakSet<DailyDomainTotal>();
    const totalsBySiteKey = new Map<string, DailyDomainTotal>();

    return (totals: DailyDomainTotal[]) => {
        for (const total of totals) {
            if (readTotals.has(total)) {
                break;
            }
            readTotals.add(total);
            if (listMatchingPatterns(total).includes(domain)) {
                totalsBySiteKey.set(getSiteKey(total), total);
            }
        }
        return {
            seconds: sum(totalsBySiteKey.values(), total => total.seconds),
            scrolledScreenCount: sum(totalsBySiteKey.values(), total => total.scrolledScreenCount),
        };
    };
}
