import { getNativeMember, getShadowRoot } from './dependencies';
import { getBodyBox, getElementBox, type ElementBox } from './elementBox';
import { createChildReader, isCollapsedChild, isElement, isText } from './renderedTree';

interface TextListener {
    /** Receives each document and shadow root before its content. */
    onRoot(root: Node): void;
    onText(node: Text): void;
    onSeparator(separator: string): void;
}

interface TextWalker {
    hasNextNode(): boolean;
    visitNextNode(): void;
}

/** An element whose children are being visited. */
interface Ancestor {
    element: Element;
    box: ElementBox;
    readNextChild(): Node | undefined;
}

/** No query contains it, so no match spans two blocks. */
const BLOCK_SEPARATOR = '\0';

/** Reports the text that the user can see, in rendering order. Uses a stack, so that it can pause after any node. */
export function createTextWalker({ onRoot, onText, onSeparator }: TextListener): TextWalker {
    const ancestors: Ancestor[] = [];

    function visitNextNode(): void {
        const { element, box, readNextChild } = ancestors[ancestors.length - 1] as Ancestor;
        const child = readNextChild();
        if (!child) {
            popAncestor();
        } else if (isElement(child)) {
            visitElement(child, box.isVisible && isCollapsedChild(element, child) ? 'unknown' : box.area);
        } else if (box.isVisible && isText(child)) {
            onText(child);
        }
    }

    /** `target` is null for a hidden or cross-origin frame. */
    function visitDocument(target: Document | null): void {
        if (!target) {
            return;
        }
        onRoot(target);
        const body = getNativeMember(target, 'body');
        if (body) {
            pushAncestor(body, getBodyBox(body));
        }
    }

    function visitElement(element: Element, parentArea: ElementBox['area']): void {
        const box = getElementBox(element, parentArea);
        if (!box) {
            return;
        }
        if (element.localName === 'br') {
            onSeparator('\n');
        } else if ('contentDocument' in element) {
            onSeparator(BLOCK_SEPARATOR);
            visitDocument(box.isVisible ? (element as HTMLIFrameElement).contentDocument : null);
        } else {
            pushAncestor(element, box);
        }
    }

    function pushAncestor(element: Element, box: ElementBox): void {
        const shadowRoot = getShadowRoot(element);
        if (shadowRoot) {
            onRoot(shadowRoot);
        }
        if (box.isBlock) {
            onSeparator(BLOCK_SEPARATOR);
        }
        ancestors.push({ element, box, readNextChild: createChildReader(shadowRoot ?? element) });
    }

    function popAncestor(): void {
        if (ancestors.pop()?.box.isBlock) {
            onSeparator(BLOCK_SEPARATOR);
        }
    }

    visitDocument(document);
    return { hasNextNode: () => ancestors.length > 0, visitNextNode };
}
