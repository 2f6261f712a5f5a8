import type { HiddenElement } from '../types/pageScript';
import { createInjectedSheet, REATTACH_INTERVAL_MS, type InjectedSheet } from './dom/styleSheet';
import { CSS, JSON } from './globals';
import { createInterval } from './interval';

// The inherited text color on a translucent gray suits both a light and a dark page.
const NOTICE_STYLE =
    'display:block;box-sizing:border-box;width:min(100% - 32px,400px);margin:72px auto;padding:28px 24px;' +
    'border-radius:16px;background:#8882;font:16px/1.5 system-ui,sans-serif;text-align:center;white-space:pre-line;' +
    'text-wrap:balance';

const reattachInterval = createInterval(attachSheets, REATTACH_INTERVAL_MS);
/** One sheet per selector, so that an unsupported or malformed one voids no other. */
let sheets: InjectedSheet[] = [];
let appliedJson = '';

export function setHiddenElements(hiddenElements: HiddenElement[]): void {
    const json = JSON.stringify(hiddenElements);
    // Replacing a sheet restyles the whole document.
    if (json !== appliedJson) {
        appliedJson = json;
        sheets.forEach(sheet => sheet.detachFrom(document));
        sheets = hiddenElements.map(createRules).map(createInjectedSheet);
        reattachInterval.setRunning(sheets.length > 0);
        attachSheets();
    }
}

function attachSheets(): void {
    sheets.forEach(sheet => sheet.attachTo(document));
}

function createRules({ selector, notice }: HiddenElement): string {
    const target = `:is(${selector})`;
    if (notice === null) {
        return `${target}{display:none!important}`;
    }
    // The element stays rendered as the notice's container. A font size of 0 hides its own text nodes.
    return (
        `${target}>*{display:none!important}${target}{font-size:0!important}` +
        `${target}::before{content:"${CSS.escape(notice)}";${NOTICE_STYLE}}`
    );
}
