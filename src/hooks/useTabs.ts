import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { findTabRestriction } from '../tracking/restrictions';
import type { OpenTab, Restriction } from '../types/browser';
import { getActiveTab } from '../utils/tabs';
import { useServices } from './useServices';

/** Re-renders only when the selection changes, compared shallowly. */
export function useActiveTab<Selection>(selectValue: (tab: OpenTab) => Selection): Selection {
    const selectFromActiveTab = useShallow(selectValue);
    return useStore(useServices().tabs.store, state => selectFromActiveTab(getActiveTab(state)));
}

/** The active tab's restriction. Subscribing to the tracker is enough, as it updates after each tab change. */
export function useRestriction(): Restriction | null {
    const { tracker, tabs } = useServices();
    return useStore(
        tracker.store,
        useShallow(({ rules }) => findTabRestriction(tabs.getActiveTab(), rules)),
    );
}
