import { SECOND_MS } from '../constants/time';
import type { DailyDomainTotal, DayUsage, SiteCounts, UsageInterval, UsageRecord } from '../types/usage';
import { replaceItem } from '../utils/lists';
import { addDecimals, clampNumber } from '../utils/numbers';
import { getSiteKey } from '../utils/sitePattern';
import { classifySegment, isInterval, isSameRow, joinIntervals } from './segments';
import type { SiteRules } from './siteRules';

export const EMPTY_DAY: DayUsage = { totals: [], segments: [] };

const COUNT_FIELDS = ['scrolledScreenCount', 'scrollStopCount', 'exitCount'] as const;

export function getTotalMs(total: DailyDomainTotal): number {
    return total.seconds * SECOND_MS + total.remainderMs;
}

export function sumSeconds(totals: DailyDomainTotal[]): number {
    return totals.reduce((totalMs, total) => totalMs + getTotalMs(total), 0) / SECOND_MS;
}

function createEmptyTotal({ date, domain, pathPrefix, proxyPattern }: UsageRecord): DailyDomainTotal {
    const zeros = { seconds: 0, focusSeconds: 0, distractionSeconds: 0, remainderMs: 0, scrolledScreenCount: 0 };
    return { date, domain, pathPrefix, proxyPattern, ...zeros };
}

function updateTotal(
    totals: DailyDomainTotal[],
    record: UsageRecord,
    getNewTotal: (total: DailyDomainTotal) => DailyDomainTotal,
): DailyDomainTotal[] {
    const index = totals.findIndex(total => isSameRow(total, record));
    const newTotal = getNewTotal(totals[index] ?? createEmptyTotal(record));
    return index === -1 ? totals.concat(newTotal) : replaceItem(totals, index, newTotal);
}

function addDuration(total: DailyDomainTotal, { start, end, category }: UsageInterval): DailyDomainTotal {
    const addedMs = total.remainderMs + end - start;
    const addedSec = Math.floor(addedMs / SECOND_MS);
    return {
        ...total,
        seconds: total.seconds + addedSec,
        focusSeconds: total.focusSeconds + (category === 'focus' ? addedSec : 0),
        distractionSeconds: total.distractionSeconds + (category === 'distraction' ? addedSec : 0),
        remainderMs: addedMs % SECOND_MS,
    };
}

/** Adds `interval` to the day's segments and to its site's total, which therefore always agree. */
function addInterval({ totals, segments }: DayUsage, interval: UsageInterval): DayUsage {
    const remainderMs = totals.find(total => isSameRow(total, interval))?.remainderMs ?? 0;
    const durationSec = Math.floor((remainderMs + interval.end - interval.start) / SECOND_MS);
    const lastSegment = segments.at(-1);
    const joinedSegment = lastSegment && joinIntervals(lastSegment, interval);
    return {
        totals: updateTotal(totals, interval, total => addDuration(total, interval)),
        segments: joinedSegment
            ? replaceItem(segments, segments.length - 1, {
                  ...joinedSegment,
                  durationSec: joinedSegment.durationSec + durationSec,
              })
            : segments.concat({ ...interval, id: String(interval.start), durationSec }),
    };
}

export function addCounts<Row extends SiteCounts>(row: Row, counts: SiteCounts): Row {
    const sums: Partial<SiteCounts> = {};
    for (const field of COUNT_FIELDS) {
        if (counts[field]) {
            sums[field] = addDecimals(row[field] ?? 0, counts[field]);
        }
    }
    if (counts.concurrentPlaybackSeconds) {
        const secondsBySite = new Map(Object.entries(row.concurrentPlaybackSeconds ?? {}));
        for (const [key, seconds] of Object.entries(counts.concurrentPlaybackSeconds)) {
            secondsBySite.set(key, addDecimals(secondsBySite.get(key) ?? 0, seconds));
        }
        sums.concurrentPlaybackSeconds = Object.fromEntries(secondsBySite);
    }
    return { ...row, ...sums };
}

export function addUsageRecord(day: DayUsage, record: UsageRecord): DayUsage {
    return isInterval(record)
        ? addInterval(day, record)
        : { ...day, totals: updateTotal(day.totals, record, total => addCounts(total, record)) };
}

/** Rebuilds from its segments each total that a malformed value has lost. Returns `day` itself if there is none. */
export function rebuildMissingTotals(day: DayUsage): DayUsage {
    const siteKeys = new Set(day.totals.map(getSiteKey));
    const totals = day.segments
        .filter(segment => !siteKeys.has(getSiteKey(segment)))
        .reduce((rows, segment) => updateTotal(rows, segment, total => addDuration(total, segment)), day.totals);
    return totals === day.totals ? day : { ...day, totals };
}

/** Classifies every segment again. Returns `day` itself when no category changes. */
export function reclassifyDay(day: DayUsage, rules: SiteRules): DayUsage {
    const addedDistractionSec = new Map<string, number>();
    const segments = day.segments.map(segment => {
        const category = classifySegment(segment, rules);
        if (category === segment.category) {
            return segment;
        }
        const key = getSiteKey(segment);
        const addedSec = category === 'distraction' ? segment.durationSec : -segment.durationSec;
        addedDistractionSec.set(key, (addedDistractionSec.get(key) ?? 0) + addedSec);
        return { ...segment, category };
    });
    if (addedDistractionSec.size === 0) {
        return day;
    }
    const totals = day.totals.map(total => {
        const addedSec = addedDistractionSec.get(getSiteKey(total)) ?? 0;
        // Stored totals and segments are validated separately, so they can disagree.
        const movedSec = clampNumber(addedSec, -total.distractionSeconds, total.focusSeconds);
        return {
            ...total,
            focusSeconds: total.focusSeconds - movedSec,
            distractionSeconds: total.distractionSeconds + movedSec,
        };
    });
    return { totals, segments };
}
