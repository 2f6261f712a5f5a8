import type { DomainLimit, Preferences } from '../types/settings';
import { getAllowedMinutes } from './quota';

export interface LimitEdit {
    dailyMinutes: number;
    enabled: boolean;
    /** Applies a raise until midnight only. Ignored for other edits, and in strict mode. */
    isTodayOnly: boolean;
}

/** Whether `edit` raises or disables a limit that is in force. */
export function isLooseningEdit(limit: DomainLimit, edit: Omit<LimitEdit, 'isTodayOnly'>): boolean {
    return limit.enabled && (!edit.enabled || edit.dailyMinutes > limit.dailyMinutes);
}

export function editLimit(limit: DomainLimit, edit: LimitEdit, date: string): DomainLimit {
    const { dailyMinutes, enabled } = edit;
    if (edit.isTodayOnly && dailyMinutes > limit.dailyMinutes) {
        return { ...limit, enabled, override: { date, dailyMinutes }, pendingChange: null };
    }
    return { ...limit, enabled, dailyMinutes, override: null, pendingChange: null };
}

/** Applies the tightening part of `edit` at once and defers the rest to the next date. */
export function editLimitInStrictMode(limit: DomainLimit, edit: LimitEdit, date: string): DomainLimit {
    if (!isLooseningEdit(limit, edit)) {
        return editLimit(limit, { ...edit, isTodayOnly: false }, date);
    }
    const { dailyMinutes, enabled } = edit;
    return {
        ...limit,
        dailyMinutes: Math.min(dailyMinutes, limit.dailyMinutes),
        override: limit.override && { date, dailyMinutes: Math.min(dailyMinutes, getAllowedMinutes(limit, date)) },
        pendingChange: { kind: 'update', requestDate: date, dailyMinutes, enabled },
    };
}

/** `limit` as it stands on `date`: the same object if nothing is due, or null if its deletion is. */
export function applyDueChanges(limit: DomainLimit, date: string): DomainLimit | null {
    const { pendingChange, override } = limit;
    if (pendingChange && pendingChange.requestDate !== date) {
        return pendingChange.kind === 'delete'
            ? null
            : editLimit(limit, { ...pendingChange, isTodayOnly: false }, date);
    }
    return override && override.date !== date ? { ...limit, override: null } : limit;
}

/** Reverts "Today only" raises and applies the changes that strict mode deferred. */
export function applyScheduledChanges(preferences: Preferences, date: string): Preferences {
    const { domainLimits, settings } = preferences;
    const isLimitDue = domainLimits.some(limit => applyDueChanges(limit, date) !== limit);
    const isExitDue = (settings.strictModeExitRequestDate ?? date) !== date;
    if (!isLimitDue && !isExitDue) {
        return preferences;
    }
    return {
        ...preferences,
        domainLimits: isLimitDue ? domainLimits.flatMap(limit => applyDueChanges(limit, date) ?? []) : domainLimits,
        settings: isExitDue ? { ...settings, isStrictModeEnabled: false, strictModeExitRequestDate: null } : settings,
    };
}
