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
import { observePresses } from '../presses';
import { stopScrolling } from '../scroll/gesture';
import { observeScrollInput } from '../scroll/scrollInput';
import { dismissKeyboard, hasTypedText, observeTyping } from '../textFields';
import { isActiveSample, type FrameCommand, type FrameMessage } from './frameMessages';

const SAMPLE_INTERVAL_MS = 250;

const sampleInterval = createInterval(sampleLocalFrame, SAMPLE_INTERVAL_MS);
let messageListener: ((message: FrameMessage) => void) | null = null;
let wasActive = false;

/** Passes `onMessage` each press, a sample repeatedly while the frame is active, and one more when that ends. */
export function startLocalFrame(onMessage: (message: FrameMessage) => void): void {
    observePlayers(sampleLocalFrame);
    observeFullscreen(handleFullscreenChange);
    observeTyping(sampleLocalFrame);
    observePresses(onMessage);
    observeScrollInput();
    trackMediaElements();
    trackAudioContexts();
    installBackgroundPlay();
    disablePictureInPicture();
    // Set last, so that no sample precedes the caller's start message.
    messageListener = onMessage;
}

export function sampleLocalFrame(): void {
    const sample = { ...samplePlayback(), isFullscreen: isFullscreen(), hasTypedText: hasTypedText() };
    const isActive = isActiveSample(sample);
    const shouldReport = isActive || wasActive;
    wasActive = isActive;
    sampleInterval.setRunning(isActive || hasActivePlayers());
    if (shouldReport) {
        messageListener?.({ type: 'sample', sample });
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
        case 'dismissKeyboard':
            dismissKeyboard();
            break;
        case 'stopScrolling':
            stopScrolling();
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
