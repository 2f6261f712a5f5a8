import { createElement, Fragment } from 'react';
import { Platform } from 'react-native';
import type { WebViewProps } from 'react-native-webview';
import { APP_VERSION } from '../../constants/labels';

// JavaScript cannot read the installed engine's version before a page loads, so this one is fixed.
const ANDROID_DESKTOP_USER_AGENT =
    'Mozilla/5.0 (X11; Linux x86_64) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/156.0.0.0 Safari/537.36';
const MACOS_USER_AGENT_PREFIX =
    'Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) AppleWebKit/605.1.15 (KHTML, like Gecko)';

const BASE_SETTINGS: WebViewProps = {
    // The library opens a URL outside this list in another app, without onShouldStartLoadWithRequest.
    originWhitelist: ['*'],
    // The library's spinner and error view would cover the document.
    renderLoading: () => createElement(Fragment),
    renderError: () => createElement(Fragment),
};

const IOS_BASE_SETTINGS: WebViewProps = {
    ...BASE_SETTINGS,
    // A link preview displays content outside the reach of the timer and the quota.
    allowsLinkPreview: false,
    // The library would restore the status bar style from mount time, undoing a theme change.
    autoManageStatusBarEnabled: false,
    dataDetectorTypes: ['none'],
    decelerationRate: 'normal',
};

const PAGE_SCRIPT_SETTINGS: WebViewProps = {
    injectedJavaScriptForMainFrameOnly: false,
    injectedJavaScriptBeforeContentLoadedForMainFrameOnly: false,
};

const ANDROID_SETTINGS: WebViewProps = {
    ...BASE_SETTINGS,
    ...PAGE_SCRIPT_SETTINGS,
    allowsFullscreenVideo: true,
    // Appended to the default user agent, from which PageWebViewManager.kt removes the `wv` token.
    applicationNameForUserAgent: `Awhile/${APP_VERSION}`,
    mixedContentMode: 'compatibility',
    thirdPartyCookiesEnabled: false,
};

const IOS_SETTINGS: WebViewProps = {
    ...IOS_BASE_SETTINGS,
    ...PAGE_SCRIPT_SETTINGS,
    allowsBackForwardNavigationGestures: true,
    allowsInlineMediaPlayback: true,
    // Picture-in-picture displays content outside the reach of the timer and the quota.
    allowsPictureInPictureMediaPlayback: false,
    pullToRefreshEnabled: true,
};

export const READER_SETTINGS: WebViewProps = {
    ...(Platform.OS === 'ios' ? IOS_BASE_SETTINGS : BASE_SETTINGS),
    javaScriptEnabled: false,
};

export function getAndroidSettings(isDesktopSite: boolean): WebViewProps {
    // The default user agent already has the Chrome and Mobile Safari tokens, with the engine's real version.
    return { ...ANDROID_SETTINGS, userAgent: isDesktopSite ? ANDROID_DESKTOP_USER_AGENT : undefined };
}

export function getIosSettings(isDesktopSite: boolean): WebViewProps {
    const versionToken = `Version/${Platform.Version}`;
    return {
        ...IOS_SETTINGS,
        // WKWebView's default user agent lacks the two tokens by which sites recognize Safari.
        applicationNameForUserAgent: `${versionToken} Safari/604.1`,
        userAgent: isDesktopSite ? `${MACOS_USER_AGENT_PREFIX} ${versionToken} Safari/605.1.15` : undefined,
    };
}
