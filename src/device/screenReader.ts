import { AccessibilityInfo } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { ScreenReader } from '../types/device';

export function createPhoneScreenReader(): ScreenReader {
    const enabledStore = createStore(() => false);
    const setEnabled = (isEnabled: boolean) => enabledStore.setState(isEnabled);

    void AccessibilityInfo.isScreenReaderEnabled().then(setEnabled);
    AccessibilityInfo.addEventListener('screenReaderChanged', setEnabled);

    return { isEnabled: enabledStore.getState, subscribe: enabledStore.subscribe };
}
