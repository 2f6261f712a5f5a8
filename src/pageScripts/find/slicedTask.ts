import { Math, MessageChannel, performance } from './dependencies';

/** A computation that can be suspended at each `yield`. */
export type Steps<Result = void> = Generator<void, Result, void>;

/** Leaves the rest of a 16 ms frame to the last step and to the page. */
const MIN_SLICE_MS = 6;
const MAX_SLICE_MS = 25;
const PROGRESS_INTERVAL_MS = 100;

/**
 * Runs the first slice of `steps` at once, and each further one in its own task. Calls `onProgress` every
 * `PROGRESS_INTERVAL_MS` until `steps` is done. Returns a function that cancels the remaining slices.
 */
export function runInSlices(steps: Steps, onProgress: () => void): () => void {
    // A nested `setTimeout` would wait 4 ms between slices.
    const { port1, port2 } = new MessageChannel();
    let lastSliceEndedAt = performance.now();
    let lastProgressAt = lastSliceEndedAt;

    function runSlice(): void {
        const startedAt = performance.now();
        // A slice lasts as long as it has waited, so that a page with slow frames does not starve `steps`.
        const sliceMs = Math.min(Math.max(startedAt - lastSliceEndedAt, MIN_SLICE_MS), MAX_SLICE_MS);
        do {
            if (steps.next().done) {
                return;
            }
        } while (performance.now() - startedAt < sliceMs);

        lastSliceEndedAt = performance.now();
        if (lastSliceEndedAt - lastProgressAt >= PROGRESS_INTERVAL_MS) {
            lastProgressAt = lastSliceEndedAt;
            onProgress();
        }
        port2.postMessage(null);
    }

    port1.onmessage = runSlice;
    runSlice();
    return () => {
        port1.onmessage = null;
        port1.close();
    };
}
