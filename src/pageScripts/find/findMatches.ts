import { foldText } from '../../utils/foldText';
import { nativeDocument } from '../dom/nativeMembers';
import { Math, RegExp } from '../globals';
import type { TextIndex, TextSegment } from './textIndex';

export interface Matches {
    count: number;
    /** Ranges are created on demand, because a short query can have 100,000 matches. */
    createRange(matchIndex: number): Range;
}

/** Folding decomposes Hangul syllables and voiced kana. A match must not end inside one. */
const SYLLABLE_BOUNDARY = '(?![\\u1160-\\u11ff\\u3099\\u309a])';

/** `foldedQuery` must not be empty. */
export function findMatches({ text, segments }: TextIndex, foldedQuery: string): Matches {
    const escapedQuery = foldedQuery.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
    // A run of whitespace in the source renders as one space.
    const pattern = new RegExp(escapedQuery.replace(/\s+/g, '\\s+') + SYLLABLE_BOUNDARY, 'g');
    const endIndexes: number[] = [];
    while (pattern.test(text)) {
        endIndexes.push(pattern.lastIndex);
    }
    return {
        count: endIndexes.length,
        createRange(matchIndex) {
            pattern.lastIndex = endIndexes[matchIndex - 1] ?? 0;
            const range = nativeDocument.createRange();
            range.setStart(...getBoundaryPoint(segments, pattern.exec(text)?.index ?? 0, false));
            range.setEnd(...getBoundaryPoint(segments, pattern.lastIndex, true));
            return range;
        },
    };
}

function getBoundaryPoint(segments: TextSegment[], textIndex: number, isEnd: boolean): [node: Text, offset: number] {
    const segment = findSegment(segments, isEnd ? textIndex - 1 : textIndex);
    const { node } = segment;
    const nodeOffsets = (segment.nodeOffsets ??= getNodeOffsets(node));
    let index = textIndex - segment.startIndex;
    // A match that ends inside a ligature includes all of it.
    while (isEnd && index < nodeOffsets.length && nodeOffsets[index] === nodeOffsets[index - 1]) {
        index += 1;
    }
    // The page can have shortened `node` since it was indexed.
    return [node, Math.min(nodeOffsets[index] ?? Infinity, node.length)];
}

/** Binary search for the last segment that starts at or before `textIndex`. */
function findSegment(segments: TextSegment[], textIndex: number): TextSegment {
    let low = 0;
    let high = segments.length - 1;
    while (low < high) {
        const middle = Math.ceil((low + high) / 2);
        if ((segments[middle] as TextSegment).startIndex <= textIndex) {
            low = middle;
        } else {
            high = middle - 1;
        }
    }
    return segments[low] as TextSegment;
}

function getNodeOffsets(node: Text): number[] {
    const nodeOffsets: number[] = [];
    let offset = 0;
    for (const character of node.data) {
        for (let count = foldText(character).length; count > 0; count -= 1) {
            nodeOffsets.push(offset);
        }
        offset += character.length;
    }
    return nodeOffsets;
}
