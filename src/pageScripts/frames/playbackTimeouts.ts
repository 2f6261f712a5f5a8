// The timeouts are evaluated at each playback sample, so they need no timer, which the engine may suspend.
import { MAX_BACKGROUND_MS } from '../../constants/limits';
import type { PlaybackTimeouts } from '../../types/pageScript';
import { Date } from '../globals';

let remainingUntilSuspensionMs = Infinity;
let remainingUntilPauseMs = Infinity;
let blockStartsAt = Infinity;

/** Null cancels every timeout. */
export function setPlaybackTimeouts(timeouts: PlaybackTimeouts | null): void {
    remainingUntilSuspensionMs = timeouts?.timeoutMs ?? Infinity;
    remainingUntilPauseMs = timeouts?.pauseTimeoutMs ?? Infinity;
    blockStartsAt = timeouts?.blockStartsAt ?? Infinity;
}

export function advancePlaybackTimeouts(playedMs: number, onPauseTimeout: () => void): void {
    remainingUntilSuspensionMs -= playedMs;
    remainingUntilPauseMs -= playedMs;
    if (remainingUntilPauseMs < 0) {
        remainingUntilPauseMs = MAX_BACKGROUND_MS;
        onPauseTimeout();
    }
}

export function isSuspensionDue(): boolean {
    return remainingUntilSuspensionMs <= 0 || Date.now() >= blockStartsAt;
}
