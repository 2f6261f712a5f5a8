// Combines the samples of all frames into the tab's `playback` and `fullscreen` messages.
import { createInterval } from '../interval';
import { postPageMessage } from '../postPageMessage';
import type { FrameSample } from './frameMessages';

const REPORT_INTERVAL_MS = 5000;
const EXPIRY_CHECK_INTERVAL_MS = 500;
/** Counted in checks instead of elapsed time, so that no frame expires because the process was frozen. */
const MAX_MISSED_CHECK_COUNT = 10;

const reportInterval = createInterval(reportPlayback, REPORT_INTERVAL_MS);
const expiryInterval = createInterval(deleteExpiredFrames, EXPIRY_CHECK_INTERVAL_MS);
/** The frames that are audible or fullscreen. */
const activeFrames = new Map<Window, { sample: FrameSample; missedCheckCount: number }>();
/**
 * Simultaneous playback counts once: for the first audible frame. A frame takes over only after one of its
 * own samples, because that sample overlaps the time of the previous frame.
 */
let countedFrame: Window | null = null;
let isAudible = false;
let isFullscreen = false;
let unreportedPlayedMs = 0;

/** Returns the playback time that `sample` adds to the tab. */
export function recordFrameSample(frame: Window, sample: FrameSample): number {
    const playedMs = frame === countedFrame && sample.playedMs > 0 ? sample.playedMs : 0;
    unreportedPlayedMs += playedMs;
    if (sample.isAudible || sample.isFullscreen) {
        activeFrames.set(frame, { sample, missedCheckCount: 0 });
    } else {
        activeFrames.delete(frame);
    }
    if (frame === findAudibleFrame()) {
        countedFrame = frame;
    }
    reportChanges();
    return playedMs;
}

export function clearFrameState(frame: Window): void {
    activeFrames.delete(frame);
    reportChanges();
}

export function clearAllFrameStates(): void {
    activeFrames.clear();
    reportChanges();
}

/** Mirrors the app's reset on `documentStart`, so that the next samples are reported as changes. */
export function resetTabState(): void {
    isAudible = false;
    isFullscreen = false;
    unreportedPlayedMs = 0;
    clearAllFrameStates();
}

export function reportPlayback(): void {
    // Rounding up keeps the reported total from falling short of an expired playback timeout.
    postPageMessage({ type: 'playback', isAudible, playedMs: Math.ceil(unreportedPlayedMs) });
    unreportedPlayedMs = 0;
}

function findAudibleFrame(): Window | undefined {
    return [...activeFrames.keys()].find(frame => activeFrames.get(frame)?.sample.isAudible);
}

function reportChanges(): void {
    const wasAudible = isAudible;
    const wasFullscreen = isFullscreen;
    isAudible = findAudibleFrame() !== undefined;
    isFullscreen = [...activeFrames.values()].some(({ sample }) => sample.isFullscreen);
    reportInterval.setRunning(isAudible);
    expiryInterval.setRunning(activeFrames.size > 0);
    if (isAudible !== wasAudible) {
        reportPlayback();
    }
    if (isFullscreen !== wasFullscreen) {
        postPageMessage({ type: 'fullscreen', isFullscreen });
    }
}

/** A frame sends no final sample when it is removed, or navigates to a document without the script. */
function deleteExpiredFrames(): void {
    for (const [frame, state] of activeFrames) {
        state.missedCheckCount += 1;
        if (frame.closed || state.missedCheckCount > MAX_MISSED_CHECK_COUNT) {
            clearFrameState(frame);
        }
    }
}
