import { postPageMessage } from '../postPageMessage';
import { findMatches } from './findMatches';
import { clearHighlights, highlightMatches } from './highlights';
import { scrollToRange } from './scrollToRange';

export function findInPage(query: string, requestedIndex: number): void {
    const matches = findMatches(query);
    const matchCount = matches.length;
    // The remainder of a negative `requestedIndex` is negative.
    const matchIndex = matchCount === 0 ? 0 : ((requestedIndex % matchCount) + matchCount) % matchCount;
    const currentMatch = matches[matchIndex];

    clearHighlights();
    if (currentMatch) {
        highlightMatches(matches, currentMatch);
        scrollToRange(currentMatch);
    }
    postPageMessage({ type: 'findResult', matchCount, matchIndex });
}
