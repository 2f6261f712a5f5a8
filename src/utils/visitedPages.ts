import { MAX_LIST_LENGTH } from '../constants/limits';
import { MINUTE_MS } from '../constants/time';
import type { VisitedPage } from '../types/browser';
import { addDaysToDate, getLocalDay, getWallClockMs, isInInterval, type LocalDay } from './dates';
import { foldText } from './foldText';
import { formatFullDate, formatTimeOfDay } from './formatting';
import { memoizeByKey } from './memoize';
import { abbreviateUrl, getHost, getUnicodeDomain, trimInput } from './url';

export interface DatedPage extends VisitedPage {
    /** The local date of `visitedAt`, or null without one. */
    date: string | null;
}

export function getSiteLabel(url: string): string {
    return getUnicodeDomain(getHost(url) ?? url);
}

const foldTitle = memoizeByKey(foldText, 2 * MAX_LIST_LENGTH);
const foldUrl = memoizeByKey(url => foldText(`${getSiteLabel(url)} ${url}`), 2 * MAX_LIST_LENGTH);

/** Newest first, and the pages without a date last. */
export function listDatedPages(pages: VisitedPage[], timeZone: string): DatedPage[] {
    // A change of the clock can leave `pages` out of order.
    const sortedPages = [...pages].sort((first, second) => (second.visitedAt ?? -1) - (first.visitedAt ?? -1));
    let day: LocalDay | undefined;
    return sortedPages.map(page => {
        if (page.visitedAt === undefined) {
            return { ...page, date: null };
        }
        day = day && isInInterval(page.visitedAt, day) ? day : getLocalDay(page.visitedAt, timeZone);
        return { ...page, date: day.date };
    });
}

/** The pages whose title or address contains every word of `input`. */
export function filterPages(pages: DatedPage[], input: string): DatedPage[] {
    const query = abbreviateUrl(foldText(trimInput(input)));
    if (query === '') {
        return pages;
    }
    const words = query.split(/\s+/);
    return pages.filter(({ url, title }) =>
        words.every(word => foldTitle(title).includes(word) || foldUrl(url).includes(word)),
    );
}

export function formatVisitDate(date: string | null, today: string): string {
    if (date === null) {
        return 'Earlier';
    }
    if (date === today) {
        return 'Today';
    }
    return date === addDaysToDate(today, -1) ? 'Yesterday' : formatFullDate(date);
}

/** The site and the time of the visit, as in "example.com · 19:32". */
export function formatVisit({ url, visitedAt, date }: DatedPage, timeZone: string): string {
    if (visitedAt === undefined || date === null) {
        return getSiteLabel(url);
    }
    const minuteOfDay = Math.floor(getWallClockMs(visitedAt, date, timeZone) / MINUTE_MS);
    return `${getSiteLabel(url)} · ${formatTimeOfDay(minuteOfDay)}`;
}
