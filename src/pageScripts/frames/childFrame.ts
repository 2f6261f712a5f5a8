import type { PageConfig } from '../../types/pageScript';
import { addFrameMessageListener, postToTopFrame } from './frameMessages';
import { runFrameCommand, startLocalFrame } from './localFrame';

/** `initialConfig` applies until the top frame answers `frameStart` with the current config. */
export function startChildFrame(initialConfig: PageConfig): void {
    startLocalFrame(postToTopFrame);
    runFrameCommand({ type: 'configure', config: initialConfig });
    addFrameMessageListener((message, source) => {
        if (message.type === 'command' && source === window.top) {
            runFrameCommand(message.command);
        }
    });
    postToTopFrame({ type: 'frameStart' });
}
