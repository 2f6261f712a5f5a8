// A frame at any depth exchanges messages directly with the top frame, so the frames between them need no script.
import type { PageCommand, ScrollDirection } from '../../types/pageScript';
import { addGlobalListener } from '../dom/listeners';
import { postMessage, Reflect } from '../globals';
import type { PlaybackSample } from '../media/players';
import type { PressMessage } from '../presses';

export type FrameCommand = Exclude<
    PageCommand,
    { type: 'setPlaybackTimeout' | 'find' | 'requestIcon' | 'reportNextTap' }
>;

export interface FrameSample extends PlaybackSample {
    isFullscreen: boolean;
    hasTypedText: boolean;
}

/** A downward step has either a `distancePx` or, in a pager of large videos, a fractional `videoCount`. */
export interface ScrollStep {
    direction: ScrollDirection;
    distancePx?: number;
    videoCount?: number;
}

export type FrameMessage =
    | { type: 'frameStart' }
    | { type: 'sample'; sample: FrameSample }
    | { type: 'scrollInput'; deltaPx: number }
    | { type: 'scrollStep'; step: ScrollStep }
    | PressMessage
    | { type: 'command'; command: FrameCommand };

interface FrameMessageData {
    awhileFrameMessage?: FrameMessage;
}

/** An active frame is sampled repeatedly, since no event reports every change of these states. */
export function isActiveSample({ isAudible, isFullscreen, hasTypedText }: FrameSample): boolean {
    return isAudible || isFullscreen || hasTypedText;
}

/** A same-origin frame may have replaced `closed` with its own function. */
export function isFrameRemoved(frame: Window): boolean {
    return frame.closed === true;
}

export function postFrameMessage(target: Window, message: FrameMessage): void {
    Reflect.apply(postMessage, target, [{ awhileFrameMessage: message } satisfies FrameMessageData, '*']);
}

export function postToTopFrame(message: FrameMessage): void {
    // `top` is null in a removed frame.
    if (window.top) {
        postFrameMessage(window.top, message);
    }
}

export function addFrameMessageListener(listener: (message: FrameMessage, source: Window) => void): void {
    addGlobalListener(window, 'message', (event: MessageEvent<FrameMessageData | null>) => {
        const message = event.data?.awhileFrameMessage;
        if (!message) {
            return;
        }
        // The page's own listeners may throw on data that they do not expect.
        event.stopImmediatePropagation();
        if (event.source) {
            listener(message, event.source as Window);
        }
    });
}
