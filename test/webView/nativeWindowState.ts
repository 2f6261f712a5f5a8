import NativeDevice from '../../specs/NativeDevice';

export interface NativeConfig {
    isInteractive: boolean;
    canShowDialog: boolean;
    shouldKeepVisible: boolean;
    popupScript: string;
}

export const configsByViewId = new Map<string, NativeConfig>();
export const viewIdsWithPopup = new Set<string>();

/** Makes the NativeDevice mock keep the state that the native modules keep for each web view. */
export function mockWindowMethods(): void {
    const device = jest.mocked(NativeDevice);
    device.configureWebView.mockImplementation(
        (viewId, isInteractive, canShowDialog, shouldKeepVisible, popupScript) => {
            configsByViewId.set(viewId, { isInteractive, canShowDialog, shouldKeepVisible, popupScript });
        },
    );
    device.closePopup.mockImplementation(viewId => viewIdsWithPopup.delete(viewId));
    device.releaseWebView.mockImplementation(viewId => {
        configsByViewId.delete(viewId);
        viewIdsWithPopup.delete(viewId);
    });
}
