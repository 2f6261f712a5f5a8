import type { StyleRoot } from '../dom/styleSheet';
import { attachHighlightSheet, CSS, getNativeMember, Highlight } from './dependencies';
import { CURRENT_HIGHLIGHT_NAME, MATCH_HIGHLIGHT_NAME, WEBKIT_CONDITION } from './highlightConstants';
import { getWindow } from './renderedTree';

const INVISIBLE_OUTLINE = '1px solid transparent';
const REPAINT_DURATION_MS = 100;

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
        attachHighlightSheet(range.startContainer.getRootNode() as StyleRoot, frame);
    } else if (isCurrent) {
        const selection = frame.document.getSelection();
        selection?.empty();
        selection?.addRange(range);
        cleanups.push(() => selection?.empty());
    }
}

/** WebKit paints a highlight up to the top of its line, but repaints only the text's own box when it is cleared. */
function repaintDocument(frameDocument: Document): void {
    if (CSS.supports(WEBKIT_CONDITION)) {
        const root = getNativeMember(frameDocument, 'documentElement');
        root.animate({ outline: [INVISIBLE_OUTLINE, INVISIBLE_OUTLINE] }, REPAINT_DURATION_MS);
    }
}

export function clearHighlights(): void {
    cleanups.splice(0).forEach(runCleanup => runCleanup());
}
