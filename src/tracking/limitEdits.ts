import { MINUTE_MS } from '../constants/time';
import type { Limit } from '../types/rules';
import type { Quota } from '../types/usage';
import type { LocalDay } from '../utils/dates';
import { getMinutesField, getRegularMinutes } from './quota';

const QUOTA_EXTENSION_MS = 5 * MINUTE_MS;

/** The fields of the limit form. */
export interface LimitEdit extends Pick<Limit, 'dailyMinutes' | 'weekendMinutes' | 'enabled'> {
    /** Applies a raise of today's minutes until midnight only. Ignored for other edits. */
    isTodayOnly: boolean;
}

/** The form's initial fields: what is in force on `today`, including a "Today only" raise. */
export function getLimitEdit(limit: Limit, today: string): LimitEdit {
    const { dailyMinutes, weekendMinutes, enabled, override } = limit;
    const edit = { dailyMinutes, weekendMinutes, enabled, isTodayOnly: override !== null };
    return override ? { ...edit, [getMinutesField(limit, today)]: override.dailyMinutes } : edit;
}

/** Whether `edit` can apply for today only. In strict mode that can keep or reduce a raise, but not add to it. */
export function canApplyTodayOnly(limit: Limit, edit: LimitEdit, today: string, isStrict: boolean): boolean {
    const minutes = getRegularMinutes(edit, today);
    const maxMinutes = isStrict && limit.enabled ? (limit.override?.dailyMinutes ?? 0) : Infinity;
    return minutes > getRegularMinutes(limit, today) && minutes <= maxMinutes;
}

/** Applying the result of `getLimitEdit` changes nothing. */
export function applyLimitEdit<Kind extends Limit>(
    limit: Kind,
    edit: LimitEdit,
    day: LocalDay,
    isStrict: boolean,
): Kind {
    const { isTodayOnly, ...fields } = edit;
    const minutes = getRegularMinutes(edit, day.date);
    const isLowered = minutes < (limit.override?.dailyMinutes ?? getRegularMinutes(limit, day.date));
    // Lowering withdraws the extra time, while the extension stays used for the day.
    const quotaExtension = limit.quotaExtension && { ...limit.quotaExtension, ...(isLowered && { allowedMs: 0 }) };
    const editedLimit = { ...limit, ...fields, quotaExtension, override: null };
    if (!isTodayOnly || !canApplyTodayOnly(limit, edit, day.date, isStrict)) {
        return editedLimit;
    }
    return {
        ...editedLimit,
        [getMinutesField(edit, day.date)]: getRegularMinutes(limit, day.date),
        override: edit.enabled ? { dailyMinutes: minutes, endsAt: limit.override?.endsAt ?? day.end } : null,
    };
}

export function extendQuota({ limit, allowedMs, usedMs }: Quota, day: LocalDay): Limit {
    return {
        ...limit,
        quotaExtension: { allowedMs: Math.max(allowedMs, usedMs) + QUOTA_EXTENSION_MS, endsAt: day.end },
    };
}
