// A named element shadows the member of that name on its document or form: `<img name="head">`, `<input name="style">`.
import { Object, Proxy, Reflect } from '../globals';

/** Reads `name` from the prototype of `target`, which no element shadows. A method is bound to `target`. */
export function getNativeMember<T extends object, K extends keyof T>(target: T, name: K): T[K] {
    const value: unknown = Reflect.get(Object.getPrototypeOf(target), name, target);
    return (typeof value === 'function' ? value.bind(target) : value) as T[K];
}

export function setNativeMember<T extends object, K extends keyof T>(target: T, name: K, value: T[K]): void {
    Reflect.set(Object.getPrototypeOf(target), name, value, target);
}

/** The members of `document`, without its named elements. It is not a node, so pass `document` as an argument. */
export const nativeDocument = new Proxy(document, {
    get: (target, name) => getNativeMember(target, name as keyof Document),
});
