// Combines the scrolling of all frames into the tab's `scroll` messages.
import type { PageMessage } from '../../types/pageScript';
import { postToTopFrame, type ScrollStep } from '../frames/frameMessages';
import { isTopFrame, setTimeout } from '../globals';
import { postPageMessage } from '../postPageMessage';
import { getRootScroller } from './scrollers';

const MIN_REPORT_GAP_MS = 500;
/** A longer step within one animation frame is a jump by the page. */
const MAX_STEP_SCREEN_COUNT = 10;

let pendingMessage: Extract<PageMessage, { type: 'scroll' }> | null = null;
let isThrottled = false;

export function recordScroll(step: ScrollStep): void {
    if (!isTopFrame) {
        postToTopFrame({ type: 'scrollStep', step });
        return;
    }
    const { direction, distancePx = 0, videoCount = 0 } = step;
    // An upward step has no distance, and comes from a touch listener, which must not read the layout.
    const screenCount = distancePx > 0 ? distancePx / getRootScroller().clientHeight : videoCount;
    if (screenCount >= 0 && screenCount <= MAX_STEP_SCREEN_COUNT) {
        pendingMessage = {
            type: 'scroll',
            screenCount: (pendingMessage?.screenCount ?? 0) + screenCount,
            videoScreenCount: (pendingMessage?.videoScreenCount ?? 0) + videoCount,
            direction,
        };
    }
    if (!isThrottled) {
        flushPendingMessage();
    }
}

function flushPendingMessage(): void {
    isThrottled = pendingMessage !== null;
    if (pendingMessage) {
        postPageMessage(pendingMessage);
        pendingMessage = null;
        setTimeout(flushPendingMessage, MIN_REPORT_GAP_MS);
    }
}
