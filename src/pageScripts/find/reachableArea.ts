import { getComputedStyle, Math } from './dependencies';
import { getWindow } from './renderedTree';

type Interval = [start: number, end: number];

/** The region that the user can see or scroll to, in the client coordinates of one document. */
export interface Area {
    x: Interval;
    y: Interval;
}

const UNBOUNDED: Interval = [-Infinity, Infinity];

const CLIPPING_OVERFLOW = /hidden|clip/;
/** Text for screen readers is conventionally clipped to one pixel. */
const MAX_COLLAPSED_SIZE = 1;

/** Ignores a vertical `overflow: hidden`, with which a page locks scrolling only while it shows a dialog. */
export function getDocumentArea(body: Element): Area {
    const root = body.parentNode as Element;
    const { left, top } = root.getBoundingClientRect();
    const { overflowX, direction, writingMode } = getComputedStyle(body);
    const viewport = getViewportArea(root);
    const scrollArea = getScrollArea(viewport, body.scrollLeft - left, body.scrollTop - top, direction + writingMode);
    const isClipped = CLIPPING_OVERFLOW.test(overflowX + getComputedStyle(root).overflowX);
    return { x: isClipped ? viewport.x : scrollArea.x, y: scrollArea.y };
}

/**
 * Returns the area for the content of `element`, or null if it is off screen, collapsed or a transparent overlay.
 * Its `display` must not be `inline` or `contents`.
 */
export function getContentArea(element: Element, style: CSSStyleDeclaration, parentArea: Area | null): Area | null {
    const { position } = style;
    const area = position === 'fixed' ? getViewportArea(element) : parentArea;
    const isOutOfFlow = position === 'fixed' || position === 'absolute';
    const hasOverflowClip = style.overflow !== 'visible';
    if (!area || !(isOutOfFlow || hasOverflowClip)) {
        return area;
    }

    const { left, right, top, bottom } = element.getBoundingClientRect();
    const box: Area = { x: [left, right], y: [top, bottom] };
    const isCollapsed = hasOverflowClip && Math.min(right - left, bottom - top) <= MAX_COLLAPSED_SIZE;
    // Transparent content in the normal flow is usually waiting to fade in on scroll.
    const isTransparent = isOutOfFlow && style.opacity === '0';
    if (isCollapsed || isTransparent || isOutside(box.x, area.x) || isOutside(box.y, area.y)) {
        return null;
    }
    if (!hasOverflowClip) {
        return area;
    }
    const flow = style.direction + style.writingMode + style.flexDirection;
    const scrollArea = getScrollArea(box, element.scrollLeft, element.scrollTop, flow);
    // A static element does not clip its absolutely positioned descendants.
    const clipArea = position === 'static' ? area : box;
    return {
        x: (CLIPPING_OVERFLOW.test(style.overflowX) ? clipArea : scrollArea).x,
        y: (CLIPPING_OVERFLOW.test(style.overflowY) ? clipArea : scrollArea).y,
    };
}

function getViewportArea(element: Element): Area {
    const { innerWidth, innerHeight } = getWindow(element);
    return { x: [0, innerWidth], y: [0, innerHeight] };
}

/** Scrolling reaches everything after the scroll origin, whose corner depends on the CSS values in `flow`. */
function getScrollArea({ x, y }: Area, scrollLeft: number, scrollTop: number, flow: string): Area {
    if (/reverse|vertical/.test(flow)) {
        return { x: UNBOUNDED, y: UNBOUNDED };
    }
    return {
        x: flow.includes('rtl') ? [-Infinity, x[1] - scrollLeft] : [x[0] - scrollLeft, Infinity],
        y: [y[0] - scrollTop, Infinity],
    };
}

/** Tolerates an overlap below one pixel. An empty box on an edge is inside, since its content can overflow it. */
function isOutside([start, end]: Interval, [min, max]: Interval): boolean {
    return (start < min - 1 && end < min + 1) || (start > max - 1 && end > max + 1);
}
