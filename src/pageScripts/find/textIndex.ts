import { foldText } from '../../utils/foldText';
import { getNativeMember } from '../dom/nativeMembers';
import { getShadowRoot } from '../dom/shadowRoots';
import { getComputedStyle } from '../globals';
import { getContentArea, getDocumentArea, UNKNOWN_AREA, type Area } from './reachableArea';
import { forEachRenderedChild, isCollapsedChild, isElement, isText } from './renderedTree';

export interface TextSegment {
    node: Text;
    /** The index in `TextIndex.text` at which the text of `node` starts. */
    startIndex: number;
    /** The offset in `node` of each folded character. Computed when a match first needs it. */
    nodeOffsets?: number[];
}

export interface TextIndex {
    /** The folded text that the user can see, in rendering order. */
    text: string;
    segments: TextSegment[];
}

/** No query contains it, so no match spans two blocks. */
const BLOCK_SEPARATOR = '\0';

/** The children of these elements have a visible computed style, but no text box. */
const UNRENDERED_CONTENT_TAG =
    /^(audio|canvas|defs|desc|metadata|meter|noscript|progress|script|select|style|symbol|textarea|title|video)$/;

/** Calls `onVisitRoot` with each document and shadow root that it reads. */
export function createTextIndex(onVisitRoot: (root: Node) => void): TextIndex {
    const index: TextIndex = { text: '', segments: [] };

    /** `target` is null for a cross-origin frame. */
    function visitDocument(target: Document | null): void {
        if (!target) {
            return;
        }
        onVisitRoot(target);
        const body = getNativeMember(target, 'body');
        if (body) {
            visitChildren(body, getComputedStyle(body), getDocumentArea(body));
        }
    }

    function visitElement(element: Element, parentArea: Area | null): void {
        const { localName } = element;
        const style = getComputedStyle(element);
        const { display } = style;
        if (display === 'none' || style.contentVisibility === 'hidden' || UNRENDERED_CONTENT_TAG.test(localName)) {
            return;
        }
        const area = getContentArea(element, style, parentArea);
        const isFrame = 'contentDocument' in element;
        const separator = !isFrame && /^(inline|contents|ruby$)/.test(display) ? '' : BLOCK_SEPARATOR;
        index.text += localName === 'br' ? '\n' : separator;
        if (!isFrame) {
            visitChildren(element, style, area);
        } else if (isVisible(style, area)) {
            visitDocument((element as HTMLIFrameElement).contentDocument);
        }
        index.text += separator;
    }

    function visitChildren(element: Element, style: CSSStyleDeclaration, area: Area | null): void {
        const shadowRoot = getShadowRoot(element);
        if (shadowRoot) {
            onVisitRoot(shadowRoot);
        }
        forEachRenderedChild(element, child => {
            if (isElement(child)) {
                visitElement(child, area && isCollapsedChild(element, child) ? UNKNOWN_AREA : area);
            } else if (isText(child) && isVisible(style, area)) {
                index.segments.push({ node: child, startIndex: index.text.length });
                index.text += foldText(child.data);
            }
        });
    }

    visitDocument(document);
    return index;
}

function isVisible(style: CSSStyleDeclaration, area: Area | null): boolean {
    return area !== null && !/hidden|collapse/.test(style.visibility);
}
