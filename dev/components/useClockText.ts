import { useSyncExternalStore } from 'react';
import type { Clock } from '../../src/types/device';

const POLL_INTERVAL_MS = 250;
const TIME_FORMAT: Intl.DateTimeFormatOptions = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' };

function startPolling(onPoll: () => void) {
    const interval = setInterval(onPoll, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
}

export function useClockText(clock: Clock, format = TIME_FORMAT): string {
    return useSyncExternalStore(startPolling, () =>
        new Date(clock.getTime()).toLocaleString('en-US', { ...format, timeZone: clock.getTimeZone() }),
    );
}
