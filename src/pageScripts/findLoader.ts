// The modules in ./find are a separate bundle, which arrives with each `find` command and runs once per document.
import { getNativeMember } from './dom/nativeMembers';
import { getShadowRoot } from './dom/shadowRoots';
import {
    CSS,
    getComputedStyle,
    Highlight,
    Map,
    Math,
    MessageChannel,
    MutationObserver,
    performance,
    RegExp,
} from './globals';
import { attachHighlightSheet } from './highlightSheet';
import { postPageMessage } from './postPageMessage';

/** The built-ins and the state that only a script that ran at document start can have. */
const FIND_DEPENDENCIES = {
    CSS,
    Highlight,
    Map,
    Math,
    MessageChannel,
    MutationObserver,
    RegExp,
    attachHighlightSheet,
    getComputedStyle,
    getNativeMember,
    getShadowRoot,
    performance,
    postPageMessage,
};

interface FindScript {
    findInPage(query: string, matchIndex: number): void;
}

export type FindDependencies = typeof FIND_DEPENDENCIES;

let findScript: FindScript | undefined;

export function loadFindScript(createFindScript: (dependencies: FindDependencies) => FindScript): void {
    findScript ??= createFindScript(FIND_DEPENDENCIES);
}

export function findInPage(query: string, matchIndex: number): void {
    findScript?.findInPage(query, matchIndex);
}
