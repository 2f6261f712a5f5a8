import type { Browser } from 'playwright-core';
import type { ClientMessage, ServerMessage } from '../protocol.mts';
import { createRemotePage, type RemotePage } from './remotePage.mts';

interface RemoteContext {
    handleMessage(message: ClientMessage): Promise<void>;
    closeContext(): Promise<void>;
}

export async function createRemoteContext(
    browser: Browser,
    sendMessage: (message: ServerMessage) => void,
): Promise<RemoteContext> {
    const context = await browser.newContext({
        // The screencast emulates the phone's screen.
        viewport: null,
        hasTouch: true,
        acceptDownloads: false,
        // A service worker would answer navigations before they are intercepted.
        serviceWorkers: 'block',
    });
    const remotePages = new Map<number, RemotePage>();
    let isOnline = true;

    async function openPage(pageId: number, initialScript: string) {
        const remotePage = await createRemotePage(await context.newPage(), {
            initialScript,
            isOnline: () => isOnline,
            sendOutput: output => sendMessage({ pageId, output }),
        });
        remotePages.set(pageId, remotePage);
    }

    return {
        async handleMessage(message) {
            switch (message.type) {
                case 'openPage':
                    return openPage(message.pageId, message.script);
                case 'closePage':
                    await remotePages.get(message.pageId)?.closePage();
                    remotePages.delete(message.pageId);
                    return;
                case 'pageAction':
                    return remotePages.get(message.pageId)?.dispatchAction(message.action);
                case 'setOnline':
                    isOnline = message.isOnline;
                    return context.setOffline(!isOnline);
                case 'clearBrowsingData':
                    return context.setStorageState({ cookies: [], origins: [] });
            }
        },
        closeContext: () => context.close(),
    };
}
