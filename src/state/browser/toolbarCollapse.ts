import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '../../types/device';
import type { PageMessage, ScrollDirection } from '../../types/pageScript';
import type { Emitter } from '../../utils/emitter';
import type { Runtime } from '../runtime';
import type { PageHandles } from './pageHandles';

/** A page that is scrolling sends a message every 500 ms. */
const SCROLL_IDLE_TIMEOUT_MS = 700;

/** Derives from the page's messages whether the toolbar is collapsed, which `store` holds. */
export function createToolbarCollapse(
    runtime: Runtime,
    pages: PageHandles,
    pageMessages: Pick<Emitter<PageMessage>, 'subscribe'>,
) {
    const store = createStore(() => false);
    /** 'ignored' is momentum that continues after the toolbar was expanded, and must not collapse it again. */
    let scrollState: 'idle' | 'scrolling' | 'ignored' = 'idle';
    let isLastInputScroll = false;
    let idleTimeout: ReturnType<typeof setTimeout> | undefined;

    function expandToolbar() {
        scrollState = scrollState === 'idle' ? 'idle' : 'ignored';
        store.setState(false);
    }

    function resetToolbar() {
        scrollState = 'idle';
        isLastInputScroll = false;
        clearTimeout(idleTimeout);
        store.setState(false);
    }

    function handleScroll(direction: ScrollDirection) {
        const { browser, restriction } = runtime.getState();
        if (!isLastInputScroll) {
            isLastInputScroll = true;
            pages.sendCommand(browser.activeTabId, { type: 'reportNextTap' });
        }
        clearTimeout(idleTimeout);
        idleTimeout = setTimeout(() => (scrollState = 'idle'), SCROLL_IDLE_TIMEOUT_MS);
        const isIgnored = scrollState === 'ignored' && direction === 'down';
        // The page keeps its size under a scroll stop.
        if (!isIgnored && !restriction) {
            scrollState = 'scrolling';
            store.setState(direction === 'down');
        }
    }

    function handleMessage(message: PageMessage) {
        switch (message.type) {
            case 'scroll':
                handleScroll(message.direction);
                break;
            case 'tap':
                isLastInputScroll = false;
                break;
            case 'documentStart':
                resetToolbar();
                break;
            case 'historyChange':
                // Feeds and pagers change their URL as they scroll, which is no navigation to the user.
                if (message.kind === 'traverse' || (message.kind === 'push' && !isLastInputScroll)) {
                    expandToolbar();
                }
                break;
            default:
                break;
        }
    }

    /** Unsubscribing expands the toolbar. */
    function observePage(isInitiallyCollapsed: boolean): Unsubscribe {
        store.setState(isInitiallyCollapsed);
        const unsubscribe = pageMessages.subscribe(handleMessage);
        return () => {
            unsubscribe();
            resetToolbar();
        };
    }

    return { store, observePage, expandToolbar };
}
