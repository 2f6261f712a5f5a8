import type { IOSWebViewProps } from 'react-native-webview/lib/WebViewTypes';
import { convertIosError } from './pageErrors';
import { hasEngineScheme, isHttpUrl, isSameHostname, isSameOrigin } from './pageUrls';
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

/** Converts the callbacks of WKWebView into PageEvents. */
export function createIosCallbacks(context: CallbackContext) {
    const { state, shouldPreventAppLink, onEvent, loadUrl } = context;

    return {
        onShouldStartLoadWithRequest({ url, isTopFrame, navigationType }) {
            if (isTopFrame === false) {
                return hasEngineScheme(url);
            }
            if (!authorizeNavigation(context, url)) {
                return false;
            }
            // WebKit opens a cross-host link in the app that claims it as a universal link, but never a `source`.
            const isCrossHostLink =
                navigationType === 'click' && isHttpUrl(url) && !isSameHostname(url, state.engineUrl);
            if (isCrossHostLink && shouldPreventAppLink(url)) {
                loadUrl(url);
                return false;
            }
            return true;
        },

        // Emitted before the request is sent, and again for each redirect. There is no commit callback.
        onLoadStart({ nativeEvent }) {
            reportLoadStart(context, nativeEvent.url);
        },

        onLoadProgress({ nativeEvent }) {
            const { url, progress, loading: isLoading } = nativeEvent;
            // A page restored from the back-forward cache runs no script and may have no onLoad.
            if (progress === 1 && !isLoading && isHttpUrl(url) && url !== state.engineUrl) {
                reportCommit(context, nativeEvent);
            }
            reportProgress(context, progress);
        },

        // Also emitted for each History API call. While a navigation is pending, `url` is its uncommitted target.
        onLoad({ nativeEvent }) {
            const { url, loading: isLoading } = nativeEvent;
            if (!isLoading) {
                reportCommit(context, nativeEvent);
                onEvent({ type: 'loadEnd' });
            } else if (isSameOrigin(url, state.engineUrl) && !isPendingUrl(state, url)) {
                reportCommit(context, nativeEvent);
            }
        },

        // The payload's `url` is the previous page's, or empty on a first load.
        onError({ nativeEvent }) {
            reportError(context, state.pendingUrl ?? nativeEvent.url, convertIosError(nativeEvent));
        },

        onMessage({ nativeEvent }) {
            const event = parseMainFrameMessage(state, nativeEvent);
            if (!event) {
                return;
            }
            const isDocumentStart = event.type === 'message' && event.message.type === 'documentStart';
            if (isDocumentStart && isPendingUrl(state, nativeEvent.url)) {
                reportCommit(context, { ...nativeEvent, title: '' });
            }
            onEvent(event);
        },

        onOpenWindow({ nativeEvent }) {
            onEvent({ type: 'openWindow', url: nativeEvent.targetUrl });
        },

        // The library cancels the navigation and suppresses the resulting error.
        onFileDownload({ nativeEvent }) {
            onEvent({ type: 'download', url: nativeEvent.downloadUrl });
            onEvent({ type: 'loadEnd' });
        },

        onContentProcessDidTerminate() {
            onEvent({ type: 'crash' });
        },
    } satisfies IOSWebViewProps;
}
