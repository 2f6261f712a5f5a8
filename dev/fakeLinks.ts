import type { Links } from '../src/types/device';
import { createEmitter } from '../src/utils/emitter';

export type LinkCall =
    | { type: 'openExternalUrl' | 'openInOtherBrowser' | 'copyUrl' | 'shareUrl'; url: string }
    | { type: 'openAppSettings' | 'openDefaultBrowserSettings' };

export interface FakeLinks extends Links {
    /** The outgoing calls that succeeded, oldest first. */
    calls: LinkCall[];
    /** Delivers `url` as a link from another app. */
    emitUrl(url: string): void;
    /** Makes outgoing calls reject, as when no app handles a URL. */
    setCallsFailing(isFailing: boolean): void;
}

export function createFakeLinks(initialUrl: string | null = null, onCall?: (call: LinkCall) => void): FakeLinks {
    const emitter = createEmitter<string>();
    const calls: LinkCall[] = [];
    let areCallsFailing = false;

    async function recordCall(call: LinkCall) {
        if (areCallsFailing) {
            throw new Error(`Simulated failure of ${call.type}`);
        }
        calls.push(call);
        onCall?.(call);
    }

    return {
        calls,
        emitUrl: emitter.emitValue,
        setCallsFailing(isFailing) {
            areCallsFailing = isFailing;
        },
        getInitialUrl: async () => initialUrl,
        subscribe: emitter.subscribe,
        openExternalUrl: url => recordCall({ type: 'openExternalUrl', url }),
        openInOtherBrowser: url => recordCall({ type: 'openInOtherBrowser', url }),
        copyUrl: url => recordCall({ type: 'copyUrl', url }),
        shareUrl: url => recordCall({ type: 'shareUrl', url }),
        openAppSettings: () => recordCall({ type: 'openAppSettings' }),
        openDefaultBrowserSettings: () => recordCall({ type: 'openDefaultBrowserSettings' }),
    };
}
