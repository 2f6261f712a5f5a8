import type { IncomingMessage } from 'node:http';
import { chromium, type Browser } from 'playwright-core';
import type { Plugin } from 'vite';
import { WebSocketServer } from 'ws';
import { DEVICE_SCALE_FACTOR, SOCKET_PATH } from '../protocol.mts';
import { CHROMIUM_ARGS, findChromium } from './findChromium.mjs';
import { serveClient } from './serveClient.mts';

// Fixture requests are answered before name resolution, so these rules affect only other hosts.
const FIXTURES_ONLY_ARGS = ['--host-resolver-rules=MAP * ~NOTFOUND', '--no-proxy-server'];

async function launchBrowser(): Promise<Browser> {
    const executablePath = findChromium();
    if (!executablePath) {
        throw new Error('Install Chromium or Google Chrome, or set CHROMIUM_PATH, then run "npm run dev" again.');
    }
    return chromium.launch({
        executablePath,
        args: [
            ...CHROMIUM_ARGS,
            ...(process.env.PREVIEW_FIXTURES_ONLY === '1' ? FIXTURES_ONLY_ARGS : []),
            '--disable-auto-reload',
            // The screencast ignores an emulated scale factor.
            `--force-device-scale-factor=${DEVICE_SCALE_FACTOR}`,
        ],
    });
}

function isPreviewOrigin({ headers, socket }: IncomingMessage): boolean {
    return ['127.0.0.1', 'localhost'].some(host => headers.origin === `http://${host}:${socket.localPort}`);
}

/** Adds the WebSocket through which the preview controls pages in Chromium. */
export function createPreviewPlugin(): Plugin {
    let browserPromise: Promise<Browser> | undefined;
    const getBrowser = () => (browserPromise ??= launchBrowser());

    return {
        name: 'preview',
        configureServer(server) {
            const socketServer = new WebSocketServer({ noServer: true });
            server.httpServer?.on('upgrade', (request: IncomingMessage, socket, head) => {
                if (request.url !== SOCKET_PATH) {
                    return;
                }
                if (isPreviewOrigin(request)) {
                    socketServer.handleUpgrade(request, socket, head, client => serveClient(client, getBrowser()));
                } else {
                    socket.end('HTTP/1.1 403 Forbidden\r\n\r\n');
                }
            });

            const { printUrls } = server;
            server.printUrls = () => {
                printUrls();
                server.config.logger.info(`  ➜  Sample:  ${server.resolvedUrls?.local[0]}?sample`);
            };
        },
        async closeBundle() {
            const browser = await browserPromise?.catch(() => undefined);
            await browser?.close();
        },
    };
}
