import { foldText } from '../../utils/foldText';
import { Math, postPageMessage } from './dependencies';
import { findMatches, type Matches } from './findMatches';
import { clearHighlights, highlightMatch } from './highlights';
import { hasPageChanged, markPageChanged, observePageChanges, resetPageChanges } from './pageChanges';
import { revealRange } from './revealRange';
import { runInSlices, type Steps } from './slicedTask';
import { createTextIndex, type TextIndex } from './textIndex';

interface Search {
    foldedQuery: string;
    requestedIndex: number;
    /** Describes the highlighted matches, which can come from a partial or outdated index. */
    result: { matchCount: number; matchIndex: number };
    currentRange: Range | null;
}

/** Every match is counted, but only this many around the current one are highlighted. */
const MAX_HIGHLIGHT_COUNT = 200;
/** About two screens of text. */
const FIRST_PASS_TEXT_LENGTH = 3000;
const EMPTY_RESULT = { matchCount: 0, matchIndex: 0 };

/** Kept between queries, complete or not, until the page changes. */
let currentIndex: TextIndex | null = null;
/** Supplies a provisional match while a changed page is indexed again. */
let lastCompleteIndex: TextIndex | null = null;
let cancelSearch: (() => void) | undefined;

export function findInPage(query: string, requestedIndex: number): void {
    const foldedQuery = foldText(query).trim();
    cancelSearch?.();
    if (foldedQuery === '') {
        endSearch();
        return;
    }

    if (!currentIndex || hasPageChanged()) {
        resetPageChanges();
        currentIndex = createTextIndex(observePageChanges);
    }
    const search: Search = { foldedQuery, requestedIndex, result: EMPTY_RESULT, currentRange: null };
    cancelSearch = runInSlices(runSearch(search, currentIndex), () =>
        postPageMessage({ type: 'findResult', ...search.result, isFinal: false }),
    );
}

function endSearch(): void {
    markPageChanged();
    currentIndex = null;
    lastCompleteIndex = null;
    clearHighlights();
    postPageMessage({ type: 'findResult', ...EMPTY_RESULT, isFinal: true });
}

function* runSearch(search: Search, index: TextIndex): Steps {
    yield* index.extendText(FIRST_PASS_TEXT_LENGTH);
    if (!index.isComplete && lastCompleteIndex) {
        yield* showProvisionalMatches(search, lastCompleteIndex);
    }
    while (!index.isComplete) {
        if (!search.currentRange) {
            yield* showProvisionalMatches(search, index);
        }
        // Each pass searches the text from its start, so doubling keeps the total linear.
        yield* index.extendText(2 * index.text.length);
    }
    lastCompleteIndex = index;
    yield* showMatches(search, yield* findMatches(index, search.foldedQuery));
    postPageMessage({ type: 'findResult', ...search.result, isFinal: true });
}

function* showProvisionalMatches(search: Search, index: TextIndex): Steps {
    const matches = yield* findMatches(index, search.foldedQuery);
    // Only the final count determines where `requestedIndex` wraps to.
    if (search.requestedIndex >= 0 && search.requestedIndex < matches.count) {
        yield* showMatches(search, matches);
    }
}

function* showMatches(search: Search, { count, createRange }: Matches): Steps {
    const matchIndex = wrapIndex(search.requestedIndex, count);
    const highlightCount = Math.min(count, MAX_HIGHLIGHT_COUNT);
    const precedingCount = Math.floor(highlightCount / 2);
    const ranges: (Range | null)[] = [];
    for (let offset = 0; offset < highlightCount; offset += 1) {
        ranges.push(createRange(wrapIndex(matchIndex - precedingCount + offset, count)));
        yield;
    }

    const currentRange = ranges[precedingCount] ?? null;
    // The user may have scrolled away from a provisional match.
    if (currentRange && !hasSameStart(currentRange, search.currentRange)) {
        revealRange(currentRange);
    }
    clearHighlights();
    ranges.filter(range => range !== null).forEach(range => highlightMatch(range, range === currentRange));
    search.currentRange = currentRange;
    search.result = { matchCount: count, matchIndex };
}

function hasSameStart(range: Range, otherRange: Range | null): boolean {
    return range.startContainer === otherRange?.startContainer && range.startOffset === otherRange.startOffset;
}

function wrapIndex(index: number, count: number): number {
    // The remainder of a negative `index` is negative.
    return count === 0 ? 0 : ((index % count) + count) % count;
}
