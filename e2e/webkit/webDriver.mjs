import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { waitForValue } from './waitForValue.mjs';

// Without a `binary`, the driver starts the MiniBrowser that is installed with it.
const CAPABILITIES = { 'webkitgtk:browserOptions': { args: ['--automation', '--autoplay-policy=allow'] } };

const INPUT_POSITION = { x: 50, y: 50 };

/** Starts WebKitGTK under WebKitWebDriver on a loopback port. */
export async function startBrowser() {
    const port = await findFreePort();
    const driver = spawn('WebKitWebDriver', ['--host=127.0.0.1', `--port=${port}`], { stdio: 'ignore' });
    await once(driver, 'spawn');
    driver.unref();
    process.once('exit', () => driver.kill());

    async function sendRequest(method, path, body) {
        const response = await fetch(`http://127.0.0.1:${port}${path}`, { method, body: JSON.stringify(body) });
        const { value } = await response.json();
        if (!response.ok) {
            throw new Error(`${method} ${path} failed with ${value.error}: ${value.message}`);
        }
        return value;
    }

    await waitForValue(async () => (await sendRequest('GET', '/status').catch(() => null))?.ready, true);
    const { sessionId } = await sendRequest('POST', '/session', { capabilities: { alwaysMatch: CAPABILITIES } });
    const basePath = `/session/${sessionId}`;
    let totalDeltaY = 0;

    function performActions(type, actions) {
        return sendRequest('POST', `${basePath}/actions`, { actions: [{ type, id: type, actions }] });
    }

    return {
        /** WebKitGTK's driver has no touch input, so the tests use the wheel and the mouse. */
        scrollWheel(deltaY) {
            // The driver scrolls by the difference from the previous action's `deltaY`.
            totalDeltaY += deltaY;
            return performActions('wheel', [{ type: 'scroll', ...INPUT_POSITION, deltaX: 0, deltaY: totalDeltaY }]);
        },
        pressMouse: () =>
            performActions('pointer', [
                { type: 'pointerMove', ...INPUT_POSITION },
                { type: 'pointerDown', button: 0 },
            ]),
        releaseMouse: () => performActions('pointer', [{ type: 'pointerUp', button: 0 }]),
        pressKey: value =>
            performActions('key', [
                { type: 'keyDown', value },
                { type: 'keyUp', value },
            ]),
        openUrl: url => sendRequest('POST', `${basePath}/url`, { url }),
        goBack: () => sendRequest('POST', `${basePath}/back`, {}),
        /** `script` is a function body. A returned promise is awaited. */
        runScript: script => sendRequest('POST', `${basePath}/execute/sync`, { script, args: [] }),
        /** A null `frameIndex` selects the top frame. */
        selectFrame: frameIndex => sendRequest('POST', `${basePath}/frame`, { id: frameIndex }),
        async clickElement(selector) {
            const element = await sendRequest('POST', `${basePath}/element`, {
                using: 'css selector',
                value: selector,
            });
            await sendRequest('POST', `${basePath}/element/${Object.values(element)[0]}/click`, {});
        },
        takeScreenshot: async () => Buffer.from(await sendRequest('GET', `${basePath}/screenshot`), 'base64'),
        closeBrowser: () => sendRequest('DELETE', basePath),
    };
}

async function findFreePort() {
    const server = createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
    const { port } = server.address();
    await once(server.close(), 'close');
    return port;
}
