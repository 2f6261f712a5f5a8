import { min } from 'd3-array';
import type { Storage } from '../storage/createStorage';
import { parseKey } from '../storage/keys';
import { createAllowancesEntry, createTimelineEntry } from '../storage/reportEntries';
import { createTotalsEntry } from '../storage/usageEntries';
import type { ReportPeriod } from '../tracking/reports/dailyAverage';
import { getDayAllowances } from '../tracking/reports/limitHistory';
import { createTimeline } from '../tracking/reports/timeline';
import { areTotalsLoaded, findLiveDay, getDay, listLiveDates } from '../tracking/usageState';
import type { DailyDomainTotal, DayTimeline } from '../types/usage';
import { addDaysToDate, getDayOfDate, listDates } from '../utils/dates';
import { createDayCache } from './dayCache';
import { readSegments } from './persistence/usage';
import type { Runtime } from './runtime';

// Time zones span 26 hours, so a move west can leave usage on two dates after today.
const MAX_LATER_DATE_COUNT = 2;
const MAX_ROWS_PER_TASK = 2000;

export type StoredDays = ReturnType<typeof createStoredDays>;

/** The per-day data behind the reports: from the runtime where it has the day, and otherwise from storage. */
export function createStoredDays({ getState, store }: Runtime, storage: Storage) {
    const totals = createDayCache(
        dates => storage.readValues(dates.map(createTotalsEntry)),
        date => findLiveDay(getState().usage, date)?.totals,
    );
    const segments = createDayCache(
        dates => Promise.all(dates.map(async date => (await readSegments(storage, date)).flat())),
        date => findLiveDay(getState().usage, date)?.segments,
    );
    const timelines = createDayCache(readTimelines, () => undefined);
    const allowances = createDayCache(dates => storage.readValues(dates.map(createAllowancesEntry)), getLiveAllowances);
    let firstStoredDate: string | undefined;

    store.subscribe(({ calendar, usage, rules }, previous) => {
        // The runtime rewrites the allowances of whichever date is today, and a timeline with each merge.
        const isRewritten = calendar.date !== previous.calendar.date || usage.savedDays !== previous.usage.savedDays;
        if (isRewritten) {
            allowances.clearValues();
        }
        if (isRewritten || rules !== previous.rules || calendar.timeZone !== previous.calendar.timeZone) {
            timelines.clearValues();
        }
    });

    function getLiveAllowances(date: string) {
        const { calendar, preferences, unreadPreferences } = getState();
        return date === calendar.date && !unreadPreferences.includes('domainLimits')
            ? getDayAllowances(preferences.domainLimits, preferences.allowlist, date)
            : undefined;
    }

    async function deriveTimeline(date: string): Promise<DayTimeline | null> {
        const [rows = []] = await segments.loadDays([date]);
        const { calendar, rules } = getState();
        return createTimeline(rows, getDayOfDate(date, calendar.timeZone), rules);
    }

    /** A day of format 1 has no stored timeline, and that of a day with unmerged records is out of date. */
    async function readTimelines(dates: string[]) {
        const storedTimelines = await storage.readValues(dates.map(createTimelineEntry));
        return Promise.all(
            dates.map((date, index) => {
                const isMerged = getState().usage.checkpoint.every(record => record.date !== date);
                return (isMerged && storedTimelines[index]) || deriveTimeline(date);
            }),
        );
    }

    /** Passes the totals of each of `dates` to `onDay`, over several tasks even if all of them are cached. */
    function scanTotals(dates: string[], onDay: (rows: DailyDomainTotal[]) => void) {
        let rowCount = 0;
        return totals.loadDays(dates, async rows => {
            onDay(rows);
            rowCount += rows.length;
            if (rowCount >= MAX_ROWS_PER_TASK) {
                rowCount = 0;
                await storage.waitForLaterTask();
            }
        });
    }

    async function loadFirstUsageDate(): Promise<string> {
        firstStoredDate ??= parseKey(min(await storage.listKeys(key => key.startsWith('totals:'))) ?? '').date;
        const { usage, calendar } = getState();
        const liveDates = listLiveDates(usage).filter(date => getDay(usage, date).totals.length > 0);
        return min([firstStoredDate, ...liveDates], date => date) ?? calendar.date;
    }

    /** Throws if the runtime holds only a part of one of `dates`, because the rest could not be read. */
    function assertDatesReadable(dates: string[]) {
        const { usage, calendar } = getState();
        const liveDates = [calendar.date, ...listLiveDates(usage)];
        const unreadDate = liveDates.find(date => dates.includes(date) && !areTotalsLoaded(usage, date));
        if (unreadDate && storage.statusStore.getState().isReadFailing) {
            throw new Error(`The totals or the checkpoint of ${unreadDate} could not be read`);
        }
    }

    /** The `dayCount` dates up to today, and any later ones that have usage from another time zone. */
    async function loadRecentPeriod(dayCount: number): Promise<ReportPeriod> {
        const today = getState().calendar.date;
        const laterDates = listDates(addDaysToDate(today, MAX_LATER_DATE_COUNT), MAX_LATER_DATE_COUNT);
        const laterDateCount = (await totals.loadDays(laterDates)).map(rows => rows.length > 0).lastIndexOf(true) + 1;
        const dates = [...listDates(today, dayCount), ...laterDates.slice(0, laterDateCount)];
        assertDatesReadable(dates);
        return { dates, today, firstUsageDate: await loadFirstUsageDate() };
    }

    function clearDayCaches() {
        [totals, segments, timelines, allowances].forEach(cache => cache.clearValues());
        firstStoredDate = undefined;
    }

    return {
        totals,
        segments,
        timelines,
        allowances,
        scanTotals,
        assertDatesReadable,
        loadFirstUsageDate,
        loadRecentPeriod,
        clearDayCaches,
    };
}
