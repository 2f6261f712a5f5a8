import type { Page } from '@playwright/test';
import { SOCKET_PATH } from '../dev/protocol.mts';

/** Lets `runInRemotePage` use the preview's own connection. Must be called before the app opens. */
export function exposeRemoteSocket(page: Page) {
    return page.addInitScript(socketPath => {
        const { send } = WebSocket.prototype;
        WebSocket.prototype.send = function (data) {
            if (this.url.endsWith(socketPath)) {
                window.remoteBrowserSocket = this;
            }
            send.call(this, data);
        };
    }, SOCKET_PATH);
}

/** Runs `script` in the first remote page. */
export function runInRemotePage(page: Page, script: string) {
    const message = JSON.stringify({ type: 'pageAction', pageId: 1, action: { type: 'runScript', script } });
    return page.evaluate(text => window.remoteBrowserSocket.send(text), message);
}
