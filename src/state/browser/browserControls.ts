import { shouldCloseOnLeave } from '../../tracking/tabs/tabList';
import { canViewTraverse, isOnFirstPage } from '../../tracking/tabs/traversal';
import type { Network } from '../../types/device';
import type { PageCommand } from '../../types/pageScript';
import type { HistoryOffset } from '../../types/tabHistory';
import { getDisplayUrl, hasLoadedPage, isStartPage } from '../../utils/tabs';
import { resolveAddressInput } from '../../utils/url';
import type { Runtime } from '../runtime';
import type { PageHandles } from './pageHandles';
import type { TabControls } from './tabs';

interface Dependencies {
    network: Network;
    runtime: Runtime;
    tabs: TabControls;
    pages: PageHandles;
}

/** What the address bar, toolbar and menu do to the active tab. */
export function createBrowserControls({ network, runtime: { getState, dispatch }, tabs, pages }: Dependencies) {
    const sendCommand = (command: PageCommand) => pages.sendCommand(tabs.getActiveTab().id, command);

    function openUrl(url: string) {
        dispatch({ type: 'urlOpened', url });
    }

    function submitAddress(input: string) {
        const url = resolveAddressInput(input, getState().preferences.settings.searchEngine);
        if (url) {
            openUrl(url);
        }
    }

    function traverseHistory(offset: HistoryOffset) {
        const tab = tabs.getActiveTab();
        const handle = canViewTraverse(tab, offset, getState()) ? pages.getHandle(tab.id) : undefined;
        dispatch({ type: 'historyTraversed', offset });
        if (offset < 0) {
            handle?.goBack();
        } else {
            handle?.goForward();
        }
    }

    function openReader() {
        dispatch({ type: 'readerOpened' });
        pages.getHandle(tabs.getActiveTab().id)?.requestArticle();
    }

    function closeReader() {
        dispatch({ type: 'readerClosed' });
    }

    /** Returns false if system Back should leave the app: on the start page, and from another app's link. */
    function goBack(): boolean {
        const tab = tabs.getActiveTab();
        if (isStartPage(tab)) {
            return false;
        }
        if (tab.reader) {
            closeReader();
        } else if (tab.isPopupOpen) {
            pages.getHandle(tab.id)?.closePopup();
        } else if (tab.isFullscreen) {
            sendCommand({ type: 'exitFullscreen' });
            dispatch({ type: 'fullscreenExited' });
        } else if (isOnFirstPage(tab, getState())) {
            leaveFirstPage();
            return tab.opener !== 'app';
        } else {
            traverseHistory(-1);
        }
        return true;
    }

    function leaveFirstPage() {
        const tab = tabs.getActiveTab();
        if (shouldCloseOnLeave(getState().browser, tab)) {
            tabs.closeTab(tab.id);
        } else {
            dispatch({ type: 'startPageOpened' });
        }
    }

    function reloadPage() {
        const tab = tabs.getActiveTab();
        if (hasLoadedPage(tab)) {
            dispatch({ type: 'reloadStarted' });
            pages.getHandle(tab.id)?.reloadPage();
        } else {
            openUrl(getDisplayUrl(tab));
        }
    }

    function stopLoading() {
        const { id } = tabs.getActiveTab();
        dispatch({ type: 'loadStopped' });
        pages.getHandle(id)?.stopLoading();
    }

    network.subscribe(isOnline => {
        if (isOnline && tabs.getActiveTab().error?.kind === 'offline') {
            reloadPage();
        }
    });

    return {
        openUrl,
        submitAddress,
        goBack,
        goForward: () => traverseHistory(1),
        reloadPage,
        stopLoading,
        openReader,
        closeReader,
        setDesktopSite: (isDesktopSite: boolean) => dispatch({ type: 'desktopSiteChanged', isDesktopSite }),
        dismissPageKeyboard: () => sendCommand({ type: 'dismissKeyboard' }),
        findInPage: (query: string, matchIndex: number) => sendCommand({ type: 'find', query, matchIndex }),
    };
}
