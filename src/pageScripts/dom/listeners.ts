const registrations: { target: EventTarget; type: string; listener: EventListener }[] = [];

/** Adds a capturing listener to `window` or `document`, which runs before the page's own listeners. */
export function addGlobalListener<E extends Event>(
    target: Window | Document,
    type: string,
    listener: (event: E) => void,
): void {
    registrations.push({ target, type, listener: listener as EventListener });
    target.addEventListener(type, listener as EventListener, true);
}

/** `document.open()` removes every listener along with the root element, but keeps mutation observers. */
export function preserveListeners(): void {
    new MutationObserver(() => {
        registrations.forEach(({ target, type, listener }) => target.addEventListener(type, listener, true));
    }).observe(document, { childList: true });
}
