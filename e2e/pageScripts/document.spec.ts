import { expect } from '@playwright/test';
import { AUDIBLE_VIDEO, RED_SQUARE } from './support/documents';
import { test } from './support/tab';

test('posts documentStart once when the script runs twice', async ({ tab }) => {
    await tab.openDocument('');

    await tab.injectScript({});

    expect(await tab.getMessages('documentStart')).toHaveLength(1);
});

test('keeps a later config when the script runs again', async ({ tab }) => {
    await tab.openDocument(RED_SQUARE, { isGrayscale: false });
    await tab.sendConfig({ isGrayscale: true });

    await tab.injectScript({ isGrayscale: false });

    expect(await tab.countColoredPixels()).toBe(0);
});

test('posts documentStart for a persisted pageshow event', async ({ page, tab }) => {
    await tab.openDocument('');

    await page.evaluate(() => dispatchEvent(new PageTransitionEvent('pageshow', { persisted: true })));

    expect(await tab.getMessages('documentStart')).toHaveLength(2);
});

test('posts nothing from about:blank', async ({ page, tab }) => {
    await tab.openDocument('');

    await page.goto('about:blank');

    expect(await page.evaluate('postedMessages')).toEqual([]);
});

test('posts nothing from a child frame', async ({ tab }) => {
    await tab.openDocument(tab.createCrossOriginFrame(`<title>Advert</title>${AUDIBLE_VIDEO}`));

    await tab.waitUntilAudible();

    expect(await tab.getInnermostFrame().evaluate('postedMessages')).toEqual([]);
});

test("delivers only the page's own messages to its message listener", async ({ page, tab }) => {
    const frame = tab.createCrossOriginFrame(`<script>parent.postMessage('ready', '*')</script>${AUDIBLE_VIDEO}`);
    await tab.openDocument(
        `<script>var messages = []; onmessage = event => messages.push(event.data)</script>${frame}`,
    );

    await tab.waitUntilAudible();

    expect(await page.evaluate('messages')).toEqual(['ready']);
});
