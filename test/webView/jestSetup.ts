// Replaces only the native component of react-native-webview. Must run before the library is imported.
jest.mock('react-native-webview/src/RNCWebViewNativeComponent', () => {
    const { NativeWebView, VIEW_COMMANDS } = jest.requireActual('./nativeComponent');
    return { __esModule: true, default: NativeWebView, Commands: VIEW_COMMANDS };
});
