import type { PageConfig } from '../../types/pageScript';
import { addFrameMessageListener, postFrameMessage } from './frameMessages';
import { runFrameCommand, startLocalFrame } from './localFrame';

/** `initialConfig` applies until the top frame answers `frameStart` with the current config. */
export function startChildFrame(initialConfig: PageConfig): void {
    const topFrame = window.top;
    if (!topFrame) {
        return;
    }
    startLocalFrame(sample => postFrameMessage(topFrame, { type: 'sample', sample }));
    runFrameCommand({ type: 'configure', config: initialConfig });
    addFrameMessageListener((message, source) => {
        if (message.type === 'command' && source === topFrame) {
            runFrameCommand(message.command);
        }
    });
    postFrameMessage(topFrame, { type: 'frameStart' });
}
