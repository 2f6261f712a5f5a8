// Combines the samples of all frames into the tab's `playback`, `fullscreen` and `typedText` messages.
import { Map, Math } from '../globals';
import { createInterval } from '../interval';
import { createLastAudibleTracker } from '../media/lastAudible';
import { postPageMessage } from '../postPageMessage';
import { isActiveSample, isFrameRemoved, type FrameSample } from './frameMessages';

const REPORT_INTERVAL_MS = 5000;
const EXPIRY_CHECK_INTERVAL_MS = 500;
/** Counted in checks instead of elapsed time, so that no frame expires because the process was frozen. */
const MAX_MISSED_CHECK_COUNT = 10;

const reportInterval = createInterval(reportPlayback, REPORT_INTERVAL_MS);
const expiryInterval = createInterval(deleteExpiredFrames, EXPIRY_CHECK_INTERVAL_MS);
const lastAudibleFrames = createLastAudibleTracker<Window>();
const activeFrames = new Map<Window, { sample: FrameSample; missedCheckCount: number }>();
/**
 * Simultaneous playback counts once: for the first audible frame. A frame takes over only after one of its
 * own samples, because that sample overlaps the time of the previous frame.
 */
let countedFrame: Window | null = null;
let isAudible = false;
let isFullscreen = false;
let hasTypedText = false;
let unreportedPlayedMs = 0;

/** Returns the playback time that `sample` adds to the tab. */
export function recordFrameSample(frame: Window, sample: FrameSample): number {
    const playedMs = frame === countedFrame && sample.playedMs > 0 ? sample.playedMs : 0;
    unreportedPlayedMs += playedMs;
    if (isActiveSample(sample)) {
        activeFrames.set(frame, { sample, missedCheckCount: 0 });
    } else {
        activeFrames.delete(frame);
    }
    if (frame === findAudibleFrames()[0]) {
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
    hasTypedText = false;
    unreportedPlayedMs = 0;
    clearAllFrameStates();
}

export function reportPlayback(): void {
    // Rounding up keeps the reported total from falling short of an expired playback timeout.
    postPageMessage({ type: 'playback', isAudible, playedMs: Math.ceil(unreportedPlayedMs) });
    unreportedPlayedMs = 0;
}

export function getLastAudibleFrames(): Window[] {
    return lastAudibleFrames.getLastAudible();
}

function findAudibleFrames(): Window[] {
    return [...activeFrames.keys()].filter(frame => activeFrames.get(frame)?.sample.isAudible);
}

function reportChanges(): void {
    const wasAudible = isAudible;
    const wasFullscreen = isFullscreen;
    const hadTypedText = hasTypedText;
    const samples = [...activeFrames.values()].map(({ sample }) => sample);
    isAudible = samples.some(sample => sample.isAudible);
    isFullscreen = samples.some(sample => sample.isFullscreen);
    hasTypedText = samples.some(sample => sample.hasTypedText);
    lastAudibleFrames.recordAudible(findAudibleFrames());
    reportInterval.setRunning(isAudible);
    expiryInterval.setRunning(activeFrames.size > 0);
    if (isAudible !== wasAudible) {
        reportPlayback();
    }
    if (isFullscreen !== wasFullscreen) {
        postPageMessage({ type: 'fullscreen', isFullscreen });
    }
    if (hasTypedText !== hadTypedText) {
        postPageMessage({ type: 'typedText', hasTypedText });
    }
}

/** A frame sends no final sample when it is removed, or navigates to a document without the script. */
function deleteExpiredFrames(): void {
    for (const [frame, state] of activeFrames) {
        state.missedCheckCount += 1;
        if (isFrameRemoved(frame) || state.missedCheckCount > MAX_MISSED_CHECK_COUNT) {
            clearFrameState(frame);
        }
    }
}
