import { useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import NativeDevice from '../../../specs/NativeDevice';
import type { PageEvent, PageViewProps } from '../../types/page';
import { createAndroidCallbacks } from './androidCallbacks';
import { createIosCallbacks } from './iosCallbacks';
import { createLongPressGuard } from './longPressGuard';
import { createNavigationState, setPendingUrl } from './navigationState';
import { createArticleScript, createCommandScript, createPageScript } from './pageScript';
import { isSameUrl } from './pageUrls';
import { PopupHeader } from './PopupHeader';
import { useAutoplayPermission } from './useAutoplayPermission';
import { useNativeConfig } from './useNativeConfig';
import { usePopup } from './usePopup';
import { useWebViewSource } from './useWebViewSource';
import { getAndroidSettings, getIosSettings } from './webViewSettings';

const IS_ANDROID = Platform.OS === 'android';
const getSettings = IS_ANDROID ? getAndroidSettings : getIosSettings;
const createCallbacks = IS_ANDROID ? createAndroidCallbacks : createIosCallbacks;

export function PhonePageView({ ref, ...props }: PageViewProps) {
    const { tabId, request, initialConfig, isDesktopSite, shouldAllowNavigation, shouldPreventAppLink, onEvent } =
        props;
    const webViewRef = useRef<WebView>(null);
    const previousPropsRef = useRef({ requestId: request.id, isDesktopSite });
    const [longPressGuard] = useState(createLongPressGuard);
    const [state] = useState(() => createNavigationState(request.url));
    const { source, loadUrl } = useWebViewSource(request);
    const autoplay = useAutoplayPermission(state, initialConfig.isBackgroundPlayEnabled);
    const { resetDialogCount } = useNativeConfig(props);
    const popup = usePopup(props);
    const pageScript = createPageScript(initialConfig);

    function handleEvent(event: PageEvent) {
        if (!longPressGuard.acceptEvent(event)) {
            return;
        }
        autoplay.updatePermission(event);
        onEvent(event);
        if (event.type === 'commit') {
            popup.recheckUrl();
        }
    }

    function resetLoopGuards() {
        resetDialogCount();
        longPressGuard.resetCount();
    }

    /** Precedes each navigation that the app starts. One that the page starts could be part of a dialog loop. */
    function prepareNavigation() {
        popup.closePopup();
        resetLoopGuards();
    }

    function goBack() {
        prepareNavigation();
        webViewRef.current?.goBack();
    }

    function goForward() {
        prepareNavigation();
        webViewRef.current?.goForward();
    }

    function reloadPage() {
        prepareNavigation();
        setPendingUrl(state, state.engineUrl ?? source.uri);
        webViewRef.current?.reload();
    }

    function stopLoading() {
        webViewRef.current?.stopLoading();
        // iOS emits no callback for a cancelled load.
        onEvent({ type: 'loadEnd' });
    }

    function evaluateScript(script: string) {
        if (IS_ANDROID) {
            // injectJavaScript is a view command, which Android defers while the activity is paused.
            NativeDevice.evaluateScript(tabId, script);
        } else {
            webViewRef.current?.injectJavaScript(script);
        }
    }

    function requestArticle() {
        state.messageParser.expectArticle();
        evaluateScript(createArticleScript());
    }

    useImperativeHandle(ref, () => ({
        goBack,
        goForward,
        reloadPage,
        stopLoading,
        sendCommand: command => evaluateScript(createCommandScript(command)),
        requestArticle,
        closePopup: popup.closePopup,
    }));

    useLayoutEffect(() => {
        const previousProps = previousPropsRef.current;
        previousPropsRef.current = { requestId: request.id, isDesktopSite };
        if (request.id !== previousProps.requestId) {
            prepareNavigation();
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
        <>
            {popup.state.isOpen && <PopupHeader state={popup.state} onClose={popup.closePopup} />}
            <WebView
                ref={webViewRef}
                nativeID={tabId}
                source={source}
                injectedJavaScriptBeforeContentLoaded={pageScript}
                injectedJavaScript={pageScript}
                mediaPlaybackRequiresUserAction={!autoplay.isAllowed}
                onTouchStart={resetLoopGuards}
                {...getSettings(isDesktopSite)}
                {...createCallbacks({
                    state,
                    shouldAllowNavigation,
                    shouldPreventAppLink,
                    onEvent: handleEvent,
                    loadUrl,
                })}
            />
        </>
    );
}
