import type { DomainLimit, Limit, ListedPattern, RuleChange } from '../types/rules';
import type { PreferenceName, Preferences } from '../types/settings';
import { getPatternKey, parsePatternKey } from '../utils/sitePattern';

/** Identifies the rule that `change` sets: the rule's name, with the limit's id or the pattern key for a list. */
export function getRuleKey(change: { rule: RuleChange['rule']; id?: string; pattern?: string }): string {
    return `${change.rule} ${change.id ?? change.pattern ?? ''}`;
}

export function createLimitChange(limit: Limit): RuleChange {
    return 'domain' in limit ? { rule: 'domainLimits', id: limit.id, limit } : { rule: 'aggregateLimit', limit };
}

/** The field of `Preferences` that holds the rule. */
export function getPreferenceName(change: RuleChange): PreferenceName {
    return 'value' in change ? 'settings' : change.rule;
}

/** A null `limit` deletes the row with `id`, and a new `id` appends one. */
function setDomainLimit(limits: DomainLimit[], id: string, limit: DomainLimit | null): DomainLimit[] {
    const replacements = limit ? [limit] : [];
    return limits.some(row => row.id === id)
        ? limits.flatMap(row => (row.id === id ? replacements : row))
        : [...limits, ...replacements];
}

function setListed(rows: ListedPattern[], pattern: string, isListed: boolean, time: number): ListedPattern[] {
    const otherRows = rows.filter(row => getPatternKey(row) !== pattern);
    if (!isListed) {
        return otherRows;
    }
    const newRow = { ...parsePatternKey(pattern), addedAt: new Date(time).toISOString() };
    return otherRows.length < rows.length ? rows : [...rows, newRow];
}

/** Applies `change` regardless of strict mode. */
export function applyRuleChange(preferences: Preferences, change: RuleChange, time: number): Preferences {
    switch (change.rule) {
        case 'domainLimits':
            return { ...preferences, domainLimits: setDomainLimit(preferences.domainLimits, change.id, change.limit) };
        case 'aggregateLimit':
            return { ...preferences, aggregateLimit: change.limit };
        case 'distractingDomains':
        case 'allowlist':
            return {
                ...preferences,
                [change.rule]: setListed(preferences[change.rule], change.pattern, change.isListed, time),
            };
        case 'workHours':
        case 'nightlyBlockSchedule':
            return { ...preferences, [change.rule]: change.schedule };
        default:
            return { ...preferences, settings: { ...preferences.settings, [change.rule]: change.value } };
    }
}
