import { importTypeScript } from './importTypeScript.mjs';
import { waitForValue } from './waitForValue.mjs';
import { startBrowser } from './webDriver.mjs';

const { createCommandScript } = importTypeScript('src/device/webView/pageScript.ts');
const { createFrame } = importTypeScript('e2e/pageScripts/support/documents.ts');
const { startFixtureServer } = importTypeScript('e2e/pageScripts/support/fixtureServer.ts');
const { SCROLL_IDLE_EXPRESSION } = importTypeScript('e2e/pageScripts/support/scrollDocuments.ts');
const { countColoredPixels } = importTypeScript('e2e/pageScripts/support/pixels.ts');
const { createConfigureScript, createInstallScript, createTimeoutScript, FAKE_BRIDGE_SCRIPT, IS_ADVANCING_EXPRESSION } =
    importTypeScript('e2e/pageScripts/support/injectedScripts.ts');

/** Drives a WebKit page as the app does: injects the page script, sends commands and reads messages. */
export async function openTab() {
    const browser = await startBrowser();
    const server = await startFixtureServer();

    // WebDriver has no document-start injection, so the page script is each document's first element.
    function addDocument(html, config, options) {
        const scriptPath = server.addScript(FAKE_BRIDGE_SCRIPT + createInstallScript(config));
        return server.addDocument(`<script src="${scriptPath}"></script>${html}`, options);
    }

    function sendCommand(command) {
        return browser.runScript(createCommandScript(command));
    }

    async function getMessages(type) {
        const messages = (await browser.runScript('return postedMessages')).map(data => JSON.parse(data));
        return messages.filter(message => message.type === type);
    }

    async function getMessageValues(type, fieldName) {
        return (await getMessages(type)).map(message => message[fieldName]);
    }

    /** Discards the earlier messages, and returns the final result. */
    async function findText(query) {
        await browser.runScript('postedMessages.length = 0');
        await sendCommand({ type: 'find', query, matchIndex: 0 });
        await waitForValue(async () => (await getMessageValues('findResult', 'isFinal')).at(-1), true);
        return (await getMessages('findResult')).at(-1);
    }

    return {
        ...browser,
        sendCommand,
        getMessageValues,
        findText,
        openDocument: (html, config, options) => browser.openUrl(addDocument(html, config, options)),
        createCrossOriginFrame: html => createFrame(addDocument(html, {}, { isCrossOrigin: true })),
        async scrollWheel(deltaY) {
            // WebKit drops wheel events until it has drawn the document.
            await browser.runScript(`return ${SCROLL_IDLE_EXPRESSION}`);
            await browser.scrollWheel(deltaY);
        },
        sendTimeouts: timeouts => browser.runScript(createTimeoutScript(timeouts)),
        /** Returns the sum of `fieldName` over the `scroll` messages, rounded to one decimal. */
        async getScrollTotal(fieldName) {
            const counts = await getMessageValues('scroll', fieldName);
            return Math.round(10 * counts.reduce((total, count) => total + count, 0)) / 10;
        },
        sendConfig: config => browser.runScript(createConfigureScript(config)),
        hasColoredPixels: async () => countColoredPixels(await browser.takeScreenshot()) > 0,
        isAdvancing: () => browser.runScript(`return ${IS_ADVANCING_EXPRESSION}`),
        isReportedAudible: async () => (await getMessageValues('playback', 'isAudible')).at(-1) ?? false,
        async closeTab() {
            server.closeServer();
            await browser.closeBrowser();
        },
    };
}
