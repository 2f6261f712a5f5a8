import { foldText } from '../../utils/foldText';
import { clearTimeout, Math, setTimeout } from '../globals';
import { postPageMessage } from '../postPageMessage';
import { findMatches, type Matches } from './findMatches';
import { clearHighlights, detachHighlightSheets, highlightMatch } from './highlights';
import { hasPageChanged, markPageChanged, observePageChanges } from './pageChanges';
import { revealRange } from './revealRange';
import { createTextIndex, type TextIndex } from './textIndex';

/** Every match is counted, but only this many around the current one are highlighted. */
const MAX_HIGHLIGHT_COUNT = 200;
/** A changed page with more text nodes is indexed again only after `REINDEX_DELAY_MS` without a keystroke. */
const MAX_IMMEDIATE_REINDEX_NODE_COUNT = 3000;
const REINDEX_DELAY_MS = 700;

let cachedIndex: TextIndex | null = null;
let reindexTimeoutId: number | undefined;

export function findInPage(query: string, requestedIndex: number): void {
    const foldedQuery = foldText(query).trim();
    clearTimeout(reindexTimeoutId);
    if (foldedQuery === '') {
        endSearch();
        return;
    }

    if (!cachedIndex || (hasPageChanged() && cachedIndex.segments.length <= MAX_IMMEDIATE_REINDEX_NODE_COUNT)) {
        cachedIndex = createTextIndex(observePageChanges);
    }
    const matches = findMatches(cachedIndex, foldedQuery);
    if (hasPageChanged()) {
        reindexTimeoutId = setTimeout(() => {
            cachedIndex = createTextIndex(observePageChanges);
            const currentMatches = findMatches(cachedIndex, foldedQuery);
            // The user may have scrolled since, so an unchanged result leaves the scroll position alone.
            showMatches(currentMatches, requestedIndex, currentMatches.count !== matches.count);
        }, REINDEX_DELAY_MS);
    }
    showMatches(matches, requestedIndex, true);
}

function endSearch(): void {
    markPageChanged();
    cachedIndex = null;
    clearHighlights();
    detachHighlightSheets();
    postPageMessage({ type: 'findResult', matchCount: 0, matchIndex: 0 });
}

function showMatches({ count, createRange }: Matches, requestedIndex: number, shouldReveal: boolean): void {
    const matchIndex = wrapIndex(requestedIndex, count);
    const highlightCount = Math.min(count, MAX_HIGHLIGHT_COUNT);
    const firstIndex = matchIndex - Math.floor(highlightCount / 2);

    clearHighlights();
    for (let index = firstIndex; index < firstIndex + highlightCount; index += 1) {
        const range = createRange(wrapIndex(index, count));
        // An outdated index can refer to removed nodes and frames.
        if (range.startContainer.isConnected && range.startContainer.ownerDocument?.defaultView) {
            if (index === matchIndex && shouldReveal) {
                revealRange(range);
            }
            highlightMatch(range, index === matchIndex);
        }
    }
    postPageMessage({ type: 'findResult', matchCount: count, matchIndex });
}

function wrapIndex(index: number, count: number): number {
    // The remainder of a negative `index` is negative.
    return count === 0 ? 0 : ((index % count) + count) % count;
}
