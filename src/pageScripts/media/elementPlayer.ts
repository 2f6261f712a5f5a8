import { SECOND_MS } from '../../constants/time';
import { HTMLAudioElement, performance } from '../globals';
import { ignoreRejection } from '../ignoreRejection';
import type { Player } from './players';

/** `currentTime` advances in steps, so it can lead the system clock. A larger lead is a discontinuity. */
const MAX_CLOCK_LEAD_MS = 500;

export function createElementPlayer(element: HTMLMediaElement): Player {
    let previousPositionSec = element.currentTime;
    let previousTimestampMs = performance.now();

    function isPlaying(): boolean {
        return !element.paused && !element.ended && !element.error;
    }

    function getAdvanceSec(): number {
        const advanceSec = element.currentTime - previousPositionSec;
        if (advanceSec < 0) {
            return element.loop ? advanceSec + element.duration : 0;
        }
        return element.seeking ? 0 : advanceSec;
    }

    function readProgressMs(): number {
        const timestampMs = performance.now();
        const maxProgressMs = timestampMs - previousTimestampMs + MAX_CLOCK_LEAD_MS;
        const progressMs = (getAdvanceSec() / element.playbackRate) * SECOND_MS;
        previousPositionSec = element.currentTime;
        previousTimestampMs = timestampMs;
        return progressMs > 0 && progressMs <= maxProgressMs ? progressMs : 0;
    }

    return {
        isPlaying,
        isAudible: () => isPlaying() && hasAudioOutput(element),
        readProgressMs,
        pausePlayback: () => element.pause(),
        resumePlayback: () => ignoreRejection(element.play()),
    };
}

export function hasAudioOutput(element: HTMLMediaElement): boolean {
    return (
        !element.muted && element.volume > 0 && element.readyState >= element.HAVE_METADATA && hasAudioTrack(element)
    );
}

function hasAudioTrack(element: HTMLMediaElement): boolean {
    const { srcObject } = element;
    if (srcObject && 'getAudioTracks' in srcObject) {
        return srcObject.getAudioTracks().length > 0;
    }
    if (element instanceof HTMLAudioElement) {
        return true;
    }
    // WebKit lists the tracks. Chromium only counts decoded bytes.
    return element.audioTracks ? element.audioTracks.length > 0 : element.webkitAudioDecodedByteCount !== 0;
}
