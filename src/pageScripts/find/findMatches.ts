import { collectTextBlocks } from './visibleText';

/** Bounds the work for a one-letter query in a long document. */
const MAX_MATCH_COUNT = 1000;

export function findMatches(query: string): Range[] {
    if (query.trim() === '' || !document.body) {
        return [];
    }
    const pattern = createLiteralPattern(query);
    const ranges: Range[] = [];
    for (const nodes of collectTextBlocks(document.body)) {
        const text = nodes.map(node => node.data).join('');
        for (const match of text.matchAll(pattern)) {
            const range = createRange(nodes, match.index, match.index + match[0].length);
            // Fallback content, such as the text inside <video>, has a visible style but no box.
            if (range.getClientRects().length > 0) {
                ranges.push(range);
            }
            if (ranges.length === MAX_MATCH_COUNT) {
                return ranges;
            }
        }
    }
    return ranges;
}

/** Uses the `i` flag because `toLowerCase` changes the length of some text, which would shift the offsets. */
function createLiteralPattern(query: string): RegExp {
    const escapedQuery = query.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
    // A run of whitespace in the source renders as one space.
    return new RegExp(escapedQuery.replace(/\s+/g, '\\s+'), 'giu');
}

/** `startIndex` and `endIndex` refer to the concatenated text of `nodes`. */
function createRange(nodes: Text[], startIndex: number, endIndex: number): Range {
    const range = document.createRange();
    let nodeStartIndex = 0;
    for (const node of nodes) {
        const nodeEndIndex = nodeStartIndex + node.length;
        if (startIndex >= nodeStartIndex && startIndex < nodeEndIndex) {
            range.setStart(node, startIndex - nodeStartIndex);
        }
        if (endIndex <= nodeEndIndex) {
            range.setEnd(node, endIndex - nodeStartIndex);
            break;
        }
        nodeStartIndex = nodeEndIndex;
    }
    return range;
}
