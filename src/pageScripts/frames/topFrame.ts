import type { NavigationKind, PageCommand, PageConfig, PlaybackTimeouts } from '../../types/pageScript';
import { observeBottomTextField, resetBottomTextFieldReport } from '../bottomTextField';
import { addGlobalListener } from '../dom/listeners';
import { findInPage } from '../findLoader';
import { Number } from '../globals';
import { installRootFilter, setRootFilterEnabled } from '../grayscale/rootFilter';
import { installTopLayerFilter, setTopLayerFilterEnabled } from '../grayscale/topLayerFilter';
import { setHiddenElements } from '../hiddenElements';
import { installHighlightSheet } from '../highlightSheet';
import { reportIcon } from '../icon';
import { ignoreRejection } from '../ignoreRejection';
import { postPageMessage } from '../postPageMessage';
import { handleScrollInput } from '../scroll/scrollInput';
import { recordScroll } from '../scroll/scrollReport';
import { getNavigationKind, observeHistory } from '../sessionHistory';
import { observeTitle, resetTitleReport } from '../title';
import { addFrameMessageListener, isFrameRemoved, postFrameMessage } from './frameMessages';
import type { FrameCommand, FrameMessage, FrameSample } from './frameMessages';
import { runFrameCommand, sampleLocalFrame, startLocalFrame } from './localFrame';
import { advancePlaybackTimeouts, isSuspensionDue, setPlaybackTimeouts } from './playbackTimeouts';
import {
    clearAllFrameStates,
    clearFrameState,
    getLastAudibleFrames,
    recordFrameSample,
    reportPlayback,
    resetTabState,
} from './tabState';

let childFrames: Window[] = [];
let config: PageConfig;
let shouldReportTap = false;

export function startTopFrame(initialConfig: PageConfig): void {
    config = initialConfig;
    installRootFilter();
    installTopLayerFilter();
    installHighlightSheet();
    observeTitle();
    observeHistory();
    observeBottomTextField();
    startLocalFrame(message => handleFrameMessage(message, window));
    addFrameMessageListener(handleFrameMessage);
    addGlobalListener(window, 'pagehide', clearAllFrameStates);
    addGlobalListener(window, 'pageshow', ({ persisted }: PageTransitionEvent) => {
        if (persisted) {
            startDocument('traverse');
        }
    });
    startDocument(getNavigationKind());
}

export function runPageCommand(command: PageCommand): void {
    switch (command.type) {
        case 'configure':
            config = command.config;
            applyConfig();
            break;
        case 'setPlaybackTimeout':
            restartPlaybackTimeouts(command);
            break;
        case 'find':
            findInPage(command.query, command.matchIndex);
            break;
        case 'requestIcon':
            ignoreRejection(reportIcon());
            break;
        case 'reportNextTap':
            shouldReportTap = true;
            break;
        case 'resumeMedia':
            getLastAudibleFrames().forEach(frame => sendCommand(frame, command));
            break;
        default:
            broadcastCommand(command);
    }
}

/** Also runs when the back/forward cache restores the document. */
function startDocument(navigationKind: NavigationKind | null): void {
    postPageMessage({ type: 'documentStart', navigationKind });
    shouldReportTap = false;
    setPlaybackTimeouts(null);
    resetTabState();
    applyConfig();
    resetTitleReport();
    resetBottomTextFieldReport();
}

function restartPlaybackTimeouts(timeouts: PlaybackTimeouts): void {
    // Time that was played before this command must not count against `timeouts`.
    setPlaybackTimeouts(null);
    sampleLocalFrame();
    reportPlayback();
    setPlaybackTimeouts(timeouts);
    applyConfig();
}

function handleFrameMessage(message: FrameMessage, frame: Window): void {
    switch (message.type) {
        case 'frameStart':
            childFrames = [...childFrames.filter(child => child !== frame && !isFrameRemoved(child)), frame];
            clearFrameState(frame);
            sendCommand(frame, createConfigureCommand());
            break;
        case 'sample':
            handleFrameSample(frame, message.sample);
            break;
        case 'scrollInput':
            handleScrollInput([], message.deltaPx);
            break;
        case 'scrollStep':
            // A child frame counts no videos, and a forged `videoCount` would invalidate the tab's message.
            recordScroll({ ...message.step, videoCount: 0 });
            break;
        case 'tap':
            if (shouldReportTap) {
                shouldReportTap = false;
                postPageMessage(message);
            }
            break;
        case 'linkLongPress':
            postPageMessage(message);
            break;
        case 'command':
            break;
    }
}

function handleFrameSample(frame: Window, sample: FrameSample): void {
    if (!Number.isFinite(sample.playedMs)) {
        return;
    }
    const playedMs = recordFrameSample(frame, sample);
    advancePlaybackTimeouts(playedMs, () => broadcastCommand({ type: 'pauseMedia' }));
    if ((sample.isAudible || playedMs > 0) && isSuspensionDue()) {
        applyConfig();
    }
}

function applyConfig(): void {
    // These filters also cover the content of child frames.
    setRootFilterEnabled(config.isGrayscale);
    setTopLayerFilterEnabled(config.isGrayscale);
    setHiddenElements(config.hiddenElements);
    broadcastCommand(createConfigureCommand());
}

function createConfigureCommand(): FrameCommand {
    const isMediaSuspended = config.isMediaSuspended || isSuspensionDue();
    return { type: 'configure', config: { ...config, isMediaSuspended } };
}

function broadcastCommand(command: FrameCommand): void {
    [window, ...childFrames].forEach(frame => sendCommand(frame, command));
}

function sendCommand(frame: Window, command: FrameCommand): void {
    if (frame === window) {
        runFrameCommand(command);
    } else {
        postFrameMessage(frame, { type: 'command', command });
    }
}
