import { createInjectedSheet, type StyleRoot } from '../dom/styleSheet';

const MATCH_HIGHLIGHT_NAME = 'awhile-match';
const CURRENT_HIGHLIGHT_NAME = 'awhile-current-match';

// The two backgrounds differ in lightness, so that they stay distinct in grayscale.
const sheet = createInjectedSheet(
    `::highlight(${MATCH_HIGHLIGHT_NAME}){background-color:#ffe066;color:#000}` +
        `::highlight(${CURRENT_HIGHLIGHT_NAME}){background-color:#c2410c;color:#fff}`,
);
let removeHighlights: (() => void) | null = null;

export function highlightMatches(matches: Range[], currentMatch: Range): void {
    // Safari has custom highlights from 17.2.
    removeHighlights = 'highlights' in CSS ? addCustomHighlights(matches, currentMatch) : selectRange(currentMatch);
}

export function clearHighlights(): void {
    removeHighlights?.();
    removeHighlights = null;
}

function addCustomHighlights(matches: Range[], currentMatch: Range): () => void {
    const roots = new Set(matches.map(match => match.startContainer.getRootNode() as StyleRoot));
    roots.forEach(root => sheet.attachTo(root));
    CSS.highlights.set(MATCH_HIGHLIGHT_NAME, new Highlight(...matches.filter(match => match !== currentMatch)));
    CSS.highlights.set(CURRENT_HIGHLIGHT_NAME, new Highlight(currentMatch));
    return () => {
        CSS.highlights.delete(MATCH_HIGHLIGHT_NAME);
        CSS.highlights.delete(CURRENT_HIGHLIGHT_NAME);
        roots.forEach(root => sheet.detachFrom(root));
    };
}

function selectRange(range: Range): () => void {
    getSelection()?.setBaseAndExtent(range.startContainer, range.startOffset, range.endContainer, range.endOffset);
    return () => getSelection()?.removeAllRanges();
}
