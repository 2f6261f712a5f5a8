import type { Network } from '../../types/device';
import type { PageCommand } from '../../types/pageScript';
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

    /** Returns false on the start page, where there is nothing to go back to. */
    function goBack(): boolean {
        const tab = tabs.getActiveTab();
        if (isStartPage(tab)) {
            return false;
        }
        if (tab.isFullscreen) {
            sendCommand({ type: 'exitFullscreen' });
            dispatch({ type: 'fullscreenExited' });
        } else if (tab.error && tab.isCommitted) {
            dispatch({ type: 'errorPageDismissed' });
        } else if (tab.canGoBack) {
            pages.getHandle(tab.id)?.goBack();
        } else if (tab.hasOpener) {
            tabs.closeTab(tab.id);
        } else {
            dispatch({ type: 'startPageOpened' });
        }
        return true;
    }

    function goForward() {
        const tab = tabs.getActiveTab();
        if (isStartPage(tab)) {
            openUrl(tab.previousUrls.at(-1) ?? '');
        } else {
            pages.getHandle(tab.id)?.goForward();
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
        goForward,
        reloadPage,
        stopLoading,
        setDesktopSite: (isDesktopSite: boolean) => dispatch({ type: 'desktopSiteChanged', isDesktopSite }),
        dismissPageKeyboard: () => sendCommand({ type: 'dismissKeyboard' }),
        findInPage: (query: string, matchIndex: number) => sendCommand({ type: 'find', query, matchIndex }),
    };
}
