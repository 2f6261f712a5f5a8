// The filter is on the root because on any other element it would reposition fixed descendants.
// It is set through the CSSOM, which a Content Security Policy does not restrict.
import { addGlobalListener } from '../dom/listeners';
import { nativeDocument } from '../dom/nativeMembers';
import {
    CSSTransition,
    getComputedStyle,
    HTMLLinkElement,
    HTMLStyleElement,
    matchMedia,
    MutationObserver,
    setTimeout,
} from '../globals';

/** Ends a microtask loop with a page whose own observer changes the root in response to the filter. */
const MAX_UPDATES_PER_PERIOD = 20;
const RATE_LIMIT_PERIOD_MS = 50;

interface FilterOverride {
    root: HTMLElement;
    appliedValue: string;
    originalValue: string;
    originalPriority: string;
}

const observer = new MutationObserver(handleMutation);
const colorSchemeQuery = matchMedia('(prefers-color-scheme: dark)');
let isEnabled = false;
let override: FilterOverride | null = null;
let updateCount = 0;

/** Listens for the events after which the page's own root filter may differ. */
export function installRootFilter(): void {
    colorSchemeQuery.addEventListener('change', updateRootFilter);
    addGlobalListener(window, 'DOMContentLoaded', updateRootFilter);
    addGlobalListener(window, 'change', updateRootFilter);
    addGlobalListener(document, 'load', ({ target }) => {
        if (target instanceof HTMLLinkElement || target instanceof HTMLStyleElement) {
            updateRootFilter();
        }
    });
}

export function setRootFilterEnabled(shouldEnable: boolean): void {
    if (shouldEnable !== isEnabled) {
        isEnabled = shouldEnable;
        updateRootFilter();
    }
}

function handleMutation(): void {
    if (updateCount === 0) {
        setTimeout(endRateLimitPeriod, RATE_LIMIT_PERIOD_MS);
    }
    updateCount += 1;
    if (updateCount <= MAX_UPDATES_PER_PERIOD) {
        updateRootFilter();
    }
}

function endRateLimitPeriod(): void {
    updateCount = 0;
    if (override && override.root.style.filter !== override.appliedValue) {
        updateRootFilter();
    }
}

function updateRootFilter(): void {
    observer.disconnect();
    removeOverride();
    if (!isEnabled) {
        return;
    }
    observer.observe(document, { childList: true });
    // The root is null at document start, and has no `style` in a generic XML document.
    const root: HTMLElement | null = nativeDocument.documentElement;
    if (root?.style) {
        override = applyOverride(root);
        observer.observe(root, { attributes: true, childList: true });
    }
}

function applyOverride(root: HTMLElement): FilterOverride {
    const originalValue = root.style.filter;
    const originalPriority = root.style.getPropertyPriority('filter');
    cancelFilterTransitions(root);
    const pageFilter = getComputedStyle(root).filter;
    root.style.setProperty(
        'filter',
        pageFilter === 'none' ? 'grayscale(1)' : `${pageFilter} grayscale(1)`,
        'important',
    );
    cancelFilterTransitions(root);
    return { root, appliedValue: root.style.filter, originalValue, originalPriority };
}

function removeOverride(): void {
    // Any value other than `appliedValue` was set by the page, and stays.
    if (override && override.root.style.filter === override.appliedValue) {
        override.root.style.setProperty('filter', override.originalValue, override.originalPriority);
    }
    override = null;
}

/** During a transition the computed filter is an intermediate value, not the declared one. */
function cancelFilterTransitions(root: HTMLElement): void {
    root.getAnimations()
        .filter(animation => animation instanceof CSSTransition && animation.transitionProperty === 'filter')
        .forEach(animation => animation.cancel());
}
