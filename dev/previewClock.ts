import { createFakeClock, type FakeClock } from './fakeClock';

interface ClockState {
    /** Null while the clock follows real time. */
    heldTime: number | null;
    offsetMs: number;
    timeZone: string;
}

export interface PreviewClock extends FakeClock {
    /** Stops following real time. Afterwards only `advanceTime` fires timeouts. */
    holdTime(): void;
    getState(): ClockState;
}

const TICK_INTERVAL_MS = 20;
const STORAGE_KEY = 'awhile/clock';

/** The clock belongs to the simulated phone, so its state outlives a restart of the app. */
export function saveClockState(clock: PreviewClock): void {
    sessionStorage.setItem(STORAGE_KEY, JSON.stringify(clock.getState()));
}

function loadClockState(): ClockState {
    const json = sessionStorage.getItem(STORAGE_KEY);
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    return json ? JSON.parse(json) : { heldTime: null, offsetMs: 0, timeZone };
}

export function createPreviewClock(): PreviewClock {
    const { heldTime, offsetMs, timeZone } = loadClockState();
    let lastTickTime = Date.now();
    const clock = createFakeClock(heldTime ?? lastTickTime + offsetMs, timeZone);
    let tickInterval = heldTime === null ? setInterval(followRealTime, TICK_INTERVAL_MS) : undefined;

    function followRealTime() {
        const elapsedMs = Date.now() - lastTickTime;
        lastTickTime += elapsedMs;
        // Timeouts fire once after the whole interval, as on a phone, so that a computer's sleep is not counted.
        clock.skipTime(Math.max(0, elapsedMs));
        clock.advanceTime(0);
    }

    return {
        ...clock,
        holdTime() {
            clearInterval(tickInterval);
            tickInterval = undefined;
        },
        getState: () => ({
            heldTime: tickInterval ? null : clock.getTime(),
            offsetMs: clock.getTime() - lastTickTime,
            timeZone: clock.getTimeZone(),
        }),
    };
}
