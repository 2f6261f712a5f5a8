import { isTabOnScreen } from '../../tracking/activity';
import type { StateChange } from '../../tracking/runtimeState';
import type { PageMessage } from '../../types/pageScript';
import { createEmitter } from '../../utils/emitter';

/** Passes on the messages of the tab on screen, for view state that no rule reads. */
export function createPageMessages() {
    const { subscribe, emitValue } = createEmitter<PageMessage>();

    function emitMessage({ event, state }: StateChange) {
        if (event.type === 'pageEvent' && event.event.type === 'message' && isTabOnScreen(event.tabId, state.browser)) {
            emitValue(event.event.message);
        }
    }

    return { subscribe, emitMessage };
}
