import { Element, WeakMap } from '../globals';
import { addGlobalListener } from './listeners';
import { getNativeMember } from './nativeMembers';

const shadowRootsByHost = new WeakMap<Element, ShadowRoot>();
const registrations: { type: string; listener: EventListener }[] = [];

/** Unlike `host.shadowRoot`, also returns a closed root. */
export function getShadowRoot(host: Element): ShadowRoot | null {
    return shadowRootsByHost.get(host) ?? getNativeMember(host, 'shadowRoot');
}

export function findShadowRoots(parent: ParentNode): ShadowRoot[] {
    return [...getNativeMember(parent, 'querySelectorAll')('*')]
        .map(getShadowRoot)
        .filter(root => root !== null)
        .flatMap(root => [root, ...findShadowRoots(root)]);
}

/** Captures an event in the document and in every shadow root, since media and toggle events are not composed. */
export function addDeepListener(type: string, listener: EventListener): void {
    registrations.push({ type, listener });
    addGlobalListener(window, type, listener);
    findShadowRoots(document).forEach(registerShadowRoot);
}

export function trackShadowRoots(): void {
    const { attachShadow } = Element.prototype;
    Element.prototype.attachShadow = function (options) {
        const root = attachShadow.call(this, options);
        registerShadowRoot(root);
        return root;
    };
    // The parser creates declarative shadow roots without calling attachShadow.
    addGlobalListener(window, 'DOMContentLoaded', () => findShadowRoots(document).forEach(registerShadowRoot));
}

function registerShadowRoot(root: ShadowRoot): void {
    shadowRootsByHost.set(root.host, root);
    registrations.forEach(({ type, listener }) => root.addEventListener(type, listener, true));
}
