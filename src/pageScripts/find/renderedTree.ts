// Node types are tested without `instanceof`, which fails for the nodes of a child frame.
import { getShadowRoot } from '../dom/shadowRoots';

const ELEMENT_NODE = 1;
const TEXT_NODE = 3;

export function isElement(node: Node): node is Element {
    return node.nodeType === ELEMENT_NODE;
}

export function isText(node: Node): node is Text {
    return node.nodeType === TEXT_NODE;
}

/** Whether `parent` is a closed `<details>` that displays `child` only when open. */
export function isCollapsedChild(parent: Element, child: Node): parent is HTMLDetailsElement {
    return (
        parent.localName === 'details' &&
        !(parent as HTMLDetailsElement).open &&
        (child as Element).localName !== 'summary'
    );
}

export function forEachRenderedChild(element: Element, visitChild: (child: Node) => void): void {
    const assignedNodes = (element as Partial<HTMLSlotElement>).assignedNodes?.();
    if (assignedNodes?.length) {
        assignedNodes.forEach(visitChild);
        return;
    }
    // Several times faster than iterating `childNodes`.
    for (let child = (getShadowRoot(element) ?? element).firstChild; child; child = child.nextSibling) {
        visitChild(child);
    }
}

/** Crosses slots, shadow roots and same-origin frames. */
export function getRenderedParent(node: Node): Element | null {
    const parent = (node as Element | Text).assignedSlot ?? node.parentNode;
    if (!parent || isElement(parent)) {
        return parent;
    }
    return parent === node.ownerDocument ? getWindow(node).frameElement : (parent as ShadowRoot).host;
}

export function getWindow(node: Node): typeof window {
    return node.ownerDocument?.defaultView ?? window;
}
