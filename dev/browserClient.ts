import { SOCKET_PATH, type ClientMessage, type PageAction, type PageOutput, type ServerMessage } from './protocol.mts';

export interface PageConnection {
    sendAction(action: PageAction): void;
    closePage(): void;
}

export interface BrowserClient {
    /** `script` runs at the start of every frame's document. */
    openPage(script: string, onOutput: (output: PageOutput) => void): PageConnection;
    sendMessage(message: ClientMessage): void;
    closeSocket(): void;
}

const DISCONNECTED_OUTPUT: PageOutput = {
    type: 'unavailable',
    reason: 'The connection to the preview server was lost. Reload this window.',
};

export function createBrowserClient(): BrowserClient {
    const socket = new WebSocket(`ws://${location.host}${SOCKET_PATH}`);
    const pendingMessages: ClientMessage[] = [];
    const outputListeners = new Map<number, (output: PageOutput) => void>();
    let nextPageId = 1;

    function sendMessage(message: ClientMessage) {
        if (socket.readyState === WebSocket.CONNECTING) {
            pendingMessages.push(message);
        } else if (socket.readyState === WebSocket.OPEN) {
            socket.send(JSON.stringify(message));
        } else if (message.type === 'openPage') {
            outputListeners.get(message.pageId)?.(DISCONNECTED_OUTPUT);
        }
    }

    socket.addEventListener('open', () => pendingMessages.splice(0).forEach(sendMessage));
    socket.addEventListener('close', () => outputListeners.forEach(listener => listener(DISCONNECTED_OUTPUT)));
    socket.addEventListener('message', event => {
        const { pageId, output }: ServerMessage = JSON.parse(event.data);
        outputListeners.get(pageId)?.(output);
    });

    return {
        openPage(script, onOutput) {
            const pageId = nextPageId++;
            outputListeners.set(pageId, onOutput);
            sendMessage({ type: 'openPage', pageId, script });
            return {
                sendAction: action => sendMessage({ type: 'pageAction', pageId, action }),
                closePage() {
                    outputListeners.delete(pageId);
                    sendMessage({ type: 'closePage', pageId });
                },
            };
        },
        sendMessage,
        closeSocket() {
            outputListeners.clear();
            // Closing a socket that is still connecting logs a console warning.
            if (socket.readyState === WebSocket.CONNECTING) {
                socket.addEventListener('open', () => socket.close());
            } else {
                socket.close();
            }
        },
    };
}
