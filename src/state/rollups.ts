import { DAYS_PER_WEEK, RANGE_DAY_COUNTS } from '../constants/reports';
import { createRangeRollupEntry, weeklyReviewEntry } from '../storage/rollupEntries';
import { sumSeconds } from '../tracking/dayUsage';
import { getDomainGrouping } from '../tracking/reports/domainGrouping';
import { createSumsBuilder, rankSums, type DomainSums } from '../tracking/reports/domainRanking';
import {
    createRowSelector,
    listPreviousDates,
    type RangeRollup,
    type RowSelector,
} from '../tracking/reports/rangeReport';
import { getDailyScreenCount } from '../tracking/reports/scrollReport';
import { getWeeklyReview, listReviewDates, type WeeklyReview } from '../tracking/reports/weeklyReview';
import type { RuntimeState } from '../tracking/runtimeState';
import { isUsageLoaded } from '../tracking/usageState';
import type { ReportRange } from '../types/navigation';
import { addDaysToDate, listDates } from '../utils/dates';
import { listKeys } from '../utils/lists';
import type { Rollup, RollupCache } from './rollupCache';
import type { Runtime } from './runtime';
import type { StoredDays } from './storedDays';

/** Computes each rollup from `storedDays`, unless `cache` has it. */
export function createRollups({ getState }: Runtime, storedDays: StoredDays, cache: RollupCache) {
    const { totals, timelines, scanTotals, loadFirstUsageDate } = storedDays;
    let lastRefresh: Promise<unknown> = Promise.resolve();

    async function sumDomains(
        dates: string[],
        state: RuntimeState,
        selectRows: RowSelector = rows => rows,
    ): Promise<DomainSums> {
        const { addDay, buildSums } = createSumsBuilder(getDomainGrouping(state.preferences));
        await scanTotals(dates, rows => addDay(selectRows(rows)));
        return buildSums();
    }

    async function sumDays(dates: string[], selectRows: RowSelector): Promise<number[]> {
        const dailySeconds: number[] = [];
        await scanTotals(dates, rows => dailySeconds.push(sumSeconds(selectRows(rows))));
        return dailySeconds;
    }

    function createRangeRollup(range: ReportRange, isDistractingOnly: boolean): Rollup<RangeRollup> {
        async function computeValue(state: RuntimeState): Promise<RangeRollup> {
            const today = state.calendar.date;
            const selectRows = createRowSelector(state.rules, isDistractingOnly);
            const pastDates = listDates(addDaysToDate(today, -1), RANGE_DAY_COUNTS[range] - 1);
            return {
                previousDailySeconds: await sumDays(listPreviousDates(range, today), selectRows),
                ...(await sumDomains(pastDates, state, selectRows)),
            };
        }

        return { entry: createRangeRollupEntry(range, isDistractingOnly), computeValue };
    }

    async function computeWeeklyReview(state: RuntimeState): Promise<WeeklyReview> {
        const { isDistractingSite } = state.rules;
        const today = state.calendar.date;
        const dates = listReviewDates(today);
        const previousDates = listReviewDates(addDaysToDate(today, -DAYS_PER_WEEK));
        const period = { dates, today, firstUsageDate: await loadFirstUsageDate() };
        const sums = await sumDomains(dates, state);
        const previousSums = await sumDomains(previousDates, state);
        const weekTimelines = await timelines.loadDays(dates);
        const distractingSums = await sumDomains(dates, state, rows => rows.filter(isDistractingSite));
        const days = await totals.loadDays(dates);
        const dailyScreenCount = getDailyScreenCount(days, period, isDistractingSite) ?? 0;
        return getWeeklyReview({
            week: rankSums({ ...sums, period }),
            previous: { ...previousSums, period: { ...period, dates: previousDates } },
            distracting: rankSums({ ...distractingSums, period, dailyScreenCount }),
            totals: days.flat(),
            timelines: weekTimelines,
        });
    }

    const weeklyReview: Rollup<WeeklyReview> = { entry: weeklyReviewEntry, computeValue: computeWeeklyReview };

    async function replaceOutdatedRollups() {
        if (cache.isStoreCurrent(getState())) {
            return;
        }
        await cache.deleteStoredValues();
        const firstUsageDate = await loadFirstUsageDate();
        const { calendar, usage, unreadPreferences } = getState();
        const isLoaded =
            cache.isSignatureLoaded() && isUsageLoaded(usage, calendar.date) && unreadPreferences.length === 0;
        if (isLoaded && firstUsageDate < calendar.date) {
            const rangeRollups = listKeys(RANGE_DAY_COUNTS).flatMap(range => [
                createRangeRollup(range, false),
                createRangeRollup(range, true),
            ]);
            await cache.storeValues([weeklyReview, ...rangeRollups], getState);
            // Six months of rows take megabytes, and few reports need them now.
            storedDays.clearDayCaches();
        }
    }

    /** Waits for earlier calls. After a failure, each report computes its rollup until the next call. */
    function refreshRollups(): Promise<unknown> {
        lastRefresh = Promise.allSettled([lastRefresh.then(replaceOutdatedRollups)]);
        return lastRefresh;
    }

    return {
        loadRangeRollup: (range: ReportRange, isDistractingOnly: boolean, state: RuntimeState) =>
            cache.loadValue(createRangeRollup(range, isDistractingOnly), state),
        loadWeeklyReview: () => cache.loadValue(weeklyReview, getState()),
        refreshRollups,
    };
}
