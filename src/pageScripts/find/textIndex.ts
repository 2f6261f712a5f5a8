// A source index refers to the concatenated data of the visible text nodes, and a text index to its folded form.
import { foldText } from '../../utils/foldText';
import type { Steps } from './slicedTask';
import { createTextWalker } from './textWalker';

/** The unit of folding. It can span many text nodes, or a part of one. */
export interface TextSegment {
    sourceText: string;
    sourceIndex: number;
}

export interface TextIndex {
    /** The folded text that the user can see, in rendering order. */
    text: string;
    /** Whether `text` reaches the end of the page. */
    isComplete: boolean;
    segments: TextSegment[];
    /** The text index at which each of `segments` starts. */
    segmentStartIndexes: number[];
    nodes: Text[];
    /** The source index at which each of `nodes` starts. */
    nodeStartIndexes: number[];
    /** Reads the page until `text` has `minLength` or is complete. Continues the work of a canceled call. */
    extendText(minLength: number): Steps;
}

const NODES_PER_STEP = 100;
const SEGMENT_LENGTH = 250;

/** Returns an empty index, which calls `onVisitRoot` with each document and shadow root that it reads. */
export function createTextIndex(onVisitRoot: (root: Node) => void): TextIndex {
    const index: TextIndex = {
        text: '',
        isComplete: false,
        segments: [],
        segmentStartIndexes: [],
        nodes: [],
        nodeStartIndexes: [],
        extendText,
    };
    /** The source text that is not folded yet. It starts at the source index `pendingIndex`. */
    let pendingText = '';
    let pendingIndex = 0;
    const walker = createTextWalker({
        onRoot: onVisitRoot,
        onText(node) {
            index.nodes.push(node);
            index.nodeStartIndexes.push(pendingIndex + pendingText.length);
            pendingText += node.data;
        },
        onSeparator(separator) {
            pendingText += separator;
        },
    });

    function* extendText(minLength: number): Steps {
        while (!index.isComplete && index.text.length < minLength) {
            if (pendingText.length < SEGMENT_LENGTH && walker.hasNextNode()) {
                visitNodes();
            } else {
                foldSegment();
            }
            index.isComplete = pendingText === '' && !walker.hasNextNode();
            yield;
        }
    }

    function visitNodes(): void {
        for (let count = 0; count < NODES_PER_STEP && walker.hasNextNode(); count += 1) {
            walker.visitNextNode();
        }
    }

    function foldSegment(): void {
        const isEndInSurrogatePair = (pendingText.codePointAt(SEGMENT_LENGTH - 1) ?? 0) > 0xffff;
        const sourceText = pendingText.slice(0, isEndInSurrogatePair ? SEGMENT_LENGTH + 1 : SEGMENT_LENGTH);
        index.segments.push({ sourceText, sourceIndex: pendingIndex });
        index.segmentStartIndexes.push(index.text.length);
        index.text += foldText(sourceText);
        pendingText = pendingText.slice(sourceText.length);
        pendingIndex += sourceText.length;
    }

    return index;
}
