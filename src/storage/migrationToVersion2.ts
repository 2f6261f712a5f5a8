// Format 1 compared dates where format 2 compares instants, and kept each pending change inside its rule.
// The schemas here describe format 1, and only the fields that change.
import { z } from 'zod';
import type { Migration, StoredEntries } from '../types/storage';
import { getDayOfDate } from '../utils/dates';

const FORMAT_1_COPY_PREFIX = /^backup:/;
// Retention deletes nothing on the first date after this one.
const DISTANT_PAST_DATE = '1970-01-01';

const listSchema = z.array(z.unknown());
const settingsSchema = z.looseObject({ strictModeExitRequestDate: z.iso.date().nullable() });
const retentionSchema = z.object({ lastRunDate: z.iso.date(), datesSinceJump: listSchema });
const dismissalsSchema = z.object({ date: z.iso.date(), count: z.int().positive() });
const limitSchema = z.looseObject({
    id: z.string(),
    enabled: z.boolean(),
    override: z.object({ date: z.iso.date(), dailyMinutes: z.int() }).nullable(),
    pendingChange: z
        .object({
            kind: z.enum(['update', 'delete']),
            requestDate: z.iso.date(),
            dailyMinutes: z.int().optional(),
            enabled: z.boolean().optional(),
        })
        .nullable(),
});

function parseEntry<Value>(text: string | undefined, schema: z.ZodType<Value>): Value | undefined {
    try {
        return schema.safeParse(JSON.parse(text ?? '')).data;
    } catch {
        return undefined;
    }
}

function convertLimit(row: unknown, timeZone: string): { limit: unknown; pendingChanges: unknown[] } {
    const parsedRow = limitSchema.safeParse(row).data;
    if (!parsedRow) {
        return { limit: row, pendingChanges: [] };
    }
    const { pendingChange, override, ...fields } = parsedRow;
    const newOverride = override && {
        dailyMinutes: override.dailyMinutes,
        endsAt: getDayOfDate(override.date, timeZone).end,
    };
    // In format 2 a disabled limit has no `override`.
    const limit = { ...fields, override: fields.enabled ? newOverride : null };
    if (!pendingChange) {
        return { limit, pendingChanges: [] };
    }
    const { kind, requestDate, ...edit } = pendingChange;
    const newLimit = kind === 'delete' ? null : { ...fields, ...edit, override: null };
    const change = { rule: 'domainLimits', id: fields.id, limit: newLimit };
    return { limit, pendingChanges: [{ change, effectiveAt: getDayOfDate(requestDate, timeZone).end }] };
}

function convertRules(entries: StoredEntries, timeZone: string): Record<string, unknown> {
    const rows = parseEntry(entries.domainLimits, listSchema)?.map(row => convertLimit(row, timeZone));
    const settings = parseEntry(entries.settings, settingsSchema);
    const pendingChanges = rows?.flatMap(row => row.pendingChanges) ?? [];
    if (settings?.strictModeExitRequestDate) {
        const effectiveAt = getDayOfDate(settings.strictModeExitRequestDate, timeZone).end;
        pendingChanges.push({ change: { rule: 'isStrictModeEnabled', value: false }, effectiveAt });
    }
    return {
        ...(rows && { domainLimits: rows.map(row => row.limit) }),
        ...(settings && { settings: { ...settings, strictModeExitRequestDate: undefined } }),
        ...(pendingChanges.length > 0 && { pendingChanges }),
    };
}

function convertRetention(entries: StoredEntries): Record<string, unknown> {
    const retention = parseEntry(entries.retention, retentionSchema);
    if (!retention) {
        return {};
    }
    // Format 1 distrusted `lastRunDate` while `datesSinceJump` was not empty.
    const lastRunDate = retention.datesSinceJump.length > 0 ? DISTANT_PAST_DATE : retention.lastRunDate;
    return { retention: { lastRunDate } };
}

/** The day's count of "Not now" becomes the `exitCount` of a checkpoint row with an empty domain. */
function convertDismissals(entries: StoredEntries): Record<string, unknown> {
    const dismissals = parseEntry(entries.interstitialDismissals, dismissalsSchema);
    const checkpoint = parseEntry(entries.checkpoint ?? '[]', listSchema);
    return dismissals && checkpoint
        ? { checkpoint: [...checkpoint, [dismissals.date, '', 0, { exitCount: dismissals.count }]] }
        : {};
}

export const migrationToVersion2: Migration = {
    keyPattern: /^(settings|domainLimits|retention|interstitialDismissals|checkpoint|backup:.*)$/,
    convertEntries(entries, timeZone) {
        const values = {
            ...convertRules(entries, timeZone),
            ...convertRetention(entries),
            ...convertDismissals(entries),
        };
        return Object.fromEntries([
            ...Object.entries(entries)
                .filter(([key]) => key !== 'interstitialDismissals')
                .map(([key, text]) => [key.replace(FORMAT_1_COPY_PREFIX, 'malformed:'), text]),
            ...Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]),
        ]);
    },
};
