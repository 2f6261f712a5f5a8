import { useStore } from 'zustand';
import type { PreferenceName } from '../types/settings';
import { useRuntimeState } from './useRuntime';
import { useServices } from './useServices';

export function useArePreferencesLoaded(...names: PreferenceName[]): boolean {
    return useRuntimeState(state => names.every(name => !state.unreadPreferences.includes(name)));
}

/** True if today's usage is incomplete because a read failed; false while a new day is merely loading. */
export function useIsTodayUnread(): boolean {
    const { statusStore } = useServices().storage;
    const hasReadFailure = useStore(statusStore, status => status.isReadFailing || status.isFormatNewer);
    const isLoaded = useRuntimeState(
        ({ usage, calendar }) => usage.isCheckpointLoaded && usage.loadedDates.includes(calendar.date),
    );
    return hasReadFailure && !isLoaded;
}
