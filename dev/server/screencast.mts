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

export function createScreencast(cdp: CDPSession, sendOutput: (output: PageOutput) => void): Screencast {
    let pageScale = 1;
    const stopStream = () => cdp.send('Page.stopScreencast');

    cdp.on('Page.screencastFrame', ({ data, metadata, sessionId }) => {
        pageScale = metadata.pageScaleFactor;
        sendOutput({ type: 'frame', jpegBase64: data });
        cdp.send('Page.screencastFrameAck', { sessionId }).catch(logUnexpectedError);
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
            await cdp.send('Page.startScreencast', { format: 'jpeg', quality: 90 });
        },
        stopStream,
        convertToPagePoint: ({ x, y }) => ({ x: x / pageScale, y: y / pageScale }),
    };
}
