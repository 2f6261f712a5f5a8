// The top layer (modal dialogs, popovers, fullscreen elements) is painted outside the root's filter.
import { getNativeMember } from '../dom/nativeMembers';
import { addDeepListener } from '../dom/shadowRoots';
import { createInjectedSheet, REATTACH_INTERVAL_MS, type StyleRoot } from '../dom/styleSheet';
import { Set, ShadowRoot } from '../globals';
import { createInterval } from '../interval';

const SELECTORS = [':modal', ':popover-open', ':fullscreen', ':-webkit-full-screen', '::backdrop', '::view-transition'];
/** Older engines send no `beforetoggle` for a dialog, but move the focus into it. */
const OPEN_EVENT_TYPES = ['beforetoggle', 'focusin', 'fullscreenchange', 'webkitfullscreenchange'];

// One rule per selector, because an engine drops a whole rule that has an unknown selector.
const sheet = createInjectedSheet(SELECTORS.map(selector => `${selector}{filter:grayscale(1)!important}`).join(''));
const reattachInterval = createInterval(updateSheets, REATTACH_INTERVAL_MS);
/** A page can have thousands of shadow roots, so one is added only when it may have opened an element. */
const roots = new Set<StyleRoot>([document]);
let isEnabled = false;

export function installTopLayerFilter(): void {
    OPEN_EVENT_TYPES.forEach(type => addDeepListener(type, handleOpenEvent));
}

export function setTopLayerFilterEnabled(shouldEnable: boolean): void {
    isEnabled = shouldEnable;
    reattachInterval.setRunning(isEnabled);
    updateSheets();
}

function handleOpenEvent({ currentTarget }: Event): void {
    if (currentTarget instanceof ShadowRoot) {
        roots.add(currentTarget);
    }
    updateSheets();
}

function updateSheets(): void {
    for (const root of roots) {
        if (getNativeMember(root, 'getRootNode')({ composed: true }) !== document) {
            roots.delete(root);
        }
        if (isEnabled && roots.has(root)) {
            sheet.attachTo(root);
        } else {
            sheet.detachFrom(root);
        }
    }
}
