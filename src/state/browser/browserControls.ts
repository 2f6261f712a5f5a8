import type { Network } from '../../types/device';
import type { PageCommand } from '../../types/pageScript';
import { getDisplayUrl, hasLoadedPage, isStartPage } from '../../utils/tabs';
import { resolveAddressInput } from '../../utils/url';
import type { Preferences } from '../preferences';
import { NO_ATTEMPT, type PageLoader } from './pageLoader';
import type { Tabs } from './tabs';

interface Dependencies {
    network: Network;
    preferences: Preferences;
    tabs: Tabs;
    pageLoader: PageLoader;
}

/** What the address bar, toolbar and menu do to the active tab. */
export function createBrowserControls({ network, preferences, tabs, pageLoader }: Dependencies) {
    const sendCommand = (command: PageCommand) => tabs.sendCommand(tabs.getActiveTab().id, command);

    function openUrl(url: string) {
        pageLoader.loadUrl(tabs.getActiveTab().id, url);
    }

    function submitAddress(input: string) {
        const url = resolveAddressInput(input, preferences.settings.getValue().searchEngine);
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
            tabs.updateTab(tab.id, { isFullscreen: false });
        } else if (tab.error && tab.isCommitted) {
            tabs.updateTab(tab.id, NO_ATTEMPT);
        } else if (tab.canGoBack) {
            tabs.getPageHandle(tab.id)?.goBack();
        } else if (tab.hasOpener) {
            tabs.closeTab(tab.id);
        } else {
            pageLoader.replacePage(tab, '');
        }
        return true;
    }

    function goForward() {
        const tab = tabs.getActiveTab();
        if (isStartPage(tab)) {
            openUrl(tab.previousUrls.at(-1) ?? '');
        } else {
            tabs.getPageHandle(tab.id)?.goForward();
        }
    }

    function reloadPage() {
        const tab = tabs.getActiveTab();
        if (hasLoadedPage(tab)) {
            tabs.updateTab(tab.id, { isLoading: true, progress: 0 });
            tabs.getPageHandle(tab.id)?.reloadPage();
        } else {
            openUrl(getDisplayUrl(tab));
        }
    }

    function stopLoading() {
        const { id } = tabs.getActiveTab();
        tabs.updateTab(id, { isLoading: false, pendingUrl: null });
        tabs.getPageHandle(id)?.stopLoading();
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
        setDesktopSite: (isDesktopSite: boolean) => tabs.updateTab(tabs.getActiveTab().id, { isDesktopSite }),
        dismissPageKeyboard: () => sendCommand({ type: 'dismissKeyboard' }),
        findInPage: (query: string, matchIndex: number) => sendCommand({ type: 'find', query, matchIndex }),
    };
}
