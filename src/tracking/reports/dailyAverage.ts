import { mean, range } from 'd3-array';
import { DAYS_PER_WEEK, MIN_COMPARED_DAY_COUNT, RANGE_DAY_COUNTS } from '../../constants/reports';

/** Consecutive dates, with what decides which of them a daily average covers. */
export interface ReportPeriod {
    dates: string[];
    today: string;
    firstUsageDate: string;
}

/** The days behind one point of a chart. */
export interface DateBin {
    firstDate: string;
    lastDate: string;
    /** The indexes into the period's `dates` that the point averages. */
    dayIndexes: number[];
}

function listCompleteDayIndexes({ dates, today, firstUsageDate }: ReportPeriod): number[] {
    return dates.flatMap((date, index) => (date >= firstUsageDate && date < today ? index : []));
}

/** The complete days since usage began or, without any, the first day of usage. */
export function listAveragedDayIndexes(period: ReportPeriod): number[] {
    const indexes = listCompleteDayIndexes(period);
    const firstIndex = period.dates.findIndex(date => date >= period.firstUsageDate);
    return indexes.length > 0 || firstIndex === -1 ? indexes : [firstIndex];
}

export function averageDays(dailyValues: ArrayLike<number>, dayIndexes: number[]): number {
    return mean(dayIndexes, index => dailyValues[index]) ?? 0;
}

export function getDailyAverage(dailyValues: ArrayLike<number>, period: ReportPeriod): number {
    return averageDays(dailyValues, listAveragedDayIndexes(period));
}

export function canComparePeriods(...periods: ReportPeriod[]): boolean {
    return periods.every(period => listCompleteDayIndexes(period).length >= MIN_COMPARED_DAY_COUNT);
}

/** Well beyond a month, a chart has about a point of width for each day. */
export function hasWeeklyBins({ dates }: ReportPeriod): boolean {
    return dates.length > 2 * RANGE_DAY_COUNTS.month;
}

/** One bin for each day or, with `hasWeeklyBins`, for each week that ends on the last date. The first may be shorter. */
export function listDateBins(period: ReportPeriod): DateBin[] {
    const binDayCount = hasWeeklyBins(period) ? DAYS_PER_WEEK : 1;
    const endIndexes = range(period.dates.length, 0, -binDayCount).reverse();
    return endIndexes.map(endIndex => {
        const startIndex = Math.max(0, endIndex - binDayCount);
        const dates = period.dates.slice(startIndex, endIndex);
        const dayIndexes = listAveragedDayIndexes({ ...period, dates }).map(index => startIndex + index);
        return { firstDate: dates[0] ?? '', lastDate: dates.at(-1) ?? '', dayIndexes };
    });
}
