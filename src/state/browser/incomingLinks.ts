import { createStore } from 'zustand/vanilla';
import type { Links } from '../../types/device';
import { getHost } from '../../utils/url';
import type { PageLoader } from './pageLoader';

/** Links from other apps. Each waits for `launchPromise`, so that it is checked against the stored quotas. */
export function createIncomingLinks(links: Links, pageLoader: PageLoader, launchPromise: Promise<unknown>) {
    const store = createStore(() => ({ openedLinkCount: 0 }));

    async function openLink(url: string | null) {
        await launchPromise;
        if (url && getHost(url)) {
            pageLoader.loadUrlInNewTab(url, false);
            store.setState(({ openedLinkCount }) => ({ openedLinkCount: openedLinkCount + 1 }));
        }
    }

    async function openInitialLink() {
        await openLink(await links.getInitialUrl().catch(() => null));
    }

    links.subscribe(openLink);

    return { store, openInitialLink };
}
