import type { CDPSession } from 'playwright-core';
import type { TouchAction } from '../protocol.mts';
import type { Screencast } from './screencast.mts';

const LONG_PRESS_MS = 500;
/** Chromium starts to scroll once a touch has moved this far. */
const TOUCH_SLOP = 15;

/** Returns a function that replays the client's pointer events as touch input. */
export function createTouchInput(cdp: CDPSession, screencast: Screencast): (action: TouchAction) => Promise<unknown> {
    let start = { x: 0, y: 0, timestampMs: 0 };
    let serverStartTimeMs = 0;
    let hasMoved = false;

    return action => {
        if (action.phase === 'touchStart') {
            start = action;
            serverStartTimeMs = Date.now();
            hasMoved = false;
        }
        hasMoved ||= Math.hypot(action.x - start.x, action.y - start.y) > TOUCH_SLOP;
        const elapsedMs = action.timestampMs - start.timestampMs;
        const isTouching = action.phase === 'touchStart' || action.phase === 'touchMove';
        const isLongPressEnd = !isTouching && !hasMoved && elapsedMs >= LONG_PRESS_MS;
        return cdp.send('Input.dispatchTouchEvent', {
            // Chromium would click after an injected touch of any duration. A phone does not after a long press.
            type: isLongPressEnd ? 'touchCancel' : action.phase,
            touchPoints: isTouching ? [screencast.convertToPagePoint(action)] : [],
            // A fling's velocity comes from the timestamps, so they keep the client's intervals despite socket delays.
            timestamp: (serverStartTimeMs + elapsedMs) / 1000,
        });
    };
}
