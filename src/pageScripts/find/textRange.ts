import { foldText } from '../../utils/foldText';
import { getNativeMember, Map, Math } from './dependencies';
import type { TextIndex, TextSegment } from './textIndex';

type BoundaryPoint = [node: Text, offset: number];

const foldedLengthsByCharacter = new Map<string, number>();

/** Returns the range of a part of `index.text`, or null if the page has removed that text since. */
export function createTextRange(index: TextIndex, startIndex: number, endIndex: number): Range | null {
    const start = getBoundaryPoint(index, startIndex, false);
    const end = getBoundaryPoint(index, endIndex, true);
    if (!isInPage(start) || !isInPage(end)) {
        return null;
    }
    const range = getNativeMember(document, 'createRange')();
    range.setStart(...start);
    range.setEnd(...end);
    return range;
}

function isInPage([node, offset]: BoundaryPoint): boolean {
    // The nodes of a removed frame stay connected to a document without a window.
    return offset <= node.length && node.isConnected && node.ownerDocument.defaultView !== null;
}

function getBoundaryPoint(index: TextIndex, textIndex: number, isEnd: boolean): BoundaryPoint {
    const [segment, foldedOffset] = findItem(index.segments, index.segmentStartIndexes, textIndex, false);
    return findItem(index.nodes, index.nodeStartIndexes, getSourceIndex(segment, foldedOffset, isEnd), isEnd);
}

/** Binary search for the item that contains `position`. Between two items, `isEnd` selects the earlier one. */
function findItem<T>(items: T[], startIndexes: number[], position: number, isEnd: boolean): [item: T, offset: number] {
    const maxStartIndex = isEnd ? position - 1 : position;
    let low = 0;
    let high = items.length - 1;
    while (low < high) {
        const middle = Math.ceil((low + high) / 2);
        if ((startIndexes[middle] as number) <= maxStartIndex) {
            low = middle;
        } else {
            high = middle - 1;
        }
    }
    return [items[low] as T, position - (startIndexes[low] as number)];
}

/** A match includes the whole of a ligature that it starts or ends in, and the accents after its last letter. */
function getSourceIndex(segment: TextSegment, foldedOffset: number, isEnd: boolean): number {
    let { sourceIndex } = segment;
    let remainingLength = foldedOffset;
    for (const character of segment.sourceText) {
        const foldedLength = getFoldedLength(character);
        if (foldedLength > remainingLength) {
            return isEnd && remainingLength > 0 ? sourceIndex + character.length : sourceIndex;
        }
        remainingLength -= foldedLength;
        sourceIndex += character.length;
    }
    return sourceIndex;
}

function getFoldedLength(character: string): number {
    let length = foldedLengthsByCharacter.get(character);
    if (length === undefined) {
        length = foldText(character).length;
        foldedLengthsByCharacter.set(character, length);
    }
    return length;
}
