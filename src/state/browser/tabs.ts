import { createStore } from 'zustand/vanilla';
import { MAX_MOUNTED_TAB_COUNT, MAX_TAB_COUNT } from '../../constants/limits';
import type { BrowserState, OpenTab } from '../../types/browser';
import type { Device } from '../../types/device';
import type { PageHandle } from '../../types/page';
import type { PageCommand } from '../../types/pageScript';
import { insertItem } from '../../utils/lists';
import { getActiveTab, isStartPage } from '../../utils/tabs';
import { getHost } from '../../utils/url';
import type { SnackbarService } from '../snackbar';
import { createBlankTab, getUnmountChanges } from './openTab';

export type Tabs = ReturnType<typeof createTabs>;

/** Most recently active first. */
function sortByRecency(tabs: OpenTab[]): OpenTab[] {
    return [...tabs]
        .sort((first, second) => Date.parse(first.lastActiveAt) - Date.parse(second.lastActiveAt))
        .reverse();
}

/** The list of tabs, and the handles of the page views that are mounted for them. */
export function createTabs({ clock, lifecycle }: Device, snackbar: SnackbarService) {
    const getTimestamp = () => new Date(clock.getTime()).toISOString();
    const pageHandles = new Map<string, PageHandle>();

    function createInitialTabs() {
        const tab = createBlankTab(getTimestamp());
        return { tabs: [tab], activeTabId: tab.id, playbackTabId: null };
    }

    const store = createStore<BrowserState>(() => ({
        ...createInitialTabs(),
        isBrowserFocused: false,
        lifecycleState: lifecycle.getState(),
    }));

    const getTabs = () => store.getState().tabs;
    const findTab = (tabId: string | null) => getTabs().find(tab => tab.id === tabId);

    function updateTab(tabId: string, changes: Partial<OpenTab>) {
        store.setState({ tabs: getTabs().map(tab => (tab.id === tabId ? { ...tab, ...changes } : tab)) });
    }

    function selectTab(tabId: string) {
        updateTab(tabId, { lastActiveAt: getTimestamp() });
        store.setState({ activeTabId: tabId });
    }

    /** Opens and selects a blank tab. Returns false at the maximum tab count. */
    function openTab(hasOpener = false): boolean {
        if (getTabs().length >= MAX_TAB_COUNT) {
            return false;
        }
        const tab = { ...createBlankTab(getTimestamp()), hasOpener };
        store.setState({ tabs: [...getTabs(), tab], activeTabId: tab.id });
        return true;
    }

    function reopenTab(tab: OpenTab, stateBeforeClosing: BrowserState) {
        const wasOnlyTab = stateBeforeClosing.tabs.length === 1;
        const otherTabs = wasOnlyTab ? getTabs().filter(otherTab => !isStartPage(otherTab)) : getTabs();
        if (otherTabs.length >= MAX_TAB_COUNT) {
            snackbar.showMessage(`You can have up to ${MAX_TAB_COUNT} tabs`);
            return;
        }
        store.setState(({ activeTabId }) => ({
            tabs: insertItem(otherTabs, stateBeforeClosing.tabs.indexOf(tab), { ...tab, ...getUnmountChanges(tab) }),
            activeTabId: stateBeforeClosing.activeTabId === tab.id ? tab.id : activeTabId,
        }));
    }

    function closeTab(tabId: string) {
        const state = store.getState();
        const closedTab = findTab(tabId);
        if (!closedTab) {
            return;
        }
        const tabs = state.tabs.filter(tab => tab !== closedTab);
        const nextActiveTab = tabs.find(tab => tab.id === state.activeTabId) ?? sortByRecency(tabs)[0];
        store.setState(nextActiveTab ? { tabs, activeTabId: nextActiveTab.id } : createInitialTabs());
        snackbar.showMessage('Tab closed', () => reopenTab(closedTab, state));
    }

    function unmountPages(tabs: OpenTab[]) {
        store.setState({
            tabs: getTabs().map(tab => (tabs.includes(tab) ? { ...tab, ...getUnmountChanges(tab) } : tab)),
        });
    }

    function unmountExcessPages() {
        const { activeTabId, playbackTabId } = store.getState();
        const mountedTabs = sortByRecency(getTabs().filter(tab => tab.request));
        const excessCount = mountedTabs.length - MAX_MOUNTED_TAB_COUNT;
        if (excessCount > 0) {
            unmountPages(
                mountedTabs.filter(({ id }) => id !== activeTabId && id !== playbackTabId).slice(-excessCount),
            );
        }
    }

    /** For when the Browser screen unmounts, which Android can do while the services keep running. */
    function unmountAllPages() {
        store.setState({ isBrowserFocused: false });
        unmountPages(getTabs());
    }

    function setPageHandle(tabId: string, handle: PageHandle | null) {
        if (handle) {
            pageHandles.set(tabId, handle);
        } else {
            pageHandles.delete(tabId);
        }
    }

    return {
        store,
        findTab,
        getActiveTab: () => getActiveTab(store.getState()),
        listAudibleHosts: () => getTabs().flatMap(tab => (tab.isAudible && getHost(tab.url)) || []),
        updateTab,
        selectTab,
        openTab,
        closeTab,
        closeAllTabs: () => store.setState(createInitialTabs()),
        unmountExcessPages,
        unmountAllPages,
        setBrowserFocused: (isBrowserFocused: boolean) => store.setState({ isBrowserFocused }),
        setPageHandle,
        getPageHandle: (tabId: string) => pageHandles.get(tabId),
        sendCommand: (tabId: string, command: PageCommand) => pageHandles.get(tabId)?.sendCommand(command),
    };
}
