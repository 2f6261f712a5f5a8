import { findTabRestriction } from '../../tracking/restrictions';
import type { PageHandles } from '../browser/pageHandles';
import type { Effect } from '../runtime';

/** Closes the keyboard of a page that another screen covers, and the popup of a restricted tab. */
export function createCoveredPageEffect(pages: PageHandles): Effect {
    return ({ previous, state }) => {
        if (previous.browser.isBrowserFocused && !state.browser.isBrowserFocused) {
            pages.sendCommand(previous.browser.activeTabId, { type: 'dismissKeyboard' });
        }
        for (const tab of state.browser.tabs) {
            if (tab.isPopupOpen && findTabRestriction(tab, state)) {
                pages.getHandle(tab.id)?.closePopup();
            }
        }
    };
}
