import { useShallow } from 'zustand/react/shallow';
import type { BrowserState, OpenTab, Restriction } from '../types/browser';
import { getActiveTab } from '../utils/tabs';
import { useRuntimeState } from './useRuntime';

/** Re-renders only when the selection changes, compared shallowly. */
export function useBrowserState<Selection>(selectValue: (browser: BrowserState) => Selection): Selection {
    return useRuntimeState(useShallow(state => selectValue(state.browser)));
}

export function useActiveTab<Selection>(selectValue: (tab: OpenTab) => Selection): Selection {
    return useBrowserState(browser => selectValue(getActiveTab(browser)));
}

export function useRestriction(): Restriction | null {
    return useRuntimeState(state => state.restriction);
}
