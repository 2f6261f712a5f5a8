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
    toPagePoint(point: Point): Point;
}

export function createScreencast(page: Page, cdp: CDPSession, sendOutput: (output: PageOutput) => void): Screencast {
    let pageScale = 1;

    cdp.on('Page.screencastFrame', ({ data, metadata, sessionId }) => {
        pageScale = metadata.pageScaleFactor;
        sendOutput({ type: 'frame', jpegBase64: data });
        cdp.send('Page.screencastFrameAck', { sessionId }).catch(logUnexpectedError);
    });

    const stopStream = () => cdp.send('Page.stopScreencast');

    return {
        async startStream(width, height) {
            await stopStream();
            await page.setViewportSize({ width, height });
            await cdp.send('Page.startScreencast', { format: 'jpeg', quality: 90 });
        },
        stopStream,
        toPagePoint: ({ x, y }) => ({ x: x / pageScale, y: y / pageScale }),
    };
}
