// Every figure is an integer, because a spreadsheet reads a decimal point according to its locale.
import Papa from 'papaparse';
import type { DailyDomainTotal } from '../../types/usage';
import { getUnicodeDomain } from '../../utils/url';
import type { DomainGrouping } from './domainGrouping';
import { rankDomains } from './domainRanking';

const COLUMN_NAMES = ['Date', 'Site', 'Seconds', 'Focused seconds', 'Distracted seconds'];
const LINE_BREAK = '\r\n';
// papaparse's own pattern misses a formula that contains a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

function formatRows(rows: (string | number)[][]): string {
    // Unlike `+`, `join` copies the text, so that the thousands of strings that papaparse concatenated are not retained.
    return [Papa.unparse(rows, { newline: LINE_BREAK, escapeFormulae: FORMULA_PATTERN }), LINE_BREAK].join('');
}

/** One line for each site of `totals`, grouped and ordered as in the reports; empty if none has time. */
export function formatCsvDay(date: string, totals: DailyDomainTotal[], grouping: DomainGrouping): string {
    const rows = rankDomains([totals], grouping).domains.map(usage => [
        date,
        getUnicodeDomain(usage.domain),
        Math.round(usage.seconds),
        usage.focusSeconds,
        usage.distractionSeconds,
    ]);
    return rows.length === 0 ? '' : formatRows(rows);
}

export function formatCsvHeader(): string {
    return formatRows([COLUMN_NAMES]);
}
