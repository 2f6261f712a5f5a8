import type { Links } from '../../types/device';
import { createEmitter } from '../../utils/emitter';
import { getHost } from '../../utils/url';
import type { Runtime } from '../runtime';

/** Links from other apps. Each waits for `launchPromise`, so that it is checked against the stored quotas. */
export function createIncomingLinks(links: Links, { dispatch }: Runtime, launchPromise: Promise<unknown>) {
    const emitter = createEmitter<string>();

    async function openLink(url: string | null) {
        await launchPromise;
        if (url && getHost(url)) {
            dispatch({ type: 'urlOpenedInNewTab', url, hasOpener: false });
            emitter.emitValue(url);
        }
    }

    async function openInitialLink() {
        await openLink(await links.getInitialUrl().catch(() => null));
    }

    links.subscribe(openLink);

    return { subscribeToOpenedLinks: emitter.subscribe, openInitialLink };
}
