import { useEffect, useEffectEvent } from 'react';
import NativeDevice, { type WebViewEvent } from '../../../specs/NativeDevice';

/** Subscribes to the events of web view `viewId` that react-native-webview does not have. */
export function useWebViewEvents(viewId: string, onEvent: (event: WebViewEvent) => void): void {
    const handleEvent = useEffectEvent(onEvent);

    useEffect(() => {
        const subscription = NativeDevice.onWebViewEvent(event => {
            if (event.viewId === viewId) {
                handleEvent(event);
            }
        });
        return () => subscription.remove();
    }, [viewId]);
}
