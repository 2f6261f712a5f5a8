import { useLayoutEffect, useReducer, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type {
    ShouldStartLoadRequest,
    WebViewNavigationEvent,
    WebViewSourceHtml,
} from 'react-native-webview/lib/WebViewTypes';
import type { ReaderViewProps } from '../../types/reader';
import { getScheme } from '../../utils/url';
import { isFragmentLink, isSameUrlIgnoringFragment } from './pageUrls';
import { READER_SETTINGS } from './webViewSettings';

const IS_IOS = Platform.OS === 'ios';
const SCROLL_TARGET_ID = 'awhile-scroll-target';
/** Android reports an HTML source under its base URL or under one of these. */
const HTML_SOURCE_SCHEMES = ['about', 'data'];

/** Without JavaScript, only a fragment can scroll a document to `scrollFraction` of its height. */
function createSource(html: string, url: string, scrollFraction: number): WebViewSourceHtml {
    const target = `<div id="${SCROLL_TARGET_ID}" style="position: absolute; top: ${scrollFraction * 100}%"></div>`;
    return scrollFraction > 0
        ? { html: `${html}<style>html { position: relative; }</style>${target}`, baseUrl: `${url}#${SCROLL_TARGET_ID}` }
        : { html, baseUrl: url };
}

export function PhoneReaderView({ html, url, onOpenLink }: ReaderViewProps) {
    const scrollFractionRef = useRef(0);
    const [source, setSource] = useState<WebViewSourceHtml | null>(null);
    const [viewKey, remountView] = useReducer(key => key + 1, 0);

    useLayoutEffect(() => {
        setSource(createSource(html, url, scrollFractionRef.current));
        // WebKit can take a base URL with a fragment for a navigation within the current document.
        if (IS_IOS) {
            remountView();
        }
    }, [html, url]);

    function shouldStartLoad(request: ShouldStartLoadRequest): boolean {
        // Only iOS asks about `source`. The document can start no navigation but a tapped link.
        const isAllowed = (IS_IOS && request.navigationType === 'other') || isFragmentLink(request.url, url);
        if (!isAllowed) {
            onOpenLink(request.url);
        }
        return isAllowed;
    }

    /** Android follows a link whose refusal takes over 250 ms. */
    function discardForeignDocument({ nativeEvent: { url: committedUrl } }: WebViewNavigationEvent) {
        if (!HTML_SOURCE_SCHEMES.includes(getScheme(committedUrl)) && !isSameUrlIgnoringFragment(committedUrl, url)) {
            remountView();
        }
    }

    return (
        source && (
            <WebView
                key={viewKey}
                source={source}
                style={styles.view}
                onShouldStartLoadWithRequest={shouldStartLoad}
                onLoadStart={IS_IOS ? undefined : discardForeignDocument}
                onOpenWindow={({ nativeEvent }) => onOpenLink(nativeEvent.targetUrl)}
                onScroll={({ nativeEvent: { contentOffset, contentSize } }) => {
                    scrollFractionRef.current = contentOffset.y / Math.max(1, contentSize.height);
                }}
                onRenderProcessGone={remountView}
                onContentProcessDidTerminate={remountView}
                {...READER_SETTINGS}
            />
        )
    );
}

const styles = StyleSheet.create({
    view: { backgroundColor: 'transparent' },
});
