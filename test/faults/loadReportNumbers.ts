import { suggestLimits } from '../../src/tracking/reports/limitSuggestions';
import { accumulateSeries } from '../../src/tracking/reports/rangeReport';
import { getFocusRatio } from '../../src/tracking/reports/summary';
import { countOpens } from '../../src/tracking/reports/openCount';

function listNumbers(value) {
    if (value !== null && typeof value === 'object') {
        return Object.values(value).flatMap(listNumbers);
    }
    return typeof value === 'number' ? [value] : [];
}

/** Every duration, count and share that the reports derive from the two dates of the fixture. */
export async function loadReportNumbers({ reports, runtime }) {
    const { calendar, quotas } = runtime.getState();
    const [segments] = await reports.segments.loadDays([calendar.date]);
    const { summary, domains, series, averageSeconds } = await reports.loadRangeReport('week', false);

    return listNumbers([
        summary,
        domains,
        averageSeconds,
        series.map(accumulateSeries),
        getFocusRatio(summary),
        reports.getTodayReport(),
        suggestLimits(await reports.loadWeekRanking()),
        await reports.loadDomainReport('example.com', 'week'),
        await reports.loadScrollSummary(),
        await reports.loadUsualSeconds(),
        countOpens(segments, 'example.com'),
        quotas,
    ]);
}
