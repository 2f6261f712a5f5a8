import { sum } from 'd3-array';
import { DAYS_PER_WEEK, MIN_COMPARED_DAY_COUNT } from '../../constants/reports';
import type { DayTimeline } from '../../types/usage';
import { addDaysToDate, getWeekday, listDates } from '../../utils/dates';
import { canComparePeriods, getDailyAverage, listAveragedDayIndexes } from './dailyAverage';
import type { PeriodSums } from './rangeReport';
import type { ScrollCounts } from './scrollReport';
import { getSecondsByHour } from './timeline';

export const LATE_NIGHT_START_HOUR = 23;
export const LATE_NIGHT_END_HOUR = 5;
const MIN_CHANGE_SECONDS = 2 * 60;
const MAX_CHANGE_COUNT = 3;

/** Both figures are daily averages. */
export interface DomainChange {
    domain: string;
    averageSeconds: number;
    changeSeconds: number;
}

export interface WeeklyReview extends ScrollCounts {
    hasEnoughData: boolean;
    averageSeconds: number;
    /** From the daily average of the week before; null if the weeks cannot be compared. */
    changeSeconds: number | null;
    /** The seconds of each hour, for each day from Monday. */
    heatmap: number[][];
    lateNightSeconds: number;
    changes: DomainChange[];
}

/** The last full Monday to Sunday before `today`. */
export function listReviewDates(today: string): string[] {
    return listDates(addDaysToDate(today, -(getWeekday(today) || DAYS_PER_WEEK)), DAYS_PER_WEEK);
}

/** A domain under `MIN_CHANGE_SECONDS` a day in both weeks cannot have changed by that much. */
function listChangeCandidates({ usageByDomain }: PeriodSums, dayCount: number): string[] {
    return [...usageByDomain.values()]
        .filter(usage => usage.seconds >= MIN_CHANGE_SECONDS * dayCount)
        .sort((first, second) => second.seconds - first.seconds)
        .map(usage => usage.domain);
}

function listBiggestChanges(week: PeriodSums, previous: PeriodSums): DomainChange[] {
    const dayCount = listAveragedDayIndexes(week.period).length;
    const previousDayCount = listAveragedDayIndexes(previous.period).length;
    return [...new Set([...listChangeCandidates(week, dayCount), ...listChangeCandidates(previous, previousDayCount)])]
        .map(domain => {
            const averageSeconds = (week.usageByDomain.get(domain)?.seconds ?? 0) / dayCount;
            const previousSeconds = (previous.usageByDomain.get(domain)?.seconds ?? 0) / previousDayCount;
            return { domain, averageSeconds, changeSeconds: averageSeconds - previousSeconds };
        })
        .filter(change => Math.abs(change.changeSeconds) >= MIN_CHANGE_SECONDS)
        .sort((first, second) => Math.abs(second.changeSeconds) - Math.abs(first.changeSeconds))
        .slice(0, MAX_CHANGE_COUNT);
}

export function getWeeklyReview(
    week: PeriodSums,
    previous: PeriodSums,
    timelines: (DayTimeline | null)[],
): Omit<WeeklyReview, keyof ScrollCounts> {
    const averageSeconds = getDailyAverage(week.dailySeconds, week.period);
    const canCompare = canComparePeriods(week.period, previous.period) && sum(previous.dailySeconds) >= 1;
    const heatmap = timelines.map(getSecondsByHour);
    return {
        hasEnoughData: week.dailySeconds.filter(seconds => seconds > 0).length >= MIN_COMPARED_DAY_COUNT,
        averageSeconds,
        changeSeconds: canCompare ? averageSeconds - getDailyAverage(previous.dailySeconds, previous.period) : null,
        heatmap,
        lateNightSeconds: sum(
            heatmap,
            hours => sum(hours.slice(0, LATE_NIGHT_END_HOUR)) + sum(hours.slice(LATE_NIGHT_START_HOUR)),
        ),
        changes: canCompare ? listBiggestChanges(week, previous) : [],
    };
}
