import type { DateBin } from '../../tracking/reports/dailyAverage';
import type { ScrollCounts } from '../../tracking/reports/scrollReport';
import { formatAxisDate, formatCount, formatFullDate, formatTimeOfDay } from '../../utils/formatting';
import { findKnownSite, listSections } from '../../utils/sitePattern';
import type { Metric } from '../MetricTiles';

export const NO_FIGURE = '—';

export function formatHour(hour: number): string {
    return `${formatTimeOfDay(hour * 60)}–${formatTimeOfDay((hour + 1) * 60)}`;
}

export function formatDateBin({ firstDate, lastDate }: DateBin): string {
    return firstDate === lastDate
        ? formatFullDate(firstDate)
        : `Daily average, ${formatAxisDate(firstDate)} – ${formatAxisDate(lastDate)}`;
}

/** "Shorts" for a known section, and otherwise `pathPrefix`. */
export function formatSectionName(domain: string, pathPrefix: string): string {
    const site = findKnownSite(domain);
    return (site && listSections(site).find(({ pattern }) => pattern === site.domain + pathPrefix)?.name) ?? pathPrefix;
}

export function getExitMetric({ exitCount }: ScrollCounts): Metric {
    return { label: 'You left', value: formatCount(exitCount, 'time') };
}

export function getScrollMetrics(counts: ScrollCounts): Metric[] {
    const { scrolledScreenCount } = counts;
    const value = scrolledScreenCount === null ? NO_FIGURE : formatCount(scrolledScreenCount, 'screen');
    return [{ label: 'Scrolled', value }, getExitMetric(counts)];
}
