import { sum } from 'd3-array';
import { z } from 'zod';
import { DAYS_PER_WEEK, MIN_COMPARED_DAY_COUNT } from '../../constants/reports';
import type { DailyDomainTotal, DayTimeline } from '../../types/usage';
import { addDaysToDate, getWeekday, listDates } from '../../utils/dates';
import { canComparePeriods, getDailyAverage, listAveragedDayIndexes } from './dailyAverage';
import { listCandidateDomains, candidateDomainSchema } from './limitSuggestions';
import type { PeriodRanking, PeriodSums } from './rangeReport';
import { getScrollCounts } from './scrollReport';
import { getSecondsByHour } from './timeline';

export const LATE_NIGHT_START_HOUR = 23;
export const LATE_NIGHT_END_HOUR = 5;
const MIN_LATE_NIGHT_SECONDS = 5 * 60;
const MIN_CHANGE_SECONDS = 2 * 60;
const MAX_CHANGE_COUNT = 3;

/** Both figures are daily averages. */
const domainChangeSchema = z.object({ domain: z.string(), averageSeconds: z.number(), changeSeconds: z.number() });

export const weeklyReviewSchema = z.object({
    hasEnoughData: z.boolean(),
    averageSeconds: z.number(),
    /** From the daily average of the week before; null if the weeks cannot be compared. */
    changeSeconds: z.number().nullable(),
    /** The seconds of each hour, for each day from Monday. */
    heatmap: z.array(z.array(z.number())),
    lateNightSeconds: z.number(),
    /** Null if scrolling was not counted. */
    scrolledScreenCount: z.number().nullable(),
    scrollStopCount: z.number(),
    exitCount: z.number(),
    changes: z.array(domainChangeSchema),
    leadingDomains: z.array(candidateDomainSchema),
    distracting: z.object({
        siteCount: z.number(),
        averageSeconds: z.number(),
        dailyScreenCount: z.number(),
        lateNightCount: z.number(),
    }),
});

export type DomainChange = z.infer<typeof domainChangeSchema>;
export type WeeklyReview = z.infer<typeof weeklyReviewSchema>;

interface ReviewInput {
    week: PeriodRanking;
    previous: PeriodSums;
    /** The part of `week` on distracting sites. */
    distracting: PeriodRanking & { dailyScreenCount: number };
    totals: DailyDomainTotal[];
    timelines: (DayTimeline | null)[];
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

/** A night continues into the early hours of the next day. */
function countDistractedNights(timelines: (DayTimeline | null)[]): number {
    const days = timelines.map(timeline => timeline?.distractingSecondsByHour ?? []);
    return days
        .map((hours, index) => [
            ...hours.slice(LATE_NIGHT_START_HOUR),
            ...(days[index + 1] ?? []).slice(0, LATE_NIGHT_END_HOUR),
        ])
        .filter(nightHours => sum(nightHours) >= MIN_LATE_NIGHT_SECONDS).length;
}

export function getWeeklyReview({ week, previous, distracting, totals, timelines }: ReviewInput): WeeklyReview {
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
        ...getScrollCounts(totals),
        changes: canCompare ? listBiggestChanges(week, previous) : [],
        leadingDomains: listCandidateDomains(week),
        distracting: {
            siteCount: distracting.domains.length,
            averageSeconds: getDailyAverage(distracting.dailySeconds, distracting.period),
            dailyScreenCount: distracting.dailyScreenCount,
            lateNightCount: countDistractedNights(timelines),
        },
    };
}
