import type { PageCommand, PageConfig } from '../../types/pageScript';
import { addGlobalListener } from '../dom/listeners';
import { findInPage } from '../find/findInPage';
import { installRootFilter, setRootFilterEnabled } from '../grayscale/rootFilter';
import { installTopLayerFilter, setTopLayerFilterEnabled } from '../grayscale/topLayerFilter';
import { postPageMessage } from '../postPageMessage';
import { observeTitle, resetTitleReport } from '../title';
import { addFrameMessageListener, postFrameMessage } from './frameMessages';
import type { FrameCommand, FrameMessage, FrameSample } from './frameMessages';
import { runFrameCommand, sampleLocalFrame, startLocalFrame } from './localFrame';
import { clearAllFrameStates, clearFrameState, recordFrameSample, reportPlayback, resetTabState } from './tabState';

let childFrames: Window[] = [];
let config: PageConfig;
let remainingPlaybackMs = Infinity;

export function startTopFrame(initialConfig: PageConfig): void {
    config = initialConfig;
    installRootFilter();
    installTopLayerFilter();
    observeTitle();
    startLocalFrame(sample => handleFrameSample(window, sample));
    addFrameMessageListener(handleFrameMessage);
    addGlobalListener(window, 'pagehide', clearAllFrameStates);
    addGlobalListener(window, 'pageshow', ({ persisted }: PageTransitionEvent) => {
        if (persisted) {
            startDocument();
        }
    });
    startDocument();
}

export function runPageCommand(command: PageCommand): void {
    switch (command.type) {
        case 'configure':
            config = command.config;
            applyConfig();
            break;
        case 'setPlaybackTimeout':
            setPlaybackTimeout(command.timeoutMs);
            break;
        case 'find':
            findInPage(command.query, command.matchIndex);
            break;
        case 'dismissKeyboard':
            if (document.activeElement instanceof HTMLElement) {
                document.activeElement.blur();
            }
            break;
        case 'pauseMedia':
        case 'resumeMedia':
        case 'exitFullscreen':
            broadcastCommand(command);
            break;
    }
}

/** Also runs when the back/forward cache restores the document. */
function startDocument(): void {
    postPageMessage({ type: 'documentStart' });
    remainingPlaybackMs = Infinity;
    resetTabState();
    applyConfig();
    resetTitleReport();
}

function setPlaybackTimeout(timeoutMs: number | null): void {
    // Time that was played before this command must not count against `timeoutMs`.
    remainingPlaybackMs = Infinity;
    sampleLocalFrame();
    reportPlayback();
    remainingPlaybackMs = timeoutMs ?? Infinity;
    applyConfig();
}

function handleFrameMessage(message: FrameMessage, frame: Window): void {
    if (message.type === 'frameStart') {
        childFrames = [...childFrames.filter(childFrame => childFrame !== frame && !childFrame.closed), frame];
        clearFrameState(frame);
        postFrameMessage(frame, { type: 'command', command: createConfigureCommand() });
    } else if (message.type === 'sample' && Number.isFinite(message.sample.playedMs)) {
        handleFrameSample(frame, message.sample);
    }
}

function handleFrameSample(frame: Window, sample: FrameSample): void {
    const playedMs = recordFrameSample(frame, sample);
    remainingPlaybackMs -= playedMs;
    if (playedMs > 0 && remainingPlaybackMs <= 0) {
        applyConfig();
    }
}

function applyConfig(): void {
    // These filters also cover the content of child frames.
    setRootFilterEnabled(config.isGrayscale);
    setTopLayerFilterEnabled(config.isGrayscale);
    broadcastCommand(createConfigureCommand());
}

function createConfigureCommand(): FrameCommand {
    const isMediaSuspended = config.isMediaSuspended || remainingPlaybackMs <= 0;
    return { type: 'configure', config: { ...config, isMediaSuspended } };
}

function broadcastCommand(command: FrameCommand): void {
    runFrameCommand(command);
    childFrames.forEach(frame => postFrameMessage(frame, { type: 'command', command }));
}
