import type { WebViewNativeEvent } from 'react-native-webview/lib/WebViewTypes';
import { createDocumentAttribution, type AttributeDocument } from './documentAttribution';
import { createMessageParser, type MessageParser } from './messageParser';
import { isSameUrlIgnoringFragment } from './pageUrls';

export type Page = Pick<WebViewNativeEvent, 'url' | 'title' | 'canGoBack' | 'canGoForward'>;

/** What one web view's callbacks leave out of their payloads, retained from earlier callbacks. */
export interface NavigationState {
    /** The last commit reported. Null before the first one and while the engine's error document is current. */
    page: Page | null;
    /** The engine's own current URL, which can also be a failed URL or have any scheme. */
    engineUrl: string | null;
    /** The target of the latest main-frame navigation, until it commits or fails. */
    pendingUrl: string | null;
    /** True from an error until the next commit. */
    hasError: boolean;
    isErrorDocumentCurrent: boolean;
    /** Android only: the failed URL, from onError until the engine commits its error document. */
    pendingErrorDocumentUrl: string | null;
    attributeDocument: AttributeDocument;
    messageParser: MessageParser;
}

export function createNavigationState(initialUrl: string): NavigationState {
    return {
        page: null,
        engineUrl: null,
        pendingUrl: initialUrl,
        hasError: false,
        isErrorDocumentCurrent: false,
        pendingErrorDocumentUrl: null,
        attributeDocument: createDocumentAttribution(),
        messageParser: createMessageParser(),
    };
}

export function setPendingUrl(state: NavigationState, url: string): void {
    state.pendingUrl = url;
}

export function isPendingUrl(state: NavigationState, url: string): boolean {
    return isSameUrlIgnoringFragment(url, state.pendingUrl);
}
