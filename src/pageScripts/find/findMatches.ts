import { RegExp } from './dependencies';
import type { Steps } from './slicedTask';
import type { TextIndex } from './textIndex';
import { createTextRange } from './textRange';

export interface Matches {
    count: number;
    /** Ranges are created on demand, because a short query can have 100,000 matches. */
    createRange(matchIndex: number): Range | null;
}

/** Folding decomposes Hangul syllables and voiced kana. A match must not end inside one. */
const SYLLABLE_BOUNDARY = '(?![\\u1160-\\u11ff\\u3099\\u309a])';
const MATCHES_PER_STEP = 2000;

/** `foldedQuery` must not be empty. */
export function* findMatches(index: TextIndex, foldedQuery: string): Steps<Matches> {
    const { text } = index;
    const escapedQuery = foldedQuery.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
    // A run of whitespace in the source renders as one space.
    const pattern = new RegExp(escapedQuery.replace(/\s+/g, '\\s+') + SYLLABLE_BOUNDARY, 'g');
    const endIndexes: number[] = [];
    while (pattern.test(text)) {
        endIndexes.push(pattern.lastIndex);
        if (endIndexes.length % MATCHES_PER_STEP === 0) {
            yield;
        }
    }
    return {
        count: endIndexes.length,
        createRange(matchIndex) {
            pattern.lastIndex = endIndexes[matchIndex - 1] ?? 0;
            const startIndex = pattern.exec(text)?.index ?? 0;
            return createTextRange(index, startIndex, pattern.lastIndex);
        },
    };
}
