import type { Clock } from '../types/device';

export function createPhoneClock(): Clock {
    return {
        getTime: () => Date.now(),
        // Hermes caches the offset of `Date` at launch. Only a new formatter reads the current zone.
        getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
        scheduleTimeout(callback, delayMs) {
            const timeoutId = setTimeout(callback, delayMs);
            return () => clearTimeout(timeoutId);
        },
    };
}
