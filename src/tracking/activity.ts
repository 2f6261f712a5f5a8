import { SECOND_MS } from '../constants/time';
import type { BrowserState, OpenTab } from '../types/browser';
import type { Activity, TimeInterval, UsageRecord } from '../types/usage';
import { isInInterval } from '../utils/dates';
import { memoizeLastCall } from '../utils/memoize';
import { getSiteKey } from '../utils/sitePattern';
import { getActiveTab, hasLoadedPage } from '../utils/tabs';
import { isSearchPageUrl } from '../utils/url';
import { advancePolicy, chargeUsage, getAccess, type AccessPolicy } from './accessPolicy';
import { findTabRestriction, findUrlRestriction } from './restrictions';
import type { RuntimeState } from './runtimeState';
import { classifySegment, isInterval } from './segments';

// Asked on every event, and parses a search engine's URL.
const isSearchPage = memoizeLastCall(isSearchPageUrl);

/** True also while iOS reports 'inactive', as under the notification shade. */
export function isTabOnScreen(tabId: string, browser: BrowserState): boolean {
    const { activeTabId, isBrowserFocused, isFormOpen, lifecycleState } = browser;
    return tabId === activeTabId && isBrowserFocused && !isFormOpen && lifecycleState !== 'background';
}

export function isMediaAllowed(tab: OpenTab, state: RuntimeState): boolean {
    const { browser, preferences } = state;
    const canPlayOffScreen = preferences.settings.backgroundPlay && tab.id === browser.playbackTabId;
    const canPlay = (isTabOnScreen(tab.id, browser) && !tab.error) || canPlayOffScreen;
    return canPlay && !tab.reader && !findTabRestriction(tab, state) && !findUrlRestriction(tab.url, state);
}

/** The tab whose loaded page the user sees. */
export function findVisibleTab({ browser, restriction }: RuntimeState): OpenTab | undefined {
    const tab = getActiveTab(browser);
    const isVisible = isTabOnScreen(tab.id, browser) && browser.lifecycleState === 'active' && !restriction;
    return isVisible && hasLoadedPage(tab) ? tab : undefined;
}

/** The usage from `policy.time` until `end`, which must not be after the calendar's next boundary. */
function listRecords(policy: AccessPolicy, { visibleUrl, playingUrl }: Activity, end: number): UsageRecord[] {
    const { time: start, calendar, rules } = policy;
    const getAllowedEnd = (url: string) => Math.min(end, start + getAccess(url, policy).remainingMs);
    const countedUrl = visibleUrl ?? playingUrl ?? '';
    const site = rules.matchUrl(countedUrl)?.site;
    if (!site) {
        return [];
    }
    // Written out, because adding fields to a spread is several times slower without a JIT.
    const segment = {
        domain: site.domain,
        pathPrefix: site.pathPrefix,
        proxyPattern: site.proxyPattern,
        date: calendar.date,
        start,
        end: getAllowedEnd(countedUrl),
        inWorkHours: calendar.workWindows.some(window => isInInterval(start, window)),
        background: visibleUrl === null,
        isSearchPage: isSearchPage(countedUrl),
    };
    const records: UsageRecord[] =
        segment.end > start ? [Object.assign(segment, { category: classifySegment(segment, rules) })] : [];
    const playingSite = visibleUrl && rules.matchUrl(playingUrl)?.site;
    if (playingUrl && playingSite) {
        const concurrentPlaybackSeconds = { [getSiteKey(site)]: (getAllowedEnd(playingUrl) - start) / SECOND_MS };
        records.push({ ...playingSite, date: calendar.date, concurrentPlaybackSeconds });
    }
    return records;
}

/** Records `interval` as far as the policy allows it, split at each boundary of the calendar. */
export function recordActivity<Policy extends AccessPolicy>(
    initialPolicy: Policy,
    activity: Activity,
    interval: TimeInterval,
) {
    let policy = initialPolicy;
    let countedMs = 0;
    for (let start = interval.start; start < interval.end; start = policy.calendar.nextBoundaryAt) {
        policy = advancePolicy(policy, start);
        for (const record of listRecords(policy, activity, Math.min(interval.end, policy.calendar.nextBoundaryAt))) {
            policy = chargeUsage(policy, record);
            countedMs += isInterval(record) ? record.end - record.start : 0;
        }
    }
    return { policy, countedMs };
}
