import { getShadowRoot } from '../dom/shadowRoots';

/** Returns the visible text nodes in rendering order, grouped by block. A match can span the nodes of one block. */
export function collectTextBlocks(root: Element): Text[][] {
    const blocks: Text[][] = [];
    let currentBlock: Text[] = [];

    function endBlock(): void {
        if (currentBlock.length > 0) {
            blocks.push(currentBlock);
            currentBlock = [];
        }
    }

    function visitElement(element: Element): void {
        const { display, visibility, contentVisibility } = getComputedStyle(element);
        if (display === 'none' || contentVisibility === 'hidden') {
            return;
        }
        const isInline = (display.startsWith('inline') || display === 'contents') && element.localName !== 'br';
        if (!isInline) {
            endBlock();
        }
        for (const child of getRenderedChildren(element)) {
            if (child instanceof Element) {
                visitElement(child);
            } else if (child instanceof Text && visibility === 'visible') {
                currentBlock.push(child);
            }
        }
        if (!isInline) {
            endBlock();
        }
    }

    visitElement(root);
    endBlock();
    return blocks;
}

function getRenderedChildren(element: Element): Iterable<Node> {
    if (element instanceof HTMLSlotElement && element.assignedNodes().length > 0) {
        return element.assignedNodes();
    }
    if (element instanceof HTMLDetailsElement && !element.open) {
        return element.querySelectorAll(':scope > summary');
    }
    return (getShadowRoot(element) ?? element).childNodes;
}
