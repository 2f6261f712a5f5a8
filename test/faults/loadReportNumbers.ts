import { getDomainReport } from '../../src/tracking/reports/domainReport';
import { suggestLimits } from '../../src/tracking/reports/limitSuggestions';
import { accumulateSeries, getRangeReport } from '../../src/tracking/reports/rangeReport';
import { getFocusRatio, getNeutralSeconds } from '../../src/tracking/reports/summary';
import { countOpens, getHourlySeconds, getUsualSeconds, listHours } from '../../src/tracking/reports/todayReport';

const YESTERDAY = '2027-03-09';
const TODAY = '2027-03-10';
const HOURS = listHours(TODAY, 'UTC');

function listNumbers(value) {
    if (value !== null && typeof value === 'object') {
        return Object.values(value).flatMap(listNumbers);
    }
    return typeof value === 'number' ? [value] : [];
}

/** Every duration, count and share that the reports derive from the two dates of the fixture. */
export async function loadReportNumbers({ device, reports, runtime }) {
    const [earlierTotals, totals] = await reports.totals.loadDays([YESTERDAY, TODAY]);
    const [earlierSegments, segments] = await reports.segments.loadDays([YESTERDAY, TODAY]);
    const { calendar: day, quotas } = runtime.getState();
    const grouping = reports.getGrouping();
    const days = [earlierTotals, totals];
    const { summary, domains, series } = getRangeReport({ days, previousDays: [], grouping });

    return listNumbers([
        summary,
        domains,
        series.map(accumulateSeries),
        getFocusRatio(summary),
        getNeutralSeconds(summary),
        suggestLimits(domains, days.length),
        getDomainReport(days, 'example.com', grouping),
        getHourlySeconds(segments, HOURS),
        getUsualSeconds([earlierSegments], day, device.clock.getTime()),
        countOpens(segments, 'example.com'),
        quotas,
    ]);
}
