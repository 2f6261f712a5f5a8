import type { PageCommand, PageConfig } from '../types/page';
import { COMMAND_HANDLER_NAME } from './commandHandlerName';

declare global {
    interface Window {
        ReactNativeWebView?: { postMessage(data: string): void };
    }
}

export function installPageScript(initialConfig: PageConfig): void {
    if (COMMAND_HANDLER_NAME in window || window !== window.top) {
        return;
    }
    const sheet = new CSSStyleSheet();
    document.adoptedStyleSheets = [sheet];

    function runCommand(command: PageCommand): void {
        if (command.type === 'configure') {
            sheet.replaceSync(command.config.isGrayscale ? ':root { filter: grayscale(1) !important; }' : '');
        }
    }

    Object.defineProperty(window, COMMAND_HANDLER_NAME, { value: runCommand });
    runCommand({ type: 'configure', config: initialConfig });
    window.ReactNativeWebView?.postMessage(JSON.stringify({ type: 'documentStart' }));
}
