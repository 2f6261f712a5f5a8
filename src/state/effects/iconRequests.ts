import { MAX_DOMAIN_LENGTH } from '../../constants/limits';
import type { RuntimeState, StateChange } from '../../tracking/runtimeState';
import type { OpenTab } from '../../types/browser';
import type { PageMessage } from '../../types/pageScript';
import { findTab } from '../../utils/tabs';
import { getHost } from '../../utils/url';
import type { PageHandles } from '../browser/pageHandles';
import type { SiteIcons } from '../browser/siteIcons';

/** For each host and launch. A page without an icon does not answer, and neither does one that is left early. */
const MAX_UNANSWERED_REQUEST_COUNT = 3;

/** Null during a navigation, in which a message can come from either document. */
function getCommittedHost({ url, isCommitted, pendingUrl }: OpenTab): string | null {
    const host = isCommitted && pendingUrl === null ? getHost(url) : null;
    return host && host.length <= MAX_DOMAIN_LENGTH ? host : null;
}

/** Asks loaded pages for their icons, and accepts one answer to each request. */
export function createIconRequests(siteIcons: SiteIcons, pages: PageHandles) {
    const requestedHostsByTabId = new Map<string, string>();
    const unansweredCountsByHost = new Map<string, number>();

    function handleLoadEnd(tab: OpenTab, time: number) {
        const host = getCommittedHost(tab);
        if (!host) {
            return;
        }
        siteIcons.recordVisit(host, time);
        const isRequested = requestedHostsByTabId.get(tab.id) === host;
        const unansweredCount = unansweredCountsByHost.get(host) ?? 0;
        if (!isRequested && unansweredCount < MAX_UNANSWERED_REQUEST_COUNT && siteIcons.shouldRequestIcon(host, time)) {
            requestedHostsByTabId.set(tab.id, host);
            unansweredCountsByHost.set(host, unansweredCount + 1);
            pages.sendCommand(tab.id, { type: 'requestIcon' });
        }
    }

    function handleMessage(tab: OpenTab, message: PageMessage, time: number) {
        const host = requestedHostsByTabId.get(tab.id);
        if (message.type === 'documentStart') {
            requestedHostsByTabId.delete(tab.id);
        } else if (message.type === 'icon' && host === getCommittedHost(tab)) {
            requestedHostsByTabId.delete(tab.id);
            unansweredCountsByHost.delete(host);
            siteIcons.saveIcon(host, { dataUrl: message.dataUrl, savedAt: time });
        }
    }

    function handlePageEvent({ event, state }: StateChange) {
        if (event.type !== 'pageEvent') {
            return;
        }
        const tab = findTab(state.browser, event.tabId);
        if (tab && event.event.type === 'loadEnd') {
            handleLoadEnd(tab, state.time);
        } else if (tab && event.event.type === 'message') {
            handleMessage(tab, event.event.message, state.time);
        }
    }

    /** For the pages that finished loading before the stored icons did. */
    function requestMissingIcons({ browser, time }: RuntimeState) {
        browser.tabs.filter(tab => !tab.isLoading).forEach(tab => handleLoadEnd(tab, time));
    }

    return { handlePageEvent, requestMissingIcons };
}
