import { getNativeMember } from './dom/nativeMembers';
import type { StyleRoot } from './dom/styleSheet';
import { CURRENT_HIGHLIGHT_NAME, MATCH_HIGHLIGHT_NAME, WEBKIT_CONDITION } from './find/highlightConstants';
import { CSS, CSSStyleSheet, WeakMap } from './globals';

/** The two backgrounds differ in lightness, so that they stay distinct in grayscale. */
function createRules(selector: string): string {
    return (
        `${selector}::highlight(${MATCH_HIGHLIGHT_NAME}){background-color:#ffe066;color:#000}` +
        `${selector}::highlight(${CURRENT_HIGHLIGHT_NAME}){background-color:#c2410c;color:#fff}`
    );
}

// Chromium inherits highlight styles from `:root`, and `*` would double the time of each style recalculation.
// WebKit does not inherit them, and matches `*` at no measurable cost.
const HIGHLIGHT_CSS = `${createRules(':root')}@supports ${WEBKIT_CONDITION}{${createRules('*')}}`;

const sheetsByRoot = new WeakMap<StyleRoot, CSSStyleSheet>();

/** Runs at document start, because a later change of sheets recalculates the style of every element in one task. */
export function installHighlightSheet(): void {
    if (CSS.highlights) {
        attachHighlightSheet(document, window);
    }
}

/** Has no effect while `root` still has the sheet. `root` can adopt only a sheet that its own `frame` constructed. */
export function attachHighlightSheet(root: StyleRoot, frame: typeof window): void {
    const sheets = getNativeMember(root, 'adoptedStyleSheets');
    if (!sheets.some(sheet => sheet === sheetsByRoot.get(root))) {
        const sheet = frame === window ? new CSSStyleSheet() : new frame.CSSStyleSheet();
        sheet.replaceSync(HIGHLIGHT_CSS);
        sheets.push(sheet);
        sheetsByRoot.set(root, sheet);
    }
}
