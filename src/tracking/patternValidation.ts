// Whether a pattern may join a list. The messages are shown to the user.
import { MAX_LIST_LENGTH } from '../constants/limits';
import { SIGN_IN_PATTERNS } from '../constants/sites';
import type { PatternListName, SitePattern } from '../types/rules';
import type { Preferences } from '../types/settings';
import { formatPatternName, getPatternKey, isPatternWithin, parsePatternKey } from '../utils/sitePattern';
import type { RuntimeState } from './runtimeState';
import type { SiteRules } from './siteRules';

type ListName = PatternListName | 'domainLimits';

const MESSAGES: Record<ListName, { unread: string; duplicate: string; full: string }> = {
    domainLimits: {
        unread: 'Couldn’t read your limits, so nothing was saved',
        duplicate: 'Limit already exists',
        full: `You can have up to ${MAX_LIST_LENGTH} limits`,
    },
    distractingDomains: {
        unread: 'Couldn’t read your distracting sites, so nothing was saved',
        duplicate: 'Already marked as distracting',
        full: `You can mark up to ${MAX_LIST_LENGTH} sites`,
    },
    allowlist: {
        unread: 'Couldn’t read your allowed sites, so nothing was saved',
        duplicate: 'Already always allowed',
        full: `You can allow up to ${MAX_LIST_LENGTH} sites`,
    },
};

/** The keys of the allowlist's entries, followed by those that strict mode has deferred. */
export function listAllowedPatterns({
    allowlist,
    pendingChanges,
}: Pick<Preferences, 'allowlist' | 'pendingChanges'>): string[] {
    const pendingPatterns = pendingChanges.flatMap(({ change }) => (change.rule === 'allowlist' ? change.pattern : []));
    return [...allowlist.map(getPatternKey), ...pendingPatterns];
}

/** Whether `pattern` is a section whose usage is not yet recorded separately from its site's. */
export function isUnrecordedSection(pattern: string | undefined, rules: SiteRules): boolean {
    const { pathPrefix } = parsePatternKey(pattern ?? '');
    return pathPrefix !== null && rules.matchUrl(`https://${pattern}`)?.site.pathPrefix !== pathPrefix;
}

/** The allowlist wins over every other pattern, so none of its entries may contain a whole limit or mark. */
function findAllowlistConflict(preferences: Preferences, listName: ListName, pattern: string): string | null {
    if (listName !== 'allowlist') {
        const allowedPattern = listAllowedPatterns(preferences).find(entry => isPatternWithin(pattern, entry));
        return allowedPattern
            ? `${formatPatternName(allowedPattern)} is always allowed, so this would never apply`
            : null;
    }
    const findContainedPattern = (rows: SitePattern[]) =>
        rows.map(getPatternKey).find(key => isPatternWithin(key, pattern));
    const limitedPattern = findContainedPattern(preferences.domainLimits);
    const markedPattern = findContainedPattern(preferences.distractingDomains);
    if (limitedPattern) {
        return `That would cancel your limit on ${formatPatternName(limitedPattern)}`;
    }
    return markedPattern ? `That would cancel marking ${formatPatternName(markedPattern)} as distracting` : null;
}

/** The reason why `pattern` cannot be added to the list, or take the place of `replacedRow` in it. */
export function findPatternRefusal(
    { preferences, unreadPreferences }: RuntimeState,
    listName: ListName,
    pattern: string,
    replacedRow?: SitePattern,
): string | null {
    const messages = MESSAGES[listName];
    const rows: SitePattern[] = preferences[listName];
    if (unreadPreferences.includes(listName) || unreadPreferences.includes('pendingChanges')) {
        return messages.unread;
    }
    if (replacedRow && getPatternKey(replacedRow) === pattern) {
        return null;
    }
    if (SIGN_IN_PATTERNS.some(signInPattern => isPatternWithin(pattern, signInPattern))) {
        return 'That’s a sign-in page, which always stays open';
    }
    if (rows.some(row => getPatternKey(row) === pattern)) {
        return messages.duplicate;
    }
    return !replacedRow && rows.length >= MAX_LIST_LENGTH
        ? messages.full
        : findAllowlistConflict(preferences, listName, pattern);
}
