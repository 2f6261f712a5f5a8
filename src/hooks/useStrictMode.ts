import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { getChangeTiming, getEffectiveTime, type ChangeTiming } from '../tracking/strictMode';
import type { RuleChange } from '../types/rules';
import { formatFutureTime } from '../utils/formatting';
import { useRuntimeState, useToday } from './useRuntime';

/** When `change` would apply if it were requested now. */
export function useChangeTiming(change: RuleChange): ChangeTiming {
    return useRuntimeState(useShallow(state => getChangeTiming(state, change)));
}

/** "at midnight" or "at 07:00", for `effectiveAt` or else for a change that strict mode would defer now. */
export function useEffectiveTimeText(effectiveAt?: number): string {
    const calendar = useToday();
    const time = effectiveAt ?? getEffectiveTime(calendar);
    return useMemo(
        () => (time === calendar.end ? 'at midnight' : formatFutureTime(time, calendar.computedAt, calendar.timeZone)),
        [time, calendar],
    );
}
