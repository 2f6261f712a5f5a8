import type { CDPSession } from 'playwright-core';
import { DEVICE_SCALE_FACTOR, type PageOutput } from '../protocol.mts';
import { logUnexpectedError } from './taskQueue.mts';

interface Point {
    x: number;
    y: number;
}

export interface Screencast {
    startStream(width: number, height: number): Promise<void>;
    stopStream(): Promise<unknown>;
    /** Converts a point in the streamed frame to CSS pixels, which differ on a zoomed-out desktop page. */
    convertToPagePoint(point: Point): Point;
}

const REFRESH_DELAY_MS = 200;

export function createScreencast(cdp: CDPSession, sendOutput: (output: PageOutput) => void): Screencast {
    let pageScale = 1;
    let previousFrame = '';
    let isStreaming = false;
    let refreshTimeout: NodeJS.Timeout | undefined;

    function startCapture() {
        isStreaming = true;
        return cdp.send('Page.startScreencast', { format: 'jpeg', quality: 90 });
    }

    function stopStream() {
        isStreaming = false;
        return cdp.send('Page.stopScreencast');
    }

    /** Chromium drops frames while earlier ones are unacknowledged, even an animation's last. A restart sends it. */
    function refreshFrame() {
        if (isStreaming) {
            Promise.all([stopStream(), startCapture()]).catch(handleRefreshError);
        }
    }

    function scheduleRefresh() {
        clearTimeout(refreshTimeout);
        refreshTimeout = setTimeout(refreshFrame, REFRESH_DELAY_MS);
    }

    /** A restart fails while a navigation commits, which would leave the stream stopped. */
    function handleRefreshError(error: unknown) {
        if (String(error).includes('Not attached to an active page')) {
            scheduleRefresh();
        }
        logUnexpectedError(error);
    }

    cdp.on('Page.screencastFrame', ({ data, metadata, sessionId }) => {
        pageScale = metadata.pageScaleFactor;
        sendOutput({ type: 'frame', jpegBase64: data });
        cdp.send('Page.screencastFrameAck', { sessionId }).catch(logUnexpectedError);
        if (data !== previousFrame) {
            previousFrame = data;
            scheduleRefresh();
        }
    });

    return {
        async startStream(width, height) {
            await stopStream();
            // Playwright's setViewportSize also resizes the window, which sometimes leaves frames at the window's size.
            await cdp.send('Emulation.setDeviceMetricsOverride', {
                width,
                height,
                deviceScaleFactor: DEVICE_SCALE_FACTOR,
                mobile: true,
            });
            await startCapture();
        },
        stopStream,
        convertToPagePoint: ({ x, y }) => ({ x: x / pageScale, y: y / pageScale }),
    };
}
