import type { RuntimeEvent } from '../../tracking/runtimeState';
import type { OpenTab } from '../../types/browser';
import { findTab } from '../../utils/tabs';
import type { PageHandles } from '../browser/pageHandles';
import type { Effect } from '../runtime';

/** The id of the tab in which `event` may have started a document, or null. */
export function getNewDocumentTabId(event: RuntimeEvent): string | null {
    if (event.type !== 'pageEvent') {
        return null;
    }
    const { type } = event.event.type === 'message' ? event.event.message : event.event;
    return type === 'commit' || type === 'documentStart' ? event.tabId : null;
}

/**
 * Stops the momentum of a page that has just been covered, and sends each changed `pageConfig`.
 * A new document gets its config again, since Android holds props while paused.
 */
export function createPageConfigEffect(pages: PageHandles): Effect {
    return ({ event, previous, state }) => {
        if (state.restriction && !previous.restriction) {
            pages.sendCommand(state.browser.activeTabId, { type: 'stopScrolling' });
        }
        if (state.browser.tabs === previous.browser.tabs) {
            return;
        }
        const newDocumentTabId = getNewDocumentTabId(event);
        const changedTabs = state.browser.tabs.filter((tab, index) => tab !== previous.browser.tabs[index]);
        for (const { id, pageConfig } of changedTabs) {
            if (pageConfig !== findTab(previous.browser, id)?.pageConfig || id === newDocumentTabId) {
                pages.sendCommand(id, { type: 'configure', config: pageConfig });
            }
        }
    };
}

function isWaitingForTap(tab: OpenTab | undefined): boolean {
    return tab !== undefined && (tab.isPromptSuppressed || tab.hasLoadedFallback);
}

/** Asks each document of a tab whose app links wait for a tap to report one. */
export function createTapRequestEffect(pages: PageHandles): Effect {
    return ({ event, previous, state }) => {
        for (const { id } of state.browser.tabs.filter(isWaitingForTap)) {
            if (!isWaitingForTap(findTab(previous.browser, id)) || id === getNewDocumentTabId(event)) {
                pages.sendCommand(id, { type: 'reportNextTap' });
            }
        }
    };
}
