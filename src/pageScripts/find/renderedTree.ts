// Node types are tested without `instanceof`, which fails for the nodes of a child frame.

const ELEMENT_NODE = 1;
const TEXT_NODE = 3;
const CHILD_BATCH_SIZE = 10;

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

/**
 * Returns a function that returns the next rendered child on each call. It reads from a copy, which stays valid when
 * the page removes a child between two slices. The copy grows in batches, since `parent` can have 100,000 children.
 */
export function createChildReader(parent: Element | ShadowRoot): () => Node | undefined {
    const children = (parent as Partial<HTMLSlotElement>).assignedNodes?.() ?? [];
    let uncopiedChild = children.length === 0 ? parent.firstChild : null;
    let childIndex = -1;
    return () => {
        for (let count = 0; uncopiedChild && count < CHILD_BATCH_SIZE; count += 1) {
            children.push(uncopiedChild);
            uncopiedChild = uncopiedChild.nextSibling;
        }
        childIndex += 1;
        return children[childIndex];
    };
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
