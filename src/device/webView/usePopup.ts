import { useEffect, useEffectEvent, useState } from 'react';
import { BackHandler } from 'react-native';
import { createStore, useStore } from 'zustand';
import NativeDevice, { type WebViewEvent } from '../../../specs/NativeDevice';
import type { PageViewProps } from '../../types/page';
import { hasEngineScheme, isHttpUrl } from './pageUrls';
import { useWebViewEvents } from './useWebViewEvents';

export interface PopupState {
    isOpen: boolean;
    /** The committed URL, or null unless that is http(s). */
    url: string | null;
    hasError: boolean;
}

const CLOSED_STATE: PopupState = { isOpen: false, url: null, hasError: false };

/** Tracks the popup that native code lays over the web view, and decides when it closes. */
export function usePopup(props: Omit<PageViewProps, 'ref'>) {
    const { tabId, isInteractive, shouldAllowNavigation, shouldAllowPopupUrl, onEvent } = props;
    // A store, because several native events can arrive between two renders.
    const [store] = useState(() => createStore(() => CLOSED_STATE));
    const state = useStore(store);

    function setOpen(isOpen: boolean) {
        if (isOpen !== store.getState().isOpen) {
            store.setState({ ...CLOSED_STATE, isOpen });
            onEvent({ type: 'popup', isOpen });
        }
    }

    function closePopup() {
        if (store.getState().isOpen) {
            NativeDevice.closePopup(tabId);
            setOpen(false);
        }
    }

    /** A refused `url` goes to a tab, which counts its time or shows its restriction. */
    function closeIfRefused(url: string) {
        if (isHttpUrl(url) && !shouldAllowPopupUrl(url)) {
            closePopup();
            onEvent({ type: 'openWindow', url });
        }
    }

    function recheckUrl() {
        const { url } = store.getState();
        if (url !== null && !shouldAllowPopupUrl(url)) {
            closePopup();
        }
    }

    /** Native code has cancelled the navigation to `url`. */
    function handleAppLink(url: string) {
        if (store.getState().url === null) {
            closePopup();
        }
        shouldAllowNavigation(url);
    }

    function handleNavigationEvent({ type, url }: WebViewEvent) {
        if (type === 'popupRequest' && !hasEngineScheme(url)) {
            handleAppLink(url);
        } else if (type === 'popupRequest') {
            store.setState({ hasError: false });
            closeIfRefused(url);
        } else if (type === 'popupCommit') {
            // Android emits no popupRequest for a POST or a History API call.
            store.setState({ url: isHttpUrl(url) ? url : null });
            closeIfRefused(url);
        } else if (type === 'popupError') {
            store.setState({ hasError: true });
        }
    }

    useWebViewEvents(tabId, event => {
        if (event.type === 'popupOpen' || event.type === 'popupClose') {
            setOpen(event.type === 'popupOpen');
        } else if (store.getState().isOpen) {
            handleNavigationEvent(event);
        }
    });

    const handleSystemBack = useEffectEvent(() => {
        closePopup();
        return true;
    });
    const isOnScreen = state.isOpen && isInteractive;

    // BackHandler calls the latest listener first, so this one precedes the browser screen's.
    useEffect(() => {
        const subscription = isOnScreen
            ? BackHandler.addEventListener('hardwareBackPress', () => handleSystemBack())
            : null;
        return () => subscription?.remove();
    }, [isOnScreen]);

    return { state, closePopup, recheckUrl };
}
