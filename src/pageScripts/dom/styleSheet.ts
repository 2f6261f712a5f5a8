export type StyleRoot = Document | ShadowRoot;

export interface InjectedSheet {
    /** Has no effect while `root` still has the sheet. */
    attachTo(root: StyleRoot): void;
    detachFrom(root: StyleRoot): void;
}

/** Prefers an adopted sheet, which no Content Security Policy blocks. Safari has them from 16.4. */
export function createInjectedSheet(cssText: string): InjectedSheet {
    return 'adoptedStyleSheets' in document ? createAdoptedSheet(cssText) : createElementSheet(cssText);
}

function createAdoptedSheet(cssText: string): InjectedSheet {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(cssText);
    return {
        attachTo(root) {
            if (!root.adoptedStyleSheets.includes(sheet)) {
                root.adoptedStyleSheets = [...root.adoptedStyleSheets, sheet];
            }
        },
        detachFrom(root) {
            if (root.adoptedStyleSheets.includes(sheet)) {
                root.adoptedStyleSheets = root.adoptedStyleSheets.filter(adoptedSheet => adoptedSheet !== sheet);
            }
        },
    };
}

function createElementSheet(cssText: string): InjectedSheet {
    const elementsByRoot = new WeakMap<StyleRoot, HTMLStyleElement>();
    return {
        attachTo(root) {
            const parent = root instanceof ShadowRoot ? root : root.head;
            if (parent && elementsByRoot.get(root)?.parentNode !== parent) {
                const element = document.createElement('style');
                element.textContent = cssText;
                elementsByRoot.set(root, element);
                parent.append(element);
            }
        },
        detachFrom(root) {
            elementsByRoot.get(root)?.remove();
        },
    };
}
