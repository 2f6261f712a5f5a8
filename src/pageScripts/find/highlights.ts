import { getNativeMember } from '../dom/nativeMembers';
import type { StyleRoot } from '../dom/styleSheet';
import { CSS, CSSStyleSheet, Highlight, Map } from '../globals';
import { getWindow } from './renderedTree';

const MATCH_HIGHLIGHT_NAME = 'awhile-match';
const CURRENT_HIGHLIGHT_NAME = 'awhile-current-match';
const INVISIBLE_OUTLINE = '1px solid transparent';
const REPAINT_DURATION_MS = 100;

// The two backgrounds differ in lightness, so that they stay distinct in grayscale.
const HIGHLIGHT_CSS =
    `::highlight(${MATCH_HIGHLIGHT_NAME}){background-color:#ffe066;color:#000}` +
    `::highlight(${CURRENT_HIGHLIGHT_NAME}){background-color:#c2410c;color:#fff}`;

const sheetsByRoot = new Map<StyleRoot, CSSStyleSheet>();
const cleanups: (() => void)[] = [];

export function highlightMatch(range: Range, isCurrent: boolean): void {
    const frame = getWindow(range.startContainer);
    // Safari has custom highlights from 17.2.
    const registry: HighlightRegistry | undefined = (frame === window ? CSS : frame.CSS)?.highlights;
    if (registry) {
        const name = isCurrent ? CURRENT_HIGHLIGHT_NAME : MATCH_HIGHLIGHT_NAME;
        if (!registry.has(name)) {
            registry.set(name, new Highlight());
            cleanups.push(() => {
                // WebKit repaints on `Highlight.clear`, but not on `HighlightRegistry.delete`.
                registry.get(name)?.clear();
                registry.delete(name);
                repaintDocument(frame.document);
            });
        }
        registry.get(name)?.add(range);
        attachSheet(range.startContainer.getRootNode() as StyleRoot, frame);
    } else if (isCurrent) {
        const selection = frame.document.getSelection();
        selection?.empty();
        selection?.addRange(range);
        cleanups.push(() => selection?.empty());
    }
}

/** WebKit paints a highlight up to the top of its line, but repaints only the text's own box when it is cleared. */
function repaintDocument(frameDocument: Document): void {
    getNativeMember(frameDocument, 'documentElement').animate(
        { outline: [INVISIBLE_OUTLINE, INVISIBLE_OUTLINE] },
        REPAINT_DURATION_MS,
    );
}

export function clearHighlights(): void {
    cleanups.splice(0).forEach(runCleanup => runCleanup());
}

/** Separate from `clearHighlights`, because a change of sheets recalculates the style of every element. */
export function detachHighlightSheets(): void {
    sheetsByRoot.forEach((sheet, root) => {
        root.adoptedStyleSheets = root.adoptedStyleSheets.filter(adoptedSheet => adoptedSheet !== sheet);
    });
    sheetsByRoot.clear();
}

/** `root` can adopt only a sheet that its own `frame` constructed. */
function attachSheet(root: StyleRoot, frame: typeof window): void {
    if (!sheetsByRoot.has(root)) {
        const sheet = frame === window ? new CSSStyleSheet() : new frame.CSSStyleSheet();
        sheet.replaceSync(HIGHLIGHT_CSS);
        root.adoptedStyleSheets.push(sheet);
        sheetsByRoot.set(root, sheet);
    }
}
