import { TOTALS_RETENTION_DAYS } from '../constants/limits';
import { RANGE_DAY_COUNTS } from '../constants/reports';
import type { Storage } from '../storage/createStorage';
import { createSegmentsEntry, createTotalsEntry } from '../storage/usageEntries';
import { createDomainGrouping, rankDomains } from '../tracking/reports/domainRanking';
import { getDomainReport } from '../tracking/reports/domainReport';
import { getRangeReport } from '../tracking/reports/rangeReport';
import { getScrollSummary } from '../tracking/reports/scrollReport';
import { getUsualSeconds } from '../tracking/reports/todayReport';
import type { ReportRange } from '../types/navigation';
import type { DomainLimit, ListedPattern } from '../types/rules';
import { listDates } from '../utils/dates';
import { memoizeLastCall } from '../utils/memoize';
import { getPatternKey } from '../utils/sitePattern';
import { createDayCache } from './dayCache';
import type { Runtime } from './runtime';

export type Reports = ReturnType<typeof createReports>;

/** The one read API of the reports. Each `load` function rejects if a stored day cannot be read. */
export function createReports({ getState }: Runtime, storage: Storage) {
    const totals = createDayCache(storage, createTotalsEntry, date => getState().usage.days[date]?.totals);
    const segments = createDayCache(storage, createSegmentsEntry, date => getState().usage.days[date]?.segments);
    const createGrouping = memoizeLastCall((limits: DomainLimit[], distractingDomains: ListedPattern[]) =>
        createDomainGrouping([...limits, ...distractingDomains]),
    );
    const listRecentDates = (dayCount: number) => listDates(getState().calendar.date, dayCount);

    function getGrouping() {
        const { domainLimits, distractingDomains } = getState().preferences;
        return createGrouping(domainLimits, distractingDomains);
    }

    async function loadRangeReport(range: ReportRange, isDistractingOnly: boolean) {
        const dayCount = RANGE_DAY_COUNTS[range];
        // The period before the range is loaded too, for the comparison.
        const days = await totals.loadDays(listRecentDates(Math.min(2 * dayCount, TOTALS_RETENTION_DAYS)));
        const report = getRangeReport({
            days: days.slice(-dayCount),
            previousDays: days.slice(0, -dayCount),
            grouping: getGrouping(),
            domainFilter: isDistractingOnly
                ? new Set(getState().preferences.distractingDomains.map(getPatternKey))
                : undefined,
        });
        return report;
    }

    async function loadDomainReport(domain: string, range: ReportRange) {
        return getDomainReport(await totals.loadDays(listRecentDates(RANGE_DAY_COUNTS[range])), domain, getGrouping());
    }

    async function loadWeekRanking() {
        return rankDomains(await totals.loadDays(listRecentDates(RANGE_DAY_COUNTS.week)), getGrouping());
    }

    async function loadScrollSummary() {
        return getScrollSummary(await totals.loadDays(listRecentDates(RANGE_DAY_COUNTS.week)), getState().rules);
    }

    /** The mean usage by this time of day over the previous seven days; null without data. */
    async function loadUsualSeconds() {
        const days = await segments.loadDays(listRecentDates(RANGE_DAY_COUNTS.week + 1).slice(0, -1));
        return getUsualSeconds(days, getState().calendar, getState().time);
    }

    function clearCache() {
        totals.clearRows();
        segments.clearRows();
    }

    return {
        totals,
        segments,
        getGrouping,
        loadRangeReport,
        loadDomainReport,
        loadWeekRanking,
        loadScrollSummary,
        loadUsualSeconds,
        clearCache,
    };
}
