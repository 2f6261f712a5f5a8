/** Captured at document start, because a page's own `const CSS` or `function Highlight() {}` hides the global. */
export const { CSS, Highlight, getComputedStyle } = window;

/** Reads through the prototype, because an element such as `<img name="title">` hides the property of its name. */
export function getDocumentProperty<K extends keyof Document>(target: Document, name: K): Document[K] {
    return Reflect.get(Object.getPrototypeOf(target), name, target);
}
