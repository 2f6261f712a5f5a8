import type { WebViewMessage } from 'react-native-webview/lib/WebViewTypes';
import { MAX_TITLE_LENGTH } from '../../constants/limits';
import type { PageError, PageViewProps } from '../../types/page';
import { BLANK_URL } from '../../utils/url';
import type { PostedEvent } from './messageParser';
import { isPendingUrl, setPendingUrl, type NavigationState, type Page } from './navigationState';
import { isHttpUrl, isPlaceholderTitle, isSameOrigin } from './pageUrls';

/** What a platform's web view callbacks need to emit PageEvents. */
export interface CallbackContext extends Pick<
    PageViewProps,
    'shouldAllowNavigation' | 'shouldPreventAppLink' | 'onEvent'
> {
    state: NavigationState;
    /** Loads `url` through the `source` prop. */
    loadUrl(url: string): void;
}

/** Returns the app's decision about a main-frame navigation. */
export function authorizeNavigation({ shouldAllowNavigation, onEvent }: CallbackContext, url: string): boolean {
    let isAllowed = false;
    try {
        isAllowed = shouldAllowNavigation(url);
    } catch (error) {
        // An exception would leave WKWebView waiting for the decision indefinitely.
        console.error('shouldAllowNavigation threw; the navigation is refused.', error);
    }
    if (!isAllowed) {
        onEvent({ type: 'loadEnd' });
    }
    return isAllowed;
}

export function reportLoadStart({ state, onEvent }: CallbackContext, url: string): void {
    setPendingUrl(state, url);
    if (isHttpUrl(url)) {
        onEvent({ type: 'loadStart', url });
    }
}

export function reportProgress({ onEvent }: CallbackContext, progress: number): void {
    onEvent({ type: 'progress', progress });
    // A load that is cancelled or fails after its commit has no other closing callback.
    if (progress === 1) {
        onEvent({ type: 'loadEnd' });
    }
}

function shouldReportCommit(state: NavigationState, page: Page): boolean {
    const previousPage = state.page;
    if (page.url !== previousPage?.url || isPendingUrl(state, page.url)) {
        return true;
    }
    // The previous document keeps running after a failed navigation, and its commit would dismiss the error.
    if (state.hasError) {
        return false;
    }
    return (
        page.title !== previousPage.title ||
        page.canGoBack !== previousPage.canGoBack ||
        page.canGoForward !== previousPage.canGoForward
    );
}

export function reportCommit({ state, onEvent }: CallbackContext, nativePage: Page): void {
    state.engineUrl = nativePage.url;
    const url = state.attributeDocument(nativePage.url);
    // A view's initial empty document is no page.
    if (url === BLANK_URL && !state.page && !nativePage.canGoBack) {
        return;
    }
    // Android's title can be null, contrary to the library's types.
    const hasTitle = nativePage.title && !isPlaceholderTitle(nativePage.title, nativePage.url);
    const title = hasTitle ? nativePage.title.slice(0, MAX_TITLE_LENGTH) : '';
    const page = { url, title, canGoBack: nativePage.canGoBack, canGoForward: nativePage.canGoForward };
    if (!shouldReportCommit(state, page)) {
        return;
    }
    // Any other commit can be a History API call, which leaves the pending navigation running.
    if (isPendingUrl(state, url) || !isSameOrigin(url, state.page?.url ?? null)) {
        state.pendingUrl = null;
    }
    state.page = page;
    state.hasError = false;
    state.isErrorDocumentCurrent = false;
    onEvent({ type: 'commit', ...page });
}

export function reportError({ state, onEvent }: CallbackContext, url: string, error: PageError): void {
    state.pendingUrl = null;
    if (!isHttpUrl(url)) {
        onEvent({ type: 'loadEnd' });
        return;
    }
    state.hasError = true;
    onEvent({ type: 'error', url, error, isPageReplaced: state.isErrorDocumentCurrent });
}

/** Returns null for invalid `data`, and for a sender `url` whose origin can only be an iframe's. */
export function parseMainFrameMessage(state: NavigationState, { url, data }: WebViewMessage): PostedEvent | null {
    const isMainFrameOrigin = isSameOrigin(url, state.page?.url ?? null) || isSameOrigin(url, state.pendingUrl);
    return isMainFrameOrigin ? state.messageParser.parseData(data) : null;
}
