import { validate, z, type ZodType } from 'zod';
import { RANGE_DAY_COUNTS } from '../constants/reports';
import { SECOND_MS } from '../constants/time';
import { sortDomains, type DomainUsage } from '../tracking/reports/domainRanking';
import type { RangeRollup } from '../tracking/reports/rangeReport';
import { weeklyReviewSchema } from '../tracking/reports/weeklyReview';
import type { ReportRange } from '../types/navigation';
import { memoizeLastCall } from '../utils/memoize';
import { createNullableEntry, type StorageEntry } from './entry';
import { getRollupKey } from './keys';

const numbersSchema = z.array(z.number());

const domainRowSchema = z.tuple([
    z.string(),
    z.number(),
    z.number(),
    z.number(),
    z.string().regex(/^[\d,]+$/),
    z.record(z.string(), z.number()).nullable(),
]);

// Compiled on first use, because this module loads before the first screen.
const getRangeRollupSchema = memoizeLastCall(() =>
    z.compile(
        z.object({ rows: z.array(domainRowSchema), dailySeconds: numbersSchema, previousDailySeconds: numbersSchema }),
    ),
);

type DomainRow = z.infer<typeof domainRowSchema>;
type StoredRangeRollup = z.infer<ReturnType<typeof getRangeRollupSchema>>;

function encodeDomainRow(usage: DomainUsage, seriesText: string): DomainRow {
    const { domain, totalMs, focusSeconds, distractionSeconds, sectionMs } = usage;
    return [domain, totalMs, focusSeconds, distractionSeconds, seriesText, sectionMs];
}

function decodeDomainRow(row: DomainRow): DomainUsage {
    return {
        domain: row[0],
        totalMs: row[1],
        seconds: row[1] / SECOND_MS,
        focusSeconds: row[2],
        distractionSeconds: row[3],
        sectionMs: row[5],
    };
}

function encodeRangeRollup(rollup: RangeRollup): StoredRangeRollup {
    const { dailySeconds, previousDailySeconds, getSeriesText } = rollup;
    const rows = sortDomains(rollup).map(usage => encodeDomainRow(usage, getSeriesText(usage.domain)));
    return { rows, dailySeconds, previousDailySeconds };
}

function decodeRangeRollup({ rows, dailySeconds, previousDailySeconds }: StoredRangeRollup): RangeRollup {
    const usageByDomain = new Map<string, DomainUsage>();
    rows.forEach(row => usageByDomain.set(row[0], decodeDomainRow(row)));
    const getSeriesText = (domain: string) => rows.find(row => row[0] === domain)?.[4] ?? '';
    return { usageByDomain, dailySeconds, previousDailySeconds, getSeriesText };
}

export function createRangeRollupEntry(
    range: ReportRange,
    isDistractingOnly: boolean,
): StorageEntry<RangeRollup | null> {
    return {
        key: getRollupKey(isDistractingOnly ? `${range}:distracting` : range),
        defaultValue: null,
        isDerived: true,
        decodeValue(json) {
            const isIntact =
                validate(getRangeRollupSchema(), json) && json.dailySeconds.length === RANGE_DAY_COUNTS[range] - 1;
            return { value: isIntact ? decodeRangeRollup(json) : null, isIntact };
        },
        encodeValue: rollup => rollup && encodeRangeRollup(rollup),
    };
}

function createRollupEntry<Value>(name: string, schema: ZodType<Value>): StorageEntry<Value | null> {
    return { ...createNullableEntry(getRollupKey(name), schema), isDerived: true };
}

export const weeklyReviewEntry = createRollupEntry('weeklyReview', weeklyReviewSchema);
export const rollupSignatureEntry = createRollupEntry('signature', z.string());
