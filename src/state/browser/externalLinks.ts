import { createStore } from 'zustand/vanilla';
import { shouldKeepInApp, shouldRefuseSiteApp } from '../../tracking/tabs/linkPolicy';
import type { Links } from '../../types/device';
import { classifyLink, type AppLink } from '../../utils/appLinks';
import { getActiveTab } from '../../utils/tabs';
import { getHost } from '../../utils/url';
import type { Runtime } from '../runtime';
import type { SnackbarService } from '../snackbar';

type ExternalLink = AppLink | { kind: 'download'; url: string };

/** `host` is that of the page that asked. */
export type PendingLink = ExternalLink & { tabId: string; host: string | null };

export type ExternalLinks = ReturnType<typeof createExternalLinks>;

/** Links that would leave the app. A page's link is not opened until the user confirms it. */
export function createExternalLinks(links: Links, { getState, dispatch }: Runtime, snackbar: SnackbarService) {
    const store = createStore<{ pendingLink: PendingLink | null }>(() => ({ pendingLink: null }));
    const getTab = () => getActiveTab(getState().browser);

    function requestConfirmation(link: ExternalLink) {
        const { id, url, pendingUrl, isPromptSuppressed } = getTab();
        // A page must not swap the link under an open dialog.
        if (!isPromptSuppressed && !store.getState().pendingLink) {
            store.setState({ pendingLink: { ...link, tabId: id, host: getHost(pendingUrl ?? url) } });
        }
    }

    /** Shows `refusalMessage` if there is no `url`, or if this navigation has had its fallback. */
    function loadFallback(url: string | null, refusalMessage: string) {
        if (url && url !== getTab().url && !getTab().hasLoadedFallback) {
            dispatch({ type: 'fallbackOpened', url });
        } else {
            snackbar.showMessage(refusalMessage);
        }
    }

    function isLimitBypass({ siteDomain, wrappedUrl }: AppLink): boolean {
        return (
            (siteDomain !== null && shouldRefuseSiteApp(`https://${siteDomain}/`, getState())) ||
            (wrappedUrl !== null && shouldKeepInApp(wrappedUrl, getState()))
        );
    }

    /** Handles a link of the active tab that its engine does not load. */
    function requestAppLink(url: string) {
        const link = classifyLink(url);
        if (link.kind !== 'app') {
            loadFallback(link.kind === 'web' ? link.url : link.fallbackUrl, 'Awhile can’t open that link');
        } else if (isLimitBypass(link)) {
            loadFallback(link.wrappedUrl ?? link.fallbackUrl, 'That site stays in Awhile, where its time is counted');
        } else {
            requestConfirmation(link);
        }
    }

    function dismissLink() {
        store.setState({ pendingLink: null });
    }

    function cancelLink({ tabId }: PendingLink) {
        dispatch({ type: 'promptCanceled', tabId });
        dismissLink();
    }

    function shareUrl(url: string): Promise<void> {
        return links.shareUrl(url).catch(() => snackbar.showMessage('Couldn’t open the share sheet'));
    }

    function openInOtherApp({ url, fallbackUrl }: AppLink, tabId: string): Promise<void> {
        return links.openExternalUrl(url).catch(() => {
            loadFallback(tabId === getTab().id ? fallbackUrl : null, 'No app on this phone can open that link');
        });
    }

    /** The dialog closes last, because on iOS it would dismiss the share sheet along with itself. */
    async function openLink(link: PendingLink) {
        await (link.kind === 'download' ? shareUrl(link.url) : openInOtherApp(link, link.tabId));
        dismissLink();
    }

    function canOpenInOtherBrowser(url: string): boolean {
        return getHost(url) !== null && !shouldKeepInApp(url, getState());
    }

    async function openInOtherBrowser(url: string) {
        if (canOpenInOtherBrowser(url)) {
            await links.openInOtherBrowser(url).catch(() => snackbar.showMessage('Couldn’t find another browser'));
        }
    }

    function copyUrl(url: string): Promise<void> {
        return links.copyUrl(url).then(
            () => snackbar.showMessage('Link copied'),
            () => snackbar.showMessage('Couldn’t copy the link'),
        );
    }

    return {
        store,
        requestAppLink,
        requestDownload: (url: string) => requestConfirmation({ kind: 'download', url }),
        dismissLink,
        cancelLink,
        openLink,
        shareUrl,
        canOpenInOtherBrowser,
        openInOtherBrowser,
        copyUrl,
    };
}
