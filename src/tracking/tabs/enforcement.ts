// Brings the tabs in line with the access policy.
import { MAX_EVENT_GAP_MS } from '../../constants/limits';
import { YOUTUBE_DOMAIN, YOUTUBE_RECOMMENDATIONS, YOUTUBE_SHORTS } from '../../constants/sites';
import { SECOND_MS } from '../../constants/time';
import type { BrowserState, OpenTab } from '../../types/browser';
import type { HiddenElement, PageConfig } from '../../types/pageScript';
import type { Settings } from '../../types/settings';
import { hasIdenticalItems } from '../../utils/lists';
import { reuseIfEqual, updateFields } from '../../utils/memoize';
import { findTab, getActiveTab } from '../../utils/tabs';
import { getHost } from '../../utils/url';
import { isMediaAllowed, isTabOnScreen } from '../activity';
import { findTabRestriction } from '../restrictions';
import type { RuntimeState } from '../runtimeState';
import { isSessionLimitExceeded, SESSION_TIMEOUT_MS } from '../session';
import type { SiteMatch } from '../siteRules';
import { areInputsEquivalent, getEnforcementInputs } from './enforcementInputs';
import { updateReader } from './reader';
import { redirectShort } from './shortsRedirect';
import { requestUrl } from './tab';
import { unmountExcessPageViews } from './tabList';

/** How long the media notification waits for the next document on its host to play. */
const NEXT_DOCUMENT_TIMEOUT_MS = 30 * SECOND_MS;

function isInGrayscaleScope(matches: (SiteMatch | null)[], { preferences, session }: RuntimeState): boolean {
    switch (preferences.settings.grayscaleScope) {
        case 'all':
            return true;
        case 'distracting':
            return matches.some(match => match?.isDistracting);
        case 'afterSessionLimit':
            return isSessionLimitExceeded(session, preferences.sessionLimit);
    }
}

function listYouTubeElements(settings: Settings): HiddenElement[] {
    return [
        ...(settings.shouldHideYouTubeRecommendations ? YOUTUBE_RECOMMENDATIONS : []),
        ...(settings.shouldHideYouTubeShorts ? YOUTUBE_SHORTS : []),
    ];
}

function updatePageConfig(tab: OpenTab, state: RuntimeState): OpenTab {
    const { settings } = state.preferences;
    // The pending URL counts, so that a page has its config from its first paint.
    const matches = [tab.url, tab.pendingUrl].map(state.rules.matchUrl);
    const isYouTube = matches.some(match => match?.patterns.includes(YOUTUBE_DOMAIN));
    const pageConfig = updateFields(tab.pageConfig, {
        isGrayscale: settings.grayscale && isInGrayscaleScope(matches, state),
        isMediaSuspended: !isMediaAllowed(tab, state),
        isBackgroundPlayEnabled: settings.backgroundPlay,
        hiddenElements: reuseIfEqual(tab.pageConfig.hiddenElements, isYouTube ? listYouTubeElements(settings) : []),
    } satisfies PageConfig);
    return pageConfig === tab.pageConfig
        ? tab
        : { ...tab, pageConfig, isAudible: tab.isAudible && !pageConfig.isMediaSuspended };
}

/** Records a block, or requests the URL that an unrestricted tab on screen has yet to load. */
function applyRestriction(tab: OpenTab, state: RuntimeState): OpenTab {
    const restriction = findTabRestriction(tab, state);
    if (restriction?.kind === 'blocked' && restriction.pattern !== tab.blockedPattern) {
        return { ...tab, blockedPattern: restriction.pattern };
    }
    const url = tab.attemptedUrl ?? (tab.request ? '' : tab.url);
    const shouldLoad = url !== '' && !restriction && !tab.error && isTabOnScreen(tab.id, state.browser);
    return shouldLoad && getHost(url) ? redirectShort(requestUrl(tab, url), state) : tab;
}

function enforceTabPolicy(previousTab: OpenTab, state: RuntimeState): OpenTab {
    let tab = redirectShort(previousTab, state);
    tab = applyRestriction(tab, state);
    tab = updateReader(tab, state.time);
    return updatePageConfig(tab, state);
}

/** `playbackTabId` outlasts pauses and track changes, because Android cannot restart its service in the background. */
function updatePlaybackTab(browser: BrowserState, time: number): BrowserState {
    const tab = findTab(browser, browser.playbackTabId);
    const timeoutMs = tab?.hasPlayed ? SESSION_TIMEOUT_MS : NEXT_DOCUMENT_TIMEOUT_MS;
    const playbackExpiresAt = tab?.isAudible ? null : getPlaybackExpiryTime(browser, timeoutMs, time);
    if (!tab?.isCommitted || tab.pageConfig.isMediaSuspended || time >= (playbackExpiresAt ?? Infinity)) {
        return browser.playbackTabId === null ? browser : { ...browser, playbackTabId: null, playbackExpiresAt: null };
    }
    return playbackExpiresAt === browser.playbackExpiresAt ? browser : { ...browser, playbackExpiresAt };
}

/** An expiry that is overdue passed while the app was frozen, so it waits for the reports of that time. */
function getPlaybackExpiryTime({ playbackExpiresAt }: BrowserState, timeoutMs: number, time: number): number {
    const expiresAt = Math.min(playbackExpiresAt ?? Infinity, time + timeoutMs);
    return time - expiresAt > SECOND_MS ? time + MAX_EVENT_GAP_MS : expiresAt;
}

/** Returns `state.browser` itself when no tab has to change. */
function enforceBrowserPolicy(state: RuntimeState): BrowserState {
    const browser = updatePlaybackTab(state.browser, state.time);
    const context = { ...state, browser };
    const tabs = browser.tabs.map(tab =>
        tab.request || tab.id === browser.activeTabId ? enforceTabPolicy(tab, context) : tab,
    );
    const isChanged = !hasIdenticalItems(tabs, browser.tabs);
    return unmountExcessPageViews(isChanged ? updatePlaybackTab({ ...browser, tabs }, state.time) : browser);
}

export function enforcePolicy(state: RuntimeState): RuntimeState {
    const enforcementInputs = getEnforcementInputs(state);
    if (state.enforcementInputs && areInputsEquivalent(enforcementInputs, state.enforcementInputs)) {
        return state.browser === state.enforcementInputs.browser ? state : { ...state, enforcementInputs };
    }
    const browser = enforceBrowserPolicy(state);
    const restriction = reuseIfEqual(state.restriction, findTabRestriction(getActiveTab(browser), state));
    return { ...state, browser, restriction, enforcementInputs };
}
