import type { PageEvent } from '../../types/page';

/** Admits one `linkLongPress` between two resets, or a page could reopen the link sheet as soon as it is closed. */
export function createLongPressGuard() {
    let longPressCount = 0;

    function acceptEvent(event: PageEvent): boolean {
        if (event.type !== 'message' || event.message.type !== 'linkLongPress') {
            return true;
        }
        longPressCount += 1;
        return longPressCount === 1;
    }

    function resetCount() {
        longPressCount = 0;
    }

    return { acceptEvent, resetCount };
}
