import { expect } from '@playwright/test';
import {
    COUNT_CASES,
    CURRENT_MATCH_COLOR,
    CURRENT_MATCH_EXPRESSION,
    FRAMED_DOCUMENT,
    MATCH_COLOR,
    REACHABLE_DOCUMENTS,
    UNREACHABLE_DOCUMENTS,
} from './support/findCases';
import { countPixelsOfColor } from './support/pixels';
import { test } from './support/tab';

for (const { name, html, query = 'tea', matchCount } of COUNT_CASES) {
    test(name, async ({ tab }) => {
        await tab.openDocument(html);

        const result = await tab.findText(query);

        expect(result).toMatchObject({ matchCount, matchIndex: 0 });
    });
}

for (const [name, html] of Object.entries(UNREACHABLE_DOCUMENTS)) {
    test(`skips ${name}`, async ({ tab }) => {
        await tab.openDocument(html);

        const result = await tab.findText('tea');

        expect(result).toMatchObject({ matchCount: 0 });
    });
}

test('skips a cross-origin frame', async ({ tab }) => {
    await tab.openDocument(`tea${tab.createCrossOriginFrame('tea')}`);

    const result = await tab.findText('tea');

    expect(result).toMatchObject({ matchCount: 1 });
});

for (const { html, query, expectedText } of [
    { html: 'ﬁne 🍵 Straße x', query: 'strasse', expectedText: 'Straße' },
    { html: 'a&shy;b cafe\u0301 x', query: 'cafe', expectedText: 'cafe\u0301' },
    { html: 'Œuf <b>tea</b>&shy;<i>pots</i>', query: 'teapot', expectedText: 'tea\u00adpot' },
]) {
    test(`highlights exactly the source text of "${query}"`, async ({ page, tab }) => {
        await tab.openDocument(html);

        await tab.findText(query);

        expect(await page.evaluate(CURRENT_MATCH_EXPRESSION)).toBe(expectedText);
    });
}

for (const paddingLength of [246, 247, 248, 249]) {
    test(`highlights a match ${paddingLength} characters into the text, where its first segment ends`, async ({
        page,
        tab,
    }) => {
        await tab.openDocument(`${'x'.repeat(paddingLength)}𝐭e\u0301x`);

        await tab.findText('te');

        expect(await page.evaluate(CURRENT_MATCH_EXPRESSION)).toBe('𝐭e\u0301');
    });
}

test('highlights match 1,120', async ({ page, tab }) => {
    await tab.openDocument(`${'tea '.repeat(1119)}TEA`);

    await tab.findText('tea', 1119);

    expect(await page.evaluate(CURRENT_MATCH_EXPRESSION)).toBe('TEA');
});

test('counts text that the page adds between keystrokes', async ({ page, tab }) => {
    await tab.openDocument('tea');
    await tab.findText('te');
    await page.evaluate(`document.body.append(' tea')`);

    const result = await tab.findText('tea');

    expect(result).toMatchObject({ matchCount: 2 });
});

test('does not scroll to a match that is already visible', async ({ page, tab }) => {
    await tab.openDocument('<p style="margin: 200px 0 2000px">tea</p>');

    await tab.findText('tea');

    expect(await page.evaluate('scrollY')).toBe(0);
});

test('opens only the details of the current match', async ({ page, tab }) => {
    await tab.openDocument('<details>green tea</details><details>black tea</details>');

    await tab.findText('tea', 1);

    await expect(page.locator('details[open]')).toHaveText(['black tea']);
});

for (const { matchIndex, expectedIndex } of [
    { matchIndex: 4, expectedIndex: 1 },
    { matchIndex: -1, expectedIndex: 2 },
]) {
    test(`wraps matchIndex ${matchIndex} to ${expectedIndex} among three matches`, async ({ tab }) => {
        await tab.openDocument('tea tea tea');

        const result = await tab.findText('tea', matchIndex);

        expect(result).toMatchObject({ matchIndex: expectedIndex });
    });
}

test('highlights the matches under a strict Content Security Policy', async ({ page, tab }) => {
    await tab.openDocument('tea and tea', {}, { hasStrictCsp: true });
    expect(await tab.countColoredPixels()).toBe(0);

    await tab.findText('tea');

    const screenshot = await page.screenshot();
    expect(countPixelsOfColor(screenshot, CURRENT_MATCH_COLOR)).toBeGreaterThan(0);
    expect(countPixelsOfColor(screenshot, MATCH_COLOR)).toBeGreaterThan(0);
});

for (const [name, html] of Object.entries(REACHABLE_DOCUMENTS)) {
    test(`shows a match ${name}`, async ({ page, tab }) => {
        await tab.openDocument(html);

        await tab.findText('tea');

        expect(countPixelsOfColor(await page.screenshot(), CURRENT_MATCH_COLOR)).toBeGreaterThan(0);
    });
}

test('clears the highlights of every frame for an empty query', async ({ tab }) => {
    await tab.openDocument(FRAMED_DOCUMENT);
    await tab.findText('tea');

    await tab.findText('');

    expect(await tab.countColoredPixels()).toBe(0);
});

test("leaves the page's DOM unchanged", async ({ page, tab }) => {
    await tab.openDocument('<p>tea</p>');

    await tab.findText('tea');

    expect(await page.content()).toBe('<!DOCTYPE html><html><head></head><body><p>tea</p></body></html>');
});

test('adds no style sheet, which would recalculate the style of every element', async ({ page, tab }) => {
    await tab.openDocument('<p>tea</p>');
    const expectedSheetCount = await page.evaluate('document.adoptedStyleSheets.length');

    await tab.findText('tea');

    expect(await page.evaluate('document.adoptedStyleSheets.length')).toBe(expectedSheetCount);
});

test('selects the current match in an engine without custom highlights', async ({ page, tab }) => {
    await page.addInitScript('delete CSS.highlights');
    await tab.openDocument('İstanbul tea and TEA');

    await tab.findText('tea', 1);

    expect(await page.evaluate('String(getSelection())')).toBe('TEA');
});
