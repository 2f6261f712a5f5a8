import { MutationObserver } from '../globals';
import { getNativeMember } from './nativeMembers';

const registrations: (() => void)[] = [];

/** Adds a capturing listener to `window` or `document`, which runs before the page's own listeners. */
export function addGlobalListener<E extends Event>(
    target: Window | Document,
    type: string,
    listener: (event: E) => void,
    options?: AddEventListenerOptions,
): void {
    const addListener = getNativeMember<EventTarget, 'addEventListener'>(target, 'addEventListener');
    const registerListener = () => addListener(type, listener as EventListener, { capture: true, ...options });
    registrations.push(registerListener);
    registerListener();
}

/** Ignores the events that a script dispatches. The listener is passive unless `options` are given. */
export function addInputListener<T extends keyof WindowEventMap>(
    type: T,
    listener: (event: WindowEventMap[T]) => void,
    options: AddEventListenerOptions = { passive: true },
): void {
    addGlobalListener(window, type, (event: WindowEventMap[T]) => event.isTrusted && listener(event), options);
}

/** `document.open()` removes every listener along with the root element, but keeps mutation observers. */
export function preserveListeners(): void {
    const observer = new MutationObserver(() => registrations.forEach(registerListener => registerListener()));
    observer.observe(document, { childList: true });
}
