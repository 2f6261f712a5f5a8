import type { StyleRoot } from '../dom/styleSheet';
import { getComputedStyle } from './dependencies';
import { getRenderedParent, getWindow, isCollapsedChild } from './renderedTree';

/** Fractions of a container's height, tried in order. A match that is covered at each of them ends up centered. */
const ALIGNMENTS = [0.5, 0.85, 0.15, 0.5];

export function revealRange(range: Range): void {
    openAncestors(range.startContainer);
    scrollAncestors(range, null);
    for (const alignment of ALIGNMENTS) {
        if (!isCovered(range)) {
            return;
        }
        scrollAncestors(range, alignment);
    }
}

function openAncestors(node: Node): void {
    const parent = getRenderedParent(node);
    if (parent) {
        if (isCollapsedChild(parent, node)) {
            parent.open = true;
        }
        openAncestors(parent);
    }
}

/**
 * A null `alignment` scrolls only the ancestors that clip `range`. `scrollIntoView` is no alternative: it accepts only
 * an element, and the element around `range` can be taller than the viewport.
 */
function scrollAncestors(range: Range, alignment: number | null): void {
    for (let element = getRenderedParent(range.startContainer); element; element = getRenderedParent(element)) {
        const rect = getRangeRect(range, element);
        const { x, y, width, height } = getVisibleBox(element);
        const isOutsideX = rect.x < x || rect.right > x + width;
        const isOutsideY = rect.y < y || rect.bottom > y + height;
        // The user could not scroll an element with `overflow: hidden` back.
        const shouldAlign = alignment !== null && getComputedStyle(element).overflowY !== 'hidden';
        element.scrollBy({
            left: isOutsideX ? rect.x - x - (width - rect.width) / 2 : 0,
            top: isOutsideY || shouldAlign ? rect.y - y - (height - rect.height) * (alignment ?? 0.5) : 0,
            behavior: 'instant',
        });
    }
}

/** Whether another element, such as a sticky header, is over `range` in its own frame or an enclosing one. */
function isCovered(range: Range): boolean {
    for (let element = getRenderedParent(range.startContainer); element; element = getWindow(element).frameElement) {
        const { x, top, bottom } = getRangeRect(range, element);
        for (const y of [top + 1, bottom - 1]) {
            if (!element.contains((element.getRootNode() as StyleRoot).elementFromPoint(x + 1, y))) {
                return true;
            }
        }
    }
    return false;
}

/** Returns the rectangle of `range` in the client coordinates of the frame of `ancestor`. */
function getRangeRect(range: Range, ancestor: Element): DOMRect {
    const rect = range.getBoundingClientRect();
    for (let node = range.startContainer; node.ownerDocument !== ancestor.ownerDocument;) {
        const frame = getWindow(node).frameElement as Element;
        const { x, y } = frame.getBoundingClientRect();
        rect.x += x;
        rect.y += y;
        node = frame;
    }
    return rect;
}

function getVisibleBox(element: Element): Pick<DOMRect, 'x' | 'y' | 'width' | 'height'> {
    if (element !== element.ownerDocument.scrollingElement) {
        return element.getBoundingClientRect();
    }
    // The visual viewport excludes the area under the keyboard.
    const { width, height } = getWindow(element).visualViewport as VisualViewport;
    return { x: 0, y: 0, width, height };
}
