import type { Links } from '../../types/device';
import { parseIncomingLink } from '../../utils/appLinks';
import { createEmitter } from '../../utils/emitter';
import type { TabControls } from './tabs';

/** Links from other apps. Each waits for `launchPromise`, so that it is checked against the stored quotas. */
export function createIncomingLinks(links: Links, tabs: TabControls, launchPromise: Promise<unknown>) {
    const emitter = createEmitter<string>();

    async function openLink(link: string | null) {
        await launchPromise;
        const url = link && parseIncomingLink(link);
        if (url) {
            tabs.openUrlInNewTab(url, 'app');
            emitter.emitValue(url);
        }
    }

    async function openInitialLink() {
        await openLink(await links.getInitialUrl().catch(() => null));
    }

    links.subscribe(openLink);

    return { subscribeToOpenedLinks: emitter.subscribe, openInitialLink };
}
