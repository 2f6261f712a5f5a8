import { dequal } from 'dequal';
import { MAX_ADDRESS_LENGTH } from '../../constants/limits';
import { MINUTE_MS, SECOND_MS } from '../../constants/time';
import { MAX_HISTORY_URL_LENGTH, tabHistoriesEntry, tabsEntry } from '../../storage/browserEntries';
import type { Storage } from '../../storage/createStorage';
import type { StateChange } from '../../tracking/runtimeState';
import type { BrowserState, OpenTab, StoredTab } from '../../types/browser';
import type { HistoryEntry, StoredTabHistory } from '../../types/tabHistory';
import { getDisplayUrl, isStartPage } from '../../utils/tabs';
import { BLANK_URL, parseHttpUrl } from '../../utils/url';
import type { Dispatch } from '../runtime';

const WRITE_DELAY_MS = 5 * SECOND_MS;
// A page can change its title every second.
const TITLE_WRITE_DELAY_MS = 10 * MINUTE_MS;

/** A tab whose first page never loaded keeps that address. Of a URL over `MAX_ADDRESS_LENGTH` only the origin is kept. */
function getStoredUrl(tab: OpenTab): string {
    const url = tab.url || getDisplayUrl(tab);
    if (url === BLANK_URL) {
        return '';
    }
    return url.length > MAX_ADDRESS_LENGTH ? `${parseHttpUrl(url)?.origin}/` : url;
}

/** Whether the stored forms of the two tabs are equal, apart from their titles. */
function isSameStoredTab(tab: OpenTab, previousTab: OpenTab | undefined): boolean {
    return (
        tab === previousTab ||
        (tab.id === previousTab?.id &&
            tab.lastActiveAt === previousTab.lastActiveAt &&
            getStoredUrl(tab) === getStoredUrl(previousTab))
    );
}

/** Null if nothing that is stored has changed. */
function getWriteDelayMs({ tabs, activeTabId }: BrowserState, previous: BrowserState): number | null {
    const areTabsUnchanged =
        activeTabId === previous.activeTabId &&
        tabs.length === previous.tabs.length &&
        tabs.every((tab, index) => isSameStoredTab(tab, previous.tabs[index]));
    if (!areTabsUnchanged) {
        return WRITE_DELAY_MS;
    }
    return tabs.every((tab, index) => tab.title === previous.tabs[index]?.title) ? null : TITLE_WRITE_DELAY_MS;
}

function getStoredTabs({ tabs, activeTabId }: BrowserState): StoredTab[] {
    return tabs.map(tab => {
        const { id, title, createdAt, lastActiveAt } = tab;
        return { id, url: getStoredUrl(tab), title, createdAt, lastActiveAt, isActive: id === activeTabId };
    });
}

function getStoredHistory({ id, history: { entries, index } }: OpenTab): StoredTabHistory {
    const isStorable = ({ url }: HistoryEntry) => url !== BLANK_URL && url.length <= MAX_HISTORY_URL_LENGTH;
    return {
        tabId: id,
        urls: entries.filter(isStorable).map(({ url }) => url),
        index: entries.slice(0, index + 1).filter(isStorable).length - 1,
    };
}

export function createTabPersistence(storage: Storage) {
    let isLoaded = false;
    let storedHistories: StoredTabHistory[] = [];

    function loadTabs(dispatch: Dispatch): Promise<void> {
        return storage.loadWithRetry(async () => {
            const [storedTabs, histories] = await storage.readValues([tabsEntry, tabHistoriesEntry]);
            storedHistories = histories;
            dispatch({ type: 'tabsLoaded', storedTabs, histories });
        });
    }

    function writeHistories({ tabs }: BrowserState) {
        const histories = tabs.map(getStoredHistory).filter(({ urls }) => urls.length > 0);
        if (!dequal(histories, storedHistories)) {
            storedHistories = histories;
            storage.writeValue(tabHistoriesEntry, histories);
        }
    }

    function writeChanges({ event, previous, state }: StateChange) {
        if (isLoaded && event.type === 'lifecycleChanged' && event.lifecycleState === 'background') {
            writeHistories(state.browser);
        }
        if (event.type === 'tabsLoaded') {
            isLoaded = true;
            if (!previous.browser.tabs.every(isStartPage)) {
                storage.writeValue(tabsEntry, getStoredTabs(state.browser));
            }
        } else if (isLoaded && state.browser !== previous.browser) {
            const delayMs = getWriteDelayMs(state.browser, previous.browser);
            if (delayMs !== null) {
                storage.writeValue(tabsEntry, getStoredTabs(state.browser), delayMs);
            }
        }
    }

    return { loadTabs, writeChanges };
}
