import { dequal } from 'dequal';
import { SECOND_MS } from '../../constants/time';
import { tabsEntry } from '../../storage/browserEntries';
import type { Storage } from '../../storage/createStorage';
import type { StateChange } from '../../tracking/runtimeState';
import type { BrowserState, StoredTab } from '../../types/browser';
import { getDisplayUrl, isStartPage } from '../../utils/tabs';
import type { Dispatch } from '../runtime';

const WRITE_DELAY_MS = 5 * SECOND_MS;

function getStoredTabs({ tabs, activeTabId }: BrowserState): StoredTab[] {
    return tabs.map(tab => {
        const { id, title, createdAt, lastActiveAt } = tab;
        // A tab whose first page never loaded, such as a link opened offline, keeps that address.
        return { id, url: tab.url || getDisplayUrl(tab), title, createdAt, lastActiveAt, isActive: id === activeTabId };
    });
}

export function createTabPersistence(storage: Storage) {
    let isLoaded = false;

    function loadTabs(dispatch: Dispatch): Promise<void> {
        return storage.loadWithRetry(async () => {
            dispatch({ type: 'tabsLoaded', storedTabs: await storage.readValue(tabsEntry) });
        });
    }

    function writeChanges({ event, previous, state }: StateChange) {
        if (event.type === 'tabsLoaded') {
            isLoaded = true;
            if (!previous.browser.tabs.every(isStartPage)) {
                storage.writeValue(tabsEntry, getStoredTabs(state.browser));
            }
        } else if (isLoaded && state.browser !== previous.browser) {
            const tabs = getStoredTabs(state.browser);
            if (!dequal(tabs, getStoredTabs(previous.browser))) {
                storage.writeValue(tabsEntry, tabs, WRITE_DELAY_MS);
            }
        }
    }

    return { loadTabs, writeChanges };
}
