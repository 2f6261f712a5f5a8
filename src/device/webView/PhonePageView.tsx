import { useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import NativeDevice from '../../../specs/NativeDevice';
import type { PageEvent, PageViewProps } from '../../types/page';
import type { PageCommand } from '../../types/pageScript';
import { createAndroidCallbacks } from './androidCallbacks';
import { createIosCallbacks } from './iosCallbacks';
import { createCommandScript, createPageScript } from './pageScript';
import { isSameUrl } from './pageUrls';
import { createNavigationState, setPendingUrl } from './translation';
import { useAutoplayPermission } from './useAutoplayPermission';
import { useWebViewSource } from './useWebViewSource';
import { getAndroidSettings, getIosSettings } from './webViewSettings';

const IS_ANDROID = Platform.OS === 'android';
const getSettings = IS_ANDROID ? getAndroidSettings : getIosSettings;
const createCallbacks = IS_ANDROID ? createAndroidCallbacks : createIosCallbacks;

/** Replaces the library's spinner and error view, which would cover the page. */
function renderEmptyOverlay() {
    return <></>;
}

export function PhonePageView({
    ref,
    tabId,
    request,
    initialConfig,
    isDesktopSite,
    shouldAllowNavigation,
    onEvent,
}: PageViewProps) {
    const webViewRef = useRef<WebView>(null);
    const previousPropsRef = useRef({ requestId: request.id, isDesktopSite });
    const [state] = useState(() => createNavigationState(request.url));
    const { source, loadUrl } = useWebViewSource(request);
    const autoplay = useAutoplayPermission(state, initialConfig.isBackgroundPlayEnabled);
    const pageScript = createPageScript(initialConfig);

    function handleEvent(event: PageEvent) {
        autoplay.updatePermission(event);
        onEvent(event);
    }

    function reloadPage() {
        setPendingUrl(state, state.engineUrl ?? source.uri);
        webViewRef.current?.reload();
    }

    function stopLoading() {
        webViewRef.current?.stopLoading();
        // iOS emits no callback for a cancelled load.
        onEvent({ type: 'loadEnd' });
    }

    function sendCommand(command: PageCommand) {
        const script = createCommandScript(command);
        if (IS_ANDROID) {
            // injectJavaScript is a view command, which Android defers while the activity is paused.
            NativeDevice.evaluateScript(tabId, script);
        } else {
            webViewRef.current?.injectJavaScript(script);
        }
    }

    useImperativeHandle(ref, () => ({
        goBack: () => webViewRef.current?.goBack(),
        goForward: () => webViewRef.current?.goForward(),
        reloadPage,
        stopLoading,
        sendCommand,
    }));

    useLayoutEffect(() => {
        const previousProps = previousPropsRef.current;
        previousPropsRef.current = { requestId: request.id, isDesktopSite };
        if (request.id !== previousProps.requestId) {
            setPendingUrl(state, request.url);
            // Both engines ignore a `source` that equals their current URL.
            if (isSameUrl(request.url, state.engineUrl)) {
                reloadPage();
            }
        } else if (isDesktopSite !== previousProps.isDesktopSite) {
            reloadPage();
        }
    });

    return (
        <WebView
            ref={webViewRef}
            nativeID={tabId}
            source={source}
            injectedJavaScriptBeforeContentLoaded={pageScript}
            injectedJavaScript={pageScript}
            mediaPlaybackRequiresUserAction={!autoplay.isAllowed}
            renderLoading={renderEmptyOverlay}
            renderError={renderEmptyOverlay}
            {...getSettings(isDesktopSite)}
            {...createCallbacks({ state, shouldAllowNavigation, onEvent: handleEvent, loadUrl })}
        />
    );
}
