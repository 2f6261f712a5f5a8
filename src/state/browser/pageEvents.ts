import { isTabOnScreen } from '../../tracking/activity';
import { findUrlRestriction } from '../../tracking/restrictions';
import { isPopupUrlAllowed, shouldRefuseSiteApp } from '../../tracking/tabs/linkPolicy';
import type { Network } from '../../types/device';
import type { PageEvent } from '../../types/page';
import { findTab } from '../../utils/tabs';
import { getHost, getScheme } from '../../utils/url';
import type { Runtime } from '../runtime';
import type { ExternalLinks } from './externalLinks';
import type { TabControls } from './tabs';

// None of these leaves the web view.
const IN_PAGE_SCHEMES = ['about', 'data', 'blob'];

interface Dependencies {
    network: Network;
    runtime: Runtime;
    tabs: TabControls;
    externalLinks: ExternalLinks;
}

/** The callbacks of each tab's page view. */
export function createPageEvents({ network, runtime: { getState, dispatch }, tabs, externalLinks }: Dependencies) {
    const getTab = (tabId: string) => findTab(getState().browser, tabId);
    const isOnScreen = (tabId: string) => isTabOnScreen(tabId, getState().browser) && !getState().restriction;

    function shouldAllowNavigation(tabId: string, url: string): boolean {
        const tab = getTab(tabId);
        if (tab && getHost(url)) {
            dispatch({ type: 'navigationRequested', tabId, url });
            const isRedirected = getTab(tabId)?.request !== tab.request;
            return !isRedirected && !findUrlRestriction(url, getState());
        }
        if (IN_PAGE_SCHEMES.includes(getScheme(url))) {
            return true;
        }
        if (isOnScreen(tabId)) {
            externalLinks.requestAppLink(url);
        }
        return false;
    }

    function shouldAllowPopupUrl(tabId: string, url: string): boolean {
        const tab = getTab(tabId);
        return tab !== undefined && isPopupUrlAllowed(url, tab, getState());
    }

    /** For a link of any scheme that the page view does not follow itself. */
    function openLink(tabId: string, url: string, openWebUrl: (url: string) => void) {
        if (!isOnScreen(tabId)) {
            return;
        }
        if (getHost(url)) {
            openWebUrl(url);
        } else if (getScheme(url) && !IN_PAGE_SCHEMES.includes(getScheme(url))) {
            externalLinks.requestAppLink(url);
        }
    }

    function openReaderLink(tabId: string, url: string) {
        // The reader view runs no script, so only a tap can have opened `url`.
        handleEvent(tabId, { type: 'message', message: { type: 'tap' } });
        openLink(tabId, url, () => dispatch({ type: 'urlOpened', url }));
    }

    function handleEvent(tabId: string, event: PageEvent): void {
        const tab = getTab(tabId);
        const isScrollUnderReader = tab?.reader && event.type === 'message' && event.message.type === 'scroll';
        // Android delays an unmount while paused, so a discarded view can still send events.
        if (!tab?.request || isScrollUnderReader) {
            return;
        }
        switch (event.type) {
            case 'openWindow':
                return openLink(tabId, event.url, tabs.openUrlInNewTab);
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

    return {
        shouldAllowNavigation,
        shouldAllowPopupUrl,
        shouldPreventAppLink: (url: string) => shouldRefuseSiteApp(url, getState()),
        handleEvent,
        openReaderLink,
    };
}
