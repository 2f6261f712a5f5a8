import type { Browser } from 'playwright-core';
import type { WebSocket } from 'ws';
import { clientMessageSchema, type ClientMessage, type ServerMessage } from '../protocol.mts';
import { createRemoteContext } from './remoteContext.mts';
import { createTaskQueue } from './taskQueue.mts';

const POLICY_VIOLATION_CODE = 1008;

function parseClientMessage(text: string): ClientMessage | null {
    try {
        return clientMessageSchema.parse(JSON.parse(text));
    } catch {
        return null;
    }
}

/** Gives the socket a browser context of its own, so that clients share no pages, cookies or network state. */
export function serveClient(socket: WebSocket, browserPromise: Promise<Browser>): void {
    const enqueueTask = createTaskQueue();
    const sendMessage = (message: ServerMessage) => socket.send(JSON.stringify(message));
    const contextPromise = browserPromise
        .then(browser => createRemoteContext(browser, sendMessage))
        .catch((error: Error) => error);

    async function handleMessage(message: ClientMessage) {
        const context = await contextPromise;
        if (!(context instanceof Error)) {
            await context.handleMessage(message);
        } else if (message.type === 'openPage') {
            sendMessage({ pageId: message.pageId, output: { type: 'unavailable', reason: context.message } });
        }
    }

    async function closeContext() {
        const context = await contextPromise;
        if (!(context instanceof Error)) {
            await context.closeContext();
        }
    }

    socket.on('message', data => {
        const message = parseClientMessage(String(data));
        if (message) {
            enqueueTask(() => handleMessage(message));
        } else {
            socket.close(POLICY_VIOLATION_CODE, 'Invalid message');
        }
    });
    socket.on('error', () => socket.terminate());
    socket.on('close', () => enqueueTask(closeContext));
}
