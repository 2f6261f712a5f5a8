// What covers a page, in order of precedence. A restriction is derived, never stored.
import type { OpenTab, Restriction } from '../types/browser';
import type { Quota } from '../types/usage';
import { hasLoadedPage } from '../utils/tabs';
import { findBlock, type AccessPolicy } from './accessPolicy';
import { listEnabledQuotas } from './quota';
import type { RuntimeState } from './runtimeState';
import { isStrictModeInForce } from './strictMode';

type RestrictionState = AccessPolicy & Pick<RuntimeState, 'session' | 'browser'>;

function findInterstitial(url: string, { rules, preferences, session, browser }: RestrictionState): Restriction | null {
    const match = preferences.settings.isInterstitialEnabled ? rules.matchUrl(url) : null;
    const pattern = match?.isDistracting && match.markedPattern;
    if (!pattern || session.confirmedPatterns.includes(pattern)) {
        return null;
    }
    // Playback that outlasts its session is not interrupted.
    const isPlaying = browser.tabs.some(tab => tab.isAudible && rules.matchUrl(tab.url)?.markedPattern === pattern);
    return isPlaying ? null : { kind: 'interstitial', url, pattern };
}

/** The restriction that refuses a navigation to `url`. */
export function findUrlRestriction(url: string | null, state: RestrictionState): Restriction | null {
    if (!url) {
        return null;
    }
    const block = findBlock(url, state);
    return block ? { kind: 'blocked', url, ...block } : findInterstitial(url, state);
}

function findScrollStop(tab: OpenTab, { rules, preferences, session, browser }: RestrictionState): Restriction | null {
    const isDue = session.scrollStopScope !== 'none' && preferences.settings.scrollThresholdScreenCount !== null;
    if (!isDue || tab.id !== browser.activeTabId || browser.isKeyboardOpen || !hasLoadedPage(tab)) {
        return null;
    }
    const match = rules.matchUrl(tab.url);
    const isInScope = match?.isDistracting || session.scrollStopScope === 'includingAllowed';
    return match?.markedPattern && isInScope && !match.isSignIn
        ? { kind: 'scrollInterstitial', url: tab.url, pattern: match.markedPattern }
        : null;
}

export function findTabRestriction(tab: OpenTab, state: RestrictionState): Restriction | null {
    const isUrlSuperseded = tab.error !== null || (!tab.isCommitted && tab.pendingUrl !== null);
    const { attemptedUrl, url, blockedPattern } = tab;
    return (
        findUrlRestriction(attemptedUrl, state) ??
        findUrlRestriction(isUrlSuperseded ? null : url, state) ??
        (blockedPattern
            ? { kind: 'blockEnded', url: attemptedUrl ?? url, pattern: blockedPattern }
            : findScrollStop(tab, state))
    );
}

/** The quota that "5 more minutes" would extend: the only thing that blocks the active tab, not yet extended. */
export function findExtendableQuota(state: RuntimeState): Quota | undefined {
    const { restriction, rules, quotas } = state;
    if (restriction?.kind !== 'blocked' || restriction.reason !== 'quota' || isStrictModeInForce(state)) {
        return undefined;
    }
    const [quota, ...otherQuotas] = listEnabledQuotas(quotas, rules.matchUrl(restriction.url)).filter(
        ({ remainingMs }) => remainingMs === 0,
    );
    return otherQuotas.length === 0 && !quota?.limit.quotaExtension ? quota : undefined;
}
