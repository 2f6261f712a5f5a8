// Reports a text field above a site's bottom bar, as in a chat, where the app's timer would cover its Send button.
import { addGlobalListener } from './dom/listeners';
import { getNativeMember, nativeDocument } from './dom/nativeMembers';
import { clearTimeout, setTimeout } from './globals';
import { postPageMessage } from './postPageMessage';
import { getRootScroller } from './scroll/scrollers';

const TEXT_FIELD_SELECTOR =
    'textarea, input:not([type]), input[type=text], [contenteditable=""], [contenteditable=true]';
/** Distances from the bottom of the viewport that the timer covers. */
const SAMPLE_OFFSETS_PX = [70, 86, 102];
/** A page may render its next view long after the event that requested it. */
const CHECK_DELAYS_MS = [300, 2000];
const LAYOUT_EVENT_TYPES = ['DOMContentLoaded', 'pageshow', 'popstate', 'click', 'touchend'];

let hadBottomTextField = false;
let timeoutIds: number[] = [];

export function observeBottomTextField(): void {
    LAYOUT_EVENT_TYPES.forEach(type => addGlobalListener(window, type, scheduleChecks, { passive: true }));
}

/** Mirrors the app's reset on `documentStart`. */
export function resetBottomTextFieldReport(): void {
    hadBottomTextField = false;
}

function scheduleChecks(): void {
    timeoutIds.forEach(timeoutId => clearTimeout(timeoutId));
    timeoutIds = CHECK_DELAYS_MS.map(delayMs => setTimeout(reportChange, delayMs));
}

function isTextFieldAt(offsetPx: number): boolean {
    const { clientWidth, clientHeight } = getRootScroller();
    const element = nativeDocument.elementFromPoint(clientWidth / 2, clientHeight - offsetPx);
    return element !== null && getNativeMember(element, 'closest')(TEXT_FIELD_SELECTOR) !== null;
}

function reportChange(): void {
    const hasBottomTextField = SAMPLE_OFFSETS_PX.some(isTextFieldAt);
    if (hasBottomTextField !== hadBottomTextField) {
        hadBottomTextField = hasBottomTextField;
        postPageMessage({ type: 'bottomTextField', hasBottomTextField });
    }
}
