// The one access function: domain limits, the aggregate limit and block windows all pass through `getAccess`.
import { DAY_MS } from '../constants/time';
import type { Block } from '../types/browser';
import type { PreferenceName, Preferences } from '../types/settings';
import type { Quota, UsageRecord } from '../types/usage';
import { getCalendar, type Calendar } from './calendar';
import { findClosingWindow } from './closingWindows';
import { applyDueChanges } from './dueChanges';
import { chargeQuotas, findEffectiveQuota, getQuotas } from './quota';
import { getSiteRules, type SiteMatch, type SiteRules } from './siteRules';
import { getMergedDay, listUnmergedRecords, recordUsage, type UsageState } from './usageState';

const MAX_FORECAST_MS = 7 * DAY_MS;

/** The rules at one instant. `calendar`, `rules` and `quotas` are derived from the other fields. */
export interface AccessPolicy {
    time: number;
    preferences: Preferences;
    /** These have their default value, and cannot be edited. */
    unreadPreferences: PreferenceName[];
    usage: UsageState;
    calendar: Calendar;
    rules: SiteRules;
    quotas: Quota[];
}

/** `block` is in force when `remainingMs` is 0, and otherwise starts after that much continuous use. */
interface Access {
    remainingMs: number;
    block: Block | null;
}

const UNLIMITED_ACCESS: Access = { remainingMs: Infinity, block: null };

/** Applies the changes that are due at `policy.time`, and derives everything again. */
export function derivePolicy<Policy extends Omit<AccessPolicy, 'calendar' | 'rules' | 'quotas'>>(
    policy: Policy,
    timeZone: string,
): Policy & AccessPolicy {
    const preferences = applyDueChanges(policy, timeZone);
    const calendar = getCalendar(policy.time, timeZone, preferences);
    const rows = [
        ...getMergedDay(policy.usage, calendar.date).totals,
        ...listUnmergedRecords(policy.usage, calendar.date),
    ];
    const quotas = getQuotas(preferences, rows, calendar.date);
    return { ...policy, preferences, calendar, quotas, rules: getSiteRules(preferences) };
}

/** Moves `policy` to `time`. Nothing is derived again between two boundaries of the calendar. */
export function advancePolicy<Policy extends AccessPolicy>(policy: Policy, time: number): Policy {
    const { computedAt, nextBoundaryAt, timeZone } = policy.calendar;
    const movedPolicy = time === policy.time ? policy : { ...policy, time };
    return time >= computedAt && time < nextBoundaryAt ? movedPolicy : derivePolicy(movedPolicy, timeZone);
}

/** Adds `record`, which must be of `policy.calendar.date`, to the usage and the quotas. */
export function chargeUsage<Policy extends AccessPolicy>(policy: Policy, record: UsageRecord): Policy {
    const quotas = chargeQuotas(policy.quotas, policy.rules, [record]);
    return { ...policy, quotas, usage: recordUsage(policy.usage, record) };
}

/** The access that the block windows alone leave to the site of `match`. */
export function getWindowAccess(match: SiteMatch | null, policy: AccessPolicy): Access {
    const window = match && findClosingWindow(match, policy.calendar, policy.preferences);
    return window ? { remainingMs: Math.max(0, window.start - policy.time), block: window.block } : UNLIMITED_ACCESS;
}

/** The block of `url` that is in force, or else the next one. A block window takes precedence over a quota. */
export function getAccess(url: string | null, policy: AccessPolicy): Access {
    const match = policy.rules.matchUrl(url);
    const access = getWindowAccess(match, policy);
    const quota = findEffectiveQuota(policy.quotas, match);
    if (!match || !quota || quota.remainingMs >= access.remainingMs) {
        return access;
    }
    const pattern = quota.pattern ?? match.markedPattern ?? match.site.domain;
    return { remainingMs: quota.remainingMs, block: { reason: 'quota', pattern, limitId: quota.limit.id } };
}

export function findBlock(url: string | null, policy: AccessPolicy): Block | null {
    const { remainingMs, block } = getAccess(url, policy);
    return remainingMs === 0 ? block : null;
}

/** The first time at which nothing blocks `url`, across windows, quotas and pending changes; null after 7 days. */
export function findBlockEndTime(url: string, policy: AccessPolicy): number | null {
    let laterPolicy = policy;
    while (findBlock(url, laterPolicy)) {
        laterPolicy = advancePolicy(laterPolicy, laterPolicy.calendar.nextBoundaryAt);
        if (laterPolicy.time > policy.time + MAX_FORECAST_MS) {
            return null;
        }
    }
    return laterPolicy.time;
}
