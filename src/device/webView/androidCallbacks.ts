import type { AndroidWebViewProps } from 'react-native-webview/lib/WebViewTypes';
import { convertAndroidError, isAndroidSslError } from './pageErrors';
import { isHttpUrl, isSameUrlIgnoringFragment } from './pageUrls';
import {
    authorizeNavigation,
    parseMainFrameMessage,
    reportCommit,
    reportError,
    reportLoadStart,
    reportProgress,
    type CallbackContext,
} from './navigationEvents';
import { isPendingUrl } from './navigationState';

/** Converts the callbacks of Android's WebView into PageEvents. */
export function createAndroidCallbacks(context: CallbackContext) {
    const { state, onEvent } = context;

    return {
        // Skipped for `source`, reload, history and POST. PageWebViewClient.kt decides for iframes.
        onShouldStartLoadWithRequest({ url }) {
            const isAllowed = authorizeNavigation(context, url);
            if (isAllowed && isHttpUrl(url)) {
                reportLoadStart(context, url);
            }
            return isAllowed;
        },

        onLoadProgress({ nativeEvent }) {
            reportProgress(context, nativeEvent.progress);
        },

        // Emitted on commit, also for same-document navigations and for the engine's error document.
        onLoadStart({ nativeEvent }) {
            const { url, loading: isLoading } = nativeEvent;
            const isErrorDocument = isSameUrlIgnoringFragment(url, state.pendingErrorDocumentUrl) && !isLoading;
            state.pendingErrorDocumentUrl = null;
            if (isErrorDocument) {
                return;
            }
            reportCommit(context, nativeEvent);
            if (!isLoading) {
                onEvent({ type: 'loadEnd' });
            }
        },

        // Also emitted for a navigation that never committed: when it is aborted, and before onError.
        onLoad({ nativeEvent }) {
            const { url, loading: isLoading } = nativeEvent;
            const isUncommitted = isPendingUrl(state, url);
            if (isUncommitted) {
                // Chromium can retain the URL of an aborted first load as its current URL.
                state.engineUrl ??= url;
            } else if (url === state.page?.url) {
                reportCommit(context, nativeEvent);
            }
            if (isUncommitted || !isLoading) {
                onEvent({ type: 'loadEnd' });
            }
        },

        onError({ nativeEvent }) {
            // An app scheme that is refused too late fails to load and replaces the page that linked to it.
            const failedUrl = isHttpUrl(nativeEvent.url) ? nativeEvent.url : (state.pendingUrl ?? state.page?.url);
            if (!isAndroidSslError(nativeEvent)) {
                state.page = null;
                state.engineUrl = nativeEvent.url;
                state.pendingErrorDocumentUrl = nativeEvent.url;
                state.isErrorDocumentCurrent = true;
            }
            reportError(context, failedUrl ?? nativeEvent.url, convertAndroidError(nativeEvent));
        },

        // The library classifies the certificate error of a tapped link as a subresource's.
        onLoadSubResourceError({ nativeEvent }) {
            if (isPendingUrl(state, nativeEvent.url)) {
                reportError(context, nativeEvent.url, convertAndroidError(nativeEvent));
            }
        },

        onMessage({ nativeEvent }) {
            const event = parseMainFrameMessage(state, nativeEvent);
            if (event) {
                onEvent(event);
            }
        },

        onOpenWindow({ nativeEvent }) {
            onEvent({ type: 'openWindow', url: nativeEvent.targetUrl });
        },

        onRenderProcessGone() {
            onEvent({ type: 'crash' });
        },
    } satisfies AndroidWebViewProps;
}
