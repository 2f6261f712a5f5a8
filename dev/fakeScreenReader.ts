import { createStore } from 'zustand/vanilla';
import type { ScreenReader } from '../src/types/device';

interface FakeScreenReader extends ScreenReader {
    setEnabled(isEnabled: boolean): void;
}

export function createFakeScreenReader(): FakeScreenReader {
    const { getState, setState, subscribe } = createStore(() => false);
    return { isEnabled: getState, setEnabled: setState, subscribe };
}
