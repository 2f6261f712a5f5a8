import { expect } from '@playwright/test';
import { PAGE_SCRIPT_BUNDLE } from '../../src/generated/pageScript';
import { AUDIBLE_VIDEO, RED_SQUARE } from './support/documents';
import { test } from './support/tab';

test('is smaller than 30 kB, since every frame evaluates it', () => {
    expect(Buffer.byteLength(PAGE_SCRIPT_BUNDLE)).toBeLessThan(30_000);
});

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

test('reports the parsed title and each change', async ({ page, tab }) => {
    await tab.openDocument('<title>Inbox</title>');

    await page.evaluate(`document.title = 'Inbox (2)'`);

    expect(await tab.getMessages('title')).toMatchObject([{ title: 'Inbox' }, { title: 'Inbox (2)' }]);
});

test('reports a title element that the page replaces', async ({ page, tab }) => {
    await tab.openDocument('<title>Inbox</title>');

    await page.evaluate(`document.head.innerHTML = '<title>Drafts</title>'`);

    expect(await tab.getMessages('title')).toMatchObject([{ title: 'Inbox' }, { title: 'Drafts' }]);
});

test('truncates a title that would exceed the message length limit', async ({ tab }) => {
    await tab.openDocument(`<title>${'a'.repeat(20_000)}</title>`);

    expect(await tab.getMessages('title')).toMatchObject([{ title: 'a'.repeat(300) }]);
});
