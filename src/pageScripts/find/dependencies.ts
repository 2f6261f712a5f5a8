// This bundle runs after the page's scripts, so importing ../globals would read built-ins that the page has replaced.
import type { FindDependencies } from '../findLoader';

/** The parameter of the function in which `createCommandScript` wraps this bundle. */
declare const findDependencies: FindDependencies;

export const {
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
} = findDependencies;
