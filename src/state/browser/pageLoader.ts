import { findUrlRestriction } from '../../tracking/restrictions';
import type { OpenTab } from '../../types/browser';
import { isUrlInDomains } from '../../utils/domain';
import { isStartPage } from '../../utils/tabs';
import { getLoadableUrl } from '../../utils/url';
import type { Tracker } from '../tracker';
import { getUnmountChanges, getUrlsIncludingCurrent } from './openTab';
import type { Tabs } from './tabs';

export const NO_ATTEMPT = { attemptedUrl: null, error: null, blockedDomain: null } satisfies Partial<OpenTab>;

export type PageLoader = ReturnType<typeof createPageLoader>;

/** Starts and refuses navigations. Those that the engine makes unasked are checked when they commit. */
export function createPageLoader(tabs: Tabs, tracker: Tracker) {
    function refuseNavigation(tabId: string, url: string) {
        tabs.updateTab(tabId, { attemptedUrl: url, pendingUrl: null, error: null, isLoading: false });
    }

    /** Loads a `url` that the caller has already checked against the rules. */
    function requestUrl(tabId: string, url: string) {
        const request = { url, id: (tabs.findTab(tabId)?.request?.id ?? 0) + 1 };
        tabs.updateTab(tabId, { ...NO_ATTEMPT, request, pendingUrl: url, isLoading: true, progress: 0 });
        tabs.unmountExcessPages();
    }

    /** Ignores anything but an http(s) URL with a host, since other sources crash the iOS web view. */
    function loadUrl(tabId: string, unvalidatedUrl: string) {
        const url = getLoadableUrl(unvalidatedUrl);
        if (!url) {
            return;
        }
        if (findUrlRestriction(url, tracker.updateTracker().rules)) {
            refuseNavigation(tabId, url);
        } else {
            requestUrl(tabId, url);
        }
    }

    /** Uses the active tab instead if it is blank, or if no more tabs can be opened. */
    function loadUrlInNewTab(url: string, hasOpener: boolean) {
        if (!isStartPage(tabs.getActiveTab())) {
            tabs.openTab(hasOpener);
        }
        loadUrl(tabs.getActiveTab().id, url);
    }

    /** Decides about an http(s) navigation that the page itself starts. */
    function shouldAllowPageLoad(tab: OpenTab, url: string): boolean {
        const { rules } = tracker.updateTracker();
        const restriction = findUrlRestriction(url, rules);
        if (!restriction) {
            return true;
        }
        const isRedirectFromConfirmedSite = isUrlInDomains(tab.pendingUrl ?? '', rules.interstitialDomains);
        if (restriction.kind === 'interstitial' && isRedirectFromConfirmedSite) {
            tracker.confirmHost(restriction.domain);
            return true;
        }
        refuseNavigation(tab.id, url);
        return false;
    }

    /** Discards the page and its history at once. `url` loads when the tab is next shown; '' is the start page. */
    function replacePage(tab: OpenTab, url: string) {
        const previousUrls = getUrlsIncludingCurrent(tab);
        tabs.updateTab(tab.id, { ...getUnmountChanges(tab), ...NO_ATTEMPT, url, title: '', previousUrls });
    }

    return { requestUrl, loadUrl, loadUrlInNewTab, shouldAllowPageLoad, replacePage };
}
