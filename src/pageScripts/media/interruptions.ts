// WebKit on iOS pauses video when the app leaves the screen. The `pause` event does not name its cause,
// so an interruption is a pause that follows neither a `pause()` call nor user input.
import { addGlobalListener } from '../dom/listeners';
import { addDeepListener } from '../dom/shadowRoots';
import { HTMLMediaElement, HTMLVideoElement, performance, WeakSet } from '../globals';
import { ignoreRejection } from '../ignoreRejection';
import { hasAudioOutput } from './elementPlayer';

const INPUT_EVENT_TYPES = ['pointerup', 'click', 'keydown'];
/** Events that are further apart are unrelated. */
const MAX_EVENT_GAP_MS = 1000;

const scriptPausedElements = new WeakSet<HTMLMediaElement>();
let lastInterruption: { video: HTMLVideoElement; timestampMs: number } | null = null;
let inputTimestampMs = -Infinity;
let visibilityChangeTimestampMs = -Infinity;

export function observeInterruptions(): void {
    const { pause } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.pause = function () {
        if (!this.paused) {
            scriptPausedElements.add(this);
            this.addEventListener('pause', () => scriptPausedElements.delete(this), { once: true });
        }
        pause.call(this);
    };
    INPUT_EVENT_TYPES.forEach(type => addGlobalListener(window, type, () => (inputTimestampMs = performance.now())));
    addDeepListener('pause', handlePause);
}

/** Replays a video that is interrupted just after this visibility change or, if `isHidden`, just before it. */
export function replayInterruptedVideo(isHidden: boolean): void {
    visibilityChangeTimestampMs = performance.now();
    if (isHidden && lastInterruption && isRecent(lastInterruption.timestampMs)) {
        replayVideo(lastInterruption.video);
    }
}

export function cancelReplay(): void {
    lastInterruption = null;
    visibilityChangeTimestampMs = -Infinity;
}

function handlePause({ target }: Event): void {
    if (!(target instanceof HTMLVideoElement) || !isInterrupted(target)) {
        return;
    }
    if (isRecent(visibilityChangeTimestampMs)) {
        replayVideo(target);
    } else {
        lastInterruption = { video: target, timestampMs: performance.now() };
    }
}

function isInterrupted(video: HTMLVideoElement): boolean {
    const isRequested = scriptPausedElements.has(video) || isRecent(inputTimestampMs);
    return !isRequested && video.isConnected && !video.ended && hasAudioOutput(video);
}

function replayVideo(video: HTMLVideoElement): void {
    // One replay per visibility change: a second pause comes from the lock screen's controls or a phone call.
    cancelReplay();
    ignoreRejection(video.play());
}

function isRecent(timestampMs: number): boolean {
    return performance.now() - timestampMs <= MAX_EVENT_GAP_MS;
}
