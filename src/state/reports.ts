import { sum } from 'd3-array';
import { DAYS_PER_WEEK, RANGE_DAY_COUNTS } from '../constants/reports';
import type { Storage } from '../storage/createStorage';
import { sumSeconds } from '../tracking/dayUsage';
import { assignColors, type ColorIndexes } from '../tracking/reports/colorAssignment';
import { getDomainGrouping, type DomainGrouping } from '../tracking/reports/domainGrouping';
import { rankDomains, type DomainUsage } from '../tracking/reports/domainRanking';
import { createDomainFilter, getDomainReport } from '../tracking/reports/domainReport';
import { listCandidateDomains } from '../tracking/reports/limitSuggestions';
import { createRowSelector, getRangeReport, listPreviousDates } from '../tracking/reports/rangeReport';
import { findReviewSuggestion } from '../tracking/reports/reviewSuggestion';
import { getDailyScreenCount, getScrollCounts } from '../tracking/reports/scrollReport';
import { getNeutralSeconds, summarizeUsage } from '../tracking/reports/summary';
import { getHourlySeconds, getUsualSeconds } from '../tracking/reports/timeline';
import { listReviewDates } from '../tracking/reports/weeklyReview';
import { areTotalsLoaded, getDay } from '../tracking/usageState';
import type { ReportRange } from '../types/navigation';
import type { DailyDomainTotal, DayUsage } from '../types/usage';
import { addDaysToDate, listDates, type LocalDay } from '../utils/dates';
import { memoizeLastCall } from '../utils/memoize';
import type { RollupCache } from './rollupCache';
import { createRollups } from './rollups';
import type { Runtime } from './runtime';
import { createStoredDays } from './storedDays';

export type Reports = ReturnType<typeof createReports>;
export type TodayReport = NonNullable<ReturnType<Reports['getTodayReport']>>;

/** The one read API of the reports. Each `load` function rejects if a stored day that it needs cannot be read. */
export function createReports(runtime: Runtime, storage: Storage, rollupCache: RollupCache) {
    const { getState } = runtime;
    const storedDays = createStoredDays(runtime, storage);
    const { totals, segments, timelines, allowances, scanTotals, loadRecentPeriod } = storedDays;
    const rollups = createRollups(runtime, storedDays, rollupCache);
    const getGrouping = () => getDomainGrouping(getState().preferences);
    let colorIndexes: ColorIndexes = new Map();

    function updateColorIndexes(domains: DomainUsage[]): ColorIndexes {
        colorIndexes = assignColors(colorIndexes, domains);
        return colorIndexes;
    }

    async function loadRanking(range: ReportRange, isDistractingOnly: boolean) {
        const state = getState();
        const period = await loadRecentPeriod(RANGE_DAY_COUNTS[range]);
        const rollup = await rollups.loadRangeRollup(range, isDistractingOnly, state);
        const daysFromToday = await totals.loadDays(period.dates.filter(date => date >= period.today));
        const selectRows = createRowSelector(state.rules, isDistractingOnly);
        const ranking = rankDomains(daysFromToday.map(selectRows), getDomainGrouping(state.preferences), rollup);
        return { ...rollup, ...ranking, period };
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
        const ranking = await loadRanking(range, isDistractingOnly);
        const { period, previousDailySeconds } = ranking;
        const report = getRangeReport(ranking, {
            period: { ...period, dates: listPreviousDates(range, period.today) },
            dailySeconds: previousDailySeconds,
        });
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
        return listCandidateDomains(await loadRanking('week', false));
    }

    async function loadScrollSummary() {
        const period = await loadRecentPeriod(DAYS_PER_WEEK);
        const days = await totals.loadDays(period.dates);
        const { scrollStopCount, exitCount } = getScrollCounts(days.flat());
        const dailyDistractingScreenCount = getDailyScreenCount(days, period, getState().rules.isDistractingSite);
        return { dailyDistractingScreenCount, scrollStopCount, exitCount };
    }

    async function loadWeeklyReview() {
        storedDays.assertDatesReadable(listReviewDates(getState().calendar.date));
        const review = await rollups.loadWeeklyReview();
        const { preferences, unreadPreferences } = getState();
        // An unread rule may already be on.
        const suggestion = unreadPreferences.length > 0 ? null : findReviewSuggestion(review, preferences);
        return { ...review, suggestion };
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
        refreshRollups: rollups.refreshRollups,
        clearDayCaches: storedDays.clearDayCaches,
    };
}
