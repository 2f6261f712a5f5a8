/** Simulates the app's own native code for JavaScript dialogs and popups, which is the same on both platforms. */
import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import type { WebViewEvent } from '../../specs/NativeDevice';
import { getDefaultTabId } from './engine';
import { configsByViewId, viewIdsWithPopup, type NativeConfig } from './nativeWindowState';

export function emitWebViewEvent(type: WebViewEvent['type'], url = '', viewId = getDefaultTabId()): void {
    act(() => DeviceEventEmitter.emit('onWebViewEvent', { viewId, type, url }));
}

export function getNativeConfig(tabId = getDefaultTabId()): NativeConfig | undefined {
    return configsByViewId.get(tabId);
}

/** Calls `alert` in the page, and returns whether its dialog was shown. */
export function showDialog(tabId = getDefaultTabId()): boolean {
    const canShowDialog = getNativeConfig(tabId)?.canShowDialog ?? false;
    if (canShowDialog) {
        emitWebViewEvent('dialog', '', tabId);
    }
    return canShowDialog;
}

export function isPopupOpen(tabId = getDefaultTabId()): boolean {
    return viewIdsWithPopup.has(tabId);
}

/** Calls `window.open('')` from a tap. */
export function openBlankPopup(tabId = getDefaultTabId()): void {
    if (getNativeConfig(tabId)?.isInteractive) {
        viewIdsWithPopup.add(tabId);
        emitWebViewEvent('popupOpen', '', tabId);
    }
}

/** The commit is emitted even if the app closes the popup at the request, as it can be on a phone. */
export function loadPopupUrl(url: string): void {
    emitWebViewEvent('popupRequest', url);
    emitWebViewEvent('popupCommit', url);
}

/** Calls `window.open(url)` from a tap, and loads `url`. */
export function openPopup(url: string): void {
    openBlankPopup();
    loadPopupUrl(url);
}

/** Calls `window.close()` in the popup. */
export function closePopupFromPage(): void {
    viewIdsWithPopup.delete(getDefaultTabId());
    emitWebViewEvent('popupClose');
}
