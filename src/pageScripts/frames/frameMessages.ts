// A frame at any depth exchanges messages directly with the top frame, so the frames between them need no script.
import type { PageCommand } from '../../types/pageScript';
import { addGlobalListener } from '../dom/listeners';
import type { PlaybackSample } from '../media/players';

export type FrameCommand = Exclude<PageCommand, { type: 'setPlaybackTimeout' | 'find' | 'dismissKeyboard' }>;

export interface FrameSample extends PlaybackSample {
    isFullscreen: boolean;
}

export type FrameMessage =
    { type: 'frameStart' } | { type: 'sample'; sample: FrameSample } | { type: 'command'; command: FrameCommand };

interface FrameMessageData {
    awhileFrameMessage?: FrameMessage;
}

export function postFrameMessage(target: Window, message: FrameMessage): void {
    target.postMessage({ awhileFrameMessage: message } satisfies FrameMessageData, '*');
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
