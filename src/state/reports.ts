import { sum } from 'd3-array';
import { TOTALS_RETENTION_DAYS } from '../constants/limits';
import { DAYS_PER_WEEK, RANGE_DAY_COUNTS } from '../constants/reports';
import type { Storage } from '../storage/createStorage';
import { sumSeconds } from '../tracking/dayUsage';
import { assignColors, type ColorIndexes } from '../tracking/reports/colorAssignment';
import type { ReportPeriod } from '../tracking/reports/dailyAverage';
import { createDomainGrouping, type DomainGrouping } from '../tracking/reports/domainGrouping';
import {
    createSumsBuilder,
    joinSums,
    rankDomains,
    rankSums,
    type DomainSums,
    type DomainUsage,
} from '../tracking/reports/domainRanking';
import { createDomainFilter, getDomainReport } from '../tracking/reports/domainReport';
import { listCandidateDomains } from '../tracking/reports/limitSuggestions';
import { getRangeReport, type PeriodRanking, type PeriodSums } from '../tracking/reports/rangeReport';
import { findReviewSuggestion } from '../tracking/reports/reviewSuggestion';
import { getDailyScreenCount, getScrollCounts } from '../tracking/reports/scrollReport';
import { getNeutralSeconds, summarizeUsage } from '../tracking/reports/summary';
import { getHourlySeconds, getUsualSeconds } from '../tracking/reports/timeline';
import { getWeeklyReview, listReviewDates } from '../tracking/reports/weeklyReview';
import { areTotalsLoaded, getDay } from '../tracking/usageState';
import type { ReportRange } from '../types/navigation';
import type { DomainLimit, ListedPattern } from '../types/rules';
import type { DailyDomainTotal, DayUsage } from '../types/usage';
import { addDaysToDate, countDaysBetween, listDates, type LocalDay } from '../utils/dates';
import { memoizeLastCall } from '../utils/memoize';
import type { Runtime } from './runtime';
import { createStoredDays } from './storedDays';

export type Reports = ReturnType<typeof createReports>;
export type TodayReport = NonNullable<ReturnType<Reports['getTodayReport']>>;

type RowFilter = (total: DailyDomainTotal) => boolean;

function getPreviousPeriod(period: ReportPeriod, dayCount: number): ReportPeriod {
    return { ...period, dates: listDates(addDaysToDate(period.dates[0] ?? period.today, -1), dayCount) };
}

/** The one read API of the reports. Each `load` function rejects if a stored day cannot be read. */
export function createReports(runtime: Runtime, storage: Storage) {
    const { getState } = runtime;
    const storedDays = createStoredDays(runtime, storage);
    const { totals, segments, timelines, allowances, scanTotals, loadPeriod, loadRecentPeriod } = storedDays;
    const createGrouping = memoizeLastCall((limits: DomainLimit[], distractingDomains: ListedPattern[]) =>
        createDomainGrouping([...limits, ...distractingDomains]),
    );
    const pastSumsByRange = new Map<
        string,
        { days: DailyDomainTotal[][]; grouping: DomainGrouping; sums: DomainSums }
    >();
    let colorIndexes: ColorIndexes = new Map();

    function getGrouping() {
        const { domainLimits, distractingDomains } = getState().preferences;
        return createGrouping(domainLimits, distractingDomains);
    }

    function updateColorIndexes(domains: DomainUsage[]): ColorIndexes {
        colorIndexes = assignColors(colorIndexes, domains);
        return colorIndexes;
    }

    async function sumDates(dates: string[], isIncluded?: RowFilter) {
        const grouping = getGrouping();
        const { addDay, buildSums } = createSumsBuilder(grouping);
        const days = await scanTotals(dates, rows => addDay(isIncluded ? rows.filter(isIncluded) : rows));
        return { days, grouping, sums: buildSums() };
    }

    /** Reuses the sums of the days before today for as long as they and the grouping are unchanged. */
    async function loadPastSums({ dates, today }: ReportPeriod): Promise<DomainSums> {
        const pastDates = dates.filter(date => date < today);
        const key = `${countDaysBetween(pastDates[0] ?? today, today)} ${pastDates.length}`;
        const cached = pastSumsByRange.get(key);
        const isCurrent =
            cached?.grouping === getGrouping() &&
            (await totals.loadDays(pastDates)).every((rows, index) => rows === cached.days[index]);
        const result = isCurrent ? cached : await sumDates(pastDates);
        pastSumsByRange.set(key, result);
        return result.sums;
    }

    async function loadSums(period: ReportPeriod, isIncluded?: RowFilter): Promise<PeriodSums> {
        if (isIncluded) {
            return { ...(await sumDates(period.dates, isIncluded)).sums, period };
        }
        const pastSums = await loadPastSums(period);
        const { days, sums } = await sumDates(period.dates.filter(date => date >= period.today));
        return { ...(days.length > 0 ? joinSums(pastSums, sums) : pastSums), period };
    }

    async function loadRanking(period: ReportPeriod, isIncluded?: RowFilter): Promise<PeriodRanking> {
        return rankSums(await loadSums(period, isIncluded));
    }

    async function loadDailySeconds(dates: string[], isIncluded?: RowFilter): Promise<number[]> {
        const dailySeconds: number[] = [];
        await scanTotals(dates, rows => dailySeconds.push(sumSeconds(isIncluded ? rows.filter(isIncluded) : rows)));
        return dailySeconds;
    }

    const createTodayReport = memoizeLastCall((usage: DayUsage, day: LocalDay, grouping: DomainGrouping) => {
        const { domains } = rankDomains([usage.totals], grouping);
        return {
            summary: summarizeUsage(usage.totals),
            neutralSeconds: sum(usage.totals, getNeutralSeconds),
            hourlySeconds: getHourlySeconds(usage.segments, day),
            domains,
            colorIndexes: updateColorIndexes(domains),
            ...getScrollCounts(usage.totals),
        };
    });

    /** Null until today's totals have been read. Keeps its identity while they do not change. */
    function getTodayReport() {
        const { usage, calendar } = getState();
        return areTotalsLoaded(usage, calendar.date)
            ? createTodayReport(getDay(usage, calendar.date), calendar, getGrouping())
            : null;
    }

    /** The mean usage by this time of day over the previous seven days; null without data. */
    async function loadUsualSeconds() {
        const days = await timelines.loadDays(listDates(addDaysToDate(getState().calendar.date, -1), DAYS_PER_WEEK));
        return getUsualSeconds(days, getState().calendar, getState().time);
    }

    async function loadRangeReport(range: ReportRange, isDistractingOnly: boolean) {
        const dayCount = RANGE_DAY_COUNTS[range];
        const period = await loadRecentPeriod(dayCount);
        const previousPeriod = getPreviousPeriod(period, Math.min(dayCount, TOTALS_RETENTION_DAYS - dayCount));
        const { isDistractingSite } = getState().rules;
        // A row with `distractionSeconds` was marked on its day, even if its site no longer is.
        const wasDistracting: RowFilter = total => total.distractionSeconds > 0 || isDistractingSite(total);
        const isIncluded = isDistractingOnly ? wasDistracting : undefined;
        const previous = {
            period: previousPeriod,
            dailySeconds: await loadDailySeconds(previousPeriod.dates, isIncluded),
        };
        const report = getRangeReport(await loadRanking(period, isIncluded), previous);
        return { ...report, colorIndexes: updateColorIndexes(report.domains) };
    }

    async function loadDomainReport(domain: string, range: ReportRange) {
        const period = await loadRecentPeriod(RANGE_DAY_COUNTS[range]);
        const isIncluded = createDomainFilter(domain, getGrouping());
        const dailyTotals: DailyDomainTotal[][] = [];
        let allDomainsSeconds = 0;
        await scanTotals(period.dates, rows => {
            dailyTotals.push(rows.filter(isIncluded));
            allDomainsSeconds += sumSeconds(rows);
        });
        const dailyAllowances = await allowances.loadDays(period.dates);
        const days = period.dates.map((date, index) => ({
            date,
            totals: dailyTotals[index] ?? [],
            allowances: dailyAllowances[index] ?? null,
        }));
        const report = getDomainReport(domain, { period, days }, getGrouping(), getState());
        return { ...report, allDomainsSeconds, colorIndex: colorIndexes.get(domain) };
    }

    async function loadWeekRanking() {
        return listCandidateDomains(await loadRanking(await loadRecentPeriod(DAYS_PER_WEEK)));
    }

    async function loadScrollSummary() {
        const period = await loadRecentPeriod(DAYS_PER_WEEK);
        const days = await totals.loadDays(period.dates);
        const { scrollStopCount, exitCount } = getScrollCounts(days.flat());
        const dailyDistractingScreenCount = getDailyScreenCount(days, period, getState().rules.isDistractingSite);
        return { dailyDistractingScreenCount, scrollStopCount, exitCount };
    }

    async function loadWeeklyReview() {
        const period = await loadPeriod(listReviewDates(getState().calendar.date));
        const previous = await loadSums(getPreviousPeriod(period, DAYS_PER_WEEK));
        const ranking = await loadRanking(period);
        const days = await totals.loadDays(period.dates);
        const weekTimelines = await timelines.loadDays(period.dates);
        const { isDistractingSite } = getState().rules;
        const distractingRanking = await loadRanking(period, isDistractingSite);
        const dailyScreenCount = getDailyScreenCount(days, period, isDistractingSite) ?? 0;
        const { preferences, unreadPreferences } = getState();
        const suggestion = findReviewSuggestion({
            ranking,
            timelines: weekTimelines,
            preferences,
            distractingRanking,
            dailyScreenCount,
        });
        // An unread rule may already be on.
        return {
            ...getWeeklyReview(ranking, previous, weekTimelines),
            ...getScrollCounts(days.flat()),
            suggestion: unreadPreferences.length > 0 ? null : suggestion,
        };
    }

    function clearCache() {
        storedDays.clearCache();
        pastSumsByRange.clear();
    }

    return {
        totals,
        segments,
        getGrouping,
        getTodayReport,
        loadUsualSeconds,
        loadRangeReport,
        loadDomainReport,
        loadWeekRanking,
        loadScrollSummary,
        loadWeeklyReview,
        clearCache,
    };
}
