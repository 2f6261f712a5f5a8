// Queries that cross the boundaries of open and closed shadow roots.
import { Element, HTMLElement, ShadowRoot } from '../globals';
import { getNativeMember, nativeDocument } from './nativeMembers';
import { getShadowRoot } from './shadowRoots';

interface ClientPoint {
    clientX: number;
    clientY: number;
}

/** Returns `node`, if it is an element, and the elements inside which it is rendered, innermost first. */
export function getElementPath(node: EventTarget | null | undefined): Element[] {
    const element = node instanceof ShadowRoot ? node.host : node;
    if (!(element instanceof Element)) {
        return [];
    }
    const parent = getNativeMember(element, 'assignedSlot') ?? getNativeMember(element, 'parentNode');
    return [element, ...getElementPath(parent)];
}

/** Unlike `composedPath()`, includes the elements of closed shadow roots. */
export function getEventPath({ target }: Event, { clientX, clientY }: ClientPoint): Element[] {
    return target instanceof Element
        ? getElementPath(findInnermostElement(target, root => root.elementFromPoint(clientX, clientY)))
        : [];
}

export function getFocusedElement(): HTMLElement | null {
    const { activeElement } = nativeDocument;
    const element = activeElement && findInnermostElement(activeElement, root => root.activeElement);
    return element instanceof HTMLElement ? element : null;
}

function findInnermostElement(host: Element, findInRoot: (root: ShadowRoot) => Element | null): Element {
    const root = getShadowRoot(host);
    const element = root && findInRoot(root);
    return element && root.contains(element) ? findInnermostElement(element, findInRoot) : host;
}
