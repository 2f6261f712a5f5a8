import { getNativeMember, nativeDocument } from '../dom/nativeMembers';
import { clearTimeout, getComputedStyle, Math, requestAnimationFrame, setTimeout, WeakMap } from '../globals';

/** Long enough for the compositor to find that the momentum moves nothing, and to cancel it. */
const SCROLL_LOCK_MS = 200;

const metricsByScroller = new WeakMap<Element, { offset: number; contentHeight: number; height: number }>();
let scrollLock: { restoreOverflow(): void; timeoutId?: number } | null = null;

/** Returns the element whose scroll offset and client size are the viewport's. */
export function getRootScroller(): Element {
    return nativeDocument.scrollingElement ?? nativeDocument.documentElement;
}

/** Returns how far `scroller` has scrolled down since the previous call. It is negative for scrolling up. */
export function readScrollDeltaPx(scroller: Element): number {
    const height = getNativeMember(scroller, 'clientHeight');
    const contentHeight = getNativeMember(scroller, 'scrollHeight');
    // On iOS `scrollTop` exceeds its maximum during an overscroll bounce.
    const offset = Math.min(getNativeMember(scroller, 'scrollTop'), contentHeight - height);
    const previous = metricsByScroller.get(scroller) ?? { offset: 0, contentHeight, height };
    metricsByScroller.set(scroller, { offset, contentHeight, height });
    // Content that is sized by the viewport shifts the offset when the toolbar collapses.
    const isResized = height !== previous.height && contentHeight !== previous.contentHeight;
    return isResized ? 0 : offset - previous.offset;
}

/** No API cancels momentum. It ends when `scroller` is briefly not scrollable or, on iOS, is scrolled by a script. */
export function cancelMomentum(scroller: Element): void {
    getNativeMember(scroller, 'scrollBy')({ top: -1, behavior: 'instant' });
    const element = (scroller === getRootScroller() ? getViewportOverflowElement() : scroller) as HTMLElement;
    if (getComputedStyle(element).overflowY === 'hidden') {
        return;
    }
    const style = getNativeMember(element, 'style');
    const originalValue = style.overflowY;
    const originalPriority = style.getPropertyPriority('overflow-y');
    style.setProperty('overflow-y', 'hidden', 'important');
    scrollLock?.restoreOverflow();
    scrollLock = {
        ...scrollLock,
        restoreOverflow: () => style.setProperty('overflow-y', originalValue, originalPriority),
    };
    requestAnimationFrame(extendScrollLock);
}

/** Restarts the SCROLL_LOCK_MS of `cancelMomentum`. Returns false if they have already passed. */
export function extendScrollLock(): boolean {
    if (scrollLock) {
        clearTimeout(scrollLock.timeoutId);
        scrollLock.timeoutId = setTimeout(() => {
            scrollLock?.restoreOverflow();
            scrollLock = null;
        }, SCROLL_LOCK_MS);
    }
    return scrollLock !== null;
}

/** The viewport takes the body's `overflow` unless the root has one. Adding one to the root could clip the body. */
function getViewportOverflowElement(): HTMLElement {
    const { documentElement, body } = nativeDocument;
    return body && getComputedStyle(documentElement).overflow === 'visible' ? body : documentElement;
}
