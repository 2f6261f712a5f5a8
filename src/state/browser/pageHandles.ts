import type { PageHandle } from '../../types/page';
import type { PageCommand } from '../../types/pageScript';

export type PageHandles = ReturnType<typeof createPageHandles>;

/** The handles of the mounted page views, by tab id. */
export function createPageHandles() {
    const handles = new Map<string, PageHandle>();

    function setHandle(tabId: string, handle: PageHandle | null) {
        if (handle) {
            handles.set(tabId, handle);
        } else {
            handles.delete(tabId);
        }
    }

    function sendCommand(tabId: string | null, command: PageCommand) {
        if (tabId !== null) {
            handles.get(tabId)?.sendCommand(command);
        }
    }

    return { setHandle, getHandle: (tabId: string) => handles.get(tabId), sendCommand };
}
