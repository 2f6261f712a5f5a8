import { CSSStyleSheet, Document, ShadowRoot, WeakMap } from '../globals';
import { getNativeMember, nativeDocument, setNativeMember } from './nativeMembers';

export type StyleRoot = Document | ShadowRoot;

/** No event reports that the page has replaced `adoptedStyleSheets`, so a lasting sheet is attached repeatedly. */
export const REATTACH_INTERVAL_MS = 250;

export interface InjectedSheet {
    /** Has no effect while `root` still has the sheet. */
    attachTo(root: StyleRoot): void;
    detachFrom(root: StyleRoot): void;
}

/** Prefers an adopted sheet, which no Content Security Policy blocks. Safari has them from 16.4. */
export function createInjectedSheet(cssText: string): InjectedSheet {
    return 'adoptedStyleSheets' in Document.prototype ? createAdoptedSheet(cssText) : createElementSheet(cssText);
}

function createAdoptedSheet(cssText: string): InjectedSheet {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(cssText);
    return {
        attachTo(root) {
            const sheets = getNativeMember(root, 'adoptedStyleSheets');
            if (!sheets.includes(sheet)) {
                setNativeMember(root, 'adoptedStyleSheets', [...sheets, sheet]);
            }
        },
        detachFrom(root) {
            const sheets = getNativeMember(root, 'adoptedStyleSheets');
            if (sheets.includes(sheet)) {
                const otherSheets = sheets.filter(adoptedSheet => adoptedSheet !== sheet);
                setNativeMember(root, 'adoptedStyleSheets', otherSheets);
            }
        },
    };
}

function createElementSheet(cssText: string): InjectedSheet {
    const elementsByRoot = new WeakMap<StyleRoot, HTMLStyleElement>();
    return {
        attachTo(root) {
            const parent = root instanceof ShadowRoot ? root : nativeDocument.head;
            if (parent && elementsByRoot.get(root)?.parentNode !== parent) {
                const element = nativeDocument.createElement('style');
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
