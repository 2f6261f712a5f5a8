// What every frame, the top one included, does for its own document.
import { exitFullscreen, isFullscreen, observeFullscreen } from '../fullscreen';
import { createInterval } from '../interval';
import { trackAudioContexts } from '../media/audioContexts';
import { installBackgroundPlay, setBackgroundPlayEnabled } from '../media/backgroundPlay';
import { cancelReplay } from '../media/interruptions';
import { trackMediaElements } from '../media/mediaElements';
import { disablePictureInPicture } from '../media/pictureInPicture';
import {
    hasActivePlayers,
    isMediaSuspended,
    observePlayers,
    pauseMedia,
    resumeMedia,
    samplePlayback,
    setMediaSuspended,
} from '../media/players';
import type { FrameCommand, FrameSample } from './frameMessages';

const SAMPLE_INTERVAL_MS = 250;

const sampleInterval = createInterval(sampleLocalFrame, SAMPLE_INTERVAL_MS);
let sampleListener: ((sample: FrameSample) => void) | null = null;
let wasActive = false;

/** Calls `onSample` repeatedly while the frame is audible or fullscreen, and once more when that ends. */
export function startLocalFrame(onSample: (sample: FrameSample) => void): void {
    observePlayers(sampleLocalFrame);
    observeFullscreen(handleFullscreenChange);
    trackMediaElements();
    trackAudioContexts();
    installBackgroundPlay();
    disablePictureInPicture();
    // Set last, so that no sample precedes the caller's start message.
    sampleListener = onSample;
}

export function sampleLocalFrame(): void {
    const sample = { ...samplePlayback(), isFullscreen: isFullscreen() };
    const isActive = sample.isAudible || sample.isFullscreen;
    const shouldReport = isActive || wasActive;
    wasActive = isActive;
    sampleInterval.setRunning(isActive || hasActivePlayers());
    if (shouldReport) {
        sampleListener?.(sample);
    }
}

export function runFrameCommand(command: FrameCommand): void {
    switch (command.type) {
        case 'configure':
            setBackgroundPlayEnabled(command.config.isBackgroundPlayEnabled);
            setMediaSuspended(command.config.isMediaSuspended);
            exitFullscreenIfSuspended();
            break;
        case 'pauseMedia':
            cancelReplay();
            pauseMedia();
            break;
        case 'resumeMedia':
            resumeMedia();
            break;
        case 'exitFullscreen':
            exitFullscreen();
            break;
    }
}

function handleFullscreenChange(): void {
    exitFullscreenIfSuspended();
    sampleLocalFrame();
}

function exitFullscreenIfSuspended(): void {
    if (isMediaSuspended()) {
        exitFullscreen();
    }
}
