import { SECOND_MS } from '../../constants/time';
import { tabsEntry, type StoredTab } from '../../storage/browserEntries';
import type { Storage } from '../../storage/createStorage';
import type { BrowserState } from '../../types/browser';
import { getDisplayUrl, isStartPage } from '../../utils/tabs';
import { restoreTab } from './openTab';
import type { Tabs } from './tabs';

const WRITE_DELAY_MS = 5 * SECOND_MS;

function getStoredTabs({ tabs, activeTabId }: BrowserState): StoredTab[] {
    return tabs.map(tab => {
        const { id, title, createdAt, lastActiveAt } = tab;
        // A tab whose first page never loaded, such as a link opened offline, keeps that address.
        return { id, url: tab.url || getDisplayUrl(tab), title, createdAt, lastActiveAt, isActive: id === activeTabId };
    });
}

/** Restores the stored tabs beside any that were opened while they could not be read, then saves each change. */
export function loadTabs(storage: Storage, { store }: Tabs): Promise<void> {
    function saveChangedTabs(state: BrowserState, previous: BrowserState) {
        const tabs = getStoredTabs(state);
        if (JSON.stringify(tabs) !== JSON.stringify(getStoredTabs(previous))) {
            storage.writeValue(tabsEntry, tabs, WRITE_DELAY_MS);
        }
    }

    return storage.loadWithRetry(async () => {
        const storedTabs = await storage.readValue(tabsEntry);
        const unsavedTabs = store.getState().tabs;
        const storedActiveTab = storedTabs.find(tab => tab.isActive) ?? storedTabs[0];
        if (!unsavedTabs.every(isStartPage)) {
            store.setState({ tabs: [...storedTabs.map(restoreTab), ...unsavedTabs] });
            storage.writeValue(tabsEntry, getStoredTabs(store.getState()));
        } else if (storedActiveTab) {
            store.setState({ tabs: storedTabs.map(restoreTab), activeTabId: storedActiveTab.id });
        }
        store.subscribe(saveChangedTabs);
    });
}
