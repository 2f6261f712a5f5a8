import { useShallow } from 'zustand/react/shallow';
import type { AccessPolicy } from '../tracking/accessPolicy';
import { useRuntimeState } from './useRuntime';

/** Its `time` is `calendar.computedAt`, at which the same rules were in force, so that a tick does not change it. */
export function useAccessPolicy(): AccessPolicy {
    return useRuntimeState(
        useShallow(({ preferences, unreadPreferences, usage, calendar, rules, quotas }) => {
            return { time: calendar.computedAt, preferences, unreadPreferences, usage, calendar, rules, quotas };
        }),
    );
}
