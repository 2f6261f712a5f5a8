import { dequal } from 'dequal';
import { MAX_ADDRESS_LENGTH } from '../../constants/limits';
import { MINUTE_MS, SECOND_MS } from '../../constants/time';
import { tabsEntry } from '../../storage/browserEntries';
import type { Storage } from '../../storage/createStorage';
import type { StateChange } from '../../tracking/runtimeState';
import type { BrowserState, OpenTab, StoredTab } from '../../types/browser';
import { getDisplayUrl, isStartPage } from '../../utils/tabs';
import { parseHttpUrl } from '../../utils/url';
import type { Dispatch } from '../runtime';

const WRITE_DELAY_MS = 5 * SECOND_MS;
// A page can change its title every second.
const TITLE_WRITE_DELAY_MS = 10 * MINUTE_MS;

/** A tab whose first page never loaded keeps that address. Of a URL over `MAX_ADDRESS_LENGTH` only the origin is kept. */
function getStoredUrl(tab: OpenTab): string {
    const url = tab.url || getDisplayUrl(tab);
    return url.length > MAX_ADDRESS_LENGTH ? `${parseHttpUrl(url)?.origin}/` : url;
}

function removeTitles(tabs: StoredTab[]): StoredTab[] {
    return tabs.map(tab => ({ ...tab, title: '' }));
}

function getStoredTabs({ tabs, activeTabId }: BrowserState): StoredTab[] {
    return tabs.map(tab => {
        const { id, title, createdAt, lastActiveAt } = tab;
        return { id, url: getStoredUrl(tab), title, createdAt, lastActiveAt, isActive: id === activeTabId };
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
            const previousTabs = getStoredTabs(previous.browser);
            if (!dequal(tabs, previousTabs)) {
                const isTitleChange = dequal(removeTitles(tabs), removeTitles(previousTabs));
                storage.writeValue(tabsEntry, tabs, isTitleChange ? TITLE_WRITE_DELAY_MS : WRITE_DELAY_MS);
            }
        }
    }

    return { loadTabs, writeChanges };
}
