import type { Clock } from '../src/types/device';

export interface FakeClock extends Clock {
    /** Moves time forward and fires the timeouts that become due, in order. */
    advanceTime(durationMs: number): void;
    /** Moves time forward without firing timeouts, as when the OS freezes the app. */
    skipTime(durationMs: number): void;
    /** Changes the wall clock. Timeouts that it jumps past become overdue; a jump back delays none. */
    setTime(time: number): void;
    setTimeZone(timeZone: string): void;
}

interface PendingTimeout {
    dueUptimeMs: number;
    callback: () => void;
}

export function createFakeClock(startTime: number, initialTimeZone: string): FakeClock {
    const timeouts = new Set<PendingTimeout>();
    let bootTime = startTime;
    let uptimeMs = 0;
    let timeZone = initialTimeZone;

    function findDueTimeout(endUptimeMs: number): PendingTimeout | undefined {
        const dueTimeouts = [...timeouts].filter(timeout => timeout.dueUptimeMs <= endUptimeMs);
        return dueTimeouts.sort((first, second) => first.dueUptimeMs - second.dueUptimeMs)[0];
    }

    return {
        getTime: () => bootTime + uptimeMs,
        getTimeZone: () => timeZone,
        scheduleTimeout(callback, delayMs) {
            const timeout = { dueUptimeMs: uptimeMs + delayMs, callback };
            timeouts.add(timeout);
            return () => timeouts.delete(timeout);
        },
        advanceTime(durationMs) {
            const endUptimeMs = uptimeMs + durationMs;
            for (let timeout = findDueTimeout(endUptimeMs); timeout; timeout = findDueTimeout(endUptimeMs)) {
                timeouts.delete(timeout);
                uptimeMs = Math.max(uptimeMs, timeout.dueUptimeMs);
                timeout.callback();
            }
            uptimeMs = endUptimeMs;
        },
        skipTime(durationMs) {
            uptimeMs += durationMs;
        },
        setTime(time) {
            uptimeMs = Math.max(uptimeMs, time - bootTime);
            bootTime = time - uptimeMs;
        },
        setTimeZone(newTimeZone) {
            timeZone = newTimeZone;
        },
    };
}
