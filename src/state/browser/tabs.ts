import { MAX_TAB_COUNT } from '../../constants/limits';
import { findTab, getActiveTab } from '../../utils/tabs';
import type { Runtime } from '../runtime';
import type { SnackbarService } from '../snackbar';

export type TabControls = ReturnType<typeof createTabControls>;

export function createTabControls({ getState, dispatch }: Runtime, snackbar: SnackbarService) {
    function closeTab(tabId: string) {
        const earlierState = getState().browser;
        const tab = findTab(earlierState, tabId);
        if (!tab) {
            return;
        }
        dispatch({ type: 'tabClosed', tabId });
        snackbar.showMessage('Tab closed', () => {
            if (getState().browser.tabs.length < MAX_TAB_COUNT) {
                dispatch({ type: 'tabReopened', tab, earlierState });
            } else {
                snackbar.showMessage(`You can have up to ${MAX_TAB_COUNT} tabs`);
            }
        });
    }

    return {
        getActiveTab: () => getActiveTab(getState().browser),
        openTab: () => dispatch({ type: 'tabOpened' }),
        selectTab: (tabId: string) => dispatch({ type: 'tabSelected', tabId }),
        closeTab,
        setBrowserFocused: (isBrowserFocused: boolean) => dispatch({ type: 'browserFocusChanged', isBrowserFocused }),
        /** Android can unmount the Browser screen while the services keep running. */
        unmountAllPages: () => dispatch({ type: 'browserUnmounted' }),
    };
}
