import { getNativeMember, MutationObserver } from './dependencies';

/** These events accompany changes of the visible text that involve no DOM mutation. */
const EVENT_TYPES = ['click', 'load', 'transitionend'];

const observer = new MutationObserver(markPageChanged);
let isChanged = true;

/** Whether the page has changed since the last `resetPageChanges`. */
export function hasPageChanged(): boolean {
    return isChanged;
}

export function resetPageChanges(): void {
    isChanged = false;
    getNativeMember(window, 'addEventListener')('resize', markPageChanged);
}

export function observePageChanges(root: Node): void {
    observer.observe(root, { attributes: true, characterData: true, childList: true, subtree: true });
    EVENT_TYPES.forEach(type => getNativeMember(root, 'addEventListener')(type, markPageChanged, true));
}

/** Also ends the observation, so that later mutations cost nothing. */
export function markPageChanged(): void {
    isChanged = true;
    observer.disconnect();
}
