import { clearInterval, setInterval } from './globals';

export interface Interval {
    /** Starting a running interval keeps its phase. */
    setRunning(isRunning: boolean): void;
}

export function createInterval(callback: () => void, intervalMs: number): Interval {
    let intervalId: number | null = null;
    return {
        setRunning(isRunning) {
            if (isRunning) {
                intervalId ??= setInterval(callback, intervalMs);
            } else if (intervalId !== null) {
                clearInterval(intervalId);
                intervalId = null;
            }
        },
    };
}
