// One site's figures for the timer. It asks on every event, so the merged rows are summed only once.
import { SECOND_MS } from '../constants/time';
import type { DailyDomainTotal, UsageRecord } from '../types/usage';
import { memoizeByKey, memoizeLastCall } from '../utils/memoize';
import { getSiteKey, listMatchingPatterns, parseSiteKey } from '../utils/sitePattern';
import { getTotalMs } from './dayUsage';
import { isInterval } from './segments';
import { getMergedDay, listUnmergedRecords, type UsageState } from './usageState';

const getSiteKeyFilter = memoizeLastCall((domain: string) =>
    memoizeByKey(key => listMatchingPatterns(parseSiteKey(key)).includes(domain)),
);

function sumRows(rows: (DailyDomainTotal | UsageRecord)[], domain: string) {
    const isIncluded = getSiteKeyFilter(domain);
    let totalMs = 0;
    let scrolledScreenCount = 0;
    for (const row of rows.filter(site => isIncluded(getSiteKey(site)))) {
        if (isInterval(row)) {
            totalMs += row.end - row.start;
        } else {
            totalMs += 'seconds' in row ? getTotalMs(row) : 0;
            scrolledScreenCount += row.scrolledScreenCount ?? 0;
        }
    }
    return { totalMs, scrolledScreenCount };
}

const sumMergedRows = memoizeLastCall(sumRows);

/** The usage of `domain` and its subdomains on `date`. */
export function getSiteUsage(usage: UsageState, date: string, domain: string) {
    const merged = sumMergedRows(getMergedDay(usage, date).totals, domain);
    const unmerged = sumRows(listUnmergedRecords(usage, date), domain);
    return {
        seconds: Math.floor((merged.totalMs + unmerged.totalMs) / SECOND_MS),
        scrolledScreenCount: merged.scrolledScreenCount + unmerged.scrolledScreenCount,
    };
}
