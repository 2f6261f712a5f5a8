import { expect } from '@playwright/test';
import { CURRENT_MATCH_EXPRESSION } from './support/findCases';
import { test } from './support/tab';

// Each slice ends after one step and reports progress. The next one runs only when a test calls `runSlices`.
const MANUAL_SLICES_SCRIPT = `{
    let nowMs = 0;
    performance.now = () => (nowMs += 100);
    const pendingPorts = [];
    window.MessageChannel = class {
        port1 = { onmessage: null, close() {} };
        port2 = { postMessage: () => pendingPorts.push(this.port1) };
    };
    window.runSlices = (shouldStop = () => false) => {
        while (pendingPorts.length > 0 && !shouldStop()) pendingPorts.shift().onmessage?.();
    };
    window.runSlicesUntilMatch = () => runSlices(() => JSON.parse(postedMessages.at(-1)).matchCount > 0);
}`;

const LONG_DOCUMENT = `<p id="first">Tea</p>${'<p>Coffee and cake</p>'.repeat(1000)}<p id="last">TEA</p>`;

test.beforeEach(async ({ page, tab }) => {
    await page.addInitScript(MANUAL_SLICES_SCRIPT);
    await tab.openDocument(LONG_DOCUMENT);
});

test.describe('a search that has read only the start of a page', () => {
    test.beforeEach(async ({ page, tab }) => {
        await tab.sendCommand({ type: 'find', query: 'tea', matchIndex: 0 });
        await page.evaluate('runSlicesUntilMatch()');
    });

    test('highlights the first match', async ({ page }) => {
        expect(await page.evaluate(CURRENT_MATCH_EXPRESSION)).toBe('Tea');
    });

    test('reports its count as not final', async ({ tab }) => {
        expect(await tab.getFindResult()).toMatchObject({ matchCount: 1, isFinal: false });
    });

    test('ends with the count of the whole page', async ({ page, tab }) => {
        await page.evaluate('runSlices()');

        expect(await tab.getFindResult()).toMatchObject({ matchCount: 2, isFinal: true });
    });

    test('keeps the position that the user scrolls to meanwhile', async ({ page }) => {
        await page.evaluate('scrollTo(0, 5000); runSlices()');

        expect(await page.evaluate('scrollY')).toBe(5000);
    });

    test('reaches the end after the page removes the element that it is reading', async ({ page, tab }) => {
        await page.evaluate('document.body.replaceChildren(first, last); runSlices()');

        expect(await tab.getFindResult()).toMatchObject({ matchCount: 2, isFinal: true });
    });

    for (const { name, query, matchCount } of [
        { name: 'a newer query', query: 'cake', matchCount: 1000 },
        { name: 'an empty query', query: '', matchCount: 0 },
    ]) {
        test(`is canceled by ${name}`, async ({ page, tab }) => {
            await tab.sendCommand({ type: 'find', query, matchIndex: 0 });

            await page.evaluate('runSlices()');

            const finalResults = (await tab.getMessages('findResult')).filter(({ isFinal }) => isFinal);
            expect(finalResults).toMatchObject([{ matchCount }]);
        });
    }

    test('wraps matchIndex -1 to the last match of the whole page', async ({ page, tab }) => {
        await tab.sendCommand({ type: 'find', query: 'tea', matchIndex: -1 });

        await page.evaluate('runSlicesUntilMatch()');

        expect(await page.evaluate(CURRENT_MATCH_EXPRESSION)).toBe('TEA');
    });
});

test.describe('a search of a page that has changed since the previous one', () => {
    test.beforeEach(async ({ page, tab }) => {
        await tab.sendCommand({ type: 'find', query: 'te', matchIndex: 0 });
        await page.evaluate('runSlices()');
    });

    test('reports the outdated count as not final', async ({ page, tab }) => {
        await page.evaluate(`document.body.append('tea')`);
        await tab.sendCommand({ type: 'find', query: 'tea', matchIndex: 1 });

        await page.evaluate('runSlicesUntilMatch()');

        expect(await tab.getFindResult()).toMatchObject({ matchCount: 2, matchIndex: 1, isFinal: false });
    });

    for (const { name, script, matchCount } of [
        { name: 'added', script: `document.body.append('tea')`, matchCount: 3 },
        { name: 'removed', script: 'first.remove()', matchCount: 1 },
        { name: 'shortened', script: `first.firstChild.data = 'x'`, matchCount: 1 },
    ]) {
        test(`ends with the current count after text was ${name}`, async ({ page, tab }) => {
            await page.evaluate(script);
            await tab.sendCommand({ type: 'find', query: 'tea', matchIndex: 0 });

            await page.evaluate('runSlices()');

            expect(await tab.getFindResult()).toMatchObject({ matchCount, isFinal: true });
        });
    }
});
