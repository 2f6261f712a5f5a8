import type { PageConfig } from '../types/pageScript';
import { COMMAND_HANDLER_NAME, FIND_LOADER_NAME } from './commandHandlerName';
import { preserveListeners } from './dom/listeners';
import { trackShadowRoots } from './dom/shadowRoots';
import { loadFindScript } from './findLoader';
import { startChildFrame } from './frames/childFrame';
import { runPageCommand, startTopFrame } from './frames/topFrame';
import { isTopFrame, Object } from './globals';

export function installPageScript(config: PageConfig): void {
    // Android evaluates the script several times per document, possibly with an outdated `config`.
    if (Object.getOwnPropertyDescriptor(window, COMMAND_HANDLER_NAME)) {
        return;
    }
    Object.defineProperty(window, COMMAND_HANDLER_NAME, { value: isTopFrame ? runPageCommand : null });

    preserveListeners();
    trackShadowRoots();
    if (isTopFrame) {
        Object.defineProperty(window, FIND_LOADER_NAME, { value: loadFindScript });
        startTopFrame(config);
    } else {
        startChildFrame(config);
    }
}
