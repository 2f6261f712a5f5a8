/** `scrollIntoView` accepts only an element, and the element around `range` can be taller than the viewport. */
export function scrollToRange(range: Range): void {
    for (let element = getRenderedParent(range.startContainer); element; element = getRenderedParent(element)) {
        if (element !== document.scrollingElement) {
            scrollContainer(element, element.getBoundingClientRect(), range);
        }
    }
    // The visual viewport excludes the area under the keyboard.
    const { width, height } = window.visualViewport ?? { width: innerWidth, height: innerHeight };
    scrollContainer(window, new DOMRect(0, 0, width, height), range);
}

function getRenderedParent(node: Node): Element | null {
    const parent = (node as Element | Text).assignedSlot ?? node.parentNode;
    if (parent instanceof ShadowRoot) {
        return parent.host;
    }
    return parent instanceof Element ? parent : null;
}

/** Centers `range` on each axis on which it exceeds `bounds`. Has no effect on a container that cannot scroll. */
function scrollContainer(container: Element | Window, bounds: DOMRect, range: Range): void {
    const { left, right, top, bottom } = range.getBoundingClientRect();
    container.scrollBy({
        left: left < bounds.left || right > bounds.right ? (left + right - bounds.left - bounds.right) / 2 : 0,
        top: top < bounds.top || bottom > bounds.bottom ? (top + bottom - bounds.top - bounds.bottom) / 2 : 0,
        behavior: 'instant',
    });
}
