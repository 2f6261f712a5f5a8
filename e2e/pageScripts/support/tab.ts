import { expect, test as base, type BrowserContext, type Page } from '@playwright/test';
import { createCommandScript } from '../../../src/device/webView/pageScript';
import { parsePageMessage } from '../../../src/device/webView/parsePageMessage';
import type { PageCommand, PageConfig, PageMessage, PlaybackTimeouts } from '../../../src/types/pageScript';
import { createFrame } from './documents';
import { startFixtureServer, type DocumentOptions, type FixtureServer } from './fixtureServer';
import { countColoredPixels } from './pixels';
import {
    createConfigureScript,
    createInstallScript,
    createTimeoutScript,
    FAKE_BRIDGE_SCRIPT,
    IS_ADVANCING_EXPRESSION,
} from './injectedScripts';

type MessageOfType<T> = Extract<PageMessage, { type: T }>;

/** Drives a page as the app does: injects the page script, sends commands and reads messages. */
function createTab(page: Page, server: FixtureServer) {
    async function sendCommand(command: PageCommand): Promise<void> {
        await page.evaluate(createCommandScript(command));
    }

    async function getMessages<T extends PageMessage['type']>(type: T): Promise<MessageOfType<T>[]> {
        const messages = (await page.evaluate(() => window.postedMessages)).map(parsePageMessage);
        return messages.filter((message): message is MessageOfType<T> => message?.type === type);
    }

    async function getFindResult() {
        return (await getMessages('findResult')).at(-1);
    }

    /** Discards the earlier messages, and returns the final result. */
    async function findText(query: string, matchIndex = 0) {
        await page.evaluate('postedMessages.length = 0');
        await sendCommand({ type: 'find', query, matchIndex });
        await expect.poll(async () => (await getFindResult())?.isFinal).toBe(true);
        return getFindResult();
    }

    function getInnermostFrame() {
        return page.frames().at(-1) ?? page.mainFrame();
    }

    async function isReportedAudible(): Promise<boolean> {
        return (await getMessages('playback')).at(-1)?.isAudible ?? false;
    }

    async function waitForPosition(positionSec: number): Promise<void> {
        await getInnermostFrame().waitForFunction(`window.player?.currentTime > ${positionSec}`, null, { polling: 20 });
    }

    return {
        sendCommand,
        getMessages,
        getFindResult,
        findText,
        getInnermostFrame,
        isReportedAudible,
        waitForPosition,
        async openDocument(html: string, config: Partial<PageConfig> = {}, options?: DocumentOptions) {
            await page.addInitScript(FAKE_BRIDGE_SCRIPT + createInstallScript(config));
            await page.goto(server.addDocument(html, options));
        },
        async openDocumentWithoutScript(html: string) {
            await page.addInitScript(FAKE_BRIDGE_SCRIPT);
            await page.goto(server.addDocument(html));
        },
        async waitUntilAudible() {
            await waitForPosition(0);
            await expect.poll(isReportedAudible).toBe(true);
        },
        async getTotalPlayedMs() {
            return (await getMessages('playback')).reduce((totalMs, { playedMs }) => totalMs + playedMs, 0);
        },
        async getScrollTotals() {
            const messages = await getMessages('scroll');
            return {
                screenCount: messages.reduce((total, { screenCount }) => total + screenCount, 0),
                videoScreenCount: messages.reduce((total, { videoScreenCount }) => total + videoScreenCount, 0),
            };
        },
        sendTimeouts: (timeouts: Partial<PlaybackTimeouts>) => page.evaluate(createTimeoutScript(timeouts)),
        injectScript: (config: Partial<PageConfig>) => page.evaluate(createInstallScript(config)),
        sendConfig: (config: Partial<PageConfig>) => page.evaluate(createConfigureScript(config)),
        createSameOriginFrame: (html: string) => createFrame(server.addDocument(html)),
        createCrossOriginFrame: (html: string) => createFrame(server.addDocument(html, { isCrossOrigin: true })),
        countColoredPixels: async () => countColoredPixels(await page.screenshot()),
        isAdvancing: () => getInnermostFrame().evaluate<boolean>(IS_ADVANCING_EXPRESSION),
        getPositionMs: () => getInnermostFrame().evaluate(() => window.player.currentTime * 1000),
    };
}

interface WorkerFixtures {
    server: FixtureServer;
    sharedContext: BrowserContext;
}

export const test = base.extend<{ tab: ReturnType<typeof createTab> }, WorkerFixtures>({
    launchOptions: async ({ launchOptions }, use) => {
        // Subpixel text antialiasing would add colored pixels to black text.
        const args = [
            ...(launchOptions.args ?? []),
            '--autoplay-policy=no-user-gesture-required',
            '--disable-lcd-text',
        ];
        await use({ ...launchOptions, args });
    },
    server: [
        // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
        async ({}, use) => {
            const server = await startFixtureServer();
            await use(server);
            server.closeServer();
        },
        { scope: 'worker' },
    ],
    // The documents use no storage, so the tests can share a context, which is slow to create.
    sharedContext: [
        async ({ browser }, use) => {
            const context = await browser.newContext({ viewport: { width: 320, height: 240 } });
            // An open page keeps Chromium from closing the context's window between tests.
            await context.newPage();
            await use(context);
            await context.close();
        },
        { scope: 'worker' },
    ],
    page: async ({ sharedContext }, use) => {
        const page = await sharedContext.newPage();
        await use(page);
        await page.close();
    },
    tab: ({ page, server }, use) => use(createTab(page, server)),
});
