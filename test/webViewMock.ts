// Replaces only the native component of react-native-webview. Must run before the library is imported.
jest.mock('react-native-webview/src/RNCWebViewNativeComponent', () => {
    const { NativeWebView, VIEW_COMMANDS } = jest.requireActual('./webViewNative');
    return { __esModule: true, default: NativeWebView, Commands: VIEW_COMMANDS };
});

// Metro bundles the package's "react-native" entry point, whereas Jest would resolve its precompiled "main".
jest.mock('react-native-webview', () => jest.requireActual('react-native-webview/src'));
