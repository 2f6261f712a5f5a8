// Taps, and long presses on links. Both are derived from pointer events, because iOS fires no `contextmenu`,
// and no `click` on plain content.
import { MAX_ADDRESS_LENGTH, MAX_TITLE_LENGTH } from '../constants/limits';
import type { PageMessage } from '../types/pageScript';
import { getEventPath } from './dom/composedTree';
import { addGlobalListener, addInputListener } from './dom/listeners';
import { createInjectedSheet, type StyleRoot } from './dom/styleSheet';
import { HTMLAnchorElement, Math, setTimeout } from './globals';

export type PressMessage = Extract<PageMessage, { type: 'tap' | 'linkLongPress' }>;

const LONG_PRESS_MS = 500;
const MAX_MOVEMENT_PX = 10;
/** iOS delays a click by 350 ms on a page that zooms on a double tap. */
const MAX_CLICK_DELAY_MS = 500;
const CANCELABLE = { passive: false };

// Without its callout, iOS selects the pressed link's text. Other links stay selectable as part of a paragraph.
const sheet = createInjectedSheet(':any-link{-webkit-touch-callout:none}:any-link:active{-webkit-user-select:none}');
let press: { downEvent: PointerEvent; link?: HTMLAnchorElement; isLongPress: boolean } | null = null;
let longPressEndMs = -Infinity;
let reportPress: (message: PressMessage) => void;

export function observePresses(onPress: (message: PressMessage) => void): void {
    reportPress = onPress;
    // iOS may read the callout style before it dispatches `pointerdown`.
    addGlobalListener(window, 'DOMContentLoaded', () => sheet.attachTo(document));
    addInputListener('pointerdown', handlePointerDown);
    addInputListener('pointermove', handlePointerMove);
    addInputListener('pointerup', handlePointerUp);
    addInputListener('pointercancel', () => (press = null));
    addInputListener('contextmenu', handleContextMenu, CANCELABLE);
    addInputListener('selectstart', cancelDuringLinkPress, CANCELABLE);
    addInputListener('dragstart', cancelDuringLinkPress, CANCELABLE);
    addInputListener('click', cancelAfterLongPress, CANCELABLE);
}

function handlePointerDown(downEvent: PointerEvent): void {
    const link = findWebLink(downEvent);
    press = downEvent.isPrimary && downEvent.button === 0 ? { downEvent, link, isLongPress: false } : null;
    longPressEndMs = -Infinity;
    if (link) {
        sheet.attachTo(link.getRootNode() as StyleRoot);
        setTimeout(() => press?.downEvent === downEvent && reportLongPress(link), LONG_PRESS_MS);
    }
}

function handlePointerMove({ clientX, clientY }: PointerEvent): void {
    if (press && Math.hypot(clientX - press.downEvent.clientX, clientY - press.downEvent.clientY) > MAX_MOVEMENT_PX) {
        press = press.isLongPress ? press : null;
    }
}

function handlePointerUp({ timeStamp }: PointerEvent): void {
    if (press?.isLongPress) {
        longPressEndMs = timeStamp;
    } else if (press) {
        reportPress({ type: 'tap' });
    }
    press = null;
}

function handleContextMenu(event: MouseEvent): void {
    const link = findWebLink(event);
    if (link) {
        event.preventDefault();
        reportLongPress(link);
    }
}

function cancelDuringLinkPress(event: Event): void {
    if (press?.link) {
        event.preventDefault();
    }
}

function cancelAfterLongPress(event: Event): void {
    if (event.timeStamp - longPressEndMs < MAX_CLICK_DELAY_MS) {
        event.preventDefault();
        event.stopImmediatePropagation();
    }
}

/** On Android both the timeout and `contextmenu` call this for one press, in either order. */
function reportLongPress(link: HTMLAnchorElement): void {
    if (!press?.isLongPress) {
        const text = link.innerText.trim() || (link.querySelector('img')?.alt ?? '');
        reportPress({
            type: 'linkLongPress',
            url: link.href,
            text: text.replace(/\s+/g, ' ').slice(0, MAX_TITLE_LENGTH),
        });
    }
    if (press) {
        press.isLongPress = true;
    }
}

function findWebLink(event: MouseEvent): HTMLAnchorElement | undefined {
    return getEventPath(event, event)
        .filter(element => element instanceof HTMLAnchorElement)
        .find(link => /^https?:/.test(link.href) && link.href.length <= MAX_ADDRESS_LENGTH && !link.isContentEditable);
}
