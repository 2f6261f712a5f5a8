// The direction comes from the input, not from scroll offsets, which also change on a bounce or a resize.
import { getEventPath } from '../dom/composedTree';
import { addInputListener } from '../dom/listeners';
import { postToTopFrame } from '../frames/frameMessages';
import { isTopFrame, Math } from '../globals';
import { cancelGesture, isGestureMoving, moveGesture, startGesture } from './gesture';
import { trackPlayingVideo } from './largeVideo';

/** Shorter movements are jitter. */
const MIN_TOUCH_MOVEMENT_PX = 24;
const MIN_WHEEL_MOVEMENT_PX = 4;

/** Where the touch was after its last deliberate movement. */
let anchor = { x: 0, y: 0 };

export function observeScrollInput(): void {
    trackPlayingVideo();
    addTouchListener('touchstart', (touch, event) => {
        anchor = getTouchPosition(touch);
        startGesture(getEventPath(event, touch), 0);
    });
    addTouchListener('touchmove', touch => {
        const position = getTouchPosition(touch);
        const deltaX = anchor.x - position.x;
        const deltaY = anchor.y - position.y;
        const isDeliberate = Math.hypot(deltaX, deltaY) >= MIN_TOUCH_MOVEMENT_PX;
        anchor = isDeliberate ? position : anchor;
        handleMovement(isDeliberate && Math.abs(deltaY) > Math.abs(deltaX) ? deltaY : 0);
    });
    addInputListener('wheel', event => {
        const { deltaX, deltaY } = event;
        if (Math.abs(deltaY) >= Math.max(Math.abs(deltaX), MIN_WHEEL_MOVEMENT_PX)) {
            handleScrollInput(getEventPath(event, event), deltaY);
        }
    });
}

/** For input that has no start event: the wheel, and a swipe that began in a child frame. */
export function handleScrollInput(eventPath: Element[], deltaPx: number): void {
    if (!isGestureMoving()) {
        startGesture(eventPath, deltaPx);
    }
    handleMovement(deltaPx);
}

function handleMovement(deltaPx: number): void {
    moveGesture(deltaPx);
    // The top frame receives no event when a swipe on an embedded video or advertisement scrolls it.
    if (!isTopFrame && deltaPx !== 0) {
        postToTopFrame({ type: 'scrollInput', deltaPx });
    }
}

function addTouchListener(type: 'touchstart' | 'touchmove', listener: (touch: Touch, event: Event) => void): void {
    addInputListener(type, event => {
        const [touch, secondTouch] = event.touches;
        if (touch && !secondTouch) {
            listener(touch, event);
        } else {
            cancelGesture();
        }
    });
}

/** A child frame moves with the touch that scrolls its parent, so its client coordinates stay constant. */
function getTouchPosition(touch: Touch): { x: number; y: number } {
    return { x: touch.clientX, y: isTopFrame ? touch.clientY : touch.screenY };
}
