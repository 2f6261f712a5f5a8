import { getComputedStyle } from './dependencies';
import { getContentArea, getDocumentArea, type Area } from './reachableArea';

/** How an element renders its content. */
export interface ElementBox {
    isBlock: boolean;
    /** Applies to the element's own text. A descendant can differ. */
    isVisible: boolean;
    /** Null if the user cannot reach the content, and 'unknown' inside a closed `<details>`. */
    area: Area | 'unknown' | null;
}

/** The children of these elements have a visible computed style, but no text box. */
const UNRENDERED_CONTENT_TAG =
    /^(audio|canvas|defs|desc|metadata|meter|noscript|progress|script|select|style|symbol|textarea|title|video)$/;

const BLOCK_TAG =
    /^(article|aside|blockquote|caption|dd|details|div|dt|figcaption|footer|h[1-6]|header|li|nav|p|pre|rt|section|summary|td|th)$/;

export function getBodyBox(body: Element): ElementBox {
    return { isBlock: true, isVisible: isVisible(getComputedStyle(body)), area: getDocumentArea(body) };
}

/** Returns null if nothing inside `element` is rendered. */
export function getElementBox(element: Element, parentArea: ElementBox['area']): ElementBox | null {
    if (UNRENDERED_CONTENT_TAG.test(element.localName)) {
        return null;
    }
    return parentArea === 'unknown' ? estimateBox(element) : computeBox(element, parentArea);
}

function computeBox(element: Element, parentArea: Area | null): ElementBox | null {
    const style = getComputedStyle(element);
    const { display } = style;
    // Reading `style` is most of a search's cost, and these elements cannot clip, position or skip their content.
    if (display === 'inline' || display === 'contents') {
        return { isBlock: false, isVisible: parentArea !== null && isVisible(style), area: parentArea };
    }
    if (display === 'none' || style.contentVisibility === 'hidden') {
        return null;
    }
    const area = getContentArea(element, style, parentArea);
    return { isBlock: !/^(inline|ruby$)/.test(display), isVisible: area !== null && isVisible(style), area };
}

/** Uses only the markup, because reading a style inside a closed `<details>` makes Chromium lay out the page again. */
function estimateBox(element: Element): ElementBox | null {
    const isHidden = element.hasAttribute('hidden') || (element as Partial<HTMLElement>).style?.display === 'none';
    return isHidden ? null : { isBlock: BLOCK_TAG.test(element.localName), isVisible: true, area: 'unknown' };
}

function isVisible({ visibility }: CSSStyleDeclaration): boolean {
    return visibility === 'visible';
}
