import { MAX_TAB_COUNT } from '../../constants/limits';
import type { OpenTab } from '../../types/browser';
import { findTab, getActiveTab } from '../../utils/tabs';
import { getHost } from '../../utils/url';
import type { Runtime } from '../runtime';
import type { SnackbarService } from '../snackbar';

const TAB_LIMIT_MESSAGE = `You can have up to ${MAX_TAB_COUNT} tabs`;

export type TabControls = ReturnType<typeof createTabControls>;

export function createTabControls({ getState, dispatch }: Runtime, snackbar: SnackbarService) {
    const canOpenTab = () => getState().browser.tabs.length < MAX_TAB_COUNT;

    /** With `MAX_TAB_COUNT` tabs, `url` opens in the active one. */
    function openUrlInNewTab(url: string, opener: OpenTab['opener'] = 'tab') {
        if (!getHost(url)) {
            return;
        }
        if (!canOpenTab()) {
            snackbar.showMessage(`You have ${MAX_TAB_COUNT} tabs, so the link opened in this one`);
        }
        dispatch({ type: 'urlOpenedInNewTab', url, opener });
    }

    function openUrlInBackgroundTab(url: string) {
        if (getHost(url)) {
            snackbar.showMessage(canOpenTab() ? 'Opened in a background tab' : TAB_LIMIT_MESSAGE);
            dispatch({ type: 'urlOpenedInBackgroundTab', url });
        }
    }

    function closeTab(tabId: string) {
        const earlierState = getState().browser;
        const tab = findTab(earlierState, tabId);
        if (!tab) {
            return;
        }
        dispatch({ type: 'tabClosed', tabId });
        snackbar.showMessage('Tab closed', () => {
            if (canOpenTab()) {
                dispatch({ type: 'tabReopened', tab, earlierState });
            } else {
                snackbar.showMessage(TAB_LIMIT_MESSAGE);
            }
        });
    }

    return {
        getActiveTab: () => getActiveTab(getState().browser),
        openTab: () => dispatch({ type: 'tabOpened' }),
        selectTab: (tabId: string) => dispatch({ type: 'tabSelected', tabId }),
        openUrlInNewTab,
        openUrlInBackgroundTab,
        closeTab,
        setBrowserFocused: (isBrowserFocused: boolean) => dispatch({ type: 'browserFocusChanged', isBrowserFocused }),
        /** Android can unmount the Browser screen while the services keep running. */
        unmountAllPages: () => dispatch({ type: 'browserUnmounted' }),
    };
}
