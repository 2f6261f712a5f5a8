import { useEffect, useState } from 'react';
import type { CancelTimeout } from '../types/device';
import { useServices } from './useServices';

/** The epoch time, refreshed every `intervalMs`. */
export function useCurrentTime(intervalMs: number): number {
    const { clock } = useServices().device;
    const [time, setTime] = useState(() => clock.getTime());

    useEffect(() => {
        let cancelTimeout: CancelTimeout;
        function scheduleRefresh() {
            cancelTimeout = clock.scheduleTimeout(() => {
                setTime(clock.getTime());
                scheduleRefresh();
            }, intervalMs);
        }
        scheduleRefresh();
        return () => cancelTimeout();
    }, [clock, intervalMs]);

    return time;
}
