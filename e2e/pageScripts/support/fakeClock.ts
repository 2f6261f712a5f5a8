/**
 * Stops `performance.now` and the timeouts of a document until a test calls `advanceClock(durationMs)` in it.
 * Playwright's clock would also stop the animation frames, and cannot be removed from the shared browser context.
 */
export const FAKE_CLOCK_SCRIPT = `{
    const timeoutsById = new Map();
    let lastId = 0;
    let nowMs = 0;
    performance.now = () => nowMs;
    window.setTimeout = (callback, delayMs = 0) => {
        timeoutsById.set(++lastId, { callback, dueMs: nowMs + delayMs });
        return lastId;
    };
    window.clearTimeout = id => timeoutsById.delete(id);
    window.advanceClock = durationMs => {
        nowMs += durationMs;
        for (const [id, { callback, dueMs }] of timeoutsById) {
            if (dueMs <= nowMs) {
                timeoutsById.delete(id);
                callback();
            }
        }
    };
}`;
