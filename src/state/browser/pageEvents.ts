import { isTabOnScreen } from '../../tracking/activity';
import { findUrlRestriction } from '../../tracking/restrictions';
import type { Network } from '../../types/device';
import type { PageEvent } from '../../types/page';
import { findTab, getActiveTab } from '../../utils/tabs';
import { getHost, getIntentFallbackUrl, getScheme } from '../../utils/url';
import type { Runtime } from '../runtime';
import type { ExternalLinks } from './externalLinks';

// None of these leaves the web view, and their time counts toward the page that opened them.
const IN_PAGE_SCHEMES = ['about', 'data', 'blob'];

/** The callbacks of each tab's page view. */
export function createPageEvents({ getState, dispatch }: Runtime, network: Network, externalLinks: ExternalLinks) {
    const isOnScreen = (tabId: string) => isTabOnScreen(tabId, getState().browser);

    function handleAppLink(url: string) {
        const fallbackUrl = getIntentFallbackUrl(url);
        if (fallbackUrl && fallbackUrl !== getActiveTab(getState().browser).url) {
            dispatch({ type: 'urlOpened', url: fallbackUrl });
        } else {
            externalLinks.requestAppLink(url);
        }
    }

    function shouldAllowNavigation(tabId: string, url: string): boolean {
        if (findTab(getState().browser, tabId) && getHost(url)) {
            dispatch({ type: 'navigationRequested', tabId, url });
            return !findUrlRestriction(url, getState());
        }
        if (IN_PAGE_SCHEMES.includes(getScheme(url))) {
            return true;
        }
        if (isOnScreen(tabId)) {
            handleAppLink(url);
        }
        return false;
    }

    function handleOpenWindow(url: string) {
        if (getHost(url)) {
            dispatch({ type: 'urlOpenedInNewTab', url, hasOpener: true });
        } else if (getScheme(url) && !IN_PAGE_SCHEMES.includes(getScheme(url))) {
            handleAppLink(url);
        }
    }

    function handleEvent(tabId: string, event: PageEvent): void {
        // Android delays an unmount while paused, so a discarded view can still send events.
        if (!findTab(getState().browser, tabId)?.request) {
            return;
        }
        switch (event.type) {
            case 'openWindow':
                return isOnScreen(tabId) ? handleOpenWindow(event.url) : undefined;
            case 'download':
                return isOnScreen(tabId) ? externalLinks.requestDownload(event.url) : undefined;
            case 'error': {
                // Android can report a failed DNS lookup when the phone is offline.
                const kind = event.error.kind === 'dns' && !network.isOnline() ? 'offline' : event.error.kind;
                return dispatch({ type: 'pageEvent', tabId, event: { ...event, error: { ...event.error, kind } } });
            }
            default:
                return dispatch({ type: 'pageEvent', tabId, event });
        }
    }

    return { shouldAllowNavigation, handleEvent };
}
