// Scripts that the tests of both engines evaluate in a fixture document.
import { createCommandScript, createPageScript } from '../../../src/device/webView/pageScript';
import type { PageConfig, PlaybackTimeouts } from '../../../src/types/pageScript';

const DEFAULT_CONFIG: PageConfig = {
    isGrayscale: false,
    isMediaSuspended: false,
    isBackgroundPlayEnabled: false,
    hiddenElements: [],
};

export const FAKE_BRIDGE_SCRIPT = `
    window.postedMessages = [];
    window.ReactNativeWebView = { postMessage: data => postedMessages.push(data) };
`;

/** Resolves to whether `player.currentTime` changes within 300 ms. */
export const IS_ADVANCING_EXPRESSION = `new Promise(resolve => {
    const startTimeSec = player.currentTime;
    setTimeout(() => resolve(player.currentTime !== startTimeSec), 300);
})`;

export function createInstallScript(config: Partial<PageConfig>): string {
    return createPageScript({ ...DEFAULT_CONFIG, ...config });
}

export function createConfigureScript(config: Partial<PageConfig>): string {
    return createCommandScript({ type: 'configure', config: { ...DEFAULT_CONFIG, ...config } });
}

export function createTimeoutScript(timeouts: Partial<PlaybackTimeouts>): string {
    return createCommandScript({
        type: 'setPlaybackTimeout',
        timeoutMs: null,
        blockStartsAt: null,
        pauseTimeoutMs: null,
        ...timeouts,
    });
}
