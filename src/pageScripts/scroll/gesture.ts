// Measures what one touch or one run of wheel events scrolls, momentum included. It reads the offsets once per
// animation frame while they change, so it needs no scroll listener and ignores a page that scrolls itself.
import type { ScrollDirection } from '../../types/pageScript';
import { getElementPath } from '../dom/composedTree';
import { getNativeMember } from '../dom/nativeMembers';
import { isTopFrame, Math, performance, requestAnimationFrame, Set } from '../globals';
import { findLargeVideo } from './largeVideo';
import { cancelMomentum, extendScrollLock, getRootScroller, readScrollDeltaPx } from './scrollers';
import { recordScroll } from './scrollReport';

const IDLE_TIMEOUT_MS = 150;
/** A long task delays the offsets but not the momentum, so one frame adds at most this to the idle time. */
const MAX_FRAME_MS = 17;
/** Scrolling that continues for longer after the last input is the page's own. */
const MAX_MOMENTUM_MS = 5000;
/** The shortest swipe that turns a pager. */
const MIN_SWIPE_PX = 48;

interface Gesture {
    scrollers: Set<Element>;
    /** The elements that contain a large video. Empty without one. */
    videoPath: Element[];
    /** Null until the input has moved deliberately. */
    direction: ScrollDirection | null;
    swipePx: number;
    movedScroller: Element | null;
    isSwipeCounted: boolean;
}

let gesture: Gesture | null = null;
/** The scroller that `stopScrolling` halted, until the next gesture starts. */
let stoppedScroller: Element | null = null;
let inputTimestampMs = 0;
let idleMs = 0;
let isSampling = false;

export function isGestureMoving(): boolean {
    return isSampling && gesture !== null;
}

/** `leadPx` is how far the compositor may have scrolled down before it dispatched the first event. */
export function startGesture(eventPath: Element[], leadPx: number): void {
    stoppedScroller = null;
    if (isSampling) {
        sampleScrollers();
        countPagerSwipe();
    }
    // A child frame's viewport is not the screen, so its videos are never large.
    const videoPath = isTopFrame ? getElementPath(findLargeVideo(eventPath)) : [];
    const scrollers = new Set([...eventPath, getRootScroller()]);
    gesture = { scrollers, videoPath, direction: null, swipePx: 0, movedScroller: null, isSwipeCounted: false };
    for (const scroller of scrollers) {
        const deltaPx = Math.min(readScrollDeltaPx(scroller), leadPx);
        if (deltaPx > 0) {
            gesture.movedScroller = scroller;
            countScrolling(gesture, scroller, deltaPx);
        }
    }
}

/** `deltaPx` is a deliberate vertical movement of the input, positive for scrolling down, or else 0. */
export function moveGesture(deltaPx: number): void {
    // A touch that began before `stopScrolling` still reaches the page, under the app's sheet.
    if (stoppedScroller && !extendScrollLock()) {
        cancelMomentum(stoppedScroller);
    }
    if (gesture && deltaPx !== 0) {
        gesture.swipePx += deltaPx;
        gesture.direction = deltaPx > 0 ? 'down' : 'up';
        // Reported even if nothing scrolls, since a page may fit the viewport once the toolbar has collapsed.
        if (deltaPx < 0) {
            recordScroll({ direction: 'up' });
        }
    }
    inputTimestampMs = performance.now();
    idleMs = 0;
    if (gesture?.direction && !isSampling) {
        isSampling = true;
        requestSample(inputTimestampMs);
    }
}

export function cancelGesture(): void {
    gesture = null;
}

export function stopScrolling(): void {
    if (gesture?.movedScroller) {
        stoppedScroller = gesture.movedScroller;
        cancelMomentum(stoppedScroller);
    }
    cancelGesture();
}

function requestSample(previousTimestampMs: number): void {
    requestAnimationFrame(() => {
        const timestampMs = performance.now();
        idleMs += Math.min(timestampMs - previousTimestampMs, MAX_FRAME_MS);
        sampleScrollers();
        isSampling = idleMs < IDLE_TIMEOUT_MS && timestampMs - inputTimestampMs < MAX_MOMENTUM_MS;
        if (isSampling) {
            requestSample(timestampMs);
        } else {
            countPagerSwipe();
        }
    });
}

function sampleScrollers(): void {
    if (!gesture?.direction) {
        return;
    }
    for (const scroller of gesture.scrollers) {
        const deltaPx = readScrollDeltaPx(scroller);
        if (deltaPx !== 0) {
            idleMs = 0;
            gesture.movedScroller = scroller;
        }
        // A change against the input's direction is a bounce, or a pager that recycles its slides.
        if (deltaPx > 0 && gesture.direction === 'down') {
            countScrolling(gesture, scroller, deltaPx);
        }
    }
}

function countScrolling({ videoPath }: Gesture, scroller: Element, deltaPx: number): void {
    // One video is one screen, also in a pager that leaves room for the site's own bars.
    recordScroll(
        videoPath.includes(scroller)
            ? { direction: 'down', videoCount: deltaPx / getNativeMember(scroller, 'clientHeight') }
            : { direction: 'down', distancePx: deltaPx },
    );
}

/** A pager that is moved by transforms changes no scroll offset. */
function countPagerSwipe(): void {
    if (
        gesture?.videoPath.length &&
        gesture.swipePx >= MIN_SWIPE_PX &&
        !gesture.movedScroller &&
        !gesture.isSwipeCounted
    ) {
        gesture.isSwipeCounted = true;
        recordScroll({ direction: 'down', videoCount: 1 });
    }
}
