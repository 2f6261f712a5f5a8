import { expect } from '@playwright/test';
import { countPixelsOfColor, type Color } from './support/pixels';
import { test } from './support/tab';

const MATCH_COLOR: Color = [255, 224, 102];
const CURRENT_MATCH_COLOR: Color = [194, 65, 12];

const HIDDEN_TEXT = `<p hidden>tea</p><p style="visibility: hidden">tea</p><script>'tea'</script>
    <details>tea</details><video>tea</video><canvas>tea</canvas><noscript>tea</noscript>`;
const SHADOW_TEXT = `<p></p>
    <script>document.querySelector('p').attachShadow({ mode: 'closed' }).innerHTML = '<b>tea</b>'</script>`;

for (const { name, html, query, matchCount } of [
    { name: 'ignores case', html: 'Café CAFÉ café', query: 'cAfé', matchCount: 3 },
    { name: 'skips hidden text', html: `<p>tea</p>${HIDDEN_TEXT}`, query: 'tea', matchCount: 1 },
    { name: 'treats a pattern as text', html: 'a.c abc a-c', query: 'a.c', matchCount: 1 },
    { name: 'accepts an invalid pattern', html: 'x([\\y', query: '([\\', matchCount: 1 },
    { name: 'matches across inline elements', html: 'green\n  <b>t</b>ea', query: 'green tea', matchCount: 1 },
    { name: 'does not match across blocks', html: '<p>te</p><p>a</p>te<br>a', query: 'tea', matchCount: 0 },
    { name: 'stops at 1,000 matches', html: 'a '.repeat(1500), query: 'a', matchCount: 1000 },
]) {
    test(name, async ({ tab }) => {
        await tab.openDocument(html);

        await tab.sendCommand({ type: 'find', query, matchIndex: 0 });

        expect(await tab.getMessages('findResult')).toMatchObject([{ matchCount, matchIndex: 0 }]);
    });
}

for (const { matchIndex, expectedIndex } of [
    { matchIndex: 4, expectedIndex: 1 },
    { matchIndex: -1, expectedIndex: 2 },
]) {
    test(`wraps matchIndex ${matchIndex} to ${expectedIndex} among three matches`, async ({ tab }) => {
        await tab.openDocument('tea tea tea');

        await tab.sendCommand({ type: 'find', query: 'tea', matchIndex });

        expect(await tab.getMessages('findResult')).toMatchObject([{ matchIndex: expectedIndex }]);
    });
}

test('highlights the matches under a strict Content Security Policy', async ({ page, tab }) => {
    await tab.openDocument('tea and tea', {}, { hasStrictCsp: true });
    expect(await tab.countColoredPixels()).toBe(0);

    await tab.sendCommand({ type: 'find', query: 'tea', matchIndex: 0 });

    const screenshot = await page.screenshot();
    expect(countPixelsOfColor(screenshot, CURRENT_MATCH_COLOR)).toBeGreaterThan(0);
    expect(countPixelsOfColor(screenshot, MATCH_COLOR)).toBeGreaterThan(0);
});

for (const [name, html] of Object.entries({
    'in a closed shadow root': SHADOW_TEXT,
    'near the end of a tall element': `<pre>${'\n'.repeat(300)}tea${'\n'.repeat(50)}</pre>`,
    'in a scroll container': '<div style="height: 99px; overflow: auto"><p style="margin: 900px">tea</p></div>',
    'in a body that scrolls': `<style>html, body { height: 100%; overflow: auto }</style><p style="margin: 900px 0">tea`,
})) {
    test(`shows a match ${name}`, async ({ page, tab }) => {
        await tab.openDocument(html);

        await tab.sendCommand({ type: 'find', query: 'tea', matchIndex: 0 });

        expect(countPixelsOfColor(await page.screenshot(), CURRENT_MATCH_COLOR)).toBeGreaterThan(0);
    });
}

test('clears the highlights for an empty query', async ({ tab }) => {
    await tab.openDocument('tea and tea');
    await tab.sendCommand({ type: 'find', query: 'tea', matchIndex: 0 });

    await tab.sendCommand({ type: 'find', query: '', matchIndex: 0 });

    expect(await tab.countColoredPixels()).toBe(0);
});

test("leaves the page's DOM unchanged", async ({ page, tab }) => {
    await tab.openDocument('<p>tea</p>');

    await tab.sendCommand({ type: 'find', query: 'tea', matchIndex: 0 });

    expect(await page.content()).toBe('<!DOCTYPE html><html><head></head><body><p>tea</p></body></html>');
});

test('selects the current match in an engine without custom highlights', async ({ page, tab }) => {
    await page.addInitScript('delete CSS.highlights');
    await tab.openDocument('İstanbul tea and TEA');

    await tab.sendCommand({ type: 'find', query: 'tea', matchIndex: 1 });

    expect(await page.evaluate('String(getSelection())')).toBe('TEA');
});
