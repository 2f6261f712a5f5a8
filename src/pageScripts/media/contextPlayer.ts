import { SECOND_MS } from '../../constants/time';
import { getNativeMember } from '../dom/nativeMembers';
import { AnalyserNode, Float32Array, Math } from '../globals';
import { ignoreRejection } from '../ignoreRejection';
import { isMediaSuspended, type Player } from './players';

/** About 340 ms at 48 kHz, which covers the interval between two playback samples. */
const ANALYSER_SAMPLE_COUNT = 16_384;
/** -72 dBFS. */
const MIN_AUDIBLE_AMPLITUDE = 0.00025;
/** A shorter silence, such as a rest in music, does not end audible playback. */
const MIN_SILENCE_SEC = 1;

export interface ContextPlayer extends Player {
    /** Must receive every signal that the context's destination receives. */
    analyser: AnalyserNode;
}

export function createContextPlayer(context: AudioContext): ContextPlayer {
    const analyser = new AnalyserNode(context, { fftSize: ANALYSER_SAMPLE_COUNT });
    const amplitudes = new Float32Array(ANALYSER_SAMPLE_COUNT);
    let previousTimeSec = context.currentTime;
    let lastSignalTimeSec = -Infinity;

    function isPlaying(): boolean {
        return context.state === 'running';
    }

    function hasRecentSignal(): boolean {
        analyser.getFloatTimeDomainData(amplitudes);
        if (amplitudes.some(amplitude => Math.abs(amplitude) >= MIN_AUDIBLE_AMPLITUDE)) {
            lastSignalTimeSec = context.currentTime;
        }
        return context.currentTime - lastSignalTimeSec < MIN_SILENCE_SEC;
    }

    function readProgressMs(): number {
        const advanceSec = context.currentTime - previousTimeSec;
        previousTimeSec += advanceSec;
        return advanceSec * SECOND_MS;
    }

    function pausePlayback(): void {
        ignoreRejection(context.suspend());
        // A page does not resume a context that it did not suspend, so its own play button would stay silent.
        getNativeMember(window, 'addEventListener')('pointerup', resumePlayback, true);
    }

    function resumePlayback(): void {
        if (!isMediaSuspended()) {
            getNativeMember(window, 'removeEventListener')('pointerup', resumePlayback, true);
            ignoreRejection(context.resume());
        }
    }

    return {
        analyser,
        isPlaying,
        isAudible: () => isPlaying() && hasRecentSignal(),
        readProgressMs,
        pausePlayback,
        resumePlayback,
    };
}
