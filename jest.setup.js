const { AppState, DeviceEventEmitter, NativeModules } = require('react-native');

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest'));
jest.mock('@react-native-clipboard/clipboard', () => require('@react-native-clipboard/clipboard/jest/clipboard-mock'));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// The preset mocks `currentState` as a function; on a phone it is a string.
AppState.currentState = 'active';

// TurboModuleRegistry falls back to NativeModules, which the preset replaces with a plain object.
NativeModules.NativeDevice = {
    playSound: jest.fn(),
    playHaptic: jest.fn(),
    clearBrowsingData: jest.fn(() => Promise.resolve()),
    setBackgroundPlayEnabled: jest.fn(),
    updateMediaSession: jest.fn(),
    releaseMediaSession: jest.fn(),
    onMediaAction: listener => DeviceEventEmitter.addListener('onMediaAction', listener),
    openBrowsableUrl: jest.fn(() => Promise.resolve()),
    openInOtherBrowser: jest.fn(() => Promise.resolve()),
    readTextFile: jest.fn(),
    writeTemporaryFile: jest.fn(name => Promise.resolve(`file:///exports/${name}`)),
    deleteTemporaryFiles: jest.fn(),
    configureWebView: jest.fn(),
    releaseWebView: jest.fn(),
    closePopup: jest.fn(),
    evaluateScript: jest.fn(),
    onWebViewEvent: listener => DeviceEventEmitter.addListener('onWebViewEvent', listener),
};

NativeModules.RNDocumentPicker = {
    pick: jest.fn(),
    saveDocument: jest.fn(),
    writeDocuments: jest.fn(),
    releaseSecureAccess: jest.fn(),
};

NativeModules.RNCWebViewModule = {
    shouldStartLoadWithLockIdentifier: jest.fn(),
};

// React reads the time for each component. The preset's mock records every call and ignores fake timers.
performance.now = () => jest.now();

// react-native-modal 13 still uses InteractionManager.
const logWarning = console.warn;
console.warn = (message, ...details) => {
    if (!String(message).startsWith('InteractionManager has been deprecated')) {
        logWarning(message, ...details);
    }
};
