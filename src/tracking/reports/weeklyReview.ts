import { sum } from 'd3-array';
import { DAYS_PER_WEEK, MIN_COMPARED_DAY_COUNT } from '../../constants/reports';
import type { DayTimeline } from '../../types/usage';
import { addDaysToDate, getWeekday, listDates } from '../../utils/dates';
import { canComparePeriods, getDailyAverage, listAveragedDayIndexes } from './dailyAverage';
import type { PeriodRanking } from './rangeReport';
import { getScrollCounts, type ScrollCounts } from './scrollReport';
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

function listBiggestChanges(ranking: PeriodRanking, previous: PeriodRanking): DomainChange[] {
    const dayCount = listAveragedDayIndexes(ranking.period).length;
    const previousDayCount = listAveragedDayIndexes(previous.period).length;
    const changes = new Map<string, DomainChange>();
    for (const { domain, seconds } of previous.domains) {
        changes.set(domain, { domain, averageSeconds: 0, changeSeconds: -seconds / previousDayCount });
    }
    for (const { domain, seconds } of ranking.domains) {
        const averageSeconds = seconds / dayCount;
        const changeSeconds = averageSeconds + (changes.get(domain)?.changeSeconds ?? 0);
        changes.set(domain, { domain, averageSeconds, changeSeconds });
    }
    return [...changes.values()]
        .filter(change => Math.abs(change.changeSeconds) >= MIN_CHANGE_SECONDS)
        .sort((first, second) => Math.abs(second.changeSeconds) - Math.abs(first.changeSeconds))
        .slice(0, MAX_CHANGE_COUNT);
}

export function getWeeklyReview(
    ranking: PeriodRanking,
    previous: PeriodRanking,
    timelines: (DayTimeline | null)[],
): WeeklyReview {
    const averageSeconds = getDailyAverage(ranking.dailySeconds, ranking.period);
    const canCompare = canComparePeriods(ranking.period, previous.period) && previous.domains.length > 0;
    const heatmap = timelines.map(getSecondsByHour);
    return {
        hasEnoughData: ranking.dailySeconds.filter(seconds => seconds > 0).length >= MIN_COMPARED_DAY_COUNT,
        averageSeconds,
        changeSeconds: canCompare ? averageSeconds - getDailyAverage(previous.dailySeconds, previous.period) : null,
        heatmap,
        lateNightSeconds: sum(
            heatmap,
            hours => sum(hours.slice(0, LATE_NIGHT_END_HOUR)) + sum(hours.slice(LATE_NIGHT_START_HOUR)),
        ),
        changes: canCompare ? listBiggestChanges(ranking, previous) : [],
        ...getScrollCounts(ranking.days.flat()),
    };
}
