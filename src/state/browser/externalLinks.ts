import { createStore } from 'zustand/vanilla';
import type { Links } from '../../types/device';
import { getScheme } from '../../utils/url';
import type { SnackbarService } from '../snackbar';

type ExternalLinkKind = 'tel' | 'mailto' | 'sms' | 'download';

interface ExternalLink {
    kind: ExternalLinkKind;
    url: string;
}

const CONFIRMABLE_SCHEMES = ['tel', 'mailto', 'sms'] as const;

export type ExternalLinks = ReturnType<typeof createExternalLinks>;

/** Links that would leave the app. None is opened until the user confirms it. */
export function createExternalLinks(links: Links, snackbar: SnackbarService) {
    const store = createStore<{ pendingLink: ExternalLink | null }>(() => ({ pendingLink: null }));

    function requestConfirmation(link: ExternalLink) {
        // A page must not swap the link under an open dialog.
        store.setState(({ pendingLink }) => ({ pendingLink: pendingLink ?? link }));
    }

    function requestAppLink(url: string) {
        const kind = CONFIRMABLE_SCHEMES.find(scheme => scheme === getScheme(url));
        if (kind) {
            requestConfirmation({ kind, url });
        } else {
            snackbar.showMessage('Awhile doesn’t open links to other apps');
        }
    }

    function dismissLink() {
        store.setState({ pendingLink: null });
    }

    function shareUrl(url: string): Promise<void> {
        return links.shareUrl(url).catch(() => snackbar.showMessage('Couldn’t open the share sheet'));
    }

    function openInOtherApp(url: string): Promise<void> {
        return links.openExternalUrl(url).catch(() => snackbar.showMessage('No app on this phone can open that link'));
    }

    /** The dialog closes last, because on iOS it would dismiss the share sheet along with itself. */
    async function openLink({ kind, url }: ExternalLink) {
        await (kind === 'download' ? shareUrl(url) : openInOtherApp(url));
        dismissLink();
    }

    return {
        store,
        requestAppLink,
        requestDownload: (url: string) => requestConfirmation({ kind: 'download', url }),
        dismissLink,
        openLink,
        shareUrl,
    };
}
