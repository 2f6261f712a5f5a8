import type { CDPSession, Page } from 'playwright-core';
import type { PageOutput } from '../protocol.mts';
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

const STALE_FRAME_RETRY_MS = 100;

export function createScreencast(page: Page, cdp: CDPSession, sendOutput: (output: PageOutput) => void): Screencast {
    let pageScale = 1;
    let isStreaming = false;

    function stopStream() {
        isStreaming = false;
        return cdp.send('Page.stopScreencast');
    }

    function restartStream() {
        return Promise.all([
            cdp.send('Page.stopScreencast'),
            cdp.send('Page.startScreencast', { format: 'jpeg', quality: 90 }),
        ]);
    }

    cdp.on('Page.screencastFrame', ({ data, metadata, sessionId }) => {
        pageScale = metadata.pageScaleFactor;
        sendOutput({ type: 'frame', jpegBase64: data });
        cdp.send('Page.screencastFrameAck', { sessionId }).catch(logUnexpectedError);
        // A frame can predate a resize, and a static page would send no further one.
        if (isStreaming && Math.round(metadata.deviceHeight) !== page.viewportSize()?.height) {
            setTimeout(() => isStreaming && restartStream().catch(logUnexpectedError), STALE_FRAME_RETRY_MS);
        }
    });

    return {
        async startStream(width, height) {
            await page.setViewportSize({ width, height });
            isStreaming = true;
            await restartStream();
        },
        stopStream,
        convertToPagePoint: ({ x, y }) => ({ x: x / pageScale, y: y / pageScale }),
    };
}
