import { useEffect, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { createToolbarCollapse } from '../state/browser/toolbarCollapse';
import { getActiveTab, hasStablePage } from '../utils/tabs';
import { useServices } from './useServices';
import { useActiveTab, useBrowserState } from './useTabs';

/** The toolbar expands for a page load, another tab, another screen and a screen reader. Reader view collapses it. */
export function useToolbarCollapse() {
    const { device, runtime, pages, pageMessages } = useServices();
    const [{ store, observePage, expandToolbar }] = useState(() => createToolbarCollapse(runtime, pages, pageMessages));
    const isScreenReaderEnabled = useSyncExternalStore(device.screenReader.subscribe, device.screenReader.isEnabled);
    const scrollableTabId = useBrowserState(browser => {
        const tab = getActiveTab(browser);
        return browser.isBrowserFocused && hasStablePage(tab) ? tab.id : null;
    });
    const isReaderOpen = useActiveTab(tab => tab.reader !== null);

    useEffect(
        () => (scrollableTabId && !isScreenReaderEnabled ? observePage(isReaderOpen) : undefined),
        [observePage, scrollableTabId, isScreenReaderEnabled, isReaderOpen],
    );

    return { isCollapsed: useStore(store), expandToolbar };
}
