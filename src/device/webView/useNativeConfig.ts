import { useLayoutEffect, useState } from 'react';
import NativeDevice from '../../../specs/NativeDevice';
import type { PageViewProps } from '../../types/page';
import { createPageScript } from './pageScript';
import { useWebViewEvents } from './useWebViewEvents';

/** A JavaScript dialog is modal, so an unlimited sequence of them would lock the app. */
const MAX_CONSECUTIVE_DIALOG_COUNT = 3;

/** Keeps native code supplied with the decisions that the engines need synchronously. */
export function useNativeConfig(props: Omit<PageViewProps, 'ref'>) {
    const { tabId, initialConfig, isInteractive, shouldKeepVisible } = props;
    const [dialogCount, setDialogCount] = useState(0);
    const canShowDialog = isInteractive && dialogCount < MAX_CONSECUTIVE_DIALOG_COUNT;
    const isVisibilityForced = shouldKeepVisible && initialConfig.isBackgroundPlayEnabled;
    // A popup has no message bridge, so its playback could be neither counted nor stopped.
    const popupScript = createPageScript({ ...initialConfig, isMediaSuspended: true, isBackgroundPlayEnabled: false });

    useLayoutEffect(() => {
        NativeDevice.configureWebView(tabId, isInteractive, canShowDialog, isVisibilityForced, popupScript);
    }, [tabId, isInteractive, canShowDialog, isVisibilityForced, popupScript]);

    useLayoutEffect(() => () => NativeDevice.releaseWebView(tabId), [tabId]);

    useWebViewEvents(tabId, ({ type }) => {
        if (type === 'dialog') {
            setDialogCount(count => count + 1);
        }
    });

    return { resetDialogCount: () => setDialogCount(0) };
}
