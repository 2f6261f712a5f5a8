import { useEffect, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { createToolbarCollapse } from '../state/browser/toolbarCollapse';
import { getActiveTab, hasLoadedPage } from '../utils/tabs';
import { useServices } from './useServices';
import { useBrowserState } from './useTabs';

/** The toolbar expands for a page load, another tab, another screen and a screen reader. */
export function useToolbarCollapse() {
    const { device, runtime, pages, pageMessages } = useServices();
    const [{ store, observePage, expandToolbar }] = useState(() => createToolbarCollapse(runtime, pages, pageMessages));
    const isScreenReaderEnabled = useSyncExternalStore(device.screenReader.subscribe, device.screenReader.isEnabled);
    const scrollableTabId = useBrowserState(browser => {
        const tab = getActiveTab(browser);
        return browser.isBrowserFocused && hasLoadedPage(tab) && tab.pendingUrl === null ? tab.id : null;
    });

    useEffect(
        () => (scrollableTabId && !isScreenReaderEnabled ? observePage() : undefined),
        [observePage, scrollableTabId, isScreenReaderEnabled],
    );

    return { isCollapsed: useStore(store), expandToolbar };
}
