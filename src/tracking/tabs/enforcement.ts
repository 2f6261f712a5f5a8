// Brings the tabs in line with the access policy, after every event.
import { dequal } from 'dequal';
import type { BrowserState, OpenTab } from '../../types/browser';
import type { PageConfig } from '../../types/pageScript';
import { createDomainSet, isUrlInDomains } from '../../utils/domain';
import { findTab } from '../../utils/tabs';
import { findTabRestriction } from '../accessPolicy';
import { isMediaAllowed, isTabOnScreen } from '../activity';
import type { RuntimeState } from '../runtimeState';
import { isSessionLimitExceeded, SESSION_TIMEOUT_MS } from '../session';
import { requestUrl } from './tab';
import { unmountExcessPageViews } from './tabList';

function isInGrayscaleScope(tab: OpenTab, { preferences, session }: RuntimeState): boolean {
    switch (preferences.settings.grayscaleScope) {
        case 'all':
            return true;
        case 'distracting': {
            const domains = createDomainSet(preferences.distractingDomains);
            // The pending URL counts, so that a distracting page is gray from its first paint.
            return isUrlInDomains(tab.url, domains) || isUrlInDomains(tab.pendingUrl ?? '', domains);
        }
        case 'afterSessionLimit':
            return isSessionLimitExceeded(session, preferences.sessionLimit);
    }
}

function updatePageConfig(tab: OpenTab, state: RuntimeState): OpenTab {
    const { grayscale, backgroundPlay } = state.preferences.settings;
    const pageConfig: PageConfig = {
        isGrayscale: grayscale && isInGrayscaleScope(tab, state),
        isMediaSuspended: !isMediaAllowed(tab, state.browser, state.policy, backgroundPlay),
        isBackgroundPlayEnabled: backgroundPlay,
    };
    return dequal(pageConfig, tab.pageConfig)
        ? tab
        : { ...tab, pageConfig, isAudible: tab.isAudible && !pageConfig.isMediaSuspended };
}

/** Records a block, or requests the URL that an unrestricted tab on screen has yet to load. */
function applyRestriction(tab: OpenTab, { browser, policy }: RuntimeState): OpenTab {
    const restriction = findTabRestriction(tab, policy);
    if (restriction?.kind === 'blocked' && restriction.domain !== tab.blockedDomain) {
        return { ...tab, blockedDomain: restriction.domain };
    }
    const url = tab.attemptedUrl ?? (tab.request ? '' : tab.url);
    return url && !restriction && !tab.error && isTabOnScreen(tab, browser) ? requestUrl(tab, url) : tab;
}

/** `playbackTabId` outlasts pauses and track changes, because Android cannot restart its service in the background. */
function updatePlaybackTab(browser: BrowserState, time: number): BrowserState {
    const tab = findTab(browser, browser.playbackTabId);
    const canPlay = tab?.isCommitted && !tab.pageConfig.isMediaSuspended;
    if (!canPlay || (!tab.isAudible && time >= getPlaybackTabExpiryTime(browser))) {
        return browser.playbackTabId === null ? browser : { ...browser, playbackTabId: null, silenceStartedAt: null };
    }
    const silenceStartedAt = tab.isAudible ? null : (browser.silenceStartedAt ?? time);
    return silenceStartedAt === browser.silenceStartedAt ? browser : { ...browser, silenceStartedAt };
}

export function getPlaybackTabExpiryTime(browser: BrowserState): number {
    return (browser.silenceStartedAt ?? Infinity) + SESSION_TIMEOUT_MS;
}

/** Returns `state.browser` itself when no tab has to change. */
export function enforcePolicy(state: RuntimeState): BrowserState {
    const browser = updatePlaybackTab(state.browser, state.time);
    const context = { ...state, browser };
    const tabs = browser.tabs.map(tab =>
        tab.request || tab.id === browser.activeTabId ? updatePageConfig(applyRestriction(tab, context), context) : tab,
    );
    const isChanged = tabs.some((tab, index) => tab !== browser.tabs[index]);
    return unmountExcessPageViews(isChanged ? updatePlaybackTab({ ...browser, tabs }, state.time) : browser);
}
