// Everything that a restriction or a page's config depends on. Most ticks, scroll reports and titles change none of it.
import type { BrowserState } from '../../types/browser';
import { hasIdenticalItems } from '../../utils/lists';
import type { EnforcementInputs, RuntimeState } from '../runtimeState';
import { isSessionLimitExceeded } from '../session';

export function getEnforcementInputs({
    browser,
    preferences,
    calendar,
    quotas,
    session,
    time,
}: RuntimeState): EnforcementInputs {
    const hasDeadline =
        browser.playbackExpiresAt !== null || browser.tabs.some(tab => tab.reader?.status === 'loading');
    const otherValues = [
        preferences,
        calendar,
        // The count suffices, because a quota is refilled only together with a new `calendar`.
        quotas.filter(quota => quota.remainingMs === 0).length,
        session.confirmedPatterns,
        session.scrollStopScope,
        isSessionLimitExceeded(session, preferences.sessionLimit),
        hasDeadline && time,
    ];
    return { browser, otherValues };
}

function isSameApartFrom<Value extends object>(ignoredField: keyof Value, first: Value, second?: Value): boolean {
    if (first === second) {
        return true;
    }
    for (const field in first) {
        if (field !== ignoredField && first[field] !== second?.[field]) {
            return false;
        }
    }
    return true;
}

function isSameApartFromTitles(first: BrowserState, second: BrowserState): boolean {
    return (
        isSameApartFrom('tabs', first, second) &&
        first.tabs.length === second.tabs.length &&
        first.tabs.every((tab, index) => isSameApartFrom('title', tab, second.tabs[index]))
    );
}

export function areInputsEquivalent(first: EnforcementInputs, second: EnforcementInputs): boolean {
    return (
        hasIdenticalItems(first.otherValues, second.otherValues) &&
        (first.browser === second.browser || isSameApartFromTitles(first.browser, second.browser))
    );
}
