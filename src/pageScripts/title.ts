import { MAX_TITLE_LENGTH } from '../constants/limits';
import { addGlobalListener } from './dom/listeners';
import { nativeDocument } from './dom/nativeMembers';
import { MutationObserver } from './globals';
import { postPageMessage } from './postPageMessage';

const observer = new MutationObserver(updateTitle);
let reportedTitle = '';

export function observeTitle(): void {
    addGlobalListener(window, 'DOMContentLoaded', updateTitle);
    observer.observe(document, { childList: true });
}

/** Reports the title again, even if it is unchanged. */
export function resetTitleReport(): void {
    reportedTitle = '';
    updateTitle();
}

function updateTitle(): void {
    observeTitleAncestors();
    const title = nativeDocument.title.slice(0, MAX_TITLE_LENGTH);
    if (title !== reportedTitle) {
        reportedTitle = title;
        postPageMessage({ type: 'title', title });
    }
}

// Observing the whole document instead would add a cost to every mutation of the body.
function observeTitleAncestors(): void {
    const root = nativeDocument.documentElement;
    if (!root) {
        return;
    }
    observer.observe(root, { childList: true });
    for (const element of [nativeDocument.head, root.querySelector('title')]) {
        if (element) {
            observer.observe(element, { childList: true, characterData: true, subtree: true });
        }
    }
}
