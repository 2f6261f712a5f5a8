import type { PageMessage } from '../types/pageScript';
import { JSON } from './globals';

export function postPageMessage(message: PageMessage): void {
    // The script also runs in about:blank and in the engine's error documents, which are not pages.
    if (location.protocol === 'http:' || location.protocol === 'https:') {
        window.ReactNativeWebView?.postMessage(JSON.stringify(message));
    }
}
