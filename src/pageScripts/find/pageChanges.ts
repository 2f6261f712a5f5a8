import { getNativeMember } from '../dom/nativeMembers';
import { MutationObserver } from '../globals';

/** These events accompany changes of the visible text that involve no DOM mutation. */
const EVENT_TYPES = ['click', 'load', 'transitionend'];

const observer = new MutationObserver(markPageChanged);
let isChanged = true;

/** Whether the page has changed since the last `observePageChanges`. */
export function hasPageChanged(): boolean {
    return isChanged;
}

export function observePageChanges(root: Node): void {
    isChanged = false;
    getNativeMember(window, 'addEventListener')('resize', markPageChanged);
    observer.observe(root, { attributes: true, characterData: true, childList: true, subtree: true });
    EVENT_TYPES.forEach(type => getNativeMember(root, 'addEventListener')(type, markPageChanged, true));
}

/** Also ends the observation, so that later mutations cost nothing. */
export function markPageChanged(): void {
    isChanged = true;
    observer.disconnect();
}
